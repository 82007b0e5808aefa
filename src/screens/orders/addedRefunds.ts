import {sumBy} from '@dueback/domain/collections';
import type {OrderRecord, Tender} from '@dueback/domain/orders/types';

/** Returns the refund tenders that `current` has and `previous` lacks. */
export function listAddedRefunds(
  previous: OrderRecord,
  current: OrderRecord,
): Tender[] {
  return current.tenders
    .slice(previous.tenders.length)
    .filter(tender => tender.type === 'refund');
}

/** Excludes other users' refunds, whose cash they pay out themselves. */
export function calculateCashRefund(
  previous: OrderRecord,
  current: OrderRecord,
  userId: string,
): number {
  const cashRefunds = listAddedRefunds(previous, current).filter(
    tender => tender.processor === 'cash' && tender.createdBy === userId,
  );
  return sumBy(cashRefunds, tender => tender.amount);
}
