import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { scratchConfig } from '../testing/database.js';
import { connect } from './index.js';
import { createAt, migrate } from './schema.js';
import { containsText, narrowedTo } from './textSearch.js';

const asUser = (searchName) => ({
  id: randomUUID(),
  email: randomUUID(),
  createdAt: 0,
  searchName,
});
const addNames = (db, names) => db.insertInto('users').values(names.map(asUser)).execute();

async function namesWith(db, text) {
  const rows = await db
    .selectFrom(await narrowedTo(db, 'users', [text]))
    .select('searchName')
    .where(containsText('searchName', text))
    .execute();
  return rows.map(({ searchName }) => searchName).sort();
}

async function using(config, work) {
  const { db, close } = await connect(config);
  await work(db).finally(close);
}

test('a search finds exactly the names that hold the text, after renames and deletions', async (t) => {
  const text = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...'aab "%_*-王😀'), minLength: 1, maxLength });
  await using(await scratchConfig(t), async (db) => {
    await migrate(db);
    const agrees = async ([renamed, ...others], name, stray) => {
      await db.deleteFrom('users').execute();
      await addNames(db, [renamed]);
      await db.updateTable('users').set({ searchName: name }).execute();
      await addNames(db, others);
      const parts = [[1, 5], [0, 1], [-2], [-1]].map((range) => [...name].slice(...range).join(''));
      for (const wanted of [renamed, name, stray, [...renamed][0], ...parts]) {
        const expected = [name, ...others].filter((one) => one.includes(wanted));
        assert.deepEqual(await namesWith(db, wanted), expected.sort());
      }
    };
    await fc.assert(
      fc.asyncProperty(fc.array(text(9), { minLength: 2 }), text(9), text(4), agrees),
      { seed: 8, numRuns: 60 },
    );
  });
});

test('names from before the index are found, be they few or many, and after a vacuum', async (t) => {
  await using(await scratchConfig(t), async (db) => {
    const names = Array.from({ length: 2500 }, (_, index) => `player ${index}`);
    await createAt(db, '007-undo-and-credits', (tx) => addNames(tx, names));
    await migrate(db);
    await db.deleteFrom('users').where('searchName', '=', 'player 0').execute();
    await sql`vacuum`.execute(db);
    assert.deepEqual(await namesWith(db, 'r 2499'), ['player 2499']);
    assert.equal((await namesWith(db, 'player')).length, 2499);
    assert.equal((await namesWith(db, '99')).length, 43);
    assert.equal((await namesWith(db, 'p')).length, 2499);
  });
});

test("no piece of a deleted name stays in SQLite's index", async (t) => {
  const config = await scratchConfig(t, null);
  const holds = (piece) =>
    readdirSync(config.dataDir).some((file) =>
      readFileSync(path.join(config.dataDir, file)).includes(piece),
    );
  await using(config, async (db) => {
    await migrate(db);
    await addNames(db, ['ann', 'ფარნავაზ']);
  });
  const pieces = ['არ', Buffer.from('ა').toString('hex')];
  assert.ok(pieces.every(holds));
  await using(config, (db) => db.deleteFrom('users').where('searchName', '!=', 'ann').execute());
  assert.ok(!pieces.some(holds));
});

test(
  'a PostgreSQL user who may not add an extension can still upgrade and search',
  { skip: !process.env.TEST_DATABASE_URL },
  async (t) => {
    const config = await scratchConfig(t);
    const url = new URL(config.databaseUrl);
    const role = (url.username = url.password = url.pathname.slice(1));
    const asAdmin = (text) => using(config, (db) => sql.raw(text).execute(db));
    await asAdmin(`create role ${role} login password '${role}'`);
    try {
      await asAdmin(`grant create on schema public to ${role}`);
      await using({ databaseUrl: url.href }, async (db) => {
        await migrate(db);
        await addNames(db, ['judit', 'boris']);
        assert.deepEqual(await namesWith(db, 'udi'), ['judit']);
        assert.deepEqual(await namesWith(db, 'or'), ['boris']);
      });
    } finally {
      await asAdmin(`drop owned by ${role}`);
      await asAdmin(`drop role ${role}`);
    }
  },
);
