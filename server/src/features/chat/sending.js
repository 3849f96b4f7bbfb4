import { randomUUID } from 'node:crypto';
import { QUOTAS } from '@local-chess/domain';
import { batched, byId, distinct } from '../../db/batched.js';
import { topics } from '../../realtime/bus.js';
import { asMessage, noticeKey, refusalTo } from './messages.js';
import * as queries from './queries.js';

const pairKey = (userId, otherId) => `${userId} ${otherId}`;
const refused = (id, error, more) => ({ type: 'error', error, id, ...more });
const delivery = (row) => ({ type: 'message:new', message: asMessage(row) });

/** Returns `send({senderId, id, to, text})`, which gives a frame for that socket alone, or null. */
export function createSending({ transact, bus, clock, quotas, players, notifications }) {
  async function pushUnseen(tx, rows, viewers, threads) {
    const views = await queries.viewsOf(
      tx,
      distinct(rows.map((row) => row.recipientId)),
      clock.now(),
    );
    const viewing = new Set(views.map(({ userId, conversationId }) => userId + conversationId));
    const notices = rows
      .filter((row) => !viewing.has(row.recipientId + row.conversationId))
      .filter((row) => !threads.get(pairKey(row.recipientId, row.senderId)).isMuted)
      .map(({ recipientId, senderId, conversationId }) => ({
        userId: recipientId,
        type: 'newMessage',
        from: viewers.get(senderId),
        onceKey: noticeKey(conversationId),
      }));
    await notifications.withdraw(tx, notices);
    await notifications.send(tx, notices);
  }

  /** Decides a batch in order of arrival. Both players of each message are locked, which orders their thread. */
  async function store(tx, sends) {
    const now = clock.now();
    const userIds = distinct(sends.flatMap(({ senderId, to }) => [senderId, to]));
    const viewers = await players.lock(tx, userIds);
    const known = byId(await queries.messagesById(tx, distinct(sends.map(({ id }) => id))));
    const recent = byId(
      await queries.sentSince(
        tx,
        distinct(sends.map(({ senderId }) => senderId)),
        now - QUOTAS.messages.windowMs,
      ),
    );
    const threads = new Map(
      (await queries.threadsAmong(tx, userIds)).map((row) => [
        pairKey(row.userId, row.otherId),
        row,
      ]),
    );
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
          retryAfterMs: firstAt + QUOTAS.messages.windowMs - now,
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
      return null;
    }

    const answers = [];
    for (const send of sends) answers.push(await decide(send));
    if (!rows.length) return answers;

    await queries.insertMessages(tx, rows);
    await queries.saveThreads(tx, [...touched]);
    for (const row of rows)
      bus.send(tx, [topics.user(row.senderId), topics.user(row.recipientId)], delivery(row));
    await pushUnseen(tx, rows, viewers, threads);
    return answers;
  }

  return batched((sends) => transact((tx) => store(tx, sends)));
}
