import {
  catchUpSeq,
  since,
  withChanged,
  withMessages,
  withPage,
  withRead,
} from '../../utils/history';
import { chatChannel } from './channel';
import { fetchMessages } from './conversations';
import { findUnsent, forgetUnsent, noteRefusal, resumeSending } from './delivery';

export const INBOX_KEY = ['chat', 'inbox'];
const THREADS_KEY = ['chat', 'thread'];
export const threadKey = (userId) => [...THREADS_KEY, userId];
export const historyKey = (conversationId) => ['chat', 'history', conversationId];

const MOST_PAGES_BACK = 5;

/**
 * Reads back from the newest message until it meets what the device has, and all that is unread.
 * After a flood it stops early, and the rest loads as the player scrolls.
 */
export async function catchUp(queryClient, conversationId, otherId) {
  const cached = () => queryClient.getQueryData(historyKey(conversationId));
  const target = catchUpSeq(cached());
  const stopsShort = ({ messages }) =>
    messages.at(-1).seq > target ||
    messages.filter(({ senderId }) => senderId === otherId).at(-1)?.readAt === null;
  const pages = [await fetchMessages(conversationId)];
  while (pages.length < MOST_PAGES_BACK && pages.at(-1).nextCursor && stopsShort(pages.at(-1))) {
    pages.push(await fetchMessages(conversationId, pages.at(-1).nextCursor));
  }
  // The cache is read again, since frames may have added to it meanwhile.
  const oldest = pages.at(-1).messages.at(-1)?.seq;
  return pages.reduce(withPage, oldest > target ? since(cached(), oldest) : cached());
}

export async function loadOlder(queryClient, conversationId) {
  const key = historyKey(conversationId);
  const page = await fetchMessages(conversationId, queryClient.getQueryData(key).olderCursor);
  queryClient.setQueryData(key, (history) => withPage(history, page));
}

function storeMessage(queryClient, message) {
  const { conversationId: id, senderId, seq } = message;
  const recipientId = findUnsent(message.id)?.to;
  queryClient.setQueryData(historyKey(id), (history) => withMessages(history, [message]));
  // A first message makes the conversation, which the open thread must know of at once.
  queryClient.setQueryData(threadKey(recipientId ?? senderId), (thread) =>
    thread && !thread.conversation ? { ...thread, conversation: { id } } : undefined,
  );
  forgetUnsent([message]);
  if (seq === 1) queryClient.invalidateQueries({ queryKey: THREADS_KEY });
}

/** Keeps the chat queries and the outbox in step with the channel. Returns a function that stops. */
export function followChat(queryClient) {
  const refreshInbox = () => queryClient.invalidateQueries({ queryKey: INBOX_KEY });
  const handlers = {
    'message:new'({ message }) {
      storeMessage(queryClient, message);
      refreshInbox();
    },
    'message:changed'({ message }) {
      const key = historyKey(message.conversationId);
      queryClient.setQueryData(key, (history) => history && withChanged(history, message));
      refreshInbox();
    },
    'message:read'(frame) {
      const key = historyKey(frame.conversationId);
      queryClient.setQueryData(key, (history) => history && withRead(history, frame));
      refreshInbox();
    },
    'friends:changed': () => queryClient.invalidateQueries({ queryKey: THREADS_KEY }),
    error(frame) {
      const refused = findUnsent(frame.id);
      if (!refused) return;
      noteRefusal(frame);
      queryClient.invalidateQueries({ queryKey: threadKey(refused.to) });
    },
  };
  const stops = [
    chatChannel().onFrame((frame) => handlers[frame.type]?.(frame)),
    chatChannel().onReady(resumeSending),
  ];
  return () => stops.forEach((stop) => stop());
}
