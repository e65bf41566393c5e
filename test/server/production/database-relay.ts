import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Stands between a server and its database, so that a test can take the database away. */
export async function relayDatabase(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const database = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const relay = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(database).setNoDelay(), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    stop() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
    start: () => once(relay.listen(Number(url.port), '127.0.0.1'), 'listening'),
  };
}
