/** Derives what a change to an order adds to the totals that reports read. */
import {sumBy} from '../collections';
import {calculateUntaxedAmount} from '../orders/adjustments';
import {calculateOrderBalance} from '../orders/balance';
import type {OrderContext} from '../orders/context';
import {
  deriveLedgerEntries,
  deriveTenderEntries,
  getLedgerUserId,
  type LedgerEntry,
  type TenderEntry,
} from '../orders/ledger';
import {isOutgoingTender} from '../orders/tenders';
import type {OrderRecord} from '../orders/types';
import {getBusinessDate} from '../time/zones';
import {deriveItemRevenueChanges} from './itemRevenue';
import type {
  Dimension,
  Measures,
  TotalsChange,
  UndatedTotalsChange,
} from './measures';
import {deriveRentedTimeChanges} from './utilization';

/** Returns no change when the order has no such group. */
function createChanges(
  dimension: Dimension,
  groupKey: string | null | undefined,
  measures: Partial<Measures>,
): UndatedTotalsChange[] {
  return typeof groupKey === 'string' ? [{dimension, groupKey, measures}] : [];
}

function deriveSalesChanges(
  order: OrderRecord,
  entry: LedgerEntry,
  context: OrderContext,
): UndatedTotalsChange[] {
  const {terms} = order;
  const {kind, orderCount, netSales, tax, commission, discountTotal} = entry;
  const sales = {orderCount, netSales, tax, commission, discountTotal};
  return [
    ...createChanges('channel', order.channel, sales),
    ...createChanges('tax_rate', String(terms.taxRatePct), {netSales, tax}),
    ...createChanges('discount', terms.automaticDiscount?.id, {
      ...sales,
      discountAmount: entry.automaticDiscountAmount,
    }),
    ...createChanges('coupon', terms.coupon?.id, {
      ...sales,
      discountAmount: entry.couponDiscountAmount,
    }),
    ...createChanges('affiliate', terms.affiliate?.id, sales),
    ...createChanges('user', getLedgerUserId(order, entry, context), {
      // A colleague's later edit or cancellation does not offset the discounts that this colleague gave.
      ...(kind === 'sale' && {
        orderCount,
        discountAmount: entry.manualDiscountAmount,
      }),
      waivedAmount: entry.waivedAmount,
      writtenOffAmount: kind === 'write_off' ? -(netSales + tax) : 0,
    }),
  ];
}

/** `deriveSalesChanges` counts every entry at the order's tax rate. This moves the untaxed part to rate 0. */
function deriveUntaxedChanges(
  previous: OrderRecord | null,
  current: OrderRecord,
): UndatedTotalsChange[] {
  const amountDelta =
    calculateUntaxedAmount(current) -
    (previous ? calculateUntaxedAmount(previous) : 0);
  if (amountDelta === 0) {
    return [];
  }
  return [
    ...createChanges('tax_rate', String(current.terms.taxRatePct), {
      netSales: -amountDelta,
    }),
    ...createChanges('tax_rate', '0', {netSales: amountDelta}),
  ];
}

function deriveTenderChanges(
  order: OrderRecord,
  {tender, amount, tipAmount}: TenderEntry,
): UndatedTotalsChange[] {
  if (!isOutgoingTender(tender)) {
    return createChanges('processor', tender.processor, {
      receivedAmount: amount,
      tipAmount,
    });
  }
  const rentRefund = sumBy(order.payments, payment =>
    payment.tenderId === tender.id && payment.kind === 'refund'
      ? payment.amount
      : 0,
  );
  const userId = tender.type === 'refund' ? tender.createdBy : null;
  return [
    ...createChanges('processor', tender.processor, {
      refundedAmount: -amount,
      tipAmount,
    }),
    ...createChanges('user', userId, {
      refundedAmount: -Math.sign(amount) * rentRefund,
    }),
  ];
}

/** A deposit that is applied to the balance counts as refunded: it is no longer held. */
function deriveDepositChanges(
  previous: OrderRecord | null,
  current: OrderRecord,
): UndatedTotalsChange[] {
  const amountDelta =
    calculateOrderBalance(current).depositHeld -
    (previous ? calculateOrderBalance(previous).depositHeld : 0);
  return createChanges('deposit', '', {
    receivedAmount: Math.max(0, amountDelta),
    refundedAmount: Math.max(0, -amountDelta),
  });
}

/** A group can occur several times, and its changes can add up to zero. */
export function deriveTotalsChanges(
  previous: OrderRecord | null,
  current: OrderRecord,
  context: OrderContext,
): TotalsChange[] {
  const {timezone} = context.location;
  const businessDate = getBusinessDate(context.now, timezone);
  const undatedChanges = [
    ...deriveLedgerEntries(previous, current).flatMap(entry =>
      deriveSalesChanges(current, entry, context),
    ),
    ...deriveUntaxedChanges(previous, current),
    ...deriveTenderEntries(previous, current).flatMap(entry =>
      deriveTenderChanges(current, entry),
    ),
    ...deriveDepositChanges(previous, current),
    ...deriveItemRevenueChanges(previous, current),
  ];
  return [
    ...undatedChanges.map(change => ({...change, businessDate})),
    ...deriveRentedTimeChanges(previous, current, timezone),
  ];
}
