/**
 * The only module that converts between instants and a time zone's wall clock.
 * It uses bundled zone data because Hermes has an incomplete and slow Intl.
 */
import {UTCDate} from '@date-fns/utc';
import moment from 'moment-timezone';

import {DAY_MS, MINUTE_MS} from './constants';

/** A `Date`, an ISO 8601 string with an offset, or epoch milliseconds. */
export type Instant = Date | string | number;

export function getEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function truncateToMinute(instant: Instant): Date {
  return new Date(Math.floor(getEpochMs(instant) / MINUTE_MS) * MINUTE_MS);
}

export function listTimezones(): string[] {
  return moment.tz.names();
}

export function isTimezone(timezone: string): boolean {
  return listTimezones().includes(timezone);
}

function getZone(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new RangeError(`timezone must be an IANA name, received ${timezone}`);
  }
  return zone;
}

/** Returns a date whose fields (for date-fns too) read as the wall clock in `timezone`. */
export function convertToWallClock(
  instant: Instant,
  timezone: string,
): UTCDate {
  const epochMs = getEpochMs(instant);
  return new UTCDate(
    epochMs - getZone(timezone).utcOffset(epochMs) * MINUTE_MS,
  );
}

/** Inverts `convertToWallClock`. A skipped time moves forward; a repeated time is its first occurrence. */
function convertFromWallClock(wallClock: UTCDate, timezone: string): Date {
  const wallClockMs = wallClock.getTime();
  return new Date(
    wallClockMs + getZone(timezone).parse(wallClockMs) * MINUTE_MS,
  );
}

/** Returns the instant with the same wall-clock time, `dayCount` days later. */
export function addWallClockDays(
  instant: Instant,
  dayCount: number,
  timezone: string,
): Date {
  if (dayCount === 0) {
    return new Date(instant);
  }
  const wallClockMs = convertToWallClock(instant, timezone).getTime();
  return convertFromWallClock(
    new UTCDate(wallClockMs + dayCount * DAY_MS),
    timezone,
  );
}

/** Returns the wall-clock time in `timezone` as `YYYY-MM-DDTHH:mm`. */
export function getLocalDateTime(instant: Instant, timezone: string): string {
  return convertToWallClock(instant, timezone).toISOString().slice(0, 16);
}

/** Returns the instant at which the wall clock in `timezone` reads `YYYY-MM-DDTHH:mm`. */
export function parseLocalDateTime(
  localDateTime: string,
  timezone: string,
): Date {
  return convertFromWallClock(new UTCDate(`${localDateTime}:00Z`), timezone);
}

/** Returns the calendar date in `timezone` as `YYYY-MM-DD`. */
export function getBusinessDate(instant: Instant, timezone: string): string {
  return getLocalDateTime(instant, timezone).slice(0, 10);
}

export function getBusinessDateStart(
  businessDate: string,
  timezone: string,
): Date {
  return parseLocalDateTime(`${businessDate}T00:00`, timezone);
}

export function addDaysToBusinessDate(
  businessDate: string,
  dayCount: number,
): string {
  return getBusinessDate(getEpochMs(businessDate) + dayCount * DAY_MS, 'UTC');
}

export function isSameBusinessDate(
  left: Instant,
  right: Instant,
  timezone: string,
): boolean {
  return getBusinessDate(left, timezone) === getBusinessDate(right, timezone);
}
