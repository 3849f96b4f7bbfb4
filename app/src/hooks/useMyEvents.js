import { useInfiniteQuery } from '@tanstack/react-query';
import { fetchMyEvents } from '../services/events';
import { nextPlan } from '../utils/plans';
import { useNow } from './useNow';

export const MY_EVENTS_KEY = ['events', 'mine'];

/** One of the player's own lists: `going`, `hosting` or `past`. */
export const useMyEvents = (list) =>
  useInfiniteQuery({
    queryKey: [...MY_EVENTS_KEY, list],
    queryFn: ({ pageParam }) => fetchMyEvents(list, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: true },
  });

export const loadedEvents = (query) => query.data?.pages.flatMap((page) => page.events) ?? [];

/** The soonest event that the player goes to or hosts. */
export function useNextEvent() {
  const going = useMyEvents('going');
  const hosting = useMyEvents('hosting');
  return nextPlan([...loadedEvents(going), ...loadedEvents(hosting)], useNow());
}
