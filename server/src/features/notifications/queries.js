import { pageOf } from '../../paging.js';
import { isNotBlocked } from '../../visibility/index.js';

export const prefsOf = (db, userIds) =>
  db.selectFrom('notificationPrefs').selectAll().where('userId', 'in', userIds).execute();

export const savePrefs = (db, rows) =>
  db
    .insertInto('notificationPrefs')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'name']).doUpdateSet((eb) => ({ isOn: eb.ref('excluded.isOn') })),
    )
    .execute();

/** Returns the ids that were stored: a notice whose `onceKey` was used before is not. */
export const insertNotices = (tx, rows) =>
  tx
    .insertInto('notices')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();

/** A block hides the notices that the other player caused, and those about their meetups. */
const noticesFor = (db, userId) =>
  db
    .selectFrom('notices')
    .leftJoin('events', 'events.id', 'notices.eventId')
    .where('userId', '=', userId)
    .where(isNotBlocked(userId, 'actorId'))
    .where(isNotBlocked(userId, 'events.hostId'));

export const noticePage = (db, userId, paging) =>
  pageOf(
    noticesFor(db, userId)
      .leftJoin('users', 'users.id', 'notices.actorId')
      .selectAll('notices')
      .select(['displayName', 'cityName', 'skillLevel']),
    ['notices.createdAt', 'notices.id'],
    {
      ...paging,
      direction: 'desc',
    },
  );

export const countUnread = (db, userId) =>
  noticesFor(db, userId)
    .select(({ fn }) => fn.countAll().as('unread'))
    .where('readAt', 'is', null)
    .executeTakeFirst();

export const markRead = (tx, userId, readAt) =>
  tx
    .updateTable('notices')
    .set({ readAt })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .execute();

export const deleteNotices = (tx, notices) =>
  tx
    .deleteFrom('notices')
    .where((eb) => eb.or(notices.map(({ userId, onceKey }) => eb.and({ userId, onceKey }))))
    .execute();
