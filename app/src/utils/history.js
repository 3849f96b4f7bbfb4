/**
 * A history is `{messages, olderCursor}`, newest first. `olderCursor` is null at the start of the
 * conversation, and undefined while the history holds only what the socket brought.
 */
const EMPTY = { messages: [] };

/** Adds messages from any source, in any order. `seq` leaves one copy of each, in its place. */
export function withMessages(history = EMPTY, arrivals) {
  const bySeq = new Map(history.messages.map((message) => [message.seq, message]));
  for (const message of arrivals) {
    // A reply can be older than the frame that marked its message read.
    bySeq.set(message.seq, {
      ...message,
      readAt: bySeq.get(message.seq)?.readAt ?? message.readAt,
    });
  }
  return { ...history, messages: [...bySeq.values()].sort((a, b) => b.seq - a.seq) };
}

/** Replaces a message only if the history holds it, since adding an old one would leave a hole. */
export const withChanged = (history, message) =>
  history.messages.some(({ seq }) => seq === message.seq)
    ? withMessages(history, [message])
    : history;

export function withPage(history, { messages, nextCursor }) {
  const merged = withMessages(history, messages);
  const isOldest = messages.at(-1)?.seq === merged.messages.at(-1)?.seq;
  return isOldest ? { ...merged, olderCursor: nextCursor } : merged;
}

/** Forgets what is older than `oldest`, for a history that would otherwise have a hole there. */
export const since = ({ messages }, oldest) => ({
  messages: messages.filter(({ seq }) => seq >= oldest),
});

/** Marks as read all that `readerId` was sent up to `seq`. */
export const withRead = (history, { readerId, seq, readAt }) => ({
  ...history,
  messages: history.messages.map((message) =>
    message.readAt || message.senderId === readerId || message.seq > seq
      ? message
      : { ...message, readAt },
  ),
});

/** The `seq` that a catch-up must read back to, for the history to have no hole. */
export function catchUpSeq({ messages, olderCursor } = EMPTY) {
  const oldest = messages.at(-1)?.seq ?? Infinity;
  if (olderCursor === undefined) return oldest;
  const unbroken = messages.find(({ seq }, index) => seq - oldest === messages.length - 1 - index);
  return unbroken?.seq ?? oldest;
}

/** The newest `seq` that each sender has had read. Reading a message reads all before it. */
export function readMarks(messages) {
  const marks = {};
  for (const { senderId, seq, readAt } of messages) if (readAt) marks[senderId] ??= seq;
  return marks;
}

/** What `senderId` wrote that is still unread, newest first. */
export function unreadFrom(messages, senderId) {
  const mark = readMarks(messages)[senderId] ?? 0;
  return messages.filter((message) => message.senderId === senderId && message.seq > mark);
}
