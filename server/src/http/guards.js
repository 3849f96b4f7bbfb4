import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@local-chess/domain';
import { LRUCache } from 'lru-cache';
import { forbidden, rateLimited } from '../errors.js';

/** Requests a minute from one IP address. A club night shares one address, so they are roomy. */
export const RATES = { signIn: { max: 120, syncEvery: 1 }, general: { max: 6000, syncEvery: 100 } };

/** Counts in the database, which all processes share, adding to it every `syncEvery` requests. */
function sharedStore({ db, clock }, name, syncEvery) {
  const counts = new LRUCache({ max: 50_000, memoMethod: () => ({ shared: 0, unsent: 0 }) });

  async function count(address) {
    const expiresAt = (Math.floor(clock.now() / MINUTE_MS) + 1) * MINUTE_MS;
    const id = `${name} ${address} ${expiresAt}`;
    const tally = counts.memo(id);
    let current = tally.shared + ++tally.unsent;
    if (tally.unsent >= syncEvery) {
      const hits = tally.unsent;
      Object.assign(tally, { shared: current, unsent: 0 });
      ({ hits: current } = await db
        .insertInto('requestCounts')
        .values({ id, hits, expiresAt })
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

  return class {
    incr = (address, done) => count(address).then((result) => done(null, result), done);
    child = () => this;
  };
}

export async function limitRate(app, parts, name) {
  if (parts.config.standIn) return;
  await app.register(rateLimit, {
    max: RATES[name].max,
    timeWindow: MINUTE_MS,
    store: sharedStore(parts, name, RATES[name].syncEvery),
    errorResponseBuilder: () => rateLimited('Too many requests. Try again in a minute.'),
  });
}

export async function guard(app, { config }) {
  const mapbox = config.mapboxToken ? ['https://*.mapbox.com'] : [];
  await app.register(helmet, {
    // Mapbox restricts a token by the referring origin.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        'connect-src': ["'self'", ...mapbox],
        'img-src': ["'self'", 'data:', 'blob:'],
        'worker-src': ["'self'", 'blob:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'font-src': ["'self'", 'data:'],
        'upgrade-insecure-requests': null,
      },
    },
  });

  if (!config.standIn) return;
  app.addHook('onRequest', async ({ headers }) => {
    if ('x-forwarded-for' in headers || 'forwarded' in headers) {
      throw forbidden('A stand-in server does not answer through a proxy.');
    }
  });
}
