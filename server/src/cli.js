#!/usr/bin/env node
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { STAND_IN_CODE } from '@local-chess/domain';
import { program } from 'commander';
import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { SAMPLE_EMAIL, seedDemo } from './demo/seed.js';
import { openGazetteer } from './gazetteer/index.js';
import { createMailer } from './mailer.js';
import { version } from './version.js';

const print = (line) => console.log(line);

async function serve(config, prepare) {
  const gazetteer = await openGazetteer({ onProgress: print });
  const app = await buildApp({
    config,
    gazetteer,
    print,
    clock: Date,
    mailer: createMailer(config),
  });

  // npm may pass a signal on that the terminal has delivered already.
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= app.close().then(() => process.exit(0))));
  }

  await prepare?.(app.services);
  await app.services.jobs.start();
  print(`Listening on ${await app.listen({ port: config.port, host: config.host })}`);
}

const serverCommand = (name, dataDir) =>
  program
    .command(name)
    .option('--port <number>', 'port to listen on', '3000')
    .option('--host <address>', 'address to listen on', '127.0.0.1')
    .option('--data <folder>', 'where the SQLite database lives', dataDir);

program.name('local-chess').version(version);

serverCommand('start', 'data')
  .description('serve the API, the socket and the browser app')
  .option('--stand-in', 'accept the code 000000 for any address; loopback only')
  .action((flags) => serve(readConfig(flags, process.env)));

serverCommand('demo', tmpdir())
  .description('serve a sample city that is made anew at each start and removed at the end')
  .action((flags) => {
    mkdirSync(flags.data, { recursive: true });
    const data = mkdtempSync(path.join(flags.data, 'local-chess-demo-'));
    process.on('exit', () => rmSync(data, { recursive: true, force: true }));
    const { MAPBOX_TOKEN } = process.env;
    const config = readConfig({ ...flags, data, standIn: true, isDemo: true }, { MAPBOX_TOKEN });
    return serve(config, async (services) => {
      await seedDemo(services);
      print(
        `Sample city: Berlin. Sign in as ${SAMPLE_EMAIL}, or any address, with ${STAND_IN_CODE}.`,
      );
    });
  });

await program.parseAsync().catch((error) => {
  console.error(`Cannot start: ${error.message || error.code}`);
  process.exit(1);
});
