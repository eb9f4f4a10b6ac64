import type { FileStore } from '../fileStore';
import type { ImageDecoder } from '../imageDecoder';
import type { Sharer } from '../sharer';

export interface PhotoServices {
  fileStore: FileStore;
  sharer: Sharer;
  imageDecoder: ImageDecoder;
}
