import * as picker from 'expo-image-picker';

import { devicePhotoSource } from './devicePhotoSource';

const mockDeleteFile = jest.fn();
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { exists: true, delete: () => mockDeleteFile(uri) };
  },
}));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const ASSET = {
  uri: 'file:///cache/1.heic',
  fileName: 'IMG_1.heic',
  exif: { DateTimeOriginal: '2024:03:23 14:05:09' },
};

beforeEach(() => {
  mockDeleteFile.mockClear();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('takePhoto reports a denied permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await devicePhotoSource.takePhoto()).toBe('denied');
});

test('takePhoto reports the storage permission that Android 9 and earlier refuse at launch as denied', async () => {
  picker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await devicePhotoSource.takePhoto()).toBe('denied');
});

test('takePhoto rejects when the device has no camera', async () => {
  picker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

  await expect(devicePhotoSource.takePhoto()).rejects.toThrow('Camera not available');
});

test('takePhoto returns no photo when cancelled', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoSource.takePhoto()).toEqual([]);
});

test('pickFromLibrary returns a name and capture tags for every asset', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({
    assets: [ASSET, { uri: 'file:///cache/2.png', fileName: null, exif: null }],
  });

  expect(await devicePhotoSource.pickFromLibrary()).toMatchObject([
    { fileName: 'IMG_1.heic', captureTags: { DateTimeOriginal: '2024:03:23 14:05:09' } },
    { fileName: 'Photo 2', captureTags: {} },
  ]);
});

test('deleteCopy deletes a cached copy and never an original', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [ASSET, { uri: 'content://media/7', type: null }] });

  (await devicePhotoSource.pickFromLibrary()).forEach((photo) => photo.deleteCopy());

  expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/1.heic']]);
});

test.each([
  [null, 0],
  [{ canceled: false, assets: [ASSET] }, 1],
])('takePendingPhotos converts the reply %#', async (reply, expectedCount) => {
  picker.getPendingResultAsync.mockResolvedValue(reply);

  expect(await devicePhotoSource.takePendingPhotos()).toHaveLength(expectedCount);
});

test('takePendingPhotos rejects on an error result', async () => {
  picker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED', message: 'No file' });

  await expect(devicePhotoSource.takePendingPhotos()).rejects.toThrow('ERR_FAILED');
});
