import type { FastifyInstance } from 'fastify';

import { writeToSpace } from '../spaceRules';
import type { RouteContext } from './routeContext';

export function registerSpaceRoutes(app: FastifyInstance, { spaceStore, mediaStore }: RouteContext): void {
  app.delete('/sync/space', async ({ space }, reply) => {
    await writeToSpace(spaceStore, space, async (transaction) => {
      await transaction.deleteContents();
      await transaction.updateSpace({ isRevoked: true, usedBytes: 0, lastStoredAtMs: 0 });
      // Before the commit, because a revoked token could not retry a failed deletion.
      await mediaStore.deleteAllMedia(space);
    });
    return reply.code(204).send();
  });
}
