import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cellOf, cellsAround, coarsePosition, distanceBand, distanceKm } from './geo.js';
import { RADIUS_KM } from './limits.js';

const RUNS = { seed: 64, numRuns: 5000 };

const between = (min, max) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((steps) => steps / 1e4);
const anywhere = fc.record({
  lat: fc.oneof(between(-90, 90), between(89, 90), between(-90, -89)),
  lng: fc.oneof(between(-180, 180), between(179, 180), between(-180, -179)),
});

test('distances match known ones, across the date line too', () => {
  const berlin = { lat: 52.52, lng: 13.405 };
  assert.equal(Math.round(distanceKm(berlin, { lat: 48.8566, lng: 2.3522 })), 877);
  assert.equal(Math.round(distanceKm({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 })), 22);
  assert.equal(distanceKm(berlin, berlin), 0);
});

test('the cells around a centre hold every point within the radius, each cell once', () => {
  let inside = 0;
  const eastward = fc.oneof(between(-1, 1), between(-180, 180));
  fc.assert(
    fc.property(anywhere, between(-0.5, 0.5), eastward, (centre, north, east) => {
      const point = {
        lat: Math.max(-90, Math.min(90, centre.lat + north)),
        lng: ((centre.lng + east + 540) % 360) - 180,
      };
      const cells = cellsAround(centre, RADIUS_KM);
      assert.equal(new Set(cells).size, cells.length);
      if (distanceKm(centre, point) > RADIUS_KM) return;
      inside++;
      assert.ok(cells.includes(cellOf(point)));
    }),
    RUNS,
  );
  assert.ok(inside > 1000, 'too few points fell inside to prove anything');
});

test('a city needs only a handful of cells', () => {
  assert.ok(cellsAround({ lat: 52.52, lng: 13.405 }, RADIUS_KM).length <= 6);
});

test('longitude 180 and -180 share a cell', () => {
  assert.equal(cellOf({ lat: 10, lng: 180 }), cellOf({ lat: 10, lng: -180 }));
});

test('5 km and 20 km belong to the farther band', () => {
  const bands = [0, 4.99, 5, 19.99, 20, 50].map(distanceBand);
  assert.deepEqual(bands, ['<5', '<5', '5-20', '5-20', '20-50', '20-50']);
});

test('a coarse position has two decimals and stays within a kilometre', () => {
  fc.assert(
    fc.property(anywhere, (exact) => {
      const coarse = coarsePosition(exact);
      assert.match(`${coarse.lat} ${coarse.lng}`, /^-?\d+(\.\d\d?)? -?\d+(\.\d\d?)?$/);
      assert.ok(distanceKm(exact, coarse) < 1);
    }),
    RUNS,
  );
});
