import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';
import { notFound } from '../errors.js';

const root = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const HASHED_NAME = /[-.][0-9a-f]{32}\./;
const SHARED_LINK = /^\/[ep]\//;

/** Serves the browser app, and its page for any address that the app's own router may know. */
export async function serveWebApp(app) {
  await app.register(serveStatic, { root, suppressWarning: true, cacheControl: false });

  app.addHook('onSend', async (request, reply) => {
    const isFixed = reply.statusCode === 200 && HASHED_NAME.test(request.url);
    reply.header('cache-control', isFixed ? 'public, max-age=31536000, immutable' : 'no-cache');
  });

  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const wantsPage = headers.accept?.includes('text/html') || SHARED_LINK.test(url);
    if (method !== 'GET' || !wantsPage) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
