import { createListeners } from '../../utils/listeners';

/** A PushService with no server behind it. It logs its token, and `fire` delivers a notice. */
export function createLocalPush({ token = 'local-push-token', log = console.info } = {}) {
  const handlers = createListeners();
  return {
    async register() {
      log(`Push token: ${token}`);
      return token;
    },
    onReceive: handlers.subscribe,
    fire: handlers.emit,
  };
}
