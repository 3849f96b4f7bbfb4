import { randomUUID } from 'node:crypto';
import { QUOTAS } from '@local-chess/domain';
import { WRITE_LANES, batched, byId, distinct } from '../../db/batched.js';
import { topics } from '../../realtime/bus.js';
import { asMessage, refusalTo } from './messages.js';
import * as queries from './queries.js';

const refused = (id, error, more) => ({ type: 'error', error, id, ...more });
const delivery = (row) => ({ type: 'message:new', message: asMessage(row) });

/** What one batch adds to one player's side of a thread. */
const blankSide = (userId, otherId, conversationId, lastSeq) => ({
  userId,
  otherId,
  conversationId,
  lastSeq,
  lastMessageAt: 0,
  isMuted: 0,
  unread: 0,
  hasWritten: 0,
  noticeId: null,
  noticeAt: null,
});

/** Returns `send({senderId, id, to, text})`, which gives a frame for that socket alone, or null. */
export function createSending(parts) {
  const { transact, writeAtCommit, bus, clock, quotas, players, notifications } = parts;

  /** All that a batch is decided on. Both players of each message are locked first, which orders their thread. */
  async function read(tx, sends, now) {
    const since = now - QUOTAS.messages.windowMs;
    const [viewers, grounds] = await Promise.all([
      players.lock(tx, [...sends.map(({ senderId }) => senderId), ...sends.map(({ to }) => to)]),
      queries.groundsFor(tx, sends, since, now),
    ]);
    const storedIds = distinct(grounds.map(({ storedId }) => storedId));
    return {
      since,
      viewers,
      known: byId(storedIds.length ? await queries.messagesById(tx, storedIds) : []),
      recent: new Map(grounds.map((row) => [row.senderId, row])),
      threads: new Map(grounds.map((row) => [row.senderId + row.to, row])),
    };
  }

  /** Decides a batch in order of arrival. */
  async function store(tx, sends) {
    const { since, viewers, known, recent, threads } = await read(tx, sends, clock.now());
    // Read again under the locks, so that a thread's times never run backwards.
    const now = clock.now();
    const sides = new Map();
    const rows = [];

    const mayOpenThread = async (sender, to) =>
      sender.isFriend(to) ||
      (await quotas.spendEach(tx, [sender.id], 'newThreads', QUOTAS.newThreads)).length;

    function append(sender, { id, to, text }) {
      const [out, back] = [sender.id + to, to + sender.id];
      const thread = threads.get(out);
      if (!sides.has(out)) {
        const conversationId = thread.conversationId ?? randomUUID();
        sides.set(out, blankSide(sender.id, to, conversationId, thread.lastSeq ?? 0));
        sides.set(back, blankSide(to, sender.id, conversationId, thread.lastSeq ?? 0));
      }
      const [mine, theirs] = [sides.get(out), sides.get(back)];
      theirs.lastSeq = ++mine.lastSeq;
      theirs.lastMessageAt = mine.lastMessageAt = now;
      theirs.unread++;
      mine.hasWritten = 1;
      const row = {
        id,
        conversationId: mine.conversationId,
        seq: mine.lastSeq,
        senderId: sender.id,
        recipientId: to,
        text,
        sentAt: now,
      };
      known.set(id, row);
      rows.push(row);
      bus.send(tx, [topics.user(sender.id), topics.user(to)], delivery(row));
      if (!thread.wantsPush) return;
      theirs.noticeId = randomUUID();
      theirs.noticeAt = now;
      notifications.push(tx, [to], {
        id: theirs.noticeId,
        type: 'newMessage',
        from: sender,
        createdAt: now,
      });
    }

    async function decide(send) {
      const { senderId, id, to } = send;
      if (known.has(id))
        return known.get(id).senderId === senderId
          ? delivery(known.get(id))
          : refused(id, 'invalid');
      const sender = viewers.get(senderId);
      const reason = sender ? refusalTo(sender, viewers.get(to)?.user) : 'unavailable';
      if (reason) return refused(id, reason === 'suspended' ? reason : 'not_allowed', { reason });

      const sent = recent.get(senderId);
      if (sent.count >= QUOTAS.messages.max) {
        const [{ firstAt }] = await queries.firstSentSince(tx, senderId, since);
        const retryAfterMs = Math.max(0, (firstAt ?? now) + QUOTAS.messages.windowMs - now);
        return refused(id, 'rate_limited', { reason: 'messages', retryAfterMs });
      }
      const isOpen = threads.get(senderId + to).conversationId || sides.has(senderId + to);
      if (!isOpen && !(await mayOpenThread(sender, to)))
        return refused(id, 'rate_limited', { reason: 'newThreads' });

      sent.count++;
      append(sender, send);
      return null;
    }

    const answers = [];
    for (const send of sends) answers.push(await decide(send));
    if (!rows.length) return answers;

    writeAtCommit(tx, queries.insertMessages, rows);
    writeAtCommit(tx, queries.advanceThreads, [...sides.values()]);
    return answers;
  }

  return batched((sends) => transact((tx) => store(tx, sends)), WRITE_LANES);
}
