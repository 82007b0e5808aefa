import {formatMoney} from '@dueback/domain/money/currency';
import {
  formatDateTime,
  formatInTimezone,
  formatTime,
} from '@dueback/domain/time/format';
import type {Instant} from '@dueback/domain/time/zones';
import {useContext, useMemo} from 'react';

import {TimezoneContext} from '../context/TimezoneContext';
import {useBusiness, useOptionalActiveLocation} from './sessionHooks';

const DATE_PATTERN = 'EEE d MMM yyyy';

export interface Formatters {
  currency: string;
  /** The zone of `TimezoneContext` or of the active location, or UTC before the first location exists. */
  timezone: string;
  formatMoney(amount: number): string;
  formatDateTime(instant: Instant): string;
  formatTime(instant: Instant): string;
  /** Returns "Sat 12 Jun 2027", or the date-fns `pattern`. */
  formatDate(instant: Instant, pattern?: string): string;
  /** As `formatDate`, for a `YYYY-MM-DD` date. */
  formatBusinessDate(businessDate: string, pattern?: string): string;
}

/** Returns formatters bound to the business's currency and the active location's time zone. */
export function useFormatters(): Formatters {
  const {currency} = useBusiness();
  const activeTimezone = useOptionalActiveLocation()?.timezone ?? 'UTC';
  const timezone = useContext(TimezoneContext) ?? activeTimezone;
  return useMemo(
    () => ({
      currency,
      timezone,
      formatMoney: amount => formatMoney(amount, currency),
      formatDateTime: instant => formatDateTime(instant, timezone),
      formatTime: instant => formatTime(instant, timezone),
      formatDate: (instant, pattern = DATE_PATTERN) =>
        formatInTimezone(instant, timezone, pattern),
      formatBusinessDate: (businessDate, pattern = DATE_PATTERN) =>
        formatInTimezone(businessDate, 'UTC', pattern),
    }),
    [currency, timezone],
  );
}
