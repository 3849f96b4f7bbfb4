import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config.js';
import { openDatabase } from './db/index.js';
import { startWorld } from './testing/world.js';

test('a stand-in server refuses proxies and other interfaces, and its data opens no other way', async (t) => {
  const { request, config } = await startWorld(t);
  assert.equal(
    (await request('GET', '/health', undefined, { forwarded: 'for=192.0.2.1' })).status,
    403,
  );
  assert.throws(() => readConfig({ standIn: true, host: '0.0.0.0' }, {}), /loopback only/);
  await assert.rejects(openDatabase({ ...config, standIn: false }), /made with --stand-in/);
});

test('data from a newer release is refused, and the signing secret outlives a restart', async (t) => {
  const { config, services } = await startWorld(t);
  const again = await openDatabase(config);
  await again.close();
  assert.equal(again.secret, services.secret);
  await services.db
    .insertInto('kysely_migration')
    .values({ name: '999-later', timestamp: '2999' })
    .execute();
  await assert.rejects(openDatabase(config), /newer release/);
});

test('a route with no body takes any content type', async (t) => {
  const { request, player } = await startWorld(t);
  const authorization = `Bearer ${(await player()).accessToken}`;
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const { status } = await request('POST', '/me/notifications/read', '', {
      authorization,
      'content-type': type,
    });
    assert.equal(status, 204);
  }
});

test('a bad setting is named', () => {
  assert.throws(() => readConfig({}, { SMTP_URL: 'mail.example.org' }), /SMTP_URL/);
});

test('every failure has the one error shape', async (t) => {
  const { request } = await startWorld(t);
  const json = { 'content-type': 'application/json' };
  const failures = [
    await request('POST', '/auth/code', '{', json),
    await request('POST', '/auth/code', { email: 'x'.repeat(100_000) }),
    await request('GET', '/me'),
    await request('GET', '/nowhere'),
    await request('GET', '/events/%E0'),
  ];
  assert.deepEqual(
    failures.map(({ status, body }) => [status, body.error.code]),
    [
      [400, 'invalid'],
      [413, 'too_large'],
      [401, 'unauthorized'],
      [404, 'not_found'],
      [400, 'invalid'],
    ],
  );
});
