import { createFakeDocument } from '../../../test/fakes/FakeDocumentPicker';
import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { readSpreadsheet } from './csvFiles';

const TOO_LARGE = { userMessage: expect.stringContaining('over 20 MB') };
const services = { fileStore: createFakeFileStore(), generateId: () => 'id' };

test('readSpreadsheet refuses a file over 20 MiB without copying it', async () => {
  const file = { name: 'parts.csv', byteCount: 20_971_521, saveCopy: jest.fn() };

  await expect(readSpreadsheet(services, file)).rejects.toMatchObject(TOO_LARGE);

  expect(file.saveCopy).not.toHaveBeenCalled();
});

test('readSpreadsheet refuses and deletes a large file whose size was not reported', async () => {
  const file = { ...createFakeDocument(services.fileStore, 'parts.csv', Buffer.alloc(20_971_521)), byteCount: null };

  await expect(readSpreadsheet(services, file)).rejects.toMatchObject(TOO_LARGE);

  expect(services.fileStore.files.size).toBe(0);
});
