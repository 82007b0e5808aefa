import type {Reservation} from '@dueback/domain/availability/availability';
import {groupBy} from '@dueback/domain/collections';
import {type SelectQueryBuilder, sql, type SqlBool} from 'kysely';

import type {BusinessScope} from '../../context';
import {createId} from '../../database/ids';
import type {Tables} from '../../database/tables';

interface ReservationFilter {
  /** All items when omitted. Must not be empty. */
  itemIds?: readonly string[];
  /** Omits reservations that are certain to be released by this instant. */
  releasedAfter: Date;
  /** Omits reservations that start after this instant. */
  startedBy?: Date;
}

type ReservationRow = Omit<Reservation, 'startMs' | 'endMs'> & {
  startAt: Date;
  endAt: Date;
};

/** `locationIds` must not be empty. */
export function selectReservations(
  {database, businessId}: BusinessScope,
  locationIds: readonly string[],
  {itemIds, releasedAfter, startedBy}: ReservationFilter,
): SelectQueryBuilder<Tables, 'reservations', ReservationRow> {
  let query = database
    .selectFrom('reservations')
    .select([
      'reservations.itemId',
      'orderId',
      'state',
      'qty',
      'startAt',
      'endAt',
      'bufferMinutes',
    ])
    .where('businessId', '=', businessId)
    .where('locationId', 'in', locationIds)
    .where(
      sql<SqlBool>`(state = 'out' or end_at + interval buffer_minutes minute > ${releasedAfter})`,
    );
  if (itemIds) {
    query = query.where('reservations.itemId', 'in', itemIds);
  }
  if (startedBy) {
    query = query.where('startAt', '<=', startedBy);
  }
  return query;
}

export function mapReservationRow(row: ReservationRow): Reservation {
  return {
    itemId: row.itemId,
    orderId: row.orderId,
    state: row.state,
    qty: row.qty,
    startMs: row.startAt.getTime(),
    endMs: row.endAt.getTime(),
    bufferMinutes: row.bufferMinutes,
  };
}

export async function findReservationsByItem(
  scope: BusinessScope,
  filter: ReservationFilter & {locationId: string},
): Promise<Map<string, Reservation[]>> {
  const rows = await selectReservations(
    scope,
    [filter.locationId],
    filter,
  ).execute();
  return groupBy(rows.map(mapReservationRow), ({itemId}) => itemId);
}

export async function findReservationsByLocation(
  scope: BusinessScope,
  locationIds: readonly string[],
  filter: ReservationFilter,
): Promise<Map<string, Reservation[]>> {
  if (locationIds.length === 0) {
    return new Map();
  }
  const rows = await selectReservations(scope, locationIds, filter)
    .select('locationId')
    .execute();
  return new Map(
    [...groupBy(rows, row => row.locationId)].map(([locationId, group]) => [
      locationId,
      group.map(mapReservationRow),
    ]),
  );
}

export async function insertReservations(
  {database, businessId}: BusinessScope,
  locationId: string,
  reservations: readonly (Reservation & {downtimeId?: string})[],
): Promise<void> {
  if (reservations.length === 0) {
    return;
  }
  const rows = reservations.map(({startMs, endMs, ...fields}) => ({
    ...fields,
    id: createId(),
    businessId,
    locationId,
    startAt: new Date(startMs),
    endAt: new Date(endMs),
  }));
  await database.insertInto('reservations').values(rows).execute();
}

export async function deleteOrderReservations(
  {database, businessId}: BusinessScope,
  orderId: string,
): Promise<void> {
  await database
    .deleteFrom('reservations')
    .where('businessId', '=', businessId)
    .where('orderId', '=', orderId)
    .execute();
}
