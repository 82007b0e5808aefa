import {listNewlyShortOrderIds} from '@dueback/domain/availability/stockChanges';
import {groupBy} from '@dueback/domain/collections';

import {describeShortOrders} from '../../stock/describeShortOrders';
import {findReservationsByItem} from '../../stock/reservationRepository';
import type {StockReduction} from './itemChanges';
import type {ImportScope} from './itemImportRepository';

/** Returns text that names the orders which `reductions` leave short, or null when there are none. */
export async function findShortageWarning(
  scope: ImportScope,
  reductions: readonly StockReduction[],
): Promise<string | null> {
  const now = scope.getCurrentTime();
  const orderIds: string[] = [];
  for (const [locationId, group] of groupBy(
    reductions,
    reduction => reduction.locationId,
  )) {
    const reservationsByItem = await findReservationsByItem(scope, {
      locationId,
      releasedAfter: now,
    });
    for (const {itemId, previousUnits, units} of group) {
      const reservations = reservationsByItem.get(itemId) ?? [];
      orderIds.push(
        ...listNewlyShortOrderIds(
          {units: previousUnits, reservations},
          {units, reservations},
          now,
        ),
      );
    }
  }
  if (orderIds.length === 0) {
    return null;
  }
  const {message} = await describeShortOrders(scope, orderIds);
  return message;
}
