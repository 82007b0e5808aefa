import {canGiveDiscount} from '@dueback/domain/access/permissions';
import {ApiError} from '@dueback/domain/api/errors';
import type {Location} from '@dueback/domain/api/locations';
import type {Order} from '@dueback/domain/api/orders';
import {cancelOrder} from '@dueback/domain/orders/cancellation';
import {checkInOrder} from '@dueback/domain/orders/checkin';
import {handOverOrder} from '@dueback/domain/orders/handover';
import {refundOrder} from '@dueback/domain/orders/refunds';
import type {ReturnCondition} from '@dueback/domain/orders/types';
import {addHours} from 'date-fns';

import type {StaffContext} from '../../server/src/context';
import {
  changeOrder,
  type OrderRule,
} from '../../server/src/modules/orders/orderService';
import type {RentalPlan} from './rentalPlans';
import {bookRental, type RentalContext} from './seedBooking';
import {listLocationStaff, type SeedContext} from './seedContext';
import {collectAmountDue, completePendingPayments} from './seedPayments';
import {scheduleDowntimeResolution} from './seedStockChanges';

const REFUNDED_FRACTION = 0.25;

/** Applies `applyRule`, then completes the refunds that it started. */
async function changeRental(
  {staffContext, random}: RentalContext,
  orderId: string,
  applyRule: OrderRule<StaffContext>,
): Promise<Order> {
  return completePendingPayments(
    random,
    staffContext,
    await changeOrder(staffContext, orderId, applyRule),
  );
}

function cancelRental(
  rental: RentalContext,
  orderId: string,
  reason: string,
): Promise<Order> {
  return changeRental(rental, orderId, (order, context) =>
    cancelOrder(order, {reason}, context),
  );
}

/** Returns the first line in `condition`, and every other line undamaged. */
async function checkInRental(
  rental: RentalContext,
  {id, lines, total}: Order,
  condition: ReturnCondition,
): Promise<void> {
  const {staffContext, plan, random} = rental;
  const input = {
    lines: lines.map((line, index) => ({
      orderLineId: line.id,
      qty: line.qty,
      condition: index === 0 ? condition : 'ok',
    })),
    damageFee: plan.damageFee,
    lateFee: plan.isLateFeeWaived ? 0 : undefined,
  };
  const returnedOrder = await changeRental(rental, id, (order, context) =>
    checkInOrder(order, input, context),
  );
  if (!plan.isBalanceUnpaid) {
    await collectAmountDue(random, staffContext, returnedOrder);
  }
  if (plan.refundReason) {
    const refund = {
      reason: plan.refundReason,
      amount: Math.ceil(total * REFUNDED_FRACTION),
    };
    await changeRental(rental, id, (order, context) =>
      refundOrder(order, refund, context),
    );
  }
  if (condition !== 'ok') {
    scheduleDowntimeResolution(rental, returnedOrder);
  }
}

/** Cancels the order instead when late or damaged returns have left too few units in the store. */
async function handOverRental(
  rental: RentalContext,
  order: Order,
  condition: ReturnCondition,
): Promise<void> {
  const {staffContext, clock, plan, random} = rental;
  await collectAmountDue(random, staffContext, order);
  try {
    await changeOrder(staffContext, order.id, handOverOrder);
    clock.scheduleTask(plan.returnedAt, () =>
      checkInRental(rental, order, condition),
    );
  } catch (error) {
    if (!(
      error instanceof ApiError && error.code === 'insufficient_availability'
    )) {
      throw error;
    }
    await cancelRental(rental, order.id, 'Item not available at pickup');
  }
}

export function scheduleRental(
  seed: SeedContext,
  location: Location,
  plan: RentalPlan,
): void {
  const {clock, random} = seed;
  const {bookedAt, outcome} = plan;
  const staffContext = random.pickElement(
    listLocationStaff(seed, location.id).filter(
      ({user}) => !plan.manualDiscount || canGiveDiscount(user),
    ),
  );
  const rental = {...seed, staffContext, locationId: location.id, plan};
  clock.scheduleTask(bookedAt, async () => {
    const order = await bookRental(rental);
    if (outcome === 'cancelled') {
      clock.scheduleTask(addHours(bookedAt, 1), () =>
        cancelRental(rental, order.id, 'Change of plans'),
      );
    } else if (outcome !== 'not_collected') {
      clock.scheduleTask(plan.startAt, () =>
        handOverRental(rental, order, outcome),
      );
    }
  });
}
