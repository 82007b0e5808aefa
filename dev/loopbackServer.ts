import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

export interface LoopbackServer {
  port: number;
  url: string;
  /** Also resets the connections that are still open. */
  stop(): Promise<void>;
}

export async function startLoopbackServer(
  listener: RequestListener,
  requestedPort = 0,
): Promise<LoopbackServer> {
  const httpServer = createServer(listener);
  await once(httpServer.listen(requestedPort, '127.0.0.1'), 'listening');
  const {port} = httpServer.address() as AddressInfo;
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    async stop() {
      const closePromise = once(httpServer.close(), 'close');
      httpServer.closeAllConnections();
      await closePromise;
    },
  };
}
