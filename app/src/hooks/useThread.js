import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { catchUp, historyKey, INBOX_KEY, loadOlder, threadKey } from '../services/chat/cache';
import { fetchThread, saveMuted } from '../services/chat/conversations';
import { forgetUnsent } from '../services/chat/delivery';
import { useOutbox } from '../stores/outbox';
import { toast } from '../stores/overlays';
import { unreadFrom } from '../utils/history';
import { threadRows } from '../utils/threadRows';

const NONE = [];

const threadQuery = (userId) => ({
  queryKey: threadKey(userId),
  queryFn: ({ signal }) => fetchThread(userId, signal),
  staleTime: 0,
  meta: { persist: true },
});

const historyQuery = (queryClient, conversationId, otherId) => ({
  queryKey: historyKey(conversationId),
  queryFn: () => catchUp(queryClient, conversationId, otherId),
  enabled: Boolean(conversationId),
  staleTime: 0,
  meta: { persist: true },
});

/** `{with, conversation, refusal}`: the other player, any conversation, and what forbids writing. */
export const useThread = (userId) => useQuery(threadQuery(userId));

/** Saves a conversation of the inbox on the device, unless its last message is there already. */
export function keepThread(queryClient, { id, with: other, lastMessage }) {
  const hasThread = queryClient.getQueryData(threadKey(other.id));
  const newest = queryClient.getQueryData(historyKey(id))?.messages[0];
  if (hasThread && newest?.seq >= lastMessage.seq) return;
  queryClient.prefetchQuery(threadQuery(other.id));
  queryClient.prefetchQuery(historyQuery(queryClient, id, other.id));
}

export function useThreadMessages(otherId, conversationId) {
  const queryClient = useQueryClient();
  const query = useQuery(historyQuery(queryClient, conversationId, otherId));
  const older = useMutation({ mutationFn: () => loadOlder(queryClient, conversationId) });
  const messages = query.data?.messages ?? NONE;
  const unread = useMemo(() => unreadFrom(messages, otherId), [messages, otherId]);

  // Set once, from the first complete history, so the marker stays when its messages are read.
  const [firstUnreadSeq, setFirstUnreadSeq] = useState(conversationId ? undefined : null);
  const isPlaced = firstUnreadSeq !== undefined;
  if (!isPlaced && query.data && !query.isFetching) setFirstUnreadSeq(unread.at(-1)?.seq ?? null);

  return {
    query,
    messages,
    firstUnreadSeq,
    newestUnreadSeq: isPlaced ? unread[0]?.seq : undefined,
    older: {
      isLoading: older.isPending,
      hasFailed: older.isError,
      load: () => query.data?.olderCursor && !older.isPending && older.mutate(),
    },
  };
}

/** A history together with what is unsent. Apart from it, so that a send redraws only the rows. */
export function useThreadRows(
  { id: otherId, displayName: otherName },
  { messages, firstUnreadSeq },
) {
  const outbox = useOutbox((state) => state.unsent);
  // A message whose confirmation was lost turns up in the history.
  useEffect(() => forgetUnsent(messages), [messages, outbox]);

  return useMemo(() => {
    const unsent = outbox.filter(({ to }) => to === otherId);
    return threadRows({ messages, unsent, otherId, otherName, firstUnreadSeq });
  }, [messages, outbox, otherId, otherName, firstUnreadSeq]);
}

export function useMute({ with: other, conversation }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isMuted) => saveMuted(conversation.id, isMuted),
    onError: (error) => toast(error.message),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: INBOX_KEY });
      return queryClient.invalidateQueries({ queryKey: threadKey(other.id) });
    },
  });
}
