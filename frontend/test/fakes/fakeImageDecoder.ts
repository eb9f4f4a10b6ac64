import { randomUUID } from 'node:crypto';

import type { FileStore } from '../../src/services/fileStore';
import type { ImageDecoder } from '../../src/services/imageDecoder';

/** Returns the content of a fake image file. `subject` survives scaling, and so identifies the picture. */
export function createFakeImage(subject: string, width = 4000, height = 3000) {
  return `image ${width}x${height} ${subject}`;
}

/** Decodes the files of `createFakeImage`, and rejects any other content. */
export function createFakeImageDecoder(fileStore: FileStore): ImageDecoder {
  return {
    async decodeImage(uri) {
      const [, width, height, subject] = /^image (\d+)x(\d+) (.*)$/.exec(await fileStore.readText(uri)) ?? [];
      if (subject === undefined) throw new Error(`The file at ${uri} is not an image`);
      return {
        width: Number(width),
        height: Number(height),
        async encodeJpeg(size) {
          const outputUri = `cache/${randomUUID()}.jpg`;
          await fileStore.writeFile(outputUri, createFakeImage(subject, size.width, size.height));
          return outputUri;
        },
        release() {},
      };
    },
  };
}
