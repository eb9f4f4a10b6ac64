import { randomUUID } from 'node:crypto';

import type { FileStore } from '../../src/services/fileStore';
import type { PrintDocument, Printer } from '../../src/services/printer';

/** Stores a document's HTML in place of its PDF. */
export class FakePrinter implements Printer {
  paginatesTables = true;
  renderedDocuments: PrintDocument[] = [];
  printedHtml: string[] = [];

  constructor(private readonly fileStore: FileStore) {}

  renderPdf = async (printDocument: PrintDocument) => {
    const uri = `cache/${randomUUID()}.pdf`;
    await this.fileStore.writeFile(uri, printDocument.html);
    this.renderedDocuments.push(printDocument);
    return uri;
  };

  printPdf = async (uri: string) => {
    this.printedHtml.push(await this.fileStore.readText(uri));
  };
}
