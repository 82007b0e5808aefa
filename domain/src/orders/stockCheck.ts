/**
 * The one stock check behind payment, confirmation, edit, extension, swap and
 * handover. It compares an order before and after a change and checks only
 * what the change adds, so an order that is already short can still shrink.
 */
import {ApiError} from '../api/errors';
import {
  calculateAvailableUnits,
  calculatePresentUnits,
  EMPTY_STOCK,
  type Interval,
  type ItemStock,
  type Reservation,
} from '../availability/availability';
import {groupBy, sumBy} from '../collections';
import {MINUTE_MS} from '../time/constants';
import {formatDateTime} from '../time/format';
import {getEpochMs, truncateToMinute} from '../time/zones';
import type {OrderContext} from './context';
import {
  deriveBufferReservations,
  deriveDowntimeReservation,
  deriveRentalReservations,
  listNewDowntimeReturns,
} from './reservations';
import type {OrderRecord} from './types';

/**
 * - `period`: the units must be free throughout the interval
 * - `extension`: the same, for time added after the previous end
 * - `presence`: the units must be in the store now, whoever else has booked them
 */
type DemandType = 'period' | 'extension' | 'presence';

export interface StockDemand extends Interval {
  type: DemandType;
  itemId: string;
  qty: number;
}

/** The units of one item that an order occupies; `endMs` includes the buffer. */
type Occupancy = Omit<StockDemand, 'type'>;

/** Unlike `getReleaseMs`, this ignores lateness: overdue time was never checked against other bookings. */
function getOccupancyEndMs(reservation: Reservation, now: Date): number {
  const isPastDue = reservation.endMs <= now.getTime();
  return (
    reservation.endMs + (isPastDue ? 0 : reservation.bufferMinutes * MINUTE_MS)
  );
}

function listOccupancies(
  reservations: readonly Reservation[],
  now: Date,
): Occupancy[] {
  return [...groupBy(reservations, ({itemId}) => itemId)].map(
    ([itemId, group]) => ({
      itemId,
      qty: sumBy(group, ({qty}) => qty),
      startMs: Math.min(...group.map(({startMs}) => startMs)),
      endMs: Math.max(
        ...group.map(reservation => getOccupancyEndMs(reservation, now)),
      ),
    }),
  );
}

function listAddedDemands(
  heldOccupancy: Occupancy | undefined,
  requiredOccupancy: Occupancy,
): StockDemand[] {
  const isCoveredInPart =
    heldOccupancy &&
    heldOccupancy.qty >= requiredOccupancy.qty &&
    heldOccupancy.startMs < requiredOccupancy.endMs &&
    requiredOccupancy.startMs < heldOccupancy.endMs;
  if (!isCoveredInPart) {
    return [{...requiredOccupancy, type: 'period'}];
  }
  const demands: StockDemand[] = [];
  if (requiredOccupancy.startMs < heldOccupancy.startMs) {
    demands.push({
      ...requiredOccupancy,
      type: 'period',
      endMs: heldOccupancy.startMs,
    });
  }
  if (requiredOccupancy.endMs > heldOccupancy.endMs) {
    demands.push({
      ...requiredOccupancy,
      type: 'extension',
      startMs: heldOccupancy.endMs,
    });
  }
  return demands;
}

/** Returns the stock that `current` needs beyond what `previous` held. */
export function listStockDemands(
  previous: OrderRecord | null,
  current: OrderRecord,
  now: Date,
): StockDemand[] {
  const replacementItemIds = current.returns
    .slice(previous?.returns.length ?? 0)
    .map(unitReturn => unitReturn.replacementItemId);
  // A swap hands out other physical units even when the item and the quantity stay the same.
  const heldOccupancies = listOccupancies(
    previous ? deriveRentalReservations(previous) : [],
    now,
  ).filter(({itemId}) => !replacementItemIds.includes(itemId));
  const isHandover =
    previous?.status === 'confirmed' && current.status === 'out';

  return listOccupancies(deriveRentalReservations(current), now).flatMap(
    requiredOccupancy => {
      const heldOccupancy = heldOccupancies.find(
        ({itemId}) => itemId === requiredOccupancy.itemId,
      );
      const presenceDemand: StockDemand = {
        ...requiredOccupancy,
        type: 'presence',
        startMs: now.getTime(),
        endMs: now.getTime(),
      };
      return [
        ...(isHandover ? [presenceDemand] : []),
        ...listAddedDemands(heldOccupancy, requiredOccupancy),
      ];
    },
  );
}

