import type {Order} from '@dueback/domain/api/orders';

import type {StaffContext} from '../../server/src/context';
import {
  completePayment,
  createPayment,
} from '../../server/src/modules/payments/paymentService';
import type {Random} from '../random';

const MAX_CASH_AMOUNT = 20000;

/** Records an approval code for each pending card payment or refund. */
export async function completePendingPayments(
  random: Random,
  staff: StaffContext,
  order: Order,
): Promise<Order> {
  const payment = order.payments.find(({status}) => status === 'pending');
  if (!payment) {
    return order;
  }
  const approvalCode = String(random.pickInteger(100_000, 999_999));
  const updatedOrder = await completePayment(staff, payment.id, {approvalCode});
  return completePendingPayments(random, staff, updatedOrder);
}

export async function collectAmountDue(
  random: Random,
  staff: StaffContext,
  order: Order,
): Promise<Order> {
  const amount = order.amountDue;
  if (amount === 0) {
    return order;
  }
  const method =
    amount <= MAX_CASH_AMOUNT && random.pickBoolean(45) ? 'cash' : 'card';
  const updatedOrder = await createPayment(staff, {
    orderId: order.id,
    method,
    amount,
  });
  return completePendingPayments(random, staff, updatedOrder);
}
