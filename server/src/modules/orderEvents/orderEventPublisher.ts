import {canAccessLocation} from '@dueback/domain/access/permissions';
import {HEARTBEAT_INTERVAL_MS} from '@dueback/domain/api/orderEvents';
import {groupBy} from '@dueback/domain/collections';

import type {ServerContext} from '../../context';
import {type BackgroundTask, startPeriodicTask} from '../../jobs/periodicTask';
import {
  type EventCursor,
  findEventsAfter,
  findUsersBySession,
} from './orderEventRepository';
import type {OrderStream} from './OrderStream';

const POLL_INTERVAL_MS = 100;

/** The streams that this instance holds. */
export interface OrderStreamRegistry {
  streams: Set<OrderStream>;
  isStopping: boolean;
}

async function closeUnauthorizedStreams(
  {database}: ServerContext,
  streams: readonly OrderStream[],
): Promise<void> {
  const userBySession = await findUsersBySession(database, [
    ...new Set(streams.map(stream => stream.subscription.sessionId)),
  ]);
  for (const stream of streams) {
    const {sessionId, locationId} = stream.subscription;
    const user = userBySession.get(sessionId);
    if (!user?.active || !canAccessLocation(user, locationId)) {
      stream.close();
    }
  }
}

/** Returns the lowest cursor of each location. */
function listLowestCursors(streams: readonly OrderStream[]): EventCursor[] {
  const cursors = streams.map(stream => stream.subscription);
  return [...groupBy(cursors, cursor => cursor.locationId).values()].map(
    group =>
      group.reduce((lowest, cursor) =>
        cursor.sequence < lowest.sequence ? cursor : lowest,
      ),
  );
}

async function publishEvents(context: ServerContext): Promise<void> {
  // A copy, because a stream that opens during the query may need earlier events than it returns.
  const streams = [...context.orderStreams.streams];
  if (streams.length === 0) {
    return;
  }
  const events = await findEventsAfter(
    context.database,
    listLowestCursors(streams),
  );
  if (events.length === 0) {
    return;
  }
  await closeUnauthorizedStreams(context, streams);
  const eventsByLocation = groupBy(events, event => event.locationId);
  for (const stream of streams) {
    stream.sendEvents(
      eventsByLocation.get(stream.subscription.locationId) ?? [],
    );
  }
}

/** Sends none while the database is unreachable, so that clients notice the outage. */
async function publishHeartbeats(context: ServerContext): Promise<void> {
  const streams = [...context.orderStreams.streams];
  if (streams.length > 0) {
    await closeUnauthorizedStreams(context, streams);
    streams.forEach(stream => stream.sendControlEvent('heartbeat'));
  }
}

/** Polls the database once for all of this instance's streams. Stopping closes them. */
export function startOrderEventPublisher(
  context: ServerContext,
): BackgroundTask {
  const {logger, orderStreams} = context;
  const tasks = [
    startPeriodicTask(logger, {
      name: 'order events',
      intervalMs: POLL_INTERVAL_MS,
      run: () => publishEvents(context),
    }),
    startPeriodicTask(logger, {
      name: 'order stream heartbeats',
      intervalMs: HEARTBEAT_INTERVAL_MS,
      run: () => publishHeartbeats(context),
    }),
  ];
  return {
    async stop() {
      orderStreams.isStopping = true;
      orderStreams.streams.forEach(stream => stream.close());
      await Promise.all(tasks.map(task => task.stop()));
    },
  };
}
