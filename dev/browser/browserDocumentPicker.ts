import type { DocumentPicker } from '@fendertag/frontend/src/services/documentPicker';
import type { FileStore } from '@fendertag/frontend/src/services/fileStore';
import { getDocumentAsync } from 'expo-document-picker';

export function createBrowserDocumentPicker(fileStore: FileStore): DocumentPicker {
  return {
    async pickDocument() {
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset) return null;
      const saveCopy = (path: string) => fileStore.importFile(asset.uri, path);
      return { name: asset.name, byteCount: asset.size ?? null, saveCopy };
    },
  };
}
