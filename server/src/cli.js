#!/usr/bin/env node
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { STAND_IN_CODE } from '@local-chess/domain';
import { program } from 'commander';
import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { openDatabase } from './db/index.js';
import { SAMPLE_EMAIL, seedDemo } from './demo/seed.js';
import { importVenues } from './features/places/importing.js';
import { readVenueFile } from './features/places/venueFile.js';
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

async function importPlaces(file, { encoding, ...flags }) {
  const rows = readVenueFile(readFileSync(file), encoding);
  const gazetteer = await openGazetteer({ onProgress: print });
  const database = await openDatabase(readConfig(flags, process.env));
  const { added, known, skipped } = await importVenues(
    { ...database, gazetteer, clock: Date },
    rows,
    (done, total) => print(`Checked ${done} of ${total}`),
  ).finally(database.close);

  print(`Added ${added}, already there ${known}, skipped ${rows.length - added - known}.`);
  for (const [fault, where] of skipped) {
    const first = where.slice(0, 3).join(', ');
    print(`  ${fault}: ${where.length} (${first}${where.length > 3 ? ', ...' : ''})`);
  }
  if (added + known === 0) throw new Error('It has no usable venue.');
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

program
  .command('import-places <file>')
  .description('add the venues of a GeoJSON, CSV or TSV file to venue search')
  .option('--data <folder>', 'where the SQLite database lives', 'data')
  .option('--encoding <name>', 'for a file that is not Unicode, such as windows-1252')
  .option('--stand-in', 'for data that is served with --stand-in')
  .action((file, flags) =>
    importPlaces(file, flags).catch((error) =>
      program.error(`Cannot import ${file}: ${error.message || error.code}`),
    ),
  );

await program.parseAsync().catch((error) => {
  console.error(`Cannot start: ${error.message || error.code}`);
  process.exit(1);
});
