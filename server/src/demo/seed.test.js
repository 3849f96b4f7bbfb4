import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from '../testing/world.js';
import { seedDemo } from './seed.js';

test('the sample city has dozens of coming meetups, each marked as sample, even near midnight', async (t) => {
  const world = await startWorld(t, { now: '2027-03-27T22:55Z' });
  await seedDemo(world.services);
  const { events } = (await (await world.player()).get('/events?lat=52.52&lng=13.41&type=meetup'))
    .body;
  assert.equal(events.length, 36);
  assert.ok(
    events.every(
      ({ title, host }) => `${title}${host.displayName}`.match(/\(sample\)/g).length === 2,
    ),
  );
});
