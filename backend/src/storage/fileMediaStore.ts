import { randomUUID } from 'node:crypto';
import { createReadStream, type Stats } from 'node:fs';
import { access, constants, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { MediaStore } from './mediaStore';
import type { Space } from './spaceStore';

/** A younger temporary file may be an upload in progress on another instance. */
const STALE_UPLOAD_AGE_MS = 60 * 60 * 1000;

async function findFileStats(path: string): Promise<Stats | null> {
  try {
    return await stat(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Makes a new entry in `directory` survive power loss. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function deleteStaleUploads(uploadDirectory: string): Promise<void> {
  for (const fileName of await readdir(uploadDirectory)) {
    const path = join(uploadDirectory, fileName);
    const stats = await findFileStats(path);
    if (stats && Date.now() - stats.mtimeMs > STALE_UPLOAD_AGE_MS) await rm(path, { force: true });
  }
}

export async function openFileMediaStore(mediaDirectory: string): Promise<MediaStore> {
  const uploadDirectory = join(mediaDirectory, 'uploads');
  await mkdir(uploadDirectory, { recursive: true, mode: 0o700 });
  await access(mediaDirectory, constants.W_OK);
  await deleteStaleUploads(uploadDirectory);

  // Not `space.id`: an emptied database assigns the same ids to other tokens.
  const getSpaceDirectory = (space: Space) => join(mediaDirectory, space.tokenHash);
  const getPhotoPath = (space: Space, photoId: string) => join(getSpaceDirectory(space), `${photoId}.jpg`);

  async function commitUpload(temporaryPath: string, space: Space, photoId: string): Promise<void> {
    const createdDirectory = await mkdir(getSpaceDirectory(space), { recursive: true, mode: 0o700 });
    if (createdDirectory) await flushDirectory(mediaDirectory);
    await rename(temporaryPath, getPhotoPath(space, photoId));
    await flushDirectory(getSpaceDirectory(space));
  }

  return {
    async stageMedia(chunks) {
      const temporaryPath = join(uploadDirectory, randomUUID());
      const discard = () => rm(temporaryPath, { force: true });
      try {
        // Opened first: a stream opens lazily, and could create the file after an early failure has discarded it.
        const file = await open(temporaryPath, 'w');
        await pipeline(chunks, file.createWriteStream({ flush: true }));
        const { size } = await stat(temporaryPath);
        return { byteCount: size, commit: (space, photoId) => commitUpload(temporaryPath, space, photoId), discard };
      } catch (error) {
        await discard();
        throw error;
      }
    },

    async findMedia(space, photoId) {
      const path = getPhotoPath(space, photoId);
      const stats = await findFileStats(path);
      return stats && { byteCount: stats.size, openStream: () => createReadStream(path) };
    },

    async deleteMedia(space, photoIds) {
      await Promise.all(photoIds.map((photoId) => rm(getPhotoPath(space, photoId), { force: true })));
    },

    deleteAllMedia: (space) => rm(getSpaceDirectory(space), { recursive: true, force: true }),
  };
}
