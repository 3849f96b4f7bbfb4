import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import Fastify from 'fastify';
import accountRoutes from './features/account/routes.js';
import credentialRoutes, { signInRoutes } from './features/auth/routes.js';
import blockRoutes from './features/blocks/routes.js';
import chatRoutes, { chatFrames } from './features/chat/routes.js';
import clubRoutes from './features/clubs/routes.js';
import eventRoutes, { eventFrames } from './features/events/routes.js';
import friendRoutes from './features/friends/routes.js';
import moderationRoutes from './features/moderation/routes.js';
import notificationRoutes from './features/notifications/routes.js';
import placeRoutes from './features/places/routes.js';
import profileRoutes from './features/profiles/routes.js';
import ratingRoutes from './features/ratings/routes.js';
import { sendFailure } from './http/failures.js';
import { SERVER_OPTIONS, endConnectionsAtStop } from './http/connections.js';
import { guard } from './http/guards.js';
import { watchLoad } from './http/load.js';
import { limitRates } from './http/rates.js';
import { applySchemas } from './http/schemas.js';
import { acceptSockets, socketRoute } from './http/socketRoute.js';
import statusRoutes from './http/statusRoutes.js';
import { serveWebApp } from './http/webApp.js';
import { logger } from './logger.js';
import { createServices } from './services.js';
import { version } from './version.js';

const COMPRESS_FROM_BYTES = 64 * 1024;

const PLAYER_ROUTES = [
  credentialRoutes,
  placeRoutes,
  notificationRoutes,
  friendRoutes,
  eventRoutes,
  chatRoutes,
  clubRoutes,
  profileRoutes,
  ratingRoutes,
  accountRoutes,
  blockRoutes,
  moderationRoutes,
];

async function signedInRoutes(app, services) {
  const { load } = app;
  socketRoute(app, {
    ...services,
    frameHandlers: { ...eventFrames(services), ...chatFrames(services) },
  });

  await app.register(async (scope) => {
    scope.addHook('onRoute', ({ schema }) => (schema.security = [{ bearer: [] }]));
    scope.addHook('onRequest', async (request) => {
      const token = request.headers.authorization?.replace(/^Bearer +/i, '');
      load.begin();
      try {
        request.user = await services.auth.authenticate(token);
      } finally {
        load.end();
      }
    });
    for (const addRoutes of PLAYER_ROUTES) addRoutes(scope, services);
  });
}

/** Builds the server from `{config, clock, mailer, gazetteer, print}`. It does not listen. */
export async function buildApp(outside) {
  const app = Fastify({
    ...SERVER_OPTIONS,
    logger,
    trustProxy: outside.config.trustedProxies ?? false,
  });
  const services = await createServices({ ...outside, log: app.log });
  app.decorate('services', services).decorateRequest('user', null).setErrorHandler(sendFailure);
  app.addHook('onClose', async () => {
    await services.jobs.stop();
    await services.close();
  });

  await applySchemas(app, version);
  endConnectionsAtStop(app);
  await watchLoad(app);
  // Before any hook that may refuse, or a refused upgrade would leave its connection open.
  await acceptSockets(app);
  guard(app, services);
  await limitRates(app, services);
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    globalDecompression: false,
  });

  statusRoutes(app, services);
  await app.register(async (scope) => {
    await scope.register(cookie);
    signInRoutes(scope, services);
  });
  await app.register((scope) => signedInRoutes(scope, services));
  await app.register((scope) => serveWebApp(scope, services));
  return app;
}
