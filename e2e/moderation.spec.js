import { bubble, say } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { button, card, confirm, shown, tab } from './support/locators.js';

const MODERATOR = { name: 'Mo', email: 'moderator@example.org' };
test.use({ serverOptions: { env: { MODERATOR_EMAILS: MODERATOR.email } } });

async function undo(page, decision, tabName) {
  await tab(page, 'Log').click();
  await button(card(page, decision), 'Undo').click();
  await expect(button(card(page, decision), 'Undo')).toHaveCount(0);
  await tab(page, tabName).click();
}

test('a reported message is hidden from an open thread, and undo brings both back', async ({
  server,
  player,
  open,
}) => {
  const [ann, ben, mo] = [await player(), await player({ name: 'Ben' }), await player(MODERATOR)];
  const { message } = await say(server, ann, ben, 'Hello', 'An insult');
  await ben.post('/reports', { targetType: 'message', targetId: message.id, reason: 'Abuse' });
  const thread = await open(ben, `/messages/${ann.id}`);
  await expect(bubble(thread, /An insult/)).toBeVisible();

  const page = await open(mo, '/moderate');
  await tab(page, /Reports/).click();
  await button(card(page, 'Abuse'), 'Dismiss').click();
  await expect(shown(page, 'No open reports')).toBeVisible();
  await undo(page, 'Report dismissed', /Reports/);
  await expect(shown(page, 'Hello')).toHaveCount(0);
  await button(card(page, 'An insult'), 'Hide').click();
  await confirm(page, 'Hide');
  await expect(bubble(thread, /A moderator hid this message/)).toBeVisible();
  await expect(shown(page, 'No open reports')).toBeVisible();

  await tab(page, 'Log').click();
  await button(card(page, 'Message hidden'), 'Suspend').click();
  await confirm(page, 'Suspend');
  await expect(card(page, 'Message hidden')).toContainText('Ann (suspended)');
  await undo(page, 'Message hidden', /Reports/);
  await expect(card(page, 'Abuse')).toContainText('Ann (suspended)');
  await expect(bubble(thread, /An insult/)).toBeVisible();
});

test('undo sends a club or a claim back to its tab', async ({ player, open }) => {
  const [ann, ben, mo] = [await player(), await player({ name: 'Ben' }), await player(MODERATOR)];
  const place = { name: 'Old Library', lat: ann.city.lat, lng: ann.city.lng };
  const { id } = await ann.post('/clubs', { name: 'Rook Club', place, hours: [] });
  const page = await open(mo, '/moderate');

  await button(page, 'Reject').click();
  await confirm(page, 'Reject');
  await expect(shown(page, 'No clubs are waiting')).toBeVisible();
  await undo(page, 'Club rejected', /Clubs/);
  await button(page, 'Verify').click();
  await expect(shown(page, 'No clubs are waiting')).toBeVisible();
  await ben.post(`/clubs/${id}/claim`, { note: 'I am the secretary.' });
  await undo(page, 'Club verified', /Claims/);

  await button(page, 'Approve').click();
  await confirm(page, 'Approve');
  await expect(shown(page, 'No claims are waiting')).toBeVisible();
  await undo(page, 'Claim approved', /Claims/);
  await button(page, 'Reject').click();
  await expect(shown(page, 'No claims are waiting')).toBeVisible();
  await undo(page, 'Claim rejected', /Claims/);
  await expect(card(page, 'I am the secretary.')).toBeVisible();
  expect((await ben.get('/me/clubs')).clubs).toEqual([]);
  expect((await ann.get(`/clubs/${id}`)).verification).toBe('pending');
});

test('a suspended player browses, and is told why they cannot post, RSVP or message', async ({
  player,
  open,
}) => {
  const [ann, ben, mo] = [await player(), await player({ name: 'Ben' }), await player(MODERATOR)];
  const { id } = await ann.postMeetup();
  await mo.post(`/moderation/users/${ben.id}/suspend`);

  const page = await open(ben, `/e/${id}`);
  await expect(shown(page, 'suspended, so you cannot RSVP').first()).toBeVisible();
  await expect(button(page, 'RSVP')).toBeDisabled();
  await page.goto(`/p/${ann.id}`);
  await expect(shown(page, 'suspended, so you cannot send messages')).toBeVisible();
  await page.goto('/post');
  await expect(shown(page, 'suspended, so you cannot post')).toBeVisible();
});
