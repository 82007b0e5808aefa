import {ApiError} from '../api/errors';
import {getEpochMs} from '../time/zones';
import type {OrderRecord, OrderStatus, Tender} from './types';

const ALLOWED_STATUSES_BY_ACTION = {
  confirm: ['draft', 'confirmed'],
  edit: ['draft', 'confirmed', 'out'],
  lowerDeposit: ['draft', 'confirmed'],
  cancel: ['draft', 'confirmed'],
  handover: ['confirmed'],
  undoHandover: ['out'],
  swap: ['out'],
  checkin: ['out'],
  voidPayment: ['confirmed', 'out', 'returned'],
  refundLines: ['out', 'returned'],
  refundAmount: ['confirmed', 'out', 'returned', 'cancelled'],
  addDamageFee: ['out', 'returned'],
  writeOff: ['out', 'returned'],
} satisfies Record<string, OrderStatus[]>;

export type OrderAction = keyof typeof ALLOWED_STATUSES_BY_ACTION;

const REFUSAL_MESSAGE_BY_STATUS: Record<OrderStatus, string> = {
  draft: 'This order is not confirmed yet.',
  confirmed: 'This order has not been checked out yet.',
  out: 'This order is already checked out.',
  returned: 'This order is already completed.',
  cancelled: 'This order is cancelled.',
};

export function isActionAllowed(
  order: Pick<OrderRecord, 'status'>,
  action: OrderAction,
): boolean {
  const allowedStatuses: OrderStatus[] = ALLOWED_STATUSES_BY_ACTION[action];
  return allowedStatuses.includes(order.status);
}

/** An order has at most one. */
export function findPendingPaymentTender(
  order: Pick<OrderRecord, 'tenders'>,
): Tender | undefined {
  return order.tenders.find(
    tender => tender.type === 'payment' && tender.status === 'pending',
  );
}

export function assertNoPendingPayment(order: OrderRecord): void {
  if (findPendingPaymentTender(order)) {
    throw new ApiError(
      'payment_pending',
      'A card payment is in progress on this order. Finish or cancel it first.',
    );
  }
}

/** Every action can change what is due, so each also waits for a pending payment to end. */
export function assertActionAllowed(
  order: OrderRecord,
  action: OrderAction,
): void {
  if (!isActionAllowed(order, action)) {
    throw new ApiError(
      'invalid_order_status',
      REFUSAL_MESSAGE_BY_STATUS[order.status],
      {
        status: order.status,
      },
    );
  }
  assertNoPendingPayment(order);
}

export function isClosed(order: Pick<OrderRecord, 'status'>): boolean {
  return order.status === 'returned' || order.status === 'cancelled';
}

export function isOverdue(
  order: Pick<OrderRecord, 'status' | 'endAt'>,
  now: Date,
): boolean {
  const isActive = order.status === 'confirmed' || order.status === 'out';
  return isActive && getEpochMs(order.endAt) <= now.getTime();
}
