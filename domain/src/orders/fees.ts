import {addMinutes} from 'date-fns/addMinutes';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';

import type {Location} from '../api/locations';
import {calculateGrossAmount, calculateTax} from '../pricing/totals';
import {
  calculateRentalDuration,
  type RentalDuration,
} from '../time/rentalPeriod';
import type {Instant} from '../time/zones';
import {appendAdjustment} from './adjustments';
import type {OrderContext} from './context';
import {appendHistory} from './history';
import type {OrderRecord} from './types';

/** Returns the time from `endAt` to `returnedAt` that exceeds the location's grace period. */
export function calculateBillableLateDuration(
  endAt: Instant,
  returnedAt: Instant,
  location: Pick<Location, 'timezone' | 'lateGraceMinutes'>,
): RentalDuration {
  const billableMinutes =
    differenceInMinutes(returnedAt, endAt) - location.lateGraceMinutes;
  return calculateRentalDuration(
    endAt,
    addMinutes(endAt, billableMinutes),
    location.timezone,
  );
}

/** `fee` is taxed like rent. `waivedAmount` is what staff took off the proposed fee. */
export function appendLateFee(
  order: OrderRecord,
  {fee, waivedAmount}: {fee: number; waivedAmount: number},
  context: OrderContext,
): OrderRecord {
  const tax = calculateTax(fee, order.terms);
  const amount = calculateGrossAmount(fee, tax, order.terms);
  let chargedOrder = appendAdjustment(
    order,
    {kind: 'late_fee', amount, tax, waivedAmount},
    context,
  );
  if (amount > 0) {
    chargedOrder = appendHistory(
      chargedOrder,
      {type: 'late_fee_charged', amount},
      context,
    );
  }
  if (waivedAmount > 0) {
    chargedOrder = appendHistory(
      chargedOrder,
      {type: 'late_fee_waived', amount: waivedAmount},
      context,
    );
  }
  return chargedOrder;
}

/** A damage or loss fee is not taxed. */
export function appendDamageFee(
  order: OrderRecord,
  {amount, reason}: {amount: number; reason: string | null},
  context: OrderContext,
): OrderRecord {
  const chargedOrder = appendAdjustment(
    order,
    {kind: 'damage_fee', amount, untaxedAmount: amount, reason},
    context,
  );
  return appendHistory(
    chargedOrder,
    {type: 'damage_fee_charged', amount, detail: reason},
    context,
  );
}
