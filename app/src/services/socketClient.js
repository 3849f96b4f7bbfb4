import { HEARTBEAT_MS, SOCKET_CLOSE } from '@local-chess/domain';
import { createListeners } from '../utils/listeners';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** Doubles with each failure. The random half spreads out a city that reconnects at once. */
export function reconnectDelay(failures, random = Math.random) {
  const ceiling = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures);
  return (ceiling * (1 + random())) / 2;
}

function parseFrame(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** A socket that signs itself in and keeps itself connected between `start` and `stop`. */
export function createSocketClient({ openSocket, getToken, renewToken, onLost }) {
  const frameListeners = createListeners();
  const readyListeners = createListeners();
  const dropListeners = createListeners();
  // One attempt to connect. Callbacks of an attempt that is no longer this one do nothing.
  let link = null;
  let isStarted = false;
  let failures = 0;
  let refusedToken = null;
  let retryTimer;

  const write = (frame) => link.ws.send(JSON.stringify(frame));

  function hangUp() {
    const closing = link;
    link = null;
    clearTimeout(retryTimer);
    clearInterval(closing?.heartbeat);
    closing?.ws?.close();
    if (closing?.isReady) dropListeners.emit();
  }

  function retryLater() {
    hangUp();
    onLost?.();
    retryTimer = setTimeout(connect, reconnectDelay(failures++));
  }

  // A connection that died silently never closes, so a beat with nothing heard ends it.
  function beat() {
    if (!link.wasHeard) return retryLater();
    link.wasHeard = false;
    if (link.isReady) write({ type: 'ping' });
  }

  function receive({ data }) {
    const frame = parseFrame(data);
    link.wasHeard = true;
    if (!frame || frame.type === 'pong') return;
    if (frame.type !== 'ready') return frameListeners.emit(frame);
    if (link.isReady) return;
    link.isReady = true;
    failures = 0;
    readyListeners.emit();
  }

  function authenticate(token) {
    link.token = token;
    write({ type: 'auth', token });
  }

  async function connect() {
    hangUp();
    const attempt = { heartbeat: setInterval(beat, HEARTBEAT_MS) };
    link = attempt;
    const whileCurrent = (handler) => (event) => link === attempt && handler(event);
    try {
      const token = await (refusedToken ? renewToken(refusedToken) : getToken());
      if (link !== attempt) return;
      refusedToken = null;
      attempt.ws = Object.assign(openSocket(), {
        onopen: whileCurrent(() => authenticate(token)),
        onmessage: whileCurrent(receive),
        // A close always follows an error.
        onerror: () => {},
        onclose: whileCurrent(({ code }) => {
          if (code === SOCKET_CLOSE.unauthorized) refusedToken = attempt.token;
          retryLater();
        }),
      });
    } catch {
      if (link === attempt) retryLater();
    }
  }

  return {
    onFrame: frameListeners.subscribe,
    /** Fires after every connect and reconnect, when frames may have been missed. */
    onReady: readyListeners.subscribe,
    onDrop: dropListeners.subscribe,
    isReady: () => Boolean(link?.isReady),

    /** Says whether the frame left. Nothing is queued while disconnected. */
    send(frame) {
      if (!link?.isReady) return false;
      write(frame);
      return true;
    },

    start() {
      isStarted = true;
      failures = 0;
      connect();
    },

    stop() {
      isStarted = false;
      refusedToken = null;
      hangUp();
    },

    /** Starts over at once, as after a sleep the connection may be dead without knowing it. */
    reconnect() {
      if (isStarted) connect();
    },

    presentToken(token) {
      if (link?.isReady) authenticate(token);
    },
  };
}
