import type {Page} from '@dueback/domain/api/pagination';
import type {
  ListPreview,
  ShortageListQuery,
  ShortOrder,
} from '@dueback/domain/api/planning';
import {
  filterOverlappingReservations,
  type Reservation,
} from '@dueback/domain/availability/availability';
import {calculateShortQty} from '@dueback/domain/availability/shortage';
import {
  explainShortage,
  getUnplannedCause,
  type NamedStock,
} from '@dueback/domain/availability/shortageCauses';
import {groupBy} from '@dueback/domain/collections';

import type {StaffContext} from '../../context';
import {authorizeLocation} from '../locations/locationService';
import {attachReservations} from '../stock/availabilityService';
import {findContendedItems} from '../stock/shortageRepository';
import {
  findOrderReferencesById,
  selectOrderReferencePage,
} from './orderReferenceRepository';

interface ShortBooking {
  stock: NamedStock;
  booking: Reservation;
  overlapping: Reservation[];
}

async function findShortBookings(
  context: StaffContext,
  {locationId, orderId}: ShortageListQuery,
  now: Date,
): Promise<ShortBooking[]> {
  const items = await findContendedItems(
    context,
    locationId,
    orderId ? [orderId] : undefined,
  );
  const stockByItem = await attachReservations(context, locationId, items);
  return items
    .flatMap(item => {
      const reservations = stockByItem.get(item.itemId)?.reservations ?? [];
      const stock = {...item, reservations};
      return reservations
        .filter(booking => calculateShortQty(stock, booking, now) > 0)
        .map(booking => ({
          stock,
          booking,
          overlapping: filterOverlappingReservations(
            reservations,
            booking,
            now,
          ),
        }));
    })
    .filter(
      ({booking, overlapping}) =>
        !orderId ||
        booking.orderId === orderId ||
        overlapping.some(
          reservation =>
            reservation.orderId === orderId &&
            getUnplannedCause(reservation, now) === 'overdue',
        ),
    );
}

/** Returns the short orders, earliest start first. */
export async function listShortOrders(
  context: StaffContext,
  query: ShortageListQuery,
): Promise<Page<ShortOrder> & ListPreview<ShortOrder>> {
  await authorizeLocation(context, query.locationId);
  const now = context.getCurrentTime();
  const bookingsByOrder = groupBy(
    await findShortBookings(context, query, now),
    ({booking}) => booking.orderId,
  );
  const orderIds = [...bookingsByOrder.keys()].filter(id => id !== null);
  const page = await selectOrderReferencePage(context, orderIds, query);
  const getBookings = ({id}: {id: string}): ShortBooking[] =>
    bookingsByOrder.get(id) ?? [];
  const orderById = await findOrderReferencesById(
    context,
    page.data
      .flatMap(getBookings)
      .flatMap(({overlapping}) => overlapping.map(({orderId}) => orderId)),
  );
  const data = page.data.map(order => ({
    ...order,
    shortages: getBookings(order).map(({stock, booking}) =>
      explainShortage(stock, booking, orderById, now),
    ),
  }));
  return {...page, data, count: orderIds.length};
}
