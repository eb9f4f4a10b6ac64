import { Platform, TurboModuleRegistry } from 'react-native';

// The library's JavaScript runs for real, on a mock of its native module.
const nativeModule = {
  isCloudAvailable: async () => true,
  fileExists: jest.fn(),
  listFiles: jest.fn(),
  triggerSync: jest.fn(),
  statFile: jest.fn(),
  createDirectory: jest.fn(),
  createFile: jest.fn(),
  uploadFile: jest.fn(),
  downloadFile: jest.fn(),
  deleteFile: jest.fn(),
};
const getModule = TurboModuleRegistry.get;
TurboModuleRegistry.get = (name) => (name === 'CloudStorageCloudKit' ? nativeModule : getModule(name));
const { deviceCloudMirror: cloud } = jest.requireActual('./deviceCloudMirror');

beforeEach(() => Object.values(nativeModule).forEach((method) => method.mockReset?.()));

if (Platform.OS === 'android') {
  test('is null', () => expect(cloud).toBeNull());
} else {
  test('lists a placeholder under the name of its file', async () => {
    nativeModule.fileExists.mockResolvedValue(true);
    nativeModule.listFiles.mockResolvedValue(['a.json', '.b.json.icloud']);
    expect(await cloud.listNames('devices')).toEqual(['a.json', 'b.json']);
  });

  test('lists nothing in a missing directory, which the library would reject', async () => {
    nativeModule.fileExists.mockResolvedValue(false);
    nativeModule.listFiles.mockRejectedValue({ code: 'ERR_READ_ERROR' });
    expect(await cloud.listNames('devices')).toEqual([]);
  });

  test('starts the download of a placeholder and gives it no tag', async () => {
    nativeModule.fileExists.mockResolvedValue(false);
    expect(await cloud.requestFile('devices/b.json')).toBeNull();
    expect(nativeModule.triggerSync).toHaveBeenCalledWith('devices/b.json', 'app_data');
  });

  test('tags a present file that is not downloadable', async () => {
    nativeModule.triggerSync.mockRejectedValue({ code: 'ERR_FILE_NOT_DOWNLOADABLE' });
    nativeModule.fileExists.mockResolvedValue(true);
    nativeModule.statFile.mockResolvedValue({ size: 12, mtimeMs: 1000.5, birthtimeMs: 0 });
    expect(await cloud.requestFile('devices/a.json')).toBe('1000.5:12');
  });

  test('rejects when there is no account', async () => {
    nativeModule.triggerSync.mockRejectedValue({ code: 'ERR_DIRECTORY_NOT_FOUND' });
    await expect(cloud.requestFile('devices/a.json')).rejects.toMatchObject({ code: 'ERR_DIRECTORY_NOT_FOUND' });
  });

  test('creates the parent directory of a written file', async () => {
    await cloud.writeText('devices/a.json', '{}');
    expect(nativeModule.createDirectory).toHaveBeenCalledWith('devices/', 'app_data');
    expect(nativeModule.createFile).toHaveBeenCalledWith('devices/a.json', '{}', 'app_data', true);
  });

  test('copies to the container from a plain path', async () => {
    await cloud.copyToCloud('file:///App%20Data/1.jpg', 'photos/1.jpg');
    expect(nativeModule.uploadFile).toHaveBeenCalledWith(
      'photos/1.jpg',
      '/App Data/1.jpg',
      'image/jpeg',
      'app_data',
      true,
    );
  });

  test('deletes the placeholder of a file that was never downloaded', async () => {
    nativeModule.fileExists.mockImplementation(async (path) => path.endsWith('.icloud'));
    await cloud.deleteFile('photos/1.jpg');
    expect(nativeModule.deleteFile.mock.calls).toEqual([['photos/.1.jpg.icloud', 'app_data']]);
  });

  test('copies from the container to a plain path', async () => {
    await cloud.copyFromCloud('photos/1.jpg', 'file:///App%20Data/1.jpg');
    expect(nativeModule.downloadFile).toHaveBeenCalledWith('photos/1.jpg', '/App Data/1.jpg', 'app_data');
  });
}
