import { fetchEvent } from './events';
import { cancelReminder, remindedEventIds, scheduleReminder } from './reminders';

async function follow(eventId) {
  try {
    const event = await fetchEvent(eventId);
    // The player may have switched it off, or signed out, while the event was loading.
    if ((await remindedEventIds()).includes(eventId)) await scheduleReminder(event);
  } catch (error) {
    // Any other failure leaves the reminder as it was, until the next sync.
    if (error.code === 'not_found') await cancelReminder(eventId);
  }
}

/** Brings the phone's reminders, or one event's, in line with the server. */
export async function syncReminders(onlyEventId) {
  const ids = await remindedEventIds().catch(() => []);
  await Promise.all(ids.filter((id) => !onlyEventId || id === onlyEventId).map(follow));
}
