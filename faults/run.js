// `npm run faults [-- scenario ...] [--kills N]`: breaks real servers under load and audits the outcome.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@local-chess/domain';
import { Argument, program } from 'commander';
import { audit } from './audit.js';
import * as crashes from './crashes.js';
import { startLoad } from './load.js';
import * as outages from './outages.js';
import { CannotStage, scratchFolder, startCluster, startServer } from './rig.js';
import { secondsSince } from './waiting.js';

// Access tokens last 15 minutes, and the load does not renew them.
const LIMIT_MS = 14 * MINUTE_MS;

const onSqlite = (scenario) => (run) => scenario(run, { data: scratchFolder(run) });
const onPostgres = (scenario) => async (run) => scenario(run, (await startCluster(run)).settings);

const SCENARIOS = {
  'kill-sqlite': onSqlite(crashes.killRepeatedly),
  'kill-postgres': onPostgres(crashes.killRepeatedly),
  'kill-one-of-two': onPostgres(crashes.killOneOfTwo),
  'freeze-one-of-two': onPostgres(crashes.freezeOneOfTwo),
  'postgres-restart': crashes.restartPostgres,
  'postgres-silent': onPostgres(crashes.silencePostgres),
  'full-disk': crashes.fillDisk,
  mail: onSqlite(outages.breakMail),
  ratings: onSqlite(outages.breakRatings),
  reconnect: onPostgres(crashes.reconnectAtOnce),
  'sigterm-sqlite': onSqlite(crashes.stopPolitely),
  'sigterm-postgres': onPostgres(crashes.stopPolitely),
  'sigterm-mail': onSqlite(outages.stopWhileMailHangs),
};

let isInterrupted = false;

async function play(scenario, options) {
  const cleanUps = [];
  const lastChecks = [];
  let staged;
  const run = {
    ...options,
    isOver: false,
    after: (cleanUp) => cleanUps.push(cleanUp),
    lastCheck: (check) => lastChecks.push(check),
    /** Starts servers on a database and puts them under load. */
    async stage(database, { count = 1, env } = {}) {
      const starts = Array.from({ length: count }, () => startServer(run, { ...database, ...env }));
      const servers = await Promise.all(starts);
      staged = { database, servers, load: await startLoad(run, servers) };
      return staged;
    },
  };
  const failed = new Promise((_, reject) => (run.fail = reject));
  sleep(LIMIT_MS, new Error('Out of time.'), { ref: false }).then(run.fail);
  const interrupt = () => {
    isInterrupted = true;
    run.fail(new Error('Interrupted.'));
  };
  process.on('SIGINT', interrupt).on('SIGTERM', interrupt);

  async function playAndAudit() {
    const seen = await scenario(run);
    await audit(staged.load, staged.database);
    for (const check of lastChecks) check();
    return seen;
  }

  try {
    const seen = await Promise.race([playAndAudit(), failed]);
    return { result: 'pass', seen, ...staged.load.counts };
  } catch (error) {
    if (error instanceof CannotStage) return { result: 'skipped', seen: error.message };
    console.error(error, ...(staged?.servers.map((server) => server.logged().slice(-2)) ?? []));
    return { result: 'FAIL', seen: error.message.split('\n')[0], ...staged?.load.counts };
  } finally {
    run.isOver = true;
    while (cleanUps.length) await cleanUps.pop()();
    process.off('SIGINT', interrupt).off('SIGTERM', interrupt);
  }
}

program
  .name('npm run faults --')
  .addArgument(
    new Argument('[scenario...]', 'all, when none is named').choices(Object.keys(SCENARIOS)),
  )
  .option('--kills <number>', 'rounds of kill-sqlite and kill-postgres', Number, 50)
  .option('--light', 'a third of the load, for a slow or busy machine')
  .parse();

const printRow = (...cells) => console.log(`| ${cells.join(' | ')} |`);
printRow('Scenario', 'Result', 'RSVPs', 'Messages', 'Retried', 'Seconds', 'Seen');
printRow(...Array(7).fill('---'));
for (const name of program.args.length ? program.args : Object.keys(SCENARIOS)) {
  const from = performance.now();
  const { result, rsvps, messages, retried, seen } = await play(SCENARIOS[name], program.opts());
  printRow(name, result, rsvps, messages, retried, Math.round(secondsSince(from)), seen);
  if (result === 'FAIL') process.exitCode = 1;
  if (isInterrupted) break;
}
process.exit();
