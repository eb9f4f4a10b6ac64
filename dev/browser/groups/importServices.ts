import type { ImportServices } from '@fendertag/frontend/src/services/groups/importServices';

export function createBrowserImportServices(_storageName: string): ImportServices {
  return {};
}
