/** Records money that a storefront has already taken, so nothing here refuses. */
import type {Coupon} from '../api/promotions';
import type {OnlinePaymentInput} from '../api/storefrontInputs';
import {calculatePercentage, prorateAmount} from '../money/arithmetic';
import {formatMoney} from '../money/currency';
import {getCouponState} from '../pricing/promotions';
import {calculateTotals} from '../pricing/totals';
import {appendAdjustment} from './adjustments';
import {calculateOrderBalance, listSourceTenders} from './balance';
import {markConfirmed} from './confirmation';
import type {OrderContext} from './context';
import {appendHistory} from './history';
import {approveTender} from './settlement';
import {isClosed} from './status';
import {refundSurplus} from './surplus';
import {appendPendingTender} from './tenders';
import type {OrderRecord, Tender} from './types';

interface OnlinePayment {
  amount: number;
  depositAmount: number;
  providerRef: string | null;
  /** Whether the order's tax is the storefront's own figure. */
  isTaxReported: boolean;
}

export function listStorefrontPayments(order: OrderRecord): Tender[] {
  return listSourceTenders(order, 'rent').filter(
    tender => tender.processor === 'storefront',
  );
}

function isPaidOnline(order: OrderRecord): boolean {
  return order.history.some(entry => entry.type === 'paid_online');
}

/** Compares `providerRef` where both payments have one, and otherwise the amount. */
function isRepeatedPayment(
  order: OrderRecord,
  payment: OnlinePayment,
): boolean {
  const tenderAmount = payment.amount + payment.depositAmount;
  if (tenderAmount === 0) {
    return isPaidOnline(order);
  }
  return listStorefrontPayments(order).some(tender =>
    tender.providerRef && payment.providerRef
      ? tender.providerRef === payment.providerRef
      : tender.amount === tenderAmount,
  );
}

/** Whether the order is still what the storefront sold: open, unpaid and not repriced. */
function isAwaitingOnlinePayment(order: OrderRecord): boolean {
  const isRepriced = order.history.some(
    ({type, amount}) =>
      (type === 'edited' || type === 'extended') && amount !== 0,
  );
  return (
    !isClosed(order) &&
    !isPaidOnline(order) &&
    !isRepriced &&
    order.adjustments.length === 0 &&
    listSourceTenders(order, 'rent').length === 0
  );
}

function appendWarning(order: OrderRecord, warning: string): OrderRecord {
  return {...order, warnings: [...new Set([...order.warnings, warning])]};
}

/** A draft holds no use of its coupon, which can therefore reach `maxUses` before the payment. */
export function appendCouponWarning(
  order: OrderRecord,
  coupon: Coupon | undefined,
  now: Date,
): OrderRecord {
  return order.status === 'draft' &&
    coupon &&
    getCouponState(coupon, now) !== 'active'
    ? appendWarning(order, `Coupon ${coupon.code} was no longer valid.`)
    : order;
}

/** Makes the order's value the amount paid. Paying less lowers calculated tax and commission; paying more raises neither. */
function adjustToAmountPaid(
  order: OrderRecord,
  {amount, isTaxReported}: OnlinePayment,
  context: OrderContext,
): OrderRecord {
  if (amount === order.total) {
    return order;
  }
  const tax = Math.min(
    order.tax,
    isTaxReported ? amount : prorateAmount(order.tax, amount, order.total),
  );
  const commission = Math.min(
    order.commission,
    calculatePercentage(
      amount - tax,
      order.terms.affiliate?.commissionPct ?? 0,
    ),
  );
  return appendAdjustment(
    appendWarning(
      order,
      `The storefront took ${formatMoney(amount, context.currency)} for a total of ${formatMoney(order.total, context.currency)}.`,
    ),
    {
      kind: 'storefront_difference',
      amount: amount - order.total,
      tax: tax - order.tax,
      commission: commission - order.commission,
    },
    context,
  );
}

/** A larger deposit is held in full until check-in. The negative reduction keeps it through an edit. */
function raiseDeposit(order: OrderRecord, depositAmount: number): OrderRecord {
  const depositIncrease = Math.max(0, depositAmount - order.deposit);
  return {
    ...order,
    deposit: order.deposit + depositIncrease,
    depositReduction: order.depositReduction - depositIncrease,
  };
}

function appendOnlinePayment(
  order: OrderRecord,
  {amount, depositAmount, providerRef}: OnlinePayment,
  context: OrderContext,
): OrderRecord {
  if (amount + depositAmount === 0) {
    const entry = {type: 'paid_online', amount: 0} as const;
    return markConfirmed(appendHistory(order, entry, context), context);
  }
  const id = context.createId();
  const pendingOrder = appendPendingTender(
    order,
    {id, type: 'payment', processor: 'storefront'},
    [
      {kind: 'charge', amount},
      {kind: 'deposit', amount: depositAmount},
    ],
    context,
  );
  return approveTender(pendingOrder, id, {providerRef}, context);
}

/** Refunds go newest first, so the limits keep them on this payment and off the counter's. */
function refundOverpayment(
  order: OrderRecord,
  {amount, depositAmount}: OnlinePayment,
  context: OrderContext,
): OrderRecord {
  const refundedOrder = refundSurplus(
    refundSurplus(order, {accounts: ['rent'], maxAmount: amount}, context),
    {accounts: ['deposit'], maxAmount: depositAmount},
    context,
  );
  const isOverpaid =
    calculateOrderBalance(refundedOrder).refundPending >
    calculateOrderBalance(order).refundPending;
  return isOverpaid
    ? appendWarning(
        refundedOrder,
        'The storefront took money that was no longer due.',
      )
    : order;
}

/**
 * Settles an order that is waiting for this payment, whatever the amount.
 * On any other order it pays what is due, and the rest becomes a pending refund.
 */
export function recordOnlinePayment(
  order: OrderRecord,
  input: OnlinePaymentInput & {isTaxReported?: boolean},
  context: OrderContext,
): OrderRecord {
  const payment: OnlinePayment = {
    amount: input.amount,
    depositAmount: input.depositAmount ?? 0,
    providerRef: input.providerRef ?? null,
    isTaxReported:
      input.isTaxReported ??
      order.tax !== calculateTotals(order.subtotal, order.terms).tax,
  };
  if (isRepeatedPayment(order, payment)) {
    return order;
  }
  if (!isAwaitingOnlinePayment(order)) {
    const paidOrder = appendOnlinePayment(order, payment, context);
    return refundOverpayment(paidOrder, payment, context);
  }
  const adjustedOrder = raiseDeposit(
    adjustToAmountPaid(order, payment, context),
    payment.depositAmount,
  );
  return appendOnlinePayment(adjustedOrder, payment, context);
}
