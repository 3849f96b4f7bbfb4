import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startWorld } from '../testing/world.js';
import { insertRows, prepared } from './statements.js';

const insert = prepared((db, rows) =>
  insertRows(db, 'jobs', rows, { id: 'text', kind: 'text', payload: 'text', runAt: 'bigint' }),
);
const takeOut = prepared((db, ids) =>
  db.deleteFrom('jobs').where('id', 'in', ids).returning(['id', 'kind', 'payload', 'runAt']),
);

const awkward = fc.constantFrom(
  '"',
  '\\',
  ',',
  '{',
  '}',
  '[',
  ' ',
  '\n',
  '\x1e',
  "'",
  'NULL',
  '1',
  '♞',
  '😀',
);
const text = fc.string({ unit: awkward, maxLength: 4 });
const row = fc.record(
  { id: text, kind: text, payload: text, runAt: fc.maxSafeInteger() },
  { noNullPrototype: true },
);
const inOrder = (rows) => rows.toSorted((a, b) => (a.id < b.id ? -1 : 1));

test('any text and any instant pass through a prepared list unchanged', async (t) => {
  const { db } = (await startWorld(t)).services;
  const property = fc.asyncProperty(
    fc.uniqueArray(row, { selector: ({ id }) => id }),
    async (rows) => {
      await insert(db, rows);
      assert.deepEqual(
        inOrder(
          await takeOut(
            db,
            rows.map(({ id }) => id),
          ),
        ),
        inOrder(rows),
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a write sent with the commit is stored, or fails with all else and tells nobody', async (t) => {
  const { db, bus, transact, writeAtCommit } = (await startWorld(t)).services;
  const job = (id) => ({ id, kind: '', payload: '', runAt: Number.MAX_SAFE_INTEGER });
  const firstHeard = new Promise((sendText) => bus.subscribe('topic', { sendText, close() {} }));
  const write = (early, ...late) =>
    transact(async (tx) => {
      await insert(tx, [job(early)]);
      for (const id of late) writeAtCommit(tx, insert, [job(id)]);
      bus.send(tx, 'topic', early);
    });

  await assert.rejects(write('a', 'b', 'a', 'c'), /unique/i);
  await write('d', 'e');

  const stored = inOrder(await takeOut(db, [...'abcde']));
  assert.deepEqual(stored, [job('d'), job('e')]);
  assert.equal(await firstHeard, '"d"');
});
