import websocket from '@fastify/websocket';
import { SOCKET_CLOSE } from '@local-chess/domain';
import { Client } from '../realtime/sockets.js';
import { SOCKET_LIMITS } from './limits.js';

export const acceptSockets = (app) =>
  app.register(websocket, {
    options: {
      maxPayload: SOCKET_LIMITS.frameBytes,
      closeTimeout: SOCKET_LIMITS.closeMs,
      clientTracking: false,
    },
    errorHandler(error, socket, request) {
      // The client broke the protocol or a limit, and `ws` is closing with the code that says which.
      if (error.code?.startsWith('WS_ERR_')) return;
      request.log.error({ err: error }, 'A socket failed');
      socket.terminate();
    },
    // `socketRoute` closes the sockets, since it knows when their work is done.
    preClose: (done) => done(),
  });

/** Serves `/ws`, and at a stop closes every socket before the database goes. */
export function socketRoute(app, parts) {
  const clients = new Set();
  // Sockets that have yet to send their first frame, oldest first, each with its deadline.
  const silent = new Map();
  let onAllEnded;

  function stopWaitingFor(client) {
    clearTimeout(silent.get(client));
    silent.delete(client);
  }

  app.get('/ws', { websocket: true }, (socket, request) => {
    const client = new Client(socket, request.raw.socket, parts, () => {
      stopWaitingFor(client);
      clients.delete(client);
      if (!clients.size) onAllEnded?.();
    });
    clients.add(client);
    if (onAllEnded) return client.close(SOCKET_CLOSE.restarting);

    // An app signs in at once, so dropping the oldest keeps a crowd of idlers from shutting it out.
    if (silent.size >= SOCKET_LIMITS.silent) {
      const [oldest] = silent.keys();
      stopWaitingFor(oldest);
      oldest.turnAway('sockets');
    }
    const giveUp = () => client.close(SOCKET_CLOSE.unauthorized, 'Send auth first.');
    silent.set(client, setTimeout(giveUp, SOCKET_LIMITS.silentMs));
    socket.once('message', () => stopWaitingFor(client));
  });

  app.addHook('preClose', async () => {
    const allEnded = new Promise((resolve) => (onAllEnded = resolve));
    for (const client of clients) client.close(SOCKET_CLOSE.restarting);
    if (clients.size) await allEnded;
  });
}
