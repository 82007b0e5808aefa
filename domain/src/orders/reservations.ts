import {type Reservation, UNBOUNDED_END_MS} from '../availability/availability';
import {getEpochMs} from '../time/zones';
import {getOutstandingQty} from './lines';
import {findPendingPaymentTender} from './status';
import type {OrderRecord, UnitReturn} from './types';

/** Returns the start of the rental, or the handover when that came first. */
export function getEffectiveStartMs(order: OrderRecord): number {
  return Math.min(
    getEpochMs(order.startAt),
    getEpochMs(order.handedOverAt ?? order.startAt),
  );
}

function isHoldingStock(order: OrderRecord): boolean {
  return order.status === 'draft'
    ? findPendingPaymentTender(order) !== undefined
    : order.status === 'confirmed' || order.status === 'out';
}

/** Returns the reservations for the units that the customer has or will get. */
export function deriveRentalReservations(order: OrderRecord): Reservation[] {
  if (!isHoldingStock(order)) {
    return [];
  }
  return order.lines
    .filter(line => getOutstandingQty(line) > 0)
    .map(line => ({
      itemId: line.itemId,
      orderId: order.id,
      state: order.status === 'out' ? 'out' : 'booked',
      qty: getOutstandingQty(line),
      startMs: getEffectiveStartMs(order),
      endMs: getEpochMs(order.endAt),
      bufferMinutes: line.bufferMinutes,
    }));
}

/** Returns the reservations for units that came back in good condition and have a buffer. */
export function deriveBufferReservations(order: OrderRecord): Reservation[] {
  return order.returns
    .filter(
      unitReturn =>
        unitReturn.condition === 'ok' && unitReturn.bufferMinutes > 0,
    )
    .map(unitReturn => ({
      itemId: unitReturn.itemId,
      orderId: order.id,
      state: 'returned',
      qty: unitReturn.qty,
      startMs: getEpochMs(unitReturn.returnedAt),
      endMs: getEpochMs(unitReturn.returnedAt),
      bufferMinutes: unitReturn.bufferMinutes,
    }));
}

/** Returns every reservation that belongs to `order`. Downtime belongs to no order. */
export function deriveOrderReservations(order: OrderRecord): Reservation[] {
  return [
    ...deriveRentalReservations(order),
    ...deriveBufferReservations(order),
  ];
}

/** Returns the damaged and missing returns that `current` has and `previous` lacks. */
export function listNewDowntimeReturns(
  previous: OrderRecord | null,
  current: OrderRecord,
): UnitReturn[] {
  return current.returns
    .slice(previous?.returns.length ?? 0)
    .filter(unitReturn => unitReturn.condition !== 'ok');
}

export function deriveDowntimeReservation(unitReturn: UnitReturn): Reservation {
  return {
    itemId: unitReturn.itemId,
    orderId: null,
    state: 'downtime',
    qty: unitReturn.qty,
    startMs: getEpochMs(unitReturn.returnedAt),
    endMs: UNBOUNDED_END_MS,
    bufferMinutes: 0,
  };
}
