import {sumBy} from '../collections';
import {negateAmount, prorateAmount} from '../money/arithmetic';
import {calculateOrderValue, type OrderValue} from './balance';
import type {OrderContext} from './context';
import type {Adjustment, AdjustmentKind, OrderRecord} from './types';

type AdjustmentFields = Pick<Adjustment, 'kind' | 'amount'> &
  Partial<Omit<Adjustment, 'id' | 'createdAt'>>;

/** What a credit takes off an order. No amount is negative. */
export type CreditValue = OrderValue & Pick<Adjustment, 'untaxedAmount'>;

/** Returns the damage and cancellation fees that no credit has given back. */
export function calculateUntaxedAmount(order: OrderRecord): number {
  return sumBy(order.adjustments, ({untaxedAmount}) => untaxedAmount);
}

export function appendAdjustment(
  order: OrderRecord,
  fields: AdjustmentFields,
  context: OrderContext,
): OrderRecord {
  const adjustment: Adjustment = {
    id: context.createId(),
    tax: 0,
    commission: 0,
    untaxedAmount: 0,
    waivedAmount: 0,
    reason: null,
    createdAt: context.now.toISOString(),
    ...fields,
  };
  return {...order, adjustments: [...order.adjustments, adjustment]};
}

/** Appends an adjustment that takes `value` off the order. */
export function appendCredit(
  order: OrderRecord,
  credit: {kind: AdjustmentKind; value: CreditValue; reason: string | null},
  context: OrderContext,
): OrderRecord {
  const {kind, value, reason} = credit;
  return appendAdjustment(
    order,
    {
      kind,
      reason,
      amount: negateAmount(value.amount),
      tax: negateAmount(value.tax),
      commission: negateAmount(value.commission),
      untaxedAmount: negateAmount(value.untaxedAmount),
    },
    context,
  );
}

/** Returns `amount` with its proportional share of the tax and commission in `value`. */
export function prorateValue(value: OrderValue, amount: number): OrderValue {
  return {
    amount,
    tax: prorateAmount(value.tax, amount, value.amount),
    commission: prorateAmount(value.commission, amount, value.amount),
  };
}

/** Returns a credit of `amount` that lowers every part of the order's value in proportion. */
export function calculateProportionalCredit(
  order: OrderRecord,
  amount: number,
): CreditValue {
  const value = calculateOrderValue(order);
  return {
    ...prorateValue(value, amount),
    untaxedAmount: prorateAmount(
      calculateUntaxedAmount(order),
      amount,
      value.amount,
    ),
  };
}

/**
 * A credit takes tax and commission off in proportion, while an edit takes
 * them off at the order's rates. Where the two together leave either one
 * negative or above the remaining value, this appends a correction of amount 0.
 */
export function limitTaxAndCommission(
  order: OrderRecord,
  context: OrderContext,
): OrderRecord {
  const value = calculateOrderValue(order);
  const tax = Math.max(0, Math.min(value.tax, value.amount));
  const commission = Math.max(
    0,
    Math.min(value.commission, value.amount - tax),
  );
  if (tax === value.tax && commission === value.commission) {
    return order;
  }
  return appendAdjustment(
    order,
    {
      kind: 'refund',
      amount: 0,
      tax: tax - value.tax,
      commission: commission - value.commission,
    },
    context,
  );
}
