import {getMonthStart} from '@dueback/domain/reports/dateRanges';
import {
  type Dimension,
  type MeasureName,
  type TotalsChange,
  ZERO_MEASURES,
} from '@dueback/domain/reports/measures';

import type {Tables} from '../../database/tables';

type TotalsRow = Tables['reportTotals'];

export type LocationTotalsChange = TotalsChange & {locationId: string};

export const MEASURE_NAMES = Object.keys(ZERO_MEASURES) as MeasureName[];

/** The `locationId` of rows that sum all of a business's locations. */
export const ALL_LOCATIONS_ID = '*';

/** Only items and coupons have enough groups to need such rows. For a channel, they would serialize the sales of all locations. */
export function hasAllLocationsRows(dimension: Dimension): boolean {
  return dimension === 'item' || dimension === 'coupon';
}

function listRowKeys(
  businessId: string,
  {dimension, groupKey, businessDate, locationId}: LocationTotalsChange,
): Omit<TotalsRow, MeasureName>[] {
  const locationIds = hasAllLocationsRows(dimension)
    ? [locationId, ALL_LOCATIONS_ID]
    : [locationId];
  return locationIds.flatMap(id => {
    const prefix = {businessId, dimension, locationId: id};
    const monthStart = getMonthStart(businessDate);
    return [
      {...prefix, period: 'day', startDate: businessDate, groupKey},
      {...prefix, period: 'month', startDate: monthStart, groupKey},
    ];
  });
}

/** Returns one increment per affected row, in key order so that concurrent transactions cannot deadlock. */
export function buildTotalsRows(
  businessId: string,
  changes: readonly LocationTotalsChange[],
): TotalsRow[] {
  const rowByKey = new Map<string, TotalsRow>();
  for (const change of changes) {
    for (const keyColumns of listRowKeys(businessId, change)) {
      const key = Object.values(keyColumns).join();
      const row = rowByKey.get(key) ?? {...keyColumns, ...ZERO_MEASURES};
      for (const name of MEASURE_NAMES) {
        row[name] += change.measures[name] ?? 0;
      }
      rowByKey.set(key, row);
    }
  }
  return [...rowByKey]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, row]) => row)
    .filter(row => MEASURE_NAMES.some(name => row[name] !== 0));
}
