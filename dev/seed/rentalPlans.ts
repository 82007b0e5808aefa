import type {CreateOrderInput} from '@dueback/domain/api/orderInputs';
import type {ReturnCondition} from '@dueback/domain/orders/types';
import {addHours, addMinutes} from 'date-fns';

import type {Random} from '../random';
import {
  COUPON_EXPIRY_DAY_OFFSET,
  getSampleDayStart,
  SAMPLE_CODES,
} from './sampleData';

export const HISTORY_DAY_COUNT = 60;
export const MAX_BOOKING_LEAD_DAY_COUNT = 4;
const BOOKING_HORIZON_DAY_COUNT = 7;
const RENTAL_LENGTHS_HOURS = [2, 3, 4, 24, 24, 48, 48, 72, 168];

/** What happens to one sample order, and when. A step that is due after the seed's end time does not run. */
export interface RentalPlan extends Pick<
  CreateOrderInput,
  'couponCode' | 'affiliateCode' | 'manualDiscount' | 'notes'
> {
  bookingType:
    'paid_at_counter' | 'pay_at_pickup' | 'paid_online' | 'unpaid_online';
  bookedAt: Date;
  startAt: Date;
  endAt: Date;
  outcome: 'cancelled' | 'not_collected' | ReturnCondition;
  returnedAt: Date;
  /** Books one unit of this item instead of random lines. */
  sku?: string;
  damageFee?: number;
  isLateFeeWaived?: boolean;
  isBalanceUnpaid?: boolean;
  /** Refunds part of the total after check-in. */
  refundReason?: string;
}

/** Returns every integer from `first` to `last`, both inclusive. */
export function listDayOffsets(first: number, last: number): number[] {
  return Array.from(
    {length: last - first + 1},
    (_value, index) => first + index,
  );
}

/** Picks a half hour from 09:00 to 16:00. */
function pickOpeningTime(random: Random, now: Date, dayOffset: number): Date {
  return addMinutes(
    getSampleDayStart(now, dayOffset),
    random.pickInteger(18, 32) * 30,
  );
}

function pickAdvanceBookingType(random: Random): RentalPlan['bookingType'] {
  if (random.pickBoolean(60)) {
    return 'paid_online';
  }
  return random.pickBoolean(25) ? 'pay_at_pickup' : 'paid_at_counter';
}

function pickOutcome(
  random: Random,
  isAdvanceBooking: boolean,
): Pick<RentalPlan, 'outcome' | 'damageFee'> {
  if (isAdvanceBooking && random.pickBoolean(8)) {
    return {outcome: 'cancelled'};
  }
  return random.pickBoolean(3)
    ? {outcome: 'damaged', damageFee: random.pickInteger(3, 9) * 500}
    : {outcome: 'ok'};
}

function pickDiscount(
  random: Random,
  {bookingType, bookedAt}: Pick<RentalPlan, 'bookingType' | 'bookedAt'>,
  now: Date,
): Pick<RentalPlan, 'couponCode' | 'manualDiscount'> {
  const couponCodes = [SAMPLE_CODES.percentCoupon, SAMPLE_CODES.fixedCoupon];
  if (bookedAt < getSampleDayStart(now, COUPON_EXPIRY_DAY_OFFSET)) {
    couponCodes.push(SAMPLE_CODES.expiredCoupon);
  }
  if (random.pickBoolean(15)) {
    return {couponCode: random.pickElement(couponCodes)};
  }
  return bookingType !== 'paid_online' && random.pickBoolean(6)
    ? {
        manualDiscount: {
          type: 'percent',
          value: random.pickElement([5, 10, 15]),
        },
      }
    : {};
}

function planRandomRental(
  random: Random,
  dayOffset: number,
  now: Date,
): RentalPlan {
  const startAt = pickOpeningTime(random, now, dayOffset);
  const endAt = addHours(startAt, random.pickElement(RENTAL_LENGTHS_HOURS));
  const isAdvanceBooking = startAt > now || random.pickBoolean(45);
  const bookingDayOffset =
    Math.min(0, dayOffset) - random.pickInteger(1, MAX_BOOKING_LEAD_DAY_COUNT);
  const booking = isAdvanceBooking
    ? {
        bookingType: pickAdvanceBookingType(random),
        bookedAt: pickOpeningTime(random, now, bookingDayOffset),
      }
    : {bookingType: 'paid_at_counter' as const, bookedAt: startAt};
  const lateMinutes = random.pickBoolean(10)
    ? random.pickInteger(30, 200)
    : random.pickInteger(-45, 10);
  return {
    ...booking,
    ...pickDiscount(random, booking, now),
    ...pickOutcome(random, isAdvanceBooking),
    startAt,
    endAt,
    returnedAt: addMinutes(endAt, lateMinutes),
    affiliateCode: random.pickBoolean(14)
      ? random.pickElement([
          SAMPLE_CODES.hotelAffiliate,
          SAMPLE_CODES.blogAffiliate,
        ])
      : null,
    isLateFeeWaived: random.pickBoolean(30),
  };
}

export function planRandomRentals(
  random: Random,
  isMainLocation: boolean,
  now: Date,
): RentalPlan[] {
  return listDayOffsets(-HISTORY_DAY_COUNT, BOOKING_HORIZON_DAY_COUNT).flatMap(
    dayOffset => {
      const orderCount = isMainLocation
        ? random.pickInteger(1, 3)
        : random.pickInteger(0, 1);
      return Array.from({length: orderCount}, () =>
        planRandomRental(random, dayOffset, now),
      );
    },
  );
}
