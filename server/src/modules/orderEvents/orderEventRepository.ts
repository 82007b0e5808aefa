import type {OrderEvent} from '@dueback/domain/api/orders';
import type {User} from '@dueback/domain/api/users';
import {groupBy} from '@dueback/domain/collections';

import type {BusinessContext, BusinessScope} from '../../context';
import type {Database} from '../../database/connection';
import {incrementCounter} from '../../database/counters';
import type {Tables} from '../../database/tables';
import {mapUserRows, selectUsers} from '../users/userRepository';

/** A position in one location's events. */
export interface EventCursor {
  businessId: string;
  locationId: string;
  sequence: number;
}

/** Clients never receive a `stock_changed` event: they see the sequence advance, and refetch. */
export type StoredEvent = Pick<Tables['orderEvents'], keyof OrderEvent>;

export function isOrderEvent<Event extends StoredEvent>(
  event: Event,
): event is Event & OrderEvent {
  return event.type !== 'stock_changed';
}

function getCounterName(locationId: string): string {
  return `order_events:${locationId}`;
}

/** Call it last in the transaction: it holds the location's event counter until the commit. */
export async function insertOrderEvent(
  transaction: BusinessScope & Pick<BusinessContext, 'getCurrentTime'>,
  locationId: string,
  event: Omit<StoredEvent, 'sequence'>,
): Promise<void> {
  const sequence = await incrementCounter(
    transaction,
    getCounterName(locationId),
  );
  await transaction.database
    .insertInto('orderEvents')
    .values({
      ...event,
      businessId: transaction.businessId,
      locationId,
      sequence,
      createdAt: transaction.getCurrentTime(),
    })
    .execute();
}

/** Reads the counter, which outlives pruned events. */
export async function getLatestSequence(
  {database, businessId}: BusinessScope,
  locationId: string,
): Promise<number> {
  const row = await database
    .selectFrom('counters')
    .select('value')
    .where('businessId', '=', businessId)
    .where('name', '=', getCounterName(locationId))
    .executeTakeFirst();
  return row?.value ?? 0;
}

/** Returns the events after each of `cursors`, which must not be empty, in one query. */
export function findEventsAfter(
  database: Database,
  cursors: readonly EventCursor[],
): Promise<(StoredEvent & {locationId: string})[]> {
  return database
    .selectFrom('orderEvents')
    .select(['orderId', 'locationId', 'sequence', 'type'])
    .where(builder =>
      builder.or(
        cursors.map(({businessId, locationId, sequence}) =>
          builder.and({businessId, locationId}).and('sequence', '>', sequence),
        ),
      ),
    )
    .orderBy('locationId')
    .orderBy('sequence')
    .execute();
}

/** A session that has ended is absent. `sessionIds` must not be empty. */
export async function findUsersBySession(
  database: Database,
  sessionIds: readonly string[],
): Promise<Map<string, User | undefined>> {
  const rows = await selectUsers(database)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select('sessions.id as sessionId')
    .where('sessions.id', 'in', sessionIds)
    .execute();
  return new Map(
    [...groupBy(rows, row => row.sessionId)].map(([sessionId, userRows]) => [
      sessionId,
      mapUserRows(userRows)[0],
    ]),
  );
}
