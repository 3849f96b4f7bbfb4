import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from '../testing/world.js';
import { API_HEADERS, pageHeaders } from './headers.js';

test('no answer of the API may be kept, framed or run, whether it is data or a refusal', async (t) => {
  const { request, player } = await startWorld(t);
  const ann = await player();
  const { refreshToken } = ann;
  for (const { headers } of [
    await ann.get('/me'),
    await ann.post('/me/notifications/read'),
    await request('POST', '/auth/refresh', { refreshToken }),
    await request('GET', '/me'),
    await request('GET', '/events/%E0'),
  ]) {
    assert.deepEqual({ ...headers, ...API_HEADERS }, { ...headers });
  }
});

test('the page runs only its own scripts, and may call Mapbox only with a token', () => {
  const policy = (config) => pageHeaders(config)['content-security-policy'];
  assert.match(policy({ mapboxToken: 'pk.x' }), /script-src 'self';.*api\.mapbox\.com/);
  assert.doesNotMatch(policy({}), /https?:/);
});
