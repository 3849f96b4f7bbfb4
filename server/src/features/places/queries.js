import { cellOf, cellsAround, RADIUS_KM } from '@local-chess/domain';
import { sql } from 'kysely';
import { containsText, narrowedTo } from '../../db/textSearch.js';
import { venueKey } from './ranking.js';

const PLACE_COLUMNS = ['id', 'name', 'address', 'lat', 'lng', 'cityName', 'timeZone'];
const MAX_CANDIDATES = 500;
// With no position, shared pins are sought among this many of the newest that match.
const MAX_PINS_WORLDWIDE = 1000;
const MIN_KM_PER_DEGREE = 111;

/** Only the fields of a Place, so that a pin's author never travels with it. */
export const toPlace = (row) =>
  Object.fromEntries(PLACE_COLUMNS.map((column) => [column, row[column]]));

// A deleted account leaves its pins with no author.
const isStanding = (eb, table) =>
  eb.and([eb(`${table}.authorId`, 'is not', null), eb(`${table}.isWithdrawn`, '=', 0)]);

// A pin may be a home, so it is public only while a second host's own pin marks the same spot.
const isShared = (eb) =>
  eb.and([
    isStanding(eb, 'places'),
    eb.exists(
      eb
        .selectFrom('places as other')
        .select('other.id')
        .whereRef('other.spotId', '=', 'places.spotId')
        .whereRef('other.authorId', '<>', 'places.authorId')
        .where((inner) => isStanding(inner, 'other')),
    ),
  ]);

const isUsableBy = (userId) => (eb) =>
  eb.or([eb('source', '<>', 'pin'), eb('authorId', '=', userId), isShared(eb)]);

const isAround = (point, radiusKm) => (eb) =>
  eb.and([
    eb('cell', 'in', cellsAround(point, radiusKm)),
    eb('lat', '>=', point.lat - radiusKm / MIN_KM_PER_DEGREE),
    eb('lat', '<=', point.lat + radiusKm / MIN_KM_PER_DEGREE),
  ]);

const standingPins = (places) =>
  places
    .select([...PLACE_COLUMNS, 'searchKey', 'authorId', 'spotId'])
    .where((eb) => isStanding(eb, 'places'));

export const findUsablePlace = (db, userId, id) =>
  db
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('id', '=', id)
    .where(isUsableBy(userId))
    .executeTakeFirst();

const roughDistanceFrom = ({ lat, lng }) =>
  sql`abs(lat - ${lat}) + abs(lng - ${lng}) * ${Math.cos((lat * Math.PI) / 180)}`;

/**
 * The pins that search may show a player, and the imported venues, that hold all `words`: the newest
 * pins, and the nearest venues or else those with the shortest names. `anyFew` takes that many of
 * each as they come, which spares reading every match.
 */
export async function findVenues(db, userId, { words, near, anyFew }) {
  const matches = db
    .selectFrom(near ? 'places' : await narrowedTo(db, 'places', words))
    .where((eb) => eb.and(words.map((word) => containsText('searchKey', word))))
    .$if(Boolean(near), (query) => query.where(isAround(near, RADIUS_KM)));
  const first = (query, ...order) =>
    (anyFew ? query.limit(anyFew) : query.orderBy(...order).limit(MAX_CANDIDATES)).execute();
  const newestPins = matches
    .selectAll()
    .where('source', '=', sql.lit('pin'))
    .orderBy('createdAt', 'desc')
    .limit(MAX_PINS_WORLDWIDE);
  const othersPins = standingPins(near ? matches : db.selectFrom(newestPins.as('places')))
    .where('authorId', '<>', userId)
    .where(isShared);
  return [
    ...(await first(standingPins(matches).where('authorId', '=', userId), 'createdAt', 'desc')),
    ...(await first(othersPins, 'createdAt', 'desc')),
    ...(await first(
      matches.select(PLACE_COLUMNS).where('source', '=', sql.lit('import')),
      near ? roughDistanceFrom(near) : sql`length(name)`,
    )),
  ];
}

export const findPinsAround = (db, point, radiusKm) =>
  standingPins(db.selectFrom('places'))
    .where(isAround(point, radiusKm))
    .orderBy('createdAt')
    .execute();

/** Two hosts may be first to use a bundled venue at once, so an existing id is left alone. */
export async function insertPlaces(db, places) {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('places')
    .values(places.map((place) => ({ ...place, cell: cellOf(place), searchKey: venueKey(place) })))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirst();
  return Number(numInsertedOrUpdatedRows);
}

export const insertPlace = (db, place) => insertPlaces(db, [place]);

export const withdrawPin = (db, id) =>
  db
    .updateTable('places')
    .set({ isWithdrawn: 1 })
    .where('id', '=', id)
    .where('source', '=', 'pin')
    .execute();

/** Blanks a pin and blurs its position, unless a club, a host or a coming event still stands on it. */
export async function forgetPin(db, id, now) {
  const uses = (table) => db.selectFrom(table).select(`${table}.id`).where('placeId', '=', id);
  const liveEvents = uses('events').where((eb) =>
    eb.or([eb('hostId', 'is not', null), eb('endAt', '>', now)]),
  );
  const pin = await db
    .selectFrom('places')
    .select(['lat', 'lng', 'cityName'])
    .where((eb) => eb.and({ id, source: 'pin' }))
    .where(({ and, exists, not }) => and([not(exists(uses('clubs'))), not(exists(liveEvents))]))
    .executeTakeFirst();
  if (!pin) return;
  const blurred = { lat: Math.round(pin.lat * 10) / 10, lng: Math.round(pin.lng * 10) / 10 };
  const blank = { name: pin.cityName, address: '', searchKey: '', isWithdrawn: 1 };
  await db
    .updateTable('places')
    .set({ ...blurred, ...blank })
    .where('id', '=', id)
    .execute();
}

export const pinsOf = (db, authorId) =>
  db.selectFrom('places').select('id').where('authorId', '=', authorId).execute();

export const saveCredit = (db, row) =>
  db
    .insertInto('venueCredits')
    .values(row)
    .onConflict((conflict) => conflict.column('credit').doUpdateSet(row))
    .execute();

export const allCredits = (db) =>
  db.selectFrom('venueCredits').selectAll().orderBy('credit').execute();
