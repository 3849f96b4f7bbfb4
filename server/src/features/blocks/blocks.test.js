import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { attend, befriend, namesOf } from '../../testing/people.js';
import { startWorld } from '../../testing/world.js';

const NEARBY = '/events?lat=52.52&lng=13.405';

async function trio(t) {
  const world = await startWorld(t);
  const ann = await world.player({ name: 'Ann' });
  const ben = await world.player({ name: 'Ben' });
  return { world, ann, ben, cleo: await world.player({ name: 'Cleo' }) };
}

test('a block hides profiles, search results and hosted meetups both ways', async (t) => {
  const { ann, ben } = await trio(t);
  const [anns, bens] = [await ann.postMeetup(), await ben.postMeetup()];
  await ben.put(`/blocks/${ann.id}`);

  for (const [me, other, mine, theirs] of [
    [ann, ben, anns, bens],
    [ben, ann, bens, anns],
  ]) {
    assert.equal((await me.get(`/users/${other.id}`)).status, 404);
    assert.deepEqual(namesOf((await me.get('/users')).body.players), ['Cleo']);
    assert.equal((await me.get(`/events/${theirs.id}`)).status, 404);
    assert.equal((await me.post(`/events/${theirs.id}/rsvp`)).status, 404);
    const listed = (await me.get(NEARBY)).body.events.map(({ id }) => id);
    assert.deepEqual(listed, [mine.id]);
  }
});

test('a blocker looks exactly like an account that does not exist', async (t) => {
  const { ann, ben } = await trio(t);
  await ben.put(`/blocks/${ann.id}`);
  const answers = async (id) =>
    [
      await ann.get(`/users/${id}`),
      await ann.post(`/friends/${id}`),
      await ann.delete(`/friends/${id}`),
      await ann.put(`/blocks/${id}`),
      await ann.delete(`/blocks/${id}`),
      await ann.post('/reports', { targetType: 'user', targetId: id, reason: 'Spam' }),
    ].map(({ status, body }) => ({ status, body }));
  assert.deepEqual(await answers(ben.id), await answers(randomUUID()));
  assert.deepEqual((await ann.get('/blocks')).body.players, []);
});

test("a block frees each one's seat at the other's meetups, and unblocking restores nothing", async (t) => {
  const { ann, ben, cleo } = await trio(t);
  await befriend(ann, ben);
  const [anns, bens] = [await ann.postMeetup({ capacity: 2 }), await ben.postMeetup()];
  await attend(anns, ben, cleo);
  await attend(bens, ann);

  await ben.put(`/blocks/${ann.id}`);
  assert.deepEqual(namesOf((await ben.get('/blocks')).body.players), ['Ann']);
  await ben.delete(`/blocks/${ann.id}`);

  const { state, attendees } = (await ben.get(`/events/${anns.id}`)).body;
  assert.deepEqual([state, namesOf(attendees)], ['live', ['Cleo']]);
  assert.equal((await ann.get(`/events/${bens.id}`)).body.goingCount, 0);
  assert.equal((await ann.get(`/users/${ben.id}`)).body.relationship, 'none');
});

test("at a third player's meetup the pair are hidden from each other, and the count stays true", async (t) => {
  const { ann, ben, cleo } = await trio(t);
  const event = await cleo.postMeetup();
  await attend(event, ann, ben);
  await ben.put(`/blocks/${ann.id}`);
  for (const [viewer, names] of [
    [ann, ['Ann']],
    [ben, ['Ben']],
    [cleo, ['Ann', 'Ben']],
  ]) {
    const { goingCount, attendees } = (await viewer.get(`/events/${event.id}`)).body;
    assert.deepEqual([goingCount, namesOf(attendees).sort()], [2, names]);
  }
});

test("a friend's RSVP or invitation does not reveal a blocker's meetup", async (t) => {
  const { world, ann, ben, cleo } = await trio(t);
  await befriend(ann, cleo);
  await ben.put(`/blocks/${ann.id}`);
  const event = await ben.postMeetup();
  await attend(event, cleo);
  await cleo.post(`/events/${event.id}/invitations`, { userIds: [ann.id] });
  await world.services.jobs.runDue();
  const { notifications } = (await ann.get('/me/notifications')).body;
  assert.ok(notifications.every(({ eventId }) => eventId !== event.id));
});

test('an RSVP or an acceptance that races a block does not outlive it', async (t) => {
  const world = await startWorld(t);
  for (let round = 0; round < 10; round++) {
    const [ann, ben] = [await world.player(), await world.player()];
    const event = await ben.postMeetup();
    await ben.post(`/friends/${ann.id}`);
    const calls = [
      () => ann.post(`/events/${event.id}/rsvp`),
      () => ann.post(`/friends/${ben.id}/accept`),
      () => ben.put(`/blocks/${ann.id}`),
    ];
    await Promise.all((round % 2 ? calls : calls.reverse()).map((call) => call()));
    await ben.delete(`/blocks/${ann.id}`);
    assert.equal((await ben.get(`/events/${event.id}`)).body.goingCount, 0);
    assert.deepEqual((await ben.get('/friends')).body.friends, []);
  }
});
