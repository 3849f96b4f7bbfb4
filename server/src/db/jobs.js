import { randomUUID } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '@local-chess/domain';

const POLL_MS = 1000;
const MAX_TRIES = 10;
const EXPIRING_TABLES = ['signInCodes', 'sessions', 'quotaUses', 'requestCounts', 'threadViews'];

/**
 * Work that follows a change without holding it up. A job is stored with its cause and leased
 * to one process; after a crash it runs again, so handlers must be safe to repeat.
 */
export function createJobs({ db, clock, log }) {
  const handlers = new Map();
  const lanes = new Map();
  let timer;
  let isStopped = false;

  async function runNext(kind) {
    const now = clock.now();
    const job = await db
      .selectFrom('jobs')
      .selectAll()
      .where('kind', '=', kind)
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(1)
      .executeTakeFirst();
    if (!job) return false;

    const { numUpdatedRows: isMine } = await db
      .updateTable('jobs')
      .set({ tries: job.tries + 1, runAt: now + MINUTE_MS * 2 ** job.tries })
      .where('id', '=', job.id)
      .where('tries', '=', job.tries)
      .executeTakeFirst();
    if (!isMine) return true;

    if (job.tries < MAX_TRIES) await handlers.get(kind)(JSON.parse(job.payload));
    await db.deleteFrom('jobs').where('id', '=', job.id).execute();
    return true;
  }

  // Each kind has a lane of its own, so that a hanging mail server holds up only mail.
  function drain(kind) {
    const run = async () => {
      while (!isStopped && (await runNext(kind))) await breathe();
    };
    if (!lanes.has(kind)) {
      const lane = run().catch((error) => log.error({ err: error, kind }, 'A job failed'));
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
    for (const table of EXPIRING_TABLES) {
      await db.deleteFrom(table).where('expiresAt', '<', clock.now()).execute();
    }
  });

  return {
    add,
    runDue,
    handle: (kind, handler) => handlers.set(kind, handler),
    async start() {
      await planSweep();
      timer = setInterval(runDue, POLL_MS);
    },
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await Promise.all(lanes.values());
    },
  };
}
