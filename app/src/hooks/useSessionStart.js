import { useEffect } from 'react';
import { endSessions } from '../services/auth/endSessions';
import { restoreSession } from '../services/auth/session';
import { watchConnectivity } from '../services/connectivity';
import { useSession } from '../stores/session';
import { useOnline } from './useOnline';

/** Picks up the saved sign-in at launch, and gives the session from then on. */
export function useSessionStart() {
  useEffect(() => {
    const stopWatching = watchConnectivity();
    restoreSession();
    return stopWatching;
  }, []);

  const isOnline = useOnline();
  useEffect(() => {
    if (isOnline) endSessions();
  }, [isOnline]);

  return useSession();
}
