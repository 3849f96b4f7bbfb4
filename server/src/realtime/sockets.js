import { randomUUID } from 'node:crypto';
import { HEARTBEAT_MS, SOCKET_CLOSE, clientFrame, id } from '@local-chess/domain';
import { Refusal } from '../errors.js';
import { topics } from './bus.js';

export const MAX_FRAME_BYTES = 16 * 1024;
const MAX_UNSENT_BYTES = 1024 * 1024;
const MAX_WAITING_FRAMES = 200;
const MAX_SOCKETS_A_PLAYER = 20;

function readFrame(bytes) {
  try {
    return JSON.parse(bytes);
  } catch {
    return null;
  }
}

/** One connection to `/ws`: signs it in, then hands its frames to the features, in order. */
function serve(socket, { auth, bus, clock, frameHandlers, log }) {
  const subscriptions = new Map();
  let queue = Promise.resolve();
  let waiting = 0;
  let token = null;
  let expiresAt = clock.now() + HEARTBEAT_MS;
  let isAlive = true;
  let lease = null;

  const client = {
    id: randomUUID(),
    close: (code) => socket.close(code),
    send(frame) {
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
      else socket.send(JSON.stringify(frame));
    },
    /** Keeps one `{renew, release}` for as long as the socket lives. Null gives it up. */
    async hold(next) {
      const previous = lease;
      lease = next;
      await (next ? next.renew() : previous?.release());
    },
    /** Puts a topic, or null for none, in the named slot. */
    follow(slot, topic) {
      subscriptions.get(slot)?.();
      const isOpen = socket.readyState === socket.OPEN;
      subscriptions.set(slot, topic && isOpen ? bus.subscribe(topic, client) : null);
    },
  };

  async function signIn(frame) {
    const user = await auth.authenticate(frame.token);
    if (!bus.isListening()) return client.close(SOCKET_CLOSE.restarting);
    if (!token && bus.count(topics.user(user.id)) >= MAX_SOCKETS_A_PLAYER) {
      return client.close(SOCKET_CLOSE.tooMany);
    }
    token = frame.token;
    expiresAt = user.tokenExpiresAt;
    client.follow('user', topics.user(user.id));
    client.follow('session', topics.session(user.sessionId));
    client.send({ type: 'ready' });
  }

  async function answer(raw) {
    const { data: frame } = clientFrame.safeParse(raw);
    if (frame?.type === 'auth') return signIn(frame);
    if (!token) return client.close(SOCKET_CLOSE.unauthorized);
    if (frame?.type === 'ping') return client.send({ type: 'pong' });
    const handle = frameHandlers[frame?.type];
    if (!handle)
      return client.send({ type: 'error', error: 'invalid', id: id.safeParse(raw?.id).data });
    return handle(await auth.authenticate(token), frame, client);
  }

  function fail(error) {
    if (error.status === 401) return client.close(SOCKET_CLOSE.unauthorized);
    if (error instanceof Refusal) return client.send({ type: 'error', error: 'not_allowed' });
    log.error({ err: error }, 'A frame failed');
    client.close(SOCKET_CLOSE.restarting);
  }

  const enqueue = (step) => (queue = queue.then(step).catch(fail));

  const heartbeat = setInterval(() => {
    if (!isAlive) return socket.terminate();
    if (clock.now() >= expiresAt) return client.close(SOCKET_CLOSE.unauthorized);
    isAlive = false;
    socket.ping();
    enqueue(() => lease?.renew());
  }, HEARTBEAT_MS);

  socket.on('pong', () => (isAlive = true));
  socket.on('message', (bytes) => {
    if (++waiting > MAX_WAITING_FRAMES) return client.close(SOCKET_CLOSE.tooMany);
    enqueue(() => answer(readFrame(bytes))).then(() => waiting--);
  });
  socket.on('close', () => {
    clearInterval(heartbeat);
    enqueue(() => client.hold(null));
    for (const slot of subscriptions.keys()) client.follow(slot, null);
  });
}

export default function socketRoute(app, parts) {
  app.get('/ws', { websocket: true, schema: { hide: true } }, (socket) => serve(socket, parts));
}
