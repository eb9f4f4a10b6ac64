import type { ComponentType } from 'react';

import type { FileImageProps } from '../fileImage';
import type { FileStore } from '../fileStore';
import type { ImageDecoder } from '../imageDecoder';
import type { PhotoSource } from '../photoSource';
import type { Sharer } from '../sharer';

export interface PhotoServices {
  fileStore: FileStore;
  sharer: Sharer;
  imageDecoder: ImageDecoder;
  photoSource: PhotoSource;
  FileImage: ComponentType<FileImageProps>;
}
