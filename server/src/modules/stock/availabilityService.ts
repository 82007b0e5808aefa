import type {
  AvailabilityQuery,
  ItemAvailability,
} from '@dueback/domain/api/catalogue';
import {requireFound} from '@dueback/domain/api/errors';
import {
  addBuffer,
  calculateAvailableUnits,
  getOccupiedInterval,
  type ItemStock,
  type Reservation,
} from '@dueback/domain/availability/availability';
import {assertValidRentalPeriod} from '@dueback/domain/orders/lines';
import type {RentalPeriod} from '@dueback/domain/time/rentalPeriod';
import {max as findLatestDate} from 'date-fns/max';

import type {BusinessContext} from '../../context';
import {authorizeLocation} from '../locations/locationService';
import {findReservationsByItem} from './reservationRepository';
import {
  findStockedItems,
  getMaxBufferMinutes,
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

interface AvailabilityRequest {
  locationId: string;
  period: RentalPeriod;
  now: Date;
}

/** Returns the reservations that can overlap the period with a buffer of up to `maxBufferMinutes`. */
function findCompetingReservations(
  context: BusinessContext,
  {locationId, period, now}: AvailabilityRequest,
  maxBufferMinutes: number,
  itemIds?: readonly string[],
): Promise<Map<string, Reservation[]>> {
  return findReservationsByItem(context, {
    locationId,
    itemIds,
    releasedAfter: findLatestDate([period.startAt, now]),
    startedBy: findLatestDate([
      getOccupiedInterval(period, maxBufferMinutes).endMs,
      now,
    ]),
  });
}

/** Returns one entry for each of `items`, in the same order. */
export function countAvailableUnits(
  items: readonly StockedItem[],
  reservationsByItem: ReadonlyMap<string, Reservation[]>,
  {period, now}: AvailabilityRequest,
): ItemAvailability[] {
  const interval = getOccupiedInterval(period, 0);
  return items.map(({itemId, units, bufferMinutes}) => ({
    itemId,
    availableUnits: calculateAvailableUnits(
      {units, reservations: reservationsByItem.get(itemId) ?? []},
      addBuffer(interval, bufferMinutes),
      now,
    ),
  }));
}

/** Returns the reservations that `countAvailableUnits` needs for `items`. */
export async function findItemReservations(
  context: BusinessContext,
  request: AvailabilityRequest,
  items: readonly Omit<StockedItem, 'units'>[],
): Promise<Map<string, Reservation[]>> {
  if (items.length === 0) {
    return new Map();
  }
  return findCompetingReservations(
    context,
    request,
    Math.max(...items.map(item => item.bufferMinutes)),
    items.map(item => item.itemId),
  );
}

export async function calculateItemAvailability(
  context: BusinessContext,
  locationId: string,
  items: readonly StockedItem[],
  period: RentalPeriod,
): Promise<ItemAvailability[]> {
  const request = {locationId, period, now: context.getCurrentTime()};
  const reservationsByItem = await findItemReservations(
    context,
    request,
    items,
  );
  return countAvailableUnits(items, reservationsByItem, request);
}

/** Reads the stock and the reservations of the whole location concurrently. */
async function calculateLocationAvailability(
  context: BusinessContext,
  locationId: string,
  period: RentalPeriod,
): Promise<ItemAvailability[]> {
  const request = {locationId, period, now: context.getCurrentTime()};
  const [items, reservationsByItem] = await Promise.all([
    findStockedItems(context, locationId),
    getMaxBufferMinutes(context).then(maxBufferMinutes =>
      findCompetingReservations(context, request, maxBufferMinutes),
    ),
  ]);
  return countAvailableUnits(items, reservationsByItem, request);
}

export async function listAvailability(
  context: BusinessContext,
  {locationId, from, to, itemId}: AvailabilityQuery,
): Promise<{data: ItemAvailability[]}> {
  const period = {startAt: from, endAt: to};
  assertValidRentalPeriod(period, 'to');
  await authorizeLocation(context, locationId);
  if (!itemId) {
    return {
      data: await calculateLocationAvailability(context, locationId, period),
    };
  }
  const items = await findStockedItems(context, locationId, itemId);
  requireFound(items[0], 'Item');
  return {
    data: await calculateItemAvailability(context, locationId, items, period),
  };
}
