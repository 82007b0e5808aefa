import {assertCanGiveDiscount} from '../access/permissions';
import {ApiError} from '../api/errors';
import type {EditOrderInput} from '../api/orderInputs';
import {getEpochMs, truncateToMinute} from '../time/zones';
import {
  calculateDeficit,
  calculateOrderValue,
  calculateRentPaid,
  calculateSurplus,
} from './balance';
import type {OrderContext} from './context';
import {requireOrderLine} from './lines';
import {assertActionAllowed} from './status';
import type {OrderRecord} from './types';

function isPaymentDeferred(order: OrderRecord): boolean {
  return (
    order.status === 'confirmed' &&
    calculateRentPaid(order) === 0 &&
    calculateDeficit(order, 'rent') > 0
  );
}

export function assertEditAllowed(
  order: OrderRecord,
  input: EditOrderInput,
  now: Date,
): void {
  if (input.version !== order.version) {
    throw new ApiError(
      'stale_version',
      'Someone else changed this order. Review it and try again.',
    );
  }
  assertActionAllowed(order, 'edit');
  if (input.removeCoupon && order.status !== 'draft') {
    throw new ApiError(
      'conflict',
      'The coupon of a confirmed order cannot be removed.',
    );
  }
  if (
    input.customerId === null &&
    order.customerId &&
    isPaymentDeferred(order)
  ) {
    throw new ApiError(
      'conflict',
      'An order that is paid at pickup needs a customer.',
    );
  }
  if (order.status !== 'out') {
    return;
  }
  if (input.lines || (input.startAt ?? order.startAt) !== order.startAt) {
    throw new ApiError(
      'invalid_order_status',
      'Once checked out, only the due-back time and the customer can change.',
    );
  }
  const earliestEndMs = Math.min(
    getEpochMs(order.endAt),
    truncateToMinute(now).getTime(),
  );
  if (input.endAt && getEpochMs(input.endAt) < earliestEndMs) {
    throw new ApiError(
      'conflict',
      'The due-back time cannot move into the past.',
      {field: 'endAt'},
    );
  }
}

/** Refuses a price reduction that would repeat the credit of an earlier refund or write-off. */
export function assertNoRepeatedCredit(
  order: OrderRecord,
  editedOrder: OrderRecord,
): void {
  const refundedLine = order.lines.find(
    line =>
      line.refundedQty > line.returnedQty &&
      requireOrderLine(editedOrder, line.id).price < line.price,
  );
  if (refundedLine) {
    throw new ApiError(
      'conflict',
      `Check in the refunded ${refundedLine.name} before shortening the rental.`,
    );
  }
  if (
    order.adjustments.some(({kind}) => kind === 'write_off') &&
    calculateSurplus(editedOrder, 'rent') > calculateSurplus(order, 'rent')
  ) {
    throw new ApiError(
      'conflict',
      'A balance on this order was written off, so a change cannot lead to a refund.',
    );
  }
  if (calculateOrderValue(editedOrder).amount < 0) {
    throw new ApiError(
      'conflict',
      'The new total is less than what has already been refunded.',
    );
  }
}

/** A counter draft's manual discount has no cap until confirmation, so enlarging it is giving one. */
export function assertDiscountGrowthAllowed(
  order: OrderRecord,
  editedOrder: OrderRecord,
  {user}: OrderContext,
): void {
  if (
    user &&
    order.channel === 'in_store' &&
    order.status === 'draft' &&
    editedOrder.discountTotal > order.discountTotal &&
    editedOrder.manualDiscountAmount > order.manualDiscountAmount
  ) {
    assertCanGiveDiscount(user);
  }
}
