import { chunks } from '../../db/batched.js';
import { topics } from '../../realtime/bus.js';
import { toIso } from '../../shapes.js';
import * as queries from './queries.js';

const withIsoTimes = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [name, name.endsWith('At') ? toIso(value) : value]),
  );

export function createAccount(parts) {
  const { db, transact, bus, clock, visibility, players, places, notifications } = parts;
  const { friends, ratings, events, clubs } = parts;

  return {
    delete: (user) =>
      transact(async (tx) => {
        const viewer = (await players.lock(tx, [user.id])).get(user.id);
        if (!viewer) return;
        const pins = await places.pinsOf(tx, user.id);
        await events.dropPlayer(tx, user.id, await clubs.dropOrganiser(tx, user.id));
        for (const { id } of pins) await places.forgetPin(tx, id, clock.now());
        await queries.eraseUser(tx, user);

        for (const ids of chunks([...viewer.circle.keys()])) {
          await visibility.tiesChanged(tx, ids);
          bus.send(tx, ids.filter(viewer.seesPlayer).map(topics.user), { type: 'friends:changed' });
        }
        bus.disconnect(tx, topics.user(user.id));
      }),

    async export(user) {
      const supplied = Object.entries(await queries.suppliedBy(db, user.id));
      const ties = await friends.list(user);
      return {
        account: players.asMe(user),
        notificationPrefs: await notifications.prefs(user.id),
        ratings: await ratings.shownTo(user.id, user.id),
        friends: ties.friends,
        sentFriendRequests: ties.outgoing,
        records: Object.fromEntries(supplied.map(([name, rows]) => [name, rows.map(withIsoTimes)])),
      };
    },
  };
}
