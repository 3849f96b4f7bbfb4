import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { connectSqlite } from './sqlite.js';

test('a write that finds no room says so, and takes its whole transaction with it', async (t) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'local-chess-'));
  const { db, commit, close } = connectSqlite(folder);
  t.after(() => close().then(() => rmSync(folder, { recursive: true })));
  await sql`create table moves (text text)`.execute(db);
  await sql`pragma max_page_count = 4`.execute(db);
  const add = (tx, text) => tx.insertInto('moves').values({ text }).execute();

  const together = (tx) => Promise.all([add(tx, 'e4'), add(tx, 'x'.repeat(1e5)), add(tx, 'e5')]);
  await assert.rejects(commit(together), { code: 'SQLITE_FULL' });
  await commit((tx) => add(tx, 'd4'));
  assert.deepEqual(await db.selectFrom('moves').selectAll().execute(), [{ text: 'd4' }]);
});
