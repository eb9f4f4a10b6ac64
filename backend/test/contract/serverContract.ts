import { describeAccessContract } from './accessContract';
import { describeInputContract } from './inputContract';
import { describeLimitContract } from './limitContract';
import { describeMediaContract } from './mediaContract';
import { describeRecordContract } from './recordContract';

const DEFAULT_LIMITS = { requestsPerMinute: 100_000, newSpacesPerHour: 1000, spaceQuotaBytes: 1024 ** 3 };

/** The behaviour that every implementation of the stores must give the app that `createTestApp(limits)` returns. */
export function describeServerContract(createTestApp) {
  const apps = [];

  function startServer(limits = {}) {
    const app = createTestApp({ ...DEFAULT_LIMITS, ...limits });
    apps.push(app);
    return app.listen({ host: '127.0.0.1', port: 0 });
  }

  afterEach(async () => {
    for (const app of apps.splice(0)) {
      app.server.closeAllConnections();
      await app.close();
    }
  });

  describeRecordContract(startServer);
  describeInputContract(startServer);
  describeMediaContract(startServer);
  describeAccessContract(startServer);
  describeLimitContract(startServer);
}
