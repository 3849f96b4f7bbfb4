import AxeBuilder from '@axe-core/playwright';
import { DAY_MS } from '@local-chess/domain';
import { expect, test } from './support/fixtures.js';
import { button } from './support/locators.js';

const IN_BERLIN = { locale: 'en-GB', timezoneId: 'Europe/Berlin' };
const SETTINGS = '/settings/notifications';

const nextWeekAt = (clock) =>
  `${new Date(Date.now() + 7 * DAY_MS).toISOString().slice(0, 10)}T${clock}`;

/** Waits for the server's `ready` frame, before which a push would go unheard. */
async function openListening(open, player, path) {
  const page = await open(player, '/health', IN_BERLIN);
  const ready = new Promise((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.includes('"ready"') && resolve()),
    );
  });
  await page.goto(path);
  await ready;
  return page;
}

/** Ann's meetup with Ben going. He has nearby alerts off, so he starts with no notices. */
async function meetupWithGuest(player) {
  const host = await player({ name: 'Ann' });
  const guest = await player({ name: 'Ben' });
  await guest.patch('/me/notification-prefs', { nearbyMeetup: false });
  const event = await host.postMeetup({ title: 'Tuesday blitz', startLocal: nextWeekAt('18:00') });
  await guest.post(`/events/${event.id}/rsvp`);
  return { host, guest, event };
}

test('check 8: a new player has only the three default notifications on', async ({
  player,
  open,
}) => {
  const page = await open(await player(), SETTINGS);

  await expect(page.getByRole('switch')).toHaveCount(6);
  await expect(page.getByRole('switch', { checked: true })).toHaveText([
    /Nearby meetups/,
    /Friends’ RSVPs/,
    /New messages/,
  ]);
});

test('a switch is saved, and a failed save puts it back and offers a retry', async ({
  player,
  open,
}) => {
  const ann = await player();
  const page = await open(ann, SETTINGS);
  const changes = page.getByRole('switch', { name: 'Event changes' });
  await expect(changes).not.toBeChecked();

  await page.route('**/me/notification-prefs', (route) => route.fulfill({ status: 500 }), {
    times: 1,
  });
  await changes.click();
  await expect(page.getByText('That change was not saved.')).toBeVisible();
  await expect(changes).not.toBeChecked();

  await button(page, 'Try again').click();
  await expect(changes).toBeChecked();
  await expect.poll(async () => (await ann.get('/me/notification-prefs')).eventChange).toBe(true);
});

test('a switch can be flipped with the space bar', async ({ player, open }) => {
  const page = await open(await player(), SETTINGS);
  const clubNews = page.getByRole('switch', { name: 'Club news' });

  await clubNews.press('Space');

  await expect(clubNews).toBeChecked();
});

test('a moved meetup shows both times in Activity, though its switch is off', async ({
  player,
  open,
}) => {
  const { host, guest, event } = await meetupWithGuest(player);
  const page = await openListening(open, guest, '/');

  await host.patch(`/events/${event.id}`, { startLocal: nextWeekAt('19:30') });
  const bell = button(page, 'Activity, 1 new');
  await expect(bell).toBeVisible();
  await expect(page.getByText('has moved')).toHaveCount(0);
  await bell.click();

  const notice = button(page, /Tuesday blitz has moved/);
  await expect(notice).toContainText(/Was .*18:00 – 20:00/);
  await expect(notice).toContainText(/Now .*19:30 – 21:30/);
  await expect.poll(async () => (await guest.get('/me/notifications')).unread).toBe(0);
  await expect(notice).toContainText('New');

  await button(page, 'Back').click();
  await button(page, 'Activity').click();
  await notice.click();
  await expect(page).toHaveURL(`/e/${event.id}`);
});

test('a push shows as a banner that opens its event', async ({ player, open }) => {
  const [ann, ben] = await Promise.all([player({ name: 'Ann' }), player({ name: 'Ben' })]);
  const page = await openListening(open, ben, SETTINGS);

  const event = await ann.postMeetup({ title: 'Park rapid' });
  await button(page, /^New meetup near you: Park rapid/).click();

  await expect(page).toHaveURL(`/e/${event.id}`);
});

test('a friend request in Activity opens the sender’s profile', async ({ player, open }) => {
  const [ann, ben] = await Promise.all([player({ name: 'Ann' }), player({ name: 'Ben' })]);
  const page = await openListening(open, ben, '/activity');
  await expect(page.getByText('Nothing new yet')).toBeVisible();

  await ann.post(`/friends/${ben.id}`);
  await button(page, /Ann sent you a friend request/).click();

  await expect(page).toHaveURL(`/p/${ann.id}`);
});

for (const colorScheme of ['light', 'dark']) {
  test(`Activity and its settings pass axe in ${colorScheme}`, async ({ player, open }) => {
    const { host, guest, event } = await meetupWithGuest(player);
    await host.patch(`/events/${event.id}`, { startLocal: nextWeekAt('19:30') });
    await host.post(`/events/${event.id}/cancel`, { reason: 'The café is closed.' });
    const page = await open(guest, '/activity', { colorScheme });
    const violations = async () =>
      (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations;

    await expect(page.getByText('The café is closed.')).toBeVisible();
    expect(await violations()).toEqual([]);

    await button(page, 'Notification settings').click();
    await expect(page.getByRole('switch')).toHaveCount(6);
    expect(await violations()).toEqual([]);
  });
}
