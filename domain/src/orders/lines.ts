import type {Item} from '../api/catalogue';
import {ApiError, createInputError, requireFound} from '../api/errors';
import {groupBy, sumBy} from '../collections';
import {MAX_AMOUNT, MAX_RENTAL_DAYS} from '../limits';
import {
  calculateUnitPrice,
  hasPrice,
  resolvePriceTiers,
} from '../pricing/unitPrice';
import {DAY_MS} from '../time/constants';
import type {RentalDuration, RentalPeriod} from '../time/rentalPeriod';
import {getEpochMs} from '../time/zones';
import type {OrderContext} from './context';
import type {ItemSnapshot, OrderLine, OrderRecord} from './types';

/** A catalogue item with its tiers resolved for the order's location. */
export interface RentableItem extends ItemSnapshot {
  active: boolean;
}

export interface LineRequest {
  itemId: string;
  qty: number;
}

export function convertToRentableItem(
  item: Omit<Item, 'stock'>,
  locationId: string,
): RentableItem {
  return {
    itemId: item.id,
    name: item.name,
    sku: item.sku,
    depositAmount: item.depositAmount,
    bufferMinutes: item.bufferMinutes,
    active: item.active,
    priceTiers: resolvePriceTiers(item.priceTiers, locationId),
  };
}

export function assertValidRentalPeriod(
  {startAt, endAt}: RentalPeriod,
  endField = 'endAt',
): void {
  const lengthMs = getEpochMs(endAt) - getEpochMs(startAt);
  if (lengthMs <= 0) {
    throw createInputError(
      endField,
      'The due-back time must be after the start.',
    );
  }
  if (lengthMs > MAX_RENTAL_DAYS * DAY_MS) {
    throw createInputError(
      endField,
      `A rental can last at most ${MAX_RENTAL_DAYS} days.`,
    );
  }
}

/** Combines requests for the same item, so their quantities count together. */
export function mergeLineRequests(
  requests: readonly LineRequest[],
): LineRequest[] {
  return [...groupBy(requests, request => request.itemId)].map(
    ([itemId, group]) => ({
      itemId,
      qty: sumBy(group, request => request.qty),
    }),
  );
}

/** Returns the item with `itemId`, provided that it is active and has a price. */
export function requireRentableItem(
  items: readonly RentableItem[],
  itemId: string,
): RentableItem {
  const item = requireFound(
    items.find(candidate => candidate.itemId === itemId),
    'Item',
  );
  if (!item.active) {
    throw new ApiError('conflict', `${item.name} is no longer for rent.`, {
      itemId,
    });
  }
  if (!hasPrice(item.priceTiers)) {
    throw new ApiError('conflict', `No price set for ${item.name}.`, {itemId});
  }
  return item;
}

export function createOrderLine(
  request: {
    orderId: string;
    item: ItemSnapshot;
    qty: number;
    duration: RentalDuration;
  },
  context: OrderContext,
): OrderLine {
  const {orderId, item, qty, duration} = request;
  return {
    id: context.createId(),
    orderId,
    itemId: item.itemId,
    name: item.name,
    sku: item.sku,
    priceTiers: item.priceTiers,
    depositAmount: item.depositAmount,
    bufferMinutes: item.bufferMinutes,
    qty,
    price: calculateUnitPrice(item.priceTiers, duration) * qty,
    returnedQty: 0,
    refundedQty: 0,
    condition: null,
  };
}

export function requireOrderLine(
  order: OrderRecord,
  orderLineId: string,
): OrderLine {
  return requireFound(
    order.lines.find(line => line.id === orderLineId),
    'Order line',
  );
}

export function replaceOrderLine(
  order: OrderRecord,
  replacement: OrderLine,
): OrderRecord {
  return {
    ...order,
    lines: order.lines.map(line =>
      line.id === replacement.id ? replacement : line,
    ),
  };
}

/** Returns the units of `line` that have not been checked in. */
export function getOutstandingQty(
  line: Pick<OrderLine, 'qty' | 'returnedQty'>,
): number {
  return line.qty - line.returnedQty;
}

export function sumLines(
  lines: readonly Pick<OrderLine, 'price' | 'depositAmount' | 'qty'>[],
): {subtotal: number; deposit: number} {
  return {
    subtotal: sumBy(lines, line => line.price),
    deposit: sumBy(lines, line => line.depositAmount * line.qty),
  };
}

export function assertLinesWithinLimit(lines: readonly OrderLine[]): void {
  const {subtotal, deposit} = sumLines(lines);
  if (subtotal + deposit > MAX_AMOUNT) {
    throw createInputError('lines', 'The amount of this order is too large.');
  }
}

/** Returns "2 × City bike, 1 × Helmet". */
export function describeLines(
  lines: readonly Pick<OrderLine, 'qty' | 'name'>[],
): string {
  return lines.map(line => `${line.qty} × ${line.name}`).join(', ');
}
