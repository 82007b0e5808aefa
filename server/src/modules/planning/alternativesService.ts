import type {
  AlternativesQuery,
  ItemAlternatives,
} from '@dueback/domain/api/planning';
import {
  calculateAvailableUnits,
  EMPTY_STOCK,
  getOccupiedInterval,
} from '@dueback/domain/availability/availability';
import {findNextFreeStart} from '@dueback/domain/availability/nextFree';
import {assertValidRentalPeriod} from '@dueback/domain/orders/lines';

import type {StaffContext} from '../../context';
import {findRentableItems} from '../items/itemRepository';
import {requireLocation} from '../locations/locationService';
import {findStockAtUserLocations} from '../stock/stockService';

/** Returns when and where each sold-out item can be rented instead. */
export async function listAlternatives(
  context: StaffContext,
  {locationId, from, to, itemIds}: AlternativesQuery,
): Promise<{data: ItemAlternatives[]}> {
  const period = {startAt: from, endAt: to};
  assertValidRentalPeriod(period, 'to');
  const {timezone} = await requireLocation(context, locationId);
  const [items, stocks] = await Promise.all([
    findRentableItems(context, locationId, itemIds),
    findStockAtUserLocations(context, itemIds),
  ]);
  const now = context.getCurrentTime();
  const localStock = stocks.find(({location}) => location.id === locationId);
  const otherStocks = stocks.filter(
    ({location}) => location.active && location.id !== locationId,
  );

  const data = items.map(({itemId, bufferMinutes}) => ({
    itemId,
    nextFreeAt: findNextFreeStart(
      localStock?.stockByItem.get(itemId) ?? EMPTY_STOCK,
      {...period, bufferMinutes, timezone},
      now,
    ),
    otherLocations: otherStocks
      .map(({location, stockByItem}) => ({
        locationId: location.id,
        locationName: location.name,
        availableUnits: calculateAvailableUnits(
          stockByItem.get(itemId) ?? EMPTY_STOCK,
          getOccupiedInterval(period, bufferMinutes),
          now,
        ),
      }))
      .filter(({availableUnits}) => availableUnits > 0)
      .sort((left, right) => right.availableUnits - left.availableUnits),
  }));
  return {data};
}
