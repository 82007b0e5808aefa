import {
  cancelOrderSchema,
  checkinSchema,
  confirmOrderSchema,
  swapSchema,
} from '@dueback/domain/api/orderInputs';
import {cancelOrder} from '@dueback/domain/orders/cancellation';
import {checkInOrder} from '@dueback/domain/orders/checkin';
import {confirmOrder} from '@dueback/domain/orders/confirmation';
import {handOverOrder, undoHandover} from '@dueback/domain/orders/handover';

import {defineRoute, type Route} from '../../http/route';
import {changeOrder, getCheckinPreview, swapOrderUnits} from './orderService';

export const lifecycleRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/orders/:id/confirm',
    access: 'staff',
    bodySchema: confirmOrderSchema,
    handle: ({context, id, body}) =>
      changeOrder(context, id, (order, orderContext) =>
        confirmOrder(order, body, orderContext),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/handover',
    access: 'staff',
    handle: ({context, id}) => changeOrder(context, id, handOverOrder),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/undo-handover',
    access: 'staff',
    handle: ({context, id}) => changeOrder(context, id, undoHandover),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/swaps',
    access: 'staff',
    bodySchema: swapSchema,
    requiresIdempotencyKey: true,
    handle: ({context, id, body}) => swapOrderUnits(context, id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/checkin-preview',
    access: 'staff',
    bodySchema: checkinSchema,
    handle: ({context, id, body}) => getCheckinPreview(context, id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/checkin',
    access: 'staff',
    bodySchema: checkinSchema,
    requiresIdempotencyKey: true,
    handle: ({context, id, body}) =>
      changeOrder(context, id, (order, orderContext) =>
        checkInOrder(order, body, orderContext),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/cancel',
    access: 'staff',
    bodySchema: cancelOrderSchema,
    requiresIdempotencyKey: true,
    handle: ({context, id, body}) =>
      changeOrder(context, id, (order, orderContext) =>
        cancelOrder(order, body, orderContext),
      ),
  }),
];
