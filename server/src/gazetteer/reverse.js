import { cellsAround, distanceKm, EARTH_RADIUS_KM } from '@local-chess/domain';
import { isNautical, zonesAt } from './timeZones.js';

// The first nearly always finds a town, and the last reaches one from anywhere on Earth. The
// steps are small, since one long leap from mid-ocean would read a whole continent.
const SEARCH_RADII_KM = [50, 150, 300, 500, 750, 1000, 1300, 1600, 2000, 2500, 3000, 4000, 5000];
const MIN_POPULATION = 1000;

// A pier or a pin just off a simplified coastline keeps the clock of the town beside it.
const OFFSHORE_KM = 50;

const KM_PER_DEGREE = (Math.PI * EARTH_RADIUS_KM) / 180;

/** Look-ups that start from a position. */
export function createReverseLookup(db) {
  const inCells = db.prepare(`
    SELECT towns.id, lat, lng, population, countryCode
    FROM json_each(?) CROSS JOIN towns ON cell = value AND lat BETWEEN ? AND ?`);
  const byId = db.prepare('SELECT * FROM towns WHERE id = ?');
  const countriesUsing = db.prepare('SELECT countryCode FROM zones WHERE timeZone = ?').pluck();

  function townsAround(point, radiusKm) {
    const span = radiusKm / KM_PER_DEGREE;
    return inCells
      .all(JSON.stringify(cellsAround(point, radiusKm)), point.lat - span, point.lat + span)
      .filter((town) => distanceKm(town, point) <= radiusKm);
  }

  function nearestTowns(point) {
    for (const radiusKm of SEARCH_RADII_KM) {
      const towns = townsAround(point, radiusKm);
      if (towns.length > 0) return towns;
    }
    throw new Error('The gazetteer has no town near this position.');
  }

  // The nearest centre is often a suburb's, so a larger town pulls from further away.
  function strongestPull(point) {
    const towns = nearestTowns(point);
    // Zone borders follow national ones, which keeps Detroit and Windsor apart.
    const countries = zonesAt(point).flatMap((zone) => countriesUsing.all(zone));
    const domestic = towns.filter((town) => countries.includes(town.countryCode));
    const remoteness = (town) =>
      distanceKm(town, point) / Math.cbrt(Math.max(town.population, MIN_POPULATION));
    const best = (domestic.length > 0 ? domestic : towns).reduce((closest, town) =>
      remoteness(town) < remoteness(closest) ? town : closest,
    );
    return byId.get(best.id);
  }

  const townAt = (point) => byId.get(strongestPull(point).likelyCityId);

  function timeZoneAt(point) {
    const zones = zonesAt(point);
    if (zones.length === 1 && !isNautical(zones[0])) return zones[0];
    const town = strongestPull(point);
    const isOffshore = isNautical(zones[0]) && distanceKm(town, point) <= OFFSHORE_KM;
    return isOffshore || zones.includes(town.timeZone) ? town.timeZone : zones[0];
  }

  const largestTowns = (point, radiusKm, count) =>
    townsAround(point, radiusKm)
      .sort((a, b) => b.population - a.population)
      .slice(0, count)
      .map(({ id }) => byId.get(id));

  return { townAt, timeZoneAt, largestTowns };
}
