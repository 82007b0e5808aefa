import type {OrderRecord} from './types';

const ORDER_NUMBER_OFFSET = 1000;

/** `sequence` is 1 for a business's first order. */
export function formatOrderNumber(sequence: number): string {
  return String(ORDER_NUMBER_OFFSET + sequence);
}

/** Returns `order` as it is stored by a change at `now`. */
export function incrementVersion(order: OrderRecord, now: Date): OrderRecord {
  return {...order, version: order.version + 1, updatedAt: now.toISOString()};
}
