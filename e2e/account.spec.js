import { STAND_IN_CODE } from '@local-chess/domain';
import { expect, savedForOffline, test } from './support/fixtures.js';
import { button, field, tab } from './support/locators.js';

const NO_CHESS = 'No chess near you yet – post a meetup.';

const mapTab = (page) => tab(page, 'Map');

async function askForCode(page, email) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
}

async function enterCode(page, code = STAND_IN_CODE) {
  await field(page, 'Code').fill(code);
  await button(page, 'Sign in').click();
}

async function signIn(page, email) {
  await askForCode(page, email);
  await enterCode(page);
}

async function signInByPassword(page, email, password) {
  await button(page, 'Use a password').click();
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function onboard(page, name) {
  await field(page, 'Display name').fill(name);
  await field(page, 'Your city').fill('Berlin');
  await button(page, /^Berlin, .*Germany$/)
    .first()
    .click();
  await button(page, 'Find chess near me').click();
}

async function signOut(page) {
  await button(page, 'Sign out').click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await button(page, 'Sign out').last().click();
  await expect(field(page, 'E-mail address')).toBeVisible();
}

const refusal = (status, code) => ({ status, json: { error: { code, message: 'Refused.' } } });
const deviceStorage = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('check 1: a new address leads through Onboarding to an empty Map', async ({ open }) => {
  const page = await open(null);
  await signIn(page, 'new@example.org');
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await onboard(page, 'Nadia');
  await expect(page.getByText(NO_CHESS)).toBeVisible();
});

test('mistakes show beside their field, and nothing typed is lost', async ({ open }) => {
  const page = await open(null);
  await askForCode(page, 'not an address');
  await expect(page.getByText('Enter an e-mail address, like')).toBeVisible();
  await askForCode(page, 'new@example.org');
  await enterCode(page, '123456');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await enterCode(page);

  await field(page, 'Display name').fill('N');
  await button(page, 'Find chess near me').click();
  await expect(page.getByText('Use at least 2 characters.')).toBeVisible();
  await expect(page.getByText('Choose your city.')).toBeVisible();
  await expect(field(page, 'Display name')).toHaveValue('N');
});

test('a location becomes a city, leaves the device rounded and is not kept', async ({ open }) => {
  const geolocation = { latitude: -23.561234, longitude: -46.655678 };
  const page = await open(null, '/', { geolocation, permissions: ['geolocation'] });
  await signIn(page, 'new@example.org');
  const lookup = page.waitForRequest(/places\/reverse/);
  await button(page, 'Use my location').click();
  expect((await lookup).url()).toMatch(/lat=-23\.56&lng=-46\.66$/);
  await expect(page.getByText('São Paulo', { exact: true })).toBeVisible();
  expect(await deviceStorage(page)).not.toContain('-46.66');
});

test.describe('with real codes', () => {
  test.use({ serverOptions: { args: ['start'] } });

  test('Welcome says where the code is, and offers another after a minute', async ({
    page,
    server,
  }) => {
    const codes = () => [...server.output().matchAll(/code for \S+ (\d{6})/g)].map((hit) => hit[1]);
    await page.clock.install();
    await page.goto('/');
    await askForCode(page, 'new@example.org');
    await expect(page.getByText(/printed in the terminal/)).toBeVisible();
    await expect(button(page, /Send a new code in/)).toBeDisabled();
    await page.clock.fastForward(61_000);
    await button(page, 'Send a new code').click();
    await expect.poll(codes).toHaveLength(2);
    await enterCode(page, codes()[1]);
    await expect(field(page, 'Display name')).toBeVisible();
  });
});

test('a password is set in Settings, and reset with a code', async ({ open, player }) => {
  const ann = await player();
  const page = await open(ann, '/settings');
  await button(page, /Set a password/).click();
  await field(page, 'New password').fill('knight to f3');
  await button(page, 'Save password').click();
  await expect(button(page, /Change password/)).toBeVisible();

  const second = await open(null);
  await signInByPassword(second, ann.email, 'pawn to e4');
  await expect(second.getByText('That address and password do not match.')).toBeVisible();
  await button(second, 'Forgot your password?').click();
  await button(second, 'Send me a code').click();
  await field(second, 'Code').fill(STAND_IN_CODE);
  await field(second, 'New password').fill('pawn to e4');
  await button(second, 'Save and sign in').click();
  await expect(mapTab(second)).toBeVisible();

  const third = await open(null);
  await signInByPassword(third, ann.email, 'pawn to e4');
  await expect(mapTab(third)).toBeVisible();
});

test('changing a password after a password sign-in asks for a code', async ({ open, player }) => {
  const ann = await player();
  await ann.put('/me/password', { password: 'knight to f3' });
  const page = await open(null, '/settings');
  await signInByPassword(page, ann.email, 'knight to f3');
  await button(page, /Change password/).click();
  await field(page, 'New password').fill('pawn to e4');
  await button(page, 'Save password').click();
  await field(page, 'Code').fill(STAND_IN_CODE);
  await button(page, 'Save password').click();
  await expect(page.getByText('Password saved.')).toBeVisible();
});

test('the home city changes in Settings', async ({ open, player }) => {
  const ann = await player();
  const page = await open(ann, '/settings');
  await button(page, /City.*Berlin/).click();
  await field(page, 'Search for a city').fill('Tokyo');
  await button(page, /^Tokyo, .*Japan$/)
    .first()
    .click();
  await expect(button(page, /City.*Tokyo/)).toBeVisible();
  expect((await ann.get('/me')).city.name).toBe('Tokyo');
});

test('five calls with an expired token share one refresh', async ({ open, player }) => {
  const page = await open(await player(), '/settings', { serviceWorkers: 'block' });
  await expect(button(page, 'Sign out')).toBeVisible();

  // A reload starts the first screens' calls together. They are held, then refused all at once.
  const held = [];
  const retried = new Set();
  let refreshes = 0;
  await page.route(/\/(me|events|friends|places)\b/, async (route) => {
    if (held.length >= 5) return route.fallback();
    held.push(route);
    if (held.length < 5) return;
    page.on('request', (request) => (refreshes += request.url().endsWith('/auth/refresh')));
    page.on('response', (reply) => reply.ok() && retried.add(reply.url()));
    await Promise.all(held.map((call) => call.fulfill(refusal(401, 'unauthorized'))));
  });
  await page.goto('/');

  const succeeded = () => held.filter((call) => retried.has(call.request().url()));
  await expect.poll(() => succeeded().length).toBe(5);
  expect(refreshes).toBe(1);
  await expect(mapTab(page)).toBeVisible();
});

test('a failing refresh keeps the sign-in, and a refused one ends it', async ({ open, player }) => {
  const page = await open(await player(), '/', { serviceWorkers: 'block' });
  await expect(mapTab(page)).toBeVisible();

  await page.route('/auth/refresh', (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), page.reload()]);
  await expect(mapTab(page)).toBeVisible();

  // An open app would try again by itself, and show the notice before the reload.
  await page.goto('about:blank');
  await page.unroute('/auth/refresh');
  await page.context().clearCookies();
  await page.goto('/');
  await expect(page.getByText('You were signed out.')).toBeVisible();
});

