import { LENGTHS, lat, line, lng } from '@local-chess/domain';
import { z } from 'zod';
import { chunks } from '../../db/batched.js';
import { insertPlaces, saveCredit } from './queries.js';
import { venueId } from './starterVenues.js';

const STEP = 1000;
const nameRule = line(LENGTHS.placeName);
const addressRule = line(LENGTHS.address);

function checkCredit({ credit, creditUrl }) {
  if (credit === undefined && creditUrl === undefined) return null;
  const text = line(LENGTHS.credit).safeParse(credit);
  if (!text.success)
    throw new Error(`Give --credit a line of at most ${LENGTHS.credit.max} characters.`);
  if (
    !z
      .url({ protocol: /^https?$/ })
      .optional()
      .safeParse(creditUrl).success
  )
    throw new Error('Give --credit-url an address that starts with https:// or http://.');
  return { credit: text.data, url: creditUrl ?? null };
}

/** A row's venue, or its fault. */
function check(row) {
  if (row.fault) return row;
  const [name, address] = [nameRule.safeParse(row.name), addressRule.safeParse(row.address ?? '')];
  if (!String(row.name ?? '').trim()) return { fault: 'no name' };
  if (!name.success) return { fault: 'name too long or unreadable' };
  if (!address.success) return { fault: 'address too long or unreadable' };
  // Geocoders write 0, 0 for an address that they could not find.
  if (!Number.isFinite(row.lat + row.lng) || (row.lat === 0 && row.lng === 0)) {
    return { fault: 'no position in decimal degrees' };
  }
  if (!lat.safeParse(row.lat).success || !lng.safeParse(row.lng).success) {
    return { fault: 'position out of range' };
  }
  return { venue: { name: name.data, address: address.data, lat: row.lat, lng: row.lng } };
}

/**
 * Stores the good rows in one transaction, as venues that search offers to everyone. `skipped`
 * maps each fault to the rows that have it. `source` is `{credit, creditUrl}`, for the app's data credits.
 */
export async function importVenues({ transact, gazetteer, clock }, rows, onProgress, source = {}) {
  const credit = checkCredit(source);
  const places = [];
  const skipped = new Map();
  rows.forEach((row, index) => {
    if (index > 0 && index % STEP === 0) onProgress?.(index, rows.length);
    const { venue, fault } = check(row);
    if (fault) {
      if (!skipped.has(fault)) skipped.set(fault, []);
      skipped.get(fault).push(row.where);
      return;
    }
    places.push({
      ...venue,
      id: venueId(venue),
      cityName: gazetteer.cityAt(venue).name,
      timeZone: gazetteer.timeZoneAt(venue),
      source: 'import',
      createdAt: clock.now(),
    });
  });

  const added = await transact(async (tx) => {
    if (credit && places.length > 0) await saveCredit(tx, credit);
    let count = 0;
    for (const some of chunks(places, STEP)) count += await insertPlaces(tx, some);
    return count;
  });
  return { added, known: places.length - added, skipped };
}
