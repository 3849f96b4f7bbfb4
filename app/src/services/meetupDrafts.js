import { randomUUID } from 'expo-crypto';
import { deviceStore } from './deviceStore';
import { fetchEvent } from './events';

const keyOf = (name) => `meetupDraft:${name}`;

/**
 * `typed` holds only the fields that the host changed. `id` is the id that the meetup will get,
 * kept with the draft so that a retry after a restart is still the same post.
 */
export const newDraft = () => ({ id: randomUUID(), typed: {}, wasSent: false });

export const saveDraft = (name, draft) => deviceStore.set(keyOf(name), draft);
export const dropDraft = (name) => deviceStore.remove(keyOf(name));

/** The saved draft or a new one. `postedId` names a meetup whose reply the last visit missed. */
export async function openDraft(name) {
  const draft = await deviceStore.get(keyOf(name));
  if (!draft) return { draft: newDraft() };

  const posted = draft.wasSent && (await fetchEvent(draft.id).catch(() => null));
  if (!posted) return { draft };
  await dropDraft(name);
  return { draft: newDraft(), postedId: posted.id };
}
