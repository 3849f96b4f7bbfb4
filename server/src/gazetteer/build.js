import { cellOf } from '@local-chess/domain';
import Database from 'better-sqlite3';
import { foldDistricts } from './districts.js';
import { readTowns } from './geonames.js';
import { searchKey } from './searchKey.js';

const MAIN_NAME_BONUS = 10;

// GeoNames gives many villages a population of zero.
const MIN_WEIGHT = 100;

/** Names of at least this weight get an index of their own, which keeps short prefixes quick. */
export const PROMINENT_WEIGHT = 500_000;

const TABLES = `
  CREATE TABLE towns (
    id INTEGER PRIMARY KEY, cityId INTEGER, likelyCityId INTEGER, name TEXT, region TEXT,
    regionCode TEXT, countryCode TEXT, lat REAL, lng REAL, cell INTEGER, timeZone TEXT,
    population INTEGER
  );
  CREATE TABLE names (key TEXT, townId INTEGER, weight INTEGER, PRIMARY KEY (key, townId))
    WITHOUT ROWID;
`;

const INDEXES = `
  CREATE INDEX townsByCell ON towns (cell, lat, lng, population, countryCode);
  CREATE INDEX prominentNames ON names (key, weight) WHERE weight >= ${PROMINENT_WEIGHT};
  CREATE TABLE zones (timeZone TEXT, countryCode TEXT, PRIMARY KEY (timeZone, countryCode));
  INSERT INTO zones SELECT DISTINCT timeZone, countryCode FROM towns;
`;

function weightedNames({ name, asciiName, otherNames, population }) {
  const weight = Math.max(population, MIN_WEIGHT);
  const names = new Map(otherNames.split(',').map((other) => [searchKey(other), weight]));
  for (const main of new Set([name, asciiName])) {
    names.set(searchKey(main), weight * MAIN_NAME_BONUS);
  }
  names.delete('');
  return names;
}

/** Writes the gazetteer to a new SQLite file. */
export async function buildGazetteer(file) {
  const towns = await readTowns();
  const { cityOf, likelyCityOf } = foldDistricts(towns);

  const db = new Database(file);
  try {
    // No journal is needed, since the file gets its real name only once it is whole.
    db.pragma('journal_mode = MEMORY');
    db.pragma('cache_size = -100000');
    db.exec(TABLES);
    const addTown = db.prepare('INSERT INTO towns VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
    const addName = db.prepare('INSERT INTO names VALUES (?, ?, ?)');
    db.transaction(() => {
      for (const town of towns) {
        const { id, name, region, adminCodes, countryCode, lat, lng, timeZone, population } = town;
        const whereabouts = [region, adminCodes[0], countryCode, lat, lng, cellOf(town), timeZone];
        addTown.run(id, cityOf(town).id, likelyCityOf(town).id, name, ...whereabouts, population);
        for (const [key, weight] of weightedNames(town)) addName.run(key, id, weight);
      }
      db.exec(INDEXES);
    })();
  } finally {
    db.close();
  }
}
