import { expect, savedForOffline, test } from './support/fixtures.js';

const MAPBOX = /^https:\/\/([\w.]+\.)?mapbox\.com\//;
const part = (fields) => Buffer.from(JSON.stringify(fields)).toString('base64url');
const MADE_UP_TOKEN = `pk.${part({ u: 'nobody', a: 'nothing' })}.unsigned`;
const ONE_PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** A style with each kind of part that Mapbox's own have: tiles, a sprite and lettering. */
const STYLE = {
  version: 8,
  sprite: 'mapbox://sprites/mapbox/streets-v12',
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {
    streets: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' },
    centre: { type: 'geojson', data: { type: 'Point', coordinates: [13.41, 52.52] } },
  },
  layers: [
    { id: 'ground', type: 'background', paint: { 'background-color': 'wheat' } },
    { id: 'roads', type: 'line', source: 'streets', 'source-layer': 'road' },
    { id: 'name', type: 'symbol', source: 'centre', layout: { 'text-field': 'Berlin' } },
  ],
};
const TILES = { tiles: ['https://a.tiles.mapbox.com/v4/streets/{z}/{x}/{y}.vector.pbf'] };

const MAPBOX_PARTS = [
  [/\/sprite.*\.png$/, { contentType: 'image/png', body: ONE_PIXEL }],
  [/\/sprite/, { json: {} }],
  [/^\/styles\//, { json: STYLE }],
  [/^\/v4\/.*\.json$/, { json: TILES }],
  [/\.vector\.pbf$/, { body: '' }],
  [/^\/fonts\//, { body: '' }],
];

/** Opens the map with one meetup on it, and returns what the browser refused to load or run. */
async function openMap({ player, open }, options, prepare) {
  const ann = await player();
  await ann.postMeetup();
  const page = await open(ann, '/health', options);
  const violations = [];
  // The console also reports what is refused inside a worker, which no event of the page does.
  page.on(
    'console',
    (line) => /Content.Security.Policy/i.test(line.text()) && violations.push(line.text()),
  );
  await page.exposeFunction('noteViolation', (text) => violations.push(text));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI, sourceFile }) =>
      window.noteViolation(`${violatedDirective} ${blockedURI} ${sourceFile}`),
    ),
  );
  await prepare?.(page.context());
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Blitz at the café/ })).toBeVisible();
  return { page, violations };
}

test('MapLibre and the offline copy run under the policy, and a planted script does not', async ({
  player,
  open,
}) => {
  const { page, violations } = await openMap({ player, open });
  await expect(page.locator('.maplibregl-canvas')).toBeVisible();
  await expect.poll(() => page.workers().length).toBeGreaterThan(0);
  await savedForOffline(page);
  expect(violations).toEqual([]);

  await page.evaluate(() =>
    document.body.append(
      Object.assign(document.createElement('script'), { text: 'window.ran = true' }),
    ),
  );
  await expect.poll(() => violations.length).toBeGreaterThan(0);
  expect(await page.evaluate(() => window.ran)).toBeUndefined();
});

test.describe('with a Mapbox token', () => {
  test.use({ serverOptions: { env: { MAPBOX_TOKEN: MADE_UP_TOKEN } } });

  test('Mapbox GL loads every part of a style under the policy', async ({ player, open }) => {
    const missing = new Set(MAPBOX_PARTS);
    // Every call is answered here, so none reaches Mapbox.
    const answerAsMapbox = (context) =>
      context.route(MAPBOX, (route) => {
        const { pathname } = new URL(route.request().url());
        const known = MAPBOX_PARTS.find(([pattern]) => pattern.test(pathname));
        missing.delete(known);
        const headers = { 'access-control-allow-origin': '*' };
        return route.fulfill({ headers, ...(known?.[1] ?? { status: 204 }) });
      });
    const { page, violations } = await openMap(
      { player, open },
      { serviceWorkers: 'block' },
      answerAsMapbox,
    );
    await expect.poll(() => [...missing].map(([pattern]) => pattern.source)).toEqual([]);
    await expect(page.locator('.mapboxgl-canvas')).toBeVisible();
    expect(violations).toEqual([]);
  });
});
