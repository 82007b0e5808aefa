import type {OrderContext} from './context';
import {approveTender, type TenderApproval} from './settlement';
import {refundSurplus} from './surplus';
import {appendPendingTender, replaceTender, requireTender} from './tenders';
import type {OrderRecord} from './types';

/**
 * Records that the failed tender `tenderId` charged the card after all, and
 * starts its reversal. Staff may have taken another payment meanwhile, so the
 * money, tip included, is owed to the customer and never pays for the order.
 */
export function recordLateApproval(
  order: OrderRecord,
  tenderId: string,
  {approvedAmount, tipAmount = 0, ...details}: TenderApproval,
  context: OrderContext,
): OrderRecord {
  const attempt = requireTender(order, tenderId);
  const id = context.createId();
  const pendingOrder = appendPendingTender(
    replaceTender(order, {...attempt, isOutcomeUnknown: false}),
    {
      id,
      type: 'late_approval',
      processor: attempt.processor,
      readerId: attempt.readerId,
      sourceTenderId: attempt.id,
    },
    [{kind: 'charge', amount: (approvedAmount ?? attempt.amount) + tipAmount}],
    context,
  );
  const chargedOrder = approveTender(pendingOrder, id, details, context);
  return refundSurplus(chargedOrder, {accounts: ['lateApproval']}, context);
}
