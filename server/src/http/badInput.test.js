import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SOCKET_CLOSE, STAND_IN_CODE, clientFrame } from '@local-chess/domain';
import fc from 'fast-check';
import { z } from 'zod';
import { startFakeProviders } from '../testing/fakeProviders.js';
import { forgedCursors, valuesOf } from '../testing/oddValues.js';
import { attend, befriend, settle } from '../testing/people.js';
import { BERLIN, BERLIN_CAFE, startWorld } from '../testing/world.js';

// Routes and frames come from the server's own schemas, so a new one is tried without being listed.

const FIRST_SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const ROUNDS = Number(process.env.BAD_INPUT_ROUNDS ?? 1);
const CASES = Number(process.env.BAD_INPUT_CASES ?? 30);

const ROLES = ['moderator', 'host', 'guest', 'suspended', 'newcomer'];
const anyRoleMostly = (role) => fc.constantFrom(...ROLES, ...Array(5).fill(role));
const MODERATOR_EMAILS = Array.from(
  { length: 200 },
  (_, scene) => `player${scene * ROLES.length + 1}@example.org`,
).join();
const STACK = /\bat .*\.[cm]?js:\d|node_modules|\bselect .* from "/;

const errorShape = z.strictObject({
  error: z.strictObject({
    code: z.string(),
    message: z.string().min(1),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

/** New players with one of everything, since the last route may have cancelled or deleted it all. */
async function setScene(world) {
  const players = {};
  for (const role of ROLES)
    players[role] = await world.player(role === 'newcomer' ? { cityId: null } : {});
  const { moderator, host, guest, suspended } = players;
  await befriend(host, guest);
  await moderator.post(`/friends/${host.id}`);
  const event = await host.postMeetup({ weeks: 2, capacity: 2 });
  await attend(event, guest, suspended);
  const sessionRules = [
    { weekday: 2, startTime: '19:00', durationMin: 120, timeControl: 'rapid', capacity: 10 },
  ];
  const details = { name: 'Corner club', place: BERLIN_CAFE, hours: [], sessionRules };
  const { id: clubId } = (await host.post('/clubs', details)).body;
  await moderator.post(`/moderation/clubs/${clubId}/verify`);
  const { body: club } = await host.get(`/clubs/${clubId}`);
  await guest.post(`/clubs/${clubId}/claim`);
  await guest.post('/reports', { targetType: 'event', targetId: event.id, reason: 'Noisy' });
  await moderator.post(`/moderation/users/${suspended.id}/suspend`);
  const socket = await guest.connect();
  socket.send({ type: 'message:send', id: randomUUID(), to: host.id, text: 'A game?' });
  const [{ message }] = await socket.received('message:new');
  socket.close();
  const { reports } = (await moderator.get('/moderation/queue')).body;

  const ids = {
    user: [guest.id, guest.id, host.id, ...ROLES.map((role) => players[role].id)],
    event: [event.id, event.id, club.sessions[0].id],
    club: [clubId],
    conversation: [message.conversationId],
    report: [reports.find(({ targetId }) => targetId === event.id)?.id ?? reports[0].id],
    other: [message.id, event.place.id, club.sessionRules[0].id],
  };
  return { players, ids };
}

/** Values that get past the first checks. An id is mostly of the kind that its name or path asks for. */
function knownIn({ players, ids }, path = '') {
  const values = {
    email: [players.guest.email, 'new@example.org'],
    code: [STAND_IN_CODE],
    refreshToken: [players.newcomer.refreshToken],
    token: [players.guest.accessToken],
    cityId: [BERLIN],
    lat: [BERLIN_CAFE.lat, BERLIN_CAFE.lat, 90, -90],
    lng: [BERLIN_CAFE.lng, BERLIN_CAFE.lng, 180, -180],
    q: ['', 'e', 'berlin, de', 'Player'],
    startAt: ['2027-01-07T18:00:00Z', '2027-03-01T23:59:59.999+14:00'],
    startLocal: ['2027-01-08T19:00', '2027-02-28T00:00:00.5'],
    until: ['2027-01-12T00:00:00Z'],
    friendsGoing: ['true', 'false'],
    skillMin: ['beginner'],
    contactWebsite: ['https://example.org'],
  };
  return (name, { format }) => {
    if (name === 'cursor') return forgedCursors;
    if (format !== 'uuid') return values[name] && fc.constantFrom(...values[name]);
    const hint =
      { id: path.split('{id}')[0], to: 'user', targetId: 'user event club' }[name] ?? name;
    const kind = Object.keys(ids).find((one) => hint.includes(one));
    const any = fc.constantFrom(...Object.values(ids).flat());
    return fc.oneof(any, ...Array(4).fill(kind ? fc.constantFrom(...ids[kind]) : fc.uuid()));
  };
}

/** Some values that fit the schema, some with a few parts spoiled, and some with many. */
const inputsOf = (schema, known) =>
  fc.oneof(...[0, 8, 30].map((spoil) => valuesOf(schema, { known, spoil })));

const objectOf = (parameters) => ({
  type: 'object',
  properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
  required: parameters.filter(({ required }) => required).map(({ name }) => name),
});

// Half a surrogate pair has no UTF-8, so it goes as the bytes that a careless client would send.
const escape = (value) =>
  [...(typeof value === 'string' ? value : (JSON.stringify(value) ?? ''))]
    .map((sign) => (sign.isWellFormed() ? encodeURIComponent(sign) : '%ED%A0%80'))
    .join('');

function requestsTo(path, { parameters = [], requestBody }, scene) {
  const within = (part) => objectOf(parameters.filter((one) => one.in === part));
  const body = requestBody?.content['application/json'].schema;
  const withPath = (params) => path.replaceAll(/\{(\w+)\}/g, (_, name) => escape(params?.[name]));
  const withQuery = (query) =>
    Object.entries(query ?? {})
      .filter(([, value]) => value !== undefined)
      .flatMap(([name, value]) => [value].flat().map((one) => `${escape(name)}=${escape(one)}`))
      .join('&');
  return fc.record({
    role: anyRoleMostly(path.startsWith('/moderation') ? 'moderator' : 'host'),
    path: valuesOf(within('path'), { known: knownIn(scene, path), spoil: 5 }).map(withPath),
    query: inputsOf(within('query'), knownIn(scene)).map(withQuery),
    body: body ? inputsOf(body, knownIn(scene)).map(JSON.stringify) : fc.constant(undefined),
  });
}

async function startWatchedWorld(t) {
  const providers = await startFakeProviders();
  providers.override = { status: 200, body: '{}' };
  t.after(providers.close);
  const log = t.mock.method(console, 'log', () => {});
  const world = await startWorld(t, { ...providers.settings, MODERATOR_EMAILS });
  const assertNoFault = () =>
    assert.deepEqual(
      log.mock.calls.flatMap((call) => call.arguments),
      [],
    );
  return { ...world, assertNoFault };
}

const forAll = (values, seed, check, numRuns = CASES) =>
  fc.assert(fc.asyncProperty(values, check), { seed, numRuns, endOnFailure: true, unbiased: true });

async function tryRoutes(t, seed) {
  const world = await startWatchedWorld(t);
  const { paths } = (await world.request('GET', '/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({ method, path, operation })),
  );
  const statuses = new Map();

  async function call(player, method, url, body) {
    const headers = {
      authorization: `Bearer ${player.accessToken}`,
      'content-type': 'application/json',
    };
    const reply = await world.request(method, url, body, headers);
    world.assertNoFault();
    assert.ok(reply.status < 500, `${method} ${url}: ${reply.status}`);
    if (reply.status < 400) return reply;
    errorShape.parse(reply.body);
    assert.doesNotMatch(JSON.stringify(reply.body), STACK);
    return reply;
  }

  // Reads come last, so that they meet whatever the writes managed to store.
  let scene;
  const isRead = ({ method }) => method === 'get';
  for (const [index, route] of routes.toSorted((a, b) => isRead(a) - isRead(b)).entries()) {
    const { method, operation } = route;
    scene ??= await setScene(world);
    const seen = [];
    statuses.set(`${method} ${route.path}`, seen);
    async function check({ role, path, query, body }) {
      const player = scene.players[role];
      const reply = await call(player, method, `${path}?${query}`, body);
      seen.push(reply.status);
      if (isRead(route) || !reply.body.startAt) return;
      await call(player, 'get', `/events/${reply.body.id}/calendar.ics`);
    }
    const hasFields =
      operation.requestBody || operation.parameters?.some((one) => one.in === 'query');
    const count = hasFields ? CASES : Math.ceil(CASES / 3);
    await forAll(requestsTo(route.path, operation, scene), seed * 1000 + index, check, count);
    if (isRead(route)) continue;
    for (const url of ['/me/export', '/me/notifications'])
      await call(scene.players.host, 'get', url);
    await world.services.jobs.runDue();
    world.assertNoFault();
    scene = null;
  }

  const never = (isWanted) =>
    [...statuses].filter(([, seen]) => !seen.some(isWanted)).map(([name]) => name);
  assert.deepEqual(
    never((status) => status !== 400),
    [],
    'Some handlers were never reached.',
  );
  const all = [...statuses.values()].flat();
  const successes = all.filter((status) => status < 300).length;
  t.diagnostic(`${statuses.size} routes, ${all.length} requests, ${successes} accepted`);
  t.diagnostic(`Never accepted: ${never((status) => status < 300).join(', ')}`);
}

async function tryFrames(t, seed) {
  const world = await startWatchedWorld(t);
  for (const [index, shape] of clientFrame.options.entries()) {
    const scene = await setScene(world);
    const schema = z.toJSONSchema(shape, { io: 'input', target: 'openapi-3.0' });
    const frames = inputsOf(schema, knownIn(scene)).map((frame) => JSON.stringify(frame) ?? '');
    const cutShort = frames.map((text) => text.slice(0, -1));
    const bursts = fc.array(fc.oneof(cutShort, ...Array(9).fill(frames)), {
      minLength: 3,
      maxLength: 3,
    });

    await forAll(
      fc.tuple(anyRoleMostly('guest'), bursts),
      seed * 1000 + index,
      async ([role, burst]) => {
        const socket = await scene.players[role].connect();
        burst.forEach(socket.send);
        await settle(socket);
        world.assertNoFault();
        assert.doesNotMatch(JSON.stringify(socket.ofType('error')), STACK);
        const isOpen = socket.ofType('pong').length > 0;
        socket.close();
        const code = await socket.closed;
        assert.ok(
          isOpen || [SOCKET_CLOSE.unauthorized, 1009].includes(code),
          `Closed with ${code}`,
        );
      },
    );
  }
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + ROUNDS; seed++) {
  test(`no input to any route is a fault of the server (seed ${seed})`, (t) => tryRoutes(t, seed));
  test(`no frame is a fault of the server (seed ${seed})`, (t) => tryFrames(t, seed));
}
