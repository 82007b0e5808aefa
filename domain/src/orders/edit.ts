import type {EditOrderInput} from '../api/orderInputs';
import {
  calculateTotals,
  type PricingTerms,
  type Totals,
} from '../pricing/totals';
import {calculateUnitPrice} from '../pricing/unitPrice';
import {formatDateTime} from '../time/format';
import {calculateRentalDuration, type RentalPeriod} from '../time/rentalPeriod';
import {limitTaxAndCommission} from './adjustments';
import type {OrderContext} from './context';
import {refundDepositSurplus} from './deposit';
import {
  assertDiscountGrowthAllowed,
  assertEditAllowed,
  assertNoRepeatedCredit,
} from './editChecks';
import {appendHistory} from './history';
import {
  assertLinesWithinLimit,
  assertValidRentalPeriod,
  createOrderLine,
  describeLines,
  type LineRequest,
  mergeLineRequests,
  type RentableItem,
  requireRentableItem,
  sumLines,
} from './lines';
import type {OrderLine, OrderRecord} from './types';

/**
 * An existing line changes by the difference in its stored tiers' price, which
 * preserves a storefront's own price. Returned units keep what they cost.
 */
function repriceLines(
  order: OrderRecord,
  edit: {
    period: RentalPeriod;
    requests: LineRequest[] | undefined;
    items: readonly RentableItem[];
  },
  context: OrderContext,
): OrderLine[] {
  const {timezone} = context.location;
  const previousDuration = calculateRentalDuration(
    order.startAt,
    order.endAt,
    timezone,
  );
  const duration = calculateRentalDuration(
    edit.period.startAt,
    edit.period.endAt,
    timezone,
  );

  const repriceLine = (line: OrderLine, qty: number): OrderLine => {
    const difference =
      calculateUnitPrice(line.priceTiers, duration) * (qty - line.returnedQty) -
      calculateUnitPrice(line.priceTiers, previousDuration) *
        (line.qty - line.returnedQty);
    return {...line, qty, price: Math.max(0, line.price + difference)};
  };

  if (!edit.requests) {
    return order.lines.map(line => repriceLine(line, line.qty));
  }
  return mergeLineRequests(edit.requests).map(({itemId, qty}) => {
    const line = order.lines.find(candidate => candidate.itemId === itemId);
    return line
      ? repriceLine(line, qty)
      : createOrderLine(
          {
            orderId: order.id,
            item: requireRentableItem(edit.items, itemId),
            qty,
            duration,
          },
          context,
        );
  });
}

/** Keeps any difference between the tax that a storefront charged and the calculated tax. */
function recalculateTotals(
  order: OrderRecord,
  subtotal: number,
  terms: PricingTerms,
): Totals {
  const taxDifference =
    order.tax - calculateTotals(order.subtotal, order.terms).tax;
  const tax = Math.max(0, calculateTotals(subtotal, terms).tax + taxDifference);
  return calculateTotals(subtotal, terms, tax);
}

/** A lowered deposit grows with added units, and shrinks only where it would exceed `fullDeposit`. */
function recalculateDeposit(order: OrderRecord, fullDeposit: number): number {
  return Math.max(
    fullDeposit - order.depositReduction,
    Math.min(order.deposit, fullDeposit),
  );
}

function describeEdit(
  previous: OrderRecord,
  edited: OrderRecord,
  timezone: string,
): string {
  const changes = [
    edited.startAt !== previous.startAt &&
      `From ${formatDateTime(edited.startAt, timezone)}`,
    edited.endAt !== previous.endAt &&
      `Due back ${formatDateTime(edited.endAt, timezone)}`,
    describeLines(edited.lines) !== describeLines(previous.lines) &&
      describeLines(edited.lines),
    edited.customerId !== previous.customerId && 'Customer changed',
    edited.terms.coupon !== previous.terms.coupon && 'Coupon removed',
  ];
  return changes.filter(Boolean).join(' · ');
}

/**
 * Leaves a difference in rent as a balance to collect or refund; a surplus
 * deposit goes back at once. `items` must hold the items that `input` adds.
 */
export function editOrder(
  order: OrderRecord,
  input: EditOrderInput,
  items: readonly RentableItem[],
  context: OrderContext,
): OrderRecord {
  assertEditAllowed(order, input, context.now);
  const period = {
    startAt: input.startAt ?? order.startAt,
    endAt: input.endAt ?? order.endAt,
  };
  assertValidRentalPeriod(period);
  const lines = repriceLines(
    order,
    {period, requests: input.lines, items},
    context,
  );
  assertLinesWithinLimit(lines);
  const {subtotal, deposit} = sumLines(lines);
  const terms = input.removeCoupon
    ? {...order.terms, coupon: null}
    : order.terms;
  const editedOrder: OrderRecord = {
    ...order,
    ...period,
    ...recalculateTotals(order, subtotal, terms),
    terms,
    lines,
    deposit: recalculateDeposit(order, deposit),
    customerId:
      input.customerId === undefined ? order.customerId : input.customerId,
  };
  assertDiscountGrowthAllowed(order, editedOrder, context);
  assertNoRepeatedCredit(order, editedOrder);

  const isExtension = order.status === 'out' && period.endAt > order.endAt;
  const recordedOrder = appendHistory(
    limitTaxAndCommission(editedOrder, context),
    {
      type: isExtension ? 'extended' : 'edited',
      amount: editedOrder.total - order.total,
      detail: describeEdit(order, editedOrder, context.location.timezone),
    },
    context,
  );
  return editedOrder.deposit < order.deposit
    ? refundDepositSurplus(recordedOrder, context)
    : recordedOrder;
}
