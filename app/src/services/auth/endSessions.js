import { authService } from './authService';
import { tokenStore } from './tokenStore';

let lastRun = Promise.resolve();

async function revokeAll(added) {
  const unended = [...(await tokenStore.loadUnended()), ...added];
  if (added.length > 0) await tokenStore.saveUnended(unended);
  while (unended.length > 0) {
    await authService().revoke(unended.shift());
    await tokenStore.saveUnended(unended);
  }
}

/**
 * Has the server end the given sessions, and any that an earlier sign-out could not. It never
 * rejects: what the server did not confirm is kept for the next call.
 */
export function endSessions(...added) {
  lastRun = lastRun.then(() => revokeAll(added)).catch(() => {});
  return lastRun;
}
