/** The jobs that send requests to a reader. Each is safe to repeat, and to run on two instances at once. */
import {
  isOutcomeFinal,
  OUTCOME_RETENTION_MS,
  READER_DISCONNECTED_MESSAGE,
  type ReaderOutcome,
} from '@dueback/domain/orders/readerOutcome';

import type {BusinessContext} from '../../context';
import type {Job} from '../../jobs/jobRepository';
import {calculateBackoffMs, type JobResult} from '../../jobs/jobRunner';
import {TRANSACTION_TIMEOUT_MS} from '../../terminal/paymentTerminal';
import {type Attempt, loadAttempt, recordOutcome} from './operationState';
import {failUnsentPayment} from './readerCancellation';
import {PAYMENT_JOB_TYPE, type TenderJobPayload} from './readerQueue';

const QUEUE_POLL_INTERVAL_MS = 250;
const STATUS_POLL_INTERVAL_MS = 5000;
/** Status queries stay frequent for longer than ordinary retries, because a customer may be waiting. */
const STATUS_BACKOFF_RATIO = 0.03;
const ABORT_REPEAT_INTERVAL_MS = 2000;
/** A process that stalled for longer must not send: its request could arrive after a final NotFound. */
const MAX_SEND_DELAY_MS = 10_000;

function getElapsedMs(context: BusinessContext, {request}: Attempt): number {
  return context.getCurrentTime().getTime() - request.sentAt.getTime();
}

async function sendRequest({
  order,
  tender,
  terminal,
  request,
}: Attempt): Promise<ReaderOutcome> {
  if (request.type === 'payment') {
    return terminal.requestPayment(request);
  }
  const source = order.tenders.find(({id}) => id === tender.sourceTenderId);
  if (!source?.providerRef || !source.providerTimestamp) {
    return {
      type: 'declined',
      failureReason:
        'The reader gave no reference for this payment. Refund it at your payment provider, then record the repayment here.',
    };
  }
  return terminal.requestRefund(request, {
    providerRef: source.providerRef,
    providerTimestamp: source.providerTimestamp,
    capturedAmount: source.amount + source.tipAmount,
  });
}

async function queryOutcome(
  context: BusinessContext,
  attempt: Attempt,
): Promise<ReaderOutcome> {
  // Read before the query: a NotFound counts only if it was asked for after the timeout.
  const elapsedMs = getElapsedMs(context, attempt);
  const hasTimedOut = elapsedMs >= TRANSACTION_TIMEOUT_MS;
  const status = await attempt.terminal.getTransactionStatus(attempt.request);
  if (status.type === 'not_found') {
    return hasTimedOut && elapsedMs < OUTCOME_RETENTION_MS
      ? {type: 'not_started', failureReason: READER_DISCONNECTED_MESSAGE}
      : {type: 'unknown'};
  }
  if (status.type !== 'in_progress') {
    return status;
  }
  if (attempt.tender.status === 'failed') {
    // Staff were told that this payment failed, so the reader must stop asking for a card.
    await attempt.terminal.abortPayment(attempt.request);
  }
  return hasTimedOut ? {type: 'unknown'} : status;
}

async function fetchOutcome(
  context: BusinessContext,
  attempt: Attempt,
): Promise<ReaderOutcome> {
  if (attempt.isSender && getElapsedMs(context, attempt) < MAX_SEND_DELAY_MS) {
    const outcome = await sendRequest(attempt);
    if (outcome.type !== 'unknown') {
      return outcome;
    }
  }
  return queryOutcome(context, attempt);
}

/** After an outage the customer has left, and the reader would ask the next one for a card. */
function hasPaymentExpired(context: BusinessContext, job: Job): boolean {
  const ageMs = context.getCurrentTime().getTime() - job.createdAt.getTime();
  return job.type === PAYMENT_JOB_TYPE && ageMs >= TRANSACTION_TIMEOUT_MS;
}

/** Sends a payment or refund, and runs again until its outcome is certain. */
export async function settleTender(
  context: BusinessContext,
  job: Job,
  signal: AbortSignal,
): Promise<JobResult> {
  const payload = job.payload as TenderJobPayload;
  const canSend = !hasPaymentExpired(context, job);
  const attempt = await loadAttempt(context, payload, {canSend, signal});
  if (attempt === 'settled') {
    return;
  }
  if (attempt === 'queued') {
    if (!canSend) {
      await failUnsentPayment(context, payload);
    }
    return {retryAfterMs: QUEUE_POLL_INTERVAL_MS};
  }
  const outcome = await fetchOutcome(context, attempt);
  if (isOutcomeFinal(await recordOutcome(context, attempt, outcome))) {
    return;
  }
  return {
    retryAfterMs: Math.max(
      STATUS_POLL_INTERVAL_MS,
      calculateBackoffMs(job, context.getCurrentTime(), STATUS_BACKOFF_RATIO),
    ),
  };
}

/** Repeats while the payment is pending, because an abort can reach the reader before the payment does. */
export async function deliverAbort(
  context: BusinessContext,
  job: Job,
  signal: AbortSignal,
): Promise<JobResult> {
  const payload = job.payload as TenderJobPayload;
  const attempt = await loadAttempt(context, payload, {canSend: false, signal});
  if (
    attempt === 'settled' ||
    attempt === 'queued' ||
    attempt.tender.status !== 'pending'
  ) {
    return;
  }
  if (!(await attempt.terminal.abortPayment(attempt.request))) {
    // Staff need not wait for the payment's timeout when the reader is unreachable.
    await recordOutcome(context, attempt, await queryOutcome(context, attempt));
  }
  return {retryAfterMs: ABORT_REPEAT_INTERVAL_MS};
}
