import type { ProServices } from '../../groups/proServices';
import { unavailableBilling } from '../unavailableBilling';

export function createDeviceProServices(_storageName: string): ProServices {
  return { billing: unavailableBilling };
}
