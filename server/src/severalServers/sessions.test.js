import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SOCKET_CLOSE } from '@local-chess/domain';
import { runCommand } from '../testing/command.js';
import { scratchDatabase } from '../testing/database.js';
import { postgresTest as test, startTwoServers } from '../testing/twoServers.js';
import { openDatabase } from '../db/index.js';

const bearer = (token) => ({ authorization: `Bearer ${token}` });

test('three processes start at the same moment on an empty database', async (t) => {
  const { settings, remove } = await scratchDatabase();
  t.after(remove);
  const starts = [1, 2, 3].map(() => runCommand(['start', '--port', '0'], settings));
  for (const { code, stdout, stderr } of await Promise.all(starts)) {
    assert.deepEqual([code, stderr], [0, '']);
    assert.match(stdout, /Listening on/);
  }
});

test('servers that migrate at once agree on one signing secret', async (t) => {
  const { settings, remove } = await scratchDatabase();
  t.after(remove);
  const open = () => openDatabase({ databaseUrl: settings.DATABASE_URL });
  const opened = await Promise.all(Array.from({ length: 6 }, open));
  await Promise.all(opened.map(({ close }) => close()));
  assert.equal(new Set(opened.map(({ secret }) => secret)).size, 1);
});

test('a refresh on both servers at once gives one pair, and a late replay ends it on both', async (t) => {
  const { world, other } = await startTwoServers(t);
  const ann = await world.player();
  const socket = await ann.connect();
  const refresh = (server) =>
    server.request('POST', '/auth/refresh', { refreshToken: ann.refreshToken });
  const [{ body: one }, { body: two }] = await Promise.all([refresh(world), refresh(other)]);
  assert.equal(one.refreshToken, two.refreshToken);
  const me = (server) => server.request('GET', '/me', undefined, bearer(two.accessToken));
  assert.equal((await me(world)).body.id, ann.id);

  world.clock.advance(2 * MINUTE_MS);
  assert.equal((await refresh(other)).status, 401);
  assert.equal(await socket.closed, SOCKET_CLOSE.unauthorized);
  assert.equal((await me(world)).status, 401);
});

test('signing out on one server ends the socket and the token on the other', async (t) => {
  const { world, other } = await startTwoServers(t);
  const ann = await world.player();
  const socket = await ann.at(other).connect();
  await world.request('POST', '/auth/sign-out', { refreshToken: ann.refreshToken });
  assert.equal(await socket.closed, SOCKET_CLOSE.unauthorized);
  assert.equal((await ann.at(other).get('/me')).status, 401);
});

test('a suspension and a block bite at once on the other server', async (t) => {
  const { world, other } = await startTwoServers(t, { MODERATOR_EMAILS: 'player1@example.org' });
  const [moderator, ann, ben] = [await world.player(), await world.player(), await world.player()];
  const socket = await ann.at(other).connect();
  const write = () =>
    socket.send({ type: 'message:send', id: randomUUID(), to: ben.id, text: 'Hi' });
  write();
  await socket.received('message:new');

  await ben.put(`/blocks/${ann.id}`);
  assert.equal((await ann.at(other).get(`/users/${ben.id}`)).status, 404);
  write();
  assert.equal((await socket.received('error'))[0].error, 'not_allowed');

  await ben.delete(`/blocks/${ann.id}`);
  await moderator.post(`/moderation/users/${ann.id}/suspend`);
  write();
  assert.equal((await socket.received('error', 2))[1].error, 'suspended');
  assert.equal((await ann.at(other).tryPost()).body.error.code, 'suspended');
  assert.equal((await socket.received('account:changed')).length, 1);
});

test('a new name and a privacy setting hold at once on the other server', async (t) => {
  const { other, players } = await startTwoServers(t);
  const [ann, ben] = await players(2);
  const [anns, bens] = [await ann.at(other).connect(), await ben.connect()];
  const write = () => anns.send({ type: 'message:send', id: randomUUID(), to: ben.id, text: 'Hi' });
  write();
  await bens.received('push');

  await ann.patch('/me', { displayName: 'Renamed' });
  write();
  assert.equal((await bens.received('push', 2))[1].notification.actor.displayName, 'Renamed');

  await ben.patch('/me', { whoCanMessage: 'friends' });
  write();
  assert.equal((await anns.received('error'))[0].reason, 'friendsOnly');
});

test('a deleted player is gone from all that the other server had in memory', async (t) => {
  const { other, players } = await startTwoServers(t);
  const [host, ann] = await players(2);
  const { id, place } = await host.postMeetup();
  await ann.post(`/events/${id}/rsvp`);
  const socket = await ann.at(other).connect();
  const seen = async () => [
    (await host.at(other).get(`/events/${id}`)).body.attendees.length,
    (await host.at(other).get(`/events?lat=${place.lat}&lng=${place.lng}`)).body.events[0]
      .goingCount,
    (await host.at(other).get(`/users/${ann.id}`)).status,
    (await ann.at(other).get('/me')).status,
  ];
  assert.deepEqual(await seen(), [1, 1, 200, 200]);
  await ann.delete('/me');
  assert.equal(await socket.closed, SOCKET_CLOSE.unauthorized);
  assert.deepEqual(await seen(), [0, 0, 404, 401]);
});
