import {ApiError} from '../api/errors';
import {calculateOrderBalance} from '../orders/balance';
import {getListGroup, isUnsettled} from '../orders/listing';
import type {OrderRecord} from '../orders/types';

export const ERASED_CUSTOMER_FIELDS = {
  name: 'Erased customer',
  email: null,
  phone: null,
  notes: null,
};

/** Returns `order` without its customer's personal data. Throws while the store may still need to reach them. */
export function eraseOrderPersonalData(order: OrderRecord): OrderRecord {
  const balance = calculateOrderBalance(order);
  const listGroup = getListGroup(order, balance);
  if (listGroup === 'upcoming' || listGroup === 'out') {
    throw new ApiError(
      'conflict',
      `Order #${order.number} is still open. Complete or cancel it first.`,
    );
  }
  if (isUnsettled(order, balance)) {
    throw new ApiError(
      'conflict',
      `Money is still owed on order #${order.number}. Settle it first.`,
    );
  }
  return {
    ...order,
    // An abandoned draft can still be confirmed, which must not book it for an erased customer.
    customerId: listGroup === 'unlisted' ? null : order.customerId,
    notes: null,
    // A card receipt can name the cardholder.
    tenders: order.tenders.map(tender => ({...tender, receiptLines: []})),
  };
}
