import {canAccessLocation} from '@dueback/domain/access/permissions';
import type {Item} from '@dueback/domain/api/catalogue';
import type {Location} from '@dueback/domain/api/locations';
import type {
  ChangeStockInput,
  LocationStock,
} from '@dueback/domain/api/stockChanges';
import {
  calculatePresentUnits,
  EMPTY_STOCK,
  type ItemStock,
} from '@dueback/domain/availability/availability';
import {calculateTransferableUnits} from '@dueback/domain/availability/stockChanges';
import {groupBy} from '@dueback/domain/collections';

import type {StaffContext} from '../../context';
import {runTransaction} from '../../database/transaction';
import {requireItem} from '../items/itemService';
import {findLocations} from '../locations/locationRepository';
import {assertLocationsExist} from '../locations/locationService';
import {attachReservations} from './availabilityService';
import {changeStock} from './changeStock';
import {findStockEntriesByItem, upsertStock} from './stockRepository';

/** Sets the units at each listed location. Other locations keep theirs. */
export function setStock(
  context: StaffContext,
  itemId: string,
  {stock, confirmShortage}: ChangeStockInput,
): Promise<Item> {
  return runTransaction(context, async transaction => {
    const locationIds = stock.map(entry => entry.locationId);
    await requireItem(transaction, itemId);
    await assertLocationsExist(transaction, locationIds);
    await changeStock(transaction, {itemId, locationIds, confirmShortage}, () =>
      upsertStock(
        transaction,
        stock.map(entry => ({...entry, itemId})),
      ),
    );
    return requireItem(transaction, itemId);
  });
}

/** Returns the user's locations that own units of any of `itemIds`, which must not be empty. */
export async function findStockAtUserLocations(
  context: StaffContext,
  itemIds: readonly string[],
): Promise<{location: Location; stockByItem: Map<string, ItemStock>}[]> {
  const rows = [...(await findStockEntriesByItem(context, itemIds))]
    .flatMap(([itemId, entries]) => entries.map(entry => ({...entry, itemId})))
    .filter(
      row => row.units > 0 && canAccessLocation(context.user, row.locationId),
    );
  const rowsByLocation = groupBy(rows, row => row.locationId);
  const locations = await findLocations(context, [...rowsByLocation.keys()]);
  return Promise.all(
    locations.map(async location => ({
      location,
      stockByItem: await attachReservations(
        context,
        location.id,
        rowsByLocation.get(location.id) ?? [],
      ),
    })),
  );
}

export async function listLocationStock(
  context: StaffContext,
  itemId: string,
): Promise<{data: LocationStock[]}> {
  const [stocks] = await Promise.all([
    findStockAtUserLocations(context, [itemId]),
    requireItem(context, itemId),
  ]);
  const now = context.getCurrentTime();
  const data = stocks.map(({location, stockByItem}) => {
    const stock = stockByItem.get(itemId) ?? EMPTY_STOCK;
    return {
      locationId: location.id,
      locationName: location.name,
      presentUnits: calculatePresentUnits(stock, now),
      transferableUnits: calculateTransferableUnits(stock, now),
    };
  });
  return {data};
}
