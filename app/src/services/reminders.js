import * as Notifications from 'expo-notifications';
import { eventWords } from '../constants/eventWords';
import { reminderTime } from '../utils/plans';
import { onSignOut } from './deviceStore';

// The system's own schedule is the only record, so the switch can never disagree with it.
const PREFIX = 'reminder:';

export const canRemind = true;

export async function remindedEventIds() {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  return scheduled
    .filter(({ identifier }) => identifier.startsWith(PREFIX))
    .map(({ identifier }) => identifier.slice(PREFIX.length));
}

export const cancelReminder = (eventId) =>
  Notifications.cancelScheduledNotificationAsync(PREFIX + eventId);

/** Sets the reminder, replacing an earlier one, or drops it if the event no longer needs one. */
export async function scheduleReminder(event) {
  const date = reminderTime(event, Date.now());
  if (date === null) return cancelReminder(event.id);
  await Notifications.scheduleNotificationAsync({
    identifier: PREFIX + event.id,
    content: {
      title: event.title,
      body: eventWords.reminder.body(event),
      data: { type: 'reminder', eventId: event.id },
    },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date },
  });
}

onSignOut(async () => Promise.all((await remindedEventIds()).map(cancelReminder)));
