import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { followChat, INBOX_KEY } from '../services/chat/cache';
import { fetchConversations } from '../services/chat/conversations';
import { keepOutbox } from '../stores/outbox';

export const useInbox = (q = '') =>
  useInfiniteQuery({
    queryKey: [...INBOX_KEY, q],
    queryFn: ({ pageParam, signal }) => fetchConversations({ q, cursor: pageParam }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { persist: !q },
  });

export const useUnreadMessageCount = () => useInbox().data?.pages[0].unread ?? 0;

/** Receives messages and keeps the outbox. Mount it once, signed in. */
export function useChatUpdates() {
  const queryClient = useQueryClient();
  useEffect(() => followChat(queryClient), [queryClient]);
  useEffect(() => keepOutbox(), []);
}
