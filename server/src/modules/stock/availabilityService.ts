import type {
  AvailabilityQuery,
  ItemAvailability,
} from '@dueback/domain/api/catalogue';
import {requireFound} from '@dueback/domain/api/errors';
import {
  calculateAvailableUnits,
  getOccupiedInterval,
  type ItemStock,
} from '@dueback/domain/availability/availability';
import {MAX_PAGE_SIZE} from '@dueback/domain/limits';
import {assertValidRentalPeriod} from '@dueback/domain/orders/lines';
import type {RentalPeriod} from '@dueback/domain/time/rentalPeriod';
import {max as findLatestDate} from 'date-fns/max';

import type {BusinessContext} from '../../context';
import {requireLocation} from '../locations/locationService';
import {
  findBookedItemUnits,
  findReservationsByItem,
} from './reservationRepository';
import {
  findStockedItems,
  lockStockRows,
  type StockedItem,
} from './stockRepository';

export async function attachReservations(
  context: BusinessContext,
  locationId: string,
  rows: readonly {itemId: string; units: number}[],
): Promise<Map<string, ItemStock>> {
  if (rows.length === 0) {
    return new Map();
  }
  const reservationsByItem = await findReservationsByItem(context, {
    locationId,
    itemIds: rows.map(row => row.itemId),
    releasedAfter: context.getCurrentTime(),
  });
  return new Map(
    rows.map(({itemId, units}) => [
      itemId,
      {units, reservations: reservationsByItem.get(itemId) ?? []},
    ]),
  );
}

/** Locks the items' stock, then reads their reservations. An item without a stock row is absent. */
export async function lockItemStock(
  transaction: BusinessContext,
  locationId: string,
  itemIds: readonly string[],
): Promise<Map<string, ItemStock>> {
  return attachReservations(
    transaction,
    locationId,
    await lockStockRows(transaction, locationId, itemIds),
  );
}

/** Returns the stock of every item that the orders, all at `locationId`, have booked. */
export async function findBookedItemStock(
  context: BusinessContext,
  locationId: string,
  orderIds: readonly string[],
): Promise<ItemStock[]> {
  const rows =
    orderIds.length > 0 ? await findBookedItemUnits(context, orderIds) : [];
  return [...(await attachReservations(context, locationId, rows)).values()];
}

/** Returns one entry for each of `items`, in the same order. */
export async function calculateItemAvailability(
  context: BusinessContext,
  locationId: string,
  items: readonly StockedItem[],
  period: RentalPeriod,
): Promise<ItemAvailability[]> {
  if (items.length === 0) {
    return [];
  }
  const now = context.getCurrentTime();
  const maxBufferMinutes = items.reduce(
    (max, item) => Math.max(max, item.bufferMinutes),
    0,
  );
  const reservationsByItem = await findReservationsByItem(context, {
    locationId,
    // For more than a page of items, reading the whole location is faster than a long IN list.
    itemIds:
      items.length > MAX_PAGE_SIZE ? undefined : items.map(item => item.itemId),
    releasedAfter: findLatestDate([period.startAt, now]),
    startedBy: findLatestDate([
      getOccupiedInterval(period, maxBufferMinutes).endMs,
      now,
    ]),
  });
  return items.map(({itemId, units, bufferMinutes}) => ({
    itemId,
    availableUnits: calculateAvailableUnits(
      {units, reservations: reservationsByItem.get(itemId) ?? []},
      getOccupiedInterval(period, bufferMinutes),
      now,
    ),
  }));
}

export async function listAvailability(
  context: BusinessContext,
  {locationId, from, to, itemId}: AvailabilityQuery,
): Promise<{data: ItemAvailability[]}> {
  const period = {startAt: from, endAt: to};
  assertValidRentalPeriod(period, 'to');
  await requireLocation(context, locationId);
  const items = await findStockedItems(context, locationId, itemId);
  if (itemId) {
    requireFound(items[0], 'Item');
  }
  return {
    data: await calculateItemAvailability(context, locationId, items, period),
  };
}
