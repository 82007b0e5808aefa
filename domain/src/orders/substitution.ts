import {ApiError, requireFound} from '../api/errors';
import type {SubstitutionInput} from '../api/planning';
import type {ItemShortage} from '../availability/shortage';
import {groupBy, sumBy} from '../collections';
import type {OrderContext} from './context';
import {appendHistory} from './history';
import {describeLines, type RentableItem, requireRentableItem} from './lines';
import {assertActionAllowed} from './status';
import {assertLineCountWithinLimit, splitLine} from './swap';
import type {OrderLine, OrderRecord} from './types';

/** An edit identifies lines by item, so a confirmed order has one line per item. */
function mergeLinesByItem(lines: readonly OrderLine[]): OrderLine[] {
  return [...groupBy(lines, line => line.itemId).values()].map(group =>
    group.reduce((merged, line) => ({
      ...merged,
      qty: merged.qty + line.qty,
      price: merged.price + line.price,
    })),
  );
}

/** Replaces units that a confirmed order is short of with another item. The total and the deposit stay the same. */
export function substituteUnits(
  order: OrderRecord,
  {itemId, replacementItemId, qty}: SubstitutionInput,
  {
    items,
    shortages,
  }: {items: readonly RentableItem[]; shortages: readonly ItemShortage[]},
  context: OrderContext,
): OrderRecord {
  assertActionAllowed(order, 'edit');
  const shortQty = sumBy(shortages, shortage =>
    shortage.itemId === itemId ? shortage.shortQty : 0,
  );
  if (qty > shortQty) {
    throw new ApiError(
      'conflict',
      `Order #${order.number} is no longer short of that many.`,
    );
  }
  const line = requireFound(
    order.lines.find(candidate => candidate.itemId === itemId),
    'Order line',
  );
  const replacement = requireRentableItem(items, replacementItemId);
  const lines = mergeLinesByItem([
    ...order.lines.filter(candidate => candidate !== line),
    ...splitLine(line, qty, replacement, context),
  ]);
  assertLineCountWithinLimit(lines);
  const detail = `${describeLines([{...line, qty}])} replaced with ${replacement.name}`;
  return appendHistory({...order, lines}, {type: 'edited', detail}, context);
}
