import {
  type DateRange,
  splitRangeByPeriod,
} from '@dueback/domain/reports/dateRanges';
import type {
  Dimension,
  MeasureName,
  Measures,
} from '@dueback/domain/reports/measures';
import {
  type AliasedRawBuilder,
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';
import {
  ALL_LOCATIONS_ID,
  buildTotalsRows,
  hasAllLocationsRows,
  type LocationTotalsChange,
  MEASURE_NAMES,
} from './totalsRows';

const MAX_ROWS_PER_INSERT = 2000;
const MEASURE_INCREMENTS = Object.fromEntries(
  MEASURE_NAMES.map(name => [
    name,
    sql`${sql.ref(name)} + values(${sql.ref(name)})`,
  ]),
);
const PROMOTION_MEASURES = [
  'orderCount',
  'netSales',
  'discountAmount',
  'commission',
] as const;

/** Groups by sorting. For thousands of groups, that is faster than the default temporary table. */
export const SORTED_GROUPING_HINT = sql`sql_big_result`;

export interface TotalsFilter extends DateRange {
  /** The requested location, if any. */
  locationId?: string;
  /** The requested location, or else all of the business's. */
  locations: readonly {id: string}[];
}

export type GroupTotals<Name extends MeasureName> = Pick<Measures, Name> & {
  groupKey: string;
};

/** Locks the affected rows until the commit. */
export async function addToTotals(
  {database, businessId}: BusinessScope,
  changes: readonly LocationTotalsChange[],
): Promise<void> {
  const rows = buildTotalsRows(businessId, changes);
  for (let index = 0; index < rows.length; index += MAX_ROWS_PER_INSERT) {
    await database
      .insertInto('reportTotals')
      .values(rows.slice(index, index + MAX_ROWS_PER_INSERT))
      .onDuplicateKeyUpdate(MEASURE_INCREMENTS)
      .execute();
  }
}

export function selectDimension(
  {database, businessId}: BusinessScope,
  dimension: Dimension,
): SelectQueryBuilder<Tables, 'reportTotals', object> {
  return database
    .selectFrom('reportTotals')
    .where('businessId', '=', businessId)
    .where('dimension', '=', dimension);
}

function buildSums(
  names: readonly MeasureName[],
): AliasedRawBuilder<number, MeasureName>[] {
  return names.map(name => sql<number>`sum(${sql.ref(name)})`.as(name));
}

/** Naming every location lets the date conditions use the primary key. The list is never empty. */
function listLocationIds(dimension: Dimension, filter: TotalsFilter): string[] {
  const isAllLocations = !filter.locationId && hasAllLocationsRows(dimension);
  return isAllLocations || filter.locations.length === 0
    ? [ALL_LOCATIONS_ID]
    : filter.locations.map(({id}) => id);
}

/** With BETWEEN, MySQL would parse both bounds again for each row. */
function buildDateCondition({from, to}: DateRange): RawBuilder<SqlBool> {
  return sql`(start_date >= ${from} and start_date <= ${to})`;
}

function selectRange(
  scope: BusinessScope,
  dimension: Dimension,
  filter: TotalsFilter,
): SelectQueryBuilder<Tables, 'reportTotals', object> {
  return selectDimension(scope, dimension)
    .where('locationId', 'in', listLocationIds(dimension, filter))
    .where(({and, eb, or}) =>
      or(
        splitRangeByPeriod(filter).map(part =>
          and([eb('period', '=', part.period), buildDateCondition(part)]),
        ),
      ),
    );
}

export function sumTotalsByGroup<Name extends MeasureName>(
  scope: BusinessScope,
  dimension: Dimension,
  filter: TotalsFilter,
  names: readonly Name[],
): Promise<GroupTotals<Name>[]> {
  return selectRange(scope, dimension, filter)
    .modifyFront(SORTED_GROUPING_HINT)
    .select('groupKey')
    .select(buildSums(names))
    .groupBy('groupKey')
    .orderBy('groupKey')
    .$castTo<GroupTotals<Name>>()
    .execute();
}

export function sumTotalsByLocationAndGroup<Name extends MeasureName>(
  scope: BusinessScope,
  dimension: Exclude<Dimension, 'item' | 'coupon'>,
  filter: TotalsFilter,
  names: readonly Name[],
): Promise<(GroupTotals<Name> & {locationId: string})[]> {
  return selectRange(scope, dimension, filter)
    .select(['locationId', 'groupKey'])
    .select(buildSums(names))
    .groupBy(['locationId', 'groupKey'])
    .$castTo<GroupTotals<Name> & {locationId: string}>()
    .execute();
}

/** Each `groupKey` is a business date; they ascend. */
export function sumTotalsByDate<Name extends MeasureName>(
  scope: BusinessScope,
  dimension: Dimension,
  filter: TotalsFilter,
  names: readonly Name[],
): Promise<GroupTotals<Name>[]> {
  return selectDimension(scope, dimension)
    .where('locationId', 'in', listLocationIds(dimension, filter))
    .where('period', '=', 'day')
    .where(buildDateCondition(filter))
    .select('startDate as groupKey')
    .select(buildSums(names))
    .groupBy('startDate')
    .orderBy('startDate')
    .$castTo<GroupTotals<Name>>()
    .execute();
}

/** Returns all-time results by promotion id. A promotion without a sale is absent. */
export async function sumPromotionTotals(
  scope: BusinessScope,
  dimension: 'discount' | 'coupon' | 'affiliate',
  ids: readonly string[],
): Promise<Map<string, Pick<Measures, (typeof PROMOTION_MEASURES)[number]>>> {
  if (ids.length === 0) {
    return new Map();
  }
  let query = selectDimension(scope, dimension).where('period', '=', 'month');
  if (hasAllLocationsRows(dimension)) {
    query = query.where('locationId', '=', ALL_LOCATIONS_ID);
  }
  const rows = await query
    .where('groupKey', 'in', ids)
    .select('groupKey')
    .select(buildSums(PROMOTION_MEASURES))
    .groupBy('groupKey')
    .execute();
  return new Map(rows.map(({groupKey, ...totals}) => [groupKey, totals]));
}
