import type {Reservation} from '@dueback/domain/availability/availability';
import {groupBy} from '@dueback/domain/collections';
import {type SelectQueryBuilder, sql, type SqlBool} from 'kysely';

import type {BusinessScope} from '../../context';
import {createId} from '../../database/ids';
import type {Tables} from '../../database/tables';

interface ReservationFilter {
  locationId: string;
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

export function selectReservations(
  {database, businessId}: BusinessScope,
  {locationId, itemIds, releasedAfter, startedBy}: ReservationFilter,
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
    .where('locationId', '=', locationId)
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
  filter: ReservationFilter,
): Promise<Map<string, Reservation[]>> {
  const rows = await selectReservations(scope, filter).execute();
  return groupBy(rows.map(mapReservationRow), ({itemId}) => itemId);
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
