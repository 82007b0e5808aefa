import {pageQuerySchema} from '@dueback/domain/api/pagination';
import {updateUserSchema} from '@dueback/domain/api/users';

import {defineRoute, type Route} from '../../http/route';
import {selectUserPage} from './userRepository';
import {updateUser} from './userService';

export const userRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/users',
    access: 'admin',
    querySchema: pageQuerySchema,
    handle: ({context, query}) => selectUserPage(context, query),
  }),
  defineRoute({
    method: 'patch',
    path: '/users/:id',
    access: 'admin',
    bodySchema: updateUserSchema,
    handle: ({context, id, body}) => updateUser(context, id, body),
  }),
];
