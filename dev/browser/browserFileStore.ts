import { createFileStore, type FileStore } from '@fendertag/frontend/src/services/fileStore';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

/**
 * Keeps files as blobs in IndexedDB. The URI of a stored file is its path, and files from outside the
 * store are object URLs. Instances with the same `storageName` share their files.
 */
export function createBrowserFileStore(storageName: string): FileStore {
  const store = createStore(`${storageName}-files`, 'files');

  async function readBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, store);
    if (!blob) throw new Error(`No file exists at path ${path}`);
    return blob;
  }

  const readBytes = async (path: string) => new Uint8Array(await (await readBlob(path)).arrayBuffer());
  const copyFile = async (sourcePath: string, targetPath: string) => set(targetPath, await readBlob(sourcePath), store);

  async function listDescendants(directoryPath: string): Promise<string[]> {
    return (await keys<string>(store)).filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return createFileStore({
    getUri: (path) => path,
    prepareUri: async (path) => path,
    getSize: async (path) => (await get<Blob>(path, store))?.size ?? null,
    async listNames(directoryPath) {
      const paths = await listDescendants(directoryPath);
      return [...new Set(paths.map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, '')))];
    },
    readBytes,
    readText: async (path) => (await readBlob(path)).text(),
    readBase64: async (path) => btoa(Array.from(await readBytes(path), (byte) => String.fromCharCode(byte)).join('')),
    writeFile: (path, content) => set(path, new Blob([content.slice()]), store),
    copyFile,
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      await del(sourcePath, store);
    },
    async importFile(sourceUri, targetPath) {
      await set(targetPath, await (await fetch(sourceUri)).blob(), store);
      URL.revokeObjectURL(sourceUri);
    },
    deleteFile: (path) => del(path, store),
    deleteDirectory: async (directoryPath) => delMany(await listDescendants(directoryPath), store),
  });
}
