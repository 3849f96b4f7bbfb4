import { accessSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import pg from 'pg';

const BATCH_ROWS = 500;

const quoted = (name) => `"${name}"`;
const selectAll = (table, columns) => `select ${columns.map(quoted)} from ${quoted(table)}`;

function sqliteSnapshot(dataDir) {
  const location = path.join(dataDir, 'local-chess.sqlite');
  accessSync(location);
  const file = new Database(location, { fileMustExist: true });
  file.exec('begin');
  return {
    *read(table, columns) {
      let batch = [];
      for (const row of file.prepare(selectAll(table, columns)).raw().iterate()) {
        if (batch.push(row) < BATCH_ROWS) continue;
        yield batch;
        batch = [];
      }
      if (batch.length) yield batch;
    },
    close: () => file.close(),
  };
}

async function postgresSnapshot(connectionString) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  client.setTypeParser(pg.types.builtins.INT8, Number);
  // The query under way fails with the same error.
  client.on('error', () => {});
  await client.connect();
  await client.query('begin isolation level repeatable read read only');
  // A server may be set to round coordinates as it prints them.
  await client.query('set local extra_float_digits = 3');
  return {
    async *read(table, columns) {
      await client.query(`declare backup no scroll cursor for ${selectAll(table, columns)}`);
      for (;;) {
        const { rows } = await client.query({
          text: `fetch ${BATCH_ROWS} from backup`,
          rowMode: 'array',
        });
        if (!rows.length) break;
        yield rows;
      }
      await client.query('close backup');
    },
    close: () => client.end(),
  };
}

/**
 * The database as it stands at the first read, whatever is written after. `read(table, columns)`
 * yields batches of rows, each an array. The connection is not the server's kind: it holds up no
 * writer, has no time limit, and creates and migrates nothing.
 */
export const openSnapshot = async ({ databaseUrl, dataDir }) =>
  databaseUrl ? postgresSnapshot(databaseUrl) : sqliteSnapshot(dataDir);
