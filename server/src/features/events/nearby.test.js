import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EARTH_RADIUS_KM, HOUR_MS } from '@local-chess/domain';
import fc from 'fast-check';
import { BERLIN_CAFE, startWorld } from '../../testing/world.js';

const NEAR = `/events?lat=${BERLIN_CAFE.lat}&lng=${BERLIN_CAFE.lng}`;
const kmNorth = (km) => ({ ...BERLIN_CAFE, lat: BERLIN_CAFE.lat + km / 111.195 });
const titles = ({ body }) => body.events.map(({ title }) => title);

function haversine(a, b) {
  const [aLat, bLat, across] = [a.lat, b.lat, b.lng - a.lng].map(
    (angle) => (angle * Math.PI) / 180,
  );
  const h =
    Math.sin((bLat - aLat) / 2) ** 2 + Math.cos(aLat) * Math.cos(bLat) * Math.sin(across / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.atan2(Math.sqrt(h), Math.sqrt(1 - h));
}

test('the radius query equals brute-force haversine, date line and poles included', async (t) => {
  const world = await startWorld(t);
  const around = (lat, lng, latSpread, lngSpread) =>
    fc
      .tuple(
        fc.noBias(fc.integer({ min: -1000, max: 1000 })),
        fc.noBias(fc.integer({ min: -1000, max: 1000 })),
      )
      .map(([y, x]) => ({
        lat: Math.max(-90, Math.min(90, lat + (y / 1000) * latSpread)),
        lng: ((lng + (x / 1000) * lngSpread + 540) % 360) - 180,
      }));
  const point = fc.oneof(
    around(52, 13, 0.7, 1),
    around(-17, 180, 0.7, 0.7),
    around(89.6, 0, 0.5, 180),
    around(-89.6, 0, 0.5, 180),
    around(0, 0, 0.7, 0.7),
  );

  const posted = [];
  let host;
  for (const spot of fc.sample(point, { seed: 7, numRuns: 120 })) {
    if (posted.length % 30 === 0) host = await world.player();
    posted.push({ ...spot, id: (await host.postMeetup({ place: { name: 'Spot', ...spot } })).id });
  }

  let matches = 0;
  await fc.assert(
    fc.asyncProperty(point, fc.constantFrom(20, 50), async (centre, radius) => {
      const expected = posted
        .filter((spot) => haversine(centre, spot) <= radius)
        .map(({ id }) => id)
        .sort();
      const query = new URLSearchParams({ ...centre, radius });
      const found = [];
      for (let cursor = ''; cursor !== null;) {
        const { body } = await host.get(`/events?${query}&limit=4&cursor=${cursor}`);
        found.push(...body.events.map(({ id }) => id));
        cursor = body.nextCursor;
      }
      assert.deepEqual(found, expected);
      assert.deepEqual(
        (await host.get(`/events/pins?${query}`)).body.pins.map(({ id }) => id),
        expected,
      );
      matches += expected.length;
    }),
    { seed: 11, numRuns: 100 },
  );
  assert.ok(matches > 200);
});

test('events come by start time with their distance band, and filters combine', async (t) => {
  const ann = await (await startWorld(t)).player();
  await ann.postMeetup({ title: 'Far', place: kmNorth(60) });
  await ann.postMeetup({
    title: 'Outer',
    place: kmNorth(40),
    startLocal: '2027-01-09T18:00',
    timeControl: 'mixed',
  });
  await ann.postMeetup({
    title: 'Middle',
    place: kmNorth(6),
    startLocal: '2027-01-08T18:00',
    timeControl: 'rapid',
  });
  await ann.postMeetup({ title: 'Close', skillMax: 'intermediate' });
  assert.deepEqual(
    (await ann.get(NEAR)).body.events.map(({ distanceBand }) => distanceBand),
    ['<5', '5-20', '20-50'],
  );
  assert.deepEqual(titles(await ann.get(`${NEAR}&skill=expert`)), ['Middle', 'Outer']);
  assert.deepEqual(titles(await ann.get(`${NEAR}&timeControl=blitz,bullet`)), ['Close', 'Outer']);
  assert.deepEqual(titles(await ann.get(`${NEAR}&until=2027-01-09T00:00:00Z&skill=expert`)), [
    'Middle',
  ]);
  assert.deepEqual(titles(await ann.get(`${NEAR}&type=tournament,session`)), []);
  assert.deepEqual(Object.keys((await ann.get(`${NEAR}&radius=51`)).body.error.fields), ['radius']);
});

test('a running event is listed and takes RSVPs, and ends with the clock', async (t) => {
  const world = await startWorld(t);
  const [ann, ben] = [await world.player(), await world.player()];
  const { id } = await ann.postMeetup();
  world.clock.advance(2 * HOUR_MS + 60_000);
  assert.equal(titles(await ben.get(NEAR)).length, 1);
  assert.equal((await ben.post(`/events/${id}/rsvp`)).status, 200);
  world.clock.advance(3 * HOUR_MS - 60_000);
  assert.deepEqual(titles(await ben.get(NEAR)), []);
  assert.equal((await ann.post(`/events/${id}/rsvp`)).body.error.code, 'event_closed');
  assert.equal((await ben.get('/me/events?list=past')).body.events[0].state, 'ended');
});

test('the list follows a move, a cancellation and a change of name at once', async (t) => {
  const ann = await (await startWorld(t)).player();
  const [moved, cancelled] = [
    await ann.postMeetup(),
    await ann.postMeetup(),
    await ann.postMeetup(),
  ];
  assert.equal(titles(await ann.get(NEAR)).length, 3);
  await ann.patch(`/events/${moved.id}`, { place: kmNorth(200) });
  await ann.post(`/events/${cancelled.id}/cancel`);
  await ann.patch('/me', { displayName: 'Renamed' });
  assert.deepEqual(
    (await ann.get(NEAR)).body.events.map(({ host }) => host.displayName),
    ['Renamed'],
  );
});
