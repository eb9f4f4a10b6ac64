import type { PhotoServices } from '@fendertag/frontend/src/services/groups/photoServices';

export function createBrowserPhotoServices(_storageName: string): PhotoServices {
  return {};
}
