import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { venueKey } from './ranking.js';

/** The rows of the bundled list, as written. */
export function readStarterRows() {
  const text = readFileSync(new URL('starter-venues.csv', import.meta.url), 'utf8');
  const { data: rows, errors } = Papa.parse(text, {
    header: true,
    delimiter: ',',
    comments: '#',
    skipEmptyLines: true,
    dynamicTyping: { cityId: true, lat: true, lng: true },
  });
  if (errors.length > 0) throw new Error(`starter-venues.csv: ${errors[0].message}`);
  return rows;
}

// A version 8 UUID from the content. Stored places never change, so a corrected row is a new one.
export function venueId({ name, address, lat, lng }) {
  const hex = createHash('sha256')
    .update(JSON.stringify([name, address, lat, lng]))
    .digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** The bundled venues by id. */
export function loadStarterVenues(gazetteer) {
  const venues = readStarterRows().map(({ cityId, chess, ...row }) => {
    const { name: cityName, timeZone } = gazetteer.cityById(cityId);
    const venue = { ...row, id: venueId(row), cityName, timeZone, isChessSpot: chess === 'yes' };
    return [venue.id, { ...venue, searchKey: venueKey(venue) }];
  });
  return new Map(venues);
}
