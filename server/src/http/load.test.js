import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SOCKET_CLOSE } from '@local-chess/domain';
import { requestHead, sendRaw } from '../testing/rawHttp.js';
import { startWorld } from '../testing/world.js';
import { LOAD_LIMITS } from './limits.js';
import { createLoad } from './load.js';

const CALM = { lagMs: 0, heapShare: 0.1 };
const LATE = { ...CALM, lagMs: Infinity };

/** How many requests `load` takes on at once. Filling it sheds one, unless `most` is reached first. */
function roomIn(load, most = Infinity) {
  let count = 0;
  try {
    for (; count < most; count++) load.begin();
  } catch (refusal) {
    assert.equal(refusal.status, 503);
  }
  for (let left = count; left > 0; left--) load.end();
  return count;
}

test('a pause sheds nothing, and lasting lag narrows the door until the crowd has gone', () => {
  const load = createLoad();
  for (const sample of [LATE, LATE, CALM, LATE, LATE]) load.sample(sample);
  assert.equal(roomIn(load), LOAD_LIMITS.atWork);
  load.sample(LATE);
  assert.equal(roomIn(load), LOAD_LIMITS.atWorkWhenStrained);
  load.sample(CALM);
  assert.equal(roomIn(load, 32), 32);
  load.sample(CALM);
  assert.equal(roomIn(load), LOAD_LIMITS.atWork);
});

test('short of memory, the server takes fewer requests and no new socket', () => {
  const load = createLoad();
  const upgrade = { ws: true, headers: {} };
  load.sample({ ...CALM, heapShare: 0.9 });
  assert.equal(roomIn(load), LOAD_LIMITS.atWorkWhenStrained);
  assert.equal(load.refusalOf(upgrade).status, 503);
  load.sample(CALM);
  assert.equal(load.refusalOf(upgrade), undefined);
});

test('requests past the limit get 503 and change nothing, and the rest are answered', async (t) => {
  const world = await startWorld(t);
  const ann = await world.player();
  const { load } = world.app;
  for (let count = 0; count < LOAD_LIMITS.atWork; count++) load.begin();

  const { status, headers, body } = await ann.tryPost();
  assert.deepEqual([status, headers['retry-after'], body.error.code], [503, '2', 'unavailable']);
  const { refreshToken } = ann;
  assert.equal((await world.request('POST', '/auth/refresh', { refreshToken })).status, 503);
  assert.equal((await world.request('GET', '/health')).status, 200);

  for (let count = 0; count < LOAD_LIMITS.atWork; count++) load.end();
  assert.deepEqual((await ann.get('/me/events?list=hosting')).body.events, []);
  await Promise.all([
    ann.get('/events/x'),
    ann.tryPost({ weeks: 99 }),
    world.request('GET', '/me'),
  ]);
  assert.ok([LOAD_LIMITS.atWork, LOAD_LIMITS.atWorkWhenStrained].includes(roomIn(load)));
});

test('a stop answers the request that had begun, refuses the next and waits for no connection', async (t) => {
  const { app, origin, player } = await startWorld(t);
  const socket = await (await player()).connect();
  const body = '{"email":"ann@example.org"}';
  const head = requestHead(
    'POST /auth/code',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  );
  const connections = [];
  const late = sendRaw(origin, 'GET /health HTTP/1.1\r\n', (one) => (connections[1] = one));
  const [lateConnection] = await once(app.server, 'connection');
  while (!lateConnection.bytesRead) await new Promise(setImmediate);
  const begun = sendRaw(origin, head, (one) => (connections[0] = one));
  await once(app.server, 'request');

  const stopped = app.close();
  assert.equal(await socket.closed, SOCKET_CLOSE.restarting);
  connections[0].write(body);
  connections[1].write('Host: localhost\r\n\r\n');
  assert.equal((await begun).status, 204);
  assert.deepEqual([(await late).status, (await late).body.error.code], [503, 'unavailable']);
  await stopped;
});
