import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, NOTICE_LIFE_MS } from '@local-chess/domain';
import { startWorld } from '../../testing/world.js';

const activityOf = async (player, query = '') =>
  (await player.get(`/me/notifications${query}`)).body;
const rsvpNewsOf = async (player) =>
  (await activityOf(player)).notifications
    .filter(({ eventId }) => eventId)
    .map(({ type, actor, detail }) => [type, actor.displayName, detail.title]);

async function befriend(one, other) {
  await one.post(`/friends/${other.id}`);
  await other.post(`/friends/${one.id}/accept`);
}

async function startScene(t, settings) {
  const world = await startWorld(t, settings);
  const [host, ann, ben] = [
    await world.player({ name: 'Host' }),
    await world.player({ name: 'Ann' }),
    await world.player({ name: 'Ben' }),
  ];
  async function annJoins(title) {
    world.clock.advance(1000);
    const { id } = await host.postMeetup({ title });
    await ann.post(`/events/${id}/rsvp`);
    world.clock.advance(1000);
    return id;
  }
  return { world, host, ann, ben, annJoins };
}

test("a friend's RSVP is listed as it was pushed, once, and the host hears of it", async (t) => {
  const { host, ann, ben, annJoins } = await startScene(t);
  await befriend(ann, ben);
  const socket = await ben.connect();
  const id = await annJoins('Blitz');
  await ann.delete(`/events/${id}/rsvp`);
  await ann.post(`/events/${id}/rsvp`);
  await annJoins('Rapid');

  const pushed = (await socket.received('push', 2)).map(({ notification }) => notification);
  assert.deepEqual((await activityOf(ben)).notifications.slice(0, 2).reverse(), pushed);
  assert.deepEqual(await rsvpNewsOf(host), [
    ['newAttendee', 'Ann', 'Rapid'],
    ['newAttendee', 'Ann', 'Blitz'],
  ]);
  assert.deepEqual(await rsvpNewsOf(ann), []);
});

test('an RSVP reaches a friend as a push alone, and the host as a change to Activity', async (t) => {
  const { host, ann, ben, annJoins } = await startScene(t);
  await befriend(ann, ben);
  const [bens, hosts] = [await ben.connect(), await host.connect()];
  await annJoins('Blitz');
  await hosts.received('activity:changed');
  await bens.received('push');
  bens.send({ type: 'ping' });
  await bens.received('pong');
  assert.deepEqual(bens.ofType('activity:changed'), []);
  assert.deepEqual(hosts.ofType('push'), []);
});

test('a host who is also a friend gets one entry, whatever the switch says', async (t) => {
  const { host, ann, annJoins } = await startScene(t);
  await befriend(host, ann);
  await annJoins('Blitz');
  assert.deepEqual(await rsvpNewsOf(host), [['friendRsvp', 'Ann', 'Blitz']]);
  await host.patch('/me/notification-prefs', { friendRsvp: false });
  assert.deepEqual(await rsvpNewsOf(host), [['newAttendee', 'Ann', 'Blitz']]);
});

test('only RSVPs made during the friendship, with the switch on, are listed', async (t) => {
  const { ann, ben, annJoins } = await startScene(t);
  await annJoins('Before');
  await befriend(ann, ben);
  assert.deepEqual(await rsvpNewsOf(ben), []);
  await ben.patch('/me/notification-prefs', { friendRsvp: false });
  await annJoins('Switched off');
  assert.deepEqual(await rsvpNewsOf(ben), []);
  await ben.patch('/me/notification-prefs', { friendRsvp: true });
  await annJoins('Switched on');
  await ben.patch('/me/notification-prefs', { friendRsvp: true });
  assert.deepEqual(await rsvpNewsOf(ben), [['friendRsvp', 'Ann', 'Switched on']]);
  await ann.delete(`/friends/${ben.id}`);
  assert.deepEqual(await rsvpNewsOf(ben), []);
});

test('a block with the host, a hidden event and old age each take an RSVP off the list', async (t) => {
  const { world, host, ann, ben, annJoins } = await startScene(t, {
    MODERATOR_EMAILS: 'player4@example.org',
  });
  const moderator = await world.player();
  await befriend(ann, ben);
  const hiddenId = await annJoins('Hidden');
  await annJoins('Shown');
  await moderator.post(`/moderation/events/${hiddenId}/hide`);
  assert.deepEqual(await rsvpNewsOf(ben), [['friendRsvp', 'Ann', 'Shown']]);
  await host.put(`/blocks/${ben.id}`);
  assert.deepEqual(await rsvpNewsOf(ben), []);

  assert.equal((await rsvpNewsOf(host)).length, 1);
  world.clock.advance(NOTICE_LIFE_MS);
  assert.deepEqual(await rsvpNewsOf(host), []);
});

test('stored notices, RSVPs and messages share one order, one count and one Mark as read', async (t) => {
  const { world, ann, ben, annJoins } = await startScene(t);
  await befriend(ann, ben);
  await annJoins('Blitz');
  const socket = await ann.connect();
  socket.send({ type: 'message:send', id: crypto.randomUUID(), to: ben.id, text: 'Coming?' });
  await socket.received('message:new');

  const first = await activityOf(ben, '?limit=2');
  const second = await activityOf(ben, `?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.notifications, ...second.notifications].map(({ type }) => type),
    ['newMessage', 'friendRsvp', 'friendRequest'],
  );
  assert.deepEqual([first.unread, second.nextCursor], [3, null]);

  await ben.post('/me/notifications/read');
  world.clock.advance(MINUTE_MS);
  await annJoins('Rapid');
  const { notifications, unread } = await activityOf(ben);
  assert.deepEqual(
    [unread, notifications.map(({ readAt }) => readAt !== null)],
    [1, [false, true, true, true]],
  );
});
