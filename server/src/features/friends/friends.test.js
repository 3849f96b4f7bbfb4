import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, QUOTAS } from '@local-chess/domain';
import fc from 'fast-check';
import { startWorld } from '../../testing/world.js';

const WAIT_MS = 30 * DAY_MS;
const ids = (players) => players.map(({ id }) => id).sort();

async function listsOf(player) {
  const { friends, incoming, outgoing } = (await player.get('/friends')).body;
  return { friends: ids(friends), incoming: ids(incoming), outgoing: ids(outgoing) };
}

async function pair(t) {
  const world = await startWorld(t);
  return { world, ann: await world.player(), ben: await world.player() };
}

/** The rules with no database. Each step returns the status that the server should answer. */
function createModel(clock) {
  const [pending, friends, blocks, declinedAt] = [new Set(), new Set(), new Set(), new Map()];
  const key = (from, to) => `${from.id} ${to.id}`;
  const bothWays = (a, b) => [key(a, b), key(b, a)];
  const isBlocked = (a, b) => bothWays(a, b).some((way) => blocks.has(way));

  function part(a, b) {
    for (const way of bothWays(a, b)) for (const ties of [pending, friends]) ties.delete(way);
    return 204;
  }

  function befriend(a, b) {
    part(a, b);
    for (const way of bothWays(a, b)) friends.add(way);
    return 204;
  }

  const unlessBlocked = (step) => (me, other) => (isBlocked(me, other) ? 404 : step(me, other));

  return {
    isBlocked,
    request: unlessBlocked((me, other) => {
      if (friends.has(key(me, other)) || pending.has(key(me, other))) return 204;
      if (pending.has(key(other, me))) return befriend(me, other);
      if (clock.now() < declinedAt.get(key(me, other)) + WAIT_MS) return 409;
      pending.add(key(me, other));
      return 204;
    }),
    accept: unlessBlocked((me, other) =>
      pending.has(key(other, me)) || friends.has(key(me, other)) ? befriend(me, other) : 404,
    ),
    decline: unlessBlocked((me, other) => {
      if (!pending.delete(key(other, me))) return 404;
      declinedAt.set(key(other, me), clock.now());
      return 204;
    }),
    remove: unlessBlocked((me, other) => (pending.has(key(other, me)) ? 204 : part(me, other))),
    block(me, other) {
      if (blocks.has(key(other, me))) return 404;
      blocks.add(key(me, other));
      return part(me, other);
    },
    unblock(me, other) {
      blocks.delete(key(me, other));
      return 204;
    },
    listsOf: (me, everyone) => ({
      friends: ids(everyone.filter((other) => friends.has(key(me, other)))),
      incoming: ids(everyone.filter((other) => pending.has(key(other, me)))),
      outgoing: ids(everyone.filter((other) => pending.has(key(me, other)))),
    }),
  };
}

const CALLS = {
  request: (me, { id }) => me.post(`/friends/${id}`),
  accept: (me, { id }) => me.post(`/friends/${id}/accept`),
  decline: (me, { id }) => me.post(`/friends/${id}/decline`),
  remove: (me, { id }) => me.delete(`/friends/${id}`),
  block: (me, { id }) => me.put(`/blocks/${id}`),
  unblock: (me, { id }) => me.delete(`/blocks/${id}`),
};

// Weighted, or most histories would sit behind a block and never reach a declined request.
const WEIGHTS = { request: 6, decline: 4, accept: 2, remove: 3, block: 1, unblock: 4 };
const anyStep = fc.record({
  call: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, n]) => Array(n).fill(name))),
  between: fc.constantFrom([0, 1], [1, 0], [0, 1], [1, 0], [0, 2], [2, 0]),
  afterMs: fc.constantFrom(0, 0, 0, 0, 0, 0, 1, DAY_MS, WAIT_MS - 1),
});

test('any history of requests, answers, blocks and waiting agrees with the model', async (t) => {
  const world = await startWorld(t);
  const outcomes = new Set();

  async function agrees(steps) {
    const everyone = [await world.player(), await world.player(), await world.player()];
    const model = createModel(world.clock);
    for (const { call, between, afterMs } of steps) {
      world.clock.advance(afterMs);
      const [me, other] = between.map((index) => everyone[index]);
      const { status } = await CALLS[call](me, other);
      assert.equal(status, model[call](me, other), call);
      outcomes.add(`${call} ${status}`);
      for (const player of [me, other]) {
        assert.deepEqual(await listsOf(player), model.listsOf(player, everyone));
      }
      const profile = await other.get(`/users/${me.id}`);
      assert.equal(profile.status, model.isBlocked(me, other) ? 404 : 200);
    }
  }

  const histories = fc.array(anyStep, { maxLength: 45, size: 'max' });
  await fc.assert(fc.asyncProperty(histories, agrees), { seed: 64, numRuns: 30 });
  for (const outcome of ['request 409', 'request 404', 'accept 204', 'decline 204', 'block 404']) {
    assert.ok(outcomes.has(outcome), `No history reached "${outcome}".`);
  }
});

