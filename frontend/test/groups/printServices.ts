import { getFakeFileStore } from '../fakes/fakeFileStore';
import { FakePdfViewer } from '../fakes/FakePdfViewer';
import { FakePrinter } from '../fakes/FakePrinter';
import { FakeQrScanner } from '../fakes/FakeQrScanner';
import type { TestDatabase } from '../testDatabase';

export function createFakePrintServices(database: TestDatabase) {
  return {
    printer: new FakePrinter(getFakeFileStore(database)),
    PdfViewer: FakePdfViewer,
    qrScanner: new FakeQrScanner(),
  };
}
