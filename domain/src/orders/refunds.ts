import {
  assertAdmin,
  assertCanGiveRefund,
  canGiveRefund,
} from '../access/permissions';
import {ApiError, createInputError} from '../api/errors';
import type {
  LineQuantity,
  RefundInput,
  RepaymentInput,
} from '../api/orderInputs';
import {formatMoney} from '../money/currency';
import {
  appendCredit,
  calculateProportionalCredit,
  type CreditValue,
} from './adjustments';
import {
  calculateOrderBalance,
  calculateRentPaid,
  calculateSurplus,
} from './balance';
import type {OrderContext, StaffOrderContext} from './context';
import {calculateLineCredit, markUnitsRefunded} from './lineCredit';
import {assertActionAllowed} from './status';
import {ALL_ACCOUNTS, refundSurplus} from './surplus';
import type {OrderRecord} from './types';

/** Returns the largest `amount` that a refund accepts. */
export function calculateMaxRefund(order: OrderRecord): number {
  return calculateOrderBalance(order).refundDue + calculateRentPaid(order);
}

function assertRefundable(
  amount: number,
  maxAmount: number,
  context: OrderContext,
): void {
  if (amount > maxAmount) {
    throw new ApiError(
      'amount_exceeds_refundable',
      `At most ${formatMoney(maxAmount, context.currency)} can be refunded.`,
      {maxAmount},
    );
  }
}

function appendRefundCredit(
  order: OrderRecord,
  value: CreditValue,
  reason: string | null | undefined,
  context: OrderContext,
): OrderRecord {
  if (!reason) {
    throw createInputError('reason', 'Enter a reason for the refund.');
  }
  return appendCredit(order, {kind: 'refund', value, reason}, context);
}

function refundAmount(
  order: OrderRecord,
  amount: number,
  reason: RefundInput['reason'],
  context: OrderContext,
): OrderRecord {
  assertRefundable(amount, calculateMaxRefund(order), context);
  const creditAmount = amount - calculateOrderBalance(order).refundDue;
  const refund = {accounts: ALL_ACCOUNTS, maxAmount: amount};
  if (creditAmount <= 0) {
    return refundSurplus(order, refund, context);
  }
  assertActionAllowed(order, 'refundAmount');
  return appendRefundCredit(
    refundSurplus(order, {...refund, extraRentAmount: creditAmount}, context),
    calculateProportionalCredit(order, creditAmount),
    reason,
    context,
  );
}

function refundLines(
  order: OrderRecord,
  requests: readonly LineQuantity[],
  reason: RefundInput['reason'],
  context: OrderContext,
): OrderRecord {
  assertActionAllowed(order, 'refundLines');
  const {markedOrder, amount} = markUnitsRefunded(order, requests);
  assertRefundable(amount, calculateRentPaid(order), context);
  const refundedOrder = refundSurplus(
    markedOrder,
    {accounts: ['rent'], maxAmount: amount, extraRentAmount: amount},
    context,
  );
  return appendRefundCredit(
    refundedOrder,
    calculateLineCredit(order, amount),
    reason,
    context,
  );
}

/**
 * An `amount` first settles money already owed. Anything more, and any line, lowers the
 * order's value. An unpaid balance stays due, because only an Admin may write it off.
 */
export function refundOrder(
  order: OrderRecord,
  input: RefundInput,
  context: StaffOrderContext,
): OrderRecord {
  assertCanGiveRefund(context.user);
  return input.amount === undefined
    ? refundLines(order, input.lines ?? [], input.reason, context)
    : refundAmount(order, input.amount, input.reason, context);
}

function assertRefundDue(order: OrderRecord): void {
  if (calculateOrderBalance(order).refundDue === 0) {
    throw new ApiError('conflict', 'Nothing is owed to the customer.');
  }
}

/** Sends back all that is owed, as after a failed refund. Only its rent needs the refund permission. */
export function refundMoneyOwed(
  order: OrderRecord,
  context: StaffOrderContext,
): OrderRecord {
  assertRefundDue(order);
  if (
    calculateOrderBalance(order).refundDue === calculateSurplus(order, 'rent')
  ) {
    assertCanGiveRefund(context.user);
  }
  const accounts = ALL_ACCOUNTS.filter(
    account => account !== 'rent' || canGiveRefund(context.user),
  );
  return refundSurplus(order, {accounts}, context);
}

/** Records that an Admin repaid all that is owed in another way than it came. */
export function recordRepayment(
  order: OrderRecord,
  input: RepaymentInput,
  context: StaffOrderContext,
): OrderRecord {
  assertAdmin(context.user);
  assertRefundDue(order);
  const repayment = {
    processor: input.method,
    providerRef: input.reference ?? null,
  };
  return refundSurplus(order, {accounts: ALL_ACCOUNTS, repayment}, context);
}
