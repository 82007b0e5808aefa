import type {ItemStock} from '@dueback/domain/availability/availability';
import {groupBy} from '@dueback/domain/collections';
import {
  deriveDowntimeReservation,
  deriveOrderReservations,
  listNewDowntimeReturns,
} from '@dueback/domain/orders/reservations';

import type {MemoryStore} from './store';

/** Derives each item's reservations from the stored orders. */
export function getStockByItem(
  store: MemoryStore,
  locationId: string,
): Map<string, ItemStock> {
  const reservations = [...store.ordersById.values()]
    .filter(order => order.locationId === locationId)
    .flatMap(order => [
      ...deriveOrderReservations(order),
      ...listNewDowntimeReturns(null, order).map(deriveDowntimeReservation),
    ]);
  const reservationsByItem = groupBy(reservations, ({itemId}) => itemId);
  return new Map(
    store.items.map(({id, stock}) => [
      id,
      {
        units: stock.find(entry => entry.locationId === locationId)?.units ?? 0,
        reservations: reservationsByItem.get(id) ?? [],
      },
    ]),
  );
}
