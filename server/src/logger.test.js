import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { DAY_MS } from '@local-chess/domain';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { startFakeProviders } from './testing/fakeProviders.js';
import { attend } from './testing/people.js';
import { requestHead, sendRaw } from './testing/rawHttp.js';
import { BERLIN_CAFE, startWorld } from './testing/world.js';

const TEXT = 'Meet me at the harbour\n    at nine (pier:4:2)';
const POSITION = { lat: 52.471193, lng: 13.331782 };
const PRIVATE =
  /harbour|pier|example\.org|127\.0\.0\.1|192\.0\.2|52\.4711|13\.3317|eyJ|push-token-of/i;

/** Gives a function that checks all that was logged, and returns the lines' messages. */
function watchLog(t) {
  const { mock } = t.mock.method(console, 'log', () => {});
  return () => {
    const lines = mock.calls.map((call) => call.arguments.join(' '));
    for (const line of lines) assert.doesNotMatch(line, PRIVATE);
    return lines.map((line) => JSON.parse(line));
  };
}

/** A mail server that refuses every recipient by name, as real ones do. */
async function startRefusingSmtp(t) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(new Error(`<${address}>: unknown user`)),
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => server.close());
  return `smtp://127.0.0.1:${listener.address().port}`;
}

/** Makes the database refuse each write of a column, with a message that quotes the value. */
function breakColumn({ config, services }, table, column, write = 'insert') {
  const statement = config.databaseUrl
    ? `alter table "${table}" add check (("${column}"::text)::integer > 0) not valid`
    : `create trigger "break ${table}" before ${write} on "${table}"
       begin select raise(abort, 'Refused: ' || new."${column}"); end`;
  return sql.raw(statement).execute(services.db);
}

test('a database fault is logged by its code and place, without the value that it quotes', async (t) => {
  const logged = watchLog(t);
  const world = await startWorld(t);
  const [ann, ben] = [await world.player(), await world.player()];
  await breakColumn(world, 'messages', 'text');
  await breakColumn(world, 'places', 'lat');
  await breakColumn(world, 'sessions', 'pushToken', 'update');

  const socket = await ann.connect();
  socket.send({ type: 'message:send', id: randomUUID(), to: ben.id, text: TEXT });
  await socket.closed;
  const replies = [
    await ann.tryPost({ place: { ...BERLIN_CAFE, ...POSITION } }),
    await ann.put(`/me/push-token?${new URLSearchParams(POSITION)}`, {
      token: 'push-token-of-ann',
    }),
  ];
  await breakColumn(world, 'users', 'email');
  replies.push(
    await world.request('POST', '/auth/verify', { email: 'cy@example.org', code: '000000' }),
  );

  for (const { status, body } of replies) {
    assert.equal(status, 500);
    assert.doesNotMatch(JSON.stringify(body), PRIVATE);
  }
  const lines = logged();
  assert.deepEqual(
    lines.map(({ route, msg }) => route ?? msg),
    ['A frame failed', '/events', '/me/push-token', '/auth/verify'],
  );
  for (const { err } of lines) assert.ok(err.code && err.stack.length);
});

test('mail and provider failures are logged without whom they were for', async (t) => {
  const logged = watchLog(t);
  const providers = await startFakeProviders();
  t.after(providers.close);
  providers.override = { status: 200, body: `${TEXT}, ann@example.org` };
  const SMTP_URL = await startRefusingSmtp(t);

  const real = await startWorld(t, { standIn: false, SMTP_URL, TRUSTED_PROXIES: '127.0.0.1' });
  const asked = await real.request(
    'POST',
    '/auth/code',
    { email: 'ann@example.org' },
    { 'x-forwarded-for': '192.0.2.1' },
  );
  assert.equal(asked.status, 503);
  assert.equal(logged().length, 1);

  const world = await startWorld(t, { ...providers.settings, SMTP_URL });
  const [host, ann] = [await world.player(), await world.player()];
  const event = await host.postMeetup();
  await attend(event, ann);
  await ann.patch(`/events/${event.id}/rsvp`, { emailChanges: true });
  await host.put(`/events/${event.id}/note`, { note: TEXT });
  for (const source of ['lichess', 'chesscom'])
    await ann.put(`/me/ratings/${source}`, { handle: 'harbour' });
  await world.services.jobs.runDue();
  world.clock.advance(DAY_MS);
  await world.services.jobs.runDue();
  assert.ok(providers.requests.length > 2);
  assert.ok(logged().length > 1);
});

test('what libraries log in their own ways is held to the same rule', async (t) => {
  const logged = watchLog(t);
  const { app, origin } = await startWorld(t);
  await sendRaw(origin, requestHead(`GET /events?lat=${POSITION.lat}`, 'Bad header: eyJ'));
  const error = Object.assign(new Error(TEXT, { cause: new Error(TEXT) }), { detail: TEXT });
  app.log.error(error);
  app.log.error({ err: error });
  app.log.error({ err: error }, error.message);
  app.log.error({ err: TEXT }, 'Something that is not an error was thrown');
  app.log.warn(`Reply was already sent in the "/events?lat=${POSITION.lat}" (GET) route`);
  assert.equal(logged().length, 5);
});
