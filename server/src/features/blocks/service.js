import { invalid, notFound } from '../../errors.js';
import { isOnboarded } from '../players/service.js';
import * as queries from './queries.js';

export function createBlocks({ db, transact, clock, players, friends, events }) {
  return {
    block: (user, blockedId) =>
      transact(async (tx) => {
        if (blockedId === user.id) throw invalid({ userId: 'That is you.' });
        const pair = await players.lock(tx, [user.id, blockedId]);
        const mine = await queries.blockedBy(tx, user.id);
        if (mine.some((block) => block.blockedId === blockedId)) return;
        const isVisible =
          isOnboarded(pair.get(blockedId)?.user) && pair.get(user.id).seesPlayer(blockedId);
        if (!isVisible) throw notFound('player');

        await queries.insertBlock(tx, { blockerId: user.id, blockedId, createdAt: clock.now() });
        await friends.part(tx, user.id, blockedId);
        await events.leaveHost(tx, user.id, blockedId);
        await events.leaveHost(tx, blockedId, user.id);
      }),

    unblock: (user, blockedId) =>
      transact(async (tx) => {
        await players.lock(tx, [user.id, blockedId]);
        const wasBlocked = await queries.deleteBlock(tx, { blockerId: user.id, blockedId });
        if (wasBlocked) await friends.part(tx, user.id, blockedId);
      }),

    async list(user) {
      const viewer = await players.viewer(user);
      const ids = (await queries.blockedBy(db, user.id)).map(({ blockedId }) => blockedId);
      return (await players.find(ids)).map((other) => viewer.asPlayer(other));
    },
  };
}
