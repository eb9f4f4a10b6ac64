import type { FileStore } from '@fendertag/frontend/src/services/fileStore';
import type { Sharer } from '@fendertag/frontend/src/services/sharer';

/** Downloads the file in place of the share sheet. */
export function createBrowserSharer(fileStore: FileStore): Sharer {
  return {
    async shareFile(path, mimeType) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await fileStore.readBytes(path)], { type: mimeType }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
