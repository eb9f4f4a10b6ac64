import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createDeviceDocumentPicker } from './deviceDocumentPicker';

const mockFileStore = createFakeFileStore();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ uri, copy: (target) => mockFileStore.copyFile(uri, target.uri) })),
}));

const { pickDocument } = createDeviceDocumentPicker(mockFileStore);

beforeEach(async () => {
  await mockFileStore.writeFile('picked', 'Name');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'parts.csv', uri: 'picked' }] });
});

test('a cancellation is null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument()).toBeNull();
});

test('a provider that reports no size gives a null byteCount', async () => {
  expect(await pickDocument()).toMatchObject({ name: 'parts.csv', byteCount: null });
});

test('only iOS lets the picker copy the file', async () => {
  await pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
});

test('saveCopy moves the picker’s copy on iOS, and leaves the original on Android', async () => {
  await (await pickDocument()).saveCopy('temporary/parts.csv');

  expect(await mockFileStore.readText('temporary/parts.csv')).toBe('Name');
  expect(mockFileStore.files.has('picked')).toBe(Platform.OS === 'android');
});

test('a picker error is passed on', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Different document picking in progress'));

  await expect(pickDocument()).rejects.toThrow('in progress');
});
