import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { distanceKm, newPlace } from '@local-chess/domain';
import { openGazetteer } from '../../gazetteer/index.js';
import { loadStarterVenues, readStarterRows } from './starterVenues.js';

const gazetteer = await openGazetteer();
after(() => gazetteer.close());
const rows = readStarterRows();

test('the list has 300 venues in 100 cities, on every inhabited continent', () => {
  const cities = [...new Set(rows.map(({ cityId }) => cityId))].map(gazetteer.cityById);
  assert.ok(rows.length >= 300 && cities.length >= 100);
  for (const code of ['KE', 'JP', 'DE', 'US', 'BR', 'AU']) {
    assert.ok(
      cities.some(({ countryCode }) => countryCode === code),
      code,
    );
  }
});

test('each venue lies in its city, or within 10 km of the centre, and on its clock', () => {
  for (const row of rows) {
    const city = gazetteer.cityById(row.cityId);
    assert.equal(city?.id, row.cityId, row.name);
    const allowedKm = gazetteer.cityAt(row).id === city.id ? 20 : 10;
    assert.ok(distanceKm(row, city) <= allowedKm, `${row.name} is far from ${city.name}`);
    assert.equal(gazetteer.timeZoneAt(row), city.timeZone, row.name);
  }
});

test('each venue has an id of its own and passes the rules for a place', () => {
  const venues = loadStarterVenues(gazetteer);
  assert.equal(venues.size, rows.length);
  for (const { id, name, address, lat, lng } of venues.values()) {
    newPlace.parse({ id });
    newPlace.parse({ name, address, lat, lng });
  }
});
