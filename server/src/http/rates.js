import { createHmac } from 'node:crypto';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { LRUCache } from 'lru-cache';
import { rateLimited } from '../errors.js';
import { RATES } from './limits.js';

/** The routes that send mail or test a guess. A refresh token is too long to guess. */
const SIGN_IN_ROUTES = new Set(['/auth/code', '/auth/verify', '/auth/password']);

// Some proxies add the client's port, which would make each connection a new client.
const WITH_PORT = /^(?:([\d.]+):\d+|\[(.+)\](?::\d+)?)$/;

/** An IPv4 address, or the /64 of an IPv6 one, since one subscriber holds all of it. */
const clientOf = ({ ip = '' }) => normalizeIP(ip.replace(WITH_PORT, '$1$2'));

/** Counts in the database, which all processes share, adding to it every `syncEvery` requests. */
function sharedStore({ db, clock, secret }) {
  // No table or backup should say who was here.
  const disguise = (key) => createHmac('sha256', secret).update(`rate ${key}`).digest('base64url');
  const counts = new LRUCache({ max: 50_000, memoMethod: () => ({ shared: 0, unsent: 0 }) });

  async function count({ name, max, windowMs, syncEvery }, address) {
    const expiresAt = (Math.floor(clock.now() / windowMs) + 1) * windowMs;
    const key = `${name} ${address} ${expiresAt}`;
    const tally = counts.memo(key);
    let current = tally.shared + ++tally.unsent;
    // A client that is known to be over the limit costs the database nothing more.
    if (tally.unsent >= syncEvery && current <= max) {
      const hits = tally.unsent;
      Object.assign(tally, { shared: current, unsent: 0 });
      ({ hits: current } = await db
        .insertInto('requestCounts')
        .values({ id: disguise(key), hits, expiresAt })
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet((eb) => ({ hits: eb('requestCounts.hits', '+', hits) })),
        )
        .returning('hits')
        .executeTakeFirst());
      tally.shared = Math.max(tally.shared, current);
    }
    return { current, ttl: expiresAt - clock.now() };
  }

  return class Store {
    constructor(rate) {
      this.incr = (address, done) => count(rate, address).then((sum) => done(null, sum), done);
    }
    child = (rate) => new Store(rate);
  };
}

/** Limits each client's requests to all but `/health`, before their tokens cost a query. */
export async function limitRates(app, parts) {
  if (parts.config.standIn) return;
  await app.register(rateLimit, {
    global: false,
    store: sharedStore(parts),
    keyGenerator: clientOf,
    // With the database down or full, what does not need it still works. This process's count holds.
    skipOnError: true,
    errorResponseBuilder: () => rateLimited('Too many requests. Try again in a minute.'),
  });
  const limiter = (name) =>
    app.rateLimit({ ...RATES[name], name, timeWindow: RATES[name].windowMs });
  const [signIn, general] = [limiter('signIn'), limiter('general')];

  app.addHook('onRequest', async (request, reply) => {
    const { url } = request.routeOptions;
    if (url !== '/health') await (SIGN_IN_ROUTES.has(url) ? signIn : general)(request, reply);
  });
}
