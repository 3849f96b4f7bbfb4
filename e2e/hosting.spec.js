import { DAY_MS, HOUR_MS } from '@local-chess/domain';
import { expect, test } from './support/fixtures.js';
import { button, field, shown, tab } from './support/locators.js';

const NEW_YORK = 5128581;

const clockIn = (timeZone, instant) =>
  new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16).replace(' ', 'T');
const inDays = (days, time) =>
  `${clockIn('Europe/Berlin', Date.now() + days * DAY_MS).slice(0, 10)}T${time}`;

const hosted = async (host) => (await host.get('/me/events?list=hosting')).events;
const openedEvent = (page) => expect(page).toHaveURL(/\/e\/[\da-f-]+$/);

async function fillIn(page, { title = 'Evening blitz', coordinates = '52.5145, 13.3501' } = {}) {
  await field(page, 'Title').fill(title);
  await tab(page, 'Drop a pin').click();
  await field(page, 'Coordinates').fill(coordinates);
  await field(page, 'Venue name').fill('Café Rochade');
}

test('check 2: a meetup posted two hours ahead is live on the map and under this week', async ({
  player,
  open,
}) => {
  const ann = await player();
  const page = await open(ann);
  await button(page, 'Post meetup').click();
  await fillIn(page, { coordinates: `52°30'52.2"N 13°21'00.4"E` });
  await field(page, 'Start').fill(clockIn('Europe/Berlin', Date.now() + 2 * HOUR_MS));
  await button(page, 'Post meetup').click();
  await openedEvent(page);
  await expect(shown(page, /^Live$/)).toBeVisible();

  await button(page, 'Back').click();
  const pin = button(page, /^Evening blitz, Café Rochade/);
  await expect(pin).toBeVisible();
  await button(page, /^This week/).click();
  await expect(pin).toBeVisible();
  expect(await hosted(ann)).toMatchObject([
    { state: 'live', goingCount: 0, place: { lat: 52.5145, lng: 13.350111 } },
  ]);
});

test('a phone in Chicago posts on the clock of a New York venue', async ({ player, open }) => {
  const ann = await player({ cityId: NEW_YORK });
  const page = await open(ann, '/post', { timezoneId: 'America/Chicago' });
  const start = inDays(6, '18:00');
  await field(page, 'Title').fill('Rapid in the park');
  await field(page, 'Search for a venue').fill('washington square');
  await button(page, /Washington Square/).click();
  await expect(shown(page, /local time in New York/)).toBeVisible();
  await field(page, 'Start').fill(start);
  await button(page, 'Post meetup').click();

  await expect(shown(page, /18:00 – 20:00 E[SD]T/)).toBeVisible();
  const [event] = await hosted(ann);
  expect(clockIn('America/New_York', event.startAt)).toBe(start);
});

test('a tap on the map sets the pin, and the venue leads the next search', async ({
  player,
  open,
}) => {
  const ann = await player();
  const page = await open(ann, '/post');
  await fillIn(page, { coordinates: '' });
  await expect(async () => {
    await field(page, 'Map for choosing the place').click({ position: { x: 90, y: 90 } });
    await expect(field(page, 'Coordinates')).toHaveValue(/^52\.\d+, 13\.\d+$/, { timeout: 2000 });
  }).toPass();
  await page.getByRole('switch', { name: "I'm playing too" }).click();
  await page.getByRole('switch', { name: 'The venue has boards' }).click();
  await button(page, 'Post meetup').click();
  await openedEvent(page);
  expect(await hosted(ann)).toMatchObject([{ goingCount: 1, venueHasBoards: true }]);

  await page.goto('/post');
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(page.getByRole('group', { name: 'Your recent venues' })).toContainText('Rochade');
});

