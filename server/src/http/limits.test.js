import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { LENGTHS, MAX_INVITES_AT_ONCE, MAX_SESSION_RULES, SOCKET_CLOSE } from '@local-chess/domain';
import WebSocket from 'ws';
import { settle } from '../testing/people.js';
import { requestHead, sendRaw } from '../testing/rawHttp.js';
import { startWorld } from '../testing/world.js';
import { MAX_NESTING, REQUEST_LIMITS, SOCKET_LIMITS } from './limits.js';

const JSON_TYPE = { 'content-type': 'application/json' };
const nested = (levels) => (levels ? [nested(levels - 1)] : 0);
const outcome = ({ status, body }) => [status, body.error?.code];
const longest = ({ max }) => '🙂'.repeat(max);

/** JSON as some libraries write it, with twelve bytes for each emoji. */
const escaped = (value) =>
  JSON.stringify(value).replace(
    /[\ud800-\udfff]/g,
    (half) => `\\u${half.charCodeAt().toString(16)}`,
  );

/** Lowers a limit for one test, where reaching the real one would take long. */
function lower(t, limits, name, value) {
  const real = limits[name];
  limits[name] = value;
  t.after(() => (limits[name] = real));
}

async function openSilent(origin) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/ws`);
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  return { socket, closed };
}

test('a body, its nesting and a query are taken up to their limits, and refused past them', async (t) => {
  const { request } = await startWorld(t);
  const post = (body) => request('POST', '/auth/code', body, JSON_TYPE).then(outcome);
  const email = 'ann@example.org';
  const padded = (bytes) => JSON.stringify({ email }).padEnd(bytes);
  assert.deepEqual(await post(padded(REQUEST_LIMITS.bodyBytes)), [204, undefined]);
  assert.deepEqual(await post(padded(REQUEST_LIMITS.bodyBytes + 1)), [413, 'too_large']);
  assert.deepEqual(await post({ email, more: nested(MAX_NESTING - 1) }), [204, undefined]);
  assert.deepEqual(await post({ email, more: nested(MAX_NESTING) }), [400, 'invalid']);
  assert.deepEqual(await post('['.repeat(32_000) + ']'.repeat(32_000)), [400, 'invalid']);

  const get = (length) => request('GET', `/config?${'q'.repeat(length)}`).then(outcome);
  assert.deepEqual(await get(REQUEST_LIMITS.queryLength), [200, undefined]);
  assert.deepEqual(await get(REQUEST_LIMITS.queryLength + 1), [400, 'invalid']);
});

test('what Node itself refuses has the one error shape too', async (t) => {
  const { app, origin } = await startWorld(t);
  const send = (text) => sendRaw(origin, text).then(outcome);
  const largeHeader = `Cookie: ${'x'.repeat(REQUEST_LIMITS.headerBytes)}`;
  assert.deepEqual(await send(requestHead('GET /health', largeHeader)), [431, 'too_large']);
  assert.deepEqual(await send('Good evening\r\n\r\n'), [400, 'invalid']);
  const upgrade = requestHead('GET /%E0', 'Connection: Upgrade', 'Upgrade: websocket');
  assert.deepEqual(await send(upgrade), [400, 'invalid']);
  const promised = ['Content-Type: application/json', 'Content-Length: 1000000000'];
  assert.deepEqual(await send(requestHead('POST /auth/code', ...promised)), [413, 'too_large']);

  assert.equal(app.server.headersTimeout, REQUEST_LIMITS.headersMs);
  assert.equal(app.server.requestTimeout, REQUEST_LIMITS.wholeMs);
  Object.assign(app.server, { headersTimeout: 1, requestTimeout: 1 });
  const unfinished = [
    'GET /hea',
    `${requestHead('POST /auth/code', promised[0], 'Content-Length: 9')}{`,
  ];
  assert.deepEqual(await Promise.all(unfinished.map(send)), Array(2).fill([408, 'timeout']));
});

test('the largest message, club, invitation and search all fit', async (t) => {
  const world = await startWorld(t);
  const [ann, ben] = [await world.player(), await world.player()];
  const headers = { ...JSON_TYPE, authorization: `Bearer ${ann.accessToken}` };
  const post = (url, body) => world.request('POST', url, escaped(body), headers);

  const socket = await ann.connect();
  const text = longest(LENGTHS.message);
  socket.send(escaped({ type: 'message:send', id: randomUUID(), to: ben.id, text }));
  assert.equal((await socket.received('message:new'))[0].message.text, text);

  const week = Array.from({ length: MAX_SESSION_RULES }, (_, index) => ({
    weekday: index % 7,
    time: `1${Math.floor(index / 7)}:00`,
  }));
  const club = await post('/clubs', {
    name: longest(LENGTHS.title),
    place: {
      name: longest(LENGTHS.placeName),
      address: longest(LENGTHS.address),
      lat: 52,
      lng: 13,
    },
    contactPhone: '1'.repeat(25),
    contactWebsite: `https://example.org/${'🙂'.repeat(180)}`,
    hours: week.map(({ weekday, time }) => ({ weekday, open: time, close: '23:00' })),
    sessionRules: week.map(({ weekday, time }) => ({
      weekday,
      startTime: time,
      durationMin: 480,
      timeControl: 'classical',
      capacity: 64,
    })),
  });
  assert.equal(club.status, 201);

  const userIds = [];
  while (userIds.length < MAX_INVITES_AT_ONCE) {
    const friend = await world.player();
    await friend.post(`/friends/${ann.id}`);
    await ann.post(`/friends/${friend.id}/accept`);
    userIds.push(friend.id);
  }
  const { id } = await ann.postMeetup();
  assert.ok((await post(`/events/${id}/invitations`, { userIds })).status < 300);
  assert.equal(
    (await ann.get(`/users?q=${encodeURIComponent(longest(LENGTHS.query))}`)).status,
    200,
  );
});

