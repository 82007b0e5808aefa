import type {OnlineCancellationInput} from '../api/storefrontInputs';
import {
  type Account,
  calculateRefundableAmount,
  calculateSurplus,
} from './balance';
import {markCancelled} from './cancellation';
import type {OrderContext} from './context';
import {listStorefrontPayments} from './onlinePayment';
import {approveTender} from './settlement';
import {appendPendingTender, type TenderPart} from './tenders';
import type {OrderRecord, Tender} from './types';

function startStorefrontRefund(
  order: OrderRecord,
  source: Tender,
  context: OrderContext,
): OrderRecord {
  const calculateAmountOwed = (account: Account): number =>
    Math.min(
      calculateSurplus(order, account),
      calculateRefundableAmount(order, source, account),
    );
  const parts: TenderPart[] = [
    {kind: 'refund', amount: calculateAmountOwed('rent')},
    {kind: 'deposit_refund', amount: calculateAmountOwed('deposit')},
  ];
  if (parts.every(part => part.amount === 0)) {
    return order;
  }
  const id = context.createId();
  return appendPendingTender(
    order,
    {id, type: 'refund', processor: 'storefront', sourceTenderId: source.id},
    parts,
    context,
  );
}

/**
 * Cancels the order, unless staff already have, and records the storefront's
 * own money as refunded. Money taken at the counter stays owed until staff return it.
 */
export function cancelOnlineOrder(
  order: OrderRecord,
  input: OnlineCancellationInput,
  context: OrderContext,
): OrderRecord {
  const isRepeat = order.history.some(
    entry => entry.type === 'cancelled' && entry.userId === null,
  );
  if (isRepeat) {
    return order;
  }
  let cancelledOrder =
    order.status === 'cancelled' ? order : markCancelled(order, input, context);
  for (const source of listStorefrontPayments(order)) {
    cancelledOrder = startStorefrontRefund(cancelledOrder, source, context);
  }
  for (const {id, processor, status} of cancelledOrder.tenders) {
    if (processor === 'storefront' && status === 'pending') {
      cancelledOrder = approveTender(cancelledOrder, id, {}, context);
    }
  }
  return cancelledOrder;
}
