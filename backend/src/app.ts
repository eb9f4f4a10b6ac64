import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';

import { registerAuthentication } from './authentication';
import { registerErrorHandler } from './errorHandler';
import { registerHealthRoutes } from './routes/health';
import { registerMediaRoutes } from './routes/media';
import { registerRecordRoutes } from './routes/records';
import type { RouteContext } from './routes/routeContext';
import { registerSpaceRoutes } from './routes/space';

const SOCKET_IDLE_TIMEOUT_MS = 60_000;
/** Enough for the largest photo at 30 kB/s. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
/** Node's limit for a request head. Fastify's default would answer an overlong `photoId` without naming it. */
const MAX_PARAM_LENGTH = 16_384;

export interface AppOptions extends RouteContext {
  logLevel: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header gives the client address. */
  trustedProxies: string;
}

export function createApp({ logLevel, trustedProxies, ...context }: AppOptions): FastifyInstance {
  const app = fastify({
    trustProxy: trustedProxies,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    logger: {
      level: logLevel,
      // The default serializer logs the client address.
      serializers: { req: (request) => ({ method: request.method, url: request.routeOptions.url }) },
    },
  });

  app.register(rateLimit, { global: false, max: context.limits.requestsPerMinute, timeWindow: '1 minute' });
  registerErrorHandler(app, context);
  // The default handler logs the URL, which could hold a token.
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'url: Unknown route' }));
  registerHealthRoutes(app, context);

  app.register(async (authenticatedApp) => {
    authenticatedApp.addHook('onRequest', authenticatedApp.rateLimit());
    authenticatedApp.addHook('onRequest', async (_request, reply) => {
      // Phones cache responses by URL, and every space uses the same URLs.
      reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    });
    registerAuthentication(authenticatedApp, context);
    registerRecordRoutes(authenticatedApp, context);
    registerMediaRoutes(authenticatedApp, context);
    registerSpaceRoutes(authenticatedApp, context);
  });
  return app;
}