function calculateUnitsForDemand(
  stock: ItemStock,
  demand: StockDemand,
  now: Date,
): number {
  return demand.type === 'presence'
    ? calculatePresentUnits(stock, now)
    : calculateAvailableUnits(stock, demand, now);
}

/** Returns the first instant of `demand` at which its units are not all free. */
function findConflictStartMs(
  stock: ItemStock,
  demand: StockDemand,
  now: Date,
): number {
  const candidates = stock.reservations
    .map(({startMs}) => Math.max(startMs, demand.startMs))
    .concat(demand.startMs)
    .filter(
      startMs =>
        calculateAvailableUnits(stock, {startMs, endMs: startMs}, now) <
        demand.qty,
    );
  return Math.min(...candidates);
}

function createRefusal(
  order: OrderRecord,
  stock: ItemStock,
  demand: StockDemand,
  context: OrderContext,
): ApiError {
  const {itemId} = demand;
  const itemName = order.lines.find(line => line.itemId === itemId)?.name;
  const availableUnits = calculateUnitsForDemand(stock, demand, context.now);
  const details = {itemId, availableUnits};
  const scope =
    demand.type === 'presence' ? 'in the store now' : 'left for these dates';
  const message = `Only ${availableUnits} of ${itemName} ${scope}.`;
  if (demand.type !== 'extension') {
    return new ApiError('insufficient_availability', message, details);
  }
  const latestEnd = truncateToMinute(
    calculateLatestEndMs(order, stock, demand, context.now),
  );
  return new ApiError(
    'insufficient_availability',
    `${message} It can stay out until ${formatDateTime(latestEnd, context.location.timezone)}.`,
    {...details, latestEndAt: latestEnd.toISOString()},
  );
}

/** Returns the latest `endAt` that an unmet extension allows; -Infinity for other demands. */
function calculateLatestEndMs(
  order: OrderRecord,
  stock: ItemStock,
  demand: StockDemand,
  now: Date,
): number {
  if (demand.type !== 'extension') {
    return -Infinity;
  }
  const bufferMs = demand.endMs - getEpochMs(order.endAt);
  return findConflictStartMs(stock, demand, now) - bufferMs;
}

/**
 * Throws `insufficient_availability` for the most restrictive unmet demand.
 * `stockByItem` is the stored stock before the change, for the demanded items.
 */
export function assertStockAvailable(
  previous: OrderRecord | null,
  current: OrderRecord,
  stockByItem: ReadonlyMap<string, ItemStock>,
  context: OrderContext,
): void {
  const ownReservations = [
    ...deriveBufferReservations(current),
    ...listNewDowntimeReturns(previous, current).map(deriveDowntimeReservation),
  ];
  let refusal:
    {stock: ItemStock; demand: StockDemand; latestEndMs: number} | undefined;

  for (const demand of listStockDemands(previous, current, context.now)) {
    const {units, reservations} = stockByItem.get(demand.itemId) ?? EMPTY_STOCK;
    const stock = {
      units,
      reservations: [
        ...reservations.filter(({orderId}) => orderId !== current.id),
        ...ownReservations.filter(({itemId}) => itemId === demand.itemId),
      ],
    };
    if (calculateUnitsForDemand(stock, demand, context.now) >= demand.qty) {
      continue;
    }
    const latestEndMs = calculateLatestEndMs(
      current,
      stock,
      demand,
      context.now,
    );
    if (!refusal || latestEndMs < refusal.latestEndMs) {
      refusal = {stock, demand, latestEndMs};
    }
  }
  if (refusal) {
    throw createRefusal(current, refusal.stock, refusal.demand, context);
  }
}
