import {DAY_MS, HOUR_MS, HOURS_PER_DAY} from './constants';
import {addWallClockDays, getEpochMs, type Instant} from './zones';

/** ISO 8601 instants at minute precision. */
export interface RentalPeriod {
  startAt: string;
  endAt: string;
}

export interface RentalDuration {
  days: number;
  /** 0 to 24. */
  hours: number;
}

/**
 * Counts whole days on the wall clock of `timezone`, so a daylight saving
 * change never adds a billable hour. The remainder rounds up to hours.
 */
export function calculateRentalDuration(
  startAt: Instant,
  endAt: Instant,
  timezone: string,
): RentalDuration {
  const endMs = getEpochMs(endAt);
  const getRemainderMs = (dayCount: number): number =>
    endMs - addWallClockDays(startAt, dayCount, timezone).getTime();

  let days = Math.max(0, Math.floor(getRemainderMs(0) / DAY_MS) + 1);
  while (days > 0 && getRemainderMs(days) < 0) {
    days -= 1;
  }
  const hours = Math.ceil(Math.max(0, getRemainderMs(days)) / HOUR_MS);
  return {days, hours: Math.min(hours, HOURS_PER_DAY)};
}

export function addRentalDuration(
  startAt: Instant,
  duration: RentalDuration,
  timezone: string,
): Date {
  const wholeDaysEnd = addWallClockDays(startAt, duration.days, timezone);
  return new Date(wholeDaysEnd.getTime() + duration.hours * HOUR_MS);
}
