import {isDeepStrictEqual} from 'node:util';

import {getCouponUse} from '@dueback/domain/orders/confirmation';
import type {OrderContext} from '@dueback/domain/orders/context';
import {
  deriveOrderReservations,
  listNewDowntimeReturns,
} from '@dueback/domain/orders/reservations';
import {
  assertStockAvailable,
  listStockDemands,
} from '@dueback/domain/orders/stockCheck';
import type {OrderRecord} from '@dueback/domain/orders/types';
import {
  formatOrderNumber,
  incrementVersion,
} from '@dueback/domain/orders/versioning';
import {assertCouponRedeemable} from '@dueback/domain/pricing/promotions';

import type {BusinessContext} from '../../context';
import {incrementCounter} from '../../database/counters';
import {insertReturnDowntimes} from '../downtimes/downtimeRepository';
import {insertOrderEvent} from '../orderEvents/orderEventRepository';
import {
  lockCoupon,
  updateCouponUseCounts,
} from '../promotions/couponRepository';
import {updateReaderQueue} from '../readers/readerQueue';
import {lockItemStock} from '../stock/availabilityService';
import {
  deleteOrderReservations,
  insertReservations,
} from '../stock/reservationRepository';
import {buildJournalRows, insertJournalRows} from './ledgerRepository';
import {writeOrder} from './orderRepository';

export interface OrderChange {
  /** The locked, stored order; null for a new one. */
  previous: OrderRecord | null;
  current: OrderRecord;
  orderContext: OrderContext;
}

/** A storefront has already taken the money, so short stock or a used-up coupon cannot refuse the change. */
function isPaidByStorefront({previous, current}: OrderChange): boolean {
  return current.history
    .slice(previous?.history.length ?? 0)
    .some(entry => entry.type === 'paid_online');
}

async function checkStock(
  transaction: BusinessContext,
  change: OrderChange,
): Promise<void> {
  const {previous, current, orderContext} = change;
  const demands = listStockDemands(previous, current, orderContext.now);
  if (demands.length === 0) {
    return;
  }
  const stockByItem = await lockItemStock(
    transaction,
    current.locationId,
    demands.map(demand => demand.itemId),
  );
  if (!isPaidByStorefront(change)) {
    // The time is read again so that downtime which began during the lock wait counts.
    assertStockAvailable(previous, current, stockByItem, {
      ...orderContext,
      now: transaction.getCurrentTime(),
    });
  }
}

async function updateCouponUse(
  transaction: BusinessContext,
  change: OrderChange,
): Promise<void> {
  const {previous, current, orderContext} = change;
  const previousUse = getCouponUse(previous);
  const currentUse = getCouponUse(current);
  // A new order always locks its coupon here. Its foreign key would do so after the order counter.
  if (!current.terms.coupon || (previous && previousUse === currentUse)) {
    return;
  }
  const coupon = await lockCoupon(transaction, current.terms.coupon.id);
  if (previousUse === 'none' && !isPaidByStorefront(change)) {
    assertCouponRedeemable(coupon, orderContext.now);
  }
  await updateCouponUseCounts(transaction, coupon.id, {
    usedCount: coupon.usedCount + Number(currentUse === 'used'),
    pendingCount:
      coupon.pendingCount +
      Number(currentUse === 'pending') -
      Number(previousUse === 'pending'),
  });
}

async function updateReservations(
  transaction: BusinessContext,
  {previous, current}: OrderChange,
): Promise<void> {
  const previousReservations = previous
    ? deriveOrderReservations(previous)
    : [];
  const currentReservations = deriveOrderReservations(current);
  if (!isDeepStrictEqual(previousReservations, currentReservations)) {
    if (previousReservations.length > 0) {
      await deleteOrderReservations(transaction, current.id);
    }
    await insertReservations(
      transaction,
      current.locationId,
      currentReservations,
    );
  }
  await insertReturnDowntimes(
    transaction,
    current,
    listNewDowntimeReturns(previous, current),
  );
}

async function publishChange(
  transaction: BusinessContext,
  {previous, current}: OrderChange,
): Promise<void> {
  // A new counter draft is not listed and reserves nothing, so it publishes no event.
  if (previous || current.channel === 'online') {
    const type = previous ? 'order_changed' : 'online_order_created';
    await insertOrderEvent(transaction, current.locationId, {
      orderId: current.id,
      type,
    });
  }
}

/**
 * The only way that an order is stored. Everything that depends on an order
 * is derived here from the difference between its two states, in lock order.
 */
export async function saveOrder(
  transaction: BusinessContext,
  change: OrderChange,
): Promise<OrderRecord> {
  const {previous, current, orderContext} = change;
  await updateReaderQueue(transaction, previous, current);
  await checkStock(transaction, change);
  await updateCouponUse(transaction, change);
  const number =
    previous?.number ??
    formatOrderNumber(await incrementCounter(transaction, 'orders'));
  const savedOrder = incrementVersion({...current, number}, orderContext.now);
  await writeOrder(transaction, previous, savedOrder);
  await updateReservations(transaction, change);
  await insertJournalRows(
    transaction,
    buildJournalRows(previous, savedOrder, orderContext),
  );
  await publishChange(transaction, change);
  return savedOrder;
}
