import type {OrderStatusFilter} from '../api/orders';
import type {OrderBalance} from './balance';
import {findPendingPaymentTender, isOverdue} from './status';
import type {OrderRecord, OrderStatus} from './types';

export const ORDER_TABS = [
  'upcoming',
  'out',
  'overdue',
  'completed',
  'cancelled',
] as const;
export type OrderTab = (typeof ORDER_TABS)[number];

/** An order's tab regardless of the time, or `unlisted` for an abandoned counter draft. */
export type ListGroup = Exclude<OrderTab, 'overdue'> | 'unlisted';

const TAB_BY_STATUS: Record<OrderStatus, Exclude<OrderTab, 'overdue'>> = {
  draft: 'upcoming',
  confirmed: 'upcoming',
  out: 'out',
  returned: 'completed',
  cancelled: 'cancelled',
};

const ASCENDING_FILTERS: (OrderStatusFilter | undefined)[] = [
  'upcoming',
  'out',
  'overdue',
  'returnable',
];

/** Every listed order is in exactly one tab. */
export function getOrderTab(
  order: Pick<OrderRecord, 'status' | 'endAt'>,
  now: Date,
): OrderTab {
  return isOverdue(order, now) ? 'overdue' : TAB_BY_STATUS[order.status];
}

/** Whether money is owed in either direction, a payment is pending, or an outcome is unknown. */
export function isUnsettled(
  order: OrderRecord,
  balance: OrderBalance,
): boolean {
  return (
    (order.status !== 'draft' && balance.balanceDue !== 0) ||
    balance.refundDue + balance.refundPending > 0 ||
    findPendingPaymentTender(order) !== undefined ||
    order.tenders.some(tender => tender.isOutcomeUnknown)
  );
}

export function getListGroup(
  order: OrderRecord,
  balance: OrderBalance,
): ListGroup {
  const isCounterDraft =
    order.status === 'draft' && order.channel === 'in_store';
  return isCounterDraft && !isUnsettled(order, balance)
    ? 'unlisted'
    : TAB_BY_STATUS[order.status];
}

/** Returns the instant that orders a list group: the next event, or the closing. */
export function getListInstant(order: OrderRecord): string {
  return (
    order.closedAt ?? (order.status === 'out' ? order.endAt : order.startAt)
  );
}

/** A list of open orders shows the next event first; any other shows the latest order first. */
export function getListDirection(
  statusFilter: OrderStatusFilter | undefined,
): 'asc' | 'desc' {
  return ASCENDING_FILTERS.includes(statusFilter) ? 'asc' : 'desc';
}
