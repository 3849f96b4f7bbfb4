import { SOCKET_CLOSE } from '@local-chess/domain';

export const topics = {
  user: (id) => `user ${id}`,
  session: (id) => `session ${id}`,
  event: (id) => `event ${id}`,
};

/** Carries frames from a committed transaction to the sockets of every server process. */
export async function createBus({ announce, listen, isListening }) {
  const subscribers = new Map();

  await listen({
    onHeard(announced) {
      for (const { to, frame, closeCode } of announced) {
        for (const client of new Set(to.flatMap((topic) => [...(subscribers.get(topic) ?? [])]))) {
          if (frame) client.send(frame);
          else client.close(closeCode);
        }
      }
    },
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
    send: (tx, to, frame) => announce(tx, { to: [to].flat(), frame }),
    disconnect: (tx, topic) => announce(tx, { to: [topic], closeCode: SOCKET_CLOSE.unauthorized }),
    count: (topic) => subscribers.get(topic)?.size ?? 0,
    /** Returns the function that ends the subscription. */
    subscribe(topic, client) {
      const clients = subscribers.get(topic) ?? new Set();
      subscribers.set(topic, clients.add(client));
      return () => clients.delete(client) && !clients.size && subscribers.delete(topic);
    },
  };
}
