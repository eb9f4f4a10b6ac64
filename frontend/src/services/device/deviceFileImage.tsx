import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { FileImageProps } from '../fileImage';
import type { FileStore } from '../fileStore';

export function createDeviceFileImage(fileStore: FileStore) {
  return function DeviceFileImage({ path, contentFit, isFullResolution, onError }: FileImageProps) {
    return (
      <Image
        source={{ uri: fileStore.getUri(path) }}
        contentFit={contentFit}
        allowDownscaling={!isFullResolution}
        // The default disk cache would hold a second copy of each local file.
        cachePolicy={isFullResolution ? 'none' : 'memory'}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    );
  };
}
