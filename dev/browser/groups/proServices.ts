import { unavailableBilling } from '@fendertag/frontend/src/services/device/unavailableBilling';
import type { ProServices } from '@fendertag/frontend/src/services/groups/proServices';

export function createBrowserProServices(_storageName: string): ProServices {
  return { billing: unavailableBilling };
}
