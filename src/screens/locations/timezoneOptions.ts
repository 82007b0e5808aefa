import {isTimezone, listTimezones} from '@dueback/domain/time/zones';

import type {Option} from '../../components/options';

/** Excludes legacy aliases and the `Etc/` zones, whose signs are inverted. */
const LISTED_TIMEZONE_PATTERN =
  /^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific|US|Canada)\/)/;

/** Returns '' when the zone data lacks the device's zone, so that the user must choose one. */
export function getDeviceTimezone(): string {
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  return isTimezone(timeZone) ? timeZone : '';
}

/** Returns "New York" for `America/New_York`. */
export function formatTimezone(timezone: string): string {
  return timezone.replace(/^.*\//, '').replace(/_/g, ' ');
}

/** Lists `initialTimezone` first. */
export function listTimezoneOptions(initialTimezone: string): Option[] {
  const timezones = new Set([
    initialTimezone,
    ...listTimezones().filter(timezone =>
      LISTED_TIMEZONE_PATTERN.test(timezone),
    ),
  ]);
  return [...timezones].filter(Boolean).map(timezone => ({
    value: timezone,
    label: formatTimezone(timezone),
    description: timezone,
  }));
}
