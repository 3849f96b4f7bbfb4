import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from '../stores/session';

const PREFIX = 'player:';
const signOutListeners = new Set();

/** Text storage for one player. Once they sign out it drops writes, so a late one leaves nothing. */
export function playerStorage(userId) {
  const scoped = (key) => `${PREFIX}${userId}:${key}`;
  return {
    getItem: (key) => AsyncStorage.getItem(scoped(key)),
    removeItem: (key) => AsyncStorage.removeItem(scoped(key)),
    keysFrom: async (start) =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(scoped(start)))
        .map((key) => key.slice(scoped('').length)),
    async setItem(key, text) {
      if (!userId || useSession.getState().userId !== userId) return;
      await AsyncStorage.setItem(scoped(key), text);
    },
  };
}

const currentStorage = () => playerStorage(useSession.getState().userId);

/** Runs `listener` at every sign-out. Returns a function that unsubscribes. */
export function onSignOut(listener) {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}

/** JSON kept for the signed-in player. It is a convenience, so a full or broken disk is no error. */
export const deviceStore = {
  get: (key) =>
    currentStorage()
      .getItem(key)
      .then((text) => JSON.parse(text ?? 'null'))
      .catch(() => null),
  set: (key, value) =>
    currentStorage()
      .setItem(key, JSON.stringify(value))
      .catch(() => {}),
  remove: (key) =>
    currentStorage()
      .removeItem(key)
      .catch(() => {}),
  onSignOut,
};

export async function wipeDevice() {
  await Promise.allSettled([...signOutListeners].map(async (listener) => listener()));
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
