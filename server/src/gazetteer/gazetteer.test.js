import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { openGazetteer } from './index.js';

const cases = JSON.parse(readFileSync(new URL('cases.json', import.meta.url), 'utf8'));
const gazetteer = await openGazetteer();
after(() => gazetteer.close());

function first(text, near) {
  const [city] = gazetteer.searchCities(text, near);
  return city && `${city.name}, ${city.region}`;
}

test('every trial query puts its city first', () => {
  for (const { q, geonameId } of cases.search) {
    assert.equal(gazetteer.searchCities(q)[0]?.id, geonameId, q);
  }
});

test('at least 48 of the 50 trial points give their city', () => {
  const misses = cases.reverse.filter((point) => {
    const { name, countryCode } = gazetteer.cityAt(point);
    return !point.accept.includes(name) || countryCode !== point.country;
  });
  assert.ok(misses.length <= 2, misses.map(({ label }) => label).join('; '));
});

test('accents, case and punctuation make no difference', () => {
  for (const spellings of [
    ['São Paulo', 'sao paulo', 'SAO-PAULO', 'Sa\u0303o Paulo'],
    ['Łódź', 'lodz'],
    ['Gießen', 'giessen'],
    ["St. John's", 'saint johns', 'St John’s'],
  ]) {
    assert.ok(first(spellings[0]));
    for (const spelling of spellings) assert.equal(first(spelling), first(spellings[0]), spelling);
  }
});

test('a region or country after the name chooses among namesakes', () => {
  assert.equal(first('Paris, TX'), 'Paris, Texas');
  assert.equal(first('Portland Maine USA'), 'Portland, Maine');
  assert.equal(first('London, ON'), 'London, Ontario');
  assert.equal(first('Victoria BC'), 'Victoria, British Columbia');
  assert.equal(gazetteer.searchCities('Córdoba España')[0].countryCode, 'ES');
  assert.equal(first('São Paulo SP'), 'São Paulo, São Paulo');
  assert.equal(first('München, Bayern'), 'Munich, Bavaria');
  assert.equal(first('Portlnd, Maine'), 'Portland, Maine');
});

test('a nearby namesake comes first', () => {
  assert.equal(first('Portland', { lat: 43.7, lng: -70.3 }), 'Portland, Maine');
});

test('an unfinished name or one typo still finds the city', () => {
  for (const text of ['Berl', 'Berln', 'Brelin', 'Verlin', 'Берлн']) {
    assert.equal(gazetteer.searchCities(text)[0].name, 'Berlin', text);
  }
});

test('text that names no place finds nothing', () => {
  for (const text of ['', ' ', '%', '"', '♞', 'qqqqzzzzxxxx', 'constructor x']) {
    assert.deepEqual(gazetteer.searchCities(text), [], text);
  }
});

test('a district resolves to its city', () => {
  const brooklyn = 5110302;
  assert.equal(gazetteer.cityById(brooklyn).name, 'New York City');
  assert.equal(gazetteer.searchCities('Brooklyn')[0].name, 'New York City');
  assert.equal(gazetteer.cityAt({ lat: 14.5828, lng: 120.979 }).name, 'Manila');
  assert.equal(gazetteer.cityById(1), undefined);
});

test('a city that touches a larger one stays a city of its own', () => {
  for (const [name, lat, lng] of [
    ['Berkeley', 37.872, -122.273],
    ['Guarulhos', -23.463, -46.533],
    ['Ramat Gan', 32.082, 34.811],
  ]) {
    const [city] = gazetteer.searchCities(name);
    assert.equal(city.name, name);
    assert.equal(gazetteer.cityById(city.id).name, name);
    assert.equal(gazetteer.cityAt({ lat, lng }).name, name);
  }
});

test('a small town beside a city can be chosen, and the city is offered next', () => {
  const [town, city] = gazetteer.searchCities('Beverly Hills');
  assert.deepEqual([town.name, city.name], ['Beverly Hills', 'Los Angeles']);
});

test('boroughs that the data lists as towns still belong to their city', () => {
  assert.equal(first('Islington'), 'London, England');
  assert.equal(gazetteer.searchCities('Mokotów')[0].name, 'Warsaw');
  assert.equal(gazetteer.searchCities('Üsküdar')[0].name, 'Istanbul');
});

test('the poles, the date line and mid-ocean have a city, a zone and a map', () => {
  for (const [lat, lng] of [
    [90, 0],
    [-90, 0],
    [0, 180],
    [0, -180],
    [-48.9, -123.4],
  ]) {
    assert.ok(gazetteer.cityAt({ lat, lng }).id);
    assert.ok(new Intl.DateTimeFormat('en', { timeZone: gazetteer.timeZoneAt({ lat, lng }) }));
    assert.equal(gazetteer.basemap({ lat, lng }).land.type, 'MultiPolygon');
  }
});

test('a pin takes the zone on its own side of a border', () => {
  assert.equal(gazetteer.timeZoneAt({ lat: 40.129, lng: 124.394 }), 'Asia/Shanghai');
  assert.equal(gazetteer.timeZoneAt({ lat: 40.1, lng: 124.4 }), 'Asia/Pyongyang');
});

test('the map of an inland city is solid land with its towns and districts', () => {
  const { land, towns } = gazetteer.basemap({ lat: 48.137, lng: 11.575 });
  assert.equal(land.coordinates.length, 1);
  assert.equal(towns[0].name, 'Munich');
  assert.ok(towns.some(({ name }) => name === 'Dachau'));
});

test('the map runs on across the date line, and open sea has no land', () => {
  const { coordinates } = gazetteer.basemap({ lat: -16.8, lng: 179.9 }).land;
  const longitudes = coordinates.flat(2).map(([lng]) => lng);
  assert.ok(longitudes.every((lng) => Math.abs(lng - 179.9) < 2));
  assert.ok(longitudes.some((lng) => lng > 180));
  assert.deepEqual(gazetteer.basemap({ lat: -16.8, lng: -20 }).land.coordinates, []);
});
