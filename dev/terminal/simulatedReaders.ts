import {sumBy} from '@dueback/domain/collections';

import {
  type ApprovalAmounts,
  type CaptureById,
  capturePayment,
  reverseCapture,
} from './acquirer';
import {
  buildFailure,
  buildResponse,
  buildSuccess,
  type NexoRequest,
  OFFLINE_REJECTION,
} from './messages';

const DECLINE_REASON = '210 Not enough balance';

/** What happens to one payment or refund. The empty outcome is an approval. */
export interface SimulatedOutcome extends ApprovalAmounts {
  result?: 'approve' | 'decline';
  /**
   * Each resets the connection. `lose_request` does so before the reader sees
   * the request, `lose_reply` after the result, and `disconnect` at once: the
   * reader then reaches its result offline.
   */
  fault?: 'lose_request' | 'lose_reply' | 'disconnect';
  /** How long a `disconnect` lasts; by default until `reconnectReaders`. */
  offlineMs?: number;
  /** Time until the result. Infinity waits for `finishTransactions` or an abort. */
  delayMs?: number;
  /** The card was presented just before the abort arrived. */
  isAbortIgnored?: boolean;
}

/** The JSON-serializable state of the readers and their acquirer. */
export interface SimulatorState {
  captures: CaptureById;
  responseByServiceId: Record<string, object>;
}

export interface ReaderOptions {
  /** The default for an outcome's `delayMs`. */
  delayMs?: number;
  /** Called for a payment or refund when no outcome is queued. */
  chooseOutcome?(request: NexoRequest): SimulatedOutcome;
  state?: SimulatorState;
  onStateChange?(): void;
}

interface ActiveTransaction {
  serviceId: string;
  outcome: SimulatedOutcome;
  finish(content?: object): void;
}

/** Every reader of one merchant account. Every reader ID is valid, and each reader processes one transaction at a time. */
export class SimulatedReaders {
  /** Oldest first. */
  readonly requests: NexoRequest[] = [];
  /** Dequeued in order by the next payments and refunds. */
  readonly queuedOutcomes: SimulatedOutcome[] = [];
  readonly state: SimulatorState;
  private readonly activeByReader = new Map<string, ActiveTransaction>();
  private readonly reconnectTimeByReader = new Map<string, number>();

  constructor(private readonly options: ReaderOptions) {
    this.state = options.state ?? {captures: {}, responseByServiceId: {}};
  }

  queueOutcome(...outcomes: SimulatedOutcome[]): void {
    this.queuedOutcomes.push(...outcomes);
  }

  getRequests(category: string): NexoRequest[] {
    return this.requests.filter(
      ({MessageHeader}) => MessageHeader.MessageCategory === category,
    );
  }

  /** Returns captures, tips included, minus refunds: for one order, or for all. */
  getNetCapturedAmount(orderNumber?: string): number {
    const captures = Object.values(this.state.captures).filter(
      ({saleReference}) =>
        !orderNumber || saleReference.startsWith(`${orderNumber}-`),
    );
    return sumBy(
      captures,
      capture => capture.capturedAmount - capture.refundedAmount,
    );
  }

  finishTransactions(): void {
    this.activeByReader.forEach(transaction => transaction.finish());
  }

  disconnectReader(readerId: string, offlineMs = Infinity): void {
    this.reconnectTimeByReader.set(readerId, Date.now() + offlineMs);
  }

  reconnectReaders(): void {
    this.reconnectTimeByReader.clear();
  }

  /** Returns the response body, or null to reset the connection. */
  async handleRequest(request: NexoRequest): Promise<object | string | null> {
    this.requests.push(request);
    const readerId = request.MessageHeader.POIID;
    if (Date.now() < (this.reconnectTimeByReader.get(readerId) ?? 0)) {
      return OFFLINE_REJECTION;
    }
    const activeTransaction = this.activeByReader.get(readerId);
    if (request.AbortRequest) {
      const {ServiceID} = request.AbortRequest.MessageReference;
      if (
        activeTransaction?.serviceId === ServiceID &&
        !activeTransaction.outcome.isAbortIgnored
      ) {
        activeTransaction.finish(
          buildFailure('Aborted', {message: 'Cancelled at the till'}),
        );
      }
      return 'ok';
    }
    if (!request.PaymentRequest && !request.ReversalRequest) {
      return {
        SaleToPOIResponse: buildResponse(
          request,
          this.handleQuery(request, activeTransaction),
        ),
      };
    }
    const response = activeTransaction
      ? this.storeResponse(
          request,
          buildFailure('Busy', {message: 'The reader is busy'}),
        )
      : await this.runTransaction(request);
    return response && {SaleToPOIResponse: response};
  }

  private handleQuery(
    request: NexoRequest,
    activeTransaction?: ActiveTransaction,
  ): object {
    if (!request.TransactionStatusRequest) {
      return buildSuccess({
        POIStatus: {GlobalStatus: activeTransaction ? 'Busy' : 'OK'},
      });
    }
    const {ServiceID} = request.TransactionStatusRequest.MessageReference;
    const response = this.state.responseByServiceId[ServiceID];
    return response
      ? buildSuccess({
          RepeatedMessageResponse: {RepeatedResponseMessageBody: response},
        })
      : buildFailure(
          activeTransaction?.serviceId === ServiceID
            ? 'InProgress'
            : 'NotFound',
        );
  }

  private storeResponse(request: NexoRequest, content: object): object {
    const response = buildResponse(request, content);
    this.state.responseByServiceId[request.MessageHeader.ServiceID] = response;
    this.options.onStateChange?.();
    return response;
  }

  private applyOutcome(
    request: NexoRequest,
    outcome: SimulatedOutcome,
  ): object {
    const isApproved = outcome.result !== 'decline';
    if (isApproved && request.PaymentRequest) {
      return capturePayment(
        this.state.captures,
        request.PaymentRequest,
        outcome,
      );
    }
    if (isApproved && request.ReversalRequest) {
      return reverseCapture(this.state.captures, request.ReversalRequest);
    }
    return buildFailure('Refusal', {refusalReason: DECLINE_REASON});
  }

  private async runTransaction(request: NexoRequest): Promise<object | null> {
    const outcome =
      this.queuedOutcomes.shift() ??
      this.options.chooseOutcome?.(request) ??
      {};
    if (outcome.fault === 'lose_request') {
      return null;
    }
    const {POIID: readerId, ServiceID: serviceId} = request.MessageHeader;
    const delayMs = outcome.delayMs ?? this.options.delayMs ?? 0;
    const completion = new Promise<object>(resolve => {
      const finish = (content = this.applyOutcome(request, outcome)): void => {
        clearTimeout(timer);
        this.activeByReader.delete(readerId);
        resolve(this.storeResponse(request, content));
      };
      const timer =
        delayMs === Infinity ? undefined : setTimeout(finish, delayMs).unref();
      this.activeByReader.set(readerId, {serviceId, outcome, finish});
    });
    if (outcome.fault === 'disconnect') {
      this.disconnectReader(readerId, outcome.offlineMs);
      return null;
    }
    const response = await completion;
    return outcome.fault === 'lose_reply' ? null : response;
  }
}
