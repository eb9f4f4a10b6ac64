import type { Size } from '../domain/imageGeometry';

/** An image in memory, with its EXIF orientation applied. */
export interface DecodedImage extends Size {
  /** Writes a JPEG of `size` without metadata, and returns a URI for `FileStore.importFile`. `quality` is 0 to 1. */
  encodeJpeg: (size: Size, quality: number) => Promise<string>;
  release: () => void;
}

export interface ImageDecoder {
  /** Rejects when the file at `uri` is missing or is not an image. */
  decodeImage: (uri: string) => Promise<DecodedImage>;
}
