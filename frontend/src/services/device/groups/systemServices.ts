import type { SystemServices } from '../../groups/systemServices';

export function createDeviceSystemServices(_storageName: string): SystemServices {
  return {};
}
