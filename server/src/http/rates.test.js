import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from '../testing/world.js';
import { RATES } from './limits.js';

const PROXY = '10.0.0.1';

async function startCounting(t, settings) {
  const { app, services, clock } = await startWorld(t, { standIn: false, ...settings });
  const call = (remoteAddress, headers, url = '/config', method = 'GET') =>
    app.inject({ method, url, remoteAddress, headers });
  /** Which request of its client's minute this one was. */
  const count = async (from, forwardedFor, headers) => {
    const reply = await call(from, {
      ...(forwardedFor && { 'x-forwarded-for': forwardedFor }),
      ...headers,
    });
    return RATES.general.max - reply.headers['x-ratelimit-remaining'];
  };
  return { call, count, clock, db: services.db };
}

test('with no proxy set, no header changes whose request it is', async (t) => {
  const { count } = await startCounting(t);
  assert.equal(await count('192.0.2.1'), 1);
  assert.equal(await count('192.0.2.1', '192.0.2.2'), 2);
  assert.equal(
    await count('192.0.2.1', '', { forwarded: 'for=192.0.2.3', 'x-real-ip': '192.0.2.3' }),
    3,
  );
  assert.equal(await count('::ffff:192.0.2.1'), 4);
  assert.equal(await count('192.0.2.2'), 1);
});

test('behind trusted proxies the client is the last address that they did not add themselves', async (t) => {
  const { count } = await startCounting(t, { TRUSTED_PROXIES: '10.0.0.0/24' });
  assert.equal(await count(PROXY, '192.0.2.1'), 1);
  assert.equal(await count(PROXY, '192.0.2.2'), 1);
  assert.equal(await count(PROXY, '198.51.100.7, 192.0.2.1'), 2, 'a forged first address');
  assert.equal(await count(PROXY, '10.0.0.9, 192.0.2.1'), 3, 'a forged proxy');
  assert.equal(await count(PROXY, '192.0.2.1, 10.0.0.2'), 4, 'two proxies');
  assert.equal(await count(`::ffff:${PROXY}`, '192.0.2.1:50123'), 5, 'a proxy that adds the port');
  assert.equal(await count('192.0.2.1', '198.51.100.7'), 6, 'going round the proxy');

  assert.equal(await count(PROXY, '2001:db8:0:1::1'), 1);
  assert.equal(await count(PROXY, '[2001:db8:0:1::2]:443'), 2);
  assert.equal(await count(PROXY, '2001:db8:0:2::1'), 1);
});

test('past the rate a client waits for the next minute, signed in or not, and no table names it', async (t) => {
  const { max } = RATES.general;
  RATES.general.max = 250;
  t.after(() => (RATES.general.max = max));
  const { call, clock, db } = await startCounting(t);
  const from = '192.0.2.1';
  for (let count = 0; count < RATES.general.max; count++) {
    assert.equal((await call(from, { authorization: 'Bearer x' }, '/me')).statusCode, 401);
  }
  for (const url of ['/me', '/openapi.json', '/nowhere']) {
    const reply = await call(from, {}, url);
    assert.deepEqual(
      [reply.statusCode, reply.headers['retry-after'], reply.json().error.code],
      [429, '60', 'rate_limited'],
    );
  }
  assert.equal((await call(from, {}, '/health')).statusCode, 200);
  assert.equal((await call('192.0.2.2')).statusCode, 200);
  const rows = await db.selectFrom('requestCounts').selectAll().execute();
  assert.deepEqual(
    rows.map(({ id, hits }) => [id.includes(from), hits]),
    [[false, 200]],
  );

  clock.advance(RATES.general.windowMs);
  assert.equal((await call(from)).statusCode, 200);
});

test('a sign-in is counted however its address is spelled, and a refresh is not one', async (t) => {
  const { call } = await startCounting(t);
  const limitOf = async (url) =>
    Number((await call('192.0.2.1', {}, url, 'POST')).headers['x-ratelimit-limit']);
  assert.equal(await limitOf('/%61uth/verify?x'), RATES.signIn.max);
  assert.equal(await limitOf('/auth/refresh'), RATES.general.max);
});
