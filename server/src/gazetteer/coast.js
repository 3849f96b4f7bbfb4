import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { EARTH_RADIUS_KM } from '@local-chess/domain';
import { bboxClip } from '@turf/bbox-clip';
import { feature } from 'topojson-client';

const LAND_FILE = createRequire(import.meta.url).resolve('world-atlas/land-10m.json');

/** The longitude that is the same meridian as `lng`, and within half a turn of `reference`. */
const beside = (lng, reference) => lng + 360 * Math.round((reference - lng) / 360);

// The atlas is spherical: a ring jumps from 180 to -180, which a flat clip would draw as a
// line around the world.
function unwrap(ring, reference = ring[0][0]) {
  let previous = reference;
  const points = ring.map(([lng, lat]) => {
    previous = beside(lng, previous);
    return [previous, lat];
  });
  const [start, end] = [points[0], points.at(-1)];
  const circlesPole = Math.abs(start[0] - end[0]) > 180;
  return circlesPole ? [...points, [end[0], -90], [start[0], -90], start] : points;
}

function boundsOf(ring) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of ring) {
    [west, east] = [Math.min(west, lng), Math.max(east, lng)];
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
  }
  return [west, south, east, north];
}

function readLandmasses() {
  const topology = JSON.parse(readFileSync(LAND_FILE, 'utf8'));
  return feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) => geometry.coordinates)
    .map(([outline, ...holes]) => {
      const shore = unwrap(outline);
      const bounds = boundsOf(shore);
      const middle = (bounds[0] + bounds[2]) / 2;
      return { bounds, rings: [shore, ...holes.map((hole) => unwrap(hole, middle))] };
    });
}

const overlap = (a, b) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
const round = (degrees) => Math.round(degrees * 1e4) / 1e4;

let landmasses;

/** The land in a square around a point. Near the date line, longitudes run on past 180. */
export function landAround({ lat, lng }, radiusKm) {
  landmasses ??= readLandmasses();
  const height = (radiusKm / EARTH_RADIUS_KM) * (180 / Math.PI);
  const width = Math.min(45, height / Math.cos((lat * Math.PI) / 180));
  const [south, north] = [Math.max(-90, lat - height), Math.min(90, lat + height)];

  const coordinates = [-360, 0, 360].flatMap((turn) => {
    const box = [lng - width + turn, south, lng + width + turn, north];
    return landmasses
      .filter(({ bounds }) => overlap(bounds, box))
      .map(({ rings }) => bboxClip({ type: 'Polygon', coordinates: rings }, box).geometry)
      .map((clipped) =>
        clipped.coordinates.map((ring) => ring.map(([x, y]) => [round(x - turn), round(y)])),
      )
      .filter((rings) => rings.length > 0);
  });
  return { type: 'MultiPolygon', coordinates };
}
