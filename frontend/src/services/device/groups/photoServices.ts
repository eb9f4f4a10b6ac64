import type { PhotoServices } from '../../groups/photoServices';

export function createDevicePhotoServices(_storageName: string): PhotoServices {
  return {};
}
