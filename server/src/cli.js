#!/usr/bin/env node
import { tmpdir } from 'node:os';
import { program } from 'commander';
import { causeOf } from './causeOf.js';
import { version } from './version.js';

const ENVIRONMENT = `
Environment:
  DATABASE_URL          use PostgreSQL in place of SQLite and --data
  SMTP_URL, MAIL_FROM   mail sign-in codes; without SMTP_URL they are printed here
  PUBLIC_URL            the address that players use
  TRUSTED_PROXIES       whose X-Forwarded-For is believed, comma-separated
  MAPBOX_TOKEN          a public token, for a map with streets
  MODERATOR_EMAILS      the moderators' addresses, comma-separated

The manual, in the package's docs folder, starts at operating.md.`;

/** An action that loads only the code it needs, and reports any failure as one line. */
const action =
  (module, name, failure) =>
  async (...args) => {
    try {
      await (await import(`./commands/${module}.js`))[name](...args);
    } catch (error) {
      console.error(`${failure(...args)}: ${causeOf(error)}`);
      process.exit(1);
    }
  };

const dataCommand = (usage, dataDir = 'data') =>
  program.command(usage).option('--data <folder>', 'where the SQLite database lives', dataDir);

const serverCommand = (name, dataDir) =>
  dataCommand(name, dataDir)
    .option('--port <number>', 'port to listen on', '3000')
    .option('--host <address>', 'address to listen on', '127.0.0.1');

program
  .name('local-chess')
  .description('The Local Chess server.')
  .version(version)
  .configureOutput({ outputError: (message, write) => write(`${causeOf({ message })}\n`) })
  .addHelpText('after', ENVIRONMENT);

serverCommand('start')
  .description('serve the API, the socket and the browser app')
  .option('--stand-in', 'accept the code 000000 for any address; loopback only')
  .addHelpText('after', ENVIRONMENT)
  .action(action('serve', 'start', () => 'Cannot start'));

serverCommand('demo', tmpdir())
  .description('serve a sample city that is made anew at each start and removed at the end')
  .action(action('serve', 'demo', () => 'Cannot start'));

dataCommand('backup <file>')
  .description('copy the database to a new file; the server may keep running')
  .action(action('backup', 'backupTo', (file) => `Cannot back up to ${file}`));

dataCommand('restore <file>')
  .description('load a backup into an empty SQLite or PostgreSQL database')
  .action(action('backup', 'restoreFrom', (file) => `Cannot restore ${file}`));

dataCommand('import-places <file>')
  .description('add the venues of a GeoJSON, CSV or TSV file to venue search')
  .option('--encoding <name>', 'for a file that is not Unicode, such as windows-1252')
  .option('--credit <text>', "the list's source and licence, shown in the app's data credits")
  .option('--credit-url <address>', 'a page that states the licence')
  .option('--stand-in', 'for data that is served with --stand-in')
  .action(action('importPlaces', 'importPlaces', (file) => `Cannot import ${file}`));

// The database holds addresses and the signing secret, and its folder may be open to other users.
process.umask(0o077);

await program.parseAsync();
