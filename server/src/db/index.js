import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { FileMigrationProvider, Migrator } from 'kysely';
import { connectPostgres } from './postgres.js';
import { connectSqlite } from './sqlite.js';

const migrationFolder = fileURLToPath(new URL('migrations', import.meta.url));

async function migrate(db) {
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error?.message?.startsWith('corrupted migrations')) {
    throw new Error('This data was written by a newer release. Upgrade Local Chess to open it.');
  }
  if (error) throw error;
}

/** Stores `value` unless the name has one already, and returns the one that stands. */
async function settle(db, name, value) {
  await db
    .insertInto('meta')
    .values({ name, value })
    .onConflict((c) => c.doNothing())
    .execute();
  const row = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row.value;
}

/** Opens and migrates PostgreSQL when `databaseUrl` is set, and SQLite in `dataDir` otherwise. */
export async function openDatabase({ databaseUrl, dataDir, standIn }) {
  const { commit, ...connection } = databaseUrl
    ? connectPostgres(databaseUrl)
    : connectSqlite(dataDir);
  const announcements = new WeakMap();
  try {
    await migrate(connection.db);
    const mode = standIn ? 'with --stand-in' : 'without --stand-in';
    const madeIn = await settle(connection.db, 'mode', mode);
    if (madeIn !== mode) throw new Error(`This data was made ${madeIn} and opens only that way.`);

    return {
      ...connection,
      secret: await settle(connection.db, 'secret', randomBytes(32).toString('base64url')),
      /** Runs `work(tx)` in a transaction. It may run again, and must query only through `tx`. */
      transact: (work) =>
        commit((tx, announced) => {
          announcements.set(tx, announced);
          return work(tx);
        }),
      /** Tells every server process, once `tx` commits and in commit order. */
      announce: (tx, item) => announcements.get(tx).push(item),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
