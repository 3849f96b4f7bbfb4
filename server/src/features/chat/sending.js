import { randomUUID } from 'node:crypto';
import { QUOTAS, isPushed } from '@local-chess/domain';
import { WRITE_LANES, batched, byId, distinct } from '../../db/batched.js';
import { topics } from '../../realtime/bus.js';
import { asMessage, refusalTo } from './messages.js';
import * as queries from './queries.js';

const pairKey = (userId, otherId) => `${userId} ${otherId}`;
const refused = (id, error, more) => ({ type: 'error', error, id, ...more });
const delivery = (row) => ({ type: 'message:new', message: asMessage(row) });

/** Returns `send({senderId, id, to, text})`, which gives a frame for that socket alone, or null. */
export function createSending({ transact, bus, clock, quotas, players, notifications }) {
  /** All that a batch is decided on. Both players of each message are locked first, which orders their thread. */
  async function read(tx, sends, now) {
    const senderIds = distinct(sends.map(({ senderId }) => senderId));
    const recipientIds = distinct(sends.map(({ to }) => to));
    const pairs = sends.flatMap(({ senderId, to }) => [
      { userId: senderId, otherId: to },
      { userId: to, otherId: senderId },
    ]);
    const [viewers, known, recent, threads, views, prefsOf] = await Promise.all([
      players.lock(tx, [...senderIds, ...recipientIds]),
      queries.messagesById(
        tx,
        sends.map(({ id }) => id),
      ),
      queries.sentSince(tx, senderIds, now - QUOTAS.messages.windowMs),
      queries.threadsOfPairs(tx, pairs),
      queries.viewsOf(tx, recipientIds, now),
      notifications.prefsOf(tx, recipientIds),
    ]);
    const viewing = new Set(views.map(({ userId, conversationId }) => userId + conversationId));
    return {
      viewers,
      known: byId(known),
      recent: byId(recent),
      threads: new Map(threads.map((row) => [pairKey(row.userId, row.otherId), row])),
      wantsPush: ({ userId, conversationId, isMuted }) =>
        !isMuted &&
        !viewing.has(userId + conversationId) &&
        isPushed('newMessage', prefsOf(userId)),
    };
  }

  /** Decides a batch in order of arrival. */
  async function store(tx, sends) {
    const { viewers, known, recent, threads, wantsPush } = await read(tx, sends, clock.now());
    // Read again under the locks, so that a thread's times never run backwards.
    const now = clock.now();
    const touched = new Set();
    const rows = [];

    async function openThread(sender, to) {
      const isAllowed =
        sender.isFriend(to) ||
        (await quotas.spendEach(tx, [sender.id], 'newThreads', QUOTAS.newThreads)).length;
      if (!isAllowed) return false;
      const blank = {
        conversationId: randomUUID(),
        unread: 0,
        isMuted: 0,
        hasWritten: 0,
        lastSeq: 0,
      };
      threads.set(pairKey(sender.id, to), { ...blank, userId: sender.id, otherId: to });
      threads.set(pairKey(to, sender.id), { ...blank, userId: to, otherId: sender.id });
      return true;
    }

    async function decide({ senderId, id, to, text }) {
      if (known.has(id))
        return known.get(id).senderId === senderId
          ? delivery(known.get(id))
          : refused(id, 'invalid');
      const sender = viewers.get(senderId);
      const reason = sender ? refusalTo(sender, viewers.get(to)?.user) : 'unavailable';
      if (reason) return refused(id, reason === 'suspended' ? reason : 'not_allowed', { reason });

      const { count, firstAt } = recent.get(senderId) ?? { count: 0, firstAt: now };
      if (count >= QUOTAS.messages.max) {
        return refused(id, 'rate_limited', {
          reason: 'messages',
          retryAfterMs: Math.max(0, firstAt + QUOTAS.messages.windowMs - now),
        });
      }
      if (!threads.has(pairKey(senderId, to)) && !(await openThread(sender, to))) {
        return refused(id, 'rate_limited', { reason: 'newThreads' });
      }

      const [mine, theirs] = [
        threads.get(pairKey(senderId, to)),
        threads.get(pairKey(to, senderId)),
      ];
      const latest = { lastSeq: mine.lastSeq + 1, lastMessageAt: now };
      touched.add(Object.assign(mine, latest, { hasWritten: 1 }));
      touched.add(Object.assign(theirs, latest, { unread: theirs.unread + 1 }));
      recent.set(senderId, { count: count + 1, firstAt });
      const row = {
        id,
        conversationId: mine.conversationId,
        seq: latest.lastSeq,
        senderId,
        recipientId: to,
        text,
        sentAt: now,
      };
      known.set(id, row);
      rows.push(row);
      bus.send(tx, [topics.user(senderId), topics.user(to)], delivery(row));
      if (wantsPush(theirs)) {
        Object.assign(theirs, { noticeId: randomUUID(), noticeAt: now });
        notifications.push(tx, [to], {
          id: theirs.noticeId,
          type: 'newMessage',
          from: sender,
          createdAt: now,
        });
      }
      return null;
    }

    const answers = [];
    for (const send of sends) answers.push(await decide(send));
    if (!rows.length) return answers;

    await Promise.all([queries.insertMessages(tx, rows), queries.saveThreads(tx, [...touched])]);
    return answers;
  }

  return batched((sends) => transact((tx) => store(tx, sends)), WRITE_LANES);
}