test('each bad field gets its own message, from the form or the server', async ({
  player,
  open,
}) => {
  const page = await open(await player(), '/post');
  await field(page, 'Title').fill('ab');
  await field(page, 'Description (optional)').fill('x'.repeat(501));
  await field(page, 'Start').fill('');
  await field(page, 'Duration in minutes').fill('29');
  await field(page, 'Capacity').fill('65');
  await button(page, 'Post meetup').click();
  for (const [name, message] of [
    ['Title', 'Use at least 3 characters.'],
    ['Description (optional)', 'Use at most 500 characters.'],
    ['Search for a venue', 'Choose a venue, or drop a pin.'],
    ['Start', 'Choose a date and time.'],
    ['Duration in minutes', 'Use a whole number from 30 to 480.'],
    ['Capacity', 'Use a whole number from 2 to 64.'],
  ]) {
    await expect(field(page, name)).toHaveAccessibleDescription(message);
  }
  await expect(field(page, 'Title')).toBeFocused();

  await fillIn(page, { coordinates: 'by the window' });
  await expect(field(page, 'Coordinates')).toHaveAccessibleDescription(/No position found/);
  await field(page, 'Coordinates').fill('52,52 13,40');
  await field(page, 'Description (optional)').fill('');
  await page.getByRole('radio', { name: '3 h' }).click();
  await field(page, 'Capacity').fill('64');
  await field(page, 'Start').fill(inDays(62, '19:00'));
  await button(page, 'Post meetup').click();
  await expect(field(page, 'Start')).toHaveAccessibleDescription('Start within 60 days.');

  await field(page, 'Start').fill(inDays(50, '19:00'));
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await button(page, 'Post 4 meetups').click();
  await expect(shown(page, /only 2 can be posted/)).toBeVisible();
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await button(page, 'Post 2 meetups').click();
  await openedEvent(page);
});

test.describe('when the reply to a post is lost', () => {
  async function postAndLoseReply(page) {
    const loseReply = (route) => route.fetch().then(() => route.fulfill({ status: 502 }));
    await page.route('**/events', loseReply, { times: 1 });
    await fillIn(page);
    await button(page, 'Post meetup').click();
    await expect(shown(page, /^Not saved/)).toBeVisible();
  }

  test('the form is kept, and a retry gives one meetup as last typed', async ({ player, open }) => {
    const ann = await player();
    const page = await open(ann, '/post', { serviceWorkers: 'block' });
    await postAndLoseReply(page);
    await expect(field(page, 'Title')).toHaveValue('Evening blitz');
    await field(page, 'Capacity').fill('12');
    await button(page, 'Try again').click();
    await openedEvent(page);
    expect(await hosted(ann)).toMatchObject([{ capacity: 12, changedAt: null }]);
  });

  test('the next visit says that it was posted', async ({ player, open }) => {
    const page = await open(await player(), '/post', { serviceWorkers: 'block' });
    await postAndLoseReply(page);
    await page.reload();
    await expect(shown(page, 'Your last draft was posted after all.')).toBeVisible();
    await expect(field(page, 'Title')).toHaveValue('');
  });
});

