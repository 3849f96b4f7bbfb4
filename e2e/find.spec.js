import { DAY_MS, EARTH_RADIUS_KM, HOUR_MS } from '@local-chess/domain';
import { expect, savedForOffline, test } from './support/fixtures.js';
import { button, tab } from './support/locators.js';

const EMPTY = 'No chess near you yet – post a meetup.';
const HAMBURG = 2911298;

const map = (page) => page.getByRole('region', { name: 'Map of events' });
const startingIn = (ms) => new Date(Date.now() + ms).toISOString();

const northOf = ({ lat, lng }, km) => ({
  name: `Park at ${km} km`,
  address: '',
  lat: lat + (km / EARTH_RADIUS_KM) * (180 / Math.PI),
  lng,
});

async function chooseSkill(page, level) {
  await button(page, /^Skill/).click();
  await page.getByRole('radio', { name: level }).click();
}

test('check 3: an event 40 km away is listed and one 60 km away is not', async ({
  player,
  open,
}) => {
  const host = await player();
  await host.postMeetup({ title: 'Within reach', place: northOf(host.city, 40) });
  await host.postMeetup({ title: 'Out of reach', place: northOf(host.city, 60) });
  const page = await open(await player({ name: 'Ben' }));

  await expect(button(page, /^Within reach/)).toBeInViewport();
  await expect(page.getByText('1 event within 50 km')).toBeVisible();
  await button(page, 'List').click();
  await expect(page.getByText('Within reach')).toBeVisible();
  await expect(page.getByText('20–50 km')).toBeVisible();
  await expect(page.getByText('Out of reach')).toBeHidden();
});

test('check 5: the skill filter hides and shows an event by its range', async ({
  player,
  open,
}) => {
  const host = await player();
  await host.postMeetup({ title: 'Gentle games', skillMin: 'beginner', skillMax: 'intermediate' });
  const page = await open(await player({ name: 'Ben' }));
  await expect(button(page, /^Gentle games/)).toBeVisible();

  await chooseSkill(page, 'Expert');
  await expect(button(page, /^Gentle games/)).toBeHidden();
  await button(page, 'List').click();
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(button(page, 'Clear filters')).toBeVisible();

  await chooseSkill(page, 'Intermediate');
  await expect(page.getByText('Gentle games')).toBeVisible();
  await button(page, 'Map').click();
  await expect(button(page, /^Gentle games/)).toBeVisible();
});

test('check 11: offline, the map keeps its pins and "+" says why it is off', async ({
  player,
  open,
}) => {
  const host = await player();
  await host.postMeetup({ title: 'Saved for later' });
  const page = await open(await player({ name: 'Ben' }));
  const offlineBar = page.getByText(/Offline – last updated/);
  await expect(button(page, /^Saved for later/)).toBeVisible();
  await savedForOffline(page);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/distanceBand/);

  await page.context().setOffline(true);
  await expect(offlineBar).toBeVisible();
  await page.reload();
  await expect(offlineBar).toBeVisible();
  await expect(button(page, /^Saved for later/)).toBeVisible();
  await button(page, 'Post meetup').click();
  await expect(page.getByText(/Posting is disabled/)).toBeVisible();

  await button(page, 'List').click();
  await chooseSkill(page, 'Expert');
  await expect(page.getByText('Saved for later')).toBeVisible();

  await host.postMeetup({ title: 'Posted meanwhile' });
  await page.context().setOffline(false);
  await expect(offlineBar).toBeHidden();
  await expect(page.getByText('Posted meanwhile')).toBeVisible();
  await button(page, 'Post meetup').click();
  await expect(page).toHaveURL(/\/post$/);
});

test('a cluster zooms until its pins part, and a pin opens its event', async ({ player, open }) => {
  const host = await player();
  const first = await host.postMeetup({ title: 'First board', place: northOf(host.city, 1) });
  await host.postMeetup({ title: 'Second board', place: northOf(host.city, 1.3) });
  const page = await open(await player({ name: 'Ben' }));

  await button(page, '2 events in this area').click();
  await expect(button(page, /^Second board/)).toBeInViewport();
  await button(page, /^First board/).click();
  await expect(page).toHaveURL(new RegExp(`/e/${first.id}$`));
});

test('a meetup posted far from the rest comes into view on returning to the map', async ({
  player,
  open,
}) => {
  const host = await player();
  await host.postMeetup({ title: 'In the centre' });
  const page = await open(await player({ name: 'Ben' }));
  await expect(button(page, /^In the centre/)).toBeInViewport();

  await page.getByRole('tab', { name: 'Players' }).click();
  await host.postMeetup({ title: 'Far north', place: northOf(host.city, 35) });
  await tab(page, 'Map').click();
  await expect(button(page, /^Far north/)).toBeInViewport();
});

test('several events at one venue open a chooser', async ({ player, open }) => {
  const host = await player();
  await host.postMeetup({ title: 'Early round' });
  const late = await host.postMeetup({ title: 'Late round', startAt: startingIn(5 * HOUR_MS) });
  const page = await open(await player({ name: 'Ben' }));

  await button(page, '2 events at Café Zugzwang').click();
  await expect(button(page, /Early round/)).toBeVisible();
  await button(page, /Late round/).click();
  await expect(page).toHaveURL(new RegExp(`/e/${late.id}$`));
});

