import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { STAND_IN_CODE } from '@local-chess/domain';
import { startFakeProviders } from '../server/src/testing/fakeProviders.js';
import { openSocket } from '../server/src/testing/socket.js';
import { test as base, expect } from './support/fixtures.js';
import { button, shown } from './support/locators.js';
import { noteOpenedLinks } from './support/openedLinks.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
  providers: async ({}, use) => {
    const providers = await startFakeProviders();
    await use(providers);
    providers.close();
  },
  serverOptions: ({ providers }, use) =>
    use({ env: { ...providers.settings, CONTACT_EMAIL: 'help@example.org' } }),
});

test('check 6: a private Lichess link is hidden from others', async ({
  player,
  open,
  providers,
}) => {
  const ann = await player({ name: 'Ann' });
  const page = await open(ann, '/rating-links');
  await page.getByLabel('Lichess username').fill('https://lichess.org/@/Fixture_Rook42');
  await button(page, 'Link Lichess').click();
  await expect(page.getByText('Blitz 1745')).toBeVisible();

  const visitor = await open(await player({ name: 'Ben' }), `/p/${ann.id}`);
  await expect(visitor.getByText('Blitz 1745')).toBeVisible();
  await expect(visitor.getByText(/^Fetched /)).toBeVisible();

  providers.override = { status: 503 };
  const privacy = page.getByRole('switch', { name: 'Keep Lichess private' });
  await privacy.click();
  await expect(privacy).toBeChecked();

  await visitor.reload();
  await expect(button(visitor, /^Add friend/)).toBeVisible();
  await expect(visitor.getByText(/Lichess|Rook42|1745/)).toHaveCount(0);
  await expect(page.getByText('Blitz 1745')).toBeVisible();
});

test('unknown, provisional, self-declared and removed ratings', async ({ player, open }) => {
  const page = await open(await player(), '/rating-links');
  await page.getByLabel('Chess.com username').fill('fixture-nobody');
  await button(page, 'Link Chess.com').click();
  await expect(page.getByText('Not found')).toBeVisible();

  await page.getByLabel('Lichess username').fill('fixture-newpawn');
  await button(page, 'Link Lichess').click();
  await expect(page.getByText('Blitz 1384?')).toBeVisible();

  await page.getByLabel('FIDE ID').fill('1234567');
  await page.getByLabel('Classical rating').fill('900');
  await page.getByRole('switch', { name: 'Keep FIDE private' }).click();
  await button(page, 'Link FIDE').click();
  await expect(page.getByText('Use a whole number from 1400 to 3000.')).toBeVisible();
  await page.getByLabel('Classical rating').fill('1900');
  await button(page, 'Link FIDE').click();
  await expect(page.getByText('Classical 1900')).toBeVisible();
  await expect(page.getByText('Self-declared')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Keep FIDE private' })).toBeChecked();

  await button(page, 'Unlink Lichess').click();
  await expect(page.getByLabel('Lichess username')).toHaveValue('');
});

test('Settings offers my data and only the links that are set', async ({ player, open }) => {
  const ann = await player();
  const page = await open(ann, '/settings');
  await expect(button(page, /help@example.org/)).toBeVisible();
  await expect(button(page, /Terms of use/)).toHaveCount(0);

  const download = page.waitForEvent('download');
  await button(page, /^Download my data/).click();
  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.account.email).toBe(ann.email);
});

async function sendMessage(server, from, to) {
  const { accessToken } = await from.post('/auth/verify', {
    email: from.email,
    code: STAND_IN_CODE,
  });
  const socket = await openSocket(server.url, accessToken);
  socket.send({ type: 'message:send', id: randomUUID(), to: to.id, text: 'See you there' });
  await socket.received('message:new');
  socket.close();
}

test('check 12: deleting an account', async ({ server, player, open }) => {
  const [ann, ben] = [await player({ name: 'Annika' }), await player({ name: 'Ben' })];
  const hers = await ann.postMeetup();
  await ben.post(`/events/${hers.id}/rsvp`, {});
  const his = await ben.postMeetup({ title: 'Rapid in the park' });
  await ann.post(`/events/${his.id}/rsvp`, {});
  await sendMessage(server, ann, ben);
  expect(JSON.stringify(await ben.get('/conversations'))).toContain('See you there');
  expect((await ben.get('/users?q=Annika')).players).toHaveLength(1);

  const attendee = await open(ben, `/e/${hers.id}`);
  await expect(button(attendee, 'Cancel RSVP')).toBeVisible();

  const page = await open(ann, '/settings');
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Send me a code')).toBeVisible();

  await expect(shown(attendee, /cancelled/i).first()).toBeVisible();
  expect((await ben.get('/users?q=Annika')).players).toEqual([]);
  expect(JSON.stringify(await ben.get('/conversations'))).not.toContain('See you there');
  expect((await ben.get(`/events/${his.id}`)).attendees.map(({ id }) => id)).not.toContain(ann.id);
});

test('a link is edited, and a wrong new name leaves it as it was', async ({ player, open }) => {
  const ann = await player();
  await ann.put('/me/ratings/lichess', { handle: 'fixture_rook42', isPrivate: true });
  await ann.put('/me/ratings/fide', {
    handle: '1234567',
    ratings: { classical: 1900, blitz: 1700 },
  });
  const page = await open(ann, '/rating-links');

  await button(page, 'Edit Lichess').click();
  await page.getByLabel('Lichess username').fill('fixture-nobody');
  await button(page, 'Save').click();
  await expect(page.getByText('Not found')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByText('Blitz 1745')).toBeVisible();
  await button(page, 'Edit Lichess').click();
  await page.getByLabel('Lichess username').fill('fixture-newpawn');
  await button(page, 'Save').click();
  await expect(page.getByText('Blitz 1384?')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Keep Lichess private' })).toBeChecked();

  await button(page, 'Edit FIDE').click();
  await expect(page.getByLabel('Classical rating')).toHaveValue('1900');
  await page.getByLabel('Classical rating').fill('1950');
  await page.getByLabel('Blitz rating').fill('');
  await button(page, 'Save').click();
  await expect(page.getByText('Classical 1950')).toBeVisible();
  await expect(page.getByText('Blitz 1700')).toHaveCount(0);
});

test.describe('with terms set', () => {
  const env = { CONTACT_EMAIL: 'help@example.org', TERMS_URL: 'https://example.org/terms' };
  test.use({ serverOptions: { env } });

  test('the operator’s rows open their links', async ({ player, open }) => {
    const page = await open(await player(), '/settings');
    const opened = await noteOpenedLinks(page);
    await button(page, /help@example.org/).click();
    await button(page, /Terms of use/).click();
    await expect.poll(() => opened).toEqual([`mailto:${env.CONTACT_EMAIL}`, env.TERMS_URL]);
  });
});
