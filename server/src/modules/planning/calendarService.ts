import {requireFound} from '@dueback/domain/api/errors';
import type {Page} from '@dueback/domain/api/pagination';
import type {
  CalendarCell,
  CalendarCellQuery,
  CalendarQuery,
  CalendarRow,
} from '@dueback/domain/api/planning';
import {
  calculateAvailableUnits,
  EMPTY_STOCK,
  filterOverlappingReservations,
  getOccupiedInterval,
  UNBOUNDED_END_MS,
} from '@dueback/domain/availability/availability';
import {
  calculateSlotUnits,
  listCalendarSlots,
} from '@dueback/domain/availability/calendar';
import {assertValidRentalPeriod} from '@dueback/domain/orders/lines';

import type {StaffContext} from '../../context';
import {selectItemPage} from '../items/itemRepository';
import {requireLocation} from '../locations/locationService';
import {attachReservations} from '../stock/availabilityService';
import {findStockedItems} from '../stock/stockRepository';
import {findOrderReferencesById} from './orderReferenceRepository';

export async function listCalendarRows(
  context: StaffContext,
  {view, date, ...filter}: CalendarQuery,
): Promise<Page<CalendarRow>> {
  const location = await requireLocation(context, filter.locationId);
  const page = await selectItemPage(context, {
    ...filter,
    includeInactive: false,
  });
  const stockByItem = await attachReservations(
    context,
    location.id,
    page.data.map(item => ({
      itemId: item.id,
      units: item.stock[0]?.units ?? 0,
    })),
  );
  const now = context.getCurrentTime();
  const slots = listCalendarSlots(view, date, location.timezone);
  const data = page.data.map(({id, name, bufferMinutes}) => {
    const stock = stockByItem.get(id) ?? EMPTY_STOCK;
    return {
      id,
      name,
      units: stock.units,
      availableUnits: slots.map(slot =>
        calculateSlotUnits(stock, bufferMinutes, slot, now),
      ),
    };
  });
  return {...page, data};
}

/** Returns one item's count for a period, with the reservations that lower it. */
export async function getCalendarCell(
  context: StaffContext,
  {locationId, itemId, from, to}: CalendarCellQuery,
): Promise<CalendarCell> {
  const period = {startAt: from, endAt: to};
  assertValidRentalPeriod(period, 'to');
  await requireLocation(context, locationId);
  const items = await findStockedItems(context, locationId, itemId);
  const {bufferMinutes} = requireFound(items[0], 'Item');
  const stockByItem = await attachReservations(context, locationId, items);
  const stock = stockByItem.get(itemId) ?? EMPTY_STOCK;
  const now = context.getCurrentTime();
  const interval = getOccupiedInterval(period, bufferMinutes);
  const reservations = filterOverlappingReservations(
    stock.reservations,
    interval,
    now,
  ).sort((left, right) => left.startMs - right.startMs);
  const orderById = await findOrderReferencesById(
    context,
    reservations.map(({orderId}) => orderId),
  );
  return {
    availableUnits: calculateAvailableUnits(stock, interval, now),
    entries: reservations.map(({state, qty, startMs, endMs, orderId}) => ({
      state,
      qty,
      startAt: new Date(startMs).toISOString(),
      endAt: endMs === UNBOUNDED_END_MS ? null : new Date(endMs).toISOString(),
      order: orderById.get(orderId) ?? null,
    })),
  };
}
