import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { followChat, INBOX_KEY } from '../services/chat/cache';
import { fetchConversations } from '../services/chat/conversations';
import { keepOutbox } from '../stores/outbox';
import { keepThread } from './useThread';

// Enough for a tunnel, and few enough not to slow the start.
const UNREAD_THREADS_KEPT = 3;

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

/** Receives messages, and keeps the outbox and unread threads. Mount it once, signed in. */
export function useChatUpdates() {
  const queryClient = useQueryClient();
  useEffect(() => followChat(queryClient), [queryClient]);
  useEffect(() => keepOutbox(), []);

  const conversations = useInbox().data?.pages[0].conversations;
  useEffect(() => {
    conversations
      ?.filter(({ unread }) => unread > 0)
      .slice(0, UNREAD_THREADS_KEPT)
      .forEach((conversation) => keepThread(queryClient, conversation));
  }, [queryClient, conversations]);
}
