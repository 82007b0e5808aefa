import {
  HEARTBEAT_INTERVAL_MS,
  type OrderEventBatch,
  orderEventQuerySchema,
  orderStreamQuerySchema,
} from '@dueback/domain/api/orderEvents';
import type {OrderEvent} from '@dueback/domain/api/orders';
import {parseInput} from '@dueback/domain/api/parseInput';
import type {OrderRecord} from '@dueback/domain/orders/types';
import {createSession} from 'better-sse';

import {OrderStream} from '../../server/src/modules/orderEvents/OrderStream';
import {
  type RequestContext,
  requireLocation,
  type RouteHandlers,
} from './route';
import type {MemoryStore} from './store';

export function publishOrderEvent(
  store: MemoryStore,
  {id, locationId}: OrderRecord,
  type: OrderEvent['type'],
): void {
  const events = store.eventsByLocationId.get(locationId) ?? [];
  const event: OrderEvent = {orderId: id, sequence: events.length + 1, type};
  store.eventsByLocationId.set(locationId, [...events, event]);
  for (const stream of store.streams) {
    if (stream.subscription.locationId === locationId) {
      stream.sendEvents([event]);
    }
  }
}

function listEvents(context: RequestContext): OrderEventBatch {
  const {locationId, afterSequence = Infinity} = parseInput(
    orderEventQuerySchema,
    context.request.query,
  );
  requireLocation(context, locationId);
  const events = context.store.eventsByLocationId.get(locationId) ?? [];
  return {data: events.slice(afterSequence), sequence: events.length};
}

async function openStream(context: RequestContext): Promise<void> {
  const {store, user, request, response} = context;
  const {locationId, controlEvents} = parseInput(
    orderStreamQuerySchema,
    request.query,
  );
  const {businessId} = requireLocation(context, locationId);
  const session = await createSession(request, response, {
    retry: null,
    keepAlive: null,
  });
  const {data, sequence} = listEvents(context);
  const subscription = {
    businessId,
    locationId,
    sessionId: user.id,
    sequence: sequence - data.length,
    hasControlEvents: controlEvents,
  };
  const stream = new OrderStream(subscription, session, response);
  const sendHeartbeat = (): void => stream.sendControlEvent('heartbeat');
  const heartbeatTimer = setInterval(
    sendHeartbeat,
    HEARTBEAT_INTERVAL_MS,
  ).unref();
  stream.sendEvents(data);
  sendHeartbeat();
  store.streams.add(stream);
  response.once('close', () => {
    clearInterval(heartbeatTimer);
    store.streams.delete(stream);
  });
}

export const eventQueries: RouteHandlers = {
  '/orders/events': listEvents,
  '/orders/stream': openStream,
};