test('a draft survives a reload and going offline, until it is discarded', async ({
  player,
  open,
}) => {
  const page = await open(await player(), '/post');
  await fillIn(page);
  await page.getByRole('radio', { name: 'Rapid' }).click();
  await page.reload();
  await expect(field(page, 'Venue name')).toHaveValue('Café Rochade');
  await expect(page.getByRole('radio', { name: 'Rapid' })).toBeChecked();

  await page.context().setOffline(true);
  await expect(shown(page, /You are offline/)).toBeVisible();
  await expect(button(page, 'Post meetup')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, 'Post meetup')).toBeEnabled();
  await expect(field(page, 'Title')).toHaveValue('Evening blitz');

  await button(page, 'Start over').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('a move asks first, counting those who joined while the form was open', async ({
  player,
  open,
}) => {
  const [ann, ...guests] = await Promise.all([player(), player(), player(), player()]);
  const { id } = await ann.postMeetup({ startLocal: inDays(2, '18:00'), hostIsPlaying: true });
  const page = await open(ann, `/e/${id}`);
  await button(page, 'Edit').click();
  await field(page, 'Start').fill(inDays(2, '19:00'));
  await Promise.all(guests.map((guest) => guest.post(`/events/${id}/rsvp`)));
  await button(page, 'Save changes').click();
  await expect(page.getByRole('dialog')).toContainText('3 people are going.');
  await button(page, 'Keep editing').click();
  expect(await hosted(ann)).toMatchObject([{ startLocal: inDays(2, '18:00') }]);

  await field(page, 'Capacity').fill('3');
  await button(page, 'Save changes').click();
  await button(page, 'Change it').click();
  await expect(field(page, 'Capacity')).toHaveAccessibleDescription(/4 are going/);
  await field(page, 'Capacity').fill('4');
  await button(page, 'Save changes').click();
  await button(page, 'Change it').click();
  await expect(shown(page, /19:00 – 21:00/)).toBeVisible();
});

test('a move to another time zone keeps the time that the form shows', async ({ player, open }) => {
  const ann = await player();
  const { id } = await ann.postMeetup({ startLocal: inDays(2, '18:00') });
  const page = await open(ann, `/e/${id}/edit`);
  await fillIn(page, { coordinates: '51.5074, -0.1278' });
  await button(page, 'Save changes').click();
  await openedEvent(page);
  expect(await hosted(ann)).toMatchObject([
    { startLocal: inDays(2, '18:00'), place: { timeZone: 'Europe/London' } },
  ]);
});

test('a series is edited and cancelled by one date or from a date on', async ({ player, open }) => {
  const ann = await player();
  await ann.postMeetup({ startLocal: inDays(2, '18:00'), weeks: 4 });
  const [first, second, third] = await hosted(ann);
  const page = await open(ann, `/e/${second.id}/edit`);
  await field(page, 'Start').fill(second.startLocal.replace('T18', 'T20'));
  await page.getByRole('radio', { name: 'This and 2 later dates' }).click();
  await button(page, 'Save changes').click();
  await openedEvent(page);

  await page.goto(`/e/${first.id}/edit`);
  await field(page, 'Title').fill('Opening night');
  await button(page, 'Save changes').click();
  await openedEvent(page);

  await page.goto(`/e/${third.id}`);
  await button(page, 'Cancel event').click();
  await page.getByRole('radio', { name: 'This and 1 later date' }).click();
  await field(page, 'Reason (optional)').fill('The café is moving');
  await button(page, 'Yes, cancel 2 dates').click();
  await expect(shown(page, '2 dates cancelled')).toBeVisible();

  const dates = (await hosted(ann)).map((date) => [
    date.title,
    date.startLocal.slice(11),
    date.state,
  ]);
  expect(dates).toEqual([
    ['Opening night', '18:00', 'live'],
    ['Blitz at the café', '20:00', 'live'],
    ['Blitz at the café', '20:00', 'cancelled'],
    ['Blitz at the café', '20:00', 'cancelled'],
  ]);
});

test('a series about to run out asks to be extended', async ({ player, open }) => {
  const ann = await player();
  const { id } = await ann.postMeetup({ startLocal: inDays(2, '18:00'), weeks: 2 });
  const page = await open(ann, `/e/${id}`);
  await expect(shown(page, /about to run out/)).toBeVisible();
  await button(page, 'Add 7 more weeks').click();
  await expect(shown(page, /8 dates follow/)).toBeVisible();
  await expect(shown(page, /about to run out/)).toBeHidden();
});

test('post again copies a meetup to the next week', async ({ player, open }) => {
  const ann = await player();
  const original = await ann.postMeetup({ startLocal: inDays(2, '18:00'), capacity: 10 });
  const page = await open(ann, `/e/${original.id}`);
  await button(page, 'Post again').click();
  await button(page, 'Post meetup').click();
  await openedEvent(page);
  const [, copy] = await hosted(ann);
  expect(copy).toMatchObject({ title: original.title, place: original.place, capacity: 10 });
  expect(Date.parse(`${copy.startLocal}Z`) - Date.parse(`${original.startLocal}Z`)).toBe(
    7 * DAY_MS,
  );
});

test('an attendee sees a note at once, and cannot rejoin once removed', async ({
  player,
  open,
}) => {
  const [ann, ben] = await Promise.all([player(), player({ name: 'Ben' })]);
  const { id } = await ann.postMeetup();
  await ben.post(`/events/${id}/rsvp`);
  const [host, guest] = await Promise.all([open(ann, `/e/${id}`), open(ben, `/e/${id}`)]);
  await expect(button(guest, 'Cancel RSVP')).toBeVisible();
  await expect(button(guest, 'Edit')).toBeHidden();

  await button(host, 'Add a note').click();
  await field(host, 'Note').fill("We're upstairs");
  await button(host, 'Send note').click();
  await expect(shown(guest, "We're upstairs")).toBeVisible();
  await button(host, 'Edit note').click();
  await button(host, 'Remove note').click();
  await expect(shown(guest, "We're upstairs")).toBeHidden();

  await button(host, 'Remove Ben').click();
  await button(host, 'Remove').click();
  await expect(shown(host, 'Ben was removed')).toBeVisible();
  await expect(shown(guest, 'The host removed you from this event.')).toBeVisible();
  await expect(button(guest, 'RSVP')).toBeDisabled();
});
