import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { BERLIN_CAFE, startWorld } from '../../testing/world.js';

const LONDON = { name: 'Library', address: '', lat: 51.507, lng: -0.128 };
const NEW_YORK = { name: 'Park', address: '', lat: 40.731, lng: -73.997 };
const hosted = async (host) => (await host.get('/me/events?list=hosting')).body.events;
const starts = async (host) => (await hosted(host)).map(({ startAt }) => startAt.slice(5, 16));
const badFields = ({ body }) => Object.keys(body.error.fields);

test("a typed time is the venue's: skipped ones move on, repeated ones take the first", async (t) => {
  const world = await startWorld(t);
  const ann = await world.player();
  const at = async (place, startLocal) => (await ann.postMeetup({ place, startLocal })).startAt;
  const event = await ann.postMeetup({ place: NEW_YORK, startLocal: '2027-01-12T18:00' });
  assert.deepEqual(
    [event.startAt, event.startLocal, event.zoneName],
    ['2027-01-12T23:00:00.000Z', '2027-01-12T18:00', 'EST'],
  );
  world.clock.set('2027-03-01T00:00Z');
  assert.equal(await at(LONDON, '2027-03-28T01:30'), '2027-03-28T01:30:00.000Z');
  world.clock.set('2027-10-01T00:00Z');
  assert.equal(await at(LONDON, '2027-10-31T01:30'), '2027-10-31T00:30:00.000Z');
});

test('a weekly series keeps its local time across a clock change, when edited too', async (t) => {
  const ann = await (await startWorld(t, { now: '2027-03-10T12:00Z' })).player();
  await ann.postMeetup({ place: LONDON, startLocal: '2027-03-16T19:00', weeks: 3 });
  assert.deepEqual(await starts(ann), ['03-16T19:00', '03-23T19:00', '03-30T18:00']);
  const [, second] = await hosted(ann);
  await ann.patch(`/events/${second.id}`, { startLocal: '2027-03-24T20:00', scope: 'following' });
  assert.deepEqual(await starts(ann), ['03-16T19:00', '03-24T20:00', '03-31T19:00']);
  await ann.post(`/events/${second.id}/cancel`, { scope: 'following' });
  assert.deepEqual(
    (await hosted(ann)).map(({ state }) => state),
    ['live', 'cancelled', 'cancelled'],
  );
});

test('a series stays within 60 days, and its host is asked to extend it', async (t) => {
  const world = await startWorld(t);
  const ann = await world.player();
  assert.deepEqual(badFields(await ann.tryPost({ startLocal: '2027-02-01T19:00', weeks: 8 })), [
    'weeks',
  ]);
  const { id } = await ann.postMeetup({
    startLocal: '2027-01-12T19:00',
    weeks: 2,
    hostIsPlaying: true,
  });
  world.clock.set('2027-01-14T12:00Z');
  await world.services.jobs.runDue();
  assert.equal((await ann.get('/me/notifications')).body.notifications[0].type, 'seriesEnding');
  const { extendableWeeks, laterGoingCount } = (await ann.get(`/events/${id}`)).body.series;
  assert.deepEqual([extendableWeeks, laterGoingCount], [7, 0]);
  await ann.post(`/events/${id}/extend`);
  assert.deepEqual(
    (await hosted(ann)).map(({ isGoing }) => isGoing),
    Array(8).fill(true),
  );
});

test('a retried post makes one meetup, and bad input names each field', async (t) => {
  const world = await startWorld(t);
  const [ann, ben] = [await world.player(), await world.player()];
  const id = randomUUID();
  await Promise.all([ann.postMeetup({ id }), ann.postMeetup({ id })]);
  assert.equal((await hosted(ann)).length, 1);
  assert.equal((await ben.tryPost({ id })).status, 409);
  assert.deepEqual(
    badFields(await ann.tryPost({ title: ' a ', capacity: 65, description: '\0' })),
    ['title', 'description', 'capacity'],
  );
  assert.deepEqual(badFields(await ann.tryPost({ startAt: '2027-01-06T12:14:00Z' })), ['startAt']);
  assert.deepEqual(badFields(await ann.tryPost({ startLocal: '2027-03-08T12:00' })), [
    'startLocal',
  ]);
});

test('only the host edits, and an edit is held to the rules that it touches', async (t) => {
  const world = await startWorld(t);
  const [ann, ben] = [await world.player(), await world.player()];
  const { id, startAt } = await ann.postMeetup({ skillMin: 'advanced' });
  const url = `/events/${id}`;
  assert.equal((await ben.patch(url, { title: 'Mine now' })).status, 403);
  assert.deepEqual(badFields(await ann.patch(url, { skillMax: 'beginner' })), ['skillMax']);
  world.clock.set('2027-01-06T13:55Z');
  const { body } = await ann.patch(url, { title: 'Soon', startAt, place: BERLIN_CAFE });
  assert.deepEqual([body.title, body.changedAt], ['Soon', null]);
  assert.equal((await ann.get('/me/venues')).body.places[0].name, BERLIN_CAFE.name);
});

test('the calendar file keeps its UID and the text as typed, and its sequence rises', async (t) => {
  const ann = await (await startWorld(t)).player();
  const description = 'Sets; clocks, tea\\\nEND:VEVENT\n' + '♞é'.repeat(60);
  const { id } = await ann.postMeetup({ description });
  async function read(...names) {
    const { body, headers } = await ann.get(`/events/${id}/calendar.ics`);
    assert.match(headers['content-type'], /^text\/calendar/);
    const event = new ICAL.Component(ICAL.parse(body)).getFirstSubcomponent('vevent');
    return names.map((name) => String(event.getFirstPropertyValue(name)));
  }
  assert.deepEqual(await read('uid', 'sequence', 'dtstart', 'description'), [
    id,
    '0',
    '2027-01-06T14:00:00Z',
    description,
  ]);
  await ann.patch(`/events/${id}`, { startLocal: '2027-01-07T19:00' });
  await ann.post(`/events/${id}/cancel`);
  assert.deepEqual(await read('uid', 'sequence', 'status'), [id, '2', 'CANCELLED']);
});

test('a change is flagged only to those who joined before it, and a date names the next', async (t) => {
  const world = await startWorld(t);
  const [host, ann, ben] = [await world.player(), await world.player(), await world.player()];
  const url = `/events/${(await host.postMeetup({ startLocal: '2027-01-07T18:00', weeks: 2 })).id}`;
  await ann.post(`${url}/rsvp`);
  await host.patch(url, { startLocal: '2027-01-07T19:00' });
  world.clock.advance(1000);
  assert.equal((await ben.post(`${url}/rsvp`)).body.changedAt, null);

  const { changedAt, series } = (await ann.get(url)).body;
  assert.equal(changedAt, '2027-01-06T12:00:00.000Z');
  assert.equal((await ann.get(`/events/${series.nextId}`)).body.startLocal, '2027-01-14T18:00');
});
