import { DAY_MS, FRIEND_RETRY_DAYS, QUOTAS } from '@local-chess/domain';
import { conflict, invalid, notFound } from '../../errors.js';
import { topics } from '../../realtime/bus.js';
import { isOnboarded, requireActive } from '../players/service.js';
import * as queries from './queries.js';

export function createFriends({
  transact,
  bus,
  clock,
  quotas,
  visibility,
  players,
  notifications,
}) {
  async function announce(tx, ids) {
    await visibility.tiesChanged(tx, ids);
    for (const id of ids) bus.send(tx, topics.user(id), { type: 'friends:changed' });
  }

  async function save(tx, requesterId, addresseeId, state) {
    await queries.saveRequest(tx, { requesterId, addresseeId, state, changedAt: clock.now() });
    await announce(tx, [requesterId, addresseeId]);
  }

  /** Ends a friendship or a pending request. The caller has locked both players. */
  async function part(tx, oneId, otherId) {
    await queries.deleteTies(tx, oneId, otherId);
    await announce(tx, [oneId, otherId]);
  }

  /** Runs `change(tx, me, otherId, relationship)` with both players locked. */
  const betweenPair = (change) => (user, otherId) =>
    transact(async (tx) => {
      if (otherId === user.id) throw invalid({ userId: 'That is you.' });
      const pair = await players.lock(tx, [user.id, otherId]);
      const me = pair.get(user.id);
      if (!isOnboarded(pair.get(otherId)?.user) || !me.seesPlayer(otherId))
        throw notFound('player');
      await change(tx, me, otherId, me.relationship(otherId));
    });

  async function befriend(tx, me, requesterId) {
    await save(tx, requesterId, me.id, 'accepted');
    await notifications.send(tx, [{ userId: requesterId, type: 'friendAccepted', from: me }]);
  }

  async function ask(tx, me, otherId) {
    const earlier = await queries.request(tx, me.id, otherId);
    if (earlier && clock.now() < earlier.changedAt + FRIEND_RETRY_DAYS * DAY_MS) {
      throw conflict(`You can ask this player again ${FRIEND_RETRY_DAYS} days after their answer.`);
    }
    const refusal = `You can send ${QUOTAS.friendRequests.max} friend requests a day.`;
    await quotas.spend(tx, me.id, 'friendRequests', QUOTAS.friendRequests, refusal);
    await save(tx, me.id, otherId, 'pending');
    // Once a day, so that withdrawing and asking again cannot be used to pester.
    const onceKey = `request ${me.id} ${Math.floor(clock.now() / DAY_MS)}`;
    await notifications.send(tx, [{ userId: otherId, type: 'friendRequest', from: me, onceKey }]);
  }

  return {
    part,

    request: betweenPair(async (tx, me, otherId, relationship) => {
      requireActive(me.user);
      if (relationship === 'incoming') await befriend(tx, me, otherId);
      if (relationship === 'none') await ask(tx, me, otherId);
    }),

    accept: betweenPair(async (tx, me, otherId, relationship) => {
      requireActive(me.user);
      if (relationship === 'incoming') await befriend(tx, me, otherId);
      else if (relationship !== 'friends') throw notFound('request');
    }),

    decline: betweenPair(async (tx, me, otherId, relationship) => {
      if (relationship !== 'incoming') throw notFound('request');
      await save(tx, otherId, me.id, 'declined');
    }),

    remove: betweenPair(async (tx, me, otherId, relationship) => {
      if (relationship === 'friends' || relationship === 'outgoing') await part(tx, me.id, otherId);
    }),

    async list(user) {
      const viewer = await players.viewer(user);
      const listOf = async (relationship) =>
        (await players.find(viewer.idsOf(relationship))).map((other) => viewer.asPlayer(other));
      return {
        friends: await listOf('friends'),
        incoming: await listOf('incoming'),
        outgoing: await listOf('outgoing'),
      };
    },
  };
}
