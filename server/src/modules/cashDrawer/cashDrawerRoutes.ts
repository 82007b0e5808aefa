import {
  cashCountListQuerySchema,
  createCashCountSchema,
  createCashMovementSchema,
} from '@dueback/domain/api/cashDrawer';
import {locationQuerySchema} from '@dueback/domain/api/orders';

import {defineRoute, type Route} from '../../http/route';
import {
  createCashCount,
  createCashMovement,
  getCashCount,
  getCashDrawer,
  listCashCounts,
} from './cashDrawerService';

export const cashDrawerRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/cash-drawer',
    access: 'staff',
    querySchema: locationQuerySchema,
    handle: ({context, query}) => getCashDrawer(context, query.locationId),
  }),
  defineRoute({
    method: 'post',
    path: '/cash-movements',
    access: 'staff',
    bodySchema: createCashMovementSchema,
    successStatus: 201,
    requiresIdempotencyKey: true,
    handle: ({context, body}) => createCashMovement(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/cash-counts',
    access: 'staff',
    querySchema: cashCountListQuerySchema,
    handle: ({context, query}) => listCashCounts(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/cash-counts/:id',
    access: 'staff',
    handle: ({context, id}) => getCashCount(context, id),
  }),
  defineRoute({
    method: 'post',
    path: '/cash-counts',
    access: 'staff',
    bodySchema: createCashCountSchema,
    successStatus: 201,
    requiresIdempotencyKey: true,
    handle: ({context, body}) => createCashCount(context, body),
  }),
];
