import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { APP, ROOT } from './paths.js';
import { runExpo, step } from './run.js';
import { writeServiceWorker } from './service-worker.js';

const DIST = join(APP, 'dist');
const STAMP = join(DIST, '.sources');
const SOURCES = ['app', 'domain/src', 'package-lock.json', 'scripts/lib/service-worker.js'];
const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|testing|.*\.test\.js)$/;

function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

// Contents, not dates: a checkout touches files without changing them.
function fingerprint() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source)))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the browser app into `app/dist`, unless it was built from these very sources. */
export async function ensureWebBuild() {
  const sources = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;

  await step('Building the browser app (about a minute the first time)', async () => {
    // The browser app talks to the server it came from, so a phone's address must not reach it.
    await runExpo(['export', '--platform', 'web', '--output-dir', DIST], {
      env: { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: undefined },
    });
    await writeServiceWorker(DIST);
    writeFileSync(STAMP, sources);
  });
}
