import {negateAmount, prorateAmount} from '../money/arithmetic';
import type {OrderValue} from './balance';
import type {OrderContext} from './context';
import type {Adjustment, AdjustmentKind, OrderRecord} from './types';

type AdjustmentFields = Pick<Adjustment, 'kind' | 'amount'> &
  Partial<Pick<Adjustment, 'tax' | 'commission' | 'waivedAmount' | 'reason'>>;

export function appendAdjustment(
  order: OrderRecord,
  fields: AdjustmentFields,
  context: OrderContext,
): OrderRecord {
  const adjustment: Adjustment = {
    id: context.createId(),
    tax: 0,
    commission: 0,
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
  credit: {kind: AdjustmentKind; value: OrderValue; reason: string | null},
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
    },
    context,
  );
}

/** Returns `amount` with its proportional share of the tax and commission in `value`. */
export function prorateValue(value: OrderValue, amount: number): OrderValue {
  // An edit after a refund can leave the tax or the commission slightly negative.
  return {
    amount,
    tax: prorateAmount(Math.max(0, value.tax), amount, value.amount),
    commission: prorateAmount(
      Math.max(0, value.commission),
      amount,
      value.amount,
    ),
  };
}
