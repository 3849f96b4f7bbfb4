import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { LENGTHS, SOCKET_CLOSE } from '@local-chess/domain';
import pg from 'pg';
import { topics } from '../realtime/bus.js';
import { befriend, settle } from '../testing/people.js';
import { postgresTest as test, startTwoServers } from '../testing/twoServers.js';

const say = (socket, { id: to }, text, id = randomUUID()) =>
  socket.send({ type: 'message:send', id, to, text });
const heard = async (socket, count) =>
  (await socket.received('message:new', count)).map(({ message }) => message);

/** Ann is on the first server and Ben on the other. */
async function twoTalkers(t) {
  const two = await startTwoServers(t);
  const [ann, ben] = await two.players(2);
  return { ...two, ann, ben, anns: await ann.connect(), bens: await ben.at(two.other).connect() };
}

test('two players who write at once see one order, and each their own kept', async (t) => {
  const { ann, ben, anns, bens } = await twoTalkers(t);
  const texts = (name) => Array.from({ length: 20 }, (_, index) => `${name} ${index}`);
  for (const text of texts('Ann')) say(anns, ben, text);
  for (const text of texts('Ben')) say(bens, ann, text);
  const messages = await heard(anns, 40);
  assert.deepEqual(await heard(bens, 40), messages);
  assert.ok(messages.every(({ seq }, index) => seq === index + 1));
  const textsBy = ({ id }) => messages.filter((one) => one.senderId === id).map((one) => one.text);
  assert.deepEqual([textsBy(ann), textsBy(ben)], [texts('Ann'), texts('Ben')]);
});

test('a message sent through both servers at once is stored and delivered once', async (t) => {
  const { other, ann, ben, anns, bens } = await twoTalkers(t);
  const sockets = [anns, await ann.at(other).connect()];
  const id = randomUUID();
  for (const socket of sockets) say(socket, ben, 'Once', id);
  await Promise.all(sockets.map(settle));
  say(anns, ben, 'Next');
  assert.deepEqual(
    (await heard(bens, 2)).map(({ text }) => text),
    ['Once', 'Next'],
  );
});

test('typing and reading cross over, and a thread viewed on one server is not pushed by the other', async (t) => {
  const { ben, anns, bens } = await twoTalkers(t);
  say(anns, ben, 'Pushed');
  const [{ conversationId }] = await heard(bens, 1);
  bens.send({ type: 'message:read', conversationId });
  assert.equal((await anns.received('message:read'))[0].readerId, ben.id);

  // Frames keep their order, so the typing that follows a message also follows its push.
  async function pushesAfterViewing(viewed) {
    const count = bens.ofType('thread:typing').length + 1;
    bens.send({ type: 'thread:viewing', conversationId: viewed });
    await settle(bens);
    say(anns, ben, 'More');
    anns.send({ type: 'thread:typing', conversationId });
    assert.equal((await bens.received('thread:typing', count)).length, count);
    return bens.ofType('push').length;
  }
  assert.equal(await pushesAfterViewing(conversationId), 1);
  assert.equal(await pushesAfterViewing(null), 2);
});

test("a friend's RSVP pushes once, and a watched event's change crosses over", async (t) => {
  const { world, other, ann, ben, bens } = await twoTalkers(t);
  await befriend(ann, ben);
  const { id } = await (await world.player()).postMeetup();
  bens.send({ type: 'event:watching', eventId: id });
  await settle(bens);
  await ann.post(`/events/${id}/rsvp`);
  await ann.at(other).delete(`/events/${id}/rsvp`);
  await ann.at(other).post(`/events/${id}/rsvp`);
  await ann.delete(`/events/${id}/rsvp`);
  assert.equal((await bens.received('event:changed', 4)).length, 4);
  assert.deepEqual(
    bens.ofType('push').map(({ notification }) => notification.type),
    ['friendRsvp'],
  );
});

test('announcements far over 8,000 bytes arrive whole, from both servers at once', async (t) => {
  const { world, other, ben, anns, bens } = await twoTalkers(t);
  const longest = '😀'.repeat(LENGTHS.message.max);
  say(anns, ben, longest);
  assert.equal((await heard(bens, 1))[0].text, longest);

  const texts = ['😀', 'a', '\u2028\n\t\x1e"\\'].map((unit) => unit.repeat(20_000));
  await Promise.all(
    texts.map((text, index) => {
      const { transact, bus } = [world, other][index % 2].services;
      return transact(async (tx) => bus.send(tx, topics.user(ben.id), { type: 'long', text }));
    }),
  );
  const arrived = (await bens.received('long', texts.length)).map(({ text }) => text);
  assert.ok(texts.every((text) => arrived.includes(text)));
});

test('while a listener is down its server takes no sockets, and they catch up afterwards', async (t) => {
  const { world, other, ben, anns, bens } = await twoTalkers(t);
  const database = new URL(world.config.databaseUrl).pathname.slice(1);
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  t.after(() => admin.end());
  const allowConnections = (isAllowed) =>
    admin.query(`alter database ${database} allow_connections ${isAllowed}`);
  // Connections that the pools hold go on working.
  say(anns, ben, 'Before');
  const [{ conversationId }] = await heard(bens, 1);

  await allowConnections(false);
  await admin.query(
    `select pg_terminate_backend((select pid from pg_stat_activity
      where datname = $1 and query ~ '^(listen |select 1$)' order by backend_start desc limit 1))`,
    [database],
  );
  assert.equal(await bens.closed, SOCKET_CLOSE.restarting);
  assert.equal(await (await ben.at(other).connect()).closed, SOCKET_CLOSE.restarting);
  say(anns, ben, 'Missed');
  await heard(anns, 2);

  await allowConnections(true);
  let back;
  do back = await ben.at(other).connect();
  while (!back.ofType('ready').length);
  const { body } = await ben.at(other).get(`/conversations/${conversationId}/messages`);
  assert.deepEqual(
    body.messages.map(({ text }) => text),
    ['Missed', 'Before'],
  );
  say(anns, ben, 'After');
  assert.equal((await heard(back, 1))[0].text, 'After');
});
