import type { PhotoServices } from '../../groups/photoServices';
import { createDeviceFileStore } from '../deviceFileStore';
import { deviceImageDecoder } from '../deviceImageDecoder';
import { createDeviceSharer } from '../deviceSharer';

export function createDevicePhotoServices(storageName: string): PhotoServices {
  const fileStore = createDeviceFileStore(storageName);
  return { fileStore, sharer: createDeviceSharer(fileStore), imageDecoder: deviceImageDecoder };
}
