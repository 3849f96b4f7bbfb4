import { createListeners } from '../../utils/listeners';

/** The stand-in channel: with no server, it answers each `message:send` with its `message:new`. */
export function createEchoChannel(senderId) {
  const listeners = { frame: createListeners(), ready: createListeners(), drop: createListeners() };
  const stored = new Map();
  let isReady = true;

  function store({ id, to, text }) {
    const conversationId = `with-${to}`;
    const earlier = [...stored.values()].filter((other) => other.conversationId === conversationId);
    const seq = earlier.length + 1;
    const sentAt = new Date().toISOString();
    stored.set(id, { id, conversationId, seq, senderId, text, sentAt, readAt: null });
  }

  return {
    onFrame: listeners.frame.subscribe,
    onReady: listeners.ready.subscribe,
    onDrop: listeners.drop.subscribe,
    isReady: () => isReady,

    send(frame) {
      if (!isReady || frame.type !== 'message:send') return isReady;
      if (!stored.has(frame.id)) store(frame);
      setTimeout(
        () =>
          isReady && listeners.frame.emit({ type: 'message:new', message: stored.get(frame.id) }),
      );
      return true;
    },

    /** Loses the connection, and any answer still on its way. */
    drop() {
      isReady = false;
      listeners.drop.emit();
    },

    reconnect() {
      isReady = true;
      listeners.ready.emit();
    },
  };
}
