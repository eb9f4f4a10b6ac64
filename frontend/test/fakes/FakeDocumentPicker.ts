import type { DocumentPicker, PickedDocument } from '../../src/services/documentPicker';
import type { FileStore } from '../../src/services/fileStore';

export function createFakeDocument(fileStore: FileStore, name: string, content: string | Uint8Array): PickedDocument {
  return { name, byteCount: Buffer.byteLength(content), saveCopy: (path) => fileStore.writeFile(path, content) };
}

export class FakeDocumentPicker implements DocumentPicker {
  /** What the builder picks next. Null cancels the picker. */
  nextDocument: PickedDocument | null = null;

  pickDocument = async () => this.nextDocument;
}
