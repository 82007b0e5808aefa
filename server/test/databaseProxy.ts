import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

const DEFAULT_MYSQL_PORT = 3306;

/** Forwards a loopback port to the database at `databaseUrl`, so that a test can simulate an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {
    host: url.hostname,
    port: Number(url.port || DEFAULT_MYSQL_PORT),
  };
  const sockets = new Set();
  let isAvailable = true;

  const proxyServer = createServer({noDelay: true}, socket => {
    if (!isAvailable) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect({...target, noDelay: true}), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxyServer.address().port}`;

  function startOutage() {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    url: url.href,
    startOutage,
    endOutage() {
      isAvailable = true;
    },
    async stop() {
      startOutage();
      await once(proxyServer.close(), 'close');
    },
  };
}
