import type {
  CreateItemInput,
  Item,
  ItemListQuery,
  UpdateItemInput,
} from '@dueback/domain/api/catalogue';
import type {Page} from '@dueback/domain/api/pagination';
import {
  convertToRentableItem,
  type RentableItem,
} from '@dueback/domain/orders/lines';
import type {Selectable} from 'kysely';

import type {BusinessScope} from '../../context';
import {NAME_ORDER, selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {escapeLikePattern} from '../../database/values';
import {rejectDuplicate} from '../../database/writes';
import {findStockEntriesByItem} from '../stock/stockRepository';
import {findPriceTiersByItem} from './priceTierRepository';

const DUPLICATE_SKU_MESSAGE = 'Another item already has this SKU.';

export async function attachTiersAndStock(
  scope: BusinessScope,
  rows: Selectable<Tables['items']>[],
  locationId?: string,
): Promise<Item[]> {
  if (rows.length === 0) {
    return [];
  }
  const itemIds = rows.map(row => row.id);
  const [tiersByItem, stockByItem] = await Promise.all([
    findPriceTiersByItem(scope, itemIds, locationId),
    findStockEntriesByItem(scope, itemIds, locationId),
  ]);
  return rows.map(row => ({
    id: row.id,
    businessId: row.businessId,
    categoryId: row.categoryId,
    name: row.name,
    sku: row.sku,
    photoUrl: row.photoUrl,
    bufferMinutes: row.bufferMinutes,
    depositAmount: row.depositAmount,
    active: Boolean(row.active),
    priceTiers: tiersByItem.get(row.id) ?? [],
    stock: stockByItem.get(row.id) ?? [],
  }));
}

export function selectItemRowPage(
  scope: BusinessScope,
  filter: ItemListQuery,
): Promise<Page<Selectable<Tables['items']>>> {
  let query = scope.database
    .selectFrom('items')
    .selectAll()
    .where('businessId', '=', scope.businessId);
  if (filter.active === false) {
    query = query.where('active', '=', 0);
  } else if (filter.active || !filter.includeInactive) {
    query = query.where('active', '=', 1);
  }
  if (filter.categoryId) {
    query = query.where('categoryId', '=', filter.categoryId);
  }
  if (filter.search) {
    const pattern = `%${escapeLikePattern(filter.search)}%`;
    query = query.where(builder =>
      builder('name', 'like', pattern).or('sku', 'like', pattern),
    );
  }
  return selectPage(query, filter, NAME_ORDER);
}

export async function selectItemPage(
  scope: BusinessScope,
  filter: ItemListQuery,
): Promise<Page<Item>> {
  const page = await selectItemRowPage(scope, filter);
  return {
    ...page,
    data: await attachTiersAndStock(scope, page.data, filter.locationId),
  };
}

function findItemRows(
  {database, businessId}: BusinessScope,
  ids: readonly string[],
): Promise<Selectable<Tables['items']>[]> {
  return database
    .selectFrom('items')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('id', 'in', ids)
    .execute();
}

export async function findItem(
  scope: BusinessScope,
  id: string,
): Promise<Item | undefined> {
  const [item] = await attachTiersAndStock(
    scope,
    await findItemRows(scope, [id]),
  );
  return item;
}

export async function findRentableItems(
  scope: BusinessScope,
  locationId: string,
  itemIds: readonly string[],
): Promise<RentableItem[]> {
  if (itemIds.length === 0) {
    return [];
  }
  const [rows, tiersByItem] = await Promise.all([
    findItemRows(scope, itemIds),
    findPriceTiersByItem(scope, itemIds, locationId),
  ]);
  return rows.map(row =>
    convertToRentableItem(
      {
        ...row,
        active: Boolean(row.active),
        priceTiers: tiersByItem.get(row.id) ?? [],
      },
      locationId,
    ),
  );
}

export function lockItem(
  {database, businessId}: BusinessScope,
  id: string,
): Promise<Pick<Item, 'id' | 'photoUrl'> | undefined> {
  return database
    .selectFrom('items')
    .select(['id', 'photoUrl'])
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

export async function insertItem(
  {database, businessId}: BusinessScope,
  id: string,
  input: CreateItemInput,
): Promise<void> {
  await rejectDuplicate(
    database
      .insertInto('items')
      .values({id, businessId, ...input})
      .execute(),
    'sku',
    DUPLICATE_SKU_MESSAGE,
  );
}

export async function updateItemRow(
  {database, businessId}: BusinessScope,
  id: string,
  changes: UpdateItemInput,
): Promise<void> {
  const update = database
    .updateTable('items')
    .set({...changes, id})
    .where('businessId', '=', businessId)
    .where('id', '=', id);
  await rejectDuplicate(update.execute(), 'sku', DUPLICATE_SKU_MESSAGE);
}
