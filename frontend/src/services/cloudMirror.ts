/** The app's iCloud container. The system uploads and downloads its files. Writes create parent directories. */
export interface CloudMirror {
  /** False without an iCloud account; every other function then rejects. */
  isAvailable: () => Promise<boolean>;
  /** Includes the files that are not downloaded yet. A missing directory has none. */
  listNames: (directoryPath: string) => Promise<string[]>;
  /**
   * Starts downloading the latest content of a listed file. Resolves to a tag that changes with the
   * content on this device, or to null while there is none. Read only a file that has a tag.
   */
  requestFile: (path: string) => Promise<string | null>;
  readText: (path: string) => Promise<string>;
  /** Replaces the file atomically. */
  writeText: (path: string, text: string) => Promise<void>;
  copyToCloud: (sourceUri: string, path: string) => Promise<void>;
  /** Rejects when a file exists at `targetUri`. */
  copyFromCloud: (path: string, targetUri: string) => Promise<void>;
  deleteFile: (path: string) => Promise<void>;
}
