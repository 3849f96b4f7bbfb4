import { bubble, composer, say, setHidden, transcript, write } from './support/chat.js';
import { expect, savedForOffline, test as base } from './support/fixtures.js';
import { button } from './support/locators.js';

const PARIS = 2988507;
const AFTER_RECONNECT = { timeout: 30_000 };

const test = base.extend({
  ann: async ({ player }, use) => use(await player({ name: 'Ann' })),
  ben: async ({ player }, use) => use(await player({ name: 'Ben' })),
});

const threadWith = ({ id }) => `/messages/${id}`;
const numbered = (from, count) => Array.from({ length: count }, (_, index) => `m${from + index}`);
const unreadOf = async (player) => (await player.get('/conversations')).unread;
const alertsOf = async (player) =>
  (await player.get('/me/notifications')).notifications.filter(({ type }) => type === 'newMessage');

test('Send leaves the focus in the composer, so the keyboard stays open', async ({
  ann,
  ben,
  open,
}) => {
  const page = await open(ann, threadWith(ben));
  await write(page, 'e4');
  await expect(bubble(page, /e4.*Sent$/)).toBeVisible();
  await expect(composer(page)).toBeFocused();
});

test('check 10: after B blocks A, A can neither open the profile nor send a message', async ({
  ann,
  ben,
  open,
  server,
}) => {
  const annPage = await open(ann, `/p/${ben.id}`);
  await button(annPage, 'Message').click();
  await write(annPage, 'Fancy a game?');
  await expect(bubble(annPage, /Fancy a game.*Sent$/)).toBeVisible();

  const benPage = await open(ben, '/messages');
  await expect(benPage.getByLabel('Messages, 1 unread')).toBeVisible();
  await button(benPage, /^Ann, 1 unread/).click();
  await expect(benPage.getByText('New messages')).toBeVisible();
  await expect(button(benPage, 'Reply')).toBeVisible();
  await button(benPage, 'Block').click();
  await benPage.getByLabel('Block Ann?').getByRole('button', { name: 'Block' }).click();
  await expect(benPage.getByText('Ann is blocked')).toBeVisible();

  await annPage.reload();
  await expect(annPage.getByText('This player is not available.')).toBeVisible();
  await expect(composer(annPage)).toHaveCount(0);
  expect(await say(server, ann, ben, 'Hello?')).toMatchObject({ error: 'not_allowed' });
  await annPage.goto(`/p/${ben.id}`);
  await expect(annPage.getByRole('heading', { name: /not available/ })).toBeVisible();
  await expect(ann.get(`/users/${ben.id}`)).rejects.toThrow('404');

  // The thread stays, so that Ben can still report from it.
  await bubble(benPage, /Fancy a game/).click();
  await button(benPage, 'Report message').click();
  await benPage.getByRole('radio', { name: 'Spam or a scam' }).click();
  await button(benPage, 'Send report').click();
  await expect(benPage.getByText('Report sent')).toBeVisible();
  expect(await transcript(benPage)).toEqual(['Fancy a game?']);
});

test('a backgrounded thread gets one push, and its message stays unread', async ({
  ann,
  ben,
  open,
  server,
}) => {
  await say(server, ann, ben, 'e4');
  const page = await open(ben, threadWith(ann));
  await expect.poll(() => unreadOf(ben)).toBe(0);
  const pushes = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => payload.includes('"push"') && pushes.push(payload)),
  );
  await page.reload();
  await composerIsReady(page);
  await say(server, ann, ben, 'Seen');
  await expect.poll(() => unreadOf(ben)).toBe(0);
  expect(pushes).toHaveLength(0);

  await setHidden(page, true);
  await say(server, ann, ben, 'Unseen');
  await expect(bubble(page, /Unseen/)).toBeVisible();
  await expect.poll(() => pushes).toHaveLength(1);
  expect(await unreadOf(ben)).toBe(1);

  await setHidden(page, false);
  await expect.poll(() => unreadOf(ben)).toBe(0);
  expect(await alertsOf(ben)).toEqual([]);
});

async function composerIsReady(page) {
  await button(page, 'Reply').click();
  await expect(button(page, 'Send a meetup')).toBeEnabled();
}

