import { sql } from 'kysely';
import { fromExcluded, insertRows, prepared, rowsOf } from '../../db/statements.js';
import { pageOf } from '../../paging.js';
import { containsText } from '../../db/textSearch.js';
import { isNotBlocked } from '../../visibility/index.js';
import { isSwitchedOn } from '../notifications/service.js';

const SEND = { id: 'text', senderId: 'text', to: 'text' };

/**
 * For each send, all that it is decided on besides the two players: the recipient's side of the
 * thread, if there is one, and how much the sender has written since the instant `since`.
 */
export const groundsFor = prepared((tx, sends, since, now) => {
  const isViewed = sql`exists (select 1 from "threadViews" where "userId" = sends."to"
    and "conversationId" = threads."conversationId" and "expiresAt" > ${now})`;
  return tx
    .with(`sends(${Object.keys(SEND)})`, () => sql`(${rowsOf(sends, SEND)})`)
    .selectFrom('sends')
    .leftJoin('threads', (join) =>
      join.onRef('userId', '=', 'sends.to').onRef('otherId', '=', 'sends.senderId'),
    )
    .select(['senderId', 'to', 'conversationId', 'lastSeq'])
    .select([
      sql`(select id from messages where id = sends.id)`.as('storedId'),
      sql`(select count(*) from messages where "senderId" = sends."senderId"
        and "sentAt" > ${since})`.as('count'),
      sql`${isSwitchedOn('newMessage', 'sends.to')} and "isMuted" is distinct from 1
        and not ${isViewed}`.as('wantsPush'),
    ]);
});

export const firstSentSince = prepared((tx, senderId, since) =>
  tx
    .selectFrom('messages')
    .select(({ fn }) => fn.min('sentAt').as('firstAt'))
    .where('senderId', '=', senderId)
    .where('sentAt', '>', since),
);

/** Opens each side of a thread, or adds to it: `unread` is what is new, and a notice stays until the next. */
export const advanceThreads = prepared((tx, rows) =>
  insertRows(tx, 'threads', rows, {
    userId: 'text',
    otherId: 'text',
    conversationId: 'text',
    isMuted: 'integer',
    unread: 'integer',
    hasWritten: 'integer',
    lastSeq: 'integer',
    lastMessageAt: 'bigint',
    noticeId: 'text',
    noticeAt: 'bigint',
  }).onConflict((conflict) =>
    conflict.columns(['userId', 'otherId']).doUpdateSet((eb) => ({
      ...fromExcluded(['lastSeq', 'lastMessageAt'])(eb),
      unread: sql`threads.unread + excluded.unread`,
      hasWritten: sql`threads."hasWritten" | excluded."hasWritten"`,
      noticeId: eb.fn.coalesce('excluded.noticeId', 'threads.noticeId'),
      noticeAt: eb.fn.coalesce('excluded.noticeAt', 'threads.noticeAt'),
    })),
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
