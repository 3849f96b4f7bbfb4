import { sendFailure, sendParserFailure } from './failures.js';
import { REQUEST_LIMITS } from './limits.js';

const CHECK_MS = 1000;
const STOP_CHECK_MS = 50;

export const SERVER_OPTIONS = {
  bodyLimit: REQUEST_LIMITS.bodyBytes,
  requestTimeout: REQUEST_LIMITS.wholeMs,
  connectionTimeout: REQUEST_LIMITS.stalledMs,
  http: {
    maxHeaderSize: REQUEST_LIMITS.headerBytes,
    headersTimeout: REQUEST_LIMITS.headersMs,
    connectionsCheckingInterval: CHECK_MS,
  },
  frameworkErrors(error, request, reply) {
    // No hook runs for an unreadable address, and Node no longer watches a connection that asked to upgrade.
    if (request.raw.upgrade) reply.raw.on('finish', () => request.raw.socket.destroy());
    sendFailure(error, request, reply);
  },
  clientErrorHandler: sendParserFailure,
  // Fastify's own 503 has another shape, so `load` gives this one.
  return503OnClosing: false,
};

/**
 * At a stop Node closes only the connections that are idle just then, and no longer times requests
 * out. This ends each as its answer leaves, and whatever is left at the deadline.
 */
export function endConnectionsAtStop(app) {
  const { server } = app;
  app.addHook('preClose', async () => {
    if (!server.listening) return;
    const idle = setInterval(() => server.closeIdleConnections(), STOP_CHECK_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_LIMITS.stopMs);
    server.once('close', () => {
      clearInterval(idle);
      clearTimeout(deadline);
    });
  });
}
