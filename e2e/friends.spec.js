import { expect, test } from './support/fixtures.js';
import { button, confirm, shown, tab } from './support/locators.js';

const PARIS = 2988507;

async function befriend(one, other) {
  await one.post(`/friends/${other.id}`);
  await other.post(`/friends/${one.id}/accept`);
}

/** The socket frames that a page receives, once it has reloaded and reconnected. */
async function listenTo(page) {
  const frames = [];
  await expect(tab(page, /^Players/)).toBeVisible();
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(JSON.parse(payload))),
  );
  await page.reload();
  await expect.poll(() => frames.map(({ type }) => type)).toContain('ready');
  return frames;
}

test('two players find each other and become friends without a reload', async ({
  player,
  open,
}) => {
  const [ann, ben] = [await player({ name: 'Ann' }), await player({ name: 'Łukasz' })];
  await player({ name: 'Zoe', skillLevel: 'expert' });
  const [anns, bens] = [await open(ann), await open(ben)];

  await tab(anns, /^Players/).click();
  await expect(shown(anns, 'No friends yet')).toBeVisible();
  await button(anns, 'Search players').click();
  await anns.getByRole('radio', { name: 'Expert' }).click();
  await expect(button(anns, 'Add friend: Zoe')).toBeVisible();
  await expect(button(anns, 'Add friend: Łukasz')).toBeHidden();
  await anns.getByRole('radio', { name: 'Any level' }).click();
  await anns.getByLabel('Search players in Berlin').fill('LUK');
  await expect(button(anns, 'Add friend: Zoe')).toBeHidden();
  await button(anns, 'Add friend: Łukasz').click();
  await expect(button(anns, /^Request sent to Łukasz/)).toBeVisible();

  await tab(bens, 'Players, 1 friend request').click();
  await tab(bens, /^Requests/).click();
  await button(bens, "Accept Ann's request").click();
  await expect(shown(bens, 'No friend requests')).toBeVisible();

  await button(anns, /^Friends with Łukasz/).click();
  await confirm(anns, 'Unfriend');
  await expect(button(anns, 'Add friend: Łukasz')).toBeVisible();
});

test('a request can be withdrawn, and a declined one explains the wait', async ({
  player,
  open,
}) => {
  const [ann, ben] = [await player(), await player({ name: 'Ben', cityId: PARIS })];
  const page = await open(ann, `/p/${ben.id}`);
  await button(page, /^Add friend/).click();
  await button(page, /^Request sent/).click();
  await confirm(page, 'Withdraw');
  await button(page, /^Add friend/).click();
  await expect(button(page, /^Request sent/)).toBeVisible();

  await ben.post(`/friends/${ann.id}/decline`);
  await button(page, /^Add friend/).click();
  await expect(page.getByRole('alert')).toContainText('30 days');
});

test('check 7: profile responses hold no e-mail', async ({ player, open }) => {
  const [ann, ben] = [await player(), await player({ name: 'Ben' })];
  await ann.post(`/events/${(await ben.postMeetup()).id}/rsvp`);
  const page = await open(ann);
  await tab(page, /^Players/).click();
  const replies = [/\/users(\?|$)/, new RegExp(`/users/${ben.id}$`)].map((url) =>
    page.waitForResponse(url).then((response) => response.text()),
  );
  await tab(page, 'Find').click();
  await shown(page, /^Ben$/).click();
  await expect(button(page, /Blitz at the café/).last()).toBeVisible();

  for (const reply of await Promise.all(replies)) {
    expect(reply).toContain(ben.id);
    expect(reply).not.toMatch(/email|@/i);
  }
  await expect(page.locator('body')).not.toContainText(ben.email);
});

test("check 9: a friend's RSVP is pushed once", async ({ player, open }) => {
  const [ann, ben] = [await player(), await player({ name: 'Ben' })];
  await ann.patch('/me/notification-prefs', { nearbyMeetup: false });
  await befriend(ann, ben);
  const event = await (await player({ name: 'Cleo' })).postMeetup();
  const anns = await open(ann);
  const frames = await listenTo(anns);

  const bens = await open(ben, `/e/${event.id}`);
  await button(bens, /^RSVP/).last().click();
  await expect(shown(anns, 'Ben is going to Blitz at the café')).toBeVisible();

  await ben.delete(`/events/${event.id}/rsvp`);
  await ben.post(`/events/${event.id}/rsvp`);
  // Frames keep their order, so a second push would have come before this one.
  await ben.delete(`/friends/${ann.id}`);
  await expect.poll(() => frames.map(({ type }) => type)).toContain('friends:changed');
  expect(frames.filter(({ type }) => type === 'push')).toHaveLength(1);
});

