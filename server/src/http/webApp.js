import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';
import { notFound } from '../errors.js';
import { pageHeaders } from './headers.js';

const root = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const HASHED_NAME = /[-.][0-9a-f]{32}\./;
const SHARED_LINK = /^\/[ep]\//;

/** Serves the browser app, and its page for any address that the app's own router may know. */
export async function serveWebApp(app, { config }) {
  const headers = pageHeaders(config);
  await app.register(serveStatic, { root, suppressWarning: true, cacheControl: false });

  app.addHook('onSend', (request, reply, _payload, done) => {
    reply.headers(headers);
    const isFixed = reply.statusCode === 200 && HASHED_NAME.test(request.url);
    reply.header('cache-control', isFixed ? 'public, max-age=31536000, immutable' : 'no-cache');
    done();
  });

  app.setNotFoundHandler(({ method, url, headers: { accept } }, reply) => {
    const wantsPage = accept?.includes('text/html') || SHARED_LINK.test(url);
    if (method !== 'GET' || !wantsPage) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
