import type { SyncServices } from '@fendertag/frontend/src/services/groups/syncServices';

export function createBrowserSyncServices(_storageName: string): SyncServices {
  return {};
}
