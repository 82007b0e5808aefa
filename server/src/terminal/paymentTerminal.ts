import type {ReaderStatus} from '@dueback/domain/api/readers';
import type {ReaderOutcome} from '@dueback/domain/orders/readerOutcome';

/** A reader may take 150 s over a payment. A request that has not reached it by this timeout never will. */
export const TRANSACTION_TIMEOUT_MS = 160_000;

export interface TerminalTransaction {
  type: 'payment' | 'refund';
  serviceId: string;
  saleReference: string;
  /** Minor units of `currency`. */
  amount: number;
  currency: string;
  sentAt: Date;
}

export interface OriginalPayment {
  providerRef: string;
  providerTimestamp: string;
  /** Includes the tip. */
  capturedAmount: number;
}

export type TransactionStatus = ReaderOutcome | {type: 'not_found'};

/** One card reader. A failed call is a result; a method rejects only when the caller's signal aborts. */
export interface PaymentTerminal {
  requestPayment(transaction: TerminalTransaction): Promise<ReaderOutcome>;
  requestRefund(
    transaction: TerminalTransaction,
    original: OriginalPayment,
  ): Promise<ReaderOutcome>;
  /** Returns whether the request was delivered. The payment may be approved either way. */
  abortPayment(transaction: TerminalTransaction): Promise<boolean>;
  getTransactionStatus(
    transaction: TerminalTransaction,
  ): Promise<TransactionStatus>;
  getReaderStatus(): Promise<ReaderStatus>;
}
