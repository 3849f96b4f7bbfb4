// `node scripts/try-installed.js COMMAND`: tries an installed `local-chess` as an operator would.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { STAND_IN_CODE } from '@local-chess/domain';
import { NOWHERE } from '../server/src/testing/nowhere.js';
import { ROOT } from './lib/paths.js';

const [command] = process.argv.slice(2);
const cwd = mkdtempSync(join(tmpdir(), 'local-chess-installed-'));
const { PATH, HOME, XDG_CACHE_HOME } = process.env;
const env = { PATH, HOME, XDG_CACHE_HOME, LICHESS_URL: NOWHERE, CHESSCOM_URL: NOWHERE };
process.on('exit', () => rmSync(cwd, { recursive: true, force: true }));

const run = (...args) => execFileSync(command, args, { cwd, env, encoding: 'utf8' });

async function whileServing(data, visit) {
  const args = ['start', '--stand-in', '--port', '0', '--data', data];
  const server = spawn(command, args, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  try {
    let origin;
    for await (const line of createInterface(server.stdout)) {
      if ((origin = line.match(/^Listening on (.+)/)?.[1])) break;
    }
    assert.ok(origin, 'The server did not start.');
    await visit(async (address, options) => {
      const reply = await fetch(new URL(address, origin), options);
      assert.equal(reply.status, 200, address);
      return reply;
    });
  } finally {
    server.kill('SIGTERM');
  }
  assert.deepEqual(await exited, [0, null]);
}

async function checkBrowserApp(get) {
  assert.match(await (await get('/')).text(), /<script src="\/_expo\//);
  // The offline worker lists every script, font and picture.
  const worker = await (await get('/service-worker.js')).text();
  const files = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, file]) => file);
  assert.ok(files.some((file) => file.endsWith('.ttf')));
  for (const file of files) await (await get(file)).arrayBuffer();
}

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json')));
assert.equal(run('--version').trim(), version);
assert.match(run('--help'), /Usage: local-chess/);

let headers;
await whileServing('first', async (get) => {
  await checkBrowserApp(get);
  const signedIn = await get('/auth/verify', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'ann@example.org', code: STAND_IN_CODE }),
  });
  headers = { authorization: `Bearer ${(await signedIn.json()).accessToken}` };
  assert.match(
    await (await get('/places/reverse?lat=52.52&lng=13.4', { headers })).text(),
    /Berlin/,
  );
  run('backup', 'chess.backup', '--data', 'first');
});

run('restore', 'chess.backup', '--data', 'second');
await whileServing('second', (get) => get('/me', { headers }));
console.log('The installed command serves the API and the browser app, backs up and restores.');
