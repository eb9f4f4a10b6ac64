import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { createDeviceArchiver } from './deviceArchiver';

jest.mock('expo-file-system', () => ({ Paths: { availableDiskSpace: 1000 } }));
jest.mock('react-native-zip-archive');

const fileStore = {
  getUri: (path) => encodeURI(`file:///cache/${path}`),
  prepareUri: async (path) => fileStore.getUri(path),
  getSize: async () => 400,
};
const archiver = createDeviceArchiver(fileStore);
const options = { signal: new AbortController().signal, onProgress: jest.fn() };
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  subscribe.mockReturnValue(subscription);
});

test('createArchive passes decoded paths and the signal', async () => {
  await archiver.createArchive(['a.jpg'], 'My backup.zip', options);

  expect(zip).toHaveBeenCalledWith(['file:///cache/a.jpg'], 'file:///cache/My backup.zip', {
    compressionLevel: 1,
    signal: options.signal,
  });
});

test('createArchive counts files when every event after the first reports 1, as on Android', async () => {
  zip.mockImplementationOnce(async () => [0, 1, 1, 1].forEach((progress) => subscribe.mock.calls[0][0]({ progress })));

  await archiver.createArchive(['a.jpg', 'b.jpg'], 'backup.zip', options);

  expect(options.onProgress.mock.calls.flat()).toEqual([0, 0.5, 1, 1]);
});

test('createArchive rejects files that exceed the free space', async () => {
  await expect(archiver.createArchive(['a.jpg', 'b.jpg', 'c.jpg'], 'backup.zip', options)).rejects.toThrow('ENOSPC');
});

test('listEntryNames returns the paths of the entries', async () => {
  listContents.mockResolvedValue([{ path: 'manifest.json', size: 10 }]);

  expect(await archiver.listEntryNames('backup.zip')).toEqual(['manifest.json']);
});

test('extractArchive writes nothing when the entries exceed the free space', async () => {
  listContents.mockResolvedValue([{ path: 'a.jpg', size: 1001 }]);

  await expect(archiver.extractArchive('backup.zip', 'out', options)).rejects.toThrow('ENOSPC');

  expect(unzip).not.toHaveBeenCalled();
});

test('extractArchive rejects and unsubscribes when an entry is corrupt', async () => {
  listContents.mockResolvedValue([{ path: 'a.jpg', size: 10 }]);
  unzip.mockRejectedValueOnce(Object.assign(new Error('failed to extract zip entry'), { code: 'ERR_CORRUPT_ARCHIVE' }));

  await expect(archiver.extractArchive('backup.zip', 'out', options)).rejects.toThrow('failed to extract');

  expect(subscription.remove).toHaveBeenCalled();
});
