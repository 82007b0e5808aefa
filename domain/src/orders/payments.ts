import {ApiError, createInputError} from '../api/errors';
import type {CompletePaymentInput, PaymentInput} from '../api/orderInputs';
import {sumBy} from '../collections';
import {formatMoney} from '../money/currency';
import {calculateDeficit, calculateOrderBalance} from './balance';
import {requireMerchantAccountType} from './confirmation';
import type {OrderContext} from './context';
import {applyDepositSurplus} from './deposit';
import {approveTender, assertTenderPending, failTender} from './settlement';
import {assertNoPendingPayment, findPendingPaymentTender} from './status';
import {
  appendPendingTender,
  requirePaymentTender,
  type TenderPart,
} from './tenders';
import type {OrderRecord, Tender} from './types';

export const READER_REQUIRED_MESSAGE = 'Pair a card reader in Settings';

export function calculateChange(
  amount: number,
  tenderedAmount: number,
): number {
  return Math.max(0, tenderedAmount - amount);
}

function calculateUnpaidLateFees(order: OrderRecord): number {
  const lateFees = order.adjustments.filter(({kind}) => kind === 'late_fee');
  const settlements = order.payments.filter(
    ({kind, status}) =>
      status === 'succeeded' &&
      (kind === 'late_fee' || kind === 'deposit_applied'),
  );
  return Math.max(
    0,
    sumBy(lateFees, ({amount}) => amount) -
      sumBy(settlements, ({amount}) => amount),
  );
}

/** A payment covers the balance before the deposit. */
function splitPayment(order: OrderRecord, amount: number): TenderPart[] {
  const balanceAmount = Math.min(amount, calculateDeficit(order, 'rent'));
  const lateFeeAmount = Math.min(balanceAmount, calculateUnpaidLateFees(order));
  return [
    {kind: 'charge', amount: balanceAmount - lateFeeAmount},
    {kind: 'late_fee', amount: lateFeeAmount},
    {kind: 'deposit', amount: amount - balanceAmount},
  ];
}

function recordCashPayment(
  order: OrderRecord,
  input: PaymentInput,
  context: OrderContext,
): OrderRecord {
  if (!context.location.cashAllowed) {
    throw new ApiError(
      'cash_not_allowed',
      `${context.location.name} does not take cash.`,
    );
  }
  const tenderedAmount = input.tenderedAmount ?? input.amount;
  if (tenderedAmount < input.amount) {
    throw createInputError(
      'tenderedAmount',
      'The cash received is less than the payment.',
    );
  }
  const id = context.createId();
  const pendingOrder = appendPendingTender(
    order,
    {id, type: 'payment', processor: 'cash', tenderedAmount},
    splitPayment(order, input.amount),
    context,
  );
  return approveTender(pendingOrder, id, {}, context);
}

/** Cash succeeds at once. A card payment stays pending until its outcome is recorded. */
export function takePayment(
  order: OrderRecord,
  input: PaymentInput,
  context: OrderContext,
): OrderRecord {
  const processor = requireMerchantAccountType(context);
  assertNoPendingPayment(order);
  const {amountDue} = calculateOrderBalance(order);
  if (input.amount > amountDue) {
    const message =
      amountDue === 0
        ? 'Nothing is due on this order.'
        : `Only ${formatMoney(amountDue, context.currency)} is due on this order.`;
    throw new ApiError('amount_exceeds_due', message, {amountDue});
  }
  if (input.method === 'cash') {
    return recordCashPayment(order, input, context);
  }
  const {readerId} = context.location;
  if (!readerId) {
    throw new ApiError('reader_required', READER_REQUIRED_MESSAGE);
  }
  return appendPendingTender(
    order,
    {id: context.createId(), type: 'payment', processor, readerId},
    splitPayment(order, input.amount),
    context,
  );
}

function assertSettledByStaff(tender: Tender): void {
  assertTenderPending(tender);
  if (tender.processor === 'nexo') {
    throw new ApiError(
      'conflict',
      'The card reader decides the result of this payment.',
    );
  }
}

/** Records that a standalone card machine or the storefront moved the money. */
export function completeManualPayment(
  order: OrderRecord,
  input: CompletePaymentInput & {paymentId: string},
  context: OrderContext,
): OrderRecord {
  const tender = requirePaymentTender(order, input.paymentId);
  assertSettledByStaff(tender);
  return approveTender(
    order,
    tender.id,
    {providerRef: input.approvalCode ?? null},
    context,
  );
}

/** Staff stop a pending tender. A deposit that stays in the store covers a fee added since the return. */
export function cancelTender(
  order: OrderRecord,
  tenderId: string,
  context: OrderContext,
): OrderRecord {
  const failure = {failureReason: 'Cancelled by staff'};
  const updatedOrder = failTender(order, tenderId, failure, context);
  return order.status === 'returned' && !findPendingPaymentTender(updatedOrder)
    ? applyDepositSurplus(updatedOrder, context)
    : updatedOrder;
}

export function cancelManualPayment(
  order: OrderRecord,
  input: {paymentId: string},
  context: OrderContext,
): OrderRecord {
  const tender = requirePaymentTender(order, input.paymentId);
  assertSettledByStaff(tender);
  return cancelTender(order, tender.id, context);
}
