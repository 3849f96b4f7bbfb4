import { sql } from 'kysely';
import { fromExcluded, insertRows, prepared, rowsOf } from '../../db/statements.js';
import { pageOf } from '../../paging.js';
import { containsText } from '../../db/textSearch.js';
import { isNotBlocked } from '../../visibility/index.js';

const COUNTERS = {
  unread: 'integer',
  hasWritten: 'integer',
  lastSeq: 'integer',
  lastMessageAt: 'bigint',
  noticeId: 'text',
  noticeAt: 'bigint',
};
const PAIR = { userId: 'text', otherId: 'text' };

export const threadsOfPairs = prepared((tx, pairs) =>
  tx
    .selectFrom('threads')
    .selectAll()
    .where(sql`("userId", "otherId") in (${rowsOf(pairs, PAIR)})`),
);

export const saveThreads = prepared((tx, rows) =>
  insertRows(tx, 'threads', rows, {
    ...PAIR,
    conversationId: 'text',
    isMuted: 'integer',
    ...COUNTERS,
  }).onConflict((conflict) =>
    conflict.columns(Object.keys(PAIR)).doUpdateSet(fromExcluded(Object.keys(COUNTERS))),
  ),
);

/** For the Activity list: one notice for each thread whose last pushed message is unread. */
export const messageFeed = (db, viewer, { since }) => [
  db
    .selectFrom('threads')
    .select(['noticeId as id', sql.lit('newMessage').as('type'), 'otherId as actorId'])
    .select([sql`null`.as('eventId'), 'noticeAt as createdAt'])
    .where('userId', '=', viewer.id)
    .where('noticeAt', '>=', since),
];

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

/** The page is chosen from the threads alone, and only its rows are joined. */
export async function threadPage(db, userId, { text, ...paging }) {
  const keys = await pageOf(
    db
      .selectFrom('threads')
      .select('otherId')
      .where('userId', '=', userId)
      .$if(Boolean(text), (query) =>
        query.innerJoin('users', 'users.id', 'otherId').where(containsText('searchName', text)),
      ),
    ['lastMessageAt', 'conversationId'],
    { ...paging, direction: 'desc' },
  );
  if (!keys.length) return [];
  return threadsWithLast(db, userId)
    .where(
      'otherId',
      'in',
      keys.map(({ otherId }) => otherId),
    )
    .orderBy('lastMessageAt', 'desc')
    .orderBy('threads.conversationId', 'desc')
    .execute();
}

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

export const messagesById = prepared((db, ids) =>
  db.selectFrom('messages').selectAll().where('id', 'in', ids),
);

export const markHidden = (tx, id, isHidden) =>
  tx
    .updateTable('messages')
    .set({ isHidden: +isHidden })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const insertMessages = prepared((tx, rows) =>
  insertRows(tx, 'messages', rows, {
    id: 'text',
    conversationId: 'text',
    seq: 'integer',
    senderId: 'text',
    recipientId: 'text',
    text: 'text',
    sentAt: 'bigint',
  }),
);

export const messagePage = (db, conversationId, paging) =>
  pageOf(
    db.selectFrom('messages').selectAll().where('conversationId', '=', conversationId),
    ['seq', 'id'],
    {
      ...paging,
      direction: 'desc',
    },
  );

export const sentSince = prepared((tx, senderIds, since) =>
  tx
    .selectFrom('messages')
    .select(({ fn }) => [
      'senderId as id',
      fn.countAll().as('count'),
      fn.min('sentAt').as('firstAt'),
    ])
    .where('senderId', 'in', senderIds)
    .where('sentAt', '>', since)
    .groupBy('senderId'),
);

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

export const viewsOf = prepared((tx, userIds, now) =>
  tx
    .selectFrom('threadViews')
    .select(['userId', 'conversationId'])
    .where('userId', 'in', userIds)
    .where('expiresAt', '>', now),
);
