import {createBusinessSchema} from '@dueback/domain/api/auth';
import {updateBusinessSchema} from '@dueback/domain/api/businesses';

import {defineRoute, type Route} from '../../http/route';
import {createBusiness, updateBusiness} from './businessService';
import {getSetupProgress} from './setupProgressRepository';

export const businessRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/businesses',
    access: 'public',
    bodySchema: createBusinessSchema,
    successStatus: 201,
    handle: ({context, body, request}) =>
      createBusiness(context, body, request.ip),
  }),
  defineRoute({
    method: 'patch',
    path: '/business',
    access: 'admin',
    bodySchema: updateBusinessSchema,
    handle: ({context, body}) => updateBusiness(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/business/setup-progress',
    access: 'admin',
    handle: ({context}) => getSetupProgress(context),
  }),
];
