import {
  type EmailDocumentInput,
  getPdfFileName,
  type PrintReceiptQuery,
} from '@dueback/domain/api/documents';
import {buildReceipt, type Receipt} from '@dueback/domain/documents/receipt';

import type {StaffContext} from '../../context';
import {FileDownload} from '../../http/fileDownload';
import {getBusiness} from '../businesses/businessRepository';
import {requireLocation} from '../locations/locationService';
import {getOrder} from '../orders/orderQueryService';
import {enqueueDocumentMail} from './documentMail';
import {renderReceiptEscPos} from './receiptEscPos';
import {renderReceiptMail} from './receiptMail';
import {renderReceiptPdf} from './receiptPdf';

async function loadReceipt(
  context: StaffContext,
  orderId: string,
): Promise<Receipt> {
  const order = await getOrder(context, orderId);
  const [business, location] = await Promise.all([
    getBusiness(context),
    requireLocation(context, order.locationId),
  ]);
  return buildReceipt(order, {business, location}, context.getCurrentTime());
}

export async function downloadReceiptPdf(
  context: StaffContext,
  orderId: string,
): Promise<FileDownload> {
  const receipt = await loadReceipt(context, orderId);
  return new FileDownload(
    getPdfFileName('receipt', receipt.orderNumber),
    await renderReceiptPdf(receipt),
  );
}

export async function downloadReceiptEscPos(
  context: StaffContext,
  orderId: string,
  query: PrintReceiptQuery,
): Promise<FileDownload> {
  const receipt = await loadReceipt(context, orderId);
  return new FileDownload(
    `receipt-${receipt.orderNumber}.bin`,
    renderReceiptEscPos(receipt, query),
  );
}

export async function emailReceipt(
  context: StaffContext,
  orderId: string,
  {email}: EmailDocumentInput,
): Promise<void> {
  const receipt = await loadReceipt(context, orderId);
  await enqueueDocumentMail(
    context,
    {to: email, ...renderReceiptMail(receipt)},
    {
      kind: 'receipt',
      orderId,
      orderNumber: receipt.orderNumber,
      content: await renderReceiptPdf(receipt),
    },
  );
}
