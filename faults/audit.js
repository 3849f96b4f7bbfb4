import assert from 'node:assert/strict';
import { QUOTAS } from '@local-chess/domain';
import { readConfig } from '../server/src/config.js';
import { openDatabase } from '../server/src/db/index.js';
import { SEATS, inParallel } from './load.js';
import { until } from './waiting.js';

/** Counts what `actual` lacks of `expected`, and what it has beyond that. */
function compare(what, actual, expected) {
  const balance = new Map();
  for (const key of actual) balance.set(key, (balance.get(key) ?? 0) + 1);
  for (const key of expected) balance.set(key, (balance.get(key) ?? 0) - 1);
  const count = (sign) => [...balance.values()].filter((value) => value * sign > 0).length;
  assert.ok(!count(-1) && !count(1), `${what}: ${count(-1)} lost, ${count(1)} doubled or unasked`);
}

async function auditSeats(all, { meetups }) {
  const seat = (eventId, userId, state) => `${eventId} ${userId} ${state}`;
  const events = await all('events');
  compare(
    'Meetups',
    events.map(({ id }) => id),
    meetups.map(({ id }) => id),
  );
  compare(
    'RSVPs',
    (await all('rsvps')).map(({ eventId, userId, state }) => seat(eventId, userId, state)),
    meetups.flatMap(({ id, told }) => [...told].map((entry) => seat(id, ...entry))),
  );
  await inParallel(meetups, async ({ id, host, told }) => {
    const going = [...told.keys()].filter((userId) => told.get(userId) === 'going');
    const { attendees, goingCount } = await host.call('GET', `/events/${id}`);
    compare(
      'Attendees',
      attendees.map((player) => player.id),
      going,
    );
    assert.equal(goingCount, going.length, 'A going count is wrong');
    assert.equal(
      events.find((event) => event.id === id).goingCount,
      goingCount,
      'A stored count is wrong',
    );
    assert.ok(goingCount <= SEATS, 'A meetup is overfull');
  });
}

async function auditMessages(all, { players }) {
  compare(
    'Messages',
    (await all('messages')).map(({ id }) => id),
    players.flatMap(({ written }) => written),
  );
  await inParallel(players, async ({ id, list, written, friend, shown, arrivals }) => {
    const [thread] = await list('/conversations', 'conversations');
    const history = (await list(`/conversations/${thread.id}/messages`, 'messages')).reverse();
    assert.ok(
      history.every(({ seq }, index) => seq === index + 1),
      'A thread has a gap',
    );
    const mine = history.filter(({ senderId }) => senderId === id).map((message) => message.id);
    assert.deepEqual(mine, written, 'Messages are out of order');
    assert.equal(thread.unread, friend.written.length, 'An unread count is wrong');
    await until('a phone shows its whole thread', () => shown.size === history.length, 5000);
    compare('Live frames', arrivals, new Set(arrivals));
  });
}

async function auditNotices(all, { players, meetups }) {
  const nearbyUses = (await all('quotaUses')).filter(({ kind }) => kind === 'nearbyNotices');
  await inParallel(players, async (player) => {
    const notices = await player.list('/me/notifications', 'notifications');
    const ofType = (wanted) => notices.filter(({ type }) => type === wanted);
    const arrival = (eventId, userId) => `${eventId} ${userId}`;
    const hosted = meetups.filter(({ host }) => host === player);
    const joined = meetups.filter(({ told }) => told.has(player.friend.id));
    const expected = {
      // A host hears of a friend's RSVP as a friend.
      newAttendee: hosted.flatMap(({ id, told }) =>
        [...told.keys()]
          .filter((userId) => userId !== player.friend.id)
          .map((userId) => arrival(id, userId)),
      ),
      friendRsvp: joined.map(({ id }) => arrival(id, player.friend.id)),
    };
    // Whether a player who left again is still listed is no matter of faults.
    const left = new Set(
      [...hosted, ...joined].flatMap(({ id, told }) =>
        [...told].filter(([, state]) => state !== 'going').map(([userId]) => arrival(id, userId)),
      ),
    );
    const stayed = (keys) => keys.filter((key) => !left.has(key));
    for (const [type, keys] of Object.entries(expected)) {
      const listed = ofType(type).map(({ eventId, actor }) => arrival(eventId, actor.id));
      compare(`${type} notices`, stayed(listed), stayed(keys));
    }
    const uses = nearbyUses.filter(({ subject }) => subject === player.id);
    const due = Math.min(QUOTAS.nearbyNotices.max, meetups.length - hosted.length);
    assert.deepEqual(
      [ofType('nearbyMeetup').length, uses.length],
      [due, due],
      'Nearby notices do not match their quota',
    );
  });
}

/** Ends the load, then holds all that it was told against the database and the API. */
export async function audit(load, settings) {
  await load.finish();
  const { db, close } = await openDatabase(readConfig({ standIn: true, ...settings }, {}));
  const all = (table) => db.selectFrom(table).selectAll().execute();
  try {
    await until(
      'later work is done',
      async () =>
        (await all('jobs')).every(({ kind }) => !['nearbyMeetup', 'changeMail'].includes(kind)),
      180_000,
    );
    for (const check of [auditSeats, auditMessages, auditNotices]) await check(all, load);
  } finally {
    await close();
  }
}
