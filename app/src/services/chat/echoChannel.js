/** The stand-in channel: with no server, it answers each `message:send` with its `message:new`. */
export function createEchoChannel(senderId) {
  const listeners = { frame: new Set(), ready: new Set(), drop: new Set() };
  const stored = new Map();
  let isReady = true;

  const on = (kind) => (listener) => {
    listeners[kind].add(listener);
    return () => void listeners[kind].delete(listener);
  };
  const emit = (kind, value) => listeners[kind].forEach((listener) => listener(value));

  function store({ id, to, text }) {
    const conversationId = `with-${to}`;
    const earlier = [...stored.values()].filter((other) => other.conversationId === conversationId);
    const seq = earlier.length + 1;
    const sentAt = new Date().toISOString();
    stored.set(id, { id, conversationId, seq, senderId, text, sentAt, readAt: null });
  }

  return {
    onFrame: on('frame'),
    onReady: on('ready'),
    onDrop: on('drop'),
    isReady: () => isReady,

    send(frame) {
      if (!isReady || frame.type !== 'message:send') return isReady;
      if (!stored.has(frame.id)) store(frame);
      setTimeout(
        () => isReady && emit('frame', { type: 'message:new', message: stored.get(frame.id) }),
      );
      return true;
    },

    /** Loses the connection, and any answer still on its way. */
    drop() {
      isReady = false;
      emit('drop');
    },

    reconnect() {
      isReady = true;
      emit('ready');
    },
  };
}
