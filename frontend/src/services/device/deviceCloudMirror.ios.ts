import { CloudStorage, CloudStorageError, CloudStorageErrorCode, CloudStorageScope } from 'react-native-cloud-storage';

import type { CloudMirror } from '../cloudMirror';

// The library's default scope, AppData, keeps the files out of the Files app.

/** iOS lists a file that is not downloaded as `.name.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

/** The library takes plain paths, not file URIs. */
function convertToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

async function startDownload(path: string): Promise<void> {
  try {
    await CloudStorage.triggerSync(path);
  } catch (error) {
    // A file that iCloud has not registered yet, or has just deleted, is not downloadable.
    if (!(error instanceof CloudStorageError && error.code === CloudStorageErrorCode.FILE_NOT_DOWNLOADABLE))
      throw error;
  }
}

export const deviceCloudMirror: CloudMirror = {
  isAvailable: () => CloudStorage.isCloudAvailable(),

  async listNames(directoryPath) {
    if (!(await CloudStorage.exists(directoryPath))) return [];
    const names = await CloudStorage.readdir(directoryPath);
    return [...new Set(names.map((name) => name.replace(PLACEHOLDER_PATTERN, '$1')))];
  },

  async requestFile(path) {
    await startDownload(path);
    if (!(await CloudStorage.exists(path))) return null;
    const { mtimeMs, size } = await CloudStorage.stat(path);
    return `${mtimeMs}:${size}`;
  },

  readText: (path) => CloudStorage.readFile(path),

  async writeText(path, text) {
    await CloudStorage.mkdir(path.slice(0, path.lastIndexOf('/') + 1));
    await CloudStorage.writeFile(path, text);
  },

  copyToCloud: (sourceUri, path) => CloudStorage.uploadFile(path, convertToPath(sourceUri), { mimeType: 'image/jpeg' }),
  // Without the scope argument, the library takes this for its deprecated overload and copies nothing.
  copyFromCloud: (path, targetUri) =>
    CloudStorage.downloadFile(path, convertToPath(targetUri), CloudStorageScope.AppData),
  async deleteFile(path) {
    // unlink throws for a missing name, and a file that was never downloaded exists only as its placeholder.
    for (const storedPath of [path, path.replace(/[^/]+$/, '.$&.icloud')]) {
      if (await CloudStorage.exists(storedPath)) await CloudStorage.unlink(storedPath);
    }
  },
};
