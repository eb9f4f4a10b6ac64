/**
 * The app's files, addressed by the relative paths of `domain/filePaths`. An operation that writes
 * creates the parent directories and replaces an existing file.
 */
export interface FileOperations {
  /** Returns the URI under which native libraries reach `path`. Never store it. */
  getUri: (path: string) => string;
  /** Like `getUri`, for a file that a native library will write: it creates the parent directories. */
  prepareUri: (path: string) => Promise<string>;
  /** Returns the size in bytes, or null when no file is at `path`. */
  getSize: (path: string) => Promise<number | null>;
  /** Returns the names of the entries in a directory. A missing directory has none. */
  listNames: (directoryPath: string) => Promise<string[]>;
  readBytes: (path: string) => Promise<Uint8Array<ArrayBuffer>>;
  readText: (path: string) => Promise<string>;
  readBase64: (path: string) => Promise<string>;
  /** Text is written as UTF-8. */
  writeFile: (path: string, content: string | Uint8Array) => Promise<void>;
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Moves a file that a native library created, such as a picked document, into the store. */
  importFile: (sourceUri: string, targetPath: string) => Promise<void>;
  /** A missing file is no error. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes a directory with its contents. A missing directory is no error. */
  deleteDirectory: (directoryPath: string) => Promise<void>;
}

export interface FileStore extends FileOperations {
  /** Calls `listener` with the path of each file that this store writes. Returns the unsubscribe function. */
  subscribe: (listener: (path: string) => void) => () => void;
}

export function createFileStore(operations: FileOperations): FileStore {
  const listeners = new Set<(path: string) => void>();

  async function notifyAfter(write: Promise<void>, path: string) {
    await write;
    listeners.forEach((listener) => listener(path));
  }

  return {
    ...operations,
    writeFile: (path, content) => notifyAfter(operations.writeFile(path, content), path),
    copyFile: (sourcePath, targetPath) => notifyAfter(operations.copyFile(sourcePath, targetPath), targetPath),
    moveFile: (sourcePath, targetPath) => notifyAfter(operations.moveFile(sourcePath, targetPath), targetPath),
    importFile: (sourceUri, targetPath) => notifyAfter(operations.importFile(sourceUri, targetPath), targetPath),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
