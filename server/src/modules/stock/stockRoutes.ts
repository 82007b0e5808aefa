import {
  availabilityQuerySchema,
  setStockSchema,
} from '@dueback/domain/api/catalogue';

import {defineRoute, type Route} from '../../http/route';
import {listAvailability} from './availabilityService';
import {setStock} from './stockService';

export const stockRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/availability',
    access: 'staff',
    querySchema: availabilityQuerySchema,
    handle: ({context, query}) => listAvailability(context, query),
  }),
  defineRoute({
    method: 'put',
    path: '/items/:id/stock',
    access: 'admin',
    bodySchema: setStockSchema,
    handle: ({context, id, body}) => setStock(context, id, body),
  }),
];
