import type { ImportServices } from '../../groups/importServices';
import { createDeviceArchiver } from '../deviceArchiver';
import { createDeviceDocumentPicker } from '../deviceDocumentPicker';
import { createDeviceFileStore } from '../deviceFileStore';

export function createDeviceImportServices(storageName: string): ImportServices {
  const fileStore = createDeviceFileStore(storageName);
  return { documentPicker: createDeviceDocumentPicker(fileStore), archiver: createDeviceArchiver(fileStore) };
}
