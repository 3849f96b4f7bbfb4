import { HEARTBEAT_MS, foldText } from '@local-chess/domain';
import { notFound } from '../../errors.js';
import { SEQ_CURSOR, TIME_CURSOR, readCursor, toPage } from '../../paging.js';
import { topics } from '../../realtime/bus.js';
import { toIso } from '../../shapes.js';
import { asMessage, refusalTo } from './messages.js';
import * as queries from './queries.js';
import { createSending } from './sending.js';

// Each heartbeat renews a view, so this ends only the views of a process that died.
const VIEW_LIFE_MS = 2.5 * HEARTBEAT_MS;

const asConversation = (viewer, row) => ({
  id: row.conversationId,
  with: viewer.asPlayer({ ...row, id: row.otherId }),
  lastMessage: asMessage(row),
  unread: viewer.seesPlayer(row.otherId) ? row.unread : 0,
  isMuted: row.isMuted,
  hasWritten: row.hasWritten,
});

export function createChat(parts) {
  const { db, transact, bus, clock, players, notifications } = parts;
  notifications.addFeed(queries.messageFeed);

  async function requireThread(userId, conversationId) {
    const thread = await queries.threadOf(db, userId, conversationId);
    if (!thread) throw notFound('conversation');
    return thread;
  }

  return {
    send: createSending(parts),

    async list(user, { q = '', cursor, limit }) {
      const viewer = await players.viewer(user);
      const rows = await queries.threadPage(db, user.id, {
        text: foldText(q),
        after: readCursor(cursor, TIME_CURSOR),
        limit,
      });
      const { page, nextCursor } = toPage(rows, limit, (row) => [
        row.lastMessageAt,
        row.conversationId,
      ]);
      const conversations = page.map((row) => asConversation(viewer, row));
      return { conversations, nextCursor, ...(await queries.countUnread(db, user.id)) };
    },

    /** What a player needs before typing: the thread, if there is one, and whether they may write. */
    async threadWith(user, otherId) {
      const viewer = await players.viewer(user);
      const row = await queries.threadWith(db, user.id, otherId);
      const [other] = row
        ? await players.find([otherId])
        : [await players.requireVisible(viewer, otherId)];
      return {
        with: viewer.asPlayer(other),
        conversation: row ? asConversation(viewer, row) : null,
        refusal: refusalTo(viewer, other),
      };
    },

    async messages(user, conversationId, { cursor, limit }) {
      await requireThread(user.id, conversationId);
      const rows = await queries.messagePage(db, conversationId, {
        after: readCursor(cursor, SEQ_CURSOR),
        limit,
      });
      const { page, nextCursor } = toPage(rows, limit, ({ seq, id }) => [seq, id]);
      return { messages: page.map(asMessage), nextCursor };
    },

    async requireReceived(viewer, messageId) {
      const [message] = await queries.messagesById(db, [messageId]);
      if (message?.recipientId !== viewer.id) throw notFound('message');
    },

    async setHidden(tx, messageId, isHidden) {
      const row = await queries.markHidden(tx, messageId, isHidden);
      if (!row) throw notFound('message');
      const frame = { type: 'message:changed', message: asMessage(row) };
      bus.send(tx, [topics.user(row.senderId), topics.user(row.recipientId)], frame);
    },

    setMuted: async (user, conversationId, isMuted) =>
      queries.updateThread(db, await requireThread(user.id, conversationId), { isMuted: +isMuted }),

    async markRead(userId, conversationId) {
      const { otherId } = await requireThread(userId, conversationId);
      await transact(async (tx) => {
        const viewer = (await players.lock(tx, [userId])).get(userId);
        // A blocked player must not learn that the other is still reading.
        if (!viewer?.seesPlayer(otherId)) return;
        const thread = await queries.threadOf(tx, userId, conversationId);
        if (!thread) return;
        const now = clock.now();
        await queries.markRead(tx, thread, now);
        await queries.updateThread(tx, thread, { unread: 0, noticeId: null, noticeAt: null });
        notifications.announce(tx, [userId]);
        const frame = {
          type: 'message:read',
          conversationId,
          readerId: userId,
          seq: thread.lastSeq,
          readAt: toIso(now),
        };
        bus.send(tx, [topics.user(userId), topics.user(otherId)], frame);
      });
    },

    async typing(userId, conversationId) {
      const { otherId } = await requireThread(userId, conversationId);
      const [other] = await players.find([otherId]);
      if (refusalTo(await players.viewerOf(userId), other)) return;
      await transact((tx) =>
        bus.send(tx, topics.user(otherId), { type: 'thread:typing', conversationId }),
      );
    },

    view: (socketId, userId, conversationId) =>
      queries.saveView(db, {
        socketId,
        userId,
        conversationId,
        expiresAt: clock.now() + VIEW_LIFE_MS,
      }),
    endView: (socketId) => queries.deleteView(db, socketId),
  };
}
