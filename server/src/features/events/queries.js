import { sql } from 'kysely';
import { distinct } from '../../db/batched.js';
import { prepared } from '../../db/statements.js';
import { pageOf } from '../../paging.js';
import { isNotBlocked } from '../../visibility/index.js';

const nextRevision = { revision: sql`revision + 1` };

const withIds = (db, table, ids) => db.selectFrom(table).where('id', 'in', ids);
const revisionsIn = (db, table, ids) => withIds(db, table, ids).select(['id', 'revision']);
const locked = (query) => query.orderBy('id').forNoKeyUpdate();

export const eventsById = prepared((db, ids) => withIds(db, 'events', ids).selectAll());
export const lockEvents = prepared((tx, ids) => locked(withIds(tx, 'events', ids).selectAll()));
export const eventRevisions = prepared((db, ids) => revisionsIn(db, 'events', ids));
export const lockRevisions = prepared((tx, ids) => locked(revisionsIn(tx, 'events', ids)));
export const cellRevisions = prepared((db, ids) => revisionsIn(db, 'cells', ids.of('integer')));

export const placesById = prepared((db, ids) =>
  withIds(db, 'places', ids).select([
    'id',
    'name',
    'address',
    'lat',
    'lng',
    'cityName',
    'timeZone',
  ]),
);

export const insertEvents = (tx, rows) => tx.insertInto('events').values(rows).execute();

/** Every write raises the revision, which is what tells each process that its card is stale. */
const revise = (tx, ids, changes) =>
  tx
    .updateTable('events')
    .set({ ...changes, ...nextRevision })
    .where('id', 'in', ids);

export const updateEvents = (tx, ids, changes) => revise(tx, ids, changes).execute();

export const recountSeats = prepared((tx, ids) =>
  revise(tx, ids, {
    goingCount: sql`(select count(*) from rsvps where "eventId" = events.id and state = 'going')`,
  }),
);

/** Must follow any change to what a cell lists: a post, an edit, a cancellation. */
export const touchCells = (tx, cells) =>
  tx
    .insertInto('cells')
    .values(
      distinct(cells)
        .sort((a, b) => a - b)
        .map((id) => ({ id, revision: 1 })),
    )
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ revision: sql`cells.revision + 1` }),
    )
    .execute();

export const listedInCells = (db, cells, now) =>
  db
    .selectFrom('events')
    .innerJoin('places', 'places.id', 'events.placeId')
    .select([
      'events.id',
      'events.cell',
      'type',
      'clubId',
      'hostId',
      'title',
      'startAt',
      'endAt',
      'timeControl',
      'skillMin',
      'skillMax',
    ])
    .select(['places.lat', 'places.lng', 'places.timeZone', 'places.name as placeName'])
    .where('events.cell', 'in', cells)
    .where('endAt', '>', now)
    .where('isCancelled', '=', 0)
    .where('isHidden', '=', 0)
    .where('isUnlisted', '=', 0)
    .execute();

export const seriesFrom = (db, { seriesId, startAt }) =>
  db
    .selectFrom('events')
    .selectAll()
    .where('seriesId', '=', seriesId)
    .where('startAt', '>=', startAt)
    .orderBy('startAt')
    .execute();

const attendedBy = (db, userIds) =>
  db
    .selectFrom('rsvps')
    .select('eventId')
    .where('userId', 'in', userIds)
    .where('state', '=', 'going');
const hostedBy = (db, userId) => db.selectFrom('events').select('id').where('hostId', '=', userId);
const joinedBy = (db, userId) => attendedBy(db, [userId]).union(hostedBy(db, userId));
const eventsAmong = (db, ids) =>
  db.selectFrom('events').select(['id', 'revision', 'startAt']).where('id', 'in', ids);

export const idsJoinedBy = async (db, userId) =>
  (await joinedBy(db, userId).execute()).map(({ eventId }) => eventId);

export const upcomingAttendedBy = (db, userIds, now) =>
  eventsAmong(db, attendedBy(db, userIds)).where('endAt', '>', now).execute();

export function myEventPage(db, userId, list, now, paging) {
  const ids = {
    going: attendedBy(db, [userId]),
    hosting: hostedBy(db, userId),
    past: joinedBy(db, userId),
  }[list];
  const query = eventsAmong(db, ids)
    .where('endAt', list === 'past' ? '<=' : '>', now)
    .where(isNotBlocked(userId, 'hostId'));
  return pageOf(query, ['startAt', 'id'], {
    ...paging,
    direction: list === 'past' ? 'desc' : 'asc',
  });
}

export const sharedBy = (db, oneId, otherId, limit) =>
  eventsAmong(db, joinedBy(db, oneId))
    .where('id', 'in', joinedBy(db, otherId))
    .where('isCancelled', '=', 0)
    .orderBy('startAt', 'desc')
    .limit(limit)
    .execute();

export const overlapping = (db, userId, event) =>
  eventsAmong(db, attendedBy(db, [userId]))
    .select('title')
    .where(isNotBlocked(userId, 'hostId'))
    .where('isUnlisted', '=', 0)
    .where('id', '!=', event.id)
    .where('startAt', '<', event.endAt)
    .where('endAt', '>', event.startAt)
    .where('isCancelled', '=', 0)
    .where('isHidden', '=', 0)
    .execute();

export const countHosted = (db, hostId, now) =>
  db
    .selectFrom('events')
    .select(({ fn }) => fn.countAll().as('hostedCount'))
    .where((eb) => eb.and({ hostId, isCancelled: 0, isHidden: 0 }))
    .where('endAt', '<=', now)
    .executeTakeFirst();

export const recentPlaceIds = (db, hostId, limit) =>
  db
    .selectFrom('events')
    .select('placeId')
    .where((eb) => eb.and({ hostId, isHidden: 0 }))
    .groupBy('placeId')
    .orderBy(({ fn }) => fn.max('createdAt'), 'desc')
    .limit(limit)
    .execute();

export const upcomingHostedBy = (db, hostId, now) =>
  hostedBy(db, hostId).where('endAt', '>', now).execute();

export const upcomingOfClub = (db, clubId, now) =>
  db
    .selectFrom('events')
    .select('id')
    .where('clubId', '=', clubId)
    .where('endAt', '>', now)
    .orderBy('startAt')
    .execute();

export const insertMissingSessions = (tx, rows) =>
  tx
    .insertInto('events')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const markClubUnlisted = (tx, clubId, isUnlisted) =>
  tx
    .updateTable('events')
    .set({ isUnlisted, ...nextRevision })
    .where('clubId', '=', clubId)
    .where('isUnlisted', '!=', isUnlisted)
    .returning('cell')
    .execute();

export const visitorsOfClub = (db, clubId) =>
  db
    .selectFrom('events')
    .innerJoin('rsvps', 'rsvps.eventId', 'events.id')
    .select('userId')
    .distinct()
    .where((eb) => eb.and({ clubId, state: 'going' }))
    .execute();

export const renewEventsAt = (tx, placeId) =>
  tx.updateTable('events').set(nextRevision).where('placeId', '=', placeId).execute();

export const deleteNoticesAbout = (tx, eventId) =>
  tx.deleteFrom('notices').where('eventId', '=', eventId).execute();
