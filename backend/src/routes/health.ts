import type { FastifyInstance } from 'fastify';

import { HttpError } from '../httpError';
import type { RouteContext } from './routeContext';

export function registerHealthRoutes(app: FastifyInstance, { spaceStore }: RouteContext): void {
  app.get('/health', async () => {
    if (!(await spaceStore.isReachable())) throw new HttpError(503, 'The database is unreachable');
    return { status: 'ok' };
  });
}
