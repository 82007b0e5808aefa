/** The part of saving an order that reserves readers and queues their work. */
import {ApiError, requireFound} from '@dueback/domain/api/errors';
import {findPendingPaymentTender} from '@dueback/domain/orders/status';
import {requireTender} from '@dueback/domain/orders/tenders';
import type {OrderRecord, Tender} from '@dueback/domain/orders/types';

import type {BusinessContext} from '../../context';
import {enqueueJob} from '../../jobs/jobRepository';
import {getBusiness} from '../businesses/businessRepository';
import {
  getTerminalAccount,
  listTerminalAccounts,
} from '../merchantAccount/terminalAccountRepository';
import {
  getOperation,
  insertOperation,
  type OperationRoute,
} from './operationRepository';
import {lockReader, writeReaderLock} from './readerLockRepository';

export const PAYMENT_JOB_TYPE = 'reader_payment';
export const REFUND_JOB_TYPE = 'reader_refund';

export interface TenderJobPayload {
  orderId: string;
  tenderId: string;
}

export function describeBusyReader(orderNumber: string): string {
  return `The card reader is taking a payment for order #${orderNumber}. Finish or cancel that payment first.`;
}

async function routePayment(
  transaction: BusinessContext,
  tender: Tender,
): Promise<OperationRoute> {
  const [account] = await listTerminalAccounts(transaction);
  return {
    accountId: requireFound(account, 'Merchant account').id,
    readerId: requireFound(tender.readerId, 'Card reader'),
  };
}

/** A refund uses the merchant account that took the money, and its reader if the business has left that account. */
async function routeRefund(
  transaction: BusinessContext,
  order: OrderRecord,
  tender: Tender,
): Promise<OperationRoute> {
  const source = requireTender(
    order,
    requireFound(tender.sourceTenderId, 'Payment'),
  );
  // A late approval has no operation of its own; its source is the failed attempt.
  const {accountId, readerId} = await getOperation(
    transaction,
    source.sourceTenderId ?? source.id,
  );
  const {merchantAccountId} = await getTerminalAccount(transaction, accountId);
  const business = await getBusiness(transaction);
  const isCurrentAccount =
    business.merchantAccountType === 'nexo' &&
    business.merchantAccountId === merchantAccountId;
  return {
    accountId,
    readerId: (isCurrentAccount && tender.readerId) || readerId,
  };
}

async function reserveReader(
  transaction: BusinessContext,
  readerId: string,
  order: OrderRecord,
): Promise<void> {
  const lock = await lockReader(transaction, readerId);
  if (lock?.paymentOrderNumber) {
    throw new ApiError(
      'reader_busy',
      describeBusyReader(lock.paymentOrderNumber),
      {
        orderId: lock.paymentOrderId,
        orderNumber: lock.paymentOrderNumber,
      },
    );
  }
  await writeReaderLock(transaction, readerId, {
    paymentOrderId: order.id,
    paymentOrderNumber: order.number,
  });
}

async function enqueueTender(
  transaction: BusinessContext,
  order: OrderRecord,
  tender: Tender,
): Promise<void> {
  const payload: TenderJobPayload = {orderId: order.id, tenderId: tender.id};
  const isPayment = tender.type === 'payment';
  const route = isPayment
    ? await routePayment(transaction, tender)
    : await routeRefund(transaction, order, tender);
  if (isPayment) {
    await reserveReader(transaction, route.readerId, order);
  }
  await insertOperation(transaction, {...payload, ...route});
  await enqueueJob(
    transaction,
    isPayment ? PAYMENT_JOB_TYPE : REFUND_JOB_TYPE,
    payload,
  );
}

/** Frees the reader of a payment that has ended, and queues each new pending `nexo` tender. */
export async function updateReaderQueue(
  transaction: BusinessContext,
  previous: OrderRecord | null,
  current: OrderRecord,
): Promise<void> {
  const previousPayment = previous && findPendingPaymentTender(previous);
  if (
    previousPayment?.processor === 'nexo' &&
    previousPayment.readerId &&
    previousPayment.id !== findPendingPaymentTender(current)?.id
  ) {
    await writeReaderLock(transaction, previousPayment.readerId, {
      paymentOrderId: null,
      paymentOrderNumber: null,
    });
  }
  for (const tender of current.tenders.slice(previous?.tenders.length ?? 0)) {
    if (tender.processor === 'nexo' && tender.status === 'pending') {
      await enqueueTender(transaction, current, tender);
    }
  }
}
