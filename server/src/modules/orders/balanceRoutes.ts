import {
  damageFeeSchema,
  lowerDepositSchema,
  refundSchema,
  repaymentSchema,
  writeOffSchema,
} from '@dueback/domain/api/orderInputs';
import {
  addDamageFee,
  writeOffBalance,
} from '@dueback/domain/orders/corrections';
import {lowerDeposit} from '@dueback/domain/orders/deposit';
import {
  recordRepayment,
  refundMoneyOwed,
  refundOrder,
} from '@dueback/domain/orders/refunds';

import {defineRoute, type Route} from '../../http/route';
import {changeOrder} from './orderService';

export const balanceRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/orders/:id/refunds',
    access: 'staff',
    bodySchema: refundSchema,
    requiresIdempotencyKey: true,
    handle: ({context, id, body}) =>
      changeOrder(context, id, (order, orderContext) =>
        refundOrder(order, body, orderContext),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/refund-owed',
    access: 'staff',
    requiresIdempotencyKey: true,
    handle: ({context, id}) => changeOrder(context, id, refundMoneyOwed),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/repayments',
    access: 'admin',
    bodySchema: repaymentSchema,
    requiresIdempotencyKey: true,
    handle: ({context, id, body}) =>
      changeOrder(context, id, (order, orderContext) =>
        recordRepayment(order, body, orderContext),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/lower-deposit',
    access: 'staff',
    bodySchema: lowerDepositSchema,
    requiresIdempotencyKey: true,
    handle: ({context, id, body}) =>
      changeOrder(context, id, (order, orderContext) =>
        lowerDeposit(order, body, orderContext),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/damage-fees',
    access: 'staff',
    bodySchema: damageFeeSchema,
    requiresIdempotencyKey: true,
    handle: ({context, id, body}) =>
      changeOrder(context, id, (order, orderContext) =>
        addDamageFee(order, body, orderContext),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/write-off',
    access: 'admin',
    bodySchema: writeOffSchema,
    requiresIdempotencyKey: true,
    handle: ({context, id, body}) =>
      changeOrder(context, id, (order, orderContext) =>
        writeOffBalance(order, body, orderContext),
      ),
  }),
];
