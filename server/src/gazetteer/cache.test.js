import assert from 'node:assert/strict';
import { appendFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { ensureGazetteerFile } from './cache.js';

async function emptyCache(t) {
  const cacheDir = await mkdtemp(join(tmpdir(), 'gazetteer-'));
  t.after(() => rm(cacheDir, { recursive: true }));
  return cacheDir;
}

test('starts that coincide build once, and a later one builds nothing', async (t) => {
  const cacheDir = await emptyCache(t);
  const build = t.mock.fn((file) => appendFile(file, 'whole'));
  const files = await Promise.all([1, 2, 3].map(() => ensureGazetteerFile({ cacheDir, build })));
  const onProgress = () => assert.fail('A finished file needs no progress message.');
  files.push(await ensureGazetteerFile({ cacheDir, build, onProgress }));

  assert.equal(new Set(files).size, 1);
  assert.equal(build.mock.callCount(), 1);
});

test('an interrupted build leaves nothing that the next start would trust', async (t) => {
  const cacheDir = await emptyCache(t);
  async function failingBuild(file) {
    await appendFile(file, 'half');
    throw new Error('The disk is full.');
  }
  await assert.rejects(ensureGazetteerFile({ cacheDir, build: failingBuild }), /disk is full/);

  const file = await ensureGazetteerFile({ cacheDir, build: (to) => appendFile(to, 'whole') });
  assert.equal(await readFile(file, 'utf8'), 'whole');
});
