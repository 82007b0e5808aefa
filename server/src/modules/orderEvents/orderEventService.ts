import {
  type OrderEventBatch,
  type OrderEventQuery,
  type OrderStreamQuery,
  sequenceSchema,
} from '@dueback/domain/api/orderEvents';
import {createSession} from 'better-sse';
import type {Request, Response} from 'express';

import type {StaffContext} from '../../context';
import type {SessionContext} from '../auth/authService';
import {requireLocation} from '../locations/locationService';
import {
  findEventsAfter,
  getLatestSequence,
  isOrderEvent,
} from './orderEventRepository';
import {OrderStream} from './OrderStream';

const MAX_REPLAYED_EVENT_COUNT = 1000;

/** After a restored backup, the returned `sequence` can be lower than `afterSequence`. */
export async function listOrderEvents(
  context: StaffContext,
  {locationId, afterSequence = Infinity}: OrderEventQuery,
): Promise<OrderEventBatch> {
  const {database, businessId} = context;
  await requireLocation(context, locationId);
  const latestSequence = await getLatestSequence(context, locationId);
  if (afterSequence >= latestSequence) {
    return {data: [], sequence: latestSequence};
  }
  const sequence = Math.max(
    afterSequence,
    latestSequence - MAX_REPLAYED_EVENT_COUNT,
  );
  const data = await findEventsAfter(database, [
    {businessId, locationId, sequence},
  ]);
  return {
    data: data.filter(isOrderEvent),
    sequence: data.at(-1)?.sequence ?? latestSequence,
  };
}

/** Sends the events after `Last-Event-ID` or `afterSequence`, then registers the stream for new ones. */
export async function openOrderStream(
  context: SessionContext,
  {locationId, afterSequence, controlEvents}: OrderStreamQuery,
  request: Request,
  response: Response,
): Promise<void> {
  const {businessId, sessionId, orderStreams} = context;
  const lastEventId = sequenceSchema.safeParse(request.get('Last-Event-ID'));
  const missedEvents = await listOrderEvents(context, {
    locationId,
    afterSequence: lastEventId.data ?? afterSequence,
  });
  // A `retry` field would make react-native-sse reconnect by itself, with a stale token.
  const session = await createSession(request, response, {
    retry: null,
    keepAlive: null,
  });
  const stream = new OrderStream(
    {
      businessId,
      locationId,
      sessionId,
      sequence: 0,
      hasControlEvents: controlEvents,
    },
    session,
    response,
  );
  stream.sendEvents(missedEvents.data);
  stream.subscription.sequence = missedEvents.sequence;
  stream.sendControlEvent('heartbeat');
  if (orderStreams.isStopping || response.destroyed) {
    stream.close();
    return;
  }
  orderStreams.streams.add(stream);
  response.once('close', () => orderStreams.streams.delete(stream));
}
