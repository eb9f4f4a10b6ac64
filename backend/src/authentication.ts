import { createHash } from 'node:crypto';

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from './httpError';
import type { RouteContext } from './routes/routeContext';
import { assertNotRevoked } from './spaceRules';
import type { Space } from './storage/spaceStore';

declare module 'fastify' {
  interface FastifyRequest {
    space: Space;
  }
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token.toLowerCase()).digest('hex');
}

function readToken(request: FastifyRequest, reply: FastifyReply): string {
  const token = /^Bearer ([0-9a-f]{64})$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token) return token;
  reply.header('www-authenticate', 'Bearer');
  throw new HttpError(401, 'authorization: Expected "Bearer" and 64 hexadecimal characters');
}

/** Sets `request.space` for the routes of `app`. The first request with a token creates its space. */
export function registerAuthentication(app: FastifyInstance, { spaceStore, limits }: RouteContext): void {
  const countSpaceCreation = app.createRateLimit({ max: limits.newSpacesPerHour, timeWindow: '1 hour' });

  async function createSpace(tokenHash: string, request: FastifyRequest, reply: FastifyReply): Promise<Space> {
    const rateLimit = await countSpaceCreation(request);
    if (!rateLimit.isAllowed && rateLimit.isExceeded) {
      reply.header('retry-after', rateLimit.ttlInSeconds);
      throw new HttpError(429, `The limit of ${limits.newSpacesPerHour} new spaces per hour is exceeded`);
    }
    return spaceStore.createSpace(tokenHash);
  }

  app.decorateRequest('space');
  app.addHook('onRequest', async (request, reply) => {
    const tokenHash = hashToken(readToken(request, reply));
    request.space = (await spaceStore.findSpace(tokenHash)) ?? (await createSpace(tokenHash, request, reply));
    assertNotRevoked(request.space);
  });
}
