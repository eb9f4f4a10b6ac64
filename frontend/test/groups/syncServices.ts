import { randomBytes } from 'node:crypto';

import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakeSecretStore } from '../fakes/FakeSecretStore';
import type { TestDatabase } from '../testDatabase';

export function createFakeSyncServices(_database: TestDatabase) {
  return {
    syncBaseUrl: null,
    cloudMirror: null,
    secretStore: new FakeSecretStore(),
    fileTransfer: { uploadFile: jest.fn(), downloadFile: jest.fn() },
    networkMonitor: new FakeNetworkMonitor(),
    generateRandomBytes: randomBytes,
  };
}
