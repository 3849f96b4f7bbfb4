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
