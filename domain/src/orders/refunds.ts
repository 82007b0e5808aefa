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
import {allocateAmount, prorateAmount} from '../money/arithmetic';
import {formatMoney} from '../money/currency';
import {appendCredit, prorateValue} from './adjustments';
import {
  calculateOrderBalance,
  calculateOrderValue,
  calculateRentPaid,
  calculateSurplus,
  type OrderValue,
} from './balance';
import type {OrderContext, StaffOrderContext} from './context';
import {replaceOrderLine, requireOrderLine} from './lines';
import {assertActionAllowed} from './status';
import {ALL_ACCOUNTS, refundSurplus} from './surplus';
import type {OrderRecord} from './types';

/** Returns the largest `amount` that a refund accepts. */
export function calculateMaxRefund(order: OrderRecord): number {
  return calculateOrderBalance(order).refundDue + calculateRentPaid(order);
}

/** Returns the share of the total, after discounts and with tax, of the line's next `qty` unrefunded units. */
export function calculateLineRefundAmount(
  order: OrderRecord,
  {orderLineId, qty}: LineQuantity,
): number {
  const line = requireOrderLine(order, orderLineId);
  const lineTotals = allocateAmount(
    order.total,
    order.lines.map(({price}) => price),
  );
  const lineTotal = lineTotals[order.lines.indexOf(line)] ?? 0;
  return (
    prorateAmount(lineTotal, line.refundedQty + qty, line.qty) -
    prorateAmount(lineTotal, line.refundedQty, line.qty)
  );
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
  value: OrderValue,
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
  let creditedOrder = order;
  if (creditAmount > 0) {
    assertActionAllowed(order, 'refundAmount');
    const credit = prorateValue(calculateOrderValue(order), creditAmount);
    creditedOrder = appendRefundCredit(order, credit, reason, context);
  }
  return refundSurplus(
    creditedOrder,
    {accounts: ALL_ACCOUNTS, maxAmount: amount},
    context,
  );
}

/** Uses the tax and commission of the rent, not of untaxed fees, up to what earlier credits left. */
function calculateLineCredit(order: OrderRecord, amount: number): OrderValue {
  const remainingValue = calculateOrderValue(order);
  if (amount === remainingValue.amount) {
    return remainingValue;
  }
  const share = prorateValue(
    {amount: order.total, tax: order.tax, commission: order.commission},
    amount,
  );
  return {
    amount,
    tax: Math.min(share.tax, remainingValue.tax),
    commission: Math.min(share.commission, remainingValue.commission),
  };
}

function refundLines(
  order: OrderRecord,
  requests: readonly LineQuantity[],
  reason: RefundInput['reason'],
  context: OrderContext,
): OrderRecord {
  assertActionAllowed(order, 'refundLines');
  let markedOrder = order;
  let amount = 0;
  for (const request of requests) {
    const line = requireOrderLine(markedOrder, request.orderLineId);
    const refundableQty = line.qty - line.refundedQty;
    if (request.qty > refundableQty) {
      throw new ApiError(
        'conflict',
        `Only ${refundableQty} of ${line.name} can still be refunded.`,
      );
    }
    amount += calculateLineRefundAmount(markedOrder, request);
    markedOrder = replaceOrderLine(markedOrder, {
      ...line,
      refundedQty: line.refundedQty + request.qty,
    });
  }
  assertRefundable(amount, calculateRentPaid(order), context);
  const creditedOrder = appendRefundCredit(
    markedOrder,
    calculateLineCredit(order, amount),
    reason,
    context,
  );
  return refundSurplus(
    creditedOrder,
    {accounts: ['rent'], maxAmount: amount},
    context,
  );
}

/** An `amount` first settles money already owed. Anything more, and any line, lowers the order's value. */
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
