import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';
// Background checks run while the phone is locked, and a backup should not carry a sign-in.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  authHeaders: {},
  outlivesSignOut: false,

  /** The saved `{accessToken, refreshToken}`, or null when nobody is signed in. */
  async load() {
    return JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null');
  },

  save: ({ accessToken, refreshToken }) =>
    SecureStore.setItemAsync(KEY, JSON.stringify({ accessToken, refreshToken }), OPTIONS),

  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
