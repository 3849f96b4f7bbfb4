import { readFile } from 'node:fs/promises';
import { DAY_MS, HOUR_MS } from '@local-chess/domain';
import ICAL from 'ical.js';
import { startSmtp } from '../server/src/testing/smtp.js';
import { expect, savedForOffline, test } from './support/fixtures.js';
import { button, card, field, shownExactly, tab, toggle } from './support/locators.js';

const attendees = (page) => page.getByRole('list', { name: 'Who’s going' });
const players = (player, ...names) => Promise.all(names.map((name) => player({ name })));

async function pinVenue(page, name, coordinates) {
  await tab(page, 'Drop a pin').click();
  await field(page, 'Coordinates').fill(coordinates);
  await field(page, 'Venue name').fill(name);
}

async function rsvp(page) {
  await button(page, 'RSVP').click();
  await expect(button(page, 'Cancel RSVP')).toBeEnabled();
}

async function cancelRsvp(page) {
  await button(page, 'Cancel RSVP').click();
  await button(page, 'Give up seat').click();
  await expect(button(page, 'RSVP')).toBeEnabled();
}

test('check 4: the last seat fills a meetup, and a cancellation reopens it', async ({
  player,
  open,
}) => {
  const [host, ann, ben, cleo] = await players(player, 'Hana', 'Ann', 'Ben', 'Cleo');
  const { id } = await host.postMeetup({ capacity: 2 });
  await ann.post(`/events/${id}/rsvp`);

  const second = await open(ben, `/e/${id}`);
  await rsvp(second);
  await expect(shownExactly(second, 'Full')).toBeVisible();

  const third = await open(cleo, `/e/${id}`);
  await expect(button(third, 'RSVP')).toBeDisabled();
  await expect(shownExactly(third, 'This event is full.')).toBeVisible();

  await cancelRsvp(second);
  await expect(shownExactly(third, 'Live')).toBeVisible();
  await expect(button(third, 'RSVP')).toBeEnabled();
});

test('a host and three players see a meetup fill, move and be cancelled without reloading', async ({
  player,
  open,
}) => {
  // Four browsers run at once.
  test.slow();
  const [host, ...guests] = await players(player, 'Hana', 'Ann', 'Ben', 'Cleo');
  const hana = await open(host, '/post');
  await field(hana, 'Title').fill('Evening blitz');
  await pinVenue(hana, 'Café Rochade', '52.5145, 13.3501');
  await field(hana, 'Capacity').fill('2');
  await button(hana, 'Post meetup').click();
  await expect(shownExactly(hana, '0/2 going')).toBeVisible();
  const id = hana.url().split('/').at(-1);
  const pages = [hana];
  for (const guest of guests) pages.push(await open(guest, `/e/${id}`));
  const [, ann, ben, cleo] = pages;
  const everyoneSees = (words) =>
    Promise.all(pages.map((page) => expect(shownExactly(page, words)).toBeVisible()));

  await rsvp(ann);
  await rsvp(ben);
  await everyoneSees('2/2 going');
  await expect(attendees(hana).getByRole('listitem')).toHaveText([/Ann/, /Ben/]);

  await toggle(cleo, 'Tell me if a seat opens').click();
  await expect.poll(async () => (await guests[2].get(`/events/${id}`)).wantsSeatAlert).toBe(true);
  await cancelRsvp(ben);
  await expect(cleo.getByRole('alert').filter({ hasText: /seat/i })).toBeVisible();
  await rsvp(cleo);
  await expect(attendees(hana).getByRole('listitem')).toHaveText([/Ann/, /Cleo/]);

  await button(hana, 'Edit').click();
  await pinVenue(hana, 'Chess Pavilion', '52.51, 13.37');
  await button(hana, 'Save changes').click();
  await button(hana, 'Change it').click();
  await everyoneSees('Chess Pavilion');
  await expect(shownExactly(ann, 'The time or place has changed')).toBeVisible();
  await expect(shownExactly(ben, 'The time or place has changed')).toBeHidden();

  await button(hana, 'Cancel event').click();
  await field(hana, 'Reason (optional)').fill('The pavilion is flooded.');
  await button(hana, 'Yes, cancel it').click();
  await everyoneSees('The pavilion is flooded.');
  await expect(button(ann, 'RSVP')).toBeDisabled();
});

test('the boards line follows who brings a set, and a note reaches only the host', async ({
  player,
  open,
}) => {
  const [host, ann, ben] = await players(player, 'Hana', 'Ann', 'Ben');
  const { id } = await host.postMeetup();
  await ben.post(`/events/${id}/rsvp`);
  const page = await open(ann, `/e/${id}`);
  await rsvp(page);
  await expect(shownExactly(page, '2 going, 0 sets: one more needed')).toBeVisible();

  await expect(toggle(page, 'E-mail me')).toBeHidden();
  await toggle(page, 'I’ll bring a set').click();
  await toggle(page, 'I’ll bring a clock').click();
  await expect(shownExactly(page, '2 going, 1 set: enough for everyone')).toBeVisible();
  await expect(shownExactly(page, '1 clock')).toBeVisible();

  await button(page, /^Note to the host/).click();
  const note = page.getByRole('textbox', { name: 'Your note' });
  await note.fill('x'.repeat(201));
  await button(page, 'Save note').click();
  await expect(note).toHaveAttribute('aria-invalid', 'true');
  await note.fill('Running a little late');
  await button(page, 'Save note').click();
  await expect(note).toBeHidden();

  await expect(attendees(await open(host, `/e/${id}`))).toContainText('Running a little late');
  const seenByBen = attendees(await open(ben, `/e/${id}`));
  await expect(seenByBen).toContainText('Brings a set');
  await expect(seenByBen).not.toContainText('Running a little late');
});

