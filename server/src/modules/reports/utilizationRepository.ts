import {MINUTE_MS} from '@dueback/domain/time/constants';
import {type RawBuilder, sql} from 'kysely';

import type {BusinessScope} from '../../context';
import {selectDimension, SORTED_GROUPING_HINT} from './totalsRepository';

/** The half-open interval over which one location's utilization is measured. */
export interface LocationInterval {
  locationId: string;
  startMs: number;
  endMs: number;
}

function buildLocationCase(
  intervals: readonly LocationInterval[],
  getValue: (interval: LocationInterval) => RawBuilder<number> | number,
): RawBuilder<number> {
  const branches = intervals.map(
    interval => sql`when ${interval.locationId} then ${getValue(interval)}`,
  );
  return sql`case location_id ${sql.join(branches, sql` `)} end`;
}

export async function findFirstRentalDate(
  scope: BusinessScope,
  locationId: string,
): Promise<string | undefined> {
  const row = await selectDimension(scope, 'item')
    .select('startDate')
    .where('period', '=', 'day')
    .where('locationId', '=', locationId)
    .orderBy('startDate')
    .limit(1)
    .executeTakeFirst();
  return row?.startDate;
}

export async function sumStockByItem(
  {database, businessId}: BusinessScope,
  intervals: readonly LocationInterval[],
): Promise<Map<string, {unitCount: number; stockMinutes: number}>> {
  const minutes = buildLocationCase(
    intervals,
    ({startMs, endMs}) => (endMs - startMs) / MINUTE_MS,
  );
  const rows = await database
    .selectFrom('stock')
    .modifyFront(SORTED_GROUPING_HINT)
    .select([
      'itemId',
      sql<number>`sum(units)`.as('unitCount'),
      sql<number>`sum(units * ${minutes})`.as('stockMinutes'),
    ])
    .where('businessId', '=', businessId)
    .where(
      'locationId',
      'in',
      intervals.map(({locationId}) => locationId),
    )
    .groupBy('itemId')
    .execute();
  return new Map(rows.map(({itemId, ...stock}) => [itemId, stock]));
}

/** Returns the minutes within `intervals` of the units that are still out. */
export async function sumOutstandingMinutesByItem(
  {database, businessId}: BusinessScope,
  intervals: readonly LocationInterval[],
): Promise<Map<string, number>> {
  // Rounding up counts from the start of the handover's minute, as a check-in does.
  const minutes = buildLocationCase(
    intervals,
    ({startMs, endMs}) =>
      sql`least(${(endMs - startMs) / MINUTE_MS}, ceil(timestampdiff(second, start_at, ${new Date(endMs)}) / 60))`,
  );
  const rows = await database
    .selectFrom('reservations')
    .modifyFront(SORTED_GROUPING_HINT)
    .select([
      'itemId',
      sql<number>`sum(qty * greatest(0, ${minutes}))`.as('minutes'),
    ])
    .where('businessId', '=', businessId)
    .where(
      'locationId',
      'in',
      intervals.map(({locationId}) => locationId),
    )
    .where('state', '=', 'out')
    .groupBy('itemId')
    .execute();
  return new Map(rows.map(row => [row.itemId, row.minutes]));
}
