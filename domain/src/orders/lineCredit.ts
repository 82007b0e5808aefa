/** Values the units that a refund by line gives back. */
import {ApiError} from '../api/errors';
import type {LineQuantity} from '../api/orderInputs';
import {allocateAmount, prorateAmount} from '../money/arithmetic';
import {
  calculateProportionalCredit,
  calculateUntaxedAmount,
  type CreditValue,
  prorateValue,
} from './adjustments';
import {calculateOrderValue, type OrderValue} from './balance';
import {replaceOrderLine, requireOrderLine} from './lines';
import type {OrderLine, OrderRecord} from './types';

/** Returns what the lines cost: the total, less any amount by which a storefront's payment fell short of it. */
function calculateSaleValue(order: OrderRecord): OrderValue {
  const shortfall = order.adjustments.find(
    ({kind, amount}) => kind === 'storefront_difference' && amount < 0,
  ) ?? {amount: 0, tax: 0, commission: 0};
  return {
    amount: Math.max(0, order.total + shortfall.amount),
    tax: Math.max(0, order.tax + shortfall.tax),
    commission: Math.max(0, order.commission + shortfall.commission),
  };
}

/** Returns the share of the sale, after discounts and with tax, of the line's next `qty` unrefunded units. */
function calculateUnitsAmount(
  order: OrderRecord,
  line: OrderLine,
  qty: number,
): number {
  const lineTotals = allocateAmount(
    calculateSaleValue(order).amount,
    order.lines.map(({price}) => price),
  );
  const lineTotal = lineTotals[order.lines.indexOf(line)] ?? 0;
  return (
    prorateAmount(lineTotal, line.refundedQty + qty, line.qty) -
    prorateAmount(lineTotal, line.refundedQty, line.qty)
  );
}

/** Marks the units of `requests` as refunded, and returns what they cost. */
export function markUnitsRefunded(
  order: OrderRecord,
  requests: readonly LineQuantity[],
): {markedOrder: OrderRecord; amount: number} {
  let markedOrder = order;
  let amount = 0;
  for (const {orderLineId, qty} of requests) {
    const line = requireOrderLine(markedOrder, orderLineId);
    const refundableQty = line.qty - line.refundedQty;
    if (qty > refundableQty) {
      throw new ApiError(
        'conflict',
        `Only ${refundableQty} of ${line.name} can still be refunded.`,
      );
    }
    amount += calculateUnitsAmount(markedOrder, line, qty);
    markedOrder = replaceOrderLine(markedOrder, {
      ...line,
      refundedQty: line.refundedQty + qty,
    });
  }
  return {markedOrder, amount};
}

/** Uses the tax and commission of the rent, not of untaxed fees, up to what earlier credits left. */
export function calculateLineCredit(
  order: OrderRecord,
  amount: number,
): CreditValue {
  const remainingValue = calculateOrderValue(order);
  if (amount === remainingValue.amount) {
    return calculateProportionalCredit(order, amount);
  }
  const share = prorateValue(calculateSaleValue(order), amount);
  const taxedAmount = Math.max(
    0,
    remainingValue.amount - calculateUntaxedAmount(order),
  );
  return {
    amount,
    tax: Math.min(share.tax, remainingValue.tax),
    commission: Math.min(share.commission, remainingValue.commission),
    untaxedAmount: Math.max(0, amount - taxedAmount),
  };
}