test('the week, time control, type and friends chips each narrow the results', async ({
  player,
  open,
}) => {
  const [host, ben, cleo] = await Promise.all(
    ['Ann', 'Ben', 'Cleo'].map((name) => player({ name })),
  );
  await host.postMeetup({ title: 'Soon blitz' });
  const later = await host.postMeetup({
    title: 'Later rapid',
    timeControl: 'rapid',
    startAt: startingIn(20 * DAY_MS),
  });
  await ben.post(`/friends/${cleo.id}`);
  await cleo.post(`/friends/${ben.id}/accept`);
  await cleo.post(`/events/${later.id}/rsvp`);
  const page = await open(ben);
  const titles = page.getByText(/^(Soon blitz|Later rapid)$/);
  await button(page, 'List').click();
  await expect(titles).toHaveText(['Soon blitz', 'Later rapid']);

  await button(page, /^This week/).click();
  await expect(titles).toHaveText(['Soon blitz']);
  await button(page, 'Clear').click();

  await button(page, 'Friends going').click();
  await expect(titles).toHaveText(['Later rapid']);
  await button(page, 'Clear').click();

  await button(page, 'Time control').click();
  await page.getByRole('checkbox', { name: 'Blitz' }).click();
  await button(page, 'Done').click();
  await expect(titles).toHaveText(['Soon blitz']);

  await button(page, 'Type').click();
  await page.getByRole('checkbox', { name: 'Tournament' }).click();
  await button(page, 'Done').click();
  await button(page, 'Clear filters').click();
  await expect(titles).toHaveCount(2);

  await page.reload();
  await expect(button(page, 'Map')).toBeVisible();
});

test('the map holds every event, and the list pages through them', async ({ player, open }) => {
  const hosts = [await player(), await player({ name: 'Cleo' })];
  for (let round = 1; round <= 56; round++) {
    await hosts[round % 2].postMeetup({
      title: `Round ${round}`,
      startAt: startingIn(round * 6 * HOUR_MS),
    });
  }
  const page = await open(await player({ name: 'Ben' }));
  await expect(button(page, '56 events at Café Zugzwang')).toBeVisible();

  await button(page, 'List').click();
  await page.getByText('Round 1', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Round 56')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test('looking at another city leaves the home city alone', async ({ player, open }) => {
  const host = await player({ cityId: HAMBURG });
  await host.postMeetup({ title: 'Harbour chess' });
  const ben = await player({ name: 'Ben' });
  const page = await open(ben);
  await expect(page.getByText(EMPTY)).toBeVisible();

  await button(page, /look somewhere else/).click();
  await page.getByRole('dialog').locator('input').fill('Hamburg');
  await button(page, /^Hamburg\W+Germany/)
    .first()
    .click();
  await expect(button(page, /^Harbour chess/)).toBeInViewport();
  expect((await ben.get('/me')).city.name).toBe('Berlin');

  await button(page, /look somewhere else/).click();
  await button(page, 'Back to Berlin').click();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('the device position is blurred before it is sent, and never saved', async ({
  player,
  open,
}) => {
  const host = await player({ cityId: HAMBURG });
  await host.postMeetup({ title: 'Harbour chess' });
  const page = await open(await player({ name: 'Ben' }), '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: 53.613579, longitude: 10.172468 },
  });
  const pins = page.waitForRequest(/pins\?lat=53\.61&lng=10\.17$/);
  await button(page, 'Use my location').click();
  await pins;
  await expect(button(page, /^Harbour chess/)).toBeVisible();

  // Opening an event makes the app save its cache again.
  await button(page, /^Harbour chess/).click();
  const saved = () => page.evaluate(() => Object.values(localStorage).join());
  await expect.poll(saved).toContain('Harbour chess');
  expect(await saved()).not.toMatch(/"device"|"lat":53\.61,"lng":10\.17\b/);
});

test('a refused location is explained once', async ({ player, open }) => {
  const page = await open(await player(), '/', { permissions: [] });
  const explanation = page.getByText(/measured from the centre of Berlin/);
  await button(page, 'Use my location').click();
  await expect(explanation).toBeVisible({ timeout: 20_000 });

  await page.reload();
  await button(page, 'Use my location').click();
  await expect(page.getByText('Your location is not available.')).toBeVisible({ timeout: 20_000 });
  await expect(explanation).toBeHidden();
});

test('without WebGL, the drawn map pans, zooms and opens a pin', async ({ player, open }) => {
  const host = await player();
  const event = await host.postMeetup({ title: 'Plain board', place: northOf(host.city, 1) });
  const page = await open(await player({ name: 'Ben' }));
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await page.reload();
  await expect(map(page).getByText('5 km')).toBeAttached();
  const pin = button(page, /^Plain board/);
  const start = await pin.boundingBox();

  await page.mouse.move(start.x - 100, start.y + 100);
  await page.mouse.down();
  await page.mouse.move(start.x - 100, start.y + 20, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await pin.boundingBox()).y).toBeLessThan(start.y - 40);

  const panned = await pin.boundingBox();
  await button(page, 'Zoom out').click();
  await expect.poll(async () => (await pin.boundingBox()).y).toBeGreaterThan(panned.y + 10);
  await pin.click();
  await expect(page).toHaveURL(new RegExp(`/e/${event.id}$`));
});
