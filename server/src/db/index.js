import { randomBytes } from 'node:crypto';
import { accessSync, constants, existsSync } from 'node:fs';
import { sql } from 'kysely';
import { causeOf } from '../causeOf.js';
import { connectPostgres } from './postgres.js';
import { migrate } from './schema.js';
import { connectSqlite } from './sqlite.js';

/** Where the data is, in words fit for a terminal or a log: never the user or the password. */
export function placeOfData({ databaseUrl, dataDir }) {
  if (!databaseUrl) return `the data folder ${dataDir}`;
  const url = URL.parse(databaseUrl);
  // An unescaped password can be taken for the host and the path.
  const isClear = url && !`${url.pathname}${url.search}${url.hash}`.includes('@');
  return `the PostgreSQL database ${isClear ? `at ${url.host}${url.pathname} ` : ''}(DATABASE_URL)`;
}

export const unusable = (config, error) =>
  new Error(`Could not use ${placeOfData(config)}: ${causeOf(error)}`, { cause: error });

/** A working connection: to PostgreSQL when `databaseUrl` is set, else to SQLite in `dataDir`. */
export async function connect(config) {
  const { databaseUrl, dataDir } = config;
  let connection;
  try {
    // SQLite would say only that it is "unable to open database file".
    if (!databaseUrl && existsSync(dataDir)) accessSync(dataDir, constants.W_OK);
    connection = databaseUrl ? connectPostgres(databaseUrl) : connectSqlite(dataDir);
    await sql`select 1`.execute(connection.db);
    return connection;
  } catch (error) {
    await connection?.close();
    throw unusable(config, error);
  }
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

/** Connects, migrates, and refuses data that this release or this mode must not open. */
export async function openDatabase(config) {
  const { commit, ...connection } = await connect(config);
  const endings = new WeakMap();
  try {
    await migrate(connection.db);
    const mode = config.standIn ? 'with --stand-in' : 'without --stand-in';
    const madeIn = await settle(connection.db, 'mode', mode);
    if (madeIn !== mode) throw new Error(`This data was made ${madeIn} and opens only that way.`);

    return {
      ...connection,
      secret: await settle(connection.db, 'secret', randomBytes(32).toString('base64url')),
      /** Runs `work(tx)` in a transaction. It may run again, and must query only through `tx`. */
      transact: (work) =>
        commit((tx, ending) => {
          endings.set(tx, ending);
          return work(tx);
        }),
      /** Tells every server process, once `tx` commits and in commit order. */
      announce: (tx, item) => endings.get(tx).announced.push(item),
      /** Sends a prepared write along with the commit, which saves a round trip. `work` never sees it. */
      writeAtCommit: (tx, statement, ...args) =>
        endings.get(tx).writes.push(statement.compile(tx, args)),
    };
  } catch (error) {
    await connection.close();
    // A refusal of our own has no code, and says enough.
    throw error.code ? unusable(config, error) : error;
  }
}
