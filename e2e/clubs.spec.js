import { expect, test } from './support/fixtures.js';
import { button, card, confirm, field, shown, tab } from './support/locators.js';

const MODERATOR = { name: 'Mo', email: 'moderator@example.org' };
test.use({ serverOptions: { env: { MODERATOR_EMAILS: MODERATOR.email } } });

async function listedClub(organiser, moderator, overrides) {
  const { lat, lng } = organiser.city;
  const club = await organiser.post('/clubs', {
    name: 'Rook Club',
    place: { name: 'Old Library', address: 'Tower Street 8', lat, lng },
    hours: [],
    ...overrides,
  });
  await moderator.post(`/moderation/clubs/${club.id}/verify`);
  return club;
}

test('a club is submitted and verified, and a player RSVPs to a session', async ({
  player,
  open,
}) => {
  test.slow();
  const [ann, ben, mo] = [await player(), await player({ name: 'Ben' }), await player(MODERATOR)];
  const organiser = await open(ann, '/profile');
  await button(organiser, /My clubs/).click();
  await button(organiser, 'Submit a club').click();
  await field(organiser, 'Club name').fill('Rook Club');
  await tab(organiser, 'Drop a pin').click();
  await field(organiser, 'Coordinates').fill('52.5145, 13.3501');
  await field(organiser, 'Venue name').fill('Old Library');
  await organiser.getByRole('switch', { name: 'Tuesday' }).click();
  await field(organiser, 'Tuesday opens').fill('25');
  await field(organiser, 'Phone (optional)').fill('+49 30 123456');
  await field(organiser, 'Website (optional)').fill('rook.example.org');
  await button(organiser, 'Add a session').click();
  await organiser.getByRole('radio', { name: 'Tuesday' }).click();
  await button(organiser, 'Submit for review').click();
  await expect(shown(organiser, 'Use a time such as 19:00.').first()).toBeVisible();
  await field(organiser, 'Tuesday opens').fill('1730');
  await button(organiser, 'Submit for review').click();
  await expect(organiser).toHaveURL(/\/c\/[\da-f-]+$/);
  await expect(shown(organiser, 'Pending verification').first()).toBeVisible();
  await expect(shown(organiser, '17:30–22:00').first()).toBeVisible();

  const visitor = await open(ben, organiser.url());
  await expect(shown(visitor, 'This club is not listed').first()).toBeVisible();

  const moderator = await open(mo, '/profile');
  await button(moderator, /Moderation/).click();
  await button(moderator, 'Verify').click();
  await expect(shown(moderator, 'No clubs are waiting').first()).toBeVisible();
  await expect(shown(organiser, /^Verified$/)).toBeVisible();

  await visitor.goto('/');
  await button(visitor, /^Rook Club, Old Library/).click();
  await expect(shown(visitor, /^Verified$/).first()).toBeVisible();
  await expect(shown(visitor, 'https://rook.example.org').first()).toBeVisible();
  await button(visitor, 'RSVP').first().click();
  await expect(button(visitor, 'Cancel RSVP')).toBeVisible();
  await expect
    .poll(async () => (await ben.get('/me/events?list=going')).events)
    .toMatchObject([{ type: 'session', goingCount: 1 }]);

  await organiser.goto('/activity');
  await shown(organiser, 'Rook Club is verified and on the map').first().click();
  await button(organiser, 'Edit').click();
  await field(organiser, 'Start time').fill('20');
  await button(organiser, 'Save changes').click();
  await expect(shown(organiser, 'Club saved').first()).toBeVisible();
  const [session] = (await ben.get('/me/events?list=going')).events;
  expect(session.startLocal).toContain('T20:00');
});

