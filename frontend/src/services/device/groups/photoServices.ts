import type { PhotoServices } from '../../groups/photoServices';
import { createDeviceFileImage } from '../deviceFileImage';
import { createDeviceFileStore } from '../deviceFileStore';
import { deviceImageDecoder } from '../deviceImageDecoder';
import { devicePhotoSource } from '../devicePhotoSource';
import { createDeviceSharer } from '../deviceSharer';

export function createDevicePhotoServices(storageName: string): PhotoServices {
  const fileStore = createDeviceFileStore(storageName);
  return {
    fileStore,
    sharer: createDeviceSharer(fileStore),
    imageDecoder: deviceImageDecoder,
    photoSource: devicePhotoSource,
    FileImage: createDeviceFileImage(fileStore),
  };
}
