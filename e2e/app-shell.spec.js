import { expect, savedForOffline, test } from './support/fixtures.js';
import { button, tab } from './support/locators.js';

test('a link opens with no network once the app has been loaded', async ({ player, open }) => {
  const page = await open(await player());
  await savedForOffline(page);

  await page.context().setOffline(true);
  await page.goto('/players');

  await expect(tab(page, 'Map')).toBeVisible();
});

test('the service worker keeps the app and its map, and no reply of the API', async ({
  player,
  open,
}) => {
  const ann = await player();
  await ann.postMeetup();
  const page = await open(ann);
  await savedForOffline(page);
  await page.reload();
  await expect(button(page, /Blitz at the café/)).toBeVisible();
  await page.goto('/health');
  await expect(page.getByText('"ok"')).toBeVisible();

  const kept = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(kept).toContainEqual(expect.stringContaining('maplibre'));
  expect(kept.filter((path) => !/\.(html|js|css|ttf|png|ico)$/.test(path))).toEqual([
    '/manifest.json',
  ]);
});
