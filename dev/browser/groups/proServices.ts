import type { ProServices } from '@fendertag/frontend/src/services/groups/proServices';

export function createBrowserProServices(_storageName: string): ProServices {
  return {};
}
