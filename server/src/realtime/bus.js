import { SOCKET_CLOSE } from '@local-chess/domain';

export const topics = {
  user: (id) => `u${id}`,
  session: (id) => `s${id}`,
  event: (id) => `e${id}`,
};

/**
 * Carries frames from a committed transaction to the sockets of every server process. Each is
 * announced as a line: its topics, a tab, and the frame's JSON, or nothing to close the sockets.
 */
export async function createBus({ announce, listen, isListening }) {
  const subscribers = new Map();

  function deliver(line) {
    const [to, text] = line.split('\t');
    const clients = new Set();
    for (const topic of to.split(' ')) subscribers.get(topic)?.forEach((one) => clients.add(one));
    for (const client of clients) {
      if (text) client.sendText(text);
      else client.close(SOCKET_CLOSE.unauthorized);
    }
  }

  await listen({
    onHeard: (lines) => lines.forEach(deliver),
    // Frames are lost while the database is away. Reconnecting makes each client catch up.
    onGap() {
      for (const clients of subscribers.values()) {
        for (const client of clients) client.close(SOCKET_CLOSE.restarting);
      }
    },
  });

  return {
    isListening,
    /** Sends to one topic or a list of them, once to each socket. */
    send(tx, to, frame) {
      const names = Array.isArray(to) ? to.join(' ') : to;
      if (names) announce(tx, `${names}\t${JSON.stringify(frame)}`);
    },
    disconnect: (tx, topic) => announce(tx, `${topic}\t`),
    count: (topic) => subscribers.get(topic)?.size ?? 0,
    /** Returns the function that ends the subscription. */
    subscribe(topic, client) {
      const clients = subscribers.get(topic) ?? new Set();
      subscribers.set(topic, clients.add(client));
      return () => clients.delete(client) && !clients.size && subscribers.delete(topic);
    },
  };
}
