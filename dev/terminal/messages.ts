/** The nexo messages that the simulator reads and writes. */
import {convertToMajorUnits, formatMoney} from '@dueback/domain/money/currency';

export interface TransactionId {
  TransactionID: string;
  TimeStamp: string;
}

export interface NexoRequest {
  MessageHeader: {MessageCategory: string; POIID: string; ServiceID: string};
  PaymentRequest?: {
    SaleData: {SaleTransactionID: TransactionId};
    PaymentTransaction: {
      AmountsReq: {Currency: string; RequestedAmount: number};
    };
  };
  ReversalRequest?: {
    OriginalPOITransaction: {POITransactionID: TransactionId};
    ReversedAmount?: number;
  };
  AbortRequest?: {MessageReference: {ServiceID: string}};
  TransactionStatusRequest?: {MessageReference: {ServiceID: string}};
}

/** Amounts are minor units. */
export interface Capture {
  transactionId: TransactionId;
  saleReference: string;
  currency: string;
  /** Includes `tipAmount`. */
  capturedAmount: number;
  tipAmount: number;
  refundedAmount: number;
}

export function buildResponse(
  {MessageHeader}: NexoRequest,
  content: object,
): object {
  return {
    MessageHeader: {...MessageHeader, MessageType: 'Response'},
    [`${MessageHeader.MessageCategory}Response`]: content,
  };
}

export function buildFailure(
  errorCondition: string,
  fields: Record<string, string> = {},
): object {
  return {
    Response: {
      Result: 'Failure',
      ErrorCondition: errorCondition,
      AdditionalResponse: String(new URLSearchParams(fields)),
    },
  };
}

export function buildSuccess(content: object): object {
  return {Response: {Result: 'Success'}, ...content};
}

export function buildPaymentApproval(
  capture: Capture,
  isPartial: boolean,
): object {
  const {currency, capturedAmount, tipAmount} = capture;
  const receiptEntries: Record<string, string>[] = [
    {key: 'cardholderHeader', name: 'CARDHOLDER COPY'},
    {key: 'pan', name: 'Card', value: '**** 4242'},
    {key: 'mref', name: 'Reference', value: capture.saleReference},
    {
      key: 'totalAmount',
      name: 'TOTAL',
      value: formatMoney(capturedAmount, currency),
    },
    {key: 'filler'},
    {key: 'approved', name: 'APPROVED'},
  ];
  return {
    Response: {Result: isPartial ? 'Partial' : 'Success'},
    POIData: {POITransactionID: capture.transactionId},
    PaymentResult: {
      AmountsResp: {
        Currency: currency,
        AuthorizedAmount: convertToMajorUnits(capturedAmount, currency),
        TipAmount: convertToMajorUnits(tipAmount, currency),
      },
      PaymentInstrumentData: {
        CardData: {MaskedPan: '424242 **** 4242', PaymentBrand: 'visa'},
      },
    },
    PaymentReceipt: [
      {
        DocumentQualifier: 'CustomerReceipt',
        OutputContent: {
          OutputFormat: 'Text',
          OutputText: receiptEntries.map(entry => ({
            Text: String(new URLSearchParams(entry)),
          })),
        },
      },
    ],
  };
}

export const OFFLINE_REJECTION = {
  SaleToPOIRequest: {
    EventNotification: {
      EventToNotify: 'Reject',
      EventDetails: 'message=The+reader+is+not+connected',
    },
  },
};
