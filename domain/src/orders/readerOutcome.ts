/** Maps a card reader's response, or its absence, to a tender's status. */
import {assertAdmin} from '../access/permissions';
import {ApiError} from '../api/errors';
import type {SettleOutcomeInput} from '../api/readers';
import {DAY_MS, HOUR_MS} from '../time/constants';
import {getEpochMs} from '../time/zones';
import type {OrderContext, StaffOrderContext} from './context';
import {appendHistory} from './history';
import {recordLateApproval} from './lateApproval';
import {approveTender, failTender, type TenderApproval} from './settlement';
import {replaceTender, requirePaymentTender, requireTender} from './tenders';
import type {OrderRecord, Tender} from './types';

/** How long a reader is assumed to retain a transaction. After it, an Admin settles the outcome. */
export const OUTCOME_RETENTION_MS = DAY_MS;
const REFUND_RETRY_WINDOW_MS = HOUR_MS;
export const READER_DISCONNECTED_MESSAGE =
  'The connection to the card reader was lost.';

export type ReaderOutcome =
  | {type: 'approved'; approval: TenderApproval}
  | {type: 'declined'; failureReason: string}
  /** The reader certainly did not process the request. */
  | {type: 'not_started'; failureReason: string}
  | {type: 'in_progress'}
  | {type: 'unknown'};

/** Returns the reference under which the acquirer lists `tender`: "1001-2" for order 1001's second tender. */
export function getSaleReference(order: OrderRecord, tender: Tender): string {
  const tenderIndex = order.tenders.findIndex(({id}) => id === tender.id);
  return `${order.number}-${tenderIndex + 1}`;
}

function getAgeMs(tender: Tender, now: Date): number {
  return now.getTime() - getEpochMs(tender.createdAt);
}

export function isOutcomeFinal(tender: Tender): boolean {
  return tender.status !== 'pending' && !tender.isOutcomeUnknown;
}

export function requiresManualSettlement(tender: Tender, now: Date): boolean {
  return (
    tender.isOutcomeUnknown && getAgeMs(tender, now) >= OUTCOME_RETENTION_MS
  );
}

function setOutcomeUnknown(
  order: OrderRecord,
  tender: Tender,
  isOutcomeUnknown: boolean,
): OrderRecord {
  return tender.isOutcomeUnknown === isOutcomeUnknown
    ? order
    : replaceTender(order, {...tender, isOutcomeUnknown});
}

/** A payment fails so that staff can retry. A refund stays pending so that nobody sends it again. */
function recordUnknownOutcome(
  order: OrderRecord,
  tender: Tender,
  context: OrderContext,
): OrderRecord {
  if (tender.type === 'payment' && tender.status === 'pending') {
    const failure = {
      failureReason: READER_DISCONNECTED_MESSAGE,
      isOutcomeUnknown: true,
    };
    return failTender(order, tender.id, failure, context);
  }
  return setOutcomeUnknown(order, tender, true);
}

/** Returns `order` itself when the tender is already final, so a repeated outcome has no effect. */
export function applyReaderOutcome(
  order: OrderRecord,
  tenderId: string,
  outcome: ReaderOutcome,
  context: OrderContext,
): OrderRecord {
  const tender = requireTender(order, tenderId);
  if (isOutcomeFinal(tender) || outcome.type === 'in_progress') {
    return order;
  }
  if (outcome.type === 'unknown') {
    return recordUnknownOutcome(order, tender, context);
  }
  if (outcome.type === 'approved') {
    return tender.status === 'pending'
      ? approveTender(order, tenderId, outcome.approval, context)
      : recordLateApproval(order, tenderId, outcome.approval, context);
  }
  const isRetried =
    outcome.type === 'not_started' &&
    tender.type === 'refund' &&
    getAgeMs(tender, context.now) < REFUND_RETRY_WINDOW_MS;
  if (isRetried || tender.status === 'failed') {
    return setOutcomeUnknown(order, tender, false);
  }
  const {failureReason} = outcome;
  return failTender(order, tenderId, {failureReason}, context);
}

/** Records the outcome that an Admin read in the acquirer's own records. */
export function settleUnknownOutcome(
  order: OrderRecord,
  input: SettleOutcomeInput & {paymentId: string},
  context: StaffOrderContext,
): OrderRecord {
  assertAdmin(context.user);
  const tender = requirePaymentTender(order, input.paymentId);
  if (!requiresManualSettlement(tender, context.now)) {
    throw new ApiError(
      'conflict',
      isOutcomeFinal(tender)
        ? 'The result of this payment is already known.'
        : 'The card reader is still being asked. You can record the result after 24 hours.',
    );
  }
  if (input.outcome === 'succeeded') {
    const approval = {providerRef: input.providerRef ?? null};
    const outcome: ReaderOutcome = {type: 'approved', approval};
    return applyReaderOutcome(order, tender.id, outcome, context);
  }
  const failureReason = 'An Admin confirmed that no money moved';
  if (tender.status === 'pending') {
    return failTender(order, tender.id, {failureReason}, context);
  }
  return appendHistory(
    setOutcomeUnknown(order, tender, false),
    {type: 'payment_failed', amount: tender.amount, detail: failureReason},
    context,
  );
}
