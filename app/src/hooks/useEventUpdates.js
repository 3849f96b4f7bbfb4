import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { socket } from '../services/socket';
import { syncReminders } from '../services/syncReminders';
import { eventKey } from './useEvent';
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

function listen(queryClient) {
  syncReminders();
  const stops = [
    socket.onReady(() => syncReminders()),
    socket.onFrame(
      ({ type, eventId }) => type === 'event:changed' && refresh(queryClient, eventId),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}

// Any screen may be the first to open, from a link, so each asks and they share one listener.
let askers = 0;
let stopListening;

/** Keeps cached events and the phone's reminders up with the server, while mounted. */
export function useEventUpdates() {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (askers++ === 0) stopListening = listen(queryClient);
    return () => {
      if (--askers === 0) stopListening();
    };
  }, [queryClient]);
}
