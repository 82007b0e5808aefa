/** Parses nexo responses. Readers depart from the schema, and an approval must be storable whatever else it holds. */
import type {ReaderStatus} from '@dueback/domain/api/readers';
import {
  MAX_AMOUNT,
  MAX_CODE_LENGTH,
  MAX_REASON_LENGTH,
} from '@dueback/domain/limits';
import {convertToMinorUnits} from '@dueback/domain/money/currency';
import type {ReaderOutcome} from '@dueback/domain/orders/readerOutcome';
import type {TenderApproval} from '@dueback/domain/orders/settlement';
import {truncateText} from '@dueback/domain/text';

import {readField, readList, readText} from './jsonFields';
import type {TerminalTransaction, TransactionStatus} from './paymentTerminal';

export const MAX_PROVIDER_REF_LENGTH = 200;
// 100 lines of 100 characters fit a TEXT column even when JSON escapes each as 6 bytes.
const MAX_RECEIPT_LINE_COUNT = 100;
const MAX_RECEIPT_LINE_LENGTH = 100;

const MESSAGE_BY_GLOBAL_STATUS = new Map([
  ['OK', 'Reader ready'],
  ['Busy', 'The reader is busy. Finish or cancel what is on its screen.'],
  ['Maintenance', 'The reader is updating. Try again in a few minutes.'],
]);
const READER_OFFLINE_MESSAGE =
  'The reader is not responding. Check that it is on and online, and that its ID is right.';

type ExpectedTransaction = Pick<
  TerminalTransaction,
  'type' | 'amount' | 'currency'
>;

function readFailureReason(response: unknown): string {
  const text = readText(response, 'Response.AdditionalResponse') ?? '';
  const fields = new URLSearchParams(text);
  const isFormEncoded = /^[\w.]+=/.test(text);
  const reason = isFormEncoded
    ? fields.get('refusalReason') || fields.get('message')
    : text;
  return truncateText(
    reason || readText(response, 'Response.ErrorCondition') || 'Declined',
    MAX_REASON_LENGTH,
  );
}

function readReceiptLines(response: unknown): string[] {
  return readList(response, 'PaymentReceipt')
    .filter(
      receipt => readText(receipt, 'DocumentQualifier') === 'CustomerReceipt',
    )
    .flatMap(receipt => readList(receipt, 'OutputContent.OutputText'))
    .flatMap(entry => {
      const fields = new URLSearchParams(readText(entry, 'Text') ?? '');
      const line = [fields.get('name')?.trim(), fields.get('value')?.trim()]
        .filter(Boolean)
        .join(': ');
      return line || fields.get('key') === 'filler'
        ? [truncateText(line, MAX_RECEIPT_LINE_LENGTH)]
        : [];
    })
    .slice(0, MAX_RECEIPT_LINE_COUNT);
}

function readTransactionDetails(response: unknown): TenderApproval {
  const identifier = readField(response, 'POIData.POITransactionID');
  return {
    providerRef: readText(identifier, 'TransactionID', MAX_PROVIDER_REF_LENGTH),
    providerTimestamp: readText(identifier, 'TimeStamp', MAX_CODE_LENGTH),
    receiptLines: readReceiptLines(response),
  };
}

function readAmount(
  response: unknown,
  name: string,
  currency: string,
): number | null {
  const field = readField(response, `PaymentResult.AmountsResp.${name}`);
  const majorAmount =
    typeof field === 'string' && field ? Number(field) : field;
  if (typeof majorAmount !== 'number') {
    return null;
  }
  const amount = convertToMinorUnits(majorAmount, currency);
  return amount > 0 && amount <= MAX_AMOUNT ? amount : null;
}

function parsePaymentApproval(
  response: unknown,
  {amount, currency}: ExpectedTransaction,
): ReaderOutcome {
  const reportedAmount = readAmount(response, 'AuthorizedAmount', currency);
  if (
    reportedAmount === null &&
    readText(response, 'Response.Result') === 'Partial'
  ) {
    return {type: 'unknown'};
  }
  const authorizedAmount = reportedAmount ?? amount;
  const tipAmount = readAmount(response, 'TipAmount', currency) ?? 0;
  const saleAmount =
    tipAmount < authorizedAmount
      ? authorizedAmount - tipAmount
      : authorizedAmount;
  const approvedAmount = Math.min(saleAmount, amount);
  const card = readField(
    response,
    'PaymentResult.PaymentInstrumentData.CardData',
  );
  return {
    type: 'approved',
    approval: {
      ...readTransactionDetails(response),
      approvedAmount,
      // Everything above the sale is recorded, so that the two add up to what the card paid.
      tipAmount: authorizedAmount - approvedAmount,
      cardBrand: readText(card, 'PaymentBrand', MAX_CODE_LENGTH),
      cardLastDigits:
        readText(card, 'MaskedPan')
          ?.trim()
          .match(/\d{4}$/)?.[0] ?? null,
    },
  };
}

/** `message` is a `SaleToPOIResponse` or a `RepeatedResponseMessageBody`. */
function parseOutcome(
  message: unknown,
  transaction: ExpectedTransaction,
): ReaderOutcome {
  const isPayment = transaction.type === 'payment';
  const response = readField(
    message,
    isPayment ? 'PaymentResponse' : 'ReversalResponse',
  );
  const result = readText(response, 'Response.Result');
  if (result === 'Failure') {
    const isBusy = readText(response, 'Response.ErrorCondition') === 'Busy';
    return {
      type: isBusy ? 'not_started' : 'declined',
      failureReason: readFailureReason(response),
    };
  }
  if (isPayment && (result === 'Success' || result === 'Partial')) {
    return parsePaymentApproval(response, transaction);
  }
  return result === 'Success'
    ? {type: 'approved', approval: readTransactionDetails(response)}
    : {type: 'unknown'};
}

export function parseTransactionResponse(
  body: unknown,
  transaction: ExpectedTransaction,
): ReaderOutcome {
  return parseOutcome(readField(body, 'SaleToPOIResponse'), transaction);
}

export function parseStatusResponse(
  body: unknown,
  transaction: ExpectedTransaction,
): TransactionStatus {
  const response = readField(
    body,
    'SaleToPOIResponse.TransactionStatusResponse',
  );
  if (readText(response, 'Response.Result') === 'Success') {
    return parseOutcome(
      readField(
        response,
        'RepeatedMessageResponse.RepeatedResponseMessageBody',
      ),
      transaction,
    );
  }
  switch (readText(response, 'Response.ErrorCondition')) {
    case 'InProgress':
      return {type: 'in_progress'};
    case 'NotFound':
      return {type: 'not_found'};
    default:
      return {type: 'unknown'};
  }
}

export function isRejection(body: unknown): boolean {
  return (
    readText(body, 'SaleToPOIRequest.EventNotification.EventToNotify') ===
    'Reject'
  );
}

/** Returns null when `body` is not a nexo message. */
export function parseDiagnosisResponse(body: unknown): ReaderStatus | null {
  const response = readField(body, 'SaleToPOIResponse.DiagnosisResponse');
  if (!response && !isRejection(body)) {
    return null;
  }
  const globalStatus =
    readText(response, 'POIStatus.GlobalStatus') ??
    readText(response, 'Response.ErrorCondition') ??
    'Unreachable';
  return {
    isReady: globalStatus === 'OK',
    message:
      MESSAGE_BY_GLOBAL_STATUS.get(globalStatus) ?? READER_OFFLINE_MESSAGE,
  };
}
