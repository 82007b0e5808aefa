import type {BooleanColumn} from '../columns';

export interface TerminalTables {
  /** One row for each merchant account ID and address ever connected, so that earlier tenders keep their route. */
  terminalAccounts: {
    id: string;
    businessId: string;
    /** Highest for the row that was saved last. */
    revision: number;
    merchantAccountId: string;
    endpointHash: string;
    encryptedEndpointUrl: string;
    encryptedApiKey: string;
    encryptedHmacKey: string | null;
  };
  /** The reader request behind a `nexo` payment or refund tender. */
  terminalOperations: {
    tenderId: string;
    businessId: string;
    orderId: string;
    accountId: string;
    readerId: string;
    /** Committed with `sentAt` before the request is sent. Both are null while no request can have reached the reader. */
    serviceId: string | null;
    sentAt: Date | null;
    isAbortRequested: BooleanColumn;
    /** Identifies the approved transaction in the acquirer's notifications. */
    acquirerRef: string | null;
  };
  readerLocks: {
    businessId: string;
    readerId: string;
    /** The order whose payment is pending on the reader. */
    paymentOrderId: string | null;
    paymentOrderNumber: string | null;
    /** The refund that the reader is processing. */
    refundTenderId: string | null;
  };
}
