import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@local-chess/domain';
import fc from 'fast-check';
import { startWorld } from '../../testing/world.js';

const crowd = (world, count) => Promise.all(Array.from({ length: count }, () => world.player()));

test('the last seat goes to exactly one of ten players', async (t) => {
  const [host, first, ...rest] = await crowd(await startWorld(t), 12);
  const { id } = await host.postMeetup({ capacity: 2 });
  await first.post(`/events/${id}/rsvp`);
  const replies = await Promise.all(rest.map((player) => player.post(`/events/${id}/rsvp`)));
  assert.deepEqual(replies.map(({ body }) => body.error?.code ?? 'seated').sort(), [
    ...Array(9).fill('event_full'),
    'seated',
  ]);
  assert.equal((await first.post(`/events/${id}/rsvp`)).body.goingCount, 2);
});

test('a note reaches the host alone, and a removed player cannot rejoin', async (t) => {
  const [host, ann, ben] = await crowd(await startWorld(t), 3);
  const url = `/events/${(await host.postMeetup()).id}`;
  await ann.post(`${url}/rsvp`);
  await ann.patch(`${url}/rsvp`, { note: '20 minutes late', bringsSet: true });
  assert.equal((await host.get(url)).body.attendees[0].note, '20 minutes late');
  const { attendees, boards } = (await ben.get(url)).body;
  assert.deepEqual([attendees[0].note, boards], [null, { sets: 1, clocks: 0 }]);
  await host.delete(`${url}/attendees/${ann.id}`);
  await ann.delete(`${url}/rsvp`);
  assert.equal((await ann.post(`${url}/rsvp`)).status, 403);
});

test('overlapping RSVPs are pointed out, and back-to-back ones are not', async (t) => {
  const [host, ann] = await crowd(await startWorld(t), 2);
  const at = async (time) => (await host.postMeetup({ startLocal: `2027-01-07T${time}` })).id;
  const [mine, clashing, after] = [await at('12:00'), await at('14:00'), await at('15:00')];
  await ann.post(`/events/${mine}/rsvp`);
  assert.deepEqual(
    (await ann.get(`/events/${clashing}`)).body.overlaps.map(({ id }) => id),
    [mine],
  );
  assert.deepEqual((await ann.get(`/events/${after}`)).body.overlaps, []);
});

test('count, attendees and state agree through any run of RSVPs, edits and time', async (t) => {
  const world = await startWorld(t);
  const [host, ...players] = await crowd(world, 5);
  const who = fc.nat({ max: players.length - 1 });
  const step = fc.oneof(
    { weight: 8, arbitrary: fc.tuple(fc.constant('join'), who) },
    { weight: 4, arbitrary: fc.tuple(fc.constant('leave'), who) },
    { weight: 3, arbitrary: fc.tuple(fc.constant('capacity'), fc.integer({ min: 2, max: 4 })) },
    { weight: 2, arbitrary: fc.constant(['wait']) },
    { weight: 1, arbitrary: fc.constant(['cancel']) },
  );

  async function run(steps) {
    world.clock.advance(DAY_MS);
    const url = `/events/${(await host.postMeetup({ capacity: 2 })).id}`;
    const going = new Set();
    const model = { capacity: 2, hoursLeft: 5, isCancelled: false };
    const isOpen = () => !model.isCancelled && model.hoursLeft > 0;
    const actions = {
      async join(index) {
        const { id, post } = players[index];
        if (isOpen() && going.size < model.capacity) going.add(id);
        assert.equal((await post(`${url}/rsvp`)).status, isOpen() && going.has(id) ? 200 : 409);
      },
      async leave(index) {
        if (model.isCancelled || model.hoursLeft > 0) going.delete(players[index].id);
        await players[index].delete(`${url}/rsvp`);
      },
      async capacity(capacity) {
        if (isOpen() && capacity >= going.size) model.capacity = capacity;
        await host.patch(url, { capacity });
      },
      wait() {
        model.hoursLeft -= 2.5;
        world.clock.advance(2.5 * HOUR_MS);
      },
      async cancel() {
        model.isCancelled = true;
        await host.post(`${url}/cancel`);
      },
    };

    for (const [name, value] of steps) {
      await actions[name](value);
      const { state, goingCount, capacity, attendees } = (await host.get(url)).body;
      const whenOpen = going.size === model.capacity ? 'full' : 'live';
      assert.deepEqual(
        [state, goingCount, capacity, new Set(attendees.map(({ id }) => id))],
        [
          model.isCancelled ? 'cancelled' : isOpen() ? whenOpen : 'ended',
          going.size,
          model.capacity,
          going,
        ],
      );
    }
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), run), {
    seed: 3,
    numRuns: 20,
  });
});

test('seats stay true when RSVPs race a lower capacity and cancellations', async (t) => {
  const [host, ...players] = await crowd(await startWorld(t), 9);
  const url = `/events/${(await host.postMeetup()).id}`;
  const replies = await Promise.all([
    ...players.flatMap((player, index) => [
      player.post(`${url}/rsvp`),
      ...(index % 3 ? [] : [player.delete(`${url}/rsvp`)]),
    ]),
    host.patch(url, { capacity: 3 }),
  ]);
  assert.ok(replies.every(({ status }) => status < 500));
  const { goingCount, capacity, attendees } = (await host.get(url)).body;
  assert.equal(attendees.length, goingCount);
  assert.ok(goingCount <= capacity);
});

test('a seat at a hidden event can be given up, by its holder alone', async (t) => {
  const world = await startWorld(t, { MODERATOR_EMAILS: 'player1@example.org' });
  const [moderator, host, ann] = [await world.player(), await world.player(), await world.player()];
  const { id } = await host.postMeetup();
  await ann.post(`/events/${id}/rsvp`);
  await moderator.post(`/moderation/events/${id}/hide`);

  const { body } = await ann.delete(`/events/${id}/rsvp`);
  assert.deepEqual([body.state, body.title, body.goingCount], ['hidden', 'No longer available', 0]);
  assert.equal((await ann.delete(`/events/${id}/rsvp`)).status, 404);
  assert.deepEqual((await ann.get('/me/events')).body.events, []);
});

test('the reply to an RSVP is what a fresh read of the database gives', async (t) => {
  const world = await startWorld(t);
  const [host, ann, ben] = [await world.player(), await world.player(), await world.player()];
  const url = `/events/${(await host.postMeetup({ capacity: 3, hostIsPlaying: true })).id}`;
  for (const player of [ann, ben]) {
    world.clock.advance(1000);
    const { body: reply } = await player.post(`${url}/rsvp`);
    await world.services.transact((tx) => world.services.events.playerChanged(tx, player.id));
    assert.deepEqual({ ...reply, overlaps: [], series: null }, (await player.get(url)).body);
  }
});
