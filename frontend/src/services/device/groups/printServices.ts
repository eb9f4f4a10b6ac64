import type { PrintServices } from '../../groups/printServices';

export function createDevicePrintServices(_storageName: string): PrintServices {
  return {};
}
