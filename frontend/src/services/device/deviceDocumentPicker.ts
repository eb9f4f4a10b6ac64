import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../documentPicker';
import type { FileStore } from '../fileStore';

export function createDeviceDocumentPicker(fileStore: FileStore): DocumentPicker {
  // On Android the picker copies on the UI thread, which a backup of gigabytes would block for minutes.
  const copyToCacheDirectory = Platform.OS === 'ios';

  async function saveCopy(uri: string, path: string) {
    if (copyToCacheDirectory) await fileStore.importFile(uri, path);
    else await new File(uri).copy(new File(await fileStore.prepareUri(path)));
  }

  return {
    async pickDocument() {
      const asset = (await getDocumentAsync({ copyToCacheDirectory })).assets?.[0];
      if (!asset) return null;
      return { name: asset.name, byteCount: asset.size ?? null, saveCopy: (path) => saveCopy(asset.uri, path) };
    },
  };
}
