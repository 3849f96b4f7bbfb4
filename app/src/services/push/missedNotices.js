import { isPushed, NOTICE_TYPES } from '@local-chess/domain';
import { fetchNotices, fetchNotificationPrefs } from '../activity';
import { deviceStore } from '../deviceStore';

const SEEN_KEY = 'noticesSeenUntil';

/** Notes that this device has had its chance to show the notice, and every older one. */
export async function markSeen({ createdAt }) {
  const seenUntil = await deviceStore.get(SEEN_KEY);
  if (!seenUntil || createdAt > seenUntil) await deviceStore.set(SEEN_KEY, createdAt);
}

/** The notices that an open app would have been pushed since it last looked, oldest first. */
export async function fetchMissedNotices() {
  const [{ notifications }, prefs, seenUntil] = await Promise.all([
    fetchNotices(),
    fetchNotificationPrefs(),
    deviceStore.get(SEEN_KEY),
  ]);
  return notifications
    .filter(({ readAt, createdAt }) => !readAt && (!seenUntil || createdAt > seenUntil))
    .filter(({ type }) => NOTICE_TYPES.includes(type) && isPushed(type, prefs))
    .reverse();
}
