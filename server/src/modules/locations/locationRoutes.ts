import {
  createLocationSchema,
  updateLocationSchema,
} from '@dueback/domain/api/locations';
import {pageQuerySchema} from '@dueback/domain/api/pagination';

import {defineRoute, type Route} from '../../http/route';
import {
  createLocation,
  deleteLocation,
  listLocations,
  updateLocation,
} from './locationService';

export const locationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/locations',
    access: 'staff',
    querySchema: pageQuerySchema,
    handle: ({context, query}) => listLocations(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/locations',
    access: 'admin',
    bodySchema: createLocationSchema,
    successStatus: 201,
    handle: ({context, body}) => createLocation(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/locations/:id',
    access: 'admin',
    bodySchema: updateLocationSchema,
    handle: ({context, id, body}) => updateLocation(context, id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/locations/:id',
    access: 'admin',
    handle: ({context, id}) => deleteLocation(context, id),
  }),
];
