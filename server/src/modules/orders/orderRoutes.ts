import {
  createOrderSchema,
  editOrderSchema,
  orderNotesSchema,
} from '@dueback/domain/api/orderInputs';
import {
  locationQuerySchema,
  orderListQuerySchema,
} from '@dueback/domain/api/orders';

import {defineRoute, type Route} from '../../http/route';
import {getOrder, getOrderCounts, listOrders} from './orderQueryService';
import {changeOrder, createOrder, updateOrder} from './orderService';

export const orderRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/orders',
    access: 'staff',
    querySchema: orderListQuerySchema,
    handle: ({context, query}) => listOrders(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/counts',
    access: 'staff',
    querySchema: locationQuerySchema,
    handle: ({context, query}) => getOrderCounts(context, query.locationId),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id',
    access: 'staff',
    handle: ({context, id}) => getOrder(context, id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders',
    access: 'staff',
    bodySchema: createOrderSchema,
    requiresIdempotencyKey: true,
    successStatus: 201,
    handle: ({context, body}) => createOrder(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/orders/:id',
    access: 'staff',
    bodySchema: editOrderSchema,
    handle: ({context, id, body}) => updateOrder(context, id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/orders/:id/notes',
    access: 'staff',
    bodySchema: orderNotesSchema,
    handle: ({context, id, body}) =>
      changeOrder(context, id, order => ({...order, notes: body.notes})),
  }),
];
