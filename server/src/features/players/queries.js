import { prepared } from '../../db/statements.js';
import { containsText, narrowedTo } from '../../db/textSearch.js';
import { pageOf } from '../../paging.js';
import { isNotBlocked } from '../../visibility/index.js';

// All that the rules ask of a player.
const STANDING = [
  'id',
  'email',
  'displayName',
  'skillLevel',
  'cityId',
  'cityName',
  'status',
  'whoCanMessage',
  'whoSeesRsvps',
  'circleRevision',
];

const usersWith = (db, ids) => db.selectFrom('users').select(STANDING).where('id', 'in', ids);

export const standingOf = prepared(usersWith);

export const usersById = prepared((db, ids) =>
  usersWith(db, ids).where('displayName', 'is not', null).orderBy('searchName'),
);

/** Always in the order of ids, and before any event, so that transactions cannot deadlock. */
export const lockUsers = prepared((tx, ids) =>
  tx
    .selectFrom('users')
    .select(['id', 'circleRevision as revision'])
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate(),
);

/** The only way to change a player's standing, since viewers are kept until the revision rises. */
export const updateUser = (tx, id, changes) =>
  tx
    .updateTable('users')
    .set((eb) => ({ ...changes, circleRevision: eb('circleRevision', '+', 1) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export async function searchCity(db, user, { text, skill, after, limit }) {
  const query = db
    .selectFrom(await narrowedTo(db, 'users', [text]))
    .selectAll()
    .where('cityId', '=', user.cityId)
    .where(containsText('searchName', text))
    .where('id', '!=', user.id)
    .where(isNotBlocked(user.id, 'users.id'))
    .$if(Boolean(skill), (rest) => rest.where('skillLevel', '=', skill));
  return pageOf(query, ['searchName', 'id'], { after, limit });
}

export const usersInCell = (db, cell, afterId, limit) =>
  db
    .selectFrom('users')
    .select(['id', 'cityLat as lat', 'cityLng as lng'])
    .where('cityCell', '=', cell)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