test("check 10: a blocked player cannot open the blocker's profile", async ({ player, open }) => {
  const [ann, ben] = [await player(), await player({ name: 'Ben' })];
  await befriend(ann, ben);
  const anns = await open(ann, `/p/${ben.id}`);
  await expect(button(anns, /^Friends with Ben/)).toBeVisible();

  const bens = await open(ben, `/p/${ann.id}`);
  await button(bens, 'More actions').click();
  await button(bens, /^Block/).click();
  await confirm(bens, 'Block');
  await expect(shown(bens, 'No friends yet')).toBeVisible();

  await expect(shown(anns, 'This player is not available')).toBeVisible();
  await anns.reload();
  await expect(shown(anns, 'This player is not available')).toBeVisible();

  await tab(bens, 'Profile').click();
  await button(bens, 'Settings').click();
  await button(bens, /^Blocked players/).click();
  await button(bens, 'Unblock Ann').click();
  await confirm(bens, 'Unblock');
  await expect(shown(bens, 'Nobody is blocked')).toBeVisible();
  await expect(button(anns, /^Add friend/)).toBeVisible();
});

test('a report needs a reason, survives a failed send and can block too', async ({
  player,
  open,
}) => {
  const [ann, ben] = [await player(), await player({ name: 'Ben' })];
  const page = await open(ann, `/p/${ben.id}`);
  await button(page, 'More actions').click();
  await button(page, 'Report').click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Choose a reason.')).toBeVisible();

  await page.getByRole('radio', { name: 'Something else' }).click();
  await page.getByLabel('Details').fill('Took my clock home.');
  await page.getByRole('switch', { name: 'Also block Ben' }).click();
  await page.route('**/reports', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await button(page, 'Send report').click();
  await button(page, 'Try again').click();
  await expect(shown(page, 'Report sent and player blocked')).toBeVisible();
  await expect(tab(page, /^Players/)).toBeVisible();
  expect((await ann.get('/blocks')).players).toMatchObject([{ id: ben.id }]);
});

test('reporting a meetup offers to block its host, even before its details load', async ({
  player,
  open,
}) => {
  const [ann, ben] = [await player(), await player({ name: 'Ben' })];
  const { id } = await ben.postMeetup();
  const page = await open(ann);
  await page.route(`**/events/${id}`, () => {});
  await button(page, 'List').click();
  await button(page, 'Details').click();
  await button(page, /^Report/).click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await page.getByRole('switch', { name: 'Also block the host' }).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Report sent and player blocked')).toBeVisible();
  expect((await ann.get('/blocks')).players).toMatchObject([{ id: ben.id }]);
});

test('a friend is invited to a meetup once', async ({ player, open }) => {
  const [ann, ben] = [await player(), await player({ name: 'Ben' })];
  await befriend(ann, ben);
  const page = await open(ann, `/e/${(await ann.postMeetup()).id}`);
  await button(page, 'Invite friends').click();
  await page.getByRole('checkbox', { name: /Ben/ }).click();
  await button(page, 'Invite 1 friend').click();
  await button(page, 'Invite friends').click();
  await expect(shown(page, /^Invited$/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Ben/ })).toBeHidden();
});

test('a player edits their profile, copies its link and hides their RSVPs', async ({
  player,
  open,
}) => {
  const ann = await player();
  const page = await open(ann, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await tab(page, 'Profile').click();
  await button(page, 'Edit profile').click();
  await page.getByLabel('Display name').fill('A');
  await button(page, 'Save').click();
  await expect(shown(page, 'Use at least 2 characters.')).toBeVisible();
  await button(page, 'Back').click();
  await confirm(page, 'Cancel');

  await page.getByLabel('Display name').fill('Annika');
  await page.getByRole('radio', { name: /Expert/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Annika' })).toBeVisible();

  await button(page, 'Share my link').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`/p/${ann.id}`);

  await button(page, 'Settings').click();
  await button(page, 'Privacy').click();
  await page.getByRole('radio', { name: /Friends and the host/ }).click();
  await expect
    .poll(() => ann.get('/me'))
    .toMatchObject({ skillLevel: 'expert', whoSeesRsvps: 'friends' });
});
