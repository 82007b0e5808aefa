import {ApiError} from '@dueback/domain/api/errors';
import {failTender} from '@dueback/domain/orders/settlement';
import {requireTender} from '@dueback/domain/orders/tenders';

import type {BusinessContext, ServerContext} from '../../context';
import {enqueueJob, type Job} from '../../jobs/jobRepository';
import {calculateBackoffMs, type JobResult} from '../../jobs/jobRunner';
import {
  hasValidSignature,
  type NotificationBatch,
  parseRefundFailure,
  type RefundFailure,
} from '../../terminal/nexoNotifications';
import {decryptCredential} from '../merchantAccount/merchantAccountService';
import {listTerminalAccounts} from '../merchantAccount/terminalAccountRepository';
import {changeOrder} from '../orders/orderService';
import {
  findOperationsByAcquirerRef,
  hasPendingReaderRefund,
} from './operationRepository';

export const REFUND_FAILURE_JOB_TYPE = 'refund_failure';

/** Includes earlier accounts, whose refunds can still fail. */
async function loadHmacKeys(context: BusinessContext): Promise<string[]> {
  const accounts = await listTerminalAccounts(context);
  const hmacKeys = await Promise.all(
    accounts.map(account =>
      decryptCredential(context.keys, account.encryptedHmacKey),
    ),
  );
  return hmacKeys.filter(hmacKey => hmacKey !== null);
}

/** Returns false when `failure` may belong to a refund whose acceptance is not recorded yet. */
async function applyRefundFailure(
  context: BusinessContext,
  {acquirerRef, failureReason}: RefundFailure,
  receivedAt: Date,
): Promise<boolean> {
  // In this order, a refund that settles between the two reads is seen by one of them.
  const hasPendingRefund = await hasPendingReaderRefund(context, receivedAt);
  const operations = await findOperationsByAcquirerRef(context, acquirerRef);
  for (const {orderId, tenderId} of operations) {
    await changeOrder(context, orderId, (order, orderContext) => {
      const {type, status} = requireTender(order, tenderId);
      return type === 'refund' && status === 'succeeded'
        ? failTender(order, tenderId, {failureReason}, orderContext)
        : order;
    });
  }
  return operations.length > 0 || !hasPendingRefund;
}

export async function retryRefundFailure(
  context: BusinessContext,
  job: Job,
): Promise<JobResult> {
  if (
    !(await applyRefundFailure(
      context,
      job.payload as RefundFailure,
      job.createdAt,
    ))
  ) {
    return {retryAfterMs: calculateBackoffMs(job, context.getCurrentTime())};
  }
}

/** Refuses the whole batch unless every notification is signed with one of the business's keys. */
export async function receiveNotifications(
  server: ServerContext,
  businessId: string,
  batch: NotificationBatch,
): Promise<{notificationResponse: string}> {
  const context: BusinessContext = {...server, businessId, user: null};
  const notifications = batch.notificationItems.map(
    item => item.NotificationRequestItem,
  );
  const hmacKeys = await loadHmacKeys(context);
  const isAuthentic = notifications.every(notification =>
    hmacKeys.some(hmacKey => hasValidSignature(notification, hmacKey)),
  );
  if (!isAuthentic) {
    throw new ApiError(
      'unauthenticated',
      'hmacSignature does not match the notification HMAC key in Settings.',
    );
  }
  for (const failure of notifications.map(parseRefundFailure)) {
    if (
      failure &&
      !(await applyRefundFailure(context, failure, context.getCurrentTime()))
    ) {
      await enqueueJob(context, REFUND_FAILURE_JOB_TYPE, failure);
    }
  }
  return {notificationResponse: '[accepted]'};
}
