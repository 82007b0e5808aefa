import type {CreateStockedItemInput, Item} from '@dueback/domain/api/catalogue';

import type {BusinessContext} from '../../context';
import {claimIdempotencyKey} from '../../database/idempotency';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {assertLocationsExist} from '../locations/locationService';
import {upsertStock} from '../stock/stockRepository';
import {createItem, requireItem} from './itemService';
import {replacePriceTiers} from './priceTierRepository';

/** Stores an item with its stock and tiers atomically. A repeated `Idempotency-Key` returns the first item. */
export function createStockedItem(
  context: BusinessContext,
  {stock, priceTiers, ...fields}: CreateStockedItemInput,
): Promise<Item> {
  return runTransaction(context, async transaction => {
    const itemId = createId();
    const existingItemId = await claimIdempotencyKey(transaction, itemId);
    if (existingItemId) {
      return requireItem(transaction, existingItemId);
    }
    await assertLocationsExist(
      transaction,
      [...stock, ...priceTiers].flatMap(entry => entry.locationId ?? []),
    );
    const item = await createItem(transaction, fields, itemId);
    await upsertStock(
      transaction,
      stock.map(entry => ({...entry, itemId})),
    );
    await replacePriceTiers(transaction, itemId, priceTiers);
    return {...item, stock, priceTiers};
  });
}
