import { SqliteIntrospector, sql } from 'kysely';

const SEARCHED = { users: 'searchName', places: 'searchKey' };

// With more matches than this, reading in the order wanted fills a page sooner.
const FEW = 2000;

/** SQL condition: the column holds this text, with `%` and `_` meaning themselves. */
export const containsText = (column, text) =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** Whether a table is one of those in which SQLite keeps a text index, and so holds no records. */
export const isTextIndex = (table) => /_(bi|tri)grams/.test(table);

const trigramsOf = (text) => [...text.matchAll(/(?=(.{3}))/gsu)].map(([, trigram]) => trigram);

async function narrowedOnSqlite(db, table, index, terms) {
  const wanted = terms.map((term) => `"${term.replaceAll('"', '""')}"`).join(' ');
  const { rows } = await sql`select rowid from ${sql.id(`${table}_${index}`)}(${wanted})
    limit ${FEW + 1}`.execute(db);
  if (rows.length > FEW) return table;
  return sql`(select * from ${sql.id(table)} not indexed where rowid in
    (select value from json_each(${JSON.stringify(rows.map(({ rowid }) => rowid))})))`.as(table);
}

/**
 * What to select from in place of `table`, when its searched column must hold each of `texts`. It
 * may still have rows that do not. PostgreSQL turns to its trigram index unasked.
 */
export function narrowedTo(db, table, texts) {
  if (!texts.some(Boolean)) return table;
  const trigrams = texts.flatMap(trigramsOf);
  if (db.introspection instanceof SqliteIntrospector) {
    if (trigrams.length) return narrowedOnSqlite(db, table, 'trigrams', trigrams);
    const inHex = texts.map((text) => Buffer.from(text).toString('hex'));
    return narrowedOnSqlite(db, table, 'bigrams', inHex);
  }
  if (trigrams.length) return table;
  return sql`(select * from ${sql.id(table)}
    where bigrams(${sql.ref(SEARCHED[table])}) @> ${texts})`.as(table);
}