test('a player claims a club from the list, then posts a tournament', async ({ player, open }) => {
  const [ann, ben, mo] = [await player(), await player({ name: 'Ben' }), await player(MODERATOR)];
  await listedClub(ann, mo);
  const page = await open(ben);
  await expect(button(page, /^Rook Club, Old Library/)).toBeVisible();
  await button(page, /List/).click();
  await button(page, /Rook Club/).click();
  await button(page, /Claim this club/).click();
  await page.getByLabel(/How can a moderator check/).fill('I am the secretary.');
  await button(page, 'Send claim').click();
  await expect(shown(page, 'Claim sent').first()).toBeVisible();

  const moderator = await open(mo, '/moderate');
  await tab(moderator, /Claims/).click();
  await button(card(moderator, 'I am the secretary.'), 'Approve').click();
  await confirm(moderator, 'Approve');
  await expect(shown(moderator, 'No claims are waiting').first()).toBeVisible();

  await button(page, 'Post tournament').click();
  await field(page, 'Title').fill('Spring Open');
  await field(page, 'Capacity').fill('200');
  await button(page, 'Post tournament').click();
  await expect(page).toHaveURL(/\/e\/[\da-f-]+$/);
  await button(page, /About the club/).click();
  await expect(card(page, 'Spring Open').last()).toContainText('200');
});

test('a moderator hides an event, suspends its host and undoes both', async ({ player, open }) => {
  const [ann, ben, mo] = [await player(), await player({ name: 'Ben' }), await player(MODERATOR)];
  const { id } = await ann.postMeetup();
  await ben.post('/reports', { targetType: 'event', targetId: id, reason: 'Spam' });
  await ben.post('/reports', { targetType: 'user', targetId: ann.id, reason: 'Rude' });

  const page = await open(mo, '/moderate');
  await tab(page, /Reports/).click();
  await button(card(page, 'Spam'), 'Hide').click();
  await confirm(page, 'Hide');
  await expect(card(page, 'Spam')).toHaveCount(0);
  await button(card(page, 'Rude'), 'Suspend').click();
  await confirm(page, 'Suspend');
  await expect(shown(page, 'No open reports').first()).toBeVisible();
  await expect(ben.get(`/events/${id}`)).rejects.toThrow('404');

  const suspended = await open(ann, '/club-form');
  await expect(shown(suspended, /Your account is suspended/).first()).toBeVisible();
  await expect(button(suspended, 'Submit for review')).toBeDisabled();
  await suspended.goto('/moderate');
  await expect(shown(suspended, 'Only moderators can open this').first()).toBeVisible();

  await tab(page, 'Log').click();
  await button(card(page, 'Player suspended'), 'Undo').click();
  await button(card(page, 'Event hidden'), 'Undo').click();
  await expect(button(page, 'Undo')).toHaveCount(0);
  expect((await ann.get('/me')).status).toBe('active');
  expect((await ben.get(`/events/${id}`)).state).toBe('live');
});

test('a moderator rejects a club and dismisses a report, and a suspension shows at once', async ({
  player,
  open,
}) => {
  const [ann, ben, mo] = [await player(), await player({ name: 'Ben' }), await player(MODERATOR)];
  const { id } = await listedClub(ann, mo);
  await ben.post('/reports', { targetType: 'club', targetId: id, reason: 'Closed down' });
  await ann.patch(`/clubs/${id}`, { name: 'Renamed Club' });

  const page = await open(mo, '/moderate');
  await tab(page, /Reports/).click();
  await button(card(page, 'Closed down'), 'Dismiss').click();
  await expect(shown(page, 'No open reports').first()).toBeVisible();
  await tab(page, /Clubs/).click();
  await button(card(page, 'Renamed Club'), 'Reject').click();
  await confirm(page, 'Reject');
  await expect.poll(async () => (await ann.get(`/clubs/${id}`)).verification).toBe('rejected');

  const form = await open(ben, '/post');
  await expect(field(form, 'Title')).toBeVisible();
  await mo.post(`/moderation/users/${ben.id}/suspend`);
  await expect(shown(form, /suspended/).first()).toBeVisible();
});

test('an organiser cancels one date of a session', async ({ player, open }) => {
  const ann = await player();
  const sessionRules = [
    { weekday: 2, startTime: '19:00', durationMin: 120, timeControl: 'rapid', capacity: 10 },
  ];
  const { id, sessions } = await listedClub(ann, await player(MODERATOR), { sessionRules });
  const page = await open(ann, `/e/${sessions.at(-1).id}`);
  await button(page, 'Cancel event').click();
  await button(page, 'Yes, cancel it').click();
  const cancelled = async () =>
    (await ann.get(`/clubs/${id}`)).sessions.filter(({ state }) => state === 'cancelled');
  await expect.poll(cancelled).toMatchObject([{ id: sessions.at(-1).id }]);
});
