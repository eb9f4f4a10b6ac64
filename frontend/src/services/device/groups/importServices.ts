import type { ImportServices } from '../../groups/importServices';

export function createDeviceImportServices(_storageName: string): ImportServices {
  return {};
}
