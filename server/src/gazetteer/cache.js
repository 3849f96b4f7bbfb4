import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { foldText } from '@local-chess/domain';
import Database from 'better-sqlite3';
import { buildGazetteer } from './build.js';
import { CITIES_FILE, REGIONS_FILE } from './geonames.js';

const BUILD_SOURCES = ['build.js', 'districts.js', 'geonames.js', 'searchKey.js'];
const LOCK_RETRY_MS = 200;

export function defaultCacheDir() {
  const { XDG_CACHE_HOME, LOCALAPPDATA } = process.env;
  const usual = join(homedir(), process.platform === 'darwin' ? 'Library/Caches' : '.cache');
  return join(XDG_CACHE_HOME || LOCALAPPDATA || usual, 'local-chess');
}

// Derived from the data and the code that shapes it, so there is no number to forget to raise.
function dataVersion() {
  const hash = createHash('sha256').update(String(foldText));
  for (const source of BUILD_SOURCES) hash.update(readFileSync(new URL(source, import.meta.url)));
  for (const file of [CITIES_FILE, REGIONS_FILE]) hash.update(`${statSync(file).size};`);
  return hash.digest('hex').slice(0, 12);
}

// SQLite's file lock works on every platform and dies with its process, so it is never stale.
async function withLock(lockFile, work) {
  const lock = new Database(lockFile, { timeout: 0 });
  try {
    while (!tryToTake(lock)) await sleep(LOCK_RETRY_MS);
    await work();
  } finally {
    lock.close();
  }
}

function tryToTake(lock) {
  try {
    lock.exec('BEGIN IMMEDIATE');
    return true;
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') return false;
    throw error;
  }
}

/** The path of the gazetteer file, which one process builds while any others wait. */
export async function ensureGazetteerFile({ cacheDir, onProgress, build = buildGazetteer }) {
  const file = join(cacheDir, `gazetteer-${dataVersion()}.sqlite`);
  if (existsSync(file)) return file;

  onProgress?.('Indexing the cities of the world. This happens once.');
  mkdirSync(cacheDir, { recursive: true });
  await withLock(join(cacheDir, 'gazetteer.lock'), async () => {
    if (existsSync(file)) return;
    const draft = `${file}.draft`;
    rmSync(draft, { force: true });
    await build(draft);
    renameSync(draft, file);
  });
  return file;
}
