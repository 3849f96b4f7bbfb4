import { create } from 'zustand';
import { deviceStore, onSignOut } from '../services/deviceStore';

const KEY = 'outbox';
const EMPTY = { unsent: [], drafts: {}, pausedUntil: 0 };

/**
 * What the player wrote and the server does not have yet: `drafts` by recipient, and `unsent`
 * messages as `{id, to, text, sentAt, status, reason}`, oldest first.
 */
export const useOutbox = create(() => EMPTY);

onSignOut(() => useOutbox.setState(EMPTY, true));

export const setDraft = (userId, text) =>
  useOutbox.setState(({ drafts: { [userId]: _replaced, ...others } }) => ({
    drafts: text ? { ...others, [userId]: text } : others,
  }));

export const addToDraft = (userId, text) =>
  setDraft(userId, [useOutbox.getState().drafts[userId], text].filter(Boolean).join('\n'));

function restore(saved) {
  useOutbox.setState(({ unsent, drafts }) => ({
    drafts: { ...saved.drafts, ...drafts },
    unsent: [
      // These may be days old, so they wait for the player's Retry.
      ...saved.unsent
        .filter(({ id }) => !unsent.some((message) => message.id === id))
        .map((message) => ({ ...message, status: 'failed' })),
      ...unsent,
    ],
  }));
}

/** Brings back the saved outbox and saves each change. Returns a function that stops. */
export function keepOutbox() {
  let isKept = true;
  deviceStore.get(KEY).then((saved) => saved && isKept && restore(saved));
  const unsubscribe = useOutbox.subscribe(
    (state) =>
      state !== EMPTY && deviceStore.set(KEY, { unsent: state.unsent, drafts: state.drafts }),
  );
  return () => {
    isKept = false;
    unsubscribe();
  };
}
