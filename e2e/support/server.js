import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CLI } from '../../scripts/lib/paths.js';
import { NOWHERE } from '../../server/src/testing/nowhere.js';

// A developer's own settings must not lead a test to a real database, mailbox or map.
const SETTINGS = ['DATABASE_URL', 'SMTP_URL', 'MAPBOX_TOKEN', 'PUBLIC_URL', 'MODERATOR_EMAILS'];
const WITHOUT_SETTINGS = Object.fromEntries(SETTINGS.map((name) => [name, undefined]));
const WITHOUT_PROVIDERS = { LICHESS_URL: NOWHERE, CHESSCOM_URL: NOWHERE };

/** Starts the real server on a free loopback port, with an empty database of its own. */
export async function startServer({ args = ['start', '--stand-in'], env } = {}) {
  const data = await mkdtemp(join(tmpdir(), 'local-chess-'));
  const child = spawn(process.execPath, [CLI, ...args, '--port', '0', '--data', data], {
    env: {
      ...process.env,
      ...WITHOUT_SETTINGS,
      ...WITHOUT_PROVIDERS,
      FORCE_COLOR: undefined,
      ...env,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  let output = '';

  async function stop() {
    child.kill('SIGTERM');
    await closed;
    await rm(data, { recursive: true, force: true });
  }

  const url = await new Promise((resolve) => {
    const read = (chunk) => {
      output += chunk;
      const address = output.match(/Listening on (http:\/\/[\w.]+:\d+)/);
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    closed.then(() => resolve(null));
  });
  if (!url) {
    await stop();
    throw new Error(`The server did not start:\n${output}`);
  }
  return { url, stop, output: () => output };
}
