import {ApiError} from '../api/errors';
import {HOUR_MS} from '../time/constants';
import {getEpochMs, isSameBusinessDate} from '../time/zones';
import {assertNothingDue} from './confirmation';
import type {OrderContext} from './context';
import {appendHistory} from './history';
import {assertActionAllowed} from './status';
import type {OrderRecord} from './types';

/** Whether staff should be asked to keep the price or move the start. */
export function isEarlyHandover(
  order: Pick<OrderRecord, 'startAt'>,
  now: Date,
): boolean {
  return getEpochMs(order.startAt) - now.getTime() > HOUR_MS;
}

/** A signature covers the order as it was, so a later edit needs a new one. */
export function hasCurrentAgreement(
  order: Pick<OrderRecord, 'history'>,
): boolean {
  const historyTypes = order.history.map(entry => entry.type);
  return (
    historyTypes.lastIndexOf('agreement_signed') >
    historyTypes.lastIndexOf('edited')
  );
}

export function handOverOrder(
  order: OrderRecord,
  context: OrderContext,
): OrderRecord {
  assertActionAllowed(order, 'handover');
  assertNothingDue(order, context);
  if (context.hasRentalTerms && !hasCurrentAgreement(order)) {
    throw new ApiError(
      'agreement_required',
      'The customer must sign the rental agreement first.',
    );
  }
  return appendHistory(
    {...order, status: 'out', handedOverAt: context.now.toISOString()},
    {type: 'handed_over'},
    context,
  );
}

export function canUndoHandover(
  order: OrderRecord,
  now: Date,
  timezone: string,
): boolean {
  return (
    order.status === 'out' &&
    order.returns.length === 0 &&
    order.lines.every(line => line.refundedQty === 0) &&
    order.handedOverAt !== null &&
    isSameBusinessDate(order.handedOverAt, now, timezone)
  );
}

export function undoHandover(
  order: OrderRecord,
  context: OrderContext,
): OrderRecord {
  assertActionAllowed(order, 'undoHandover');
  if (!canUndoHandover(order, context.now, context.location.timezone)) {
    throw new ApiError(
      'conflict',
      'A check-out can be undone only on the same day, before any item is returned or refunded.',
    );
  }
  return appendHistory(
    {...order, status: 'confirmed', handedOverAt: null},
    {type: 'handover_undone'},
    context,
  );
}
