import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { HOUR_MS, QUOTAS, SIGN_IN_CODE } from '@local-chess/domain';
import { RATES } from '../http/limits.js';
import { settle } from '../testing/people.js';
import { postgresTest as test, startTwoServers } from '../testing/twoServers.js';

const email = 'ann@example.org';

/** Spends all but one of a quota, so that the calls that follow race for the last. */
const leaveOne = ({ services, clock }, subject, kind) =>
  services.db
    .insertInto('quotaUses')
    .values(Array(QUOTAS[kind].max - 1).fill({ subject, kind, expiresAt: clock.now() + HOUR_MS }))
    .execute();

test('the last seat goes to one of ten players, and a repeated post is one meetup', async (t) => {
  const { players, race } = await startTwoServers(t);
  const [host, ...others] = await players(11);
  const id = randomUUID();
  const post = (server) => host.at(server).tryPost({ id, capacity: 2, hostIsPlaying: true });
  assert.deepEqual(await race(4, post), { 201: 4 });
  const join = (server, index) => others[index].at(server).post(`/events/${id}/rsvp`);
  assert.deepEqual(await race(10, join), { 200: 1, 409: 9 });
  const { events } = (await host.get('/me/events?list=hosting')).body;
  assert.deepEqual(
    events.map(({ goingCount }) => goingCount),
    [2],
  );
});

const SPENDERS = {
  posts: (me) => me.tryPost(),
  friendRequests: (me, target) => me.post(`/friends/${target.id}`),
  reports: (me, { id }) =>
    me.post('/reports', { targetType: 'user', targetId: id, reason: 'Rude' }),
  ratingLookups: (me, { id }) => me.put('/me/ratings/lichess', { handle: `n${id.slice(0, 8)}` }),
};

test("the last of each of a player's daily quotas is spent once", async (t) => {
  const { world, players, race } = await startTwoServers(t);
  const [ann, ...others] = await players(11);
  const refused = {};
  for (const [kind, spend] of Object.entries(SPENDERS)) {
    await leaveOne(world, ann.id, kind);
    refused[kind] = (await race(10, (server, index) => spend(ann.at(server), others[index])))[429];
  }
  assert.deepEqual(refused, { posts: 9, friendRequests: 9, reports: 9, ratingLookups: 9 });
});

test('messages and new threads are counted over sockets on both servers', async (t) => {
  const { world, other, players } = await startTwoServers(t);
  const [ann, ben, cem] = await players(3);
  const sockets = [await ann.connect(), await ann.at(other).connect()];
  async function refusalsOf(recipients) {
    recipients.forEach(({ id: to }, index) =>
      sockets[index % 2].send({ type: 'message:send', id: randomUUID(), to, text: 'Hi' }),
    );
    await Promise.all(sockets.map(settle));
    const frames = sockets.flatMap((socket) => socket.frames.splice(0));
    return frames.filter(({ type }) => type === 'error').map(({ reason }) => reason);
  }
  await leaveOne(world, ann.id, 'newThreads');
  assert.deepEqual(await refusalsOf([ben, cem]), ['newThreads']);
  const [{ with: partner }] = (await ann.get('/conversations')).body.conversations;
  assert.deepEqual(await refusalsOf(Array(QUOTAS.messages.max).fill(partner)), ['messages']);
});

test('a code works once on either server, and tries, codes and passwords are counted together', async (t) => {
  const { world, other, race } = await startTwoServers(t, { standIn: false });
  const post = (path, body) => (server) =>
    server.request('POST', `/auth/${path}`, { email, ...body });
  async function newCode() {
    await post('code')(world);
    return world.printed.at(-1).slice(-6);
  }
  assert.deepEqual(await race(4, post('verify', { code: await newCode() })), { 200: 1, 401: 3 });

  const code = await newCode();
  await race(SIGN_IN_CODE.tries, post('verify', { code: '000000' }));
  assert.equal((await post('verify', { code })(other)).status, 401);

  assert.deepEqual(await race(12, post('code')), { 204: 8, 429: 4 });
  assert.deepEqual(await race(12, post('password', { password: 'not mine' })), { 401: 10, 429: 2 });
});

test("an address's requests are counted together", async (t) => {
  const { world, race } = await startTwoServers(t, { standIn: false });
  const leave = (count, { max }) =>
    world.services.db
      .updateTable('requestCounts')
      .set({ hits: max - count })
      .execute();

  const guess = (server) => server.request('POST', '/auth/verify', { email, code: '000000' });
  await guess(world);
  await leave(3, RATES.signIn);
  assert.deepEqual(await race(10, guess), { 401: 3, 429: 7 });

  // Other requests are reported in batches, so each server learns at its next one.
  const { syncEvery } = RATES.general;
  const look = (server) => server.request('GET', '/me');
  await race(syncEvery, () => look(world));
  await leave(0, RATES.general);
  await race(2 * syncEvery, look);
  assert.deepEqual(await race(2, look), { 429: 2 });
});
