import { shareAsync } from 'expo-sharing';

import type { FileStore } from '../fileStore';
import type { Sharer } from '../sharer';

export function createDeviceSharer(fileStore: FileStore): Sharer {
  // Android reads `mimeType`; iOS takes the type from the file extension.
  return { shareFile: (path, mimeType) => shareAsync(fileStore.getUri(path), { mimeType }) };
}
