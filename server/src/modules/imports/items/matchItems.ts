import {createHash} from 'node:crypto';

import type {RowError} from '@dueback/domain/api/imports';
import {groupBy} from '@dueback/domain/collections';
import {foldText} from '@dueback/domain/text';

import {createId} from '../../../database/ids';
import {convertRows, RowRejection} from '../cells/rowRejection';
import {collapseWhitespace, getNameKey, mergeText} from '../cells/textCells';
import type {PlannedRow} from '../importPlan';
import type {CatalogueItem} from './catalogueRepository';
import {hasItemChanged, isSameLocation, isSameRate} from './itemChanges';
import type {ItemRow} from './readItemRows';

export const DEFAULT_CATEGORY_NAME = 'Uncategorized';
const SKU_PREFIX_LENGTH = 8;
const SKU_HASH_LENGTH = 5;

export interface StoredCatalogue {
  items: readonly CatalogueItem[];
  categories: readonly {id: string; name: string}[];
  /** Returns the collation key of a SKU or category name. */
  getKey(text: string): string;
}

/** The hash keeps a generated SKU from colliding with any that the owner assigns later. */
function generateSku(name: string, usedSkus: Set<string>): string {
  const prefix =
    foldText(name)
      .replace(/[^a-z\d]/g, '')
      .slice(0, SKU_PREFIX_LENGTH) || 'item';
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    const hash = createHash('sha256')
      .update(`${attemptIndex}:${name}`)
      .digest('hex');
    const sku = `${prefix}-${hash.slice(0, SKU_HASH_LENGTH)}`;
    if (!usedSkus.has(sku)) {
      usedSkus.add(sku);
      return sku.toUpperCase();
    }
  }
}

function mergeEntries<Entry>(
  storedEntries: readonly Entry[] = [],
  entries: readonly Entry[],
  isSameEntry: (left: Entry, right: Entry) => boolean,
): Entry[] {
  return [
    ...storedEntries.filter(
      stored => !entries.some(entry => isSameEntry(stored, entry)),
    ),
    ...entries,
  ];
}

/** Matches the rows that have a SKU first, and the others against the names that result. */
export function matchItems(
  rows: readonly ItemRow[],
  {items, categories, getKey}: StoredCatalogue,
  rowErrors: RowError[],
): PlannedRow<CatalogueItem>[] {
  const itemBySku = new Map(items.map(item => [getKey(item.sku), item]));
  const categoryByName = new Map(
    categories.map(category => [
      getKey(collapseWhitespace(category.name)),
      category,
    ]),
  );
  const usedSkus = new Set(
    [...items, ...rows].map(({sku}) => foldText(sku ?? '')),
  );
  const rowNumberByItemId = new Map<string, number>();

  function resolveCategory(
    {categoryName}: ItemRow,
    before?: CatalogueItem,
  ): {id: string; name: string} {
    if (
      before &&
      mergeText(before.categoryName, categoryName) === before.categoryName
    ) {
      return {id: before.categoryId, name: before.categoryName};
    }
    const name = categoryName ?? DEFAULT_CATEGORY_NAME;
    const category = categoryByName.get(getKey(name)) ?? {id: createId(), name};
    categoryByName.set(getKey(name), category);
    return category;
  }

  function planRow(
    row: ItemRow,
    before: CatalogueItem | undefined,
  ): PlannedRow<CatalogueItem> {
    const earlierRowNumber = before && rowNumberByItemId.get(before.id);
    if (earlierRowNumber) {
      throw new RowRejection(
        row.sku
          ? `The SKU “${row.sku}” is already in row ${earlierRowNumber}`
          : `“${before.name}” is also in row ${earlierRowNumber}. If they are different items, give each a SKU`,
      );
    }
    const name = mergeText(before?.name ?? null, row.name);
    if (!name) {
      throw new RowRejection(
        `No item has the SKU “${row.sku}”, and a new item needs a name`,
      );
    }
    const category = resolveCategory(row, before);
    const after: CatalogueItem = {
      id: before?.id ?? createId(),
      name,
      sku: before?.sku ?? row.sku ?? generateSku(name, usedSkus),
      categoryId: category.id,
      categoryName: category.name,
      depositAmount: row.depositAmount ?? before?.depositAmount ?? 0,
      bufferMinutes: row.bufferMinutes ?? before?.bufferMinutes ?? 0,
      active: row.active ?? before?.active ?? true,
      stock: mergeEntries(before?.stock, row.stock, isSameLocation),
      priceTiers: mergeEntries(before?.priceTiers, row.priceTiers, isSameRate),
    };
    rowNumberByItemId.set(after.id, row.rowNumber);
    itemBySku.set(getKey(after.sku), after);
    const change = {rowNumber: row.rowNumber, before, after};
    if (!before) {
      return {...change, outcome: 'created'};
    }
    return {
      ...change,
      outcome: hasItemChanged(change) ? 'updated' : 'unchanged',
    };
  }

  const skuRows = convertRows(rows, rowErrors, row =>
    row.sku ? planRow(row, itemBySku.get(getKey(row.sku))) : undefined,
  );
  const itemsByName = groupBy([...itemBySku.values()], item =>
    getNameKey(item.name),
  );
  const nameRows = convertRows(
    rows.filter(row => !row.sku),
    rowErrors,
    row => {
      const nameKey = getNameKey(row.name ?? '');
      const [match, otherMatch] = itemsByName.get(nameKey) ?? [];
      if (otherMatch) {
        throw new RowRejection(
          `Several items are named “${row.name}”. Add the SKU of the one you mean`,
        );
      }
      const plannedRow = planRow(
        {...row, name: match?.name ?? row.name},
        match,
      );
      itemsByName.set(nameKey, [plannedRow.after]);
      return plannedRow;
    },
  );
  return [...skuRows, ...nameRows];
}
