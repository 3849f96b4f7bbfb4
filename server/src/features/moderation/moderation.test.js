import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { BERLIN_CAFE, startWorld } from '../../testing/world.js';

async function reportedMeetup(t) {
  const world = await startWorld(t, { MODERATOR_EMAILS: 'player1@example.org' });
  const [moderator, host, ann] = [await world.player(), await world.player(), await world.player()];
  const { id } = await host.postMeetup({ title: 'Rude words' });
  await ann.post(`/events/${id}/rsvp`);
  await ann.post('/reports', { targetType: 'event', targetId: id, reason: 'Rude' });
  return {
    world,
    moderator,
    host,
    ann,
    url: `/events/${id}`,
    queue: async () => (await moderator.get('/moderation/queue')).body,
  };
}

test('a hidden event is gone for all but a wordless trace for those going, until undone', async (t) => {
  const { world, moderator, ann, url, queue } = await reportedMeetup(t);
  const stranger = await world.player();
  assert.equal((await queue()).reports[0].targetText, 'Rude words');
  await moderator.post(`/moderation${url}/hide`);
  assert.equal((await stranger.get(url)).status, 404);
  const { state, title } = (await ann.get(url)).body;
  assert.deepEqual([state, title], ['hidden', 'No longer available']);
  assert.doesNotMatch(JSON.stringify((await ann.get('/me/notifications')).body), /Rude/);
  const { reports, log } = await queue();
  assert.deepEqual([reports, log[0].action], [[], 'events/hide']);
  await moderator.post(`/moderation${url}/unhide`);
  assert.equal((await stranger.get(url)).body.state, 'live');
});

test('a suspended player can browse and leave, but not post or RSVP', async (t) => {
  const { moderator, ann, url } = await reportedMeetup(t);
  await moderator.post(`/moderation/users/${ann.id}/suspend`);
  assert.equal((await ann.delete(`${url}/rsvp`)).status, 200);
  for (const { body } of [await ann.post(`${url}/rsvp`), await ann.tryPost()])
    assert.equal(body.error.code, 'suspended');
  await moderator.post(`/moderation/users/${ann.id}/unsuspend`);
  assert.equal((await ann.post(`${url}/rsvp`)).status, 200);
});

const reasons = ({ reports }) => reports.map(({ reason }) => reason).sort();

test('an undo opens the reports that its decision closed, and no others', async (t) => {
  const { moderator, host, ann, url, queue } = await reportedMeetup(t);
  const [{ id, targetId }] = (await queue()).reports;
  await moderator.post(`/moderation/reports/${id}/dismiss`);
  await ann.post('/reports', { targetType: 'event', targetId, reason: 'Spam' });
  await ann.post('/reports', { targetType: 'user', targetId: host.id, reason: 'Threats' });
  for (const [path, left] of [
    [`/users/${host.id}/suspend`, ['Spam']],
    [`${url}/hide`, []],
    [`${url}/unhide`, ['Spam']],
    [`/users/${host.id}/unsuspend`, ['Spam', 'Threats']],
    [`/reports/${id}/reopen`, ['Rude', 'Spam', 'Threats']],
  ]) {
    await moderator.post(`/moderation${path}`);
    assert.deepEqual(reasons(await queue()), left, path);
  }
});

test('a reported message can be hidden from both players, and shown again', async (t) => {
  const { world, moderator, host, ann, queue } = await reportedMeetup(t);
  const id = randomUUID();
  await world.services.chat.send({ id, senderId: host.id, to: ann.id, text: 'Insult' });
  const seenBy = async (player) => {
    const [{ id: threadId, lastMessage }] = (await player.get('/conversations')).body.conversations;
    const { messages } = (await player.get(`/conversations/${threadId}/messages`)).body;
    return [lastMessage.text, messages[0].text];
  };
  assert.equal((await moderator.post(`/moderation/messages/${id}/hide`)).status, 404);
  await ann.post('/reports', { targetType: 'message', targetId: id, reason: 'Abuse' });
  await moderator.post(`/moderation/users/${host.id}/suspend`);
  assert.deepEqual(reasons(await queue()), ['Abuse', 'Rude']);

  await moderator.post(`/moderation/messages/${id}/hide`);
  for (const player of [ann, host])
    assert.deepEqual(await seenBy(player), Array(2).fill('A moderator hid this message.'));
  const after = await queue();
  assert.deepEqual(reasons(after), ['Rude']);
  assert.equal(after.log.find(({ action }) => action === 'messages/hide').targetText, 'Insult');

  await moderator.post(`/moderation/messages/${id}/unhide`);
  assert.deepEqual(await seenBy(ann), ['Insult', 'Insult']);
});

test('a decision on a club or a claim is undone by sending it back to the queue', async (t) => {
  const { moderator, host, ann, queue } = await reportedMeetup(t);
  const club = (await host.post('/clubs', { name: 'Rooks', place: BERLIN_CAFE, hours: [] })).body;
  const url = `/clubs/${club.id}`;
  for (const verb of ['verify', 'reject']) {
    await moderator.post(`/moderation${url}/${verb}`);
    await moderator.post(`/moderation${url}/reopen`);
    assert.deepEqual([(await queue()).clubs.length, (await ann.get(url)).status], [1, 404]);
  }
  await moderator.post(`/moderation${url}/verify`);
  await ann.post(`${url}/claim`, { note: 'Secretary' });
  for (const verb of ['approve', 'reject']) {
    await moderator.post(`/moderation${url}/claims/${ann.id}/${verb}`);
    assert.deepEqual((await queue()).claims, []);
    assert.equal((await ann.get(url)).body.isOrganiser, verb === 'approve');
    await moderator.post(`/moderation${url}/claims/${ann.id}/reopen`);
    assert.equal((await queue()).claims[0].note, 'Secretary');
    assert.equal((await ann.patch(url, { hours: [] })).status, 403);
  }
});
