import type {Location} from '@dueback/domain/api/locations';
import type {ReturnCondition} from '@dueback/domain/orders/types';
import {
  addDaysToBusinessDate,
  getBusinessDate,
  getBusinessDateStart,
} from '@dueback/domain/time/zones';
import {addHours, addMinutes, startOfHour, subDays, subHours} from 'date-fns';

import type {Random} from '../random';

export const HISTORY_DAY_COUNT = 60;
const BOOKING_HORIZON_DAY_COUNT = 7;
const RENTAL_LENGTHS_HOURS = [2, 3, 4, 24, 24, 48, 48, 72, 168];

/** What happens to one sample order, and when. */
export interface RentalPlan {
  location: Location;
  bookedAt: Date;
  startAt: Date;
  endAt: Date;
  outcome: 'cancelled' | 'not_collected' | ReturnCondition;
  returnedAt: Date;
}

function pickOutcome(
  random: Random,
  isAdvanceBooking: boolean,
): RentalPlan['outcome'] {
  if (isAdvanceBooking && random.pickBoolean(10)) {
    return 'cancelled';
  }
  return random.pickBoolean(1) ? 'damaged' : 'ok';
}

function planRandomRental(
  random: Random,
  location: Location,
  dayOffset: number,
  now: Date,
): RentalPlan {
  const businessDate = addDaysToBusinessDate(
    getBusinessDate(now, location.timezone),
    dayOffset,
  );
  const startAt = addMinutes(
    getBusinessDateStart(businessDate, location.timezone),
    random.pickInteger(18, 32) * 30,
  );
  const endAt = addHours(startAt, random.pickElement(RENTAL_LENGTHS_HOURS));
  const isAdvanceBooking = startAt > now || random.pickBoolean(40);
  const lateMinutes = random.pickBoolean(8)
    ? random.pickInteger(30, 200)
    : random.pickInteger(-45, 10);
  return {
    location,
    bookedAt: isAdvanceBooking
      ? subDays(startAt, Math.max(0, dayOffset) + random.pickInteger(1, 4))
      : startAt,
    startAt,
    endAt,
    outcome: pickOutcome(random, isAdvanceBooking),
    returnedAt: addMinutes(endAt, lateMinutes),
  };
}

/** Guarantees the states that chance might leave out: overdue, due soon, not collected, cancelled and damaged. */
function planCurrentRentals(location: Location, now: Date): RentalPlan[] {
  const planRental = (
    dueInHours: number,
    outcome: RentalPlan['outcome'],
  ): RentalPlan => {
    const endAt = addHours(startOfHour(now), dueInHours);
    const returnedAt = outcome === 'damaged' ? endAt : addHours(now, 24);
    return {
      location,
      bookedAt: subHours(endAt, 72),
      startAt: subHours(endAt, 48),
      endAt,
      outcome,
      returnedAt,
    };
  };
  return [
    planRental(-3, 'ok'),
    planRental(-26, 'ok'),
    planRental(2, 'ok'),
    planRental(-5, 'not_collected'),
    planRental(-24, 'damaged'),
    planRental(24, 'cancelled'),
  ];
}

/** The first location is the busiest. */
export function planRentals(
  random: Random,
  locations: Location[],
  now: Date,
): RentalPlan[] {
  return locations.flatMap((location, locationIndex) => {
    const plans = planCurrentRentals(location, now);
    for (
      let dayOffset = -HISTORY_DAY_COUNT;
      dayOffset <= BOOKING_HORIZON_DAY_COUNT;
      dayOffset += 1
    ) {
      const orderCount =
        locationIndex === 0
          ? random.pickInteger(2, 4)
          : random.pickInteger(0, 2);
      plans.push(
        ...Array.from({length: orderCount}, () =>
          planRandomRental(random, location, dayOffset, now),
        ),
      );
    }
    return plans;
  });
}
