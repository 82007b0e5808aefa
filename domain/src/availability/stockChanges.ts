/** Rules for changes that remove units from a location: transfers, downtime and corrections. */
import {ApiError, createInputError} from '../api/errors';
import type {
  CreateDowntimeInput,
  Downtime,
  ResolveDowntimeInput,
} from '../api/stockChanges';
import {getEpochMs, truncateToMinute} from '../time/zones';
import {
  calculateAvailableUnits,
  calculatePresentUnits,
  type ItemStock,
  type Reservation,
  UNBOUNDED_END_MS,
} from './availability';
import {calculateMissingUnits} from './shortage';

/** Returns how many units can leave permanently without causing a shortage. */
export function calculateTransferableUnits(
  stock: ItemStock,
  now: Date,
): number {
  return Math.min(
    calculatePresentUnits(stock, now),
    calculateAvailableUnits(
      stock,
      {startMs: now.getTime(), endMs: UNBOUNDED_END_MS},
      now,
    ),
  );
}

/** Returns the orders during whose bookings `current` lacks more units than `previous`. */
export function listNewlyShortOrderIds(
  previous: ItemStock,
  current: ItemStock,
  now: Date,
): string[] {
  return current.reservations
    .filter(
      reservation =>
        calculateMissingUnits(current, reservation, now) >
        calculateMissingUnits(previous, reservation, now),
    )
    .flatMap(({orderId}) => orderId ?? []);
}

export function assertUnitsPresent(
  stock: ItemStock,
  qty: number,
  locationName: string,
  now: Date,
): void {
  const availableUnits = calculatePresentUnits(stock, now);
  if (qty > availableUnits) {
    throw new ApiError(
      'insufficient_availability',
      `Only ${availableUnits} in the store at ${locationName} now.`,
      {field: 'qty', availableUnits},
    );
  }
}

export function createMaintenanceReservation(
  {itemId, qty, startAt, endAt}: CreateDowntimeInput,
  now: Date,
): Reservation {
  const startMs = Math.max(getEpochMs(startAt ?? now), now.getTime());
  const endMs = getEpochMs(endAt ?? UNBOUNDED_END_MS);
  if (endMs <= startMs) {
    throw createInputError(
      'endAt',
      'endAt: Choose a future time after the start',
    );
  }
  return {
    itemId,
    orderId: null,
    state: 'downtime',
    qty,
    startMs,
    endMs,
    bufferMinutes: 0,
  };
}

/** Downtime may displace a booking, but not a unit that is out or already out of service. */
export function assertDowntimeFits(
  stock: ItemStock,
  downtime: Reservation,
  now: Date,
): void {
  const reservations = stock.reservations.filter(
    ({state}) => state === 'out' || state === 'downtime',
  );
  const availableUnits = calculateAvailableUnits(
    {...stock, reservations},
    downtime,
    now,
  );
  if (downtime.qty > availableUnits) {
    throw new ApiError(
      'insufficient_availability',
      `Only ${availableUnits} in the store and in service for that time.`,
      {field: 'qty', availableUnits},
    );
  }
}

export function getDowntimePhase(
  downtime: Downtime,
  now: Date,
): 'scheduled' | 'current' | 'ended' {
  const endMs = getEpochMs(downtime.endAt ?? UNBOUNDED_END_MS);
  if (downtime.resolution || endMs <= now.getTime()) {
    return 'ended';
  }
  // The app's clock has minute precision.
  return truncateToMinute(downtime.startAt) > now ? 'scheduled' : 'current';
}

export function assertDowntimeResolvable(
  downtime: Downtime,
  {qty, resolution}: ResolveDowntimeInput,
  now: Date,
): void {
  const phase = getDowntimePhase(downtime, now);
  if (phase === 'ended') {
    throw new ApiError('conflict', 'These units are no longer out of service.');
  }
  if (qty > downtime.qty) {
    throw new ApiError(
      'conflict',
      `Only ${downtime.qty} still out of service.`,
      {field: 'qty'},
    );
  }
  if (phase === 'scheduled' && resolution === 'written_off') {
    throw new ApiError(
      'conflict',
      'Units can be written off only once they are out of service.',
    );
  }
}
