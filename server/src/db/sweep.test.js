import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, NOTICE_LIFE_MS } from '@local-chess/domain';
import { sampleRecords } from '../testing/records.js';
import { startWorld } from '../testing/world.js';
import { MIGRATIONS, tablesAt } from './schema.js';
import { SLICE_ROWS, sweep } from './sweep.js';

const rowsOf = (db, table) => db.selectFrom(table).selectAll().execute();

test('every table with an expiry loses what has expired, and nothing else', async (t) => {
  const { services, clock } = await startWorld(t);
  const { db } = services;
  const latest = MIGRATIONS.at(-1);
  const records = await sampleRecords(latest, 2);
  const expiring = (await tablesAt(latest))
    .filter(({ columns }) => columns.some(({ name }) => name === 'expiresAt'))
    .map(({ name }) => name);
  assert.ok(expiring.includes('signInCodes') && expiring.includes('sessions'));

  await db.insertInto('users').values(records.users).execute();
  const times = [clock.now() - 1, clock.now() + 1];
  for (const table of expiring) {
    const rows = records[table].map((row, index) => ({ ...row, expiresAt: times[index] }));
    await db.insertInto(table).values(rows).execute();
  }
  await sweep(services);
  for (const table of expiring) {
    const left = (await rowsOf(db, table)).map(({ expiresAt }) => expiresAt);
    assert.deepEqual(left, [times[1]], table);
  }
});

test('a notice goes after 90 days, but not before its event has ended', async (t) => {
  const { services, clock, player } = await startWorld(t);
  const [ann, ben] = [await player(), await player()];
  const { id } = await ann.postMeetup();
  await ben.post(`/events/${id}/rsvp`);
  await ann.put(`/events/${id}/note`, { note: 'Upstairs' });
  await ben.post(`/friends/${ann.id}`);
  // As far ahead as only a tournament can be.
  const startAt = clock.now() + 200 * DAY_MS;
  await services.db
    .updateTable('events')
    .set({ startAt, endAt: startAt + HOUR_MS })
    .execute();

  async function leftAfter(ms) {
    clock.advance(ms);
    await sweep(services);
    return (await rowsOf(services.db, 'notices')).map(({ type }) => type).sort();
  }
  assert.deepEqual(await leftAfter(NOTICE_LIFE_MS), ['eventChange', 'friendRequest']);
  assert.deepEqual(await leftAfter(1), ['eventChange']);
  assert.deepEqual(await leftAfter(111 * DAY_MS), []);
});

test('a backlog goes in slices, and a stop waits for only one', async (t) => {
  const { services, clock } = await startWorld(t);
  const backlog = Array.from({ length: 2 * SLICE_ROWS + 1 }, (_, index) => ({
    id: `count ${index}`,
    hits: 1,
    expiresAt: clock.now() - 1,
  }));
  await services.db.insertInto('requestCounts').values(backlog).execute();
  const countLeft = async () => (await rowsOf(services.db, 'requestCounts')).length;

  let hasBegun = false;
  async function transact(work) {
    const result = await services.transact(work);
    hasBegun = (await countLeft()) < backlog.length;
    return result;
  }
  await sweep({ transact, clock, isStopped: () => hasBegun });
  assert.equal(await countLeft(), SLICE_ROWS + 1);
  await sweep(services);
  assert.equal(await countLeft(), 0);
});

test('a running server sweeps every hour', async (t) => {
  const { services, clock } = await startWorld(t);
  const { db, jobs } = services;
  await jobs.start();
  for (const id of ['first hour', 'second hour']) {
    await db.insertInto('requestCounts').values({ id, hits: 1, expiresAt: clock.now() }).execute();
    clock.advance(HOUR_MS);
    // The first call may only join a round that the timer began before the clock moved.
    await jobs.runDue();
    await jobs.runDue();
    assert.deepEqual(await rowsOf(db, 'requestCounts'), []);
  }
});
