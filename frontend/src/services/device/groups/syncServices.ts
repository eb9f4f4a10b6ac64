import type { SyncServices } from '../../groups/syncServices';

export function createDeviceSyncServices(_storageName: string): SyncServices {
  return {};
}
