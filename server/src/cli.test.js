import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from './config.js';
import { openDatabase, placeOfData } from './db/index.js';
import { LEDGER } from './db/schema.js';
import { runCommand } from './testing/command.js';
import { scratchConfig, scratchFolder } from './testing/database.js';
import { version } from './version.js';

async function refusal(settings, args = ['--port', '0']) {
  const { code, stderr } = await runCommand(['start', ...args], settings);
  assert.equal(code, 1);
  assert.match(stderr, /^.+\n$/, 'one line');
  return stderr;
}

async function pathThatCannotBeAFolder(t) {
  const file = path.join(await scratchFolder(t), 'a-file');
  await writeFile(file, '');
  return path.join(file, 'below');
}

test('--version and --help answer', async () => {
  assert.equal((await runCommand(['--version'])).stdout, `${version}\n`);
  assert.match((await runCommand(['--help'])).stdout, /start[^]+backup[^]+restore[^]+DATABASE_URL/);
});

test('a bad setting or an unknown flag stops the start, and a password is not repeated', async () => {
  const line = await refusal({ SMTP_URL: 'ann:hunter2@mail.example.org' });
  assert.match(line, /^Cannot start: Bad setting SMTP_URL/);
  assert.doesNotMatch(line, /hunter2/);
  assert.match(await refusal({}, ['--prot', '1']), /unknown option '--prot'.*--port/);
});

test('each bad setting is called by the name that the operator gave it', () => {
  const bad = {
    '--port': ['', 'http', '-1', '80.5', '65536'],
    '--host': [''],
    '--data': [''],
    DATABASE_URL: ['mysql://localhost/chess'],
    MAIL_FROM: ['Local Chess'],
    PUBLIC_URL: ['chess.example.org'],
    MAPBOX_TOKEN: ['sk.secret'],
    MODERATOR_EMAILS: ['ann@example.org, ben'],
    TRUSTED_PROXIES: ['nginx', '0.0.0.0/0', '::/0'],
  };
  for (const [name, values] of Object.entries(bad)) {
    for (const value of values) {
      assert.throws(() => readConfig({ [name.replace('--', '')]: value }, {}), {
        message: new RegExp(`^Bad setting ${name}: `),
      });
    }
  }
});

test('a busy port stops the start', async (t) => {
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  t.after(() => other.close());
  const { port } = other.address();
  const line = await refusal((await scratchConfig(t)).settings, ['--port', port]);
  assert.match(line, new RegExp(`Port ${port} on 127.0.0.1 is already in use`));
});

test('an unwritable data folder stops the start', async (t) => {
  const data = await pathThatCannotBeAFolder(t);
  assert.ok((await refusal({ data })).includes(`Could not use the data folder ${data}: `));
});

test('an unwritable cache folder stops the start, and names the way out', async (t) => {
  const XDG_CACHE_HOME = await pathThatCannotBeAFolder(t);
  const line = await refusal({ XDG_CACHE_HOME, data: await scratchFolder(t) });
  assert.match(line, /Could not index the cities in .*below.*Set XDG_CACHE_HOME/);
});

test('an unreachable database stops the start, and its password is not shown', async () => {
  const line = await refusal({ DATABASE_URL: 'postgres://ann:hunter2@127.0.0.1:9/chess' });
  assert.match(line, /PostgreSQL database at 127.0.0.1:9\/chess .*ECONNREFUSED/);
  assert.doesNotMatch(line, /hunter2/);
  for (const rest of ['ann:hunter2@x/y@db/chess', 'db/chess?password=x@hunter2', 'a:hunter2?@db']) {
    assert.doesNotMatch(placeOfData({ databaseUrl: `postgres://${rest}` }), /hunter2/);
  }
});

test('data from a newer release stops the start', async (t) => {
  const config = await scratchConfig(t);
  const { db, close } = await openDatabase(config);
  await db.insertInto(LEDGER).values({ name: '999-later', timestamp: '2999' }).execute();
  await close();
  assert.match(await refusal(config.settings), /written by a newer release/);
});
