/** The responses that clients received, with their times. The checks compare them with the final state. */
import type {Order} from '@dueback/domain/api/orders';
import type {Downtime, Transfer} from '@dueback/domain/api/stockChanges';

import type {Counters} from './counters';

/** Inclusive bounds, on the shared clock, of the instant at which a write committed. */
export interface CommitWindow {
  earliestMs: number;
  latestMs: number;
}

/** The first reply that showed one version of an order. */
export interface OrderObservation extends Pick<
  Order,
  'version' | 'status' | 'startAt' | 'endAt' | 'handedOverAt'
> {
  observedMs: number;
  hasPendingPayment: boolean;
  outstandingLines: {itemId: string; qty: number}[];
  tenderCount: number;
  returnCount: number;
  historyLength: number;
  lastHistoryId: string | undefined;
}

export interface History {
  observationsByOrder: Map<string, OrderObservation[]>;
  /** One entry for each acknowledged write, named as in `listStoredEffects`. */
  effects: {orderId: string; name: string}[];
  transfers: (Transfer & {commit: CommitWindow})[];
  resolvedDowntimes: (Downtime & {commit: CommitWindow})[];
  /** For each operation name, the counts of `ok` and of each error code. */
  outcomeCounts: Record<string, Counters>;
}

export function createHistory(): History {
  return {
    observationsByOrder: new Map(),
    effects: [],
    transfers: [],
    resolvedDowntimes: [],
    outcomeCounts: {},
  };
}

export function hasPendingPayment(order: Order): boolean {
  return order.tenders.some(
    ({type, status}) => type === 'payment' && status === 'pending',
  );
}

export function recordObservation(
  history: History,
  order: Order,
  observedMs: number,
): void {
  const {version, status, startAt, endAt, handedOverAt} = order;
  const observations = history.observationsByOrder.get(order.id) ?? [];
  if (observations.some(observation => observation.version === version)) {
    return;
  }
  observations.push({
    version,
    status,
    startAt,
    endAt,
    handedOverAt,
    observedMs,
    hasPendingPayment: hasPendingPayment(order),
    outstandingLines: order.lines.map(({itemId, qty, returnedQty}) => ({
      itemId,
      qty: qty - returnedQty,
    })),
    tenderCount: order.tenders.length,
    returnCount: order.returns.length,
    historyLength: order.history.length,
    lastHistoryId: order.history.at(-1)?.id,
  });
  observations.sort((left, right) => left.version - right.version);
  history.observationsByOrder.set(order.id, observations);
}
