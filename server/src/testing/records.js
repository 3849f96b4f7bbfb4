import { connect } from '../db/index.js';
import { createAt, recordTables, tablesAt } from '../db/schema.js';

// What a careless copy would change: quotes, escapes, line breaks and characters beyond ASCII.
const AWKWARD = `'"\\ \n\r\t\u2028 ♞ 東京 🙂`;

// Whole numbers are alike within a row, which satisfies checks such as `goingCount <= capacity`.
const SAMPLES = {
  text: (row, name) => `${name} ${row} ${AWKWARD}`,
  integer: (row) => row + 1,
  bigint: (row, name) => 2 ** 52 + row * 100 + name.length,
  'double precision': (row, name) => (0.1 + 0.2) * (row - name.length),
};

/**
 * `{table: rows}` for every table and column of a schema version, made up from the schema itself,
 * so that a new migration is covered as it is. The first row of each table has every null it can.
 */
export async function sampleRecords(version, count = 3) {
  const records = {};
  for (const table of await tablesAt(version)) {
    const valueOf = ({ name, type, isNullable, references }, row) => {
      if (isNullable && row === 0) return null;
      if (references) return records[references.table][row][references.column];
      if (!SAMPLES[type]) throw new Error(`Add a sample, and check backups, for the type ${type}.`);
      return SAMPLES[type](row, name);
    };
    records[table.name] = Array.from({ length: count }, (_, row) =>
      Object.fromEntries(table.columns.map((column) => [column.name, valueOf(column, row)])),
    );
  }
  return records;
}

const inOrder = (rows) =>
  rows
    .map((row) => [JSON.stringify(row), row])
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, row]) => row);

/** As much of `records` as a schema version has room for, in an order fit for comparing. */
export async function asOf(version, records) {
  const cut = ({ name, columns }) =>
    records[name].map((row) => Object.fromEntries(columns.map((c) => [c.name, row[c.name]])));
  return Object.fromEntries(
    (await tablesAt(version)).map((table) => [table.name, inOrder(cut(table))]),
  );
}

/** Writes an empty database as the release that ended at `version` would have. */
export async function writeRecords(config, version, records) {
  const tables = Object.entries(await asOf(version, records));
  const { db, close } = await connect(config);
  await createAt(db, version, async (tx) => {
    for (const [table, rows] of tables) {
      await tx.deleteFrom(table).execute();
      if (rows.length) await tx.insertInto(table).values(rows).execute();
    }
  }).finally(close);
}

/** Every row, by the database's own list of its tables and columns. */
export async function readRecords(config) {
  const { db, close } = await connect(config);
  const records = {};
  for (const name of await recordTables(db)) {
    records[name] = inOrder(await db.selectFrom(name).selectAll().execute());
  }
  await close();
  return records;
}
