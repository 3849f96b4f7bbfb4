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

async function launch({ args = ['start', '--stand-in'], env }, data, port) {
  const child = spawn(process.execPath, [CLI, ...args, '--port', port, '--data', data], {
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

/** Starts the real server on a free loopback port, with an empty database of its own. */
export async function startServer(options = {}) {
  const data = await mkdtemp(join(tmpdir(), 'local-chess-'));
  const removeData = () => rm(data, { recursive: true, force: true });
  let running = await launch(options, data, '0').catch(async (error) => {
    await removeData();
    throw error;
  });
  return {
    url: running.url,
    output: () => running.output(),
    stop: () => running.stop().then(removeData),
    /** Comes back with its clock that far ahead, so that events have begun or ended. */
    async skipAhead(ms) {
      await running.stop();
      const shift = `const{now}=Date;Date.now=()=>now()+${ms}`;
      const env = {
        ...options.env,
        NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(shift)}`,
      };
      running = await launch({ ...options, env }, data, new URL(running.url).port);
    },
    /** Stops, awaits `whileDown`, and comes back at the same address with the same data. */
    async restart(whileDown) {
      await running.stop();
      await whileDown?.();
      running = await launch(options, data, new URL(running.url).port);
    },
  };
}
