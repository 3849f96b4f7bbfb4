import { cellOf, foldText } from '@local-chess/domain';
import { byId, distinct } from '../../db/batched.js';
import { revisionCache } from '../../db/revisionCache.js';
import { forbidden, invalid, notFound, suspended } from '../../errors.js';
import { NAME_CURSOR, readCursor, toPage } from '../../paging.js';
import { topics } from '../../realtime/bus.js';
import * as queries from './queries.js';

export const isOnboarded = (user) => Boolean(user?.displayName && user.cityId);

export function requireOnboarded(user) {
  if (!isOnboarded(user)) throw forbidden('Choose a name and a city first.');
}

/** For anything that other players will see: posting, joining, asking, inviting. */
export function requireActive(user) {
  requireOnboarded(user);
  if (user.status === 'suspended') throw suspended();
}

export function createPlayers({ db, bus, gazetteer, visibility, config }) {
  const find = async (ids, executor = db) =>
    (await queries.usersById(executor, distinct(ids))).filter(isOnboarded);

  const viewer = async (user, executor = db) =>
    (await visibility.viewers(executor, [user])).get(user.id);

  const lockedViewers = revisionCache({
    load: async (tx, ids) => visibility.viewers(tx, await queries.standingOf(tx, ids)),
    maxSize: 500_000,
    sizeOf: ({ circle }) => 10 + circle.size,
  });

  function cityColumns(cityId) {
    const city = gazetteer.cityById(cityId);
    if (!city) throw invalid({ cityId: 'Choose a city from the search.' });
    const { id, name, lat, lng, countryCode } = city;
    return {
      cityId: id,
      cityName: name,
      cityLat: lat,
      cityLng: lng,
      cityCell: cellOf(city),
      countryCode,
    };
  }

  return {
    /** Those of the given players who have a profile, in order of name. */
    find,
    inCell: (cell, afterId, limit) => queries.usersInCell(db, cell, afterId, limit),
    viewer,

    async viewerOf(id, executor = db) {
      const [user] = await find([id], executor);
      requireOnboarded(user);
      return viewer(user, executor);
    },

    /** Only locks. Returns the ids of those who still exist. */
    hold: async (tx, ids) => (await queries.lockUsers(tx, ids)).map(({ id }) => id),

    /** Locks players against each other's changes, and returns a viewer for each, by id. */
    lock: async (tx, ids) => lockedViewers.at(tx, await queries.lockUsers(tx, distinct(ids))),

    async requireVisible(viewer, id) {
      const user = byId(await find([id])).get(id);
      if (!user || !viewer.seesPlayer(id)) throw notFound('player');
      return user;
    },

    async setStatus(tx, id, status) {
      if (!(await queries.updateUser(tx, id, { status }))) throw notFound('player');
      bus.send(tx, topics.user(id), { type: 'account:changed' });
    },

    asMe: (user) => ({
      ...user,
      city: (user.cityId && gazetteer.cityById(user.cityId)) || null,
      role: config.moderatorEmails.includes(user.email) ? 'moderator' : 'player',
      onboarded: isOnboarded(user),
      hasPassword: user.passwordHash !== null,
    }),

    update: (tx, user, { cityId, ...changes }) =>
      queries.updateUser(tx, user.id, {
        skillLevel: user.skillLevel ?? 'beginner',
        ...changes,
        ...(changes.displayName && { searchName: foldText(changes.displayName) }),
        ...(cityId && cityColumns(cityId)),
      }),

    async search(viewer, { q = '', skill, cursor, limit }) {
      const after = readCursor(cursor, NAME_CURSOR);
      const rows = await queries.searchCity(db, viewer.user, {
        text: foldText(q),
        skill,
        after,
        limit,
      });
      const { page, nextCursor } = toPage(rows, limit, (user) => [user.searchName, user.id]);
      return { players: page.map((user) => viewer.asPlayer(user)), nextCursor };
    },
  };
}
