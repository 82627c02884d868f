import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A wire between Ograda and PostgreSQL that can be cut, while the server itself is left alone. */
export async function startDatabaseRelay(connectionString) {
  const { host, port, user, password, database } = new pg.Client({ connectionString });
  const server = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let reachable = true;

  const relay = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    if (reachable) pipeline(socket, connect({ ...server, noDelay: true }), socket, () => {});
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  function cut() {
    const count = sockets.size;
    for (const socket of sockets) socket.destroy();
    return count;
  }

  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${login}@127.0.0.1:${relay.address().port}/${database}`,
    /** Drops every connection, and says how many there were. */
    cut,
    /** While the database is unreachable a new connection meets silence, as on a dead network. */
    setReachable(isReachable) {
      reachable = isReachable;
    },
    close() {
      cut();
      relay.close();
    },
  };
}
