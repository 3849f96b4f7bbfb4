/** A PushService with no server behind it. It logs its token, and `fire` delivers a notice. */
export function createLocalPush({ token = 'local-push-token', log = console.info } = {}) {
  const handlers = new Set();
  return {
    async register() {
      log(`Push token: ${token}`);
      return token;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    fire(notice) {
      handlers.forEach((handler) => handler(notice));
    },
  };
}
