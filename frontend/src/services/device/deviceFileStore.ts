import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { TEMPORARY_DIRECTORY } from '../../domain/filePaths';
import { createFileStore, type FileStore } from '../fileStore';

/** Temporary files go to the cache directory, which device backups skip; the rest go to the documents directory. */
export function createDeviceFileStore(storageName: string): FileStore {
  function getSegments(path: string) {
    const segments = path.split('/');
    return [segments[0] === TEMPORARY_DIRECTORY ? Paths.cache : Paths.document, storageName, ...segments];
  }
  const getFile = (path: string) => new File(...getSegments(path));
  const getDirectory = (path: string) => new Directory(...getSegments(path));

  function prepareFile(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return createFileStore({
    getUri: (path) => getFile(path).uri,
    prepareUri: async (path) => prepareFile(path).uri,
    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async listNames(directoryPath) {
      const directory = getDirectory(directoryPath);
      // Directory.list blocks the JavaScript thread while it creates a native object for each of thousands of photos.
      return directory.exists ? readDirectoryAsync(directory.uri) : [];
    },
    readBytes: async (path) => getFile(path).bytes(),
    readText: async (path) => getFile(path).text(),
    readBase64: async (path) => getFile(path).base64(),
    async writeFile(path, content) {
      const file = prepareFile(path);
      file.create({ overwrite: true });
      file.write(content);
    },
    copyFile: async (sourcePath, targetPath) => getFile(sourcePath).copy(prepareFile(targetPath), { overwrite: true }),
    moveFile: async (sourcePath, targetPath) => getFile(sourcePath).move(prepareFile(targetPath), { overwrite: true }),
    importFile: async (sourceUri, targetPath) => new File(sourceUri).move(prepareFile(targetPath), { overwrite: true }),
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(directoryPath) {
      const directory = getDirectory(directoryPath);
      if (directory.exists) directory.delete();
    },
  });
}
