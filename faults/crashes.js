// Scenarios in which a process, the database or the disk fails. Each returns a line on what it saw.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { request } from './device.js';
import { startLink } from './faultyLink.js';
import { inParallel } from './load.js';
import { mountVolume, startCluster } from './rig.js';
import { secondsSince, until } from './waiting.js';

const OUTAGE_MS = 5000;
const STORM_SOCKETS = 5000;
const atAnyMoment = () => sleep(Math.random() * 500);

export async function killRepeatedly({ stage, kills }, database) {
  const {
    load,
    servers: [server],
  } = await stage(database);
  let slowest = 0;
  for (let round = 0; round < kills; round++) {
    await atAnyMoment();
    await server.stop('SIGKILL');
    await server.start();
    slowest = Math.max(slowest, await load.flowing());
  }
  return `${kills} kills; writes flow at most ${slowest} s after a start`;
}

export async function killOneOfTwo({ stage }, database) {
  const { load, servers } = await stage(database, { count: 2 });
  let slowest = 0;
  for (const server of [...servers, ...servers, ...servers]) {
    await atAnyMoment();
    await server.stop('SIGKILL');
    slowest = Math.max(slowest, await load.flowing());
    await server.start();
    await load.flowing();
  }
  return `6 kills; the other server takes writes within ${slowest} s`;
}

/** A machine that loses power closes nothing, so the database still holds its locks. */
export async function freezeOneOfTwo({ stage, after }, database) {
  const { load, servers } = await stage(database, { count: 2 });
  const admin = new pg.Client(database.DATABASE_URL);
  await admin.connect();
  after(() => admin.end());
  async function hasStalledLocks() {
    const { rowCount } = await admin.query(`select from pg_stat_activity
      where state = 'idle in transaction' and backend_xid is not null
      and state_change < now() - interval '400 ms'`);
    return rowCount > 0;
  }
  const [frozen] = servers;
  do {
    frozen.signal('SIGCONT');
    await atAnyMoment();
    frozen.signal('SIGSTOP');
    await sleep(500);
  } while (!(await hasStalledLocks()));
  const from = performance.now();
  // As a balancer's health check would.
  servers.shift();
  await until('its locks are freed', async () => !(await hasStalledLocks()), 45_000);
  const freed = secondsSince(from);
  await load.flowing();
  return `its locks are freed after ${freed} s; writes flow after ${secondsSince(from)} s`;
}

export async function restartPostgres(run) {
  const cluster = await startCluster(run);
  const { load } = await run.stage(cluster.settings, { count: 2 });
  let slowest = 0;
  for (const mode of ['fast', 'immediate', 'fast', 'immediate']) {
    await atAnyMoment();
    await cluster.stop(mode);
    await sleep(OUTAGE_MS / 2);
    await cluster.start();
    slowest = Math.max(slowest, await load.flowing());
  }
  return `2 orderly stops, 2 crashes; writes flow at most ${slowest} s after a start`;
}

export async function silencePostgres(run, database) {
  const link = await startLink(run, database.DATABASE_URL);
  const { load } = await run.stage(database, { env: { DATABASE_URL: link.url } });
  link.silence();
  await sleep(1000);
  return `writes flow after ${1 + (await load.flowing())} s`;
}

export async function fillDisk(run) {
  const volume = await mountVolume(run);
  const {
    load,
    servers: [server],
  } = await run.stage({ data: volume.folder });
  volume.fill();
  // SQLite reuses its log, so the first writes may still find room.
  await until('a write finds no room', () => {
    return server.logged().some(({ err }) => err?.code === 'SQLITE_FULL');
  });
  await sleep(OUTAGE_MS);
  const [{ id, host }] = load.meetups;
  const read = await request(server.url, 'GET', `/events/${id}`, host);
  assert.equal(read.status, 200, 'Reading fails on a full disk');
  volume.makeRoom();
  return `reads go on; writes flow ${await load.flowing()} s after there is room`;
}

export async function reconnectAtOnce(run, database) {
  const {
    load,
    servers: [server],
  } = await run.stage(database);
  const crowd = Array(STORM_SOCKETS - load.players.length).fill(null);
  await inParallel(crowd, async (_, index) => {
    crowd[index] = await load.addDevice(`crowd${index}@example.org`);
    crowd[index].socket.start();
  });
  const devices = [...load.players, ...crowd];
  const allAreBack = () =>
    devices.every(({ socket, catchingUp }) => socket.isReady() && !catchingUp);
  await until('the crowd is connected', allAreBack);
  await server.stop('SIGKILL');
  await server.start();
  // Without the random wait by which the app would spread them out.
  for (const { socket } of devices) socket.reconnect();
  return `all ${devices.length} are back and caught up in ${await until('all are back', allAreBack)} s`;
}

export async function stopPolitely({ stage }, database) {
  const {
    load,
    servers: [server],
  } = await stage(database);
  let slowest = 0;
  for (let round = 0; round < 5; round++) {
    await atAnyMoment();
    const { code, seconds } = await server.stop('SIGTERM');
    assert.deepEqual([code, server.logged()], [0, []]);
    slowest = Math.max(slowest, seconds);
    await server.start();
    await load.flowing();
  }
  return `5 stops; exit code 0 and nothing logged, in at most ${slowest} s`;
}
