import { createCanvas } from '@napi-rs/canvas';
import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';

/** Returns a JPEG of vertical stripes of equal width. */
export function createStripedJpeg(name: string, width: number, height: number, colors: string[]) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  colors.forEach((color, index) => {
    context.fillStyle = color;
    context.fillRect((index * width) / colors.length, 0, width, height);
  });
  return { name, mimeType: 'image/jpeg', buffer: canvas.toBuffer('image/jpeg') };
}

/** A big-endian TIFF structure. Each entry is a tag, a type, a count, and a value or an offset. */
const CAMERA_TIFF_HEX = [
  '4d4d 002a 00000008',
  '0003', // IFD0, at offset 8
  '0112 0003 00000001 00060000', // Orientation 6
  '8769 0004 00000001 00000032', // The Exif IFD
  '8825 0004 00000001 00000044', // The GPS IFD
  '00000000',
  '0001 9003 0002 00000014 0000006e 00000000', // DateTimeOriginal
  '0001 0002 0005 00000003 00000056 00000000', // GPSLatitude
  '0000002a 00000001 00000023 00000001 00000005 00000001', // 42° 35' 5"
].join('');

/** Adds EXIF tags to a JPEG: orientation 6, a GPS latitude and a capture date in June 2019. */
export function addCameraTags(jpeg: Buffer): Buffer {
  const tiff = Buffer.from(CAMERA_TIFF_HEX.replaceAll(' ', ''), 'hex');
  const payload = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from('2019:06:15 12:00:00\0')]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, payload, jpeg.subarray(2)]);
}

/** Indexed by one bit each of red, green and blue. */
const COLOR_NAMES = ['black', 'blue', 'lime', 'cyan', 'red', 'magenta', 'yellow', 'white'];

/** Returns the colour on the screen at each point, given in fractions of the element's width and height. */
export async function readColors(element: Locator, points: [x: number, y: number][]) {
  const { data, width, height } = PNG.sync.read(await element.screenshot());
  return points.map(([x, y]) => {
    const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
    return COLOR_NAMES[
      data.subarray(offset, offset + 3).reduce((bits, channel) => 2 * bits + Number(channel > 127), 0)
    ];
  });
}
