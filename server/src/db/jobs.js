import { randomUUID } from 'node:crypto';
import { setImmediate as breathe, setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@local-chess/domain';
import { sweep } from './sweep.js';

const POLL_MS = 1000;
const STOP_WAIT_MS = 3000;
export const LEASE_MS = 30_000;
export const FIRST_RETRY_MS = 5000;
// With the wait doubling up to an hour, this is about a day.
const MAX_TRIES = 33;

/**
 * Work that follows a change without holding it up. A job is stored with its cause and leased
 * to one process; after a crash it runs again, so handlers must be safe to repeat.
 */
export function createJobs({ db, transact, clock, log }) {
  const handlers = new Map();
  const lanes = new Map();
  let timer;
  let isStopped = false;

  const due = () => db.selectFrom('jobs').where('runAt', '<=', clock.now());

  /** `tries` counts leases, so a process that has lost its own changes nothing. */
  const postpone = ({ id, tries }, ms) =>
    db
      .updateTable('jobs')
      .set({ runAt: clock.now() + ms })
      .where((eb) => eb.and({ id, tries }))
      .execute();

  const lease = ({ id, tries, runAt }) =>
    db
      .updateTable('jobs')
      .set({ tries: tries + 1, runAt: clock.now() + LEASE_MS })
      .where((eb) => eb.and({ id, tries, runAt }))
      .returningAll()
      .executeTakeFirst();

  async function finish(executor, { id, tries }) {
    const { numDeletedRows } = await executor
      .deleteFrom('jobs')
      .where((eb) => eb.and({ id, tries }))
      .executeTakeFirst();
    return numDeletedRows > 0;
  }

  async function run(job) {
    // A renewal that fails is made up for by the next.
    const renewal = setInterval(() => postpone(job, LEASE_MS).catch(() => {}), LEASE_MS / 3);
    try {
      await handlers.get(job.kind)(JSON.parse(job.payload), (tx) => finish(tx, job));
    } finally {
      clearInterval(renewal);
    }
  }

  async function runNext(kind) {
    const next = await due()
      .selectAll()
      .where('kind', '=', kind)
      .orderBy('runAt')
      .limit(1)
      .executeTakeFirst();
    if (!next) return false;
    const job = await lease(next);
    if (!job) return true;

    if (job.tries > MAX_TRIES) {
      log.error({ kind }, 'A job was given up');
    } else {
      await run(job).catch(async (error) => {
        await postpone(job, Math.min(HOUR_MS, FIRST_RETRY_MS * 2 ** (job.tries - 1)));
        throw error;
      });
    }
    await finish(db, job);
    return true;
  }

  // Each kind has a lane of its own, so that a hanging mail server holds up only mail.
  function drain(kind) {
    const runAll = async () => {
      while (!isStopped && (await runNext(kind))) await breathe();
    };
    if (!lanes.has(kind)) {
      const lane = runAll().catch((error) => log.error({ err: error, kind }, 'A job failed'));
      lanes.set(
        kind,
        lane.finally(() => lanes.delete(kind)),
      );
    }
    return lanes.get(kind);
  }

  const runDue = () => Promise.all([...handlers.keys()].map(drain));

  const add = (executor, kind, payload, { runAt = clock.now(), id = randomUUID() } = {}) =>
    executor
      .insertInto('jobs')
      .values({ id, kind, payload: JSON.stringify(payload), runAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

  // Named for its hour, so that all processes agree on one sweep.
  function planSweep() {
    const runAt = (Math.floor(clock.now() / HOUR_MS) + 1) * HOUR_MS;
    return add(db, 'sweep', {}, { runAt, id: `sweep ${runAt}` });
  }

  handlers.set('sweep', async () => {
    await planSweep();
    await sweep({ transact, clock, isStopped: () => isStopped });
  });

  return {
    add,
    runDue,
    /**
     * `handler(payload, finish)`. Work that must not repeat calls `finish(tx)` in its transaction:
     * the job then ends with that commit, and false says that another process has taken it over.
     */
    handle: (kind, handler) => handlers.set(kind, handler),
    async start() {
      await planSweep();
      timer = setInterval(runDue, POLL_MS);
    },
    /** A job that hangs is left to its lease, after which the next process runs it. */
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await Promise.race([Promise.all(lanes.values()), sleep(STOP_WAIT_MS, null, { ref: false })]);
    },
  };
}
