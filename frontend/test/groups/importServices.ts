import { createBrowserArchiver } from '../../../dev/browser/browserArchiver';
import { FakeDocumentPicker } from '../fakes/FakeDocumentPicker';
import { getFakeFileStore } from '../fakes/fakeFileStore';
import type { TestDatabase } from '../testDatabase';

export function createFakeImportServices(database: TestDatabase) {
  return { documentPicker: new FakeDocumentPicker(), archiver: createBrowserArchiver(getFakeFileStore(database)) };
}
