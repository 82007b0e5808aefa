import type {Item} from '@dueback/domain/api/catalogue';
import {sql} from 'kysely';

import type {BusinessScope} from '../../context';

type StockEntry = Item['stock'][number];

export interface StockedItem {
  itemId: string;
  units: number;
  bufferMinutes: number;
}

/** With `locationId`, returns only that location's entries. `itemIds` must not be empty. */
export async function findStockEntriesByItem(
  {database, businessId}: BusinessScope,
  itemIds: readonly string[],
  locationId?: string,
): Promise<Map<string, StockEntry[]>> {
  let query = database
    .selectFrom('stock')
    .select(['itemId', 'locationId', 'units'])
    .where('businessId', '=', businessId)
    .where('itemId', 'in', itemIds);
  if (locationId) {
    query = query.where('locationId', '=', locationId);
  }
  const entriesByItem = new Map(
    itemIds.map((itemId): [string, StockEntry[]] => [itemId, []]),
  );
  for (const {itemId, ...entry} of await query.execute()) {
    entriesByItem.get(itemId)?.push(entry);
  }
  return entriesByItem;
}

/** Returns the active items, or only `itemId`, with their units at `locationId`. */
export async function findStockedItems(
  {database, businessId}: BusinessScope,
  locationId: string,
  itemId?: string,
): Promise<StockedItem[]> {
  const itemQuery = database
    .selectFrom('items')
    .select(['id', 'bufferMinutes'])
    .where('businessId', '=', businessId);
  const stockQuery = database
    .selectFrom('stock')
    .select(['itemId', 'units'])
    .where('businessId', '=', businessId)
    .where('locationId', '=', locationId);
  // Two range scans take less than half the time of a join, which looks up each item's row.
  const [items, stockRows] = await Promise.all([
    (itemId
      ? itemQuery.where('id', '=', itemId)
      : itemQuery.where('active', '=', 1)
    ).execute(),
    (itemId ? stockQuery.where('itemId', '=', itemId) : stockQuery).execute(),
  ]);
  const unitsByItem = new Map(stockRows.map(row => [row.itemId, row.units]));
  return items.map(({id, bufferMinutes}) => ({
    itemId: id,
    bufferMinutes,
    units: unitsByItem.get(id) ?? 0,
  }));
}

/** Returns the longest buffer of the business's items. */
export async function getMaxBufferMinutes({
  database,
  businessId,
}: BusinessScope): Promise<number> {
  const row = await database
    .selectFrom('items')
    .select(sql<number | null>`max(buffer_minutes)`.as('minutes'))
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow();
  return row.minutes ?? 0;
}

/**
 * Locks stock rows in item id order. Everything that takes or removes units
 * holds these locks from its check to its commit. `itemIds` must not be empty.
 */
export function lockStockRows(
  {database, businessId}: BusinessScope,
  locationId: string,
  itemIds: readonly string[],
): Promise<{itemId: string; units: number}[]> {
  return database
    .selectFrom('stock')
    .select(['itemId', 'units'])
    .where('businessId', '=', businessId)
    .where('locationId', '=', locationId)
    .where('itemId', 'in', itemIds)
    .orderBy('itemId')
    .forUpdate()
    .execute();
}

export async function upsertStock(
  {database, businessId}: BusinessScope,
  entries: readonly (StockEntry & {itemId: string})[],
): Promise<void> {
  if (entries.length > 0) {
    await database
      .insertInto('stock')
      .values(entries.map(entry => ({businessId, ...entry})))
      .onDuplicateKeyUpdate({units: sql`values(units)`})
      .execute();
  }
}

/** Locks one item's rows in the order of `locationIds`. A missing row is created with 0 units. */
export async function lockOrCreateStockRows(
  {database, businessId}: BusinessScope,
  itemId: string,
  locationIds: readonly string[],
): Promise<void> {
  if (locationIds.length > 0) {
    await database
      .insertInto('stock')
      .values(
        locationIds.map(locationId => ({
          businessId,
          locationId,
          itemId,
          units: 0,
        })),
      )
      .onDuplicateKeyUpdate({units: sql`units`})
      .execute();
  }
}

export async function markStockReduced(
  {database, businessId}: BusinessScope,
  locationId: string,
  itemIds: readonly string[],
  reducedAt: Date,
): Promise<void> {
  await database
    .updateTable('stock')
    .set({reducedAt})
    .where(builder => builder.and({businessId, locationId}))
    .where('itemId', 'in', itemIds)
    .execute();
}
