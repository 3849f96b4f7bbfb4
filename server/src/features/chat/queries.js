import { sql } from 'kysely';
import { pageOf } from '../../paging.js';
import { containsText } from '../../db/textSearch.js';
import { isNotBlocked } from '../../visibility/index.js';

const COUNTERS = ['unread', 'hasWritten', 'lastSeq', 'lastMessageAt'];

export const threadsAmong = (tx, userIds) =>
  tx
    .selectFrom('threads')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('otherId', 'in', userIds)
    .execute();

export const saveThreads = (tx, rows) =>
  tx
    .insertInto('threads')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'otherId'])
        .doUpdateSet((eb) =>
          Object.fromEntries(COUNTERS.map((name) => [name, eb.ref(`excluded.${name}`)])),
        ),
    )
    .execute();

export const threadOf = (db, userId, conversationId) =>
  db
    .selectFrom('threads')
    .selectAll()
    .where((eb) => eb.and({ userId, conversationId }))
    .executeTakeFirst();

export const updateThread = (tx, { userId, otherId }, changes) =>
  tx
    .updateTable('threads')
    .set(changes)
    .where((eb) => eb.and({ userId, otherId }))
    .execute();

const threadsWithLast = (db, userId) =>
  db
    .selectFrom('threads')
    .innerJoin('users', 'users.id', 'threads.otherId')
    .innerJoin('messages', (join) =>
      join
        .onRef('messages.conversationId', '=', 'threads.conversationId')
        .onRef('seq', '=', 'lastSeq'),
    )
    .selectAll('messages')
    .select([
      'otherId',
      'unread',
      'isMuted',
      'hasWritten',
      'lastMessageAt',
      'displayName',
      'cityName',
      'skillLevel',
    ])
    .where('userId', '=', userId);

export const threadPage = (db, userId, { text, ...paging }) =>
  pageOf(
    threadsWithLast(db, userId).$if(Boolean(text), (query) =>
      query.where(containsText('searchName', text)),
    ),
    ['lastMessageAt', 'threads.conversationId'],
    { ...paging, direction: 'desc' },
  );

export const threadWith = (db, userId, otherId) =>
  threadsWithLast(db, userId).where('otherId', '=', otherId).executeTakeFirst();

export const countUnread = (db, userId) =>
  db
    .selectFrom('threads')
    .select(sql`coalesce(sum(unread), 0)`.as('unread'))
    .where('userId', '=', userId)
    .where('unread', '>', 0)
    .where(isNotBlocked(userId, 'otherId'))
    .executeTakeFirst();

export const messagesById = (db, ids) =>
  db.selectFrom('messages').selectAll().where('id', 'in', ids).execute();

export const insertMessages = (tx, rows) => tx.insertInto('messages').values(rows).execute();

export const messagePage = (db, conversationId, paging) =>
  pageOf(
    db.selectFrom('messages').selectAll().where('conversationId', '=', conversationId),
    ['seq', 'id'],
    {
      ...paging,
      direction: 'desc',
    },
  );

export const sentSince = (tx, senderIds, since) =>
  tx
    .selectFrom('messages')
    .select(({ fn }) => [
      'senderId as id',
      fn.countAll().as('count'),
      fn.min('sentAt').as('firstAt'),
    ])
    .where('senderId', 'in', senderIds)
    .where('sentAt', '>', since)
    .groupBy('senderId')
    .execute();

/** The unread messages are the latest ones received, so older rows are never scanned. */
export function markRead(tx, { conversationId, userId, unread }, readAt) {
  const latest = tx
    .selectFrom('messages')
    .select('id')
    .where((eb) => eb.and({ conversationId, recipientId: userId }))
    .orderBy('seq', 'desc')
    .limit(unread);
  return tx.updateTable('messages').set({ readAt }).where('id', 'in', latest).execute();
}

export const saveView = (db, view) =>
  db
    .insertInto('threadViews')
    .values(view)
    .onConflict((conflict) => conflict.column('socketId').doUpdateSet(view))
    .execute();

export const deleteView = (db, socketId) =>
  db.deleteFrom('threadViews').where('socketId', '=', socketId).execute();

export const viewsOf = (tx, userIds, now) =>
  tx
    .selectFrom('threadViews')
    .select(['userId', 'conversationId'])
    .where('userId', 'in', userIds)
    .where('expiresAt', '>', now)
    .execute();
