import {sql} from 'kysely';

import {defineRoute, type Route} from '../../http/route';

export const healthRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    access: 'public',
    handle: async ({context}) => {
      await sql`SELECT 1`.execute(context.database);
      return {status: 'ok'};
    },
  }),
];
