import { randomUUID } from 'node:crypto';
import { HEARTBEAT_MS, SOCKET_CLOSE, clientFrame, id } from '@local-chess/domain';
import { corkForThisTurn } from '../cork.js';
import { Refusal } from '../errors.js';
import { SOCKET_LIMITS, isTooDeep } from '../http/limits.js';
import { topics } from './bus.js';

function readFrame(bytes) {
  try {
    const frame = JSON.parse(bytes);
    return isTooDeep(frame) ? null : frame;
  } catch {
    return null;
  }
}

/**
 * One connection to `/ws`: signs it in, then hands its frames to the features, in order.
 * It is a class so that thousands of idle sockets share their methods.
 */
export class Client {
  id = randomUUID();
  #socket;
  #wire;
  #parts;
  #subscriptions = new Map();
  /** Frames as bytes, and the client's own steps as functions. */
  #inbox = [];
  #isWorking = false;
  #windowEndsAt = 0;
  #framesInWindow = 0;
  #userId = null;
  #expiresAt = Infinity;
  #isAlive = true;
  #isRefused = false;
  #lease = null;

  /**
   * `wire` is the TCP socket beneath. `onEnded` runs once the socket has closed and its last frame
   * is dealt with.
   */
  constructor(socket, wire, parts, onEnded) {
    this.#socket = socket;
    this.#wire = wire;
    this.#parts = parts;
    const heartbeat = setInterval(() => this.#beat(), HEARTBEAT_MS);

    socket.on('pong', () => (this.#isAlive = true));
    socket.on('ping', () => this.#admit());
    socket.on('message', (bytes) => this.#admit() && this.#enqueue(bytes));
    socket.on('close', () => {
      clearInterval(heartbeat);
      for (const slot of this.#subscriptions.keys()) this.follow(slot, null);
      this.#enqueue(() => this.hold(null).finally(onEnded));
    });
  }

  send(frame) {
    this.sendText(JSON.stringify(frame));
  }

  /** The frames of one turn of the event loop go out in one write. */
  sendText(text) {
    if (!this.#wire.writableCorked) {
      if (this.#socket.bufferedAmount > SOCKET_LIMITS.unsentBytes)
        return this.close(SOCKET_CLOSE.tooSlow);
      corkForThisTurn(this.#wire);
    }
    this.#socket.send(text);
  }

  /** Frames that still wait are dropped: a client sends again whatever was not confirmed. */
  close(code, reason) {
    this.#isRefused = true;
    this.#socket.close(code, reason);
  }

  /** Names the limit that was passed, and closes. */
  turnAway(reason) {
    this.send({ type: 'error', error: 'rate_limited', reason });
    this.close(SOCKET_CLOSE.tooMany, reason);
  }

  /** Keeps one `{renew, release}` for as long as the socket lives. Null gives it up. */
  async hold(next) {
    const previous = this.#lease;
    this.#lease = next;
    await (next ? next.renew() : previous?.release());
  }

  /** Puts a topic, or null for none, in the named slot. */
  follow(slot, topic) {
    this.#subscriptions.get(slot)?.();
    const isOpen = this.#socket.readyState === this.#socket.OPEN;
    this.#subscriptions.set(slot, topic && isOpen ? this.#parts.bus.subscribe(topic, this) : null);
  }

  #admit() {
    if (this.#isRefused) return false;
    const { frames, waitingFrames } = SOCKET_LIMITS;
    const now = this.#parts.clock.now();
    if (now >= this.#windowEndsAt) {
      this.#windowEndsAt = now + frames.windowMs;
      this.#framesInWindow = 0;
    }
    if (++this.#framesInWindow <= frames.max && this.#inbox.length < waitingFrames) return true;
    this.turnAway('frames');
    return false;
  }

  #enqueue(item) {
    this.#inbox.push(item);
    if (!this.#isWorking) this.#work();
  }

  async #work() {
    this.#isWorking = true;
    while (this.#inbox.length) {
      const item = this.#inbox.shift();
      try {
        await (typeof item === 'function' ? item() : this.#answer(item));
      } catch (error) {
        this.#fail(error);
      }
    }
    this.#isWorking = false;
  }

  #answer(bytes) {
    if (this.#isRefused) return;
    const raw = readFrame(bytes);
    const { data: frame } = clientFrame.safeParse(raw);
    if (frame?.type === 'auth') return this.#signIn(frame.token);
    // Signing out closes the socket through the bus, so only the token's age is checked here.
    if (!this.#userId || this.#hasExpired()) return this.close(SOCKET_CLOSE.unauthorized);
    if (frame?.type === 'ping') return this.send({ type: 'pong' });
    const handle = this.#parts.frameHandlers[frame?.type];
    if (handle) return handle(this.#userId, frame, this);
    this.send({ type: 'error', error: 'invalid', id: id.safeParse(raw?.id).data });
  }

  async #signIn(token) {
    const { auth, bus } = this.#parts;
    if (!bus.isListening()) return this.close(SOCKET_CLOSE.restarting);
    // Before the session is read, so that its end cannot fall between the two.
    this.follow('session', topics.session(auth.sessionIdOf(token)));
    const user = await auth.authenticate(token);
    if (user.id !== this.#userId && bus.count(topics.user(user.id)) >= SOCKET_LIMITS.aPlayer) {
      return this.turnAway('sockets');
    }
    this.#userId = user.id;
    this.#expiresAt = user.tokenExpiresAt;
    this.follow('user', topics.user(user.id));
    this.send({ type: 'ready' });
  }

  #hasExpired() {
    return this.#parts.clock.now() >= this.#expiresAt;
  }

  #fail(error) {
    if (error.status === 401) return this.close(SOCKET_CLOSE.unauthorized);
    if (error instanceof Refusal) return this.send({ type: 'error', error: 'not_allowed' });
    this.#parts.log.error({ err: error }, 'A frame failed');
    this.close(SOCKET_CLOSE.restarting);
  }

  #beat() {
    if (!this.#isAlive) return this.#socket.terminate();
    if (this.#hasExpired()) return this.close(SOCKET_CLOSE.unauthorized);
    this.#isAlive = false;
    this.#socket.ping();
    if (this.#lease) this.#enqueue(() => this.#lease?.renew());
  }
}
