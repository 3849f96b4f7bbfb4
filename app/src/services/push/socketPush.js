import { randomUUID } from 'expo-crypto';
import { deviceStore } from '../deviceStore';
import { socket } from '../socket';

const TOKEN_KEY = 'pushToken';

/** The real PushService. With no vendor, a push is a frame on the app's own socket. */
export const socketPush = {
  async register() {
    const saved = await deviceStore.get(TOKEN_KEY);
    if (saved) return saved;
    const token = `socket:${randomUUID()}`;
    await deviceStore.set(TOKEN_KEY, token);
    return token;
  },

  onReceive: (handler) =>
    socket.onFrame((frame) => {
      if (frame.type === 'push') handler(frame.notification);
    }),
};
