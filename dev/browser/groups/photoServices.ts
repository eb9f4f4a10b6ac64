import type { PhotoServices } from '@fendertag/frontend/src/services/groups/photoServices';

import { createBrowserFileImage } from '../browserFileImage';
import { createBrowserFileStore } from '../browserFileStore';
import { createBrowserImageDecoder } from '../browserImageDecoder';
import { browserPhotoSource } from '../browserPhotoSource';
import { createBrowserSharer } from '../browserSharer';

export function createBrowserPhotoServices(storageName: string): PhotoServices {
  const fileStore = createBrowserFileStore(storageName);
  return {
    fileStore,
    sharer: createBrowserSharer(fileStore),
    imageDecoder: createBrowserImageDecoder(fileStore),
    photoSource: browserPhotoSource,
    FileImage: createBrowserFileImage(fileStore),
  };
}
