import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS, SOCKET_CLOSE } from '@local-chess/domain';
import { RATES } from '../../http/limits.js';
import { startSmtp } from '../../testing/smtp.js';
import { startWorld } from '../../testing/world.js';

const email = 'ann@example.org';
const bearer = (token) => ({ authorization: `Bearer ${token}` });

async function realWorld(t) {
  const world = await startWorld(t, { standIn: false });
  return {
    ...world,
    verify: (code) => world.request('POST', '/auth/verify', { email, code }),
    async newCode() {
      await world.request('POST', '/auth/code', { email });
      return world.printed.at(-1).match(/\d{6}/)[0];
    },
  };
}

test('a mailed code signs in once, however the address is typed', async (t) => {
  const smtp = await startSmtp(t);
  const { request, printed } = await startWorld(t, { standIn: false, SMTP_URL: smtp.url });
  await request('POST', '/auth/code', { email: ' Ann@Example.ORG ' });
  assert.equal(smtp.mails[0].to.text, email);
  assert.deepEqual(printed, []);
  const [code] = smtp.mails[0].text.match(/\d{6}/);
  const { body } = await request('POST', '/auth/verify', { email, code });
  assert.deepEqual([body.user.email, body.user.onboarded], [email, false]);
  assert.equal((await request('POST', '/auth/verify', { email, code })).status, 401);
});

test('a code dies after five wrong tries or ten minutes, and 000000 is never one', async (t) => {
  const { newCode, verify, clock } = await realWorld(t);
  const code = await newCode();
  const wrong = await Promise.all(Array.from({ length: 5 }, () => verify('000000')));
  assert.deepEqual(
    wrong.map(({ status }) => status),
    Array(5).fill(401),
  );
  assert.equal((await verify(code)).status, 401);
  const late = await newCode();
  clock.advance(10 * MINUTE_MS);
  assert.equal((await verify(late)).status, 401);
  assert.equal((await verify(await newCode())).status, 200);
});

test('tries are limited by address and by IP, whatever X-Forwarded-For claims', async (t) => {
  const { request, clock } = await realWorld(t);
  const statuses = [];
  for (let index = 0; index <= RATES.signIn.max; index++) {
    const headers = { 'x-forwarded-for': `192.0.2.${index}` };
    statuses.push(
      (
        await request(
          'POST',
          '/auth/code',
          { email: index < 11 ? email : `p${index}@example.org` },
          headers,
        )
      ).status,
    );
  }
  assert.deepEqual(
    statuses.flatMap((status, index) => (status === 429 ? [index] : [])),
    [10, RATES.signIn.max],
  );
  clock.advance(MINUTE_MS);
  assert.equal((await request('POST', '/auth/code', { email: 'ben@example.org' })).status, 204);
});

test('a password is set only soon after a code, and guesses at it run out', async (t) => {
  const { request, newCode, verify } = await realWorld(t);
  const signIn = (password) => request('POST', '/auth/password', { email, password });
  const set = ({ body }) =>
    request('PUT', '/me/password', { password: 'knight to f3' }, bearer(body.accessToken));
  assert.equal((await set(await verify(await newCode()))).status, 204);
  assert.equal((await set(await signIn('knight to f3'))).status, 403);
  for (let tries = 0; tries < 10; tries++) assert.equal((await signIn('wrong guess')).status, 401);
  assert.equal((await signIn('knight to f3')).status, 429);
});

test('a lost refresh reply signs nobody out, but a spent token that returns ends the session', async (t) => {
  const { request, player, clock } = await startWorld(t);
  const { refreshToken, accessToken } = await player();
  const refresh = (token) => request('POST', '/auth/refresh', { refreshToken: token });
  await refresh(refreshToken);
  clock.advance(DAY_MS);
  assert.equal((await request('GET', '/me', undefined, bearer(accessToken))).status, 401);
  const { body: renewed } = await refresh(refreshToken);
  assert.equal((await request('GET', '/me', undefined, bearer(renewed.accessToken))).status, 200);
  clock.advance(2 * MINUTE_MS);
  assert.equal((await refresh(refreshToken)).status, 401);
  assert.equal((await refresh(renewed.refreshToken)).status, 401);
});

test('signing out ends the tokens and closes the socket at once', async (t) => {
  const { request, player } = await startWorld(t);
  const ann = await player();
  const socket = await ann.connect();
  await request('POST', '/auth/sign-out', { refreshToken: ann.refreshToken });
  assert.equal(await socket.closed, SOCKET_CLOSE.unauthorized);
  assert.equal((await ann.get('/me')).status, 401);
});

test('the browser gets its refresh token only as an HttpOnly cookie', async (t) => {
  const { request } = await startWorld(t);
  const { body, headers } = await request(
    'POST',
    '/auth/verify',
    { email, code: '000000' },
    { 'x-refresh-cookie': '1' },
  );
  assert.equal(body.refreshToken, undefined);
  assert.match(headers['set-cookie'], /HttpOnly.*SameSite=Strict/);
  const cookie = headers['set-cookie'].split(';')[0];
  assert.equal((await request('POST', '/auth/refresh', {}, { cookie })).status, 401);
  assert.equal(
    (await request('POST', '/auth/refresh', {}, { cookie, 'x-refresh-cookie': '1' })).status,
    200,
  );
});
