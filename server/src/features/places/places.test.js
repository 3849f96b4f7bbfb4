import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from '../../testing/world.js';

const BERLIN = { lat: 52.52, lng: 13.41 };
const PIN = { name: 'Café Königsflügel', address: 'Teststraße 1', lat: 52.5, lng: 13.35 };

async function search(player, query) {
  const { status, body } = await player.get(`/places/search?${new URLSearchParams(query)}`);
  assert.equal(status, 200);
  return body.results;
}

const venues = (player, q, near = BERLIN) => search(player, { q, kind: 'venue', ...near });
const names = (results) => results.map(({ name }) => name);
const isOffered = async (player) => (await venues(player, 'konigsflugel')).length > 0;

async function threeHosts(t) {
  const world = await startWorld(t);
  return { world, ann: await world.player(), ben: await world.player(), cy: await world.player() };
}

test('search gives cities and venues, each with its kind', async (t) => {
  const ann = await (await startWorld(t)).player();
  const results = await search(ann, { q: 'sao paulo' });
  const { kind, id, country, timeZone } = results[0];
  assert.deepEqual([kind, id, country, timeZone], ['city', 3448439, 'Brazil', 'America/Sao_Paulo']);
  assert.ok(results.some((result) => result.kind === 'venue'));
  assert.ok((await search(ann, { q: 'berlin', kind: 'city' })).every((r) => r.kind === 'city'));
  assert.equal((await search(ann, { q: 'Bryant Park' }))[0].kind, 'venue');
});

test('venues are found without accents and in the local script', async (t) => {
  const ann = await (await startWorld(t)).player();
  assert.deepEqual(names(await venues(ann, 'grosser tierg')), ['Großer Tiergarten']);
  assert.deepEqual(names(await venues(ann, 'MARIO de andrade')), ['Biblioteca Mário de Andrade']);
  assert.deepEqual(names(await venues(ann, '代々木')), ['Yoyogi Park']);
  assert.deepEqual(await venues(ann, '%'), []);
});

test('an empty query lists nearby venues, chess spots first', async (t) => {
  const ann = await (await startWorld(t)).player();
  const inParis = await venues(ann, '', { lat: 48.88, lng: 2.38 });
  assert.equal(inParis[0].name, 'Jardin du Luxembourg');
  assert.ok(inParis.every(({ cityName }) => cityName === 'Paris'));
  assert.deepEqual(await venues(ann, 'park', { lat: 69.65, lng: 18.96 }), []);
});

test('a bundled venue can be used again and again, and is listed once', async (t) => {
  const { ann, ben } = await threeHosts(t);
  const [{ kind, ...park }] = await venues(ann, 'mauerpark');
  for (const host of [ann, ben]) {
    assert.deepEqual((await host.postMeetup({ place: { id: park.id } })).place, park);
  }
  assert.deepEqual(await venues(ben, 'mauerpark'), [{ kind, ...park }]);
});

test('a pin gets its city and zone, and is stored once for its author', async (t) => {
  const ann = await (await startWorld(t)).player();
  const pin = { name: 'Crossing', lat: 35.6595, lng: 139.7005 };
  const { place } = await ann.postMeetup({ place: pin });
  assert.deepEqual([place.cityName, place.timeZone], ['Tokyo', 'Asia/Tokyo']);
  assert.equal((await ann.postMeetup({ place: pin })).place.id, place.id);
});

test('a pin is offered only to its author, however often they use it', async (t) => {
  const { ann, ben } = await threeHosts(t);
  const { place } = await ann.postMeetup({ place: PIN });
  await ann.postMeetup({ place: { ...PIN, address: 'Upstairs' } });
  await ann.postMeetup({ place: { id: place.id } });

  assert.deepEqual(names(await venues(ann, 'konigsflugel')), [PIN.name]);
  for (const query of [{ q: 'konigsflugel' }, { q: 'teststr', ...BERLIN }, { q: '', ...BERLIN }]) {
    assert.ok(!names(await search(ben, query)).includes(PIN.name));
  }
});

