import { sql } from 'kysely';
import { fromExcluded, insertRows, prepared } from '../../db/statements.js';
import { friendsOf } from '../../visibility/index.js';

export const NO_DETAILS = { bringsSet: 0, bringsClock: 0, emailChanges: 0, note: '' };
const DETAILS = ['state', 'createdAt', ...Object.keys(NO_DETAILS)];

export const rsvpsOf = prepared((db, eventIds) =>
  db
    .selectFrom('rsvps')
    .select(['eventId', 'userId', ...DETAILS])
    .where('eventId', 'in', eventIds)
    .where('state', '!=', 'cancelled')
    .orderBy('createdAt'),
);

/** The player's RSVP, when they are going. */
export const seatOf = (tx, eventId, userId) =>
  tx
    .selectFrom('rsvps')
    .selectAll()
    .where((eb) => eb.and({ eventId, userId, state: 'going' }))
    .executeTakeFirst();

/** Returns each row's `noticeId`, which stays that of the player's first RSVP to the event. */
export const saveRsvps = prepared((tx, rows) =>
  insertRows(tx, 'rsvps', rows, {
    eventId: 'text',
    userId: 'text',
    state: 'text',
    bringsSet: 'integer',
    bringsClock: 'integer',
    emailChanges: 'integer',
    note: 'text',
    createdAt: 'bigint',
    noticeId: 'text',
    noticeAt: 'bigint',
  })
    .onConflict((conflict) =>
      conflict.columns(['eventId', 'userId']).doUpdateSet(fromExcluded(DETAILS)),
    )
    .returning('noticeId'),
);

/** For the Activity list: RSVPs to what the viewer hosts, and those of friends to anything else. */
export function rsvpFeed(db, viewer, { since, onSince }) {
  const rsvps = (type, from) =>
    db
      .selectFrom('rsvps')
      .innerJoin('events', 'events.id', 'rsvps.eventId')
      .select(['noticeId as id', type.as('type'), 'userId as actorId', 'eventId'])
      .select('noticeAt as createdAt')
      .where('noticeAt', '>=', from)
      .where('isHidden', '=', 0);
  const hosted = (type) =>
    rsvps(type, since).where('hostId', '=', viewer.id).where('userId', '!=', viewer.id);
  const switchedOnAt = onSince('friendRsvp');
  if (switchedOnAt === null) return [hosted(sql.lit('newAttendee'))];

  // Only what happened during the friendship, so that a new friend never sees a whole schedule.
  const friends = friendsOf(db, viewer.id).as('friends');
  const duringFriendship = (join) =>
    join.onRef('friendId', '=', 'userId').onRef('friends.since', '<=', 'noticeAt');
  return [
    hosted(sql`case when "friendId" is null then 'newAttendee' else 'friendRsvp' end`).leftJoin(
      friends,
      duringFriendship,
    ),
    rsvps(sql.lit('friendRsvp'), Math.max(since, switchedOnAt))
      .innerJoin(friends, duringFriendship)
      .where('hostId', 'is distinct from', viewer.id)
      .where('isUnlisted', '=', 0),
  ];
}

/** Returns the row when the player was going, and nothing otherwise. */
export const updateGoing = (tx, eventId, userId, changes) =>
  tx
    .updateTable('rsvps')
    .set({ state: 'going', ...changes })
    .where((eb) => eb.and({ eventId, userId, state: 'going' }))
    .returning('userId')
    .executeTakeFirst();

export const seatAlertsOf = prepared((db, eventIds) =>
  db.selectFrom('seatAlerts').selectAll().where('eventId', 'in', eventIds),
);

export const addSeatAlert = (tx, alert) =>
  tx
    .insertInto('seatAlerts')
    .values(alert)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const takeSeatAlerts = (tx, match) =>
  tx
    .deleteFrom('seatAlerts')
    .where((eb) => eb.and(match))
    .returning('userId')
    .execute();

/** Returns those who had not been invited by this sender before. */
export const addInvitations = (tx, rows) =>
  tx
    .insertInto('invitations')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .execute();

export const invitedBy = (db, eventId, senderId) =>
  db
    .selectFrom('invitations')
    .select('userId')
    .where((eb) => eb.and({ eventId, senderId }))
    .execute();
