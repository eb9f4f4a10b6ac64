import { Paths } from 'expo-file-system';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { Archiver } from '../archiver';
import type { FileStore } from '../fileStore';

/** The library's errors on iOS do not say that the disk is full, so the space is checked first. */
function assertFreeSpace(byteCount: number): void {
  if (byteCount > Paths.availableDiskSpace) throw new Error(`ENOSPC: byteCount ${byteCount} exceeds the free space`);
}

async function runWithProgress(operation: () => Promise<unknown>, onProgress: (fraction: number) => void) {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

/** Streams in native code, so no photo enters JavaScript memory. Extraction checks each entry's path and CRC. */
export function createDeviceArchiver(fileStore: FileStore): Archiver {
  // The library strips "file://" but does not percent-decode.
  const getNativePath = (path: string) => decodeURIComponent(fileStore.getUri(path));

  return {
    async createArchive(filePaths, archivePath, { signal, onProgress }) {
      const fileSizes = await Promise.all(filePaths.map(fileStore.getSize));
      assertFreeSpace(fileSizes.reduce((sum: number, size) => sum + (size ?? 0), 0));
      await fileStore.prepareUri(archivePath);
      // Both platforms send one event per file, but Android's fraction is always 1 for a list of files.
      let eventCount = 0;
      await runWithProgress(
        () => zip(filePaths.map(getNativePath), getNativePath(archivePath), { compressionLevel: BEST_SPEED, signal }),
        () => onProgress(Math.min(1, eventCount++ / filePaths.length)),
      );
    },

    async listEntryNames(archivePath) {
      return (await listContents(getNativePath(archivePath))).map((entry) => entry.path);
    },

    async extractArchive(archivePath, directoryPath, { signal, onProgress }) {
      const entries = await listContents(getNativePath(archivePath));
      assertFreeSpace(entries.reduce((sum, entry) => sum + entry.size, 0));
      await runWithProgress(
        () => unzip(getNativePath(archivePath), getNativePath(directoryPath), { signal }),
        onProgress,
      );
    },
  };
}
