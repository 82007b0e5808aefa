import {UTCDate} from '@date-fns/utc';
import {addMonths} from 'date-fns/addMonths';

import {DAY_MS} from '../time/constants';
import {
  addDaysToBusinessDate,
  getBusinessDate,
  getBusinessDateStart,
  getEpochMs,
} from '../time/zones';

/** Business dates, both inclusive. A range whose `to` precedes `from` is empty. */
export interface DateRange {
  from: string;
  to: string;
}

export type PeriodPreset =
  | 'today'
  | 'yesterday'
  | 'last7Days'
  | 'last30Days'
  | 'thisMonth'
  | 'lastMonth'
  | 'thisYear'
  | 'lastYear';

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function getYearStart(date: string): string {
  return `${date.slice(0, 4)}-01-01`;
}

export function getPreviousDate(date: string): string {
  return addDaysToBusinessDate(date, -1);
}

export function countDays({from, to}: DateRange): number {
  return Math.max(0, (getEpochMs(to) - getEpochMs(from)) / DAY_MS + 1);
}

export function listDates(range: DateRange): string[] {
  return Array.from({length: countDays(range)}, (_value, index) =>
    addDaysToBusinessDate(range.from, index),
  );
}

/** Returns the half-open interval that `range` covers in `timezone`. */
export function getRangeInterval(
  {from, to}: DateRange,
  timezone: string,
): {startMs: number; endMs: number} {
  const nextDate = addDaysToBusinessDate(to, 1);
  return {
    startMs: getBusinessDateStart(from, timezone).getTime(),
    endMs: getBusinessDateStart(nextDate, timezone).getTime(),
  };
}

export function getPresetRange(preset: PeriodPreset, today: string): DateRange {
  switch (preset) {
    case 'today':
      return {from: today, to: today};
    case 'yesterday':
      return getPresetRange('today', getPreviousDate(today));
    case 'last7Days':
      return {from: addDaysToBusinessDate(today, -6), to: today};
    case 'last30Days':
      return {from: addDaysToBusinessDate(today, -29), to: today};
    case 'thisMonth':
      return {from: getMonthStart(today), to: today};
    case 'lastMonth':
      return getPresetRange('thisMonth', getPreviousDate(getMonthStart(today)));
    case 'thisYear':
      return {from: getYearStart(today), to: today};
    case 'lastYear':
      return getPresetRange('thisYear', getPreviousDate(getYearStart(today)));
  }
}

export type TotalsPeriod = 'day' | 'month';

/** Covers `range` with its whole months and the days before and after them. */
export function splitRangeByPeriod(
  range: DateRange,
): (DateRange & {period: TotalsPeriod})[] {
  const precedingMonth = new UTCDate(
    getMonthStart(getPreviousDate(range.from)),
  );
  const monthsStart = getBusinessDate(addMonths(precedingMonth, 1), 'UTC');
  const monthsEnd = getMonthStart(addDaysToBusinessDate(range.to, 1));
  if (monthsStart >= monthsEnd) {
    return [{period: 'day', from: range.from, to: range.to}];
  }
  const parts = [
    {period: 'day', from: range.from, to: getPreviousDate(monthsStart)},
    {period: 'month', from: monthsStart, to: getPreviousDate(monthsEnd)},
    {period: 'day', from: monthsEnd, to: range.to},
  ] as const;
  return parts.filter(part => part.from <= part.to);
}
