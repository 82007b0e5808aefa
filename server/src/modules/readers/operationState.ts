/** Moves a terminal operation between unsent, sent and settled, always under its order's lock. */
import {requireFound} from '@dueback/domain/api/errors';
import {
  applyReaderOutcome,
  getSaleReference,
  isOutcomeFinal,
  type ReaderOutcome,
} from '@dueback/domain/orders/readerOutcome';
import {requireTender} from '@dueback/domain/orders/tenders';
import type {OrderRecord, Tender} from '@dueback/domain/orders/types';

import type {BusinessContext} from '../../context';
import {runTransaction} from '../../database/transaction';
import {getAcquirerRef} from '../../terminal/nexoNotifications';
import {createServiceId} from '../../terminal/nexoRequests';
import type {
  PaymentTerminal,
  TerminalTransaction,
} from '../../terminal/paymentTerminal';
import {getBusiness} from '../businesses/businessRepository';
import {openTerminal} from '../merchantAccount/merchantAccountService';
import {
  findLatestTerminalAccount,
  getTerminalAccount,
} from '../merchantAccount/terminalAccountRepository';
import {lockOrder} from '../orders/orderRepository';
import {changeOrder} from '../orders/orderService';
import {
  getOperation,
  type TerminalOperation,
  updateOperation,
} from './operationRepository';
import {
  lockReader,
  releaseRefundLock,
  writeReaderLock,
} from './readerLockRepository';
import type {TenderJobPayload} from './readerQueue';

/** One request for a tender. Its `serviceId` is committed. */
export interface Attempt {
  order: OrderRecord;
  tender: Tender;
  terminal: PaymentTerminal;
  request: TerminalTransaction;
  /** True for exactly one caller, which alone may send `request`. */
  isSender: boolean;
}

/** A payment waits only for a refund that the reader is processing. A refund also waits for a pending payment. */
async function acquireReader(
  transaction: BusinessContext,
  readerId: string,
  tender: Tender,
): Promise<boolean> {
  const lock = await lockReader(transaction, readerId);
  if (tender.type === 'payment') {
    return !lock?.refundTenderId;
  }
  if (lock?.refundTenderId || lock?.paymentOrderId) {
    return false;
  }
  await writeReaderLock(transaction, readerId, {refundTenderId: tender.id});
  return true;
}

/** A new request goes to the merchant account's latest address, and status queries then stay on that address. */
async function markSent(
  transaction: BusinessContext,
  {tenderId, accountId}: TerminalOperation,
): Promise<void> {
  const {merchantAccountId} = await getTerminalAccount(transaction, accountId);
  const latestAccount = await findLatestTerminalAccount(
    transaction,
    merchantAccountId,
  );
  await updateOperation(transaction, tenderId, {
    accountId: latestAccount?.id,
    serviceId: createServiceId(),
    sentAt: transaction.getCurrentTime(),
  });
}

/** Returns the tender's attempt. With `canSend`, starts one if there is none and the reader is free. */
export function loadAttempt(
  context: BusinessContext,
  {orderId, tenderId}: TenderJobPayload,
  {canSend, signal}: {canSend: boolean; signal: AbortSignal},
): Promise<Attempt | 'queued' | 'settled'> {
  return runTransaction(context, async transaction => {
    const order = requireFound(await lockOrder(transaction, orderId), 'Order');
    const tender = requireTender(order, tenderId);
    if (isOutcomeFinal(tender)) {
      return 'settled';
    }
    const operation = await getOperation(transaction, tenderId);
    const isSender =
      canSend &&
      !operation.serviceId &&
      (await acquireReader(transaction, operation.readerId, tender));
    if (isSender) {
      await markSent(transaction, operation);
    }
    const {accountId, readerId, serviceId, sentAt} = await getOperation(
      transaction,
      tenderId,
    );
    if (!serviceId || !sentAt) {
      return 'queued';
    }
    const account = await getTerminalAccount(transaction, accountId);
    const terminal = await openTerminal(transaction, account, readerId, signal);
    const request: TerminalTransaction = {
      type: tender.type === 'payment' ? 'payment' : 'refund',
      serviceId,
      sentAt,
      saleReference: getSaleReference(order, tender),
      amount: tender.amount,
      currency: (await getBusiness(transaction)).currency,
    };
    // A stopping server rolls back, which leaves the request for another instance to send.
    signal.throwIfAborted();
    return {order, tender, terminal, request, isSender};
  });
}

/** Stores `outcome` unless a newer attempt has replaced `attempt`, and returns the tender as it is then. */
export async function recordOutcome(
  context: BusinessContext,
  attempt: Attempt,
  outcome: ReaderOutcome,
): Promise<Tender> {
  const tenderId = attempt.tender.id;
  const savedOrder = await changeOrder(
    context,
    attempt.order.id,
    async (order, orderContext, transaction) => {
      const operation = await getOperation(transaction, tenderId);
      if (operation.serviceId !== attempt.request.serviceId) {
        return order;
      }
      if (attempt.request.type === 'refund' && outcome.type !== 'in_progress') {
        await releaseRefundLock(transaction, operation);
      }
      if (outcome.type === 'not_started') {
        await updateOperation(transaction, tenderId, {
          serviceId: null,
          sentAt: null,
        });
      }
      if (outcome.type === 'approved' && outcome.approval.providerRef) {
        await updateOperation(transaction, tenderId, {
          acquirerRef: getAcquirerRef(outcome.approval.providerRef),
        });
      }
      return applyReaderOutcome(order, tenderId, outcome, orderContext);
    },
  );
  return requireTender(savedOrder, tenderId);
}
