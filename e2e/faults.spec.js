import { bubble, write } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { button, tab } from './support/locators.js';

test('a refused message stays in place, and Retry sends it once', async ({ player, open }) => {
  const [ann, ben] = [await player(), await player({ name: 'Ben' })];
  const page = await open(ann);
  let hasRefused = false;
  await page.routeWebSocket('**/ws', (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((text) => {
      const { type, id } = JSON.parse(text);
      if (type !== 'message:send' || hasRefused) return server.send(text);
      hasRefused = true;
      socket.send(JSON.stringify({ type: 'error', error: 'invalid', id }));
    });
  });
  await page.goto(`/messages/${ben.id}`);
  await write(page, 'Tonight?');
  await button(page, /^Retry/).click();
  await expect(bubble(page, /Tonight.*Sent$/)).toHaveCount(1);
  expect((await ben.get('/conversations')).unread).toBe(1);
});

test('a screen that crashes offers a way back', async ({ player, open, faults }) => {
  const ann = await player();
  const event = await ann.postMeetup();
  const page = await open(ann, '/', { serviceWorkers: 'block' });
  await page.route(`**/events/${event.id}`, (route) =>
    route.fulfill({ json: { ...event, place: null } }),
  );
  await page.goto(`/e/${event.id}`);
  await expect(button(page, 'Start again')).toBeVisible();
  // React reports each render that it retries, when this crash falls in one that yields.
  expect(faults.splice(0).filter((fault) => !fault.includes('React error #520'))).toEqual([]);
  await button(page, 'Start again').click();
  await expect(tab(page, 'Map')).toBeVisible();
});
