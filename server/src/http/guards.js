import { forbidden, invalid } from '../errors.js';
import { API_HEADERS } from './headers.js';
import { REQUEST_LIMITS } from './limits.js';

const { queryLength } = REQUEST_LIMITS;

const isProxied = (headers) => 'x-forwarded-for' in headers || 'forwarded' in headers;

function hasLongQuery(url) {
  const start = url.length > queryLength ? url.indexOf('?') : -1;
  return start >= 0 && url.length - start - 1 > queryLength;
}

/** All that is decided from a request's first lines. Every request pays for it, so it never waits. */
export function guard(app, { config }) {
  const { load } = app;
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(API_HEADERS);
    if (config.standIn && isProxied(request.headers)) {
      return done(forbidden('A stand-in server does not answer through a proxy.'));
    }
    if (hasLongQuery(request.url)) {
      return done(invalid({ query: `Use a query of at most ${queryLength} characters.` }));
    }
    done(load.refusalOf(request, reply));
  });
}
