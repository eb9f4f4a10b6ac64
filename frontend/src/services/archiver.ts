interface ArchiveOptions {
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Reads and writes zip files at paths of the file store. */
export interface Archiver {
  /** Stores each file under its own name, without directories. No file may exist at `archivePath`. */
  createArchive: (filePaths: string[], archivePath: string, options: ArchiveOptions) => Promise<void>;
  /** Rejects when the file is not a complete zip file. */
  listEntryNames: (archivePath: string) => Promise<string[]>;
  extractArchive: (archivePath: string, directoryPath: string, options: ArchiveOptions) => Promise<void>;
}
