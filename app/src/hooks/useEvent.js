import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { fetchEvent } from '../services/events';
import { socket } from '../services/socket';

export const eventKey = (id) => ['events', 'detail', id];

export const useEvent = (id) =>
  useQuery({
    queryKey: eventKey(id),
    queryFn: () => fetchEvent(id),
    // Changes are only announced while the event is open, so a copy is stale once it is left.
    staleTime: 0,
    meta: { persist: true },
  });

// A list's copy keeps to its own fields, so attendees and notes are not saved once for each list.
const refreshed = (copy, event) =>
  Object.fromEntries(Object.keys(copy).map((key) => [key, key in event ? event[key] : copy[key]]));

/** Writes an event, or some fields of one with its id, into every list that holds it. */
function storeInLists(queryClient, event) {
  const holdsIt = (page) => page.events?.some(({ id }) => id === event.id);
  const patch = (page) => ({
    ...page,
    events: page.events.map((copy) => (copy.id === event.id ? refreshed(copy, event) : copy)),
  });
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: ['events'] })) {
    if (!state.data?.pages?.some(holdsIt)) continue;
    // The rest of the list is no newer than it was, and the offline bar reports that age.
    queryClient.setQueryData(
      queryKey,
      { ...state.data, pages: state.data.pages.map(patch) },
      { updatedAt: state.dataUpdatedAt },
    );
    // A reply that is already on its way was read before this change, and would undo it.
    if (state.fetchStatus === 'fetching') queryClient.invalidateQueries({ queryKey, exact: true });
  }
}

/** Writes an event, or some fields of one with its id, into every cached copy. */
export function storeEvent(queryClient, event) {
  queryClient.setQueryData(eventKey(event.id), (cached) =>
    cached || event.attendees ? { ...cached, ...event } : undefined,
  );
  storeInLists(queryClient, event);
}

// A socket watches one event. A screen that loses focus must not undo the next one's watch.
let watcher = null;

/** Has the server announce changes to an event for as long as its screen is in front. */
export function useWatchEvent(id) {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const watch = () => socket.send({ type: 'event:watching', eventId: id });
      watcher = watch;
      watch();
      const stopWatchingAgain = socket.onReady(watch);
      queryClient.invalidateQueries({ queryKey: eventKey(id) }, { cancelRefetch: false });
      return () => {
        stopWatchingAgain();
        if (watcher === watch) socket.send({ type: 'event:watching', eventId: null });
      };
    }, [id, queryClient]),
  );
}
