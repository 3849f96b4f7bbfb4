import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { startWorld } from '../../testing/world.js';
import { importVenues } from './importing.js';
import { readVenueFile } from './venueFile.js';

const CAFE = { name: 'Café Läufer', address: 'Teststraße 1', lat: 52.5, lng: 13.25 };
const CSV = 'name,address,lat,lng\nCafé Läufer,Teststraße 1,52.5,13.25\n';

const read = (text) => readVenueFile(Buffer.from(text));
const venuesOf = (rows) => rows.map(({ name, address, lat, lng }) => ({ name, address, lat, lng }));
const search = async (player, q) =>
  (await player.get(`/places/search?kind=venue&lat=52.5&lng=13.25&q=${q}`)).body.results;

test('a table reads the same however a spreadsheet saved it', () => {
  const german =
    'Orte\r\n\r\nLongitude;Latitude; Name ;Address\r\n13,25;52,5;Café Läufer;Teststraße 1';
  for (const rows of [
    read(CSV),
    read(`\ufeff${german}\r\n;;;\r\n`),
    readVenueFile(Buffer.from(`\ufeff${CSV.replaceAll(',', '\t')}`, 'utf16le')),
    readVenueFile(Buffer.from(CSV, 'latin1'), 'windows-1252'),
  ]) {
    assert.deepEqual(venuesOf(rows), [CAFE]);
  }
  const [{ lat, lng }] = read('name,lat,lng\nA,５０.９° N,4.14°W');
  assert.deepEqual([lat, lng], [50.9, -4.14]);
  const curly = Buffer.from('name,lat,lng\nJo\x92s,1,1', 'latin1');
  assert.equal(readVenueFile(curly, 'windows-1252')[0].name, 'Jo’s');
});

test('a GeoJSON outline becomes its centre, with an address from OpenStreetMap tags', () => {
  const properties = { name: CAFE.name, 'addr:street': 'Teststraße', 'addr:housenumber': '1' };
  const coordinates = JSON.parse('[[[13, 52], [13.5, 52], ["13.5", "53"], [13, 52]]]');
  const features = [{ properties, geometry: { type: 'Polygon', coordinates } }];
  assert.deepEqual(venuesOf(read(JSON.stringify({ features }))), [CAFE]);
});

test('a file that cannot be trusted is refused whole', () => {
  assert.throws(() => read('name,town\nA,B'), /headings name, lat and lng/);
  assert.throws(() => read(`${CSV}"Open,,1,1\nB,,2,2`), /^Error: Row 3/);
  assert.throws(() => read('{"name": "A"}'), /no GeoJSON features/);
  assert.throws(() => readVenueFile(Buffer.from(CSV, 'latin1')), /--encoding/);
});

test('imported venues are offered to everyone, once, and bad rows are counted', async (t) => {
  const world = await startWorld(t);
  const rows = read(`${CSV},,1,1\nA,,,1\nB,,0,0\nC,,91,1\nD,,52,5,13,2`);
  const { added, skipped } = await importVenues(world.services, rows);
  assert.equal(added, 1);
  assert.deepEqual(Object.fromEntries(skipped), {
    'no name': ['row 3'],
    'no position in decimal degrees': ['row 4', 'row 5'],
    'position out of range': ['row 6'],
    'more cells than headings': ['row 7'],
  });
  assert.equal((await importVenues(world.services, rows)).added, 0);

  const ann = await world.player();
  const found = await search(ann, 'laufer');
  assert.deepEqual(venuesOf(found), [CAFE]);
  const { place } = await ann.postMeetup({ place: { id: found[0].id } });
  assert.equal(place.timeZone, 'Europe/Berlin');
});

test('a list is credited once, and only if it had a venue', async (t) => {
  const world = await startWorld(t);
  const add = (text, source) => importVenues(world.services, read(text), null, source);
  const source = { credit: 'Town council, ODbL', creditUrl: 'https://example.org/licence' };
  await assert.rejects(add(CSV, { ...source, creditUrl: 'javascript:1' }), /--credit-url/);
  await add('name,lat,lng\n,1,1', { credit: 'An empty list' });
  await add(CSV, { credit: source.credit });
  await add(CSV, source);
  const { credits } = (await (await world.player()).get('/places/credits')).body;
  assert.deepEqual(credits, [{ credit: source.credit, url: source.creditUrl }]);
});

test('a large import crowds out neither the nearest venue nor a host’s own pin', async (t) => {
  const world = await startWorld(t);
  const ann = await world.player();
  await ann.postMeetup({ place: { ...CAFE, name: 'Zugzwang at home' } });
  const halls = Array.from({ length: 700 }, (_, n) => ({
    name: `Zugzwang ${n}`,
    lat: 52.5 + (n - 600) / 5000,
    lng: 13.25,
  }));
  await importVenues(world.services, halls);
  const [first, second] = await search(ann, 'zugzwang');
  assert.deepEqual([first.name, second.name], ['Zugzwang at home', 'Zugzwang 600']);
});

test('the command reports its counts, and a bad file creates nothing', async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'local-chess-import-'));
  t.after(() => rm(folder, { recursive: true }));
  const cli = fileURLToPath(new URL('../../cli.js', import.meta.url));
  async function run(text) {
    await writeFile(path.join(folder, 'venues.csv'), text);
    return promisify(execFile)(process.execPath, [cli, 'import-places', 'venues.csv'], {
      cwd: folder,
      env: { ...process.env, DATABASE_URL: undefined },
    });
  }
  await assert.rejects(run('nothing'), { code: 1, stderr: /^Cannot import venues.csv: No row/ });
  assert.deepEqual(await readdir(folder), ['venues.csv']);
  const { stdout } = await run(`${CSV},,1,1`);
  assert.match(stdout, /Added 1, already there 0, skipped 1\.\n {2}no name: 1 \(row 3\)/);
});
