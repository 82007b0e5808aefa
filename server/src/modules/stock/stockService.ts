import type {Item, SetStockInput} from '@dueback/domain/api/catalogue';

import type {StaffContext} from '../../context';
import {runTransaction} from '../../database/transaction';
import {requireItem} from '../items/itemService';
import {assertLocationsExist} from '../locations/locationService';
import {upsertStock} from './stockRepository';

/** Sets the units at each listed location. Other locations keep theirs. */
export function setStock(
  context: StaffContext,
  itemId: string,
  {stock}: SetStockInput,
): Promise<Item> {
  return runTransaction(context, async transaction => {
    await requireItem(transaction, itemId);
    await assertLocationsExist(
      transaction,
      stock.map(entry => entry.locationId),
    );
    await upsertStock(
      transaction,
      stock.map(entry => ({...entry, itemId})),
    );
    return requireItem(transaction, itemId);
  });
}
