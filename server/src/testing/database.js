import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { readConfig } from '../config.js';

/** An empty database: on the PostgreSQL server at TEST_DATABASE_URL when set, else SQLite. */
export async function scratchDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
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

/** A folder that goes when the test ends. */
export async function scratchFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'local-chess-'));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
}

/** The settings of an empty database that goes when the test ends. A null address means SQLite. */
export async function scratchConfig(t, serverUrl) {
  const { settings, remove } = await scratchDatabase(serverUrl);
  t.after(remove);
  return { ...readConfig(settings, {}), settings };
}
