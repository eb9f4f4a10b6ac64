import { createFileStore, type FileStore } from '../../src/services/fileStore';

export interface FakeFileStore extends FileStore {
  /** Contents by path. The URI of a file is its path. */
  files: Map<string, Buffer>;
  /** While set, writes to paths that match it fail as they do on a full disk. */
  failingPattern: RegExp | null;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Buffer>();

  function readFile(path: string) {
    const content = files.get(path);
    if (!content) throw new Error(`No file exists at path ${path}`);
    return content;
  }

  async function writeFile(path: string, content: string | Uint8Array) {
    if (fileStore.failingPattern?.test(path)) throw new Error(`ENOSPC: no space left to write ${path}`);
    files.set(path, Buffer.from(content));
  }

  async function moveFile(sourcePath: string, targetPath: string) {
    await writeFile(targetPath, readFile(sourcePath));
    files.delete(sourcePath);
  }

  const listDescendants = (directoryPath: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  const fileStore: FakeFileStore = {
    files,
    failingPattern: null,
    ...createFileStore({
      getUri: (path) => path,
      prepareUri: async (path) => path,
      getSize: async (path) => files.get(path)?.length ?? null,
      async listNames(directoryPath) {
        const depth = directoryPath.split('/').length;
        return [...new Set(listDescendants(directoryPath).flatMap((path) => path.split('/')[depth] ?? []))];
      },
      readBytes: async (path) => new Uint8Array(readFile(path)),
      readText: async (path) => readFile(path).toString('utf8'),
      readBase64: async (path) => readFile(path).toString('base64'),
      writeFile,
      copyFile: async (sourcePath, targetPath) => writeFile(targetPath, readFile(sourcePath)),
      moveFile,
      importFile: moveFile,
      deleteFile: async (path) => void files.delete(path),
      deleteDirectory: async (directoryPath) => listDescendants(directoryPath).forEach((path) => files.delete(path)),
    }),
  };
  return fileStore;
}

const fileStoresByDatabase = new WeakMap<object, FakeFileStore>();

/** Returns the file store of the simulated device that holds `database`, so that files survive `restartApp`. */
export function getFakeFileStore(database: object): FakeFileStore {
  const fileStore = fileStoresByDatabase.get(database) ?? createFakeFileStore();
  fileStoresByDatabase.set(database, fileStore);
  return fileStore;
}