test('a conversation survives going offline and a server restart', async ({
  ann,
  ben,
  open,
  server,
}) => {
  test.slow();
  const annPage = await open(ann, threadWith(ben));
  const benPage = await open(ben, threadWith(ann));
  await write(annPage, 'e4');
  await composerIsReady(benPage);
  await expect(bubble(annPage, /e4.*Read$/)).toBeVisible();
  await composer(benPage).fill('<b>e5</b>');
  await expect(annPage.getByText('Ben is typing')).toBeVisible();
  await composer(benPage).press('Enter');
  await expect(bubble(annPage, '<b>e5</b>')).toBeVisible();

  await savedForOffline(benPage);
  await composer(benPage).fill('Nc6');
  await expect
    .poll(() => benPage.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/text[\\":]+<b>e5/);
  await benPage.context().setOffline(true);
  await benPage.reload();
  await expect(benPage.getByText('Not connected')).toBeVisible();
  await expect(composer(benPage)).toHaveValue('Nc6');
  await expect(button(benPage, 'Send')).toBeDisabled();
  await write(annPage, 'Nf3');
  await expect(bubble(annPage, /Nf3.*Sent$/)).toBeVisible();
  expect(await transcript(benPage)).toEqual(['e4', '<b>e5</b>']);

  await benPage.context().setOffline(false);
  await expect(bubble(benPage, /Nf3/)).toBeVisible(AFTER_RECONNECT);
  await button(benPage, 'Send').click();
  await expect(bubble(benPage, /Nc6.*Read$/)).toBeVisible();

  await server.restart(() => expect(annPage.getByText('Not connected')).toBeVisible());
  await expect(annPage.getByText('Not connected')).toBeHidden(AFTER_RECONNECT);
  await write(annPage, 'Bb5');
  await expect(bubble(annPage, /Bb5.*Read$/)).toBeVisible(AFTER_RECONNECT);
  for (const page of [annPage, benPage]) {
    expect(await transcript(page)).toEqual(['e4', '<b>e5</b>', 'Nf3', 'Nc6', 'Bb5']);
  }
});

test('older pages load, and the limit says when to send again', async ({
  ann,
  ben,
  open,
  server,
}) => {
  await say(server, ann, ben, ...numbered(1, 30));
  // Read on another device first, since all that is unread would be loaded at once.
  await open(ben, threadWith(ann));
  await expect.poll(() => unreadOf(ben)).toBe(0);
  await say(server, ben, ann, ...numbered(31, 30));
  const page = await open(ben, threadWith(ann));
  await write(page, 'One too many');
  await expect(page.getByText(/You can send again in \d+ s/)).toBeVisible();
  await expect(bubble(page, /One too many.*Not sent$/)).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();

  await expect(async () => {
    await page.getByTestId('transcript').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(bubble(page, /: m1,/)).toBeInViewport({ timeout: 300 });
  }).toPass();
  await button(page, 'Jump to latest').click();
  await expect(bubble(page, /: m60,/)).toBeInViewport();
});

test('a meetup sent in a message can be joined from the thread', async ({ ann, ben, open }) => {
  const meetup = await ann.postMeetup({ title: 'Park rapid' });
  const annPage = await open(ann, `/e/${meetup.id}`);
  await button(annPage, 'Send in a message').click();
  await button(annPage, /Ben/).click();
  await button(annPage, 'Send').click();
  await expect(bubble(annPage, /Sent$/)).toBeVisible();

  const benPage = await open(ben, `/e/${meetup.id}`);
  await button(benPage, 'Message host').click();
  const card = benPage.getByTestId('transcript').getByRole('article', { name: 'Park rapid' });
  await button(card, /RSVP/).click();
  await expect.poll(async () => (await ben.get(`/events/${meetup.id}`)).isGoing).toBe(true);
});

test('where writing is not allowed, the app says why first', async ({ ann, ben, open, player }) => {
  const meetup = await ann.postMeetup();
  const visitorPage = await open(await player({ name: 'Zoé', cityId: PARIS }), `/e/${meetup.id}`);
  await expect(visitorPage.getByText('players in your own city')).toBeVisible();
  await expect(button(visitorPage, 'Message host')).toBeDisabled();
  await expect(button(visitorPage, /^Add/).first()).toBeEnabled();

  const annPage = await open(ann, '/settings/privacy');
  await annPage.getByRole('radio', { name: /Friends only/ }).click();
  await expect.poll(async () => (await ann.get('/me')).whoCanMessage).toBe('friends');
  const benPage = await open(ben, threadWith(ann));
  await expect(benPage.getByText('from friends only')).toBeVisible();
  await expect(composer(benPage)).toHaveCount(0);
});

test('a thread is found by name, opens at its first unread message, and can be muted', async ({
  ann,
  ben,
  open,
  player,
  server,
}) => {
  await say(server, ann, ben, ...numbered(1, 28));
  await say(server, await player({ name: 'Cem' }), ben, 'Hello');
  const page = await open(ben, '/messages', { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(page.getByText('Cem')).toBeVisible();
  await page.getByRole('textbox', { name: 'Search conversations' }).fill('ANN');
  await expect(page.getByText('Cem')).toBeHidden();
  await button(page, /^Ann, 28 unread/).click();
  await expect(page.getByText('New messages')).toBeInViewport();

  await bubble(page, /: m2,/).click();
  await button(page, 'Copy text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('m2');

  await button(page, 'Conversation options').click();
  await button(page, /^Mute/).click();
  await button(page, 'Back').click();
  await expect(button(page, /^Ann, Muted/)).toBeVisible();
});
