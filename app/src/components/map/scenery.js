import { RADIUS_KM } from '@local-chess/domain';
import { mapWords } from '../../constants/mapWords';
import { KM_PER_DEGREE, travel } from './projection';

const RING_KM = [5, 20, RADIUS_KM];
/** The server clips its land a little beyond this, and the cut must not pass for a coast. */
const CHARTED_KM = 100;
const FAR_KM = 400;
const CITY_POPULATION = 100_000;
const PEOPLE_PER_KM2 = 5000;
const OUTSKIRTS_SCALE = 1.7;

const range = (length) => Array.from({ length }, (_, index) => index);
const circle = (center, km, corners) =>
  range(corners + 1).map((step) => travel(center, km, ((step % corners) / corners) * 2 * Math.PI));

const builtUpKm = ({ population }) =>
  Math.max(0.45, Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI));

const townAreas = (towns, scale) =>
  towns.map((town) => {
    const km = builtUpKm(town) * scale;
    return [circle(town, km, km > 3 ? 96 : 32)];
  });

/** With no streets to go by, squares of a known size show scale and movement. */
function gridLines({ lat, lng }, km) {
  const steps = Math.round(CHARTED_KM / km);
  const north = km / KM_PER_DEGREE;
  const east = north / Math.max(0.05, Math.cos((lat * Math.PI) / 180));
  const corner = (x, y) => [lng + x * east, Math.max(-85, Math.min(85, lat + y * north))];
  return range(2 * steps + 1).flatMap((index) => [
    [corner(index - steps, -steps), corner(index - steps, steps)],
    [corner(-steps, index - steps), corner(steps, index - steps)],
  ]);
}

const townLabel = ({ name, lat, lng, population }) => ({
  text: name,
  lat,
  lng,
  tone: population >= CITY_POPULATION ? 'cityLabel' : 'label',
  size: population >= 10 * CITY_POPULATION ? 17 : population >= CITY_POPULATION ? 14 : 12,
});

function ringLabel(origin, km) {
  const [lng, lat] = travel(origin, km, 0);
  return { text: mapWords.ring(km), lat, lng, tone: 'ring', size: 12 };
}

/** Water with the land cut out of it, so that it can cover towns that spill past the shore. */
const seaAround = (origin, land) => [
  [circle(origin, FAR_KM, 32), ...land.map(([shore]) => shore)],
  ...land.flatMap(([, ...lakes]) => lakes.map((lake) => [lake])),
];

/** What the map without a token shows: GeoJSON coordinates, and labels in order of rank. */
export function buildScenery({ origin, basemap, withRings }) {
  const towns = [...(basemap?.towns ?? [])].sort((a, b) => b.population - a.population);
  const ringSizes = withRings ? RING_KM : [];
  return {
    origin,
    sea: basemap ? seaAround(origin, basemap.land.coordinates) : [],
    uncharted: [[circle(origin, 2 * FAR_KM, 32), circle(origin, CHARTED_KM, 180)]],
    outskirts: townAreas(towns, OUTSKIRTS_SCALE),
    towns: townAreas(towns, 1),
    coarseGrid: gridLines(origin, 5),
    fineGrid: gridLines(origin, 1),
    rings: ringSizes.map((km) => circle(origin, km, 180)),
    labels: [...ringSizes.map((km) => ringLabel(origin, km)), ...towns.map(townLabel)],
  };
}

export const FINE_GRID_ZOOM = 11;
export const GRID_OPACITY = 0.08;
export const RING_OPACITY = 0.5;
