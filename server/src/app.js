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
import { guard, limitRate } from './http/guards.js';
import { applySchemas } from './http/schemas.js';
import { acceptSockets, socketRoute } from './http/socketRoute.js';
import statusRoutes from './http/statusRoutes.js';
import { serveWebApp } from './http/webApp.js';
import { createServices } from './services.js';
import { version } from './version.js';

const MAX_BODY_BYTES = 64 * 1024;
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

// Requests are not logged, and of a fault only its stack: addresses hold positions, and a
// database error's detail holds the row.
const logger = {
  level: 'warn',
  serializers: { err: ({ code, stack }) => ({ code, stack }), req: () => undefined },
};

async function signedInRoutes(app, services) {
  await limitRate(app, services, 'general');
  socketRoute(app, {
    ...services,
    frameHandlers: { ...eventFrames(services), ...chatFrames(services) },
  });

  await app.register(async (scope) => {
    scope.addHook('onRoute', ({ schema }) => (schema.security = [{ bearer: [] }]));
    scope.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      const token = request.headers.authorization?.replace(/^Bearer +/i, '');
      request.user = await services.auth.authenticate(token);
    });
    for (const addRoutes of PLAYER_ROUTES) addRoutes(scope, services);
  });
}

/** Builds the server from `{config, clock, mailer, gazetteer, print}`. It does not listen. */
export async function buildApp(outside) {
  const app = Fastify({
    logger,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: outside.config.trustedProxies ?? false,
    frameworkErrors: sendFailure,
  });
  const services = await createServices({ ...outside, log: app.log });
  app.decorate('services', services).decorateRequest('user', null).setErrorHandler(sendFailure);
  app.addHook('onClose', async () => {
    await services.jobs.stop();
    await services.close();
  });

  await applySchemas(app, version);
  await guard(app, services);
  await acceptSockets(app);
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    globalDecompression: false,
  });

  statusRoutes(app, services);
  await app.register(async (scope) => {
    await scope.register(cookie);
    await limitRate(scope, services, 'signIn');
    signInRoutes(scope, services);
  });
  await app.register((scope) => signedInRoutes(scope, services));
  await app.register(serveWebApp);
  return app;
}