test('two letters find a venue with no position, and from far away', async (t) => {
  const { ann, ben } = await threeHosts(t);
  await ann.postMeetup({ place: { name: '將棋の家', lat: 35.6595, lng: 139.7005 } });
  for (const near of [{}, BERLIN]) {
    assert.deepEqual(names(await venues(ann, '將棋', near)), ['將棋の家']);
    assert.deepEqual(await venues(ben, '將棋', near), []);
  }
});

test("another host's unshared pin is refused just as an unknown id is", async (t) => {
  const { ann, ben } = await threeHosts(t);
  const { place } = await ann.postMeetup({ place: PIN });
  const borrowed = await ben.tryPost({ place: { id: place.id } });
  const unknown = await ben.tryPost({ place: { id: crypto.randomUUID() } });
  assert.equal(borrowed.status, 400);
  assert.ok(borrowed.body.error.fields.place);
  assert.deepEqual(borrowed.body, unknown.body);
});

test('a pin becomes public once a second host pins the same spot', async (t) => {
  const { ann, ben, cy } = await threeHosts(t);
  await ann.postMeetup({ place: PIN });
  await ben.postMeetup({ place: { ...PIN, name: 'cafe konigsflugel', lat: PIN.lat + 0.0004 } });

  const results = await venues(cy, 'konigsflugel');
  assert.equal(results.length, 1);
  assert.equal((await venues(cy, 'konigsflugel', {})).length, 1);
  assert.equal((await cy.tryPost({ place: { id: results[0].id } })).status, 201);
});

test('a different place a few doors away does not make a pin public', async (t) => {
  const { ann, ben, cy } = await threeHosts(t);
  await ann.postMeetup({ place: PIN });
  await ben.postMeetup({ place: { ...PIN, name: 'Bakery', lat: PIN.lat + 0.0004 } });
  assert.equal(await isOffered(cy), false);
});

test('a withdrawn pin leaves search and no longer vouches for another', async (t) => {
  const { world, ann, ben, cy } = await threeHosts(t);
  const { place } = await ann.postMeetup({ place: PIN });
  await ben.postMeetup({ place: PIN });
  await world.services.places.withdraw(world.services.db, place.id);
  assert.deepEqual(await Promise.all([ann, ben, cy].map(isOffered)), [false, true, false]);
});

test("a deleted player's pin leaves search and no longer vouches for another", async (t) => {
  const { world, ann, ben, cy } = await threeHosts(t);
  const { db, places } = world.services;
  await places.resolve(db, ann.id, PIN);
  await ben.postMeetup({ place: PIN });
  assert.equal(await isOffered(cy), true);
  await db.deleteFrom('users').where('id', '=', ann.id).execute();
  assert.equal(await isOffered(cy), false);
});

test('a position gives its city and a map of its surroundings', async (t) => {
  const ann = await (await startWorld(t)).player();
  assert.equal((await ann.get('/places/reverse?lat=48.86&lng=2.29')).body.city.name, 'Paris');
  const { body } = await ann.get('/places/basemap?lat=35.69&lng=139.69');
  assert.ok(body.land.coordinates.length > 0);
  assert.equal(body.towns[0].name, 'Tokyo');
});

test('a bad query is refused with the name of its field', async (t) => {
  const ann = await (await startWorld(t)).player();
  for (const [url, field] of [
    ['/places/search', 'q'],
    ['/places/search?q=a&kind=club', 'kind'],
    ['/places/search?q=a&lat=52', 'lng'],
    ['/places/reverse?lat=91&lng=0', 'lat'],
    ['/places/basemap?lat=0&lng=', 'lng'],
  ]) {
    const { status, body } = await ann.get(url);
    assert.equal(status, 400, url);
    assert.deepEqual(Object.keys(body.error.fields), [field], url);
  }
});
