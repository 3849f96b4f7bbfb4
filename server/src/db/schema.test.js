import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { scratchConfig } from '../testing/database.js';
import { asOf, readRecords, sampleRecords, writeRecords } from '../testing/records.js';
import { BERLIN_CAFE, startWorld } from '../testing/world.js';
import { connect } from './index.js';
import { MIGRATIONS, migrate, tablesAt } from './schema.js';

// A new migration joins these tests by itself. One that moves or rewrites data must say so here.
const EARLIER = MIGRATIONS.slice(0, -1);

for (const version of EARLIER) {
  test(`every value written at ${version} is there after the upgrade`, async (t) => {
    const [config, records] = [await scratchConfig(t), await sampleRecords(version)];
    await writeRecords(config, version, records);
    const { db, close } = await connect(config);
    await migrate(db).finally(close);

    const upgraded = await readRecords(config);
    assert.deepEqual(await asOf(version, upgraded), await asOf(version, records));
    const expected = await tablesAt(MIGRATIONS.at(-1));
    assert.deepEqual(Object.keys(upgraded).sort(), expected.map(({ name }) => name).sort());
  });
}

/** A little of everything, and the addresses that show it, under the table that each one needs. */
async function playOutAnEvening({ player, services }) {
  const [ann, ben] = [await player(), await player()];
  const event = await ben.postMeetup();
  await ann.post(`/events/${event.id}/rsvp`);
  await ben.post(`/friends/${ann.id}`);
  await ann.post(`/friends/${ben.id}/accept`);
  await services.chat.send({ id: randomUUID(), senderId: ben.id, to: ann.id, text: 'Blitz?' });
  await ann.put('/me/ratings/fide', { handle: '1503014', ratings: { classical: 1850 } });
  const club = { name: 'Rook and Pawn', place: BERLIN_CAFE, hours: [], sessionRules: [] };
  const { id: clubId } = (await ann.post('/clubs', club)).body;
  const [thread] = (await ann.get('/conversations')).body.conversations;
  // An unread thread's notice is in columns that the earlier versions lack.
  await services.chat.markRead(ann.id, thread.id);
  const urls = {
    users: ['/me', '/me/notification-prefs'],
    events: [`/events/${event.id}`, '/events?lat=52.52&lng=13.4', '/me/events?list=going'],
    friendships: ['/friends', '/me/notifications'],
    messages: ['/conversations', `/conversations/${thread.id}/messages`],
    clubs: [`/clubs/${clubId}`, `/users/${ann.id}`],
  };
  return { ann, urls };
}

test('a player who was signed in finds the same records after each upgrade', async (t) => {
  const world = await startWorld(t);
  const { ann, urls } = await playOutAnEvening(world);
  const records = await readRecords(world.config);
  const headers = { authorization: `Bearer ${ann.accessToken}` };

  for (const version of EARLIER) {
    const config = await scratchConfig(t);
    await writeRecords(config, version, records);
    const upgraded = await startWorld(t, config.settings);
    for (const url of (await tablesAt(version)).flatMap(({ name }) => urls[name] ?? [])) {
      const { status, body } = await upgraded.request('GET', url, undefined, headers);
      assert.equal(status, 200, `${url} after ${version}`);
      assert.deepEqual(body, (await ann.get(url)).body, `${url} after ${version}`);
    }
    await upgraded.app.close();
  }
});
