import {ApiError} from '@dueback/domain/api/errors';
import type {OrderContext} from '@dueback/domain/orders/context';
import {cancelTender} from '@dueback/domain/orders/payments';
import {
  applyReaderOutcome,
  READER_DISCONNECTED_MESSAGE,
  type ReaderOutcome,
} from '@dueback/domain/orders/readerOutcome';
import {assertTenderPending} from '@dueback/domain/orders/settlement';
import type {OrderRecord, Tender} from '@dueback/domain/orders/types';

import type {BusinessContext} from '../../context';
import {enqueueJob} from '../../jobs/jobRepository';
import {changeOrder} from '../orders/orderService';
import {getOperation, updateOperation} from './operationRepository';
import type {TenderJobPayload} from './readerQueue';

export const ABORT_JOB_TYPE = 'reader_abort';

/** Fails a tender that was not sent yet. For a payment on the reader, queues an abort and leaves it pending. */
export async function cancelReaderTender(
  transaction: BusinessContext,
  order: OrderRecord,
  tender: Tender,
  orderContext: OrderContext,
): Promise<OrderRecord> {
  assertTenderPending(tender);
  const operation = await getOperation(transaction, tender.id);
  if (!operation.serviceId) {
    return cancelTender(order, tender.id, orderContext);
  }
  if (tender.type === 'refund') {
    throw new ApiError(
      'conflict',
      'This refund has already been sent to the card reader.',
    );
  }
  if (!operation.isAbortRequested) {
    const payload: TenderJobPayload = {orderId: order.id, tenderId: tender.id};
    await updateOperation(transaction, tender.id, {isAbortRequested: true});
    await enqueueJob(transaction, ABORT_JOB_TYPE, payload);
  }
  return order;
}

/** Changes nothing when another instance has sent the payment meanwhile. */
export async function failUnsentPayment(
  context: BusinessContext,
  {orderId, tenderId}: TenderJobPayload,
): Promise<void> {
  const outcome: ReaderOutcome = {
    type: 'not_started',
    failureReason: READER_DISCONNECTED_MESSAGE,
  };
  await changeOrder(
    context,
    orderId,
    async (order, orderContext, transaction) => {
      const {serviceId} = await getOperation(transaction, tenderId);
      return serviceId
        ? order
        : applyReaderOutcome(order, tenderId, outcome, orderContext);
    },
  );
}
