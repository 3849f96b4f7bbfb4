import { test } from 'node:test';
import { startWorld } from './world.js';

/** A test that only PostgreSQL can run. */
export const postgresTest = (name, run) =>
  test(name, { skip: !process.env.TEST_DATABASE_URL && 'needs TEST_DATABASE_URL' }, run);

/** A world with a second server, `other`, that shares only the database and the clock. */
export async function startTwoServers(t, settings) {
  const world = await startWorld(t, settings);
  const other = await world.addServer();
  const servers = [world, other];
  return {
    world,
    other,
    players: (count) => Promise.all(Array.from({ length: count }, () => world.player())),
    /** Makes `count` calls at once, to each server in turn, and counts the replies by status. */
    async race(count, call) {
      const calls = Array.from({ length: count }, (_, index) => call(servers[index % 2], index));
      const tally = {};
      for (const { status } of await Promise.all(calls)) tally[status] = (tally[status] ?? 0) + 1;
      return tally;
    },
    runJobs: () => Promise.all(servers.map(({ services }) => services.jobs.runDue())),
  };
}
