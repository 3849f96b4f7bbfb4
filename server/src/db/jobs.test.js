import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { startWorld } from '../testing/world.js';
import { FIRST_RETRY_MS, LEASE_MS, createJobs } from './jobs.js';

const log = { error() {} };

test('a job that fails is tried again after a wait that doubles', async (t) => {
  const { services, clock } = await startWorld(t);
  const jobs = createJobs({ ...services, log });
  let tries = 0;
  jobs.handle('flaky', async () => assert.ok(++tries === 3));
  await jobs.add(services.db, 'flaky', {});
  const seen = [];
  for (let step = 0; step < 5; step++) {
    await jobs.runDue();
    seen.push(tries);
    clock.advance(FIRST_RETRY_MS);
  }
  assert.deepEqual(seen, [1, 2, 2, 3, 3]);
});

test('a stalled job passes to another process when its lease ends, and only one commits it', async (t) => {
  const { services, clock } = await startWorld(t);
  const [stalled, next] = [createJobs(services), createJobs(services)];
  const steps = new EventEmitter();
  const finished = [];
  stalled.handle('slow', async (_, finish) => {
    steps.emit('begun');
    await once(steps, 'resume');
    finished.push(['stalled', await services.transact(finish)]);
  });
  next.handle('slow', async (_, finish) =>
    finished.push(['next', await services.transact(finish)]),
  );
  await next.add(services.db, 'slow', {});

  const lane = stalled.runDue();
  await once(steps, 'begun');
  await next.runDue();
  assert.deepEqual(finished, []);
  clock.advance(LEASE_MS);
  await next.runDue();
  steps.emit('resume');
  await lane;
  assert.deepEqual(finished, [
    ['next', true],
    ['stalled', false],
  ]);
});
