import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile, readdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { readConfig } from '../config.js';
import { plainIndexes } from '../db/bulkLoad.js';
import { connect } from '../db/index.js';
import { LEDGER, MIGRATIONS } from '../db/schema.js';
import { runCommand } from '../testing/command.js';
import { scratchConfig, scratchFolder } from '../testing/database.js';
import { asOf, readRecords, sampleRecords, writeRecords } from '../testing/records.js';
import { startWorld } from '../testing/world.js';
import { backUp } from './backUp.js';
import { restore } from './restore.js';

const LATEST = MIGRATIONS.at(-1);
const SQLITE = null;

const newFile = async (t) => path.join(await scratchFolder(t), 'chess.backup');

async function sampleDatabase(t, { version = LATEST, rowsEach, serverUrl } = {}) {
  const config = await scratchConfig(t, serverUrl);
  const records = await sampleRecords(version, rowsEach);
  await writeRecords(config, version, records);
  return { config, records, file: await newFile(t) };
}

async function sampleBackup(t, options) {
  const sample = await sampleDatabase(t, options);
  await backUp(sample.config, sample.file);
  return sample;
}

async function rewrite(file, change) {
  await writeFile(file, gzipSync(change(gunzipSync(await readFile(file)).toString())));
}

test('a round trip keeps every row of every table, from SQLite to the other database and back', async (t) => {
  // More than one batch a table.
  const { config, records, file } = await sampleBackup(t, { rowsEach: 510, serverUrl: SQLITE });
  const original = await readRecords(config);
  assert.deepEqual(original, await asOf(LATEST, records));

  const [there, back] = [await scratchConfig(t), await scratchConfig(t, SQLITE)];
  const { count } = await restore(there, file);
  assert.equal(count, Object.values(records).flat().length);
  assert.deepEqual(await readRecords(there), original);

  const second = await newFile(t);
  await backUp(there, second);
  await restore(back, second);
  assert.deepEqual(await readRecords(back), original);
});

test('a restored database has the indexes of a new one', async (t) => {
  const { config, file } = await sampleBackup(t);
  const target = await scratchConfig(t);
  await restore(target, file);
  async function indexesOf(which) {
    const { db, close } = await connect(which);
    return plainIndexes(db, which).finally(close);
  }
  const indexes = await indexesOf(target);
  assert.ok(indexes.some(({ name }) => name === 'rsvps_by_user'));
  assert.deepEqual(indexes, await indexesOf(config));
});

test('the commands copy a running server, and its players stay signed in on the copy', async (t) => {
  const { config, player } = await startWorld(t);
  const [ann, ben] = [await player(), await player()];
  const { id } = await ann.postMeetup();
  await ben.post(`/events/${id}/rsvp`);

  const [file, target] = [await newFile(t), await scratchConfig(t)];
  const source = { data: config.dataDir, DATABASE_URL: config.databaseUrl };
  assert.match((await runCommand(['backup', file], source)).stdout, /^Saved \d+ rows/);
  if (process.platform !== 'win32') assert.equal((await stat(file)).mode & 0o777, 0o600);
  assert.match((await runCommand(['restore', file], target.settings)).stdout, /^Restored \d+ rows/);

  const copy = await startWorld(t, target.settings);
  const authorization = `Bearer ${ben.accessToken}`;
  const { body } = await copy.request('GET', `/events/${id}`, undefined, { authorization });
  assert.equal(body.isGoing, true);
  assert.deepEqual(body, (await ben.get(`/events/${id}`)).body);
  await copy.app.close();
});

test('a backup is of one instant, and holds up no write', async (t) => {
  const { config, player } = await startWorld(t);
  const { id } = await (await player()).postMeetup({ capacity: 64 });
  const before = await readRecords(config);

  const file = await newFile(t);
  async function onBatch() {
    assert.equal((await (await player()).post(`/events/${id}/rsvp`)).body.isGoing, true);
  }
  await backUp(config, file, { onBatch });
  assert.ok((await readRecords(config)).rsvps.length > 1);

  const target = await scratchConfig(t);
  await restore(target, file);
  assert.deepEqual(await readRecords(target), before);
});

