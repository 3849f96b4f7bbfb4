import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** An empty database: on the PostgreSQL server at TEST_DATABASE_URL when set, else SQLite. */
export async function scratchDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) {
    const data = await mkdtemp(path.join(tmpdir(), 'local-chess-'));
    return { settings: { data }, remove: () => rm(data, { recursive: true }) };
  }

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  return {
    settings: { DATABASE_URL: Object.assign(new URL(serverUrl), { pathname: name }).href },
    async remove() {
      await admin.query(`drop database ${name} with (force)`);
      await admin.end();
    },
  };
}
