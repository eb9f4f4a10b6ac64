import type { FileStore } from '@fendertag/frontend/src/services/fileStore';
import type { ImageDecoder } from '@fendertag/frontend/src/services/imageDecoder';

/** Like the device adapter, a canvas applies the EXIF orientation and writes no metadata. */
export function createBrowserImageDecoder(fileStore: FileStore): ImageDecoder {
  return {
    async decodeImage(uri) {
      const blob = URL.canParse(uri) ? await (await fetch(uri)).blob() : new Blob([await fileStore.readBytes(uri)]);
      const bitmap = await createImageBitmap(blob);
      return {
        width: bitmap.width,
        height: bitmap.height,
        async encodeJpeg({ width, height }, quality) {
          const canvas = new OffscreenCanvas(width, height);
          const context = canvas.getContext('2d');
          if (!context) throw new Error('OffscreenCanvas has no 2d context');
          context.imageSmoothingQuality = 'high';
          context.drawImage(bitmap, 0, 0, width, height);
          return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
        },
        release: () => bitmap.close(),
      };
    },
  };
}
