import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchNotices, markNoticesRead } from '../services/activity';

export const ACTIVITY_KEY = ['activity'];

export const useActivity = () =>
  useInfiniteQuery({
    queryKey: ACTIVITY_KEY,
    queryFn: ({ pageParam }) => fetchNotices(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: true },
  });

export const useUnreadCount = () => useActivity().data?.pages[0].unread ?? 0;

/**
 * Marks the list read while it is on screen. Returns a test for the notices that were new on
 * this visit, so that they stay marked until the player leaves.
 */
export function useReadOnSight({ data, isFetching, isPaused, isError }) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState([]);
  const { mutate } = useMutation({
    mutationFn: markNoticesRead,
    onMutate(pages) {
      const unread = pages.flatMap((page) => page.notifications).filter(({ readAt }) => !readAt);
      setNewIds((known) => [...known, ...unread.map(({ id }) => id)]);
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACTIVITY_KEY }),
  });

  // Only a settled list counts as seen: a stale one may lack the newest notices.
  const isSeen = isFocused && !isFetching && !isPaused && !isError;
  useEffect(() => {
    if (isSeen && data?.pages[0].unread > 0) mutate(data.pages);
  }, [isSeen, data, mutate]);

  return (notice) => !notice.readAt || newIds.includes(notice.id);
}
