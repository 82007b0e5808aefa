/** The simulated acquirer's records: what it has captured and refunded. */
import {createHmac, randomBytes} from 'node:crypto';

import {convertToMinorUnits} from '@dueback/domain/money/currency';

import {
  buildFailure,
  buildPaymentApproval,
  buildSuccess,
  type Capture,
  type NexoRequest,
  type TransactionId,
} from './messages';

export type CaptureById = Record<string, Capture>;

/** Minor units. */
export interface ApprovalAmounts {
  /** Below the requested amount, makes the approval partial. */
  approvedAmount?: number;
  tipAmount?: number;
}

function createTransactionId(): TransactionId {
  return {
    TransactionID: `SIM.${randomBytes(8).toString('hex').toUpperCase()}`,
    TimeStamp: new Date().toISOString(),
  };
}

export function capturePayment(
  captures: CaptureById,
  payment: NonNullable<NexoRequest['PaymentRequest']>,
  {approvedAmount = Infinity, tipAmount = 0}: ApprovalAmounts,
): object {
  const {Currency, RequestedAmount} = payment.PaymentTransaction.AmountsReq;
  const requestedAmount = convertToMinorUnits(RequestedAmount, Currency);
  const capture: Capture = {
    transactionId: createTransactionId(),
    saleReference: payment.SaleData.SaleTransactionID.TransactionID,
    currency: Currency,
    capturedAmount: Math.min(approvedAmount, requestedAmount) + tipAmount,
    tipAmount,
    refundedAmount: 0,
  };
  captures[capture.transactionId.TransactionID] = capture;
  return buildPaymentApproval(capture, approvedAmount < requestedAmount);
}

export function reverseCapture(
  captures: CaptureById,
  reversal: NonNullable<NexoRequest['ReversalRequest']>,
): object {
  const {TransactionID, TimeStamp} =
    reversal.OriginalPOITransaction.POITransactionID;
  const capture = captures[TransactionID];
  if (!capture || capture.transactionId.TimeStamp !== TimeStamp) {
    return buildFailure('NotFound', {message: 'Original payment not found'});
  }
  const amount =
    reversal.ReversedAmount === undefined
      ? capture.capturedAmount
      : convertToMinorUnits(reversal.ReversedAmount, capture.currency);
  if (capture.refundedAmount + amount > capture.capturedAmount) {
    return buildFailure('Refusal', {message: 'Refund exceeds the payment'});
  }
  capture.refundedAmount += amount;
  return buildSuccess({POIData: {POITransactionID: createTransactionId()}});
}

/** Returns a signed notification about the refund whose `TransactionID` is `providerRef`. */
export function buildNotification(
  hmacKey: string,
  {
    providerRef,
    eventCode,
    success,
  }: Record<'providerRef' | 'eventCode' | 'success', string>,
): object {
  const pspReference = providerRef.split('.').at(-1);
  const hmacSignature = createHmac('sha256', Buffer.from(hmacKey, 'hex'))
    .update(`${pspReference}::Simulator::0:USD:${eventCode}:${success}`)
    .digest('base64');
  const notification = {
    pspReference,
    merchantAccountCode: 'Simulator',
    amount: {value: 0, currency: 'USD'},
    eventCode,
    success,
    reason: 'Card account closed',
    additionalData: {hmacSignature},
  };
  return {notificationItems: [{NotificationRequestItem: notification}]};
}
