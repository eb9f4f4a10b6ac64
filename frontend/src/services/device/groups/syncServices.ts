import { getRandomValues } from 'expo-crypto';

import type { SyncServices } from '../../groups/syncServices';
import { deviceCloudMirror } from '../deviceCloudMirror';
import { deviceFileTransfer } from '../deviceFileTransfer';
import { deviceNetworkMonitor } from '../deviceNetworkMonitor';
import { createDeviceSecretStore } from '../deviceSecretStore';

export function createDeviceSyncServices(storageName: string): SyncServices {
  return {
    syncBaseUrl: process.env.EXPO_PUBLIC_SYNC_URL || null,
    cloudMirror: deviceCloudMirror,
    secretStore: createDeviceSecretStore(storageName),
    fileTransfer: deviceFileTransfer,
    networkMonitor: deviceNetworkMonitor,
    generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
