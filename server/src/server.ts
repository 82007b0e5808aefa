import {
  createServerContext,
  type ServerContext,
  type ServerDependencies,
} from './context';
import {createApp} from './http/app';
import {startHttpServer} from './http/httpServer';
import {JOB_HANDLERS} from './jobs/jobHandlers';
import {startJobWorker} from './jobs/jobWorker';
import {startPruning} from './jobs/pruning';
import {startOrderEventPublisher} from './modules/orderEvents/orderEventPublisher';
import {ROUTES} from './routes';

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
  const httpServer = await startHttpServer(context, createApp(context, ROUTES));
  const tasks = [
    httpServer,
    startJobWorker(context, JOB_HANDLERS),
    startOrderEventPublisher(context),
    startPruning(context),
  ];

  async function stop(): Promise<void> {
    await Promise.all(tasks.map(task => task.stop()));
    await context.database.destroy();
  }

  return {port: httpServer.port, context, stop};
}