test('a socket that sends too much is told so and closed, and the log stays quiet', async (t) => {
  const log = t.mock.method(console, 'log');
  const world = await startWorld(t);
  const ann = await world.player();
  const turnedAway = (reason) => [{ type: 'error', error: 'rate_limited', reason }];

  const steady = await ann.connect();
  for (const spent of [1, 0]) {
    world.clock.advance(spent ? 0 : SOCKET_LIMITS.frames.windowMs);
    for (let count = spent; count < SOCKET_LIMITS.frames.max; count++) await settle(steady);
    assert.deepEqual(steady.ofType('error'), []);
  }
  await settle(steady);
  assert.equal(await steady.closed, SOCKET_CLOSE.tooMany);
  assert.deepEqual(steady.ofType('error'), turnedAway('frames'));

  const large = await ann.connect();
  large.send({ type: 'ping', more: nested(MAX_NESTING) });
  assert.equal((await large.received('error'))[0].error, 'invalid');
  large.send('{"type":"ping"}'.padEnd(SOCKET_LIMITS.frameBytes));
  assert.equal((await large.received('pong')).length, 1);
  large.send('{"type":"ping"}'.padEnd(SOCKET_LIMITS.frameBytes + 1));
  assert.equal(await large.closed, 1009);

  const [ben, cy] = [await world.player(), await world.player()];
  for (let count = 0; count < SOCKET_LIMITS.aPlayer; count++) await ben.connect();
  assert.deepEqual((await ben.connect()).ofType('error'), turnedAway('sockets'));
  const borrowed = await cy.connect();
  borrowed.send({ type: 'auth', token: ben.accessToken });
  assert.equal(await borrowed.closed, SOCKET_CLOSE.tooMany);
  assert.equal(log.mock.callCount(), 0);
});

test('a socket that does not read what it is sent is closed', async (t) => {
  const ann = await (await startWorld(t)).player();
  const socket = await ann.connect();
  lower(t, SOCKET_LIMITS, 'unsentBytes', -1);
  await settle(socket);
  assert.equal(await socket.closed, SOCKET_CLOSE.tooSlow);
});

test('sockets that never sign in give way to a player, and are closed in time', async (t) => {
  const world = await startWorld(t);
  const ann = await world.player();
  lower(t, SOCKET_LIMITS, 'silent', 2);
  const [oldest, next] = [await openSilent(world.origin), await openSilent(world.origin)];
  const socket = await ann.connect();
  assert.equal(socket.ofType('ready').length, 1);
  assert.equal(await oldest.closed, SOCKET_CLOSE.tooMany);
  next.socket.close();

  lower(t, SOCKET_LIMITS, 'silentMs', 1);
  assert.equal(await (await openSilent(world.origin)).closed, SOCKET_CLOSE.unauthorized);
});
