import { DEFAULT_NOTIFICATION_PREFS } from '@local-chess/domain';
import { sql } from 'kysely';
import { fromExcluded, insertRows, prepared } from '../../db/statements.js';
import { pageOf } from '../../paging.js';
import { isNotBlocked } from '../../visibility/index.js';

const FED = ['id', 'type', 'actorId', 'eventId', 'createdAt'];

export const prefsOf = prepared((db, userIds) =>
  db.selectFrom('notificationPrefs').selectAll().where('userId', 'in', userIds),
);

/** SQL condition: the player in `column` has this switch on. */
export const isSwitchedOn = (name, column) =>
  sql`coalesce((select "isOn" from "notificationPrefs" where "userId" = ${sql.ref(column)}
    and name = ${sql.lit(name)}), ${sql.lit(+DEFAULT_NOTIFICATION_PREFS[name])}) = 1`;

export const savePrefs = (db, rows) =>
  db
    .insertInto('notificationPrefs')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'name']).doUpdateSet(fromExcluded(['isOn', 'changedAt'])),
    )
    .execute();

/** Returns the ids that were stored: a notice whose `onceKey` was used before is not. */
export const insertNotices = prepared((tx, rows) =>
  insertRows(tx, 'notices', rows, {
    id: 'text',
    userId: 'text',
    type: 'text',
    actorId: 'text',
    eventId: 'text',
    detail: 'text',
    onceKey: 'text',
    createdAt: 'bigint',
  })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

export const startsOf = prepared((db, eventIds) =>
  db
    .selectFrom('events')
    .innerJoin('places', 'places.id', 'events.placeId')
    .select(['events.id', 'startAt', 'timeZone'])
    .where('events.id', 'in', eventIds),
);

/** A block hides the notices that the other player caused, and those about their meetups. */
function noticesFor(db, user, feeds) {
  const readUpTo = sql`cast(${user.activityReadAt} as bigint)`;
  const readAt = sql`case when "createdAt" <= ${readUpTo} then ${readUpTo} end`;
  const all = feeds.reduce(
    (union, feed) =>
      union.unionAll(
        db
          .selectFrom(feed.as('feed'))
          .select([...FED, sql`null`.as('detail'), readAt.as('readAt')]),
      ),
    db
      .selectFrom('notices')
      .select([...FED, 'detail', 'readAt'])
      .where('userId', '=', user.id),
  );
  return db
    .selectFrom(all.as('notice'))
    .leftJoin('events', 'events.id', 'notice.eventId')
    .where(isNotBlocked(user.id, 'actorId'))
    .where(isNotBlocked(user.id, 'events.hostId'));
}

export const noticePage = (db, user, feeds, paging) =>
  pageOf(
    noticesFor(db, user, feeds)
      .leftJoin('users', 'users.id', 'notice.actorId')
      .leftJoin('places', 'places.id', 'events.placeId')
      .selectAll('notice')
      .select([
        'events.title',
        'startAt',
        'timeZone',
        'displayName',
        'users.cityName',
        'skillLevel',
      ]),
    ['notice.createdAt', 'notice.id'],
    { ...paging, direction: 'desc' },
  );

export const countUnread = (db, user, feeds) =>
  noticesFor(db, user, feeds)
    .select(({ fn }) => fn.countAll().as('unread'))
    .where('readAt', 'is', null)
    .executeTakeFirst();

/** What feeds list counts as read up to the player's `activityReadAt`. */
export async function markRead(tx, userId, readAt) {
  await tx.updateTable('users').set({ activityReadAt: readAt }).where('id', '=', userId).execute();
  await tx
    .updateTable('notices')
    .set({ readAt })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .execute();
}
