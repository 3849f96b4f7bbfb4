import { sql } from 'kysely';

const isPostgres = (config) => Boolean(config.databaseUrl);

/** The `{name, definition}` of each index that only makes reads faster and enforces nothing. */
export async function plainIndexes(executor, config) {
  const query = isPostgres(config)
    ? sql`select indexname as name, indexdef as definition from pg_indexes
        where schemaname = current_schema() and indexdef like 'CREATE INDEX%' order by 1`
    : sql`select name, sql as definition from sqlite_master
        where type = 'index' and sql like 'CREATE INDEX%' order by 1`;
  return (await query.execute(executor)).rows;
}

/**
 * For an empty database, before its transaction begins. SQLite's write-ahead log would take every
 * page twice, and slows as it grows; a rollback journal skips new pages and is as safe. The next
 * connection switches back.
 */
export async function expectBulkLoad(db, config) {
  if (!isPostgres(config)) await sql`pragma journal_mode = delete`.execute(db);
}

/**
 * Runs `fill(insert)`, where `insert(table, columns, rows)` takes each row as an array. Indexes are
 * built afterwards, by one sort each, instead of by a scattered write for every row.
 */
export async function bulkLoad(tx, config, fill) {
  const indexes = await plainIndexes(tx, config);
  for (const { name } of indexes) await tx.schema.dropIndex(name).execute();

  // Batches mostly have the shape of the one before, and building the SQL costs more than running it.
  let last = {};
  await fill((table, columns, rows) => {
    const shape = `${table} ${columns} ${rows.length}`;
    if (shape !== last.shape) {
      const blank = Object.fromEntries(columns.map((name) => [name, 0]));
      const insertion = tx.insertInto(table).values(rows.map(() => blank));
      last = { shape, query: insertion.compile() };
    }
    return tx.executeQuery({ ...last.query, parameters: rows.flat() });
  });

  for (const { definition } of indexes) await sql.raw(definition).execute(tx);
  // Until it has statistics, PostgreSQL plans as if the tables were small.
  if (isPostgres(config)) await sql`analyze`.execute(tx);
}
