import type {PriceTier} from '@dueback/domain/pricing/unitPrice';

import type {PlannedRow} from '../importPlan';
import type {CatalogueItem} from './catalogueRepository';

export const UPDATABLE_ITEM_FIELDS = [
  'name',
  'categoryId',
  'depositAmount',
  'bufferMinutes',
  'active',
] as const;

type ItemChange = Pick<PlannedRow<CatalogueItem>, 'before' | 'after'>;
type StockEntry = CatalogueItem['stock'][number];

export function isSameLocation(left: StockEntry, right: StockEntry): boolean {
  return left.locationId === right.locationId;
}

export function isSameRate(left: PriceTier, right: PriceTier): boolean {
  return left.locationId === right.locationId && left.unit === right.unit;
}

export function listChangedStock({
  before,
  after,
}: ItemChange): (StockEntry & {itemId: string})[] {
  return after.stock
    .filter(
      entry =>
        entry.units !==
        (before?.stock.find(stored => isSameLocation(stored, entry))?.units ??
          0),
    )
    .map(entry => ({...entry, itemId: after.id}));
}

export interface StockReduction extends StockEntry {
  itemId: string;
  previousUnits: number;
}

export function listReducedStock(change: ItemChange): StockReduction[] {
  return listChangedStock(change)
    .map(entry => ({
      ...entry,
      previousUnits:
        change.before?.stock.find(stored => isSameLocation(stored, entry))
          ?.units ?? 0,
    }))
    .filter(({units, previousUnits}) => units < previousUnits);
}

export function listChangedTiers({
  before,
  after,
}: ItemChange): (PriceTier & {itemId: string})[] {
  return after.priceTiers
    .filter(
      tier =>
        tier.amount !==
        before?.priceTiers.find(stored => isSameRate(stored, tier))?.amount,
    )
    .map(tier => ({...tier, itemId: after.id}));
}

export function hasItemChanged(change: ItemChange): boolean {
  return (
    UPDATABLE_ITEM_FIELDS.some(
      field => change.before?.[field] !== change.after[field],
    ) ||
    listChangedStock(change).length > 0 ||
    listChangedTiers(change).length > 0
  );
}
