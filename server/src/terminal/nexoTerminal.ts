import type {ReaderOutcome} from '@dueback/domain/orders/readerOutcome';

import {
  buildAbortMessage,
  buildDiagnosisMessage,
  buildEnvelope,
  buildPaymentMessage,
  buildReversalMessage,
  buildStatusMessage,
  type NexoMessage,
} from './nexoRequests';
import {
  isRejection,
  parseDiagnosisResponse,
  parseStatusResponse,
  parseTransactionResponse,
} from './nexoResponses';
import {type ConnectionFailure, postJson} from './outboundHttp';
import {
  type PaymentTerminal,
  type TerminalTransaction,
  TRANSACTION_TIMEOUT_MS,
} from './paymentTerminal';

/** Below the app's own request timeout, because a connection test waits for the answer. */
const QUERY_TIMEOUT_MS = 12_000;

type Failure =
  | ConnectionFailure
  | 'unreadable_credentials'
  | 'unauthorized'
  | 'forbidden'
  | 'wrong_address'
  | 'unexpected_status';

const FAILURE_BY_HTTP_STATUS: Record<number, Failure> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'wrong_address',
  405: 'wrong_address',
};

const MESSAGE_BY_FAILURE: Record<Failure, string> = {
  blocked:
    'The Terminal API address is not a public HTTPS address. An Admin can correct it in Settings.',
  unreachable:
    'Your payment provider cannot be reached. If this continues, check the Terminal API address in Settings.',
  untrusted_certificate:
    'The Terminal API address has an invalid security certificate. An Admin can check it in Settings.',
  interrupted: 'Your payment provider did not answer. Try again in a moment.',
  unreadable_credentials:
    'The saved address and API key can no longer be read. An Admin must enter them again in Settings.',
  unauthorized:
    'Your payment provider refused the API key. An Admin can enter it again in Settings.',
  forbidden:
    'The API key has no permission for this reader. Check the reader ID, and the key’s permissions at your provider.',
  wrong_address:
    'The address does not lead to a Terminal API. An Admin can correct it in Settings.',
  unexpected_status:
    'Your payment provider answered with an error. If this continues, check the Terminal API address in Settings.',
};

export interface NexoConnection {
  /** Null, like `apiKey`, when the stored value cannot be decrypted. */
  endpointUrl: string | null;
  apiKey: string | null;
  merchantAccountId: string;
  readerId: string;
  allowedIps: readonly string[];
  signal?: AbortSignal;
}

interface NexoReply {
  body?: unknown;
  failure?: Failure;
}

async function sendMessage(
  connection: NexoConnection,
  message: NexoMessage,
  timeoutMs = QUERY_TIMEOUT_MS,
): Promise<NexoReply> {
  const {endpointUrl, apiKey, merchantAccountId, readerId} = connection;
  if (!endpointUrl || !apiKey) {
    return {failure: 'unreadable_credentials'};
  }
  const result = await postJson({
    url: endpointUrl
      .replaceAll('{merchantAccountId}', escapeUrlSegment(merchantAccountId))
      .replaceAll('{readerId}', escapeUrlSegment(readerId)),
    headers: {'X-API-Key': apiKey},
    body: buildEnvelope(readerId, message),
    timeoutMs,
    allowedIps: connection.allowedIps,
    signal: connection.signal,
  });
  if ('failure' in result || result.status < 300) {
    return result;
  }
  return {
    failure: FAILURE_BY_HTTP_STATUS[result.status] ?? 'unexpected_status',
  };
}

/** The round trip through UTF-8 replaces a lone surrogate, on which `encodeURIComponent` throws. */
function escapeUrlSegment(text: string): string {
  return encodeURIComponent(Buffer.from(text).toString());
}

async function sendTransaction(
  connection: NexoConnection,
  message: NexoMessage,
  transaction: TerminalTransaction,
): Promise<ReaderOutcome> {
  const {body, failure} = await sendMessage(
    connection,
    message,
    TRANSACTION_TIMEOUT_MS,
  );
  if (!failure) {
    return parseTransactionResponse(body, transaction);
  }
  if (failure === 'interrupted' || failure === 'unexpected_status') {
    return {type: 'unknown'};
  }
  // `unreachable` is transient. The other failures require an Admin's action.
  return {
    type: failure === 'unreachable' ? 'not_started' : 'declined',
    failureReason: MESSAGE_BY_FAILURE[failure],
  };
}

export function createNexoTerminal(
  connection: NexoConnection,
): PaymentTerminal {
  return {
    requestPayment: transaction =>
      sendTransaction(
        connection,
        buildPaymentMessage(transaction),
        transaction,
      ),

    requestRefund: (transaction, original) =>
      sendTransaction(
        connection,
        buildReversalMessage(transaction, original),
        transaction,
      ),

    async abortPayment(transaction) {
      const {body, failure} = await sendMessage(
        connection,
        buildAbortMessage(transaction),
      );
      return !failure && !isRejection(body);
    },

    async getTransactionStatus(transaction) {
      const {body} = await sendMessage(
        connection,
        buildStatusMessage(transaction),
      );
      return parseStatusResponse(body, transaction);
    },

    async getReaderStatus() {
      const {body, failure} = await sendMessage(
        connection,
        buildDiagnosisMessage(),
      );
      return (
        parseDiagnosisResponse(body) ?? {
          isReady: false,
          message: MESSAGE_BY_FAILURE[failure ?? 'wrong_address'],
        }
      );
    },
  };
}
