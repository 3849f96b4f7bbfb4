import { SqliteIntrospector, sql } from 'kysely';

// With more matches than this, reading in the order wanted fills a page sooner.
const FEW = 2000;

/** SQL condition: the column holds this text, with `%` and `_` meaning themselves. */
export const containsText = (column, text) =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** Whether a table is one of those in which SQLite keeps a trigram index, and so holds no records. */
export const isTextIndex = (table) => table.includes('_trigrams');

const trigramsOf = (text) => [...text.matchAll(/(?=(.{3}))/gsu)].map(([, trigram]) => trigram);

/**
 * What to select from in place of `table`, when its searched column must hold each of `texts`. It
 * may still have rows that do not. PostgreSQL turns to its trigram index unasked; SQLite does not.
 */
export async function narrowedTo(db, table, texts) {
  const terms = texts.flatMap(trigramsOf).map((trigram) => `"${trigram.replaceAll('"', '""')}"`);
  if (!terms.length || !(db.introspection instanceof SqliteIntrospector)) return table;
  const { rows } = await sql`select rowid from ${sql.id(`${table}_trigrams`)}(${terms.join(' ')})
    limit ${FEW + 1}`.execute(db);
  if (rows.length > FEW) return table;
  return sql`(select * from ${sql.id(table)} not indexed where rowid in
    (select value from json_each(${JSON.stringify(rows.map(({ rowid }) => rowid))})))`.as(table);
}
