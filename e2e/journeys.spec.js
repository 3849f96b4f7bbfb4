import { bubble, say } from './support/chat.js';
import { expect, savedForOffline, test } from './support/fixtures.js';
import { button, confirm, field } from './support/locators.js';

const TARTU = 588335;
const LONDON = 2643743;
const MODERATOR = 'mod@example.org';

test.use({ serverOptions: { env: { MODERATOR_EMAILS: MODERATOR } } });

const savedOnDevice = (page, text) =>
  expect.poll(() => page.evaluate(() => String(Object.values(localStorage)))).toContain(text);

test('a newcomer in an empty city is always shown a next step', async ({ player, open }) => {
  const page = await open(await player({ cityId: TARTU }), '/new-message');
  await expect(button(page, 'Share my link')).toBeVisible();

  await page.goto('/post');
  await expect(page.getByText('No venues are listed near Tartu yet.')).toBeVisible();
  await field(page, 'Search for a venue').fill('Kohvik Werner');
  await button(page, 'Add your own venue').click();
  await expect(field(page, 'Venue name')).toHaveValue('Kohvik Werner');
});

test('a traveller is offered venues in the city on their map', async ({ player, open }) => {
  const page = await open(await player({ cityId: LONDON }));
  await button(page, /look somewhere else/).click();
  await field(page, 'Search for a city').fill('Berlin');
  await button(page, /^Berlin, .*Germany$/).click();
  await button(page, 'Post meetup').click();
  await expect(page.getByRole('group', { name: 'Near Berlin' })).toBeVisible();
});

test('a traveller who reopens the app with no signal finds the city they looked at', async ({
  player,
  open,
}) => {
  await (await player({ cityId: TARTU })).postMeetup({ title: 'Tartu blitz' });
  const page = await open(await player({ cityId: LONDON }));
  await savedForOffline(page);
  await button(page, /look somewhere else/).click();
  await field(page, 'Search for a city').fill('Tartu');
  await button(page, /^Tartu, .*Estonia$/).click();
  await button(page, /^Tartu blitz/).waitFor();
  await savedOnDevice(page, '{"pins":[{');
  await page.context().setOffline(true);

  await page.reload();
  await button(page, /look somewhere else/).click();
  await button(page, 'Back to Tartu').click();
  await expect(button(page, /^Tartu blitz/)).toBeVisible();
});

test('a weekly host cannot post a copy on top of next week’s date', async ({ player, open }) => {
  const hana = await player({ name: 'Hana' });
  const first = await hana.postMeetup({ weeks: 2 });
  const page = await open(hana, `/e/${first.id}`);
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(button(page, 'Post again')).toBeHidden();
});

test('a cancelled date of a weekly meetup is named, and leads to the next', async ({
  player,
  open,
}) => {
  const [ann, hana] = await Promise.all([player(), player({ name: 'Hana' })]);
  const { id } = await hana.postMeetup({ weeks: 2 });
  await ann.post(`/events/${id}/rsvp`);
  await hana.post(`/events/${id}/cancel`, {});

  const page = await open(ann, '/activity');
  await button(page, /was cancelled \w{3},? \d+ \w+, \d+:\d\d/).click();
  await button(page, /^Next date/).click();
  await button(page, 'RSVP').click();
  await expect(page.getByText('You’re going')).toBeVisible();
});

test('an unwanted message is opened from its alert, reported and blocked', async ({
  server,
  player,
  open,
}) => {
  const [ann, cem] = await Promise.all([player(), player({ name: 'Cem' })]);
  const page = await open(ann, `/messages/${cem.id}`);
  // Send is enabled only on an open socket, which the alert needs.
  await field(page, 'Your message').fill('x');
  await expect(button(page, 'Send')).toBeEnabled();
  await field(page, 'Your message').clear();
  await button(page, 'Back').click();
  await say(server, cem, ann, 'Answer me');
  await button(page, /Cem sent you a message/).click();

  await button(page, 'Report').click();
  await expect(page.getByText('“Answer me”')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Block').click();
  await confirm(page, 'Block');
  await expect(page.getByText('You blocked Cem.')).toBeVisible();

  await page.goto('/messages');
  await button(page, /^Cem, Blocked/).click();
  await button(page, 'Unblock Cem').click();
  await confirm(page, 'Unblock');
  await expect(button(page, 'Reply')).toBeVisible();
});

test('a meetup is sent from the composer, and its directions are copied', async ({
  player,
  open,
}) => {
  const [ann, ben] = await Promise.all([player(), player({ name: 'Ben' })]);
  const { place } = await ann.postMeetup();
  const page = await open(ann, `/messages/${ben.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
    userAgent: 'A computer with no maps app',
  });
  await button(page, 'Send a meetup').click();
  await button(page, /^Blitz at the café/).click();
  await expect(bubble(page, /^You: Blitz at the café, \d/)).toBeVisible();

  await button(page, 'Manage').click();
  await button(page, 'Directions').click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${place.lat}, ${place.lng}`,
  );
});

test('on a train with no signal, events and messages that were never opened can be read', async ({
  server,
  player,
  open,
}) => {
  const [ann, hana] = await Promise.all([player(), player({ name: 'Hana' })]);
  const mine = await hana.postMeetup();
  const other = await hana.postMeetup({ title: 'Rapid night' });
  await ann.post(`/events/${mine.id}/rsvp`);
  await say(server, hana, ann, 'We are upstairs', 'See you soon');
  const page = await open(ann);
  await savedForOffline(page);
  for (const text of ['Rapid night', 'directions', 'We are upstairs', 'refusal'])
    await savedOnDevice(page, text);
  await page.context().setOffline(true);

  await page.goto(`/e/${other.id}`);
  await expect(page.getByText('Market Square 1')).toBeVisible();
  await page.goto(`/e/${mine.id}`);
  await expect(page.getByRole('list', { name: 'Who’s going' })).toContainText('Ann');
  await page.goto(`/messages/${hana.id}`);
  await expect(bubble(page, /We are upstairs/)).toBeVisible();
});

test('a sign-out made offline ends the session when the network returns', async ({
  player,
  open,
}) => {
  const page = await open(await player(), '/settings');
  const context = page.context();
  await button(page, 'Sign out').click();
  await context.setOffline(true);
  await confirm(page, 'Sign out');
  await expect(button(page, 'Send me a code')).toBeVisible();
  const [{ value: refreshToken }] = await context.cookies();

  await context.setOffline(false);
  await expect.poll(() => context.cookies()).toEqual([]);
  const refresh = await context.request.post('/auth/refresh', { data: { refreshToken } });
  expect(refresh.status()).toBe(401);
});

test('a seat at a hidden event can be given up', async ({ player, open }) => {
  const [ann, hana, moderator] = await Promise.all([
    player(),
    player({ name: 'Hana' }),
    player({ name: 'Mo', email: MODERATOR }),
  ]);
  const { id } = await hana.postMeetup();
  await ann.post(`/events/${id}/rsvp`);
  await moderator.post(`/moderation/events/${id}/hide`);

  const page = await open(ann, `/e/${id}`);
  await button(page, 'Cancel RSVP').click();
  await button(page, 'Give up seat').click();
  await expect.poll(async () => (await ann.get('/me/events?list=going')).events).toEqual([]);
  await button(page, 'Find chess nearby').click();
  await expect(button(page, 'Post meetup')).toBeVisible();
});
