import type { Archiver } from '@fendertag/frontend/src/services/archiver';
import type { FileStore } from '@fendertag/frontend/src/services/fileStore';
import { unzipSync, zipSync, type Zippable } from 'fflate';

/** Reads and writes real zip files. Unlike the device's archiver, it holds a whole archive in memory. */
export function createBrowserArchiver(fileStore: FileStore): Archiver {
  const readEntries = async (archivePath: string) => unzipSync(await fileStore.readBytes(archivePath));

  return {
    async createArchive(filePaths, archivePath, { signal, onProgress }) {
      const entries: Zippable = {};
      for (const [index, path] of filePaths.entries()) {
        signal.throwIfAborted();
        onProgress(index / filePaths.length);
        const name = path.slice(path.lastIndexOf('/') + 1);
        entries[name] = [await fileStore.readBytes(path), { level: name.endsWith('.jpg') ? 0 : 1 }];
      }
      await fileStore.writeFile(archivePath, zipSync(entries));
    },

    listEntryNames: async (archivePath) => Object.keys(await readEntries(archivePath)),

    async extractArchive(archivePath, directoryPath, { signal, onProgress }) {
      const entries = Object.entries(await readEntries(archivePath));
      for (const [index, [name, bytes]] of entries.entries()) {
        signal.throwIfAborted();
        onProgress(index / entries.length);
        await fileStore.writeFile(`${directoryPath}/${name}`, bytes);
      }
    },
  };
}
