import {once} from 'node:events';
import {
  createServer,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import {type AddressInfo, Server as TcpServer} from 'node:net';

import type {ServerDependencies} from '../context';

/** Above a reverse proxy's idle timeout, so that the proxy never reuses a connection that is being closed. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 250;

interface HttpServer {
  port: number;
  /** Refuses new connections, and resolves once the requests in progress are answered. */
  stop(): Promise<void>;
}

function disableKeepAlive(response: ServerResponse): void {
  if (!response.headersSent) {
    response.setHeader('Connection', 'close');
  }
}

export async function startHttpServer(
  {config, logger}: ServerDependencies,
  listener: RequestListener,
): Promise<HttpServer> {
  const openResponses = new Set<ServerResponse>();
  const server = createServer({keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS});
  server.on('request', (request, response) => {
    openResponses.add(response);
    response.once('close', () => openResponses.delete(response));
    if (!server.listening) {
      disableKeepAlive(response);
    }
    listener(request, response);
  });
  await once(server.listen(config.port, config.host), 'listening');

  async function stop(): Promise<void> {
    openResponses.forEach(disableKeepAlive);
    const idleTimer = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CONNECTION_CHECK_INTERVAL_MS,
    );
    const shutdownTimer = setTimeout(() => {
      logger.warn({requestCount: openResponses.size}, 'Shutdown timed out');
      server.closeAllConnections();
    }, SHUTDOWN_TIMEOUT_MS);
    // `server.close` would end idle connections at once, resetting a request that a busy proxy has just sent.
    await once(TcpServer.prototype.close.call(server), 'close');
    clearInterval(idleTimer);
    clearTimeout(shutdownTimer);
  }

  return {port: (server.address() as AddressInfo).port, stop};
}
