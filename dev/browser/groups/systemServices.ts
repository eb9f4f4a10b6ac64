import type { SystemServices } from '@fendertag/frontend/src/services/groups/systemServices';

export function createBrowserSystemServices(_storageName: string): SystemServices {
  return {};
}
