import { readDirectoryAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileStore } from './deviceFileStore';
import { createDeviceSharer } from './deviceSharer';

// `File` and `Directory` run on the in-memory native module that expo-file-system ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileStore = createDeviceFileStore('store');

afterEach(() => Promise.all(['photos', 'temporary'].map(fileStore.deleteDirectory)));

test.each([
  ['photos/a.jpg', /document\/store\/photos\/a\.jpg$/],
  ['temporary/1/a.csv', /cache\/store\/temporary\/1\/a\.csv$/],
])('the URI of %s matches %p', (path, expectedUri) => {
  expect(fileStore.getUri(path)).toMatch(expectedUri);
});

test('writeFile creates the parent directories', async () => {
  await fileStore.writeFile('temporary/1/a.csv', 'Name');

  expect(await fileStore.readText('temporary/1/a.csv')).toBe('Name');
});

test('moveFile replaces the target and removes the source', async () => {
  await fileStore.writeFile('photos/a.jpg', 'old');
  await fileStore.writeFile('temporary/1/a.jpg', 'new');

  await fileStore.moveFile('temporary/1/a.jpg', 'photos/a.jpg');

  expect([await fileStore.readText('photos/a.jpg'), await fileStore.getSize('temporary/1/a.jpg')]).toEqual([
    'new',
    null,
  ]);
});

test('moveFile rejects a missing source', async () => {
  await expect(fileStore.moveFile('temporary/missing.jpg', 'photos/a.jpg')).rejects.toThrow();
});

test('deleteFile accepts a missing file', async () => {
  await expect(fileStore.deleteFile('photos/missing.jpg')).resolves.toBeUndefined();
});

test('listNames returns nothing for a missing directory, on which readDirectoryAsync would reject', async () => {
  readDirectoryAsync.mockRejectedValue(new Error('Directory could not be read'));

  expect(await fileStore.listNames('photos')).toEqual([]);
});

test('the sharer passes the file URI and the MIME type to the share sheet', async () => {
  await createDeviceSharer(fileStore).shareFile('temporary/1/a.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/1\/a\.csv$/), { mimeType: 'text/csv' });
});
