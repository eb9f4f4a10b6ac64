import type { ImportServices } from '@fendertag/frontend/src/services/groups/importServices';

import { createBrowserArchiver } from '../browserArchiver';
import { createBrowserDocumentPicker } from '../browserDocumentPicker';
import { createBrowserFileStore } from '../browserFileStore';

export function createBrowserImportServices(storageName: string): ImportServices {
  const fileStore = createBrowserFileStore(storageName);
  return { documentPicker: createBrowserDocumentPicker(fileStore), archiver: createBrowserArchiver(fileStore) };
}
