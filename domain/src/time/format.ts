import {format} from 'date-fns/format';

import {formatCount} from '../text';
import type {RentalDuration} from './rentalPeriod';
import {convertToWallClock, type Instant} from './zones';

/** Formats `instant` on the wall clock of `timezone` with a date-fns `pattern`. */
export function formatInTimezone(
  instant: Instant,
  timezone: string,
  pattern: string,
): string {
  return format(convertToWallClock(instant, timezone), pattern);
}

/** Returns "Sat 12 Jun, 10:00 AM". */
export function formatDateTime(instant: Instant, timezone: string): string {
  return formatInTimezone(instant, timezone, 'EEE d MMM, h:mm a');
}

/** Returns "10:00 AM". */
export function formatTime(instant: Instant, timezone: string): string {
  return formatInTimezone(instant, timezone, 'h:mm a');
}

/** Returns "2 days", "3 hours" or "1 day 3 hours". */
export function formatRentalDuration({days, hours}: RentalDuration): string {
  if (days === 0) {
    return formatCount(hours, 'hour');
  }
  const daysText = formatCount(days, 'day');
  return hours === 0 ? daysText : `${daysText} ${formatCount(hours, 'hour')}`;
}