test('an event can be added to a calendar and shared as a link', async ({ player, open }) => {
  const [host, ann] = await players(player, 'Hana', 'Ann');
  const event = await host.postMeetup({ title: 'Blitz, cake; and café' });
  const page = await open(ann, `/e/${event.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  const downloading = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const file = await readFile(await (await downloading).path(), 'utf8');
  const entry = new ICAL.Event(ICAL.Component.fromString(file).getFirstSubcomponent('vevent'));
  expect(entry.summary).toBe(event.title);
  expect(entry.startDate.toUnixTime()).toBe(Math.floor(Date.parse(event.startAt) / 1000));

  // Desktop Chrome has a share sheet on some systems, which a test cannot close.
  await page.evaluate(() => delete Navigator.prototype.share);
  await button(page, 'Share').click();
  await expect(shownExactly(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());
});

test('an RSVP that fails is undone, with the reason', async ({ player, open }) => {
  const [host, ann] = await players(player, 'Hana', 'Ann');
  const { id } = await host.postMeetup();
  const page = await open(ann, `/e/${id}`, { serviceWorkers: 'block' });
  await page.route('**/rsvp', (route) =>
    route.fulfill({ status: 409, json: { error: { code: 'event_full', message: 'Too late.' } } }),
  );

  await button(page, 'RSVP').click();
  await expect(shownExactly(page, 'Too late.')).toBeVisible();
  await expect(button(page, 'RSVP')).toBeEnabled();
  await expect(shownExactly(page, '0/8 going')).toBeVisible();
});

test('an RSVP that overlaps another is warned of, on the card and on the event', async ({
  player,
  open,
}) => {
  const [host, ann] = await players(player, 'Hana', 'Ann');
  const first = await host.postMeetup({ title: 'Rapid in the park' });
  const second = await host.postMeetup();
  await ann.post(`/events/${first.id}/rsvp`);

  const page = await open(ann);
  await page.getByRole('button', { name: /list/i }).click();
  await rsvp(card(page, second.title));
  await expect(page.getByRole('alert')).toContainText('Overlaps your plans');
  await expect(card(page, second.title)).toContainText('7 seats left');

  await page.goto(`/e/${second.id}`);
  await expect(page.getByText('“Rapid in the park” at the same time')).toBeVisible();
});

test('My events marks changes as they happen and can be read offline', async ({ player, open }) => {
  const [host, ann] = await players(player, 'Hana', 'Ann');
  const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
  const moved = await host.postMeetup({ title: 'Rapid in the park', startAt: inDays(2) });
  const cancelled = await host.postMeetup({ title: 'Bullet brunch' });
  for (const { id } of [moved, cancelled]) await ann.post(`/events/${id}/rsvp`);

  const page = await open(ann);
  await expect(button(page, /^Next.*Bullet brunch/)).toBeVisible();
  await button(page, 'My events').first().click();
  await host.patch(`/events/${moved.id}`, { startAt: inDays(3) });
  await host.post(`/events/${cancelled.id}/cancel`, {});
  await expect(card(page, moved.title)).toContainText('Changed');
  await expect(card(page, cancelled.title)).toContainText('Cancelled');

  await button(card(page, moved.title), 'Details').click();
  await expect(attendees(page)).toContainText('Ann');
  await savedForOffline(page);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('skillSpread'));
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText('Offline – last updated').filter({ visible: true })).toBeVisible();
  await expect(attendees(page)).toContainText('Ann');
  await expect(button(page, 'Cancel RSVP')).toBeDisabled();

  await page.goto('/my-events');
  await expect(card(page, cancelled.title)).toContainText('Cancelled');
});

test('a wrong link says that the event is not available', async ({ player, open }) => {
  const page = await open(await player(), '/e/not-an-event');
  await expect(shownExactly(page, 'No longer available')).toBeVisible();
});

test('once an event has ended, those who went can add each other', async ({ player, open }) => {
  const [host, ann, ben] = await players(player, 'Hana', 'Ann', 'Ben');
  const { id } = await host.postMeetup();
  for (const guest of [ann, ben]) await guest.post(`/events/${id}/rsvp`);
  const page = await open(ann, `/e/${id}`);

  await page.clock.setSystemTime(Date.now() + 5 * HOUR_MS);
  await page.reload();
  await expect(shownExactly(page, 'This event has ended.')).toBeVisible();
  await button(page, 'Add friend: Ben').click();
  await expect.poll(async () => (await ben.get('/friends')).incoming).toHaveLength(1);
  await expect(button(page, 'Add friend: Ben')).toBeHidden();
});

const testWithMail = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
  smtp: async ({}, provide) => {
    let close;
    await provide(await startSmtp({ after: (cleanUp) => (close = cleanUp) }));
    close();
  },
  serverOptions: ({ smtp }, provide) =>
    provide({ env: { SMTP_URL: smtp.url, MAIL_FROM: 'chess@example.org' } }),
});

testWithMail('a player who asks is e-mailed about a change', async ({ player, open, smtp }) => {
  const [host, ann] = await players(player, 'Hana', 'Ann');
  const { id, title } = await host.postMeetup();
  const page = await open(ann, `/e/${id}`);
  await rsvp(page);
  await toggle(page, 'E-mail me if this changes').click();
  await expect.poll(async () => (await ann.get(`/events/${id}`)).myRsvp.emailChanges).toBe(true);

  await host.post(`/events/${id}/cancel`, {});
  await expect.poll(() => smtp.mails[0]?.subject ?? '').toContain(title);
});
