import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { APP } from '../scripts/lib/paths.js';
import { expect, test } from './support/fixtures.js';
import { layoutFaults } from './support/layoutFaults.js';
import { button, dialog } from './support/locators.js';
import { buildScene, MODERATOR_EMAIL } from './support/scene.js';
import { newcomerTour, signedOutTour, tourOf } from './support/tour.js';

/** A folder. When set, every stop is also pictured there in every view. */
const { SCREENSHOTS } = process.env;

// AxeBuilder injects axe and opens a page for each run, which would triple this test's time.
const AXE = createRequire(import.meta.resolve('@axe-core/playwright')).resolve(
  'axe-core/axe.min.js',
);

const PHONE = { width: 390, height: 844 };
const VIEWS = [
  { name: 'small', size: { width: 320, height: 568 } },
  { name: 'desktop', size: { width: 1280, height: 800 } },
  { name: 'large-text', fontSize: 32 },
  { name: 'dark', colorScheme: 'dark', axe: { runOnly: ['color-contrast'] } },
  { name: 'light', axe: {} },
];

test.use({
  serverOptions: { env: { MODERATOR_EMAILS: MODERATOR_EMAIL } },
  serviceWorkers: 'block',
});

/** A screen opens as an empty frame. Once drawn it has a heading, or is the Map. */
const drawnScreen = (page) => page.getByRole('heading').or(button(page, 'Post meetup')).first();

/** Waits until nothing is loading or fading, and the layout has been drawn. */
async function settle(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(async () => {
    // Those of a covered screen never report their end.
    const shown = document.getAnimations().filter(({ effect }) => effect.target.checkVisibility());
    await Promise.allSettled(shown.map(({ finished }) => finished));
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  });
}

async function axeFaults(options) {
  const { violations } = await window.axe.run({ resultTypes: ['violations'], ...options });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class=".*?"/g, '').slice(0, 200)}`),
    );
}

async function faultsAlong(page, tour) {
  await page.addInitScript({ path: AXE });
  const browser = await page.context().newCDPSession(page);
  const faults = [];

  async function inspect(stop, { name, size = PHONE, fontSize = 16, colorScheme = 'light', axe }) {
    await Promise.all([
      page.setViewportSize(size),
      page.emulateMedia({ colorScheme }),
      // The browser's own "Font size" setting.
      browser.send('Page.setFontSizes', { fontSizes: { standard: fontSize } }),
    ]);
    await settle(page);
    const found = await page.evaluate(layoutFaults);
    if (axe) found.push(...(await page.evaluate(axeFaults, axe)));
    faults.push(...found.map((fault) => `${stop}, ${name}: ${fault}`));
    if (SCREENSHOTS) await page.screenshot({ path: join(SCREENSHOTS, name, `${stop}.png`) });
  }

  for (const [stop, steps] of Object.entries(tour)) {
    await test.step(stop, async () => {
      for (const step of steps) await (typeof step === 'string' ? page.goto(step) : step(page));
      const isSheet = /(sheet|question)$/.test(stop);
      await (isSheet ? dialog(page) : drawnScreen(page)).waitFor();
      for (const view of VIEWS) await inspect(stop, view);
      await expect(page.getByText(/^(Something went wrong|That did not load)$/)).toHaveCount(0);
      if (!isSheet) return;
      await page.keyboard.press('Escape');
      await expect(dialog(page)).toBeHidden();
    });
  }
  return faults;
}

function routeNames() {
  const folder = join(APP, 'src/navigation');
  return readdirSync(folder, { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .flatMap((file) => [
      ...readFileSync(join(folder, file), 'utf8').matchAll(/name(?:: '|=")([A-Z]\w+)/g),
    ])
    .map(([, name]) => name)
    .filter((name) => name !== 'Tabs');
}

test('signing in holds at every size, in the dark and under axe', async ({ page }) => {
  expect(await faultsAlong(page, signedOutTour())).toEqual([]);
});

test('an empty city holds at every size, in the dark and under axe', async ({ player, open }) => {
  const page = await open(await player({ name: 'Newcomer' }), '/health');
  expect(await faultsAlong(page, newcomerTour())).toEqual([]);
});

test('every screen and sheet holds at every size, in the dark and under axe', async ({
  server,
  player,
  open,
}) => {
  test.slow();
  const scene = await buildScene(server, player);
  const tour = tourOf(scene);
  expect(routeNames()).toEqual(expect.arrayContaining(['Map', 'Event']));
  expect(
    routeNames().filter((name) => !tour[name]),
    'routes that the tour misses',
  ).toEqual([]);

  expect(await faultsAlong(await open(scene.me, '/health'), tour)).toEqual([]);
});
