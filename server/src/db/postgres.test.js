import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startWorld } from '../testing/world.js';
import { prepared } from './statements.js';

const skip = !process.env.TEST_DATABASE_URL;
const note = (tx, name) => tx.insertInto('meta').values({ name, value: '' }).execute();
const notesIn = (db) => db.selectFrom('meta').select('name').where('value', '=', '').execute();

test(
  'nothing of a failed transaction is stored, not even a query that comes late',
  { skip },
  async (t) => {
    const { db, transact } = (await startWorld(t)).services;
    let lent;
    const failing = transact(async (tx) => {
      lent = tx;
      await Promise.all([note(tx, 'one'), note(tx, 'one'), note(tx, 'two')]);
    });
    await assert.rejects(failing, { code: '23505' });
    await assert.rejects(note(lent, 'late'), /is over/);
    const swallowing = transact((tx) => Promise.allSettled([note(tx, 'one'), note(tx, 'one')]));
    await assert.rejects(swallowing, /rolled back/);
    assert.deepEqual(await notesIn(db), []);
  },
);

test('a prepared statement recovers after its table gains a column', { skip }, async (t) => {
  const { db } = (await startWorld(t)).services;
  const select = prepared((tx, names) =>
    tx.selectFrom('meta').selectAll().where('name', 'in', names),
  );
  const read = () => select(db, ['mode']);
  await read();
  await sql`alter table meta add column extra text`.execute(db);
  await read().catch(() => {});
  assert.equal((await read())[0].extra, null);
});
