import { endOfThisWeek, isOpenState, matchesFilters, stateNow } from '@local-chess/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { fetchNearbyEvents, fetchPins } from '../services/nearby';
import { hasFilters } from '../stores/filters';

const UNFILTERED = {};

const keyOf = ({ isDevice, id, lat, lng }) => (isDevice ? { lat, lng } : { cityId: id });

const listQuery = (origin, criteria) => ({
  queryKey: ['events', 'nearby', keyOf(origin), criteria],
  queryFn: ({ pageParam }) => fetchNearbyEvents(origin, criteria, pageParam),
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor ?? undefined,
});

function useCriteria(filters, now) {
  const until = filters.thisWeek ? endOfThisWeek(now).toISOString() : null;
  return useMemo(() => ({ ...filters, until }), [filters, until]);
}

/** Every pin within reach that passes the chips. `total` counts them before the chips apply. */
export function useNearbyPins(origin, filters, now) {
  const criteria = useCriteria(filters, now);
  const query = useQuery({
    queryKey: ['events', 'pins', keyOf(origin)],
    queryFn: () => fetchPins(origin),
    meta: { persist: !origin.isDevice },
  });
  const { data } = query;
  const upcoming = useMemo(
    () => data?.pins.filter((pin) => Date.parse(pin.endAt) > now) ?? [],
    [data, now],
  );
  const pins = useMemo(
    () =>
      upcoming.filter(
        (pin) => matchesFilters(pin, criteria, now) && (!criteria.friendsGoing || pin.hasFriends),
      ),
    [upcoming, criteria, now],
  );
  return { query, pins, total: upcoming.length };
}

/**
 * The paged list that passes the chips. The unfiltered list is always fetched and saved, and is
 * filtered on the device until the server has answered, so the chips also work offline.
 */
export function useNearbyEvents(origin, filters, now) {
  const criteria = useCriteria(filters, now);
  const isFiltered = hasFilters(filters);
  const everything = useInfiniteQuery({
    ...listQuery(origin, UNFILTERED),
    meta: { persist: !origin.isDevice },
  });
  const filtered = useInfiniteQuery({ ...listQuery(origin, criteria), enabled: isFiltered });
  const source = isFiltered && filtered.data ? filtered : everything;

  const { data } = source;
  const events = useMemo(
    () =>
      (data?.pages.flatMap((page) => page.events) ?? []).filter(
        (event) =>
          isOpenState(stateNow(event, now)) &&
          matchesFilters(event, criteria, now) &&
          (!criteria.friendsGoing || event.friendsGoing.length > 0),
      ),
    [data, criteria, now],
  );

  // No match in the first pages says nothing about the later ones.
  const isInconclusive = isFiltered && events.length === 0 && everything.hasNextPage;
  return { query: isInconclusive ? filtered : source, events };
}

/** The tab stays mounted behind other screens, so coming back to it is when it catches up. */
export function useNearbyRefresh() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      // Sending takes a while, so the tab is shown first.
      const timer = setTimeout(() => {
        for (const kind of ['pins', 'nearby', 'clubs']) {
          queryClient.refetchQueries(
            { queryKey: ['events', kind], type: 'active' },
            { cancelRefetch: false },
          );
        }
      });
      return () => clearTimeout(timer);
    }, [queryClient]),
  );
}
