import { expect, test } from './support/fixtures.js';
import { button, field, shown } from './support/locators.js';
import { noteOpenedLinks } from './support/openedLinks.js';

const MODERATOR = { name: 'Mo', email: 'moderator@example.org' };
test.use({ serverOptions: { env: { MODERATOR_EMAILS: MODERATOR.email } } });

async function listedClub(player, details) {
  const organiser = await player();
  const place = { name: 'Old Library', lat: organiser.city.lat, lng: organiser.city.lng };
  const club = await organiser.post('/clubs', { name: 'Rook Club', place, hours: [], ...details });
  await (await player(MODERATOR)).post(`/moderation/clubs/${club.id}/verify`);
  return { organiser, club };
}

test('a day’s spans of hours are kept, added and removed, and the contact rows open', async ({
  player,
  open,
}) => {
  const { organiser, club } = await listedClub(player, {
    hours: [
      { weekday: 6, open: '09:00', close: '11:00' },
      { weekday: 6, open: '14:00', close: '16:00' },
    ],
    contactPhone: '+49 (0)30 123456',
    contactWebsite: 'https://rook.example.org/',
  });
  const page = await open(organiser, `/c/${club.id}`);
  await button(page, 'Edit').click();
  await button(page, 'More hours on Saturday').click();
  await field(page, 'Saturday opens (3)').fill('20');
  await button(page, 'Save changes').click();
  await expect(shown(page, 'Use a time such as 19:00.')).toBeVisible();
  await field(page, 'Saturday closes (3)').fill('1');
  await button(page, 'Saturday remove hours').click();
  await button(page, 'Save changes').click();
  await expect(shown(page, '14:00–16:00, 20:00–01:00')).toHaveText('14:00–16:00, 20:00–01:00');

  const opened = await noteOpenedLinks(page);
  await button(page, /Website/).click();
  await button(page, /Phone/).click();
  await expect.poll(() => opened).toEqual(['https://rook.example.org/', 'tel:+4930123456']);
});

test('a failed list of clubs says so, and club news opens its tournament', async ({
  player,
  open,
}) => {
  const { organiser, club } = await listedClub(player, {
    sessionRules: [
      { weekday: 2, startTime: '19:00', durationMin: 120, timeControl: 'rapid', capacity: 10 },
    ],
  });
  const ben = await player({ name: 'Ben' });
  await ben.post(`/events/${club.sessions.at(-1).id}/rsvp`, {});
  await ben.patch('/me/notification-prefs', { clubNews: true });

  const page = await open(ben, '/settings');
  await page.route('**/clubs?*', (route) => route.fulfill({ status: 500 }));
  const socket = page.waitForEvent('websocket').then((one) => one.waitForEvent('framereceived'));
  await page.goto('/');
  await socket;
  await expect(shown(page, 'The clubs near you could not be loaded.')).toBeVisible();
  await page.unroute('**/clubs?*');
  await button(page, 'Try again').click();
  await expect(button(page, /^Rook Club, Old Library/)).toBeVisible();

  const { timeControl, skillMin, skillMax, startAt } = club.sessions.at(-1);
  const { id } = await organiser.post(`/clubs/${club.id}/tournaments`, {
    title: 'Spring Open',
    place: { id: club.place.id },
    startAt,
    durationMin: 600,
    timeControl,
    skillMin,
    skillMax,
    capacity: 100,
  });
  await shown(page, 'New tournament at a club where you play: Spring Open').click();
  await expect(page).toHaveURL(`/e/${id}`);
});
