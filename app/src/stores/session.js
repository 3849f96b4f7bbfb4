import { create } from 'zustand';

/** `status` is starting, signedOut or signedIn. `services/auth/session.js` moves it. */
export const useSession = create(() => ({ status: 'starting', userId: null, wasRefused: false }));
