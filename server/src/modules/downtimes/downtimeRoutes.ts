import {
  createDowntimeSchema,
  downtimeListQuerySchema,
  resolveDowntimeSchema,
} from '@dueback/domain/api/stockChanges';

import {defineRoute, type Route} from '../../http/route';
import {
  createDowntime,
  listDowntimes,
  resolveDowntime,
} from './downtimeService';

export const downtimeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/downtimes',
    access: 'staff',
    querySchema: downtimeListQuerySchema,
    handle: ({context, query}) => listDowntimes(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/downtimes',
    access: 'staff',
    bodySchema: createDowntimeSchema,
    successStatus: 201,
    handle: ({context, body}) => createDowntime(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/downtimes/:id/resolve',
    access: 'staff',
    bodySchema: resolveDowntimeSchema,
    handle: ({context, id, body}) => resolveDowntime(context, id, body),
  }),
];
