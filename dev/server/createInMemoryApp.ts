import cors from '@fastify/cors';
import { createApp, type AppOptions } from '@fendertag/backend/src/app';

import { InMemoryMediaStore } from './InMemoryMediaStore';
import { InMemorySpaceStore } from './InMemorySpaceStore';

/** The sync server with in-memory stores. It allows cross-origin requests, which the browser preview makes. */
export function createInMemoryApp(overrides: Partial<AppOptions> = {}) {
  const app = createApp({
    spaceStore: new InMemorySpaceStore(),
    mediaStore: new InMemoryMediaStore(),
    limits: { requestsPerMinute: 100_000, newSpacesPerHour: 1000, spaceQuotaBytes: 1024 ** 3 },
    logLevel: 'error',
    trustedProxies: 'loopback',
    ...overrides,
  });
  app.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'] });
  return app;
}
