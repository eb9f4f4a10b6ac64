import type { SyncServices } from '@fendertag/frontend/src/services/groups/syncServices';

import { createBrowserFileStore } from '../browserFileStore';
import { browserNetworkMonitor } from '../browserNetworkMonitor';
import { createBrowserSecretStore } from '../browserSecretStore';
import { createBufferedFileTransfer } from '../bufferedFileTransfer';
import { readSyncBaseUrl } from '../readSyncBaseUrl';

export function createBrowserSyncServices(storageName: string): SyncServices {
  return {
    syncBaseUrl: readSyncBaseUrl(),
    cloudMirror: null,
    secretStore: createBrowserSecretStore(storageName),
    fileTransfer: createBufferedFileTransfer(createBrowserFileStore(storageName)),
    networkMonitor: browserNetworkMonitor,
    generateRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
