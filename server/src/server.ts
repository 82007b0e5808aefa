import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import {
  createServerContext,
  type ServerContext,
  type ServerDependencies,
} from './context';
import {createApp} from './http/app';
import {JOB_HANDLERS} from './jobs/jobHandlers';
import {startJobWorker} from './jobs/jobWorker';
import {startOrderEventPublisher} from './modules/orderEvents/orderEventPublisher';
import {ROUTES} from './routes';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Ends the streams, finishes the requests in progress, stops the jobs and closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: ServerDependencies,
): Promise<RunningServer> {
  const context = await createServerContext(dependencies);
  const httpServer = createServer(createApp(context, ROUTES));
  await once(
    httpServer.listen(context.config.port, context.config.host),
    'listening',
  );
  const jobWorker = startJobWorker(context, JOB_HANDLERS);
  const eventPublisher = startOrderEventPublisher(context);

  async function stop(): Promise<void> {
    const timer = setTimeout(
      () => httpServer.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    // `close` would wait out the keep-alive time of a connection that becomes idle later.
    const idleTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CONNECTION_CHECK_INTERVAL_MS,
    );
    await Promise.all([
      once(httpServer.close(), 'close'),
      eventPublisher.stop(),
      jobWorker.stop(),
    ]);
    clearInterval(idleTimer);
    clearTimeout(timer);
    await context.database.destroy();
  }

  return {port: (httpServer.address() as AddressInfo).port, context, stop};
}
