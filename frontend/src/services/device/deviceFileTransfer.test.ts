import { File } from 'expo-file-system';

import { deviceFileTransfer } from './deviceFileTransfer';

const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({
  File: Object.assign(
    jest.fn((uri) => ({ uri, upload: mockUpload })),
    { downloadFileAsync: jest.fn() },
  ),
}));

const options = { headers: { Authorization: 'Bearer token' }, signal: new AbortController().signal, onProgress() {} };
const request = { url: 'fake://server/media/1', fileUri: 'file:///1.jpg', ...options };

test('uploads with PUT in a foreground session', async () => {
  mockUpload.mockResolvedValue({ status: 204, body: '', headers: {} });
  await deviceFileTransfer.uploadFile(request);
  expect(mockUpload).toHaveBeenLastCalledWith(request.url, {
    ...options,
    httpMethod: 'PUT',
    sessionType: 'foreground',
  });
});

test('returns the status of a refused upload', async () => {
  mockUpload.mockResolvedValue({ status: 507, body: '', headers: {} });
  expect(await deviceFileTransfer.uploadFile(request)).toBe(507);
});

test('downloads over an existing file', async () => {
  await deviceFileTransfer.downloadFile(request);
  expect(File.downloadFileAsync.mock.lastCall).toMatchObject([
    request.url,
    { uri: 'file:///1.jpg' },
    { ...options, idempotent: true },
  ]);
});

test('rejects a refused download', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('Unable to download a file: response has status 404'));
  await expect(deviceFileTransfer.downloadFile(request)).rejects.toThrow('404');
});
