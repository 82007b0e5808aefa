import {
  calculateUnreservedUnits,
  type ItemStock,
  type Reservation,
} from './availability';

export interface ItemShortage {
  itemId: string;
  shortQty: number;
}

/** Returns how many more units `stock` needs to cover everything reserved during a booking. */
export function calculateMissingUnits(
  stock: ItemStock,
  reservation: Reservation,
  now: Date,
): number {
  if (reservation.state !== 'booked' || reservation.endMs <= now.getTime()) {
    return 0;
  }
  return Math.max(0, -calculateUnreservedUnits(stock, reservation, now));
}

/** Returns how many units of a booking, itself among `stock.reservations`, may be unavailable. */
export function calculateShortQty(
  stock: ItemStock,
  reservation: Reservation,
  now: Date,
): number {
  return Math.min(
    calculateMissingUnits(stock, reservation, now),
    reservation.qty,
  );
}

/** `stocks` must include the items of order `orderId`. */
export function listOrderShortages(
  orderId: string,
  stocks: Iterable<ItemStock>,
  now: Date,
): ItemShortage[] {
  return [...stocks]
    .flatMap(stock =>
      stock.reservations
        .filter(reservation => reservation.orderId === orderId)
        .map(reservation => ({
          itemId: reservation.itemId,
          shortQty: calculateShortQty(stock, reservation, now),
        })),
    )
    .filter(shortage => shortage.shortQty > 0);
}
