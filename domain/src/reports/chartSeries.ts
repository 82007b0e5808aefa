import type {ReportRow, SalesReportRow} from '../api/reports';
import {groupBy, sumBy} from '../collections';
import {DAYS_PER_WEEK} from '../time/constants';
import {formatInTimezone} from '../time/format';
import {
  countDays,
  type DateRange,
  getMonthStart,
  getPresetRange,
  getYearStart,
  listDates,
} from './dateRanges';

export const MAX_RANKED_POINT_COUNT = 6;

export interface ChartPoint {
  key: string;
  label: string;
  amount: number;
}

interface ChartInterval {
  name: 'day' | 'month' | 'year';
  labelPattern: string;
  getStartDate(date: string): string;
}

function selectChartInterval(dayCount: number): ChartInterval {
  if (dayCount > 3 * 366) {
    return {name: 'year', labelPattern: 'yyyy', getStartDate: getYearStart};
  }
  if (dayCount > 2 * 31) {
    const labelPattern = dayCount > 366 ? 'MMM yyyy' : 'MMM';
    return {name: 'month', labelPattern, getStartDate: getMonthStart};
  }
  const labelPattern = dayCount > DAYS_PER_WEEK ? 'd MMM' : 'EEE';
  return {name: 'day', labelPattern, getStartDate: date => date};
}

/** A single day is charted with the six days before it, since one bar compares nothing. */
export function getChartRange({from, to}: DateRange): DateRange {
  return from === to ? getPresetRange('last7Days', to) : {from, to};
}

/** Returns net sales for every day, month or year of `range`, those without sales included. */
export function buildSalesSeries(
  dailyRows: readonly Pick<SalesReportRow, 'groupKey' | 'netSales'>[],
  range: DateRange,
): {intervalName: ChartInterval['name']; points: ChartPoint[]} {
  const interval = selectChartInterval(countDays(range));
  const salesByDate = new Map(
    dailyRows.map(row => [row.groupKey, row.netSales]),
  );
  const datesByStart = groupBy(listDates(range), interval.getStartDate);
  return {
    intervalName: interval.name,
    points: [...datesByStart].map(([startDate, dates]) => ({
      key: startDate,
      label: formatInTimezone(startDate, 'UTC', interval.labelPattern),
      amount: sumBy(dates, date => salesByDate.get(date) ?? 0),
    })),
  };
}

/** Returns the rows with the largest non-zero `field`, largest first. */
export function buildRankingSeries<Field extends string>(
  rows: readonly (ReportRow & Record<NoInfer<Field>, number>)[],
  field: Field,
): ChartPoint[] {
  return rows
    .map(row => ({key: row.groupKey, label: row.label, amount: row[field]}))
    .filter(point => point.amount !== 0)
    .sort((left, right) => right.amount - left.amount)
    .slice(0, MAX_RANKED_POINT_COUNT);
}
