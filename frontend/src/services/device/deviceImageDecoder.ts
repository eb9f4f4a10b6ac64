import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';

import type { ImageDecoder } from '../imageDecoder';

const JPEG_END_MARKER = [0xff, 0xd9];

/** A 48-megapixel bitmap takes 190 MB, so each native object is released without waiting for garbage collection. */
async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function hasEndMarker(file: File): boolean {
  if (file.size < JPEG_END_MARKER.length) return false;
  const handle = file.open();
  try {
    handle.offset = file.size - JPEG_END_MARKER.length;
    const lastBytes = handle.readBytes(JPEG_END_MARKER.length);
    return JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte);
  } finally {
    handle.close();
  }
}

async function saveJpeg(image: ImageRef, quality: number): Promise<string> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // On Android, saveAsync ignores the result of Bitmap.compress, so a full disk yields a truncated file.
  const file = new File(uri);
  if (hasEndMarker(file)) return uri;
  file.delete();
  throw new Error(`ENOSPC: the JPEG at ${uri} is truncated`);
}

export const deviceImageDecoder: ImageDecoder = {
  async decodeImage(uri) {
    const image = await renderImage(ImageManipulator.manipulate(uri));
    return {
      width: image.width,
      height: image.height,
      async encodeJpeg(size, quality) {
        if (size.width === image.width && size.height === image.height) return saveJpeg(image, quality);
        const scaledImage = await renderImage(ImageManipulator.manipulate(image).resize(size));
        try {
          return await saveJpeg(scaledImage, quality);
        } finally {
          scaledImage.release();
        }
      },
      release: () => image.release(),
    };
  },
};
