import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchPlayer, searchPlayers } from '../services/players';

export function usePlayer(id) {
  return useQuery({
    queryKey: ['players', 'profile', id],
    queryFn: () => fetchPlayer(id),
    enabled: Boolean(id),
    staleTime: 0,
  });
}

/** The server searches the caller's own city; `cityId` only keeps two cities' results apart. */
export function usePlayerSearch({ q, skill, cityId }) {
  return useInfiniteQuery({
    queryKey: ['players', 'search', cityId, q, skill],
    queryFn: ({ pageParam, signal }) => searchPlayers({ q, skill, cursor: pageParam }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
