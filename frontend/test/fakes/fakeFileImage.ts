import { createElement, useEffect } from 'react';

import type { FileImageProps } from '../../src/services/fileImage';
import type { FakeFileStore } from './fakeFileStore';

/** Renders a host element whose test id is the file's path. */
export function createFakeFileImage(fileStore: FakeFileStore) {
  return function FakeFileImage({ path, onError }: FileImageProps) {
    useEffect(() => {
      if (!fileStore.files.has(path)) onError();
    }, [path, onError]);
    return fileStore.files.has(path) ? createElement('FileImage', { testID: path }) : null;
  };
}
