import { readdirSync } from 'node:fs';
import Database from 'better-sqlite3';
import { DEFAULT_MIGRATION_TABLE, Kysely, Migrator, NO_MIGRATIONS, SqliteDialect } from 'kysely';
import { isTextIndex } from './textSearch.js';

const FOLDER = new URL('migrations/', import.meta.url);

/** The table that lists the migrations which a database has had. */
export const LEDGER = DEFAULT_MIGRATION_TABLE;

/** Their names, oldest first. The last one that a database has had is its schema version. */
export const MIGRATIONS = readdirSync(FOLDER)
  .filter((file) => /^\d+-.+\.js$/.test(file))
  .map((file) => file.replace(/\.js$/, ''))
  .sort();

const load = (name) => import(new URL(`${name}.js`, FOLDER));

export function refuseNewer(version) {
  if (!MIGRATIONS.includes(version)) {
    throw new Error('This data was written by a newer release. Upgrade Local Chess to open it.');
  }
}

async function runMigrator(db, target) {
  const entries = await Promise.all(MIGRATIONS.map(async (name) => [name, await load(name)]));
  const provider = { getMigrations: async () => Object.fromEntries(entries) };
  const { error } = await new Migrator({ db, provider }).migrateTo(target);
  if (error?.message?.startsWith('corrupted migrations')) {
    for (const { name } of await db.selectFrom(LEDGER).select('name').execute()) refuseNewer(name);
  }
  if (error) throw error;
}

/** Brings a database up to date. Processes that start together take turns. */
export const migrate = (db) => runMigrator(db, MIGRATIONS.at(-1));

/** Gives an empty database the schema of `version` and runs `fill(tx)`: both, or neither. */
export async function createAt(db, version, fill) {
  // Kysely's migrator cannot join a transaction, so here it only makes its own empty ledger.
  await runMigrator(db, NO_MIGRATIONS);
  return db.transaction().execute(async (tx) => {
    for (const name of MIGRATIONS.filter((earlier) => earlier <= version)) {
      await (await load(name)).up(tx);
      await tx.insertInto(LEDGER).values({ name, timestamp: new Date().toISOString() }).execute();
    }
    return fill?.(tx);
  });
}

/** The names of a database's tables, without its views and indexes. */
export const recordTables = async (db) =>
  (await db.introspection.getTables())
    .filter(({ name, isView }) => !isView && !isTextIndex(name))
    .map(({ name }) => name);

function describe(file, name) {
  const references = file.pragma(`foreign_key_list("${name}")`);
  const columns = file.pragma(`table_info("${name}")`).map((column) => {
    const parent = references.find(({ from }) => from === column.name);
    return {
      name: column.name,
      type: column.type.toLowerCase(),
      isNullable: !column.notnull && !column.pk,
      references: parent && { table: parent.table, column: parent.to },
    };
  });
  return { name, columns };
}

/**
 * Every table of `version` as `{name, columns}`, each after those that it refers to. They are read
 * off a scratch database, so that a new one cannot be missed and another program's is not taken.
 */
export async function tablesAt(version) {
  const file = new Database(':memory:');
  const db = new Kysely({ dialect: new SqliteDialect({ database: file }) });
  await createAt(db, version);

  const seen = new Set();
  const ordered = [];
  function visit(name) {
    if (seen.has(name)) return;
    seen.add(name);
    const table = describe(file, name);
    for (const { references } of table.columns) if (references) visit(references.table);
    ordered.push(table);
  }
  (await recordTables(db)).forEach(visit);
  await db.destroy();
  return ordered;
}
