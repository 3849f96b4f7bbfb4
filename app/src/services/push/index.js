import { deviceStore } from '../deviceStore';
import { presenter } from './presenter';
import { socketPush } from './socketPush';

const ASKED_KEY = 'askedForPush';

/**
 * A PushService has two methods:
 * - `register()` resolves to this device's token, or null;
 * - `onReceive(handler)` calls `handler(notice)` for each push, and returns how to stop.
 */
let current = socketPush;

export const pushService = () => current;

/** Puts a stand-in in the real service's place, or the real one back when given nothing. */
export function setPushService(service = socketPush) {
  current = service;
}

/**
 * Shows the system's question if it was never answered. Call it when alerts first matter: at an
 * RSVP, a post or a message. It never rejects, so it cannot fail the action that it follows.
 */
export async function askForPushPermission() {
  try {
    // Android would let us ask again after a first "no", at the very next RSVP.
    if (await deviceStore.get(ASKED_KEY)) return;
    await deviceStore.set(ASKED_KEY, true);
    if ((await presenter.permission()) === 'unasked') await presenter.requestPermission();
  } catch {
    // Alerts then show inside the app.
  }
}
