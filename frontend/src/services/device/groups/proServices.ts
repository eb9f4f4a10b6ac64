import type { ProServices } from '../../groups/proServices';

export function createDeviceProServices(_storageName: string): ProServices {
  return {};
}
