import { STAND_IN_CODE } from '@local-chess/domain';
import { test as base, expect } from '@playwright/test';
import { createPlayer } from './players.js';
import { startServer } from './server.js';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];
const leavesLoopback = ({ protocol, hostname }) =>
  /^(http|ws)s?:$/.test(protocol) && !LOOPBACK.includes(hostname);

/** Blocks what would leave this machine, and notes it in `faults` along with page errors. */
async function guard(context, faults) {
  context.on('weberror', (report) => faults.push(`Page error: ${report.error().stack}`));
  context.on('page', (page) =>
    page.on('websocket', (socket) => {
      if (leavesLoopback(new URL(socket.url()))) faults.push(`Left loopback: ${socket.url()}`);
    }),
  );
  await context.route(leavesLoopback, (route) => {
    faults.push(`Left loopback: ${route.request().url()}`);
    return route.abort();
  });
}

export async function signIn(context, { email }) {
  const response = await context.request.post('/auth/verify', {
    headers: { 'X-Refresh-Cookie': '1' },
    data: { email, code: STAND_IN_CODE },
  });
  await expect(response).toBeOK();
}

export const test = base.extend({
  /** `test.use({serverOptions: {args, env}})` starts the server another way. */
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use, testInfo) => {
    const server = await startServer(serverOptions);
    await use(server);
    await server.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: server.output() });
    }
  },

  baseURL: ({ server }, use) => use(server.url),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
  faults: async ({}, use) => {
    const faults = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  context: async ({ context, faults }, use) => {
    await guard(context, faults);
    await use(context);
  },

  player: ({ server }, use) => use((profile) => createPlayer(server.url, profile)),

  /**
   * `open(player, path, contextOptions)` gives a page on a device of its own, signed in as that
   * player, or signed out for null.
   */
  open: async ({ browser, baseURL, faults }, use) => {
    const contexts = [];
    await use(async (player, path = '/', contextOptions = {}) => {
      const context = await browser.newContext({ baseURL, ...contextOptions });
      contexts.push(context);
      await guard(context, faults);
      if (player) await signIn(context, player);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Resolves once the service worker holds the app, so that it can be reloaded offline. */
export const savedForOffline = (page) =>
  expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);

export { expect };
