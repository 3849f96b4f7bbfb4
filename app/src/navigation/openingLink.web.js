import { useSession } from '../stores/session';

export const forgetLink = () => window.history.replaceState(null, '', '/');

/**
 * The address bar holds a link through sign-in by itself. After a chosen sign-out it is reset, so
 * that the next player starts on the Map. Returns a function to stop.
 */
export const holdLinks = () =>
  useSession.subscribe((session, before) => {
    if (before.userId && !session.userId && !session.wasRefused) forgetLink();
  });

export const linkSource = {};
