import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from '../../testing/world.js';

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
