import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';

const DEFAULT_MYSQL_PORT = 3306;
const COMMIT_STATEMENT = Buffer.from('commit');

export interface DatabaseProxy {
  /** `databaseUrl` with the proxy's address. */
  url: string;
  closeConnections(): void;
  /** Closes the connections, and resets new ones until `endOutage`. */
  startOutage(): void;
  endOutage(): void;
  /** Delivers the next COMMIT, and closes its connection before the reply. */
  interruptNextCommit(onInterrupt: () => void): void;
  stop(): Promise<void>;
}

/** Forwards loopback connections to `databaseUrl`, so that faults affect no other client of that server. */
export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const {hostname, port} = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  const interruptCallbacks: (() => void)[] = [];
  let isAvailable = true;

  const proxy = createServer({noDelay: true}, client => {
    if (!isAvailable) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect({
      host: hostname,
      port: Number(port) || DEFAULT_MYSQL_PORT,
      noDelay: true,
    });
    clientSockets.add(client);
    client.on('data', packet => {
      upstream.write(packet);
      if (
        interruptCallbacks.length > 0 &&
        packet.subarray(-COMMIT_STATEMENT.length).equals(COMMIT_STATEMENT)
      ) {
        client.destroy();
        interruptCallbacks.shift()?.();
      }
    });
    upstream.on('data', packet => client.write(packet));
    client.on('error', () => client.destroy());
    upstream.on('error', () => client.destroy());
    upstream.on('close', () => client.destroy());
    client.on('close', () => {
      clientSockets.delete(client);
      upstream.end();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const closeConnections = (): void =>
    clientSockets.forEach(socket => socket.destroy());
  return {
    url: url.href,
    closeConnections,
    startOutage() {
      isAvailable = false;
      closeConnections();
    },
    endOutage() {
      isAvailable = true;
    },
    interruptNextCommit: onInterrupt => interruptCallbacks.push(onInterrupt),
    async stop() {
      const closePromise = once(proxy.close(), 'close');
      closeConnections();
      await closePromise;
    },
  };
}
