import {createCategorySchema} from '@dueback/domain/api/catalogue';
import {groupBy} from '@dueback/domain/collections';
import {sql} from 'kysely';

import type {BusinessContext, BusinessScope} from '../../../context';
import {createId} from '../../../database/ids';
import {insertOrderEvent} from '../../orderEvents/orderEventRepository';
import {markStockReduced, upsertStock} from '../../stock/stockRepository';
import {iterateBatches} from '../batches';
import {updateChangedFields} from '../bulkUpdateRepository';
import {filterByOutcome, type PlannedRow} from '../importPlan';
import {type CatalogueItem, listCategories} from './catalogueRepository';
import {
  listChangedStock,
  listChangedTiers,
  listReducedStock,
  UPDATABLE_ITEM_FIELDS,
} from './itemChanges';

export type ImportScope = BusinessScope &
  Pick<BusinessContext, 'getCurrentTime'>;

type ItemRows = readonly PlannedRow<CatalogueItem>[];

/** New categories follow the stored ones, in the order of the file. */
async function insertMissingCategories(
  transaction: BusinessScope,
  rows: ItemRows,
): Promise<void> {
  const {database, businessId} = transaction;
  const nameById = new Map(
    rows.map(({after}) => [after.categoryId, after.categoryName]),
  );
  let nextSort = 0;
  for (const {id, sort} of await listCategories(transaction)) {
    nameById.delete(id);
    nextSort = Math.max(nextSort, sort + 1);
  }
  const categories = [...nameById].map(([id, name], index) => ({
    ...createCategorySchema.parse({name}),
    id,
    businessId,
    sort: nextSort + index,
  }));
  for (const batch of iterateBatches(categories)) {
    await database.insertInto('categories').values(batch).execute();
  }
}

async function insertItems(
  {database, businessId}: BusinessScope,
  rows: ItemRows,
): Promise<void> {
  for (const batch of iterateBatches(rows)) {
    const items = batch.map(
      ({after: {categoryName, stock, priceTiers, ...fields}}) => ({
        ...fields,
        businessId,
      }),
    );
    await database.insertInto('items').values(items).execute();
  }
}

/**
 * Inserts before it deletes. The insert's shared lock on the item makes a
 * concurrent price edit wait, while sales of the item continue.
 */
async function writePriceTiers(
  {database, businessId}: BusinessScope,
  rows: ItemRows,
): Promise<void> {
  for (const batch of iterateBatches(rows)) {
    const tiers = batch
      .flatMap(listChangedTiers)
      .map(tier => ({...tier, id: createId(), businessId}));
    for (const tierBatch of iterateBatches(tiers)) {
      await database.insertInto('priceTiers').values(tierBatch).execute();
    }
    const storedItemIds = new Set(batch.map(({before}) => before?.id));
    const replacements = tiers.filter(({itemId}) => storedItemIds.has(itemId));
    for (const group of groupBy(
      replacements,
      tier => `${tier.locationId}:${tier.unit}`,
    ).values()) {
      await database
        .deleteFrom('priceTiers')
        .where('businessId', '=', businessId)
        .where(
          'itemId',
          'in',
          group.map(({itemId}) => itemId),
        )
        .where(
          sql<boolean>`location_id <=> ${group[0]?.locationId} and unit = ${group[0]?.unit}`,
        )
        // FIELD keeps the optimizer from building a key range for each pair of item and id.
        .where(
          sql<boolean>`field(id, ${sql.join(group.map(({id}) => id))}) = 0`,
        )
        .execute();
    }
  }
}

async function writeStock(
  transaction: ImportScope,
  rows: ItemRows,
): Promise<void> {
  for (const batch of iterateBatches(rows)) {
    await upsertStock(transaction, batch.flatMap(listChangedStock));
    const reductions = groupBy(
      batch.flatMap(listReducedStock),
      entry => entry.locationId,
    );
    for (const [locationId, entries] of reductions) {
      await markStockReduced(
        transaction,
        locationId,
        entries.map(({itemId}) => itemId),
        transaction.getCurrentTime(),
      );
    }
  }
}

/**
 * The rows that a sale locks are written last and in a sale's order, stock by
 * item id and then items, so that a sale waits only for the end of the import.
 */
export async function writeItems(
  transaction: ImportScope,
  rows: ItemRows,
): Promise<void> {
  const createdRows = filterByOutcome(rows, 'created');
  const updatedRows = filterByOutcome(rows, 'updated').sort((left, right) =>
    left.after.id < right.after.id ? -1 : 1,
  );
  await insertMissingCategories(transaction, [...createdRows, ...updatedRows]);
  await insertItems(transaction, createdRows);
  await writePriceTiers(transaction, [...createdRows, ...updatedRows]);
  await writeStock(transaction, [...createdRows, ...updatedRows]);
  await updateChangedFields(
    transaction,
    'items',
    UPDATABLE_ITEM_FIELDS,
    updatedRows,
  );
  const locationIds = new Set(
    rows.flatMap(listChangedStock).map(({locationId}) => locationId),
  );
  for (const locationId of [...locationIds].sort()) {
    await insertOrderEvent(transaction, locationId, {
      type: 'stock_changed',
      orderId: null,
    });
  }
}
