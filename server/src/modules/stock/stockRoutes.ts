import {availabilityQuerySchema} from '@dueback/domain/api/catalogue';
import {changeStockSchema} from '@dueback/domain/api/stockChanges';

import {defineRoute, type Route} from '../../http/route';
import {listAvailability} from './availabilityService';
import {listLocationStock, setStock} from './stockService';

export const stockRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/availability',
    access: 'staff',
    querySchema: availabilityQuerySchema,
    handle: ({context, query}) => listAvailability(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/items/:id/stock',
    access: 'staff',
    handle: ({context, id}) => listLocationStock(context, id),
  }),
  defineRoute({
    method: 'put',
    path: '/items/:id/stock',
    access: 'admin',
    bodySchema: changeStockSchema,
    handle: ({context, id, body}) => setStock(context, id, body),
  }),
];
