import { SqliteIntrospector, sql } from 'kysely';

// Trigram indexes, which find any part of a name.
const SEARCHED = Object.entries({ users: '"searchName"', places: '"searchKey"' });

function onSqlite([table, column]) {
  const index = `${table}_trigrams`;
  const add = `insert into ${index} (rowid, ${column}) values (new.rowid, new.${column});`;
  const drop = `insert into ${index} (${index}, rowid, ${column})
    values ('delete', old.rowid, old.${column});`;
  return [
    `create virtual table ${index} using fts5(${column}, content = ${table},
      tokenize = 'trigram case_sensitive 1', detail = none, columnsize = 0)`,
    // Else the pieces of a deleted name would stay in the file.
    `insert into ${index} (${index}, rank) values ('secure-delete', 1)`,
    `insert into ${index} (${index}) values ('rebuild')`,
    `create trigger ${index}_add after insert on ${table} begin ${add} end`,
    `create trigger ${index}_drop after delete on ${table} begin ${drop} end`,
    `create trigger ${index}_change after update of ${column} on ${table} begin ${drop} ${add} end`,
  ];
}

const onPostgres = ([table, column]) =>
  `create index ${table}_trigrams on ${table} using gin (${column} gin_trgm_ops)
    with (fastupdate = off);`;

// Where pg_trgm is missing or not allowed, the data must still open. Searches then read more rows.
const ON_POSTGRES = `do $$ begin
    create extension if not exists pg_trgm;
    ${SEARCHED.map(onPostgres).join(' ')}
  exception when insufficient_privilege or feature_not_supported or undefined_file
    or undefined_object then null;
  end $$`;

export async function up(db) {
  const isSqlite = db.introspection instanceof SqliteIntrospector;
  for (const statement of isSqlite ? SEARCHED.flatMap(onSqlite) : [ON_POSTGRES])
    await sql.raw(statement).execute(db);
}