test('a declined sender waits exactly 30 days, through a block and an unblock', async (t) => {
  const { world, ann, ben } = await pair(t);
  await CALLS.request(ann, ben);
  await CALLS.decline(ben, ann);
  await CALLS.block(ann, ben);
  await CALLS.unblock(ann, ben);
  world.clock.advance(WAIT_MS - 1);
  assert.equal((await CALLS.request(ann, ben)).status, 409);
  world.clock.advance(1);
  assert.equal((await CALLS.request(ann, ben)).status, 204);
});

test('ten requests at once make one pending request and one notice', async (t) => {
  const { ann, ben } = await pair(t);
  const replies = await Promise.all(Array.from({ length: 10 }, () => CALLS.request(ann, ben)));
  assert.ok(replies.every(({ status }) => status === 204));
  assert.deepEqual(await listsOf(ben), { friends: [], incoming: [ann.id], outgoing: [] });
  assert.equal((await ben.get('/me/notifications')).body.notifications.length, 1);
});

test('requests that cross at the same moment become one friendship', async (t) => {
  const world = await startWorld(t);
  for (let round = 0; round < 10; round++) {
    const [ann, ben] = [await world.player(), await world.player()];
    await Promise.all([CALLS.request(ann, ben), CALLS.request(ben, ann)]);
    assert.deepEqual(await listsOf(ann), { friends: [ben.id], incoming: [], outgoing: [] });
    assert.deepEqual(await listsOf(ben), { friends: [ann.id], incoming: [], outgoing: [] });
  }
});

test('requests that race a decline cannot slip past the wait', async (t) => {
  const { ann, ben } = await pair(t);
  await CALLS.request(ann, ben);
  await Promise.all([CALLS.request(ann, ben), CALLS.decline(ben, ann), CALLS.request(ann, ben)]);
  assert.deepEqual((await listsOf(ben)).incoming, []);
  assert.equal((await CALLS.request(ann, ben)).status, 409);
});

test('both players hear of each change at once', async (t) => {
  const { ann, ben } = await pair(t);
  const sockets = [await ann.connect(), await ben.connect()];
  await CALLS.request(ann, ben);
  await CALLS.accept(ben, ann);
  await CALLS.remove(ann, ben);
  for (const socket of sockets) {
    assert.equal((await socket.received('friends:changed', 3)).length, 3);
  }
});

test('withdrawing and asking again counts against the daily limit and notifies once', async (t) => {
  const { world, ann, ben } = await pair(t);
  for (let sent = 0; sent < QUOTAS.friendRequests.max; sent++) {
    assert.equal((await CALLS.request(ann, ben)).status, 204);
    await CALLS.remove(ann, ben);
  }
  assert.equal((await CALLS.request(ann, ben)).status, 429);
  assert.equal((await ben.get('/me/notifications')).body.notifications.length, 1);
  world.clock.advance(DAY_MS + 1);
  assert.equal((await CALLS.request(ann, ben)).status, 204);
});

test('a player cannot befriend themselves', async (t) => {
  const { ann } = await pair(t);
  assert.equal((await CALLS.request(ann, ann)).status, 400);
});

test('only friends can be invited, and each hears of an event once', async (t) => {
  const { ann, ben } = await pair(t);
  const url = `/events/${(await ann.postMeetup()).id}/invitations`;
  assert.equal((await ann.post(url, { userIds: [ben.id] })).status, 400);
  await CALLS.request(ann, ben);
  await CALLS.accept(ben, ann);
  await Promise.all([ann.post(url, { userIds: [ben.id] }), ann.post(url, { userIds: [ben.id] })]);
  const { notifications } = (await ben.get('/me/notifications')).body;
  assert.equal(notifications.filter(({ type }) => type === 'invitation').length, 1);
  assert.deepEqual((await ann.get(url)).body.userIds, [ben.id]);
});
