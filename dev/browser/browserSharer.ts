import type { FileStore } from '@fendertag/frontend/src/services/fileStore';
import type { Sharer } from '@fendertag/frontend/src/services/sharer';

import { openPrintDialog } from './browserPrinter';

/** Downloads the file in place of the share sheet. */
export function createBrowserSharer(fileStore: FileStore): Sharer {
  return {
    async shareFile(path, mimeType) {
      // The browser printer stores HTML in place of a PDF, which the print dialog can save as one.
      if (mimeType === 'application/pdf') return openPrintDialog(await fileStore.readText(path));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await fileStore.readBytes(path)], { type: mimeType }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