test('offline, a player stays signed in, and a sign-out sticks', async ({ open, player }) => {
  const ann = await player();
  const page = await open(ann, '/settings');
  await expect(page.getByText(ann.email)).toBeVisible();
  await savedForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(ann.email)).toBeVisible();

  await signOut(page);
  await page.context().setOffline(false);
  await page.reload();
  await expect(field(page, 'E-mail address')).toBeVisible();
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test('on a shared phone, nothing of the first player is left', async ({ open, player }) => {
  const ann = await player({ name: 'Annika' });
  const ben = await player({ name: 'Ben', cityId: 1850147 });
  const meetup = await ann.postMeetup({ title: 'Annika’s blitz night' });
  const page = await open(ann, `/e/${meetup.id}`);
  await expect.poll(() => deviceStorage(page)).toContain(meetup.title);

  await page.goto('/settings');
  await signOut(page);
  await signIn(page, ben.email);
  await expect(page.getByText(NO_CHESS)).toBeVisible();
  const stored = await deviceStorage(page);
  for (const trace of [ann.id, ann.email, ann.name]) expect(stored).not.toContain(trace);
});

test('a shared link opens its meetup after sign-in and onboarding', async ({ open, player }) => {
  const meetup = await (await player()).postMeetup({ title: 'Rapid in the park' });
  const page = await open(null, `/e/${meetup.id}`);
  await signIn(page, 'invited@example.org');
  await onboard(page, 'Ines');
  await expect(page.getByRole('heading', { name: meetup.title })).toBeVisible();
  await button(page, 'Back').click();
  await expect(mapTab(page)).toBeVisible();
});
