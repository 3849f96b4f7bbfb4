import { useEffect } from 'react';
import { restoreSession } from '../services/auth/session';
import { watchConnectivity } from '../services/connectivity';
import { useSession } from '../stores/session';

/** Picks up the saved sign-in at launch, and gives the session from then on. */
export function useSessionStart() {
  useEffect(() => {
    const stopWatching = watchConnectivity();
    restoreSession();
    return stopWatching;
  }, []);
  return useSession();
}
