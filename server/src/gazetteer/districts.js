import { distanceKm } from '@local-chess/domain';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

// Only a city of this size absorbs a neighbour that GeoNames does not mark as a district.
const LARGE_CITY = 100_000;

const reachKm = ({ population }) => Math.max(2, 10 * Math.cbrt(population / 1e6));

const agreeOnLevels = (parent, town, levels) =>
  parent.adminCodes.slice(0, levels).every((code, level) => {
    const other = town.adminCodes[level];
    return !code || !other || code === other;
  });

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
 * Returns a function from a town to the city that it is part of, or to itself. Players can
 * message within their city, so Brooklyn and Manhattan have to be the same one.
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

  return function cityOf(town) {
    return bestParents.has(town) ? cityOf(bestParents.get(town).parent) : town;
  };
}
