import type { PaperSize } from '../domain/paper';

export interface PrintDocument {
  /** A whole HTML document, whose `@page` rule matches `paperSize` and `marginPt`. */
  html: string;
  paperSize: PaperSize;
  marginPt: number;
}

export interface Printer {
  /** Whether the renderer repeats a table's header on each page and keeps its rows whole. */
  paginatesTables: boolean;
  /** Writes a PDF, and returns a URI for `FileStore.importFile`. It never settles if the system's renderer dies. */
  renderPdf: (printDocument: PrintDocument) => Promise<string>;
  /** Opens the system print sheet. It resolves on cancellation too. */
  printPdf: (uri: string) => Promise<void>;
}
