import type { FileStore } from '@fendertag/frontend/src/services/fileStore';
import type { Printer } from '@fendertag/frontend/src/services/printer';

const PRINT_FRAME_ID = 'print-frame';

/** Opens the browser's print dialog for `html`, which can also save it as a PDF. */
export function openPrintDialog(html: string): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME_ID, hidden: true, srcdoc: html });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/** A web page cannot render a PDF, so the stored file holds the document's HTML. */
export function createBrowserPrinter(fileStore: FileStore): Printer {
  return {
    paginatesTables: true,
    renderPdf: async ({ html }) => URL.createObjectURL(new Blob([html])),
    printPdf: async (uri) => openPrintDialog(await fileStore.readText(uri)),
  };
}
