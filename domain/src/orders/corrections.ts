/** Corrections of money recorded in error. Each appends entries and erases none. */
import {assertAdmin, assertCanGiveRefund} from '../access/permissions';
import {ApiError} from '../api/errors';
import type {DamageFeeInput, WriteOffInput} from '../api/orderInputs';
import {isSameBusinessDate} from '../time/zones';
import {
  appendCredit,
  calculateProportionalCredit,
  calculateUntaxedAmount,
  type CreditValue,
  prorateValue,
} from './adjustments';
import {calculateDeficit, calculateOrderValue} from './balance';
import type {OrderContext, StaffOrderContext} from './context';
import {applyDepositSurplus} from './deposit';
import {appendDamageFee} from './fees';
import {appendHistory} from './history';
import {approveTender} from './settlement';
import {assertActionAllowed, isActionAllowed} from './status';
import {
  appendPendingTender,
  requirePaymentTender,
  type TenderPart,
} from './tenders';
import type {OrderRecord, Tender} from './types';

export function canVoidTender(
  order: OrderRecord,
  tender: Tender,
  now: Date,
  timezone: string,
): boolean {
  const hasOutgoingPayment = order.payments.some(
    payment =>
      payment.sourceTenderId === tender.id && payment.status !== 'failed',
  );
  return (
    isActionAllowed(order, 'voidPayment') &&
    tender.type === 'payment' &&
    tender.status === 'succeeded' &&
    (tender.processor === 'cash' || tender.processor === 'standalone') &&
    isSameBusinessDate(tender.settledAt ?? tender.createdAt, now, timezone) &&
    !hasOutgoingPayment
  );
}

/** Offsets a payment that was recorded but never received. Its amount is due again. */
export function voidPayment(
  order: OrderRecord,
  input: {paymentId: string},
  context: StaffOrderContext,
): OrderRecord {
  assertCanGiveRefund(context.user);
  assertActionAllowed(order, 'voidPayment');
  const tender = requirePaymentTender(order, input.paymentId);
  if (!canVoidTender(order, tender, context.now, context.location.timezone)) {
    throw new ApiError(
      'conflict',
      'Only a cash or card-machine payment from today that has not been refunded can be voided.',
    );
  }
  const parts = order.payments
    .filter(
      ({tenderId, status}) => tenderId === tender.id && status === 'succeeded',
    )
    .map(({kind, amount}): TenderPart => ({
      kind: kind === 'deposit' ? 'deposit_refund' : 'refund',
      amount,
    }));
  const id = context.createId();
  const pendingOrder = appendPendingTender(
    order,
    {id, type: 'void', processor: tender.processor, sourceTenderId: tender.id},
    parts,
    context,
  );
  return approveTender(pendingOrder, id, {}, context);
}

/** Adds a fee for damage found outside a check-in. Deposit not yet sent back covers it. */
export function addDamageFee(
  order: OrderRecord,
  input: DamageFeeInput,
  context: OrderContext,
): OrderRecord {
  assertActionAllowed(order, 'addDamageFee');
  return applyDepositSurplus(appendDamageFee(order, input, context), context);
}

/** Unpaid damage fees are written off first, so the tax and commission on paid rent stay intact. */
function calculateWriteOffValue(
  order: OrderRecord,
  amount: number,
): CreditValue {
  const value = calculateOrderValue(order);
  if (amount === value.amount) {
    return calculateProportionalCredit(order, amount);
  }
  const untaxedAmount = Math.min(
    amount,
    calculateUntaxedAmount(order),
    value.amount - value.tax,
  );
  const taxedValue = {...value, amount: value.amount - untaxedAmount};
  return {
    ...prorateValue(taxedValue, amount - untaxedAmount),
    amount,
    untaxedAmount,
  };
}

export function writeOffBalance(
  order: OrderRecord,
  {reason}: WriteOffInput,
  context: StaffOrderContext,
): OrderRecord {
  assertAdmin(context.user);
  assertActionAllowed(order, 'writeOff');
  const amount = calculateDeficit(order, 'rent');
  if (amount === 0) {
    throw new ApiError('conflict', 'This order has no balance to write off.');
  }
  const value = calculateWriteOffValue(order, amount);
  const creditedOrder = appendCredit(
    order,
    {kind: 'write_off', value, reason},
    context,
  );
  return appendHistory(
    creditedOrder,
    {type: 'balance_written_off', amount, detail: reason},
    context,
  );
}
