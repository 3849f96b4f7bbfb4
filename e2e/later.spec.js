import { HOUR_MS } from '@local-chess/domain';
import { expect, test } from './support/fixtures.js';
import { button, shown } from './support/locators.js';

test('a running meetup is listed as on now, and afterwards its players are suggested', async ({
  player,
  open,
  server,
}) => {
  const [host, ann] = [await player({ name: 'Hana' }), await player()];
  await ann.post(`/events/${(await host.postMeetup()).id}/rsvp`);

  await server.skipAhead(2.5 * HOUR_MS);
  const page = await open(ann);
  await page.clock.setSystemTime(Date.now() + 2.5 * HOUR_MS);
  await page.reload();
  await page.getByRole('button', { name: /list/i }).first().click();
  await expect(page.getByRole('article').getByText('On now')).toBeVisible();

  await server.skipAhead(5 * HOUR_MS);
  await page.reload();
  await page.getByRole('tab', { name: 'Players' }).click();
  await expect(shown(page, "People you've played with").first()).toBeVisible();
  await button(page, 'Add friend: Hana').click();
  await expect(shown(page, /^Sent$/).first()).toBeVisible();
});
