import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@local-chess/domain';
import { startFakeProviders } from '../testing/fakeProviders.js';
import { attend, befriend, settle } from '../testing/people.js';
import { BERLIN_CAFE, startWorld } from '../testing/world.js';

// Routes come from the server's own OpenAPI document, so a new one is walked without being listed.

const NAME = 'Zenobia Quill';
const MEETUP_TITLE = 'Quill gambit night';
const PUSH_TOKEN = 'push-token-of-zenobia';
const DEVICE_POSITION = { lat: 52.4711, lng: 13.3317 };
const PRIVATE_KEYS = /"(cityLat|cityLng|passwordHash|pushToken|authId)"/;
// A block leaves an existing thread to both players, so that it can be reported.
const THREAD_ROUTES = /^\/conversations|^\/users\/\{id\}\/thread$/;

/** A player who has left every kind of mark, and the two players who will look for them. */
async function setScene(t) {
  // The walk also links ratings.
  const providers = await startFakeProviders();
  providers.override = { status: 404 };
  t.after(providers.close);
  const world = await startWorld(t, {
    ...providers.settings,
    MODERATOR_EMAILS: 'player1@example.org',
  });
  const moderator = await world.player();
  const subject = await world.player({ name: NAME });
  const [blocked, stranger, host] = [
    await world.player(),
    await world.player(),
    await world.player(),
  ];
  await befriend(subject, blocked);
  await befriend(subject, host);
  await befriend(blocked, host);

  const past = await host.postMeetup();
  await attend(past, subject, blocked, stranger);
  const hostedBefore = await subject.postMeetup({ title: MEETUP_TITLE });
  await attend(hostedBefore, blocked, host);
  await world.services.jobs.runDue();
  world.clock.advance(DAY_MS);

  const shared = await host.postMeetup();
  const hosted = await subject.postMeetup({ title: MEETUP_TITLE });
  const own = await blocked.postMeetup();
  await attend(shared, subject, blocked, stranger);
  await attend(hosted, blocked, stranger, host);
  await attend(own, subject);
  await subject.put(`/events/${hosted.id}/note`, { note: 'Bring a clock' });
  await host.post(`/events/${hosted.id}/invitations`, { userIds: [blocked.id] });
  await blocked.post(`/events/${own.id}/invitations`, { userIds: [subject.id] });
  await subject.post(`/events/${shared.id}/invitations`, { userIds: [blocked.id] });
  await subject.put('/me/push-token', { token: PUSH_TOKEN });
  await subject.get(`/places/reverse?${new URLSearchParams(DEVICE_POSITION)}`);
  await subject.get(`/events?${new URLSearchParams(DEVICE_POSITION)}`);

  const { body: club } = await subject.post('/clubs', {
    name: 'Corner club',
    place: BERLIN_CAFE,
    hours: [],
    sessionRules: [
      { weekday: 2, startTime: '19:00', durationMin: 120, timeControl: 'rapid', capacity: 10 },
    ],
  });
  await moderator.post(`/moderation/clubs/${club.id}/verify`);
  const [session] = (await subject.get(`/clubs/${club.id}`)).body.sessions;
  await attend(session, subject, blocked, stranger);

  const socket = await subject.connect();
  for (const { id } of [blocked, stranger]) {
    socket.send({ type: 'message:send', id: randomUUID(), to: id, text: 'A game?' });
  }
  const threadIds = (await socket.received('message:new', 2)).map(
    ({ message }) => message.conversationId,
  );
  await world.services.jobs.runDue();
  await subject.put(`/blocks/${blocked.id}`);
  // On PostgreSQL the block's own frames can come after its reply.
  await socket.received('friends:changed');

  const eventIds = [past, hostedBefore, shared, hosted, own, session].map(({ id }) => id);
  const ids = [subject.id, host.id, club.id, ...eventIds, ...threadIds];
  return { world, subject, blocked, stranger, host, hosted, shared, ids };
}

/** A value that a JSON schema is likely to accept, aimed at `id` wherever it takes one. */
function sampleOf(schema, name, id) {
  const known = { ...BERLIN_CAFE, q: 'e', userIds: [id] }[name];
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (known !== undefined) return known;
  if (choice) return sampleOf(choice, name, id);
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return id;
  if (schema.type === 'array') return [sampleOf(schema.items, name, id)];
  if (schema.type === 'object') {
    const required = schema.required ?? [];
    return Object.fromEntries(
      required.map((key) => [key, sampleOf(schema.properties[key], key, id)]),
    );
  }
  return { boolean: true, integer: schema.minimum ?? 1, number: 1 }[schema.type] ?? 'sample text';
}

