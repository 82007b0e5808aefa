import {canAccessLocation} from '@dueback/domain/access/permissions';
import type {Order} from '@dueback/domain/api/orders';
import {cancelOrder} from '@dueback/domain/orders/cancellation';
import {checkInOrder} from '@dueback/domain/orders/checkin';
import {handOverOrder} from '@dueback/domain/orders/handover';
import type {LineRequest} from '@dueback/domain/orders/lines';
import type {ReturnCondition} from '@dueback/domain/orders/types';
import {addHours} from 'date-fns';

import type {StaffContext} from '../../server/src/context';
import {
  changeOrder,
  createOrder,
} from '../../server/src/modules/orders/orderService';
import {
  completePayment,
  createPayment,
} from '../../server/src/modules/payments/paymentService';
import {listAvailability} from '../../server/src/modules/stock/availabilityService';
import type {Random} from '../random';
import type {RentalPlan} from './rentalPlans';
import type {SeededBusiness} from './seedBusiness';
import type {SimulatedClock} from './simulatedClock';

const DAMAGE_FEE = 3500;
/** Leaves a spare unit, so that a late or damaged return rarely blocks a later handover. */
const MIN_AVAILABLE_UNITS = 3;

export interface SeedContext extends SeededBusiness {
  clock: SimulatedClock;
  random: Random;
}

async function completePendingPayment(
  seed: SeedContext,
  staff: StaffContext,
  order: Order,
): Promise<Order> {
  const payment = order.payments.find(({status}) => status === 'pending');
  const approvalCode = String(seed.random.pickInteger(100_000, 999_999));
  return payment ? completePayment(staff, payment.id, {approvalCode}) : order;
}

/** Picks up to three available items of one category. */
async function pickLines(
  {admin, items, random}: SeedContext,
  plan: RentalPlan,
): Promise<LineRequest[]> {
  const {data} = await listAvailability(admin, {
    locationId: plan.location.id,
    from: plan.startAt.toISOString(),
    to: plan.endAt.toISOString(),
  });
  const availableItems = items.filter(item =>
    data.some(
      ({itemId, availableUnits}) =>
        itemId === item.id && availableUnits >= MIN_AVAILABLE_UNITS,
    ),
  );
  const {categoryId} = random.pickElement(availableItems);
  const categoryItems = availableItems.filter(
    item => item.categoryId === categoryId,
  );
  const itemIds = Array.from(
    {length: random.pickInteger(1, 3)},
    () => random.pickElement(categoryItems).id,
  );
  return [...new Set(itemIds)].map(itemId => ({
    itemId,
    qty: random.pickInteger(1, 2),
  }));
}

async function bookAtCounter(
  seed: SeedContext,
  staff: StaffContext,
  plan: RentalPlan,
): Promise<Order> {
  const {random} = seed;
  const isAnonymousWalkIn =
    plan.bookedAt === plan.startAt && random.pickBoolean(25);
  const draft = await createOrder(staff, {
    locationId: plan.location.id,
    startAt: plan.startAt.toISOString(),
    endAt: plan.endAt.toISOString(),
    lines: await pickLines(seed, plan),
    customerId: isAnonymousWalkIn
      ? null
      : random.pickElement(seed.customers).id,
  });
  const method = random.pickBoolean(75) ? 'card' : 'cash';
  const order = await createPayment(staff, {
    orderId: draft.id,
    method,
    amount: draft.amountDue,
  });
  return completePendingPayment(seed, staff, order);
}

function checkInAllUnits(
  staff: StaffContext,
  orderId: string,
  condition: ReturnCondition,
): Promise<Order> {
  return changeOrder(staff, orderId, (order, context) => {
    const lines = order.lines.map((line, index) => ({
      orderLineId: line.id,
      qty: line.qty,
      condition: index === 0 ? condition : 'ok',
    }));
    return checkInOrder(
      order,
      {lines, damageFee: condition === 'ok' ? 0 : DAMAGE_FEE},
      context,
    );
  });
}

function scheduleOutcome(
  seed: SeedContext,
  staff: StaffContext,
  orderId: string,
  plan: RentalPlan,
): void {
  const {outcome} = plan;
  if (outcome === 'cancelled') {
    seed.clock.scheduleTask(addHours(plan.bookedAt, 1), async () => {
      const cancelledOrder = await changeOrder(
        staff,
        orderId,
        (order, context) =>
          cancelOrder(order, {reason: 'Change of plans'}, context),
      );
      await completePendingPayment(seed, staff, cancelledOrder);
    });
  } else if (outcome !== 'not_collected') {
    seed.clock.scheduleTask(plan.startAt, () =>
      changeOrder(staff, orderId, handOverOrder),
    );
    seed.clock.scheduleTask(plan.returnedAt, async () =>
      completePendingPayment(
        seed,
        staff,
        await checkInAllUnits(staff, orderId, outcome),
      ),
    );
  }
}

export function scheduleRental(seed: SeedContext, plan: RentalPlan): void {
  const staff = seed.random.pickElement(
    [seed.admin, ...seed.staff].filter(({user}) =>
      canAccessLocation(user, plan.location.id),
    ),
  );
  seed.clock.scheduleTask(plan.bookedAt, async () => {
    const order = await bookAtCounter(seed, staff, plan);
    scheduleOutcome(seed, staff, order.id, plan);
  });
}
