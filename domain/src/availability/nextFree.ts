import {MINUTE_MS} from '../time/constants';
import {
  addRentalDuration,
  calculateRentalDuration,
  type RentalPeriod,
} from '../time/rentalPeriod';
import {getEpochMs} from '../time/zones';
import {
  addBuffer,
  calculateAvailableUnits,
  getReleaseMs,
  type ItemStock,
  UNBOUNDED_END_MS,
} from './availability';

interface RentalRequest extends RentalPeriod {
  bufferMinutes: number;
  timezone: string;
}

/** Returns the first start after `startAt` at which a unit is free for the same duration. */
export function findNextFreeStart(
  stock: ItemStock,
  {startAt, endAt, bufferMinutes, timezone}: RentalRequest,
  now: Date,
): string | null {
  const duration = calculateRentalDuration(startAt, endAt, timezone);
  const earliestMs = Math.max(getEpochMs(startAt), now.getTime());
  // Availability rises only when a reservation is released.
  const freeStartMs = stock.reservations
    .map(
      reservation =>
        Math.ceil(getReleaseMs(reservation, now) / MINUTE_MS) * MINUTE_MS,
    )
    .filter(startMs => startMs > earliestMs && startMs < UNBOUNDED_END_MS)
    .sort((left, right) => left - right)
    .find(startMs => {
      const endMs = addRentalDuration(startMs, duration, timezone).getTime();
      return (
        calculateAvailableUnits(
          stock,
          addBuffer({startMs, endMs}, bufferMinutes),
          now,
        ) > 0
      );
    });
  return freeStartMs === undefined ? null : new Date(freeStartMs).toISOString();
}
