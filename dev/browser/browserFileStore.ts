import { createFileStore, type FileStore } from '@fendertag/frontend/src/services/fileStore';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

/**
 * Keeps files as byte arrays in IndexedDB. The URI of a stored file is its path, and files from outside the
 * store are object URLs. Instances with the same `storageName` share their files.
 */
export function createBrowserFileStore(storageName: string): FileStore {
  const store = createStore(`${storageName}-files`, 'files');

  async function readBytes(path: string) {
    const bytes = await get<Uint8Array<ArrayBuffer>>(path, store);
    if (!bytes) throw new Error(`No file exists at path ${path}`);
    return bytes;
  }

  const copyFile = async (sourcePath: string, targetPath: string) =>
    set(targetPath, await readBytes(sourcePath), store);

  async function listDescendants(directoryPath: string): Promise<string[]> {
    return (await keys<string>(store)).filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return createFileStore({
    getUri: (path) => path,
    prepareUri: async (path) => path,
    getSize: async (path) => (await get<Uint8Array>(path, store))?.length ?? null,
    async listNames(directoryPath) {
      const paths = await listDescendants(directoryPath);
      return [...new Set(paths.map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, '')))];
    },
    readBytes,
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    readBase64: async (path) => btoa(Array.from(await readBytes(path), (byte) => String.fromCharCode(byte)).join('')),
    writeFile: (path, content) =>
      set(path, typeof content === 'string' ? new TextEncoder().encode(content) : content.slice(), store),
    copyFile,
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      await del(sourcePath, store);
    },
    async importFile(sourceUri, targetPath) {
      await set(targetPath, new Uint8Array(await (await fetch(sourceUri)).arrayBuffer()), store);
      URL.revokeObjectURL(sourceUri);
    },
    deleteFile: (path) => del(path, store),
    deleteDirectory: async (directoryPath) => delMany(await listDescendants(directoryPath), store),
  });
}
