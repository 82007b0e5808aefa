import {ApiError} from '@dueback/domain/api/errors';
import type {ShortageConfirmation} from '@dueback/domain/api/stockChanges';
import type {ItemStock} from '@dueback/domain/availability/availability';
import {listNewlyShortOrderIds} from '@dueback/domain/availability/stockChanges';

import type {BusinessContext} from '../../context';
import {insertOrderEvent} from '../orderEvents/orderEventRepository';
import {describeShortOrders} from './describeShortOrders';
import {findReservationsByLocation} from './reservationRepository';
import {
  findStockEntriesByItem,
  lockOrCreateStockRows,
  markStockReduced,
} from './stockRepository';

interface StockChange extends ShortageConfirmation {
  itemId: string;
  locationIds: readonly string[];
}

type StockLookup = (locationId: string) => ItemStock;

async function readLockedStock(
  transaction: BusinessContext,
  {itemId, locationIds}: StockChange,
): Promise<StockLookup> {
  const entriesByItem = await findStockEntriesByItem(transaction, [itemId]);
  const entries = entriesByItem.get(itemId) ?? [];
  const reservationsByLocation = await findReservationsByLocation(
    transaction,
    locationIds,
    {itemIds: [itemId], releasedAfter: transaction.getCurrentTime()},
  );
  return locationId => ({
    units: entries.find(entry => entry.locationId === locationId)?.units ?? 0,
    reservations: reservationsByLocation.get(locationId) ?? [],
  });
}

/**
 * Returns `current` with the order reservations of `previous`. An order releases
 * units without the stock lock, and a release between the two reads would offset a removal.
 */
function restoreOrderReservations(
  previous: ItemStock,
  current: ItemStock,
): ItemStock {
  return {
    units: current.units,
    reservations: [
      ...previous.reservations.filter(({state}) => state !== 'downtime'),
      ...current.reservations.filter(({state}) => state === 'downtime'),
    ],
  };
}

/**
 * Runs `applyChange` under the locks of one item's stock rows. It throws, which
 * rolls the change back, if an order becomes short without `confirmShortage`.
 */
export async function changeStock(
  transaction: BusinessContext,
  change: StockChange,
  applyChange: (getStock: StockLookup, now: Date) => Promise<void>,
): Promise<void> {
  // Orders lock one location's rows by item id, so locking by location id cannot form a cycle.
  const locationIds = [...change.locationIds].sort();
  await lockOrCreateStockRows(transaction, change.itemId, locationIds);
  const getPreviousStock = await readLockedStock(transaction, change);
  const now = transaction.getCurrentTime();
  await applyChange(getPreviousStock, now);
  const getCurrentStock = await readLockedStock(transaction, change);

  const shortOrderIds = locationIds.flatMap(id =>
    listNewlyShortOrderIds(
      getPreviousStock(id),
      restoreOrderReservations(getPreviousStock(id), getCurrentStock(id)),
      now,
    ),
  );
  if (shortOrderIds.length > 0 && !change.confirmShortage) {
    const {message, ...details} = await describeShortOrders(
      transaction,
      shortOrderIds,
    );
    throw new ApiError('shortage_unconfirmed', message, details);
  }
  for (const locationId of locationIds) {
    if (
      getCurrentStock(locationId).units < getPreviousStock(locationId).units
    ) {
      await markStockReduced(transaction, locationId, [change.itemId], now);
    }
    await insertOrderEvent(transaction, locationId, {
      type: 'stock_changed',
      orderId: null,
    });
  }
}