test('a backup that is stopped or fails leaves no file, and none has its name meanwhile', async (t) => {
  const { config, file } = await sampleDatabase(t);
  const stop = new AbortController();
  function onBatch() {
    assert.equal(existsSync(file), false);
    stop.abort();
  }
  await assert.rejects(backUp(config, file, { signal: stop.signal, onBatch }), /aborted/);
  const fail = () => Promise.reject(new Error('The database went away.'));
  await assert.rejects(backUp(config, file, { onBatch: fail }), /went away/);
  assert.deepEqual(await readdir(path.dirname(file)), []);
});

test('a backup overwrites no file, and makes no database where there is none', async (t) => {
  const { config, file } = await sampleDatabase(t);
  await writeFile(file, 'precious');
  await assert.rejects(backUp(config, file), /exists already/);
  assert.equal(await readFile(file, 'utf8'), 'precious');

  const [empty, unused] = [await scratchConfig(t), await newFile(t)];
  const { code, stderr } = await runCommand(['backup', unused], empty.settings);
  assert.equal(code, 1);
  assert.match(stderr, /^Cannot back up to .+: Could not use the .+\n$/);
  assert.equal(existsSync(unused), false);
  if (!empty.databaseUrl) assert.deepEqual(await readdir(empty.dataDir), []);
});

test('an older schema is backed up as it is, and migrated once restored', async (t) => {
  const version = '003-meetups';
  const { config, records, file } = await sampleBackup(t, { version });
  assert.deepEqual(await readRecords(config), await asOf(version, records));

  const target = await scratchConfig(t);
  await restore(target, file);
  const restored = await readRecords(target);
  assert.deepEqual(await asOf(version, restored), await asOf(version, records));
  assert.deepEqual(restored.clubs, []);
});

test('data from a newer release is neither backed up nor restored', async (t) => {
  const { config, file } = await sampleBackup(t);
  await rewrite(file, (text) => text.replace(LATEST, '999-later'));
  await assert.rejects(restore(await scratchConfig(t), file), /newer release/);

  const { db, close } = await connect(config);
  await db.insertInto(LEDGER).values({ name: '999-later', timestamp: '2999' }).execute();
  await close();
  await assert.rejects(backUp(config, await newFile(t)), /newer release/);
});

test('a database with data in it is not restored into', async (t) => {
  const { config, records, file } = await sampleBackup(t);
  await assert.rejects(restore(config, file), /There is data in .* already/);
  assert.deepEqual(await readRecords(config), await asOf(LATEST, records));
});

test('a cut, damaged or foreign file is refused before the database is touched', async (t) => {
  const { file } = await sampleBackup(t);
  const whole = await readFile(file);
  const lines = gunzipSync(whole).toString().trimEnd().split('\n');
  const flipped = (at) => whole.map((byte, index) => (index === at ? byte ^ 0xff : byte));
  const bad = [
    ...[0, 10, whole.length >> 1, whole.length - 8, whole.length - 1].map((end) =>
      whole.subarray(0, end),
    ),
    flipped(whole.length >> 1),
    flipped(whole.length - 6),
    gzipSync(lines.slice(0, -1).join('\n')),
    gzipSync(lines.toSpliced(2, 1).join('\n')),
    'SQLite format 3\0',
    ...['', 'null\n', '{"format":"other"}\n', '-- PostgreSQL dump\n'].map((text) => gzipSync(text)),
  ];
  const target = readConfig({ data: path.join(await scratchFolder(t), 'new') }, {});
  for (const bytes of bad) {
    await writeFile(file, bytes);
    await assert.rejects(restore(target, file), /not a Local Chess backup|cut short or damaged/);
  }
  await assert.rejects(restore(target, `${file}.missing`), { code: 'ENOENT' });
  assert.equal(existsSync(target.dataDir), false);
});

test('a restore that fails half-way leaves the database empty, and can be tried again', async (t) => {
  const { config, records, file } = await sampleBackup(t);
  await rewrite(file, (text) => text.replace(/("table":"rsvps".*?)"id 0/, '$1"no such event'));
  const target = await scratchConfig(t);
  await assert.rejects(restore(target, file), /foreign key/i);
  assert.deepEqual(await readRecords(target), {});

  const good = await newFile(t);
  await backUp(config, good);
  await restore(target, good);
  assert.deepEqual(await readRecords(target), await asOf(LATEST, records));
});
