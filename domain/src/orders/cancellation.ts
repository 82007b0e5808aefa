import {assertCanGiveRefund} from '../access/permissions';
import {createInputError} from '../api/errors';
import type {CancelOrderInput} from '../api/orderInputs';
import {formatMoney} from '../money/currency';
import {
  appendAdjustment,
  appendCredit,
  calculateUntaxedAmount,
} from './adjustments';
import {calculateOrderValue, calculateRentPaid} from './balance';
import type {OrderContext} from './context';
import {appendHistory} from './history';
import {assertActionAllowed} from './status';
import {ALL_ACCOUNTS, refundSurplus} from './surplus';
import type {OrderRecord} from './types';

/** Reverses the sale. Everything paid except `cancellationFee` is then owed to the customer. */
export function markCancelled(
  order: OrderRecord,
  {reason = null, cancellationFee = 0}: CancelOrderInput,
  context: OrderContext,
): OrderRecord {
  if (context.user) {
    assertCanGiveRefund(context.user);
  }
  assertActionAllowed(order, 'cancel');
  const rentPaid = calculateRentPaid(order);
  if (cancellationFee > rentPaid) {
    throw createInputError(
      'cancellationFee',
      `The fee can be at most the ${formatMoney(rentPaid, context.currency)} paid.`,
    );
  }

  const value = {
    ...calculateOrderValue(order),
    untaxedAmount: calculateUntaxedAmount(order),
  };
  let cancelledOrder = appendCredit(
    {...order, status: 'cancelled', closedAt: context.now.toISOString()},
    {kind: 'cancellation', value, reason},
    context,
  );
  if (cancellationFee > 0) {
    cancelledOrder = appendAdjustment(
      cancelledOrder,
      {
        kind: 'cancellation_fee',
        amount: cancellationFee,
        untaxedAmount: cancellationFee,
      },
      context,
    );
  }
  return appendHistory(
    cancelledOrder,
    {type: 'cancelled', detail: reason},
    context,
  );
}

/** Reverses the sale and refunds everything except `cancellationFee`. */
export function cancelOrder(
  order: OrderRecord,
  input: CancelOrderInput,
  context: OrderContext,
): OrderRecord {
  const cancelledOrder = markCancelled(order, input, context);
  return refundSurplus(cancelledOrder, {accounts: ALL_ACCOUNTS}, context);
}
