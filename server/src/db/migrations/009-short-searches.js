import { SqliteIntrospector, sql } from 'kysely';

// Indexes of every letter and pair of letters, for searches too short to hold a trigram.
const SEARCHED = Object.entries({ users: '"searchName"', places: '"searchKey"' });

// In hexadecimal, so that FTS5 takes any pair as one word.
const wordsOf = (text) => `(with recursive letters (at) as
    (select 1 union all select at + 1 from letters where at < length(${text}))
  select group_concat(hex(substr(${text}, at, 1)) || ' ' || hex(substr(${text}, at, 2)), ' ')
  from letters)`;

function onSqlite([table, column]) {
  const index = `${table}_bigrams`;
  const add = `insert into ${index} (rowid, words) values (new.rowid, ${wordsOf(`new.${column}`)});`;
  const drop = `insert into ${index} (${index}, rowid, words)
    values ('delete', old.rowid, ${wordsOf(`old.${column}`)});`;
  return [
    `create virtual table ${index} using fts5(words, content = '', tokenize = 'ascii',
      detail = none, columnsize = 0)`,
    // Else the pieces of a deleted name would stay in the file.
    `insert into ${index} (${index}, rank) values ('secure-delete', 1)`,
    `insert into ${index} (rowid, words) select rowid, ${wordsOf(column)} from ${table}`,
    `create trigger ${index}_add after insert on ${table} begin ${add} end`,
    `create trigger ${index}_drop after delete on ${table} begin ${drop} end`,
    `create trigger ${index}_change after update of ${column} on ${table} begin ${drop} ${add} end`,
  ];
}

const ON_POSTGRES = [
  `create or replace function bigrams(text) returns text[] language sql immutable strict parallel safe
    as 'select string_to_array($1, null)
      || array(select substr($1, at, 2) from generate_series(1, length($1) - 1) at)'`,
  ...SEARCHED.map(
    ([table, column]) => `create index ${table}_bigrams on ${table} using gin (bigrams(${column}))
      with (fastupdate = off)`,
  ),
  // Until then the planner cannot tell a common pair from a rare one.
  `analyze users, places`,
];

// A venue search with no position reads in these orders, and so can stop early on a common word.
const ORDERS = [
  `create index places_by_age on places ("createdAt") where source = 'pin'`,
  `create index places_by_name_length on places (length(name)) where source = 'import'`,
];

export async function up(db) {
  const isSqlite = db.introspection instanceof SqliteIntrospector;
  for (const statement of [...ORDERS, ...(isSqlite ? SEARCHED.flatMap(onSqlite) : ON_POSTGRES)])
    await sql.raw(statement).execute(db);
}
