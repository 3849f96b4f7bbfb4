import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { socket } from '../services/socket';
import { syncReminders } from '../services/syncReminders';
import { eventKey } from './useEvent';
import { useFrame } from './useFrame';
import { MY_EVENTS_KEY } from './useMyEvents';

const holdsEvent = (cached, eventId) =>
  (cached?.pins ?? cached?.pages?.flatMap((page) => page.events) ?? []).some(
    ({ id }) => id === eventId,
  );

function refresh(queryClient, eventId) {
  queryClient.invalidateQueries({ queryKey: eventKey(eventId) });
  queryClient.invalidateQueries({ queryKey: MY_EVENTS_KEY });
  // A move or cancellation can also reorder or leave the nearby list and the pins.
  queryClient.invalidateQueries({
    queryKey: ['events'],
    predicate: ({ queryKey: [, kind], state }) =>
      kind !== 'mine' && kind !== 'detail' && holdsEvent(state.data, eventId),
  });
  syncReminders(eventId);
}

/** Keeps cached events and the phone's reminders up with the server. Mount it once, signed in. */
export function useEventUpdates() {
  const queryClient = useQueryClient();
  useFrame('event:changed', ({ eventId }) => refresh(queryClient, eventId));
  // A decision on a club also lists or unlists its dates, and changes who may edit them.
  useFrame('club:changed', () => queryClient.invalidateQueries({ queryKey: ['events'] }));
  useEffect(() => {
    syncReminders();
    return socket.onReady(() => syncReminders());
  }, []);
}
