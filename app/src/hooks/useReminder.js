import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { eventWords } from '../constants/eventWords';
import { askForPushPermission } from '../services/push';
import { presenter } from '../services/push/presenter';
import {
  cancelReminder,
  canRemind,
  remindedEventIds,
  scheduleReminder,
} from '../services/reminders';
import { syncReminders } from '../services/syncReminders';
import { toast } from '../stores/overlays';
import { reminderTime } from '../utils/plans';
import { useNow } from './useNow';

const REMINDERS_KEY = ['reminders'];

async function allowReminders() {
  await askForPushPermission();
  return (await presenter.permission()) === 'granted';
}

/** The "Remind me" switch of one event. It works offline, as the phone keeps the schedule. */
export function useReminder(event) {
  const queryClient = useQueryClient();
  const isOffered = reminderTime(event, useNow()) !== null && canRemind;
  const { data: ids } = useQuery({
    queryKey: REMINDERS_KEY,
    queryFn: remindedEventIds,
    enabled: isOffered,
    networkMode: 'always',
    staleTime: 0,
  });
  const { mutate } = useMutation({
    networkMode: 'always',
    mutationFn: async (wanted) => {
      if (!wanted) await cancelReminder(event.id);
      else if (await allowReminders()) await scheduleReminder(event);
      else toast(eventWords.reminder.refused);
    },
    onError: () => toast(eventWords.reminder.failed),
    onSettled: () => queryClient.invalidateQueries({ queryKey: REMINDERS_KEY }),
  });

  // A host's own edit arrives as a reply, with no frame to follow it.
  useEffect(() => {
    syncReminders(event.id);
  }, [event.id, event.startAt, event.place.name, isOffered]);

  return { isOffered, isOn: Boolean(ids?.includes(event.id)), setOn: mutate };
}