function callsTo(path, { parameters = [], requestBody }, ids) {
  const body = requestBody?.content['application/json'].schema;
  const inQuery = parameters.filter((one) => one.in === 'query');
  // Each value of each enum is tried, since one such as `list` picks a different query.
  const variants = inQuery.flatMap(({ name, schema }) =>
    (schema.enum ?? []).map((value) => ({ [name]: value })),
  );
  const slots = path.match(/\{\w+\}/g) ?? [];
  const paths = slots.reduce(
    (sofar, slot) => sofar.flatMap((url) => ids.map((id) => url.replace(slot, id))),
    [path],
  );
  const [aim] = ids;
  const needed = inQuery
    .filter(({ name, required }) => required || ['lat', 'lng', 'q'].includes(name))
    .map(({ name, schema }) => [name, sampleOf(schema, name, aim)]);
  return paths.flatMap((url) =>
    [{}, ...variants].map((variant) => ({
      url: `${url}?${new URLSearchParams({ ...Object.fromEntries(needed), ...variant })}`,
      body: body && sampleOf(body, '', aim),
    })),
  );
}

/** Every reply that a player can get: reads first, then writes, and last their own deletion. */
async function walk(world, player, ids) {
  const { paths } = (await world.request('GET', '/openapi.json')).body;
  const turn = ({ method, path }) =>
    ['get', 'post', 'put', 'patch', 'delete'].indexOf(method) +
    Number(method === 'delete' && path === '/me');
  const operations = Object.entries(paths)
    .flatMap(([path, item]) =>
      Object.entries(item).map(([method, spec]) => ({ path, method, spec })),
    )
    .sort((a, b) => turn(a) - turn(b));

  const replies = [];
  for (const { path, method, spec } of operations) {
    const statuses = [];
    for (const { url, body } of callsTo(path, spec, ids)) {
      const reply = await player[method](url, body);
      const text = JSON.stringify([reply.headers, reply.body]);
      assert.ok(reply.status < 500, `${method} ${url} failed: ${text}`);
      statuses.push(reply.status);
      replies.push({ path, label: `${method} ${url}`, text });
    }
    if (path.startsWith('/moderation/')) {
      assert.ok(
        statuses.every((status) => status >= 400),
        `A player may call ${path}.`,
      );
    } else if (method === 'get' && spec.security) {
      assert.ok(statuses.includes(200), `Nothing was read from ${path}. Add to the scene.`);
    }
  }
  return replies;
}

function assertAbsent(replies, secrets) {
  for (const { label, text } of replies) {
    for (const secret of secrets) assert.ok(!text.includes(secret), `${label} shows ${secret}`);
  }
}

function assertNothingPrivate(replies, others) {
  const credentials = others.flatMap((one) => [one.email, one.accessToken, one.refreshToken]);
  assertAbsent(replies, [...credentials, PUSH_TOKEN, ...Object.values(DEVICE_POSITION)]);
  for (const { label, text } of replies) assert.doesNotMatch(text, PRIVATE_KEYS, label);
}

test("no route gives a stranger another player's e-mail, position or token", async (t) => {
  const { world, subject, blocked, stranger, host, ids } = await setScene(t);
  const replies = await walk(world, stranger, ids);
  assertNothingPrivate(replies, [subject, blocked, host]);
  // The walk does reach the subject, so their absence in the next test means something.
  const showing = new Set(
    replies.filter(({ text }) => text.includes(NAME)).map(({ path }) => path),
  );
  for (const path of ['/users', '/users/{id}', '/events', '/events/{id}', '/me/events']) {
    assert.ok(showing.has(path), path);
  }
});

test('no route gives a blocked player a trace of the blocker, outside their thread', async (t) => {
  const { world, subject, blocked, stranger, host, hosted, ids } = await setScene(t);
  const replies = await walk(world, blocked, ids);
  assertNothingPrivate(replies, [subject, stranger, host]);
  const outsideThread = replies.filter(({ path }) => !THREAD_ROUTES.test(path));
  assertAbsent(outsideThread, [subject.id, NAME, MEETUP_TITLE]);
  // A player's export keeps their own cancelled RSVP, which names the event by its id.
  assertAbsent(
    outsideThread.filter(({ path }) => path !== '/me/export'),
    [hosted.id],
  );
});

test('no frame gives a blocked player a trace of the blocker', async (t) => {
  const { world, subject, blocked, host, hosted, shared } = await setScene(t);
  const socket = await blocked.connect();
  socket.send({ type: 'event:watching', eventId: hosted.id });
  await settle(socket);

  const another = await subject.postMeetup({ title: MEETUP_TITLE });
  await attend(another, host);
  await subject.delete(`/events/${shared.id}/rsvp`);
  await attend(shared, subject);
  await subject.post(`/events/${hosted.id}/cancel`, {});
  await world.services.jobs.runDue();
  await settle(socket);

  const frames = socket.frames.map((frame) => ({ label: frame.type, text: JSON.stringify(frame) }));
  assertAbsent(frames, [subject.id, NAME, MEETUP_TITLE, hosted.id, another.id]);
});
