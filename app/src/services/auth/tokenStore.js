import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';
const UNENDED_KEY = 'unendedSessions';
// Background checks run while the phone is locked, and a backup should not carry a sign-in.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const read = async (key) => JSON.parse((await SecureStore.getItemAsync(key, OPTIONS)) ?? 'null');
const write = (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS);

export const tokenStore = {
  authHeaders: {},

  /** The saved `{accessToken, refreshToken}`, or null when nobody is signed in. */
  load: () => read(KEY),
  save: ({ accessToken, refreshToken }) => write(KEY, { accessToken, refreshToken }),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),

  /** Each `{refreshToken}` that was signed out here, and that the server has yet to end. */
  loadUnended: async () => (await read(UNENDED_KEY)) ?? [],
  saveUnended: (sessions) =>
    sessions.length > 0
      ? write(UNENDED_KEY, sessions)
      : SecureStore.deleteItemAsync(UNENDED_KEY, OPTIONS),
};
