import fp from 'fastify-plugin';
import { Server } from 'socket.io';
import { findCallers } from '../auth/callers.js';
import { listAudienceSessions } from '../auth/queries.js';
import { listenForChanges } from '../lib/changes.js';
import { digestOf } from '../lib/secrets.js';

/**
 * Passes changes on to this process's sockets. A socket's only room is its session, and who may
 * hear of a change is looked up each time, so no room has to follow roles or sign-outs.
 */
export const liveUpdatesPlugin = fp(async (app, { config, log, db, clock }) => {
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 1024,
  });

  // Each socket would otherwise keep the HTTP request that opened it.
  io.engine.on('connection', (transport) => (transport.request = null));

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const tokenHash = typeof token === 'string' ? digestOf(token) : null;
      const [found] = await findCallers(db, clock.now(), 'none', [{ tokenHash }]);
      if (!found) return next(new Error('signed_out'));
      socket.join(found.caller.sessionId);
      next();
    } catch {
      // A client gives up after a refusal, but comes back after a cut connection.
      socket.conn.close();
    }
  });

  async function relay(change) {
    if (io.engine.clientsCount === 0) return;
    const sessionIds = await listAudienceSessions(db, change);
    const { associationId, entity, id = null } = change;
    // To socket.io, an empty list of rooms means everyone.
    if (sessionIds.length > 0) io.to(sessionIds).emit('changed', { associationId, entity, id });
  }

  let listener;
  app.addHook('onReady', async () => {
    listener = await listenForChanges(config, log, {
      onChange: (change) => relay(change).catch((err) => log.warn({ err }, 'live update lost')),
      onGap: () => io.emit('changed', { associationId: null, entity: 'all', id: null }),
    });
  });
  // Closing the transports, rather than disconnecting, makes clients try the next replica.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', async () => listener?.close());
});
