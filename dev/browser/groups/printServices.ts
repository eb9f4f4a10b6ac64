import type { PrintServices } from '@fendertag/frontend/src/services/groups/printServices';

import { createBrowserFileStore } from '../browserFileStore';
import { createBrowserPdfViewer } from '../browserPdfViewer';
import { createBrowserPrinter } from '../browserPrinter';
import { browserQrScanner } from '../browserQrScanner';

export function createBrowserPrintServices(storageName: string): PrintServices {
  const fileStore = createBrowserFileStore(storageName);
  return {
    printer: createBrowserPrinter(fileStore),
    PdfViewer: createBrowserPdfViewer(fileStore),
    qrScanner: browserQrScanner,
  };
}
