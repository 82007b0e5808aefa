import {ApiError} from '../api/errors';
import type {ConfirmOrderInput} from '../api/orderInputs';
import {formatMoney} from '../money/currency';
import {calculateOrderBalance} from './balance';
import type {OrderContext} from './context';
import {appendHistory} from './history';
import {assertActionAllowed, findPendingPaymentTender} from './status';
import type {OrderRecord} from './types';

export type CouponUse = 'none' | 'pending' | 'used';

/** Returns how `order` counts toward its coupon's limit. A cancellation does not give a use back. */
export function getCouponUse(order: OrderRecord | null): CouponUse {
  if (!order?.terms.coupon) {
    return 'none';
  }
  if (order.confirmedAt) {
    return 'used';
  }
  return findPendingPaymentTender(order) ? 'pending' : 'none';
}

export function requireMerchantAccountType(
  context: Pick<OrderContext, 'merchantAccountType'>,
): NonNullable<OrderContext['merchantAccountType']> {
  if (!context.merchantAccountType) {
    throw new ApiError(
      'merchant_account_required',
      'An Admin must connect the merchant account in Settings before checkout.',
    );
  }
  return context.merchantAccountType;
}

export function assertNothingDue(
  order: OrderRecord,
  context: OrderContext,
): void {
  const {amountDue} = calculateOrderBalance(order);
  if (amountDue > 0) {
    throw new ApiError(
      'payment_required',
      `Collect ${formatMoney(amountDue, context.currency)} first.`,
      {
        amountDue,
      },
    );
  }
}

/** Moves a draft to confirmed and caps its discounts. Returns any other order unchanged. */
export function markConfirmed(
  order: OrderRecord,
  context: OrderContext,
): OrderRecord {
  if (order.status !== 'draft') {
    return order;
  }
  const {coupon, manualDiscount} = order.terms;
  const confirmedOrder: OrderRecord = {
    ...order,
    status: 'confirmed',
    confirmedAt: context.now.toISOString(),
    terms: {
      ...order.terms,
      coupon: coupon && {...coupon, maxAmount: order.couponDiscountAmount},
      manualDiscount: manualDiscount && {
        ...manualDiscount,
        maxAmount: order.manualDiscountAmount,
      },
    },
  };
  return appendHistory(confirmedOrder, {type: 'confirmed'}, context);
}

/** Confirms without a payment: nothing is due, or the customer pays at pickup. */
export function confirmOrder(
  order: OrderRecord,
  input: ConfirmOrderInput,
  context: OrderContext,
): OrderRecord {
  assertActionAllowed(order, 'confirm');
  requireMerchantAccountType(context);
  if (!input.deferPayment) {
    assertNothingDue(order, context);
  } else if (!order.customerId) {
    throw new ApiError('conflict', 'Add a customer to let them pay at pickup.');
  }
  return markConfirmed(order, context);
}
