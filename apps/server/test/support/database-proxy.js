import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A TCP proxy to the environment's database, so that a test can cut the connection to it. */
export async function startDatabaseProxy(environment) {
  const { host, port, user, password, database } = new pg.Client(
    environment.variables.DATABASE_URL,
  );
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyPort = server.address().port;
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  const proxy = {
    url: `postgres://${credentials}@127.0.0.1:${proxyPort}/${database}`,
    start: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    /** Keeps the open connections but forwards nothing more from them. */
    freezeConnections() {
      for (const socket of sockets) socket.unpipe().resume();
    },
  };
  environment.addCleanup(proxy.stop);
  return proxy;
}
