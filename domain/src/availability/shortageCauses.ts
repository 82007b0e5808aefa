import type {
  ExplainedShortage,
  OrderReference,
  ShortageCause,
} from '../api/planning';
import {getEpochMs} from '../time/zones';
import {
  filterOverlappingReservations,
  type ItemStock,
  type Reservation,
} from './availability';
import {calculateMissingUnits, calculateShortQty} from './shortage';

export interface NamedStock extends ItemStock {
  itemName: string;
  /** The last time that `units` was lowered. */
  reducedAt: Date | null;
}

/** Returns why `reservation` can block units that were free when others were booked, or null. */
export function getUnplannedCause(
  {state, endMs}: Reservation,
  now: Date,
): ShortageCause | null {
  switch (state) {
    case 'out':
      return endMs <= now.getTime() ? 'overdue' : null;
    case 'downtime':
      return 'out_of_service';
    case 'returned':
      return 'buffer';
    case 'booked':
      return null;
  }
}

/** `orderById` must hold the orders whose reservations overlap `booking`. */
export function explainShortage(
  stock: NamedStock,
  booking: Reservation,
  orderById: ReadonlyMap<string | null, OrderReference>,
  now: Date,
): ExplainedShortage {
  const overlappingReservations = filterOverlappingReservations(
    stock.reservations,
    booking,
    now,
  );
  const filterByCause = (cause: ShortageCause | null): Reservation[] =>
    overlappingReservations.filter(
      reservation => getUnplannedCause(reservation, now) === cause,
    );
  const listOrders = (reservations: Reservation[]): OrderReference[] => [
    ...new Set(
      reservations.flatMap(({orderId}) => orderById.get(orderId) ?? []),
    ),
  ];

  const causes = new Set(
    overlappingReservations.flatMap(
      reservation => getUnplannedCause(reservation, now) ?? [],
    ),
  );
  const plannedReservations = filterByCause(null);
  // Planned reservations exceed the units only after a paid online order or a reduction, whichever came last.
  if (
    calculateMissingUnits(
      {...stock, reservations: plannedReservations},
      booking,
      now,
    ) > 0
  ) {
    const isOversold = listOrders(plannedReservations).some(
      ({channel, confirmedAt}) =>
        channel === 'online' &&
        getEpochMs(confirmedAt ?? 0) > getEpochMs(stock.reducedAt ?? 0),
    );
    causes.add(isOversold ? 'oversold_online' : 'stock_reduced');
  }
  return {
    itemId: booking.itemId,
    itemName: stock.itemName,
    shortQty: calculateShortQty(stock, booking, now),
    causes: [...causes].sort(),
    overdueOrders: listOrders(filterByCause('overdue')),
  };
}
