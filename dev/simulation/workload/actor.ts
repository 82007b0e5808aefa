import type {ErrorBody} from '@dueback/domain/api/errors';
import type {Order} from '@dueback/domain/api/orders';

import type {Random} from '../../random';
import {incrementCounter} from '../counters';
import {type CommitWindow, type History, recordObservation} from '../history';
import type {ApiRequest, ClusterClient} from '../infrastructure/clusterClient';
import type {SharedClock} from '../infrastructure/sharedClock';
import type {SimulatedBusiness} from './business';

/** The state that all actors share. */
export interface Workload {
  business: SimulatedBusiness;
  history: History;
  clock: SharedClock;
  /** The latest known version of each order that staff still have to act on. */
  openOrders: Map<string, Order>;
  couponCode: string | null;
  startedOperationCount: number;
  maxOperationCount: number;
}

/** A tablet, or the storefront while it sells for one location. */
export interface Actor {
  workload: Workload;
  client: ClusterClient;
  random: Random;
  locationId: string;
}

/** One write, however many times it is delivered. */
export interface Operation extends ApiRequest {
  name: string;
  /** What the write must add to its order exactly once, as named by `listStoredEffects`. */
  effect?: string;
}

/** Resolves to undefined when `operation` is refused, or `maxOperationCount` is reached. */
export async function runOperation<Body extends {id: string}>(
  {workload, client}: Actor,
  operation: Operation,
): Promise<(Body & {commit: CommitWindow}) | undefined> {
  const {history, clock} = workload;
  if (workload.startedOperationCount === workload.maxOperationCount) {
    return undefined;
  }
  workload.startedOperationCount += 1;
  const earliestMs = clock.getTimeMs();
  const response = await client.write(operation);
  const outcomeCounts = (history.outcomeCounts[operation.name] ??= {});
  if (response.status >= 300) {
    incrementCounter(outcomeCounts, (response.body as ErrorBody).error.code);
    return undefined;
  }
  incrementCounter(outcomeCounts, 'ok');
  const body = response.body as Body;
  if (operation.effect) {
    history.effects.push({orderId: body.id, name: operation.effect});
  }
  return {...body, commit: {earliestMs, latestMs: clock.getTimeMs()}};
}

function observeOrder(
  {history, clock, openOrders}: Workload,
  order: Order,
): void {
  recordObservation(history, order, clock.getTimeMs());
  const latestObservation = history.observationsByOrder.get(order.id)?.at(-1);
  if (latestObservation?.version !== order.version) {
    return;
  }
  const unsettledAmount =
    order.amountDue + order.refundDue + order.refundPending;
  if (order.closedAt && unsettledAmount === 0) {
    openOrders.delete(order.id);
  } else {
    openOrders.set(order.id, order);
  }
}

export async function runOrderOperation(
  tablet: Actor,
  operation: Operation,
): Promise<Order | undefined> {
  const order = await runOperation<Order>(tablet, operation);
  if (order) {
    observeOrder(tablet.workload, order);
  }
  return order;
}

export async function readOrder(
  tablet: Actor,
  orderId: string,
): Promise<Order> {
  const order = await tablet.client.read<Order>(`/orders/${orderId}`);
  observeOrder(tablet.workload, order);
  return order;
}

export function listOpenOrders({workload, locationId}: Actor): Order[] {
  return [...workload.openOrders.values()].filter(
    order => order.locationId === locationId,
  );
}
