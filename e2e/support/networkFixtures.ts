import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { createInMemoryApp } from '../../dev/server/createInMemoryApp';

interface Fixtures {
  /** The port of an in-memory sync server on loopback. */
  syncPort: number;
  /** Fails the test if `context` contacts any origin but the preview's and the sync server's. */
  watchRequests: (context: BrowserContext) => void;
}

/** A test whose page may contact nothing but the preview and its own sync server. */
export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  async syncPort({}, provideFixture) {
    const app = createInMemoryApp();
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    await provideFixture(Number(new URL(url).port));
    void app.close();
    app.server.closeAllConnections();
  },

  watchRequests: [
    async ({ context, baseURL, syncPort }, provideFixture) => {
      const allowedOrigins = [baseURL, `http://127.0.0.1:${syncPort}`];
      const requestUrls: string[] = [];
      const watchRequests = (watchedContext: BrowserContext) =>
        void watchedContext.on('request', (request) => requestUrls.push(request.url()));
      watchRequests(context);
      await provideFixture(watchRequests);
      expect(requestUrls.filter((url) => !allowedOrigins.includes(new URL(url).origin))).toEqual([]);
    },
    { auto: true },
  ],
});
