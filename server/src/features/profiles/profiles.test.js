import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@local-chess/domain';
import { attend, befriend, namesOf } from '../../testing/people.js';
import { startWorld } from '../../testing/world.js';

const PARIS = 2988507;

async function playersNamed(world, ...names) {
  const players = [];
  for (const name of names) players.push(await world.player({ name }));
  return players;
}

const search = async (player, query) =>
  namesOf((await player.get(`/users?${new URLSearchParams(query)}`)).body.players);
const suggestedTo = async (player) =>
  namesOf((await player.get('/friends/suggestions')).body.players).sort();

test('search finds any part of a name, whatever the case, accents or script', async (t) => {
  const world = await startWorld(t);
  const cases = {
    UKASZ: 'Łukasz Żak',
    'lukasz zak': 'Łukasz Żak',
    josé: 'Jose',
    ИВАН: 'Иванов',
    小明: '王小明',
    '%': '100% gambit',
    _: 'en_passant',
    '\\': 'back\\rank',
  };
  const [me] = await playersNamed(world, 'Me', ...new Set(Object.values(cases)));
  for (const [q, name] of Object.entries(cases)) assert.deepEqual(await search(me, { q }), [name]);
});

test('an empty search pages through my own city, and can keep one level', async (t) => {
  const world = await startWorld(t);
  const [me] = await playersNamed(world, 'Me', 'Sam', 'Sam', 'Sam', 'Ann');
  await world.player({ name: 'Zoe', skillLevel: 'expert' });
  await world.player({ name: 'Far away', cityId: PARIS });

  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await me.get(`/users?limit=2&cursor=${cursor}`);
    found.push(...body.players);
    cursor = body.nextCursor;
  }
  assert.deepEqual(namesOf(found), ['Ann', 'Sam', 'Sam', 'Sam', 'Zoe']);
  assert.equal(new Set(found.map(({ id }) => id)).size, 5);
  assert.deepEqual(await search(me, { skill: 'expert' }), ['Zoe']);
});

test('a link opens a profile in another city, and a friendship can follow', async (t) => {
  const world = await startWorld(t);
  const [ann, zoe] = [await world.player(), await world.player({ cityId: PARIS })];
  await befriend(ann, zoe);
  const { cityName, relationship } = (await ann.get(`/users/${zoe.id}`)).body;
  assert.deepEqual([cityName, relationship], ['Paris', 'friends']);
});

test('a profile shows only what the two players share', async (t) => {
  const world = await startWorld(t);
  const [ann, ben, cleo, dan] = await playersNamed(world, 'Ann', 'Ben', 'Cleo', 'Dan');
  await befriend(ann, cleo);
  await befriend(ben, cleo);
  await befriend(ben, dan);
  await attend(await cleo.postMeetup({ title: 'Together' }), ann, ben);
  await attend(await cleo.postMeetup({ title: 'Ben alone' }), ben);

  const { mutualFriends, mutualEvents } = (await ann.get(`/users/${ben.id}`)).body;
  assert.deepEqual(namesOf(mutualFriends), ['Cleo']);
  assert.deepEqual(
    mutualEvents.map(({ title }) => title),
    ['Together'],
  );
});

test('only meetups that took place count as hosted, or suggest people', async (t) => {
  const world = await startWorld(t);
  const [ann, ben, cleo, dan] = await playersNamed(world, 'Ann', 'Ben', 'Cleo', 'Dan');
  await attend(await cleo.postMeetup(), ann, ben);
  const calledOff = await cleo.postMeetup();
  await attend(calledOff, ann, dan);
  await cleo.post(`/events/${calledOff.id}/cancel`, {});
  assert.deepEqual(await suggestedTo(ann), []);

  world.clock.advance(DAY_MS);
  assert.equal((await ann.get(`/users/${cleo.id}`)).body.hostedCount, 1);
  await ann.post(`/friends/${ben.id}`);
  assert.deepEqual(await suggestedTo(ann), ['Ben', 'Cleo']);
  await ben.post(`/friends/${ann.id}/accept`);
  assert.deepEqual(await suggestedTo(ann), ['Cleo']);
});

test('RSVPs kept to friends and the host are hidden from everyone else', async (t) => {
  const world = await startWorld(t);
  const [shy, friend, host, stranger] = await playersNamed(world, 'Shy', 'Friend', 'Host', 'Other');
  await befriend(shy, friend);
  const event = await host.postMeetup();
  await attend(event, shy, friend, stranger);
  await stranger.get(`/events/${event.id}`);
  await shy.patch('/me', { whoSeesRsvps: 'friends' });

  for (const [viewer, seesShy] of [
    [friend, true],
    [host, true],
    [stranger, false],
  ]) {
    const { body } = await viewer.get(`/events/${event.id}`);
    const cards = (await viewer.get('/events?lat=52.52&lng=13.405')).body.events;
    const { mutualEvents } = (await viewer.get(`/users/${shy.id}`)).body;
    assert.equal(body.goingCount, 3);
    assert.equal(namesOf(body.attendees).includes('Shy'), seesShy);
    assert.equal(JSON.stringify(cards).includes(shy.id), seesShy);
    assert.equal(mutualEvents.length > 0, seesShy);
  }

  world.clock.advance(DAY_MS);
  assert.deepEqual(await suggestedTo(stranger), ['Friend', 'Host']);
  assert.deepEqual(await suggestedTo(host), ['Friend', 'Other', 'Shy']);
});

test('a new name reaches search and the meetups a player hosts', async (t) => {
  const world = await startWorld(t);
  const [ann, ben] = await playersNamed(world, 'Ann', 'Ben');
  const { id } = await ann.postMeetup();
  const refused = await ann.patch('/me', { displayName: ' A ' });
  assert.deepEqual(Object.keys(refused.body.error.fields), ['displayName']);

  await ann.patch('/me', { displayName: 'Renée' });
  assert.deepEqual(await search(ben, { q: 'renee' }), ['Renée']);
  assert.equal((await ben.get(`/events/${id}`)).body.host.displayName, 'Renée');
});
