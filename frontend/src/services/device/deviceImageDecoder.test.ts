import { deviceImageDecoder } from './deviceImageDecoder';

const mockContext = { resize: jest.fn().mockReturnThis(), renderAsync: jest.fn(), release: jest.fn() };
const mockHandle = { readBytes: jest.fn(), close: jest.fn() };
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: function File() {
    return { size: 1000, open: () => mockHandle, delete() {} };
  },
}));

function queueRenderedImage(width, height) {
  const image = { width, height, saveAsync: async () => ({ uri: `file:///cache/${width}.jpg` }), release: jest.fn() };
  mockContext.renderAsync.mockResolvedValueOnce(image);
  return image;
}

beforeEach(() => mockHandle.readBytes.mockReturnValue(Uint8Array.of(0xff, 0xd9)));

test('encodeJpeg saves a scaled bitmap and releases it', async () => {
  queueRenderedImage(4000, 3000);
  const scaledImage = queueRenderedImage(480, 360);
  const image = await deviceImageDecoder.decodeImage('file:///cache/a.heic');

  expect(await image.encodeJpeg({ width: 480, height: 360 }, 0.7)).toBe('file:///cache/480.jpg');
  expect(scaledImage.release).toHaveBeenCalledTimes(1);
});

test('encodeJpeg re-encodes an image that needs no scaling', async () => {
  queueRenderedImage(800, 600);
  const image = await deviceImageDecoder.decodeImage('file:///cache/a.jpg');

  expect(await image.encodeJpeg({ width: 800, height: 600 }, 0.85)).toBe('file:///cache/800.jpg');
});

test('encodeJpeg reports a truncated file as a full disk', async () => {
  queueRenderedImage(800, 600);
  mockHandle.readBytes.mockReturnValue(Uint8Array.of(0x12, 0x34));
  const image = await deviceImageDecoder.decodeImage('file:///cache/a.jpg');

  await expect(image.encodeJpeg({ width: 800, height: 600 }, 0.85)).rejects.toThrow('ENOSPC');
});

test('decodeImage rejects when the library cannot load the file', async () => {
  mockContext.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));

  await expect(deviceImageDecoder.decodeImage('file:///cache/a.txt')).rejects.toThrow('Could not load the image');
});
