/** Builds nexo Sale-to-POI 3.0 requests in the dialect of Adyen's Terminal API. */
import {randomInt} from 'node:crypto';

import {convertToMajorUnits} from '@dueback/domain/money/currency';

import type {OriginalPayment, TerminalTransaction} from './paymentTerminal';

const SALE_ID = 'Dueback';
const SERVICE_ID_LENGTH = 10;
const ALPHANUMERIC_RADIX = 36;

export interface NexoMessage {
  category:
    'Payment' | 'Reversal' | 'Abort' | 'TransactionStatus' | 'Diagnosis';
  serviceId: string;
  content: object;
}

export function createServiceId(): string {
  return Array.from({length: SERVICE_ID_LENGTH}, () =>
    randomInt(ALPHANUMERIC_RADIX).toString(ALPHANUMERIC_RADIX),
  ).join('');
}

export function buildEnvelope(
  readerId: string,
  {category, serviceId, content}: NexoMessage,
): object {
  return {
    SaleToPOIRequest: {
      MessageHeader: {
        ProtocolVersion: '3.0',
        MessageClass: 'Service',
        MessageType: 'Request',
        MessageCategory: category,
        SaleID: SALE_ID,
        POIID: readerId,
        ServiceID: serviceId,
      },
      [`${category}Request`]: content,
    },
  };
}

function buildSaleData(
  transaction: TerminalTransaction,
  acquirerData: string,
): object {
  return {
    SaleTransactionID: {
      TransactionID: transaction.saleReference,
      TimeStamp: transaction.sentAt.toISOString(),
    },
    SaleToAcquirerData: acquirerData,
  };
}

function buildMessageReference(transaction: TerminalTransaction): object {
  return {
    MessageCategory: transaction.type === 'payment' ? 'Payment' : 'Reversal',
    SaleID: SALE_ID,
    ServiceID: transaction.serviceId,
  };
}

export function buildPaymentMessage(
  transaction: TerminalTransaction,
): NexoMessage {
  const {amount, currency, serviceId} = transaction;
  return {
    category: 'Payment',
    serviceId,
    content: {
      // A reader without a printer fails the payment unless the POS handles the receipt.
      SaleData: buildSaleData(transaction, 'tenderOption=ReceiptHandler'),
      PaymentTransaction: {
        AmountsReq: {
          Currency: currency,
          RequestedAmount: convertToMajorUnits(amount, currency),
        },
      },
    },
  };
}

export function buildReversalMessage(
  transaction: TerminalTransaction,
  original: OriginalPayment,
): NexoMessage {
  const {amount, currency, serviceId} = transaction;
  return {
    category: 'Reversal',
    serviceId,
    content: {
      OriginalPOITransaction: {
        POITransactionID: {
          TransactionID: original.providerRef,
          TimeStamp: original.providerTimestamp,
        },
      },
      ReversalReason: 'MerchantCancel',
      ...(amount !== original.capturedAmount && {
        ReversedAmount: convertToMajorUnits(amount, currency),
        SaleData: buildSaleData(transaction, `currency=${currency}`),
      }),
    },
  };
}

export function buildAbortMessage(
  transaction: TerminalTransaction,
): NexoMessage {
  return {
    category: 'Abort',
    serviceId: createServiceId(),
    content: {
      AbortReason: 'MerchantAbort',
      MessageReference: buildMessageReference(transaction),
    },
  };
}

export function buildStatusMessage(
  transaction: TerminalTransaction,
): NexoMessage {
  return {
    category: 'TransactionStatus',
    serviceId: createServiceId(),
    content: {
      MessageReference: buildMessageReference(transaction),
      ReceiptReprintFlag: true,
      DocumentQualifier: ['CashierReceipt', 'CustomerReceipt'],
    },
  };
}

export function buildDiagnosisMessage(): NexoMessage {
  return {
    category: 'Diagnosis',
    serviceId: createServiceId(),
    content: {HostDiagnosisFlag: false},
  };
}
