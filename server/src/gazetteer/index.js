import Database from 'better-sqlite3';
import { causeOf } from '../causeOf.js';
import { defaultCacheDir, ensureGazetteerFile } from './cache.js';
import { createCitySearch } from './citySearch.js';
import { landAround } from './coast.js';
import { countryName } from './qualifiers.js';
import { createReverseLookup } from './reverse.js';

const BASEMAP = { radiusKm: 120, centreKm: 30, townsEach: 200 };

/** The world's cities, time zones and coasts: read-only, and shared by every data folder. */
export async function openGazetteer({ onProgress, cacheDir = defaultCacheDir() } = {}) {
  const file = await ensureGazetteerFile({ cacheDir, onProgress }).catch((error) => {
    const advice = 'Set XDG_CACHE_HOME to a writable folder.';
    throw new Error(`Could not index the cities in ${cacheDir}: ${causeOf(error)}. ${advice}`);
  });
  const db = new Database(file, { readonly: true, fileMustExist: true });

  const cityOfTown = db.prepare(`
    SELECT city.id, city.name, city.region, city.countryCode, city.lat, city.lng, city.timeZone
    FROM towns AS town JOIN towns AS city ON city.id = town.cityId WHERE town.id = ?`);
  function cityById(id) {
    const city = cityOfTown.get(id);
    return city && { ...city, country: countryName(city.countryCode) };
  }
  const searchCityIds = createCitySearch(db);
  const { townAt, timeZoneAt, largestTowns } = createReverseLookup(db);

  function basemap(point) {
    // The centre gets its own share, or distant cities would crowd out a village's neighbours.
    const towns = [BASEMAP.radiusKm, BASEMAP.centreKm].flatMap((radiusKm) =>
      largestTowns(point, radiusKm, BASEMAP.townsEach),
    );
    const distinct = [...new Map(towns.map((town) => [town.id, town])).values()];
    return {
      land: landAround(point, BASEMAP.radiusKm),
      towns: distinct.map(({ name, lat, lng, population }) => ({ name, lat, lng, population })),
    };
  }

  return {
    cityById,
    searchCities: (text, near) => searchCityIds(text, near).map(cityById),
    cityAt: (point) => cityById(townAt(point).id),
    timeZoneAt,
    basemap,
    close: () => db.close(),
  };
}
