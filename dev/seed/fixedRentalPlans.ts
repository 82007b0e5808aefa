import {addHours, startOfHour, subHours} from 'date-fns';

import type {RentalPlan} from './rentalPlans';
import {SAMPLE_CODES} from './sampleData';

/** Plans a two-day rental that was booked at least a day before both its start and `now`. */
function planRental(
  now: Date,
  dueInHours: number,
  fields: Partial<RentalPlan>,
): RentalPlan {
  const endAt = addHours(startOfHour(now), dueInHours);
  return {
    bookingType: 'paid_at_counter',
    bookedAt: subHours(endAt, Math.max(dueInHours, 48) + 24),
    startAt: subHours(endAt, 48),
    endAt,
    outcome: 'ok',
    returnedAt: endAt,
    ...fields,
  };
}

/** Each `sku` here has too few units to be picked for a random rental, so it is always available. */
function planMainLocationRentals(now: Date): RentalPlan[] {
  return [
    planRental(now, -400, {outcome: 'missing', damageFee: 6000}),
    planRental(now, -200, {couponCode: SAMPLE_CODES.singleUseCoupon}),
    planRental(now, -96, {refundReason: 'Storm warning cut the trip short'}),
    planRental(now, -75, {
      returnedAt: subHours(now, 72),
      isLateFeeWaived: true,
    }),
    // The fee exceeds the deposit, which leaves a balance.
    planRental(now, -48, {
      sku: 'CAM-TEL',
      outcome: 'damaged',
      damageFee: 38000,
      isBalanceUnpaid: true,
      notes: 'Front element cracked. Will pay the rest this week.',
    }),
    // The only unit comes back damaged, which causes a shortage for its next booking.
    planRental(now, -20, {
      sku: 'BIKE-CARGO',
      outcome: 'damaged',
      damageFee: 4500,
    }),
    planRental(now, 72, {sku: 'BIKE-CARGO'}),
    planRental(now, 50, {
      bookingType: 'pay_at_pickup',
      notes: 'Booked by phone. A friend may collect it.',
    }),
    planRental(now, 51, {bookingType: 'paid_online', bookedAt: now}),
    planRental(now, 74, {bookingType: 'unpaid_online'}),
  ];
}

/** Guarantees the order states that random plans might omit. */
export function planFixedRentals(
  isMainLocation: boolean,
  now: Date,
): RentalPlan[] {
  const futureReturn = {returnedAt: addHours(now, 24)};
  return [
    planRental(now, -3, futureReturn),
    planRental(now, -26, futureReturn),
    planRental(now, 2, futureReturn),
    planRental(now, 48, {bookedAt: startOfHour(now)}),
    planRental(now, -5, {outcome: 'not_collected'}),
    planRental(now, 24, {outcome: 'cancelled'}),
    ...(isMainLocation ? planMainLocationRentals(now) : []),
  ];
}
