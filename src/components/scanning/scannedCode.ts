import type {Item} from '@dueback/domain/api/catalogue';
import {foldText} from '@dueback/domain/text';

/** Returns the order number in the text of a receipt's barcode, or null for any other `code`. */
export function parseReceiptBarcode(code: string): string | null {
  return /^#(\d+)$/.exec(code.trim())?.[1] ?? null;
}

/** Matches the whole SKU, ignoring case and accents as the database's unique index does. */
export function findItemBySku(
  items: readonly Item[],
  code: string,
): Item | undefined {
  const sku = foldText(code.trim());
  return items.find(item => foldText(item.sku) === sku);
}
