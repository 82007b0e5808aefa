import {sumBy} from '../collections';
import {HOUR_MS, MINUTE_MS} from '../time/constants';
import type {RentalPeriod} from '../time/rentalPeriod';
import {getEpochMs} from '../time/zones';

/**
 * - `booked`: confirmed, or held for a pending payment
 * - `out`: with the customer
 * - `returned`: back in the store, waiting for its buffer to pass
 * - `downtime`: out of service
 */
export type ReservationState = 'booked' | 'out' | 'returned' | 'downtime';

/** The half-open interval [startMs, endMs) in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** `endMs` excludes the buffer. */
export interface Reservation extends Interval {
  itemId: string;
  /** Null for downtime. */
  orderId: string | null;
  state: ReservationState;
  qty: number;
  bufferMinutes: number;
}

/** One item at one location. */
export interface ItemStock {
  units: number;
  reservations: readonly Reservation[];
}

export const EMPTY_STOCK: ItemStock = {units: 0, reservations: []};

/** The `endMs` of downtime that lasts until someone resolves it. */
export const UNBOUNDED_END_MS = Date.UTC(9999, 0, 1);

const MIN_OVERDUE_BLOCK_MS = 2 * HOUR_MS;

export function addBuffer(
  {startMs, endMs}: Interval,
  bufferMinutes: number,
): Interval {
  return {startMs, endMs: endMs + bufferMinutes * MINUTE_MS};
}

/** Returns the interval that a rental of `rentalPeriod` occupies, with its buffer. */
export function getOccupiedInterval(
  rentalPeriod: RentalPeriod,
  bufferMinutes: number,
): Interval {
  return addBuffer(
    {
      startMs: getEpochMs(rentalPeriod.startAt),
      endMs: getEpochMs(rentalPeriod.endAt),
    },
    bufferMinutes,
  );
}

/** Returns the instant from which the units of `reservation` are expected to be free. */
export function getReleaseMs(reservation: Reservation, now: Date): number {
  const bufferMs = reservation.bufferMinutes * MINUTE_MS;
  const overdueMs = now.getTime() - reservation.endMs;
  if (overdueMs >= 0 && reservation.state === 'out') {
    return now.getTime() + Math.max(overdueMs, MIN_OVERDUE_BLOCK_MS) + bufferMs;
  }
  if (overdueMs >= 0 && reservation.state === 'booked') {
    // The units were never collected, so they need no buffer.
    return reservation.endMs;
  }
  return reservation.endMs + bufferMs;
}

/** Elapsed time cannot be overbooked. An interval that has ended is reduced to the instant `now`. */
function excludeElapsedTime(interval: Interval, now: Date): Interval {
  const startMs = Math.max(interval.startMs, now.getTime());
  return {startMs, endMs: Math.max(interval.endMs, startMs + 1)};
}

/** Returns the `reservations` that occupy units at some instant of `interval`. */
export function filterOverlappingReservations(
  reservations: readonly Reservation[],
  interval: Interval,
  now: Date,
): Reservation[] {
  const {startMs, endMs} = excludeElapsedTime(interval, now);
  return reservations.filter(
    reservation =>
      reservation.startMs < endMs && getReleaseMs(reservation, now) > startMs,
  );
}

/** Returns units minus reservations at the busiest instant of `interval`. Negative is a shortage. */
export function calculateUnreservedUnits(
  stock: ItemStock,
  interval: Interval,
  now: Date,
): number {
  const changes: {atMs: number; qty: number}[] = [];
  for (const reservation of filterOverlappingReservations(
    stock.reservations,
    interval,
    now,
  )) {
    changes.push(
      {atMs: reservation.startMs, qty: reservation.qty},
      {atMs: getReleaseMs(reservation, now), qty: -reservation.qty},
    );
  }
  // Intervals are half-open, so at one instant releases sort before starts.
  changes.sort((left, right) => left.atMs - right.atMs || left.qty - right.qty);

  let reservedUnits = 0;
  let peakReservedUnits = 0;
  for (const change of changes) {
    reservedUnits += change.qty;
    peakReservedUnits = Math.max(peakReservedUnits, reservedUnits);
  }
  return stock.units - peakReservedUnits;
}

/** Returns how many more units can be reserved for all of `interval`. */
export function calculateAvailableUnits(
  stock: ItemStock,
  interval: Interval,
  now: Date,
): number {
  return Math.max(0, calculateUnreservedUnits(stock, interval, now));
}

/** Returns the units that are in the store and in service at `now`, whoever has booked them. */
export function calculatePresentUnits(stock: ItemStock, now: Date): number {
  // A unit that is out is absent even if the clock of the server that recorded it was ahead.
  const outUnits = sumBy(
    stock.reservations.filter(({state}) => state === 'out'),
    ({qty}) => qty,
  );
  const downtimes = stock.reservations.filter(
    ({state}) => state === 'downtime',
  );
  return calculateAvailableUnits(
    {units: stock.units - outUnits, reservations: downtimes},
    {startMs: now.getTime(), endMs: now.getTime()},
    now,
  );
}
