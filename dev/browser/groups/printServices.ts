import type { PrintServices } from '@fendertag/frontend/src/services/groups/printServices';

export function createBrowserPrintServices(_storageName: string): PrintServices {
  return {};
}
