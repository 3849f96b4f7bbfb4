import { distanceKm } from '@local-chess/domain';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

// Only a city of this size absorbs a neighbour that GeoNames does not mark as a district.
const LARGE_CITY = 100_000;

// GeoNames lists the boroughs of these as towns, just as it does the separate cities around São
// Paulo or Los Angeles. The list is model-compiled.
const CITIES_OF_BOROUGHS = new Set(
  Object.values({
    Abidjan: 2293538,
    Ankara: 323786,
    Bangkok: 1609350,
    Beijing: 1816670,
    Delhi: 1273294,
    Havana: 3553478,
    'Hong Kong': 1819729,
    Istanbul: 745044,
    İzmir: 311046,
    Kinshasa: 2314302,
    Lagos: 2332459,
    London: 2643743,
    'Mexico City': 3530597,
    Moscow: 524901,
    'New York City': 5128581,
    Taipei: 1668341,
    Tokyo: 1850147,
    Toronto: 6167865,
  }),
);

const reachKm = ({ population }) => Math.max(2, 10 * Math.cbrt(population / 1e6));

const agreeOnLevels = (parent, town, levels) =>
  parent.adminCodes.slice(0, levels).every((code, level) => {
    const other = town.adminCodes[level];
    return !code || !other || code === other;
  });

/** The third code is a municipality or smaller. In China the second is already the city. */
function sharesMunicipality(parent, town) {
  const level = town.countryCode === 'CN' ? 1 : 2;
  return Boolean(parent.adminCodes[level]) && parent.adminCodes[level] === town.adminCodes[level];
}

// Added to a doubtful parent's remoteness, it lets any certain one win.
const LAST_RESORT = 2;

/** How poor a parent this is for a town in its reach. Infinity rules it out. */
function remotenessOf(parent, town) {
  if (parent.population <= 2 * town.population || parent.countryCode !== town.countryCode) {
    return Infinity;
  }
  const remoteness = distanceKm(town, parent) / reachKm(parent);
  if (agreeOnLevels(parent, town, 4)) return remoteness;
  // Some large cities, such as Manila, carry the lower codes of the district at their centre.
  const isInner = town.isDistrict && parent.population >= LARGE_CITY && remoteness <= 1;
  return isInner && agreeOnLevels(parent, town, 2) ? LAST_RESORT + remoteness : Infinity;
}

function finderFor(towns) {
  const index = new KDBush(towns.length);
  for (const { lng, lat } of towns) index.add(lng, lat);
  index.finish();
  return ({ lng, lat }, km) => around(index, lng, lat, Infinity, km).map((at) => towns[at]);
}

/**
 * Players can message within their city, so Brooklyn and Manhattan have to be the same one.
 * - `cityOf(town)` is the city that a town is part of, or the town itself.
 * - `likelyCityOf(town)` also folds a small town that may be either a neighbourhood or a city of
 *   its own. It is a guess to offer, and the player can still choose the town.
 */
export function foldDistricts(towns) {
  const districtsAround = finderFor(towns.filter((town) => town.isDistrict));
  const settlements = towns.filter((town) => !town.isDistrict);
  const settlementsAround = finderFor(settlements);

  const bestParents = new Map();
  for (const parent of settlements) {
    const reach = reachKm(parent);
    const neighbours = districtsAround(parent, 2 * reach);
    if (parent.population >= LARGE_CITY) neighbours.push(...settlementsAround(parent, reach));
    for (const town of neighbours) {
      const remoteness = remotenessOf(parent, town);
      if (remoteness < (bestParents.get(town)?.remoteness ?? Infinity)) {
        bestParents.set(town, { parent, remoteness });
      }
    }
  }

  const parentOf = (town) => bestParents.get(town)?.parent;
  const liesInBoroughs = (town) =>
    Boolean(town) && (CITIES_OF_BOROUGHS.has(town.id) || liesInBoroughs(parentOf(town)));

  // Anything else may be a separate city that only touches its parent.
  const isPartOfParent = (town) =>
    town.isDistrict || sharesMunicipality(parentOf(town), town) || liesInBoroughs(town);

  const foldWhile = (isFolded) =>
    function rootOf(town) {
      return parentOf(town) && isFolded(town) ? rootOf(parentOf(town)) : town;
    };
  return {
    cityOf: foldWhile(isPartOfParent),
    likelyCityOf: foldWhile((town) => isPartOfParent(town) || town.population < LARGE_CITY),
  };
}
