import {assertValidRentalPeriod} from '@dueback/domain/orders/lines';
import {
  addRentalDuration,
  type RentalDuration,
  type RentalPeriod,
} from '@dueback/domain/time/rentalPeriod';
import {getEpochMs} from '@dueback/domain/time/zones';

import type {PeriodSelection} from '../../features/cart';
import {getErrorMessage} from '../../services/requestError';

export const DURATION_PRESETS: {label: string; duration: RentalDuration}[] = [
  {label: '2 h', duration: {days: 0, hours: 2}},
  {label: '1 day', duration: {days: 1, hours: 0}},
  {label: '2 days', duration: {days: 2, hours: 0}},
  {label: '1 week', duration: {days: 7, hours: 0}},
];

export function resolveRentalPeriod(
  selection: PeriodSelection,
  now: Date,
  timezone: string,
): RentalPeriod {
  const startAt = selection.startAt ?? now.toISOString();
  const endAt =
    typeof selection.end === 'string'
      ? selection.end
      : addRentalDuration(startAt, selection.end, timezone).toISOString();
  return {startAt, endAt};
}

/** Returns why the server would refuse `rentalPeriod`, or null. */
export function getPeriodError(rentalPeriod: RentalPeriod): string | null {
  try {
    assertValidRentalPeriod(rentalPeriod);
    return null;
  } catch (error) {
    return getErrorMessage(error);
  }
}

export function isPastStart(startAt: string | null, now: Date): boolean {
  return startAt !== null && getEpochMs(startAt) < now.getTime();
}
