import { listPhotoIds } from '../db/photoQueue';
import { getPhotoPath, PHOTO_DIRECTORY } from '../domain/filePaths';
import { throwIfAborted } from '../domain/progress';
import type { CloudMirror } from '../services/cloudMirror';
import type { CycleContext } from './cycleContext';
import { receivePhoto } from './receivePhoto';

// A photo has the same path in the container as in the file store.

async function listPhotoPaths(store: Pick<CloudMirror, 'listNames'>): Promise<Set<string>> {
  const names = await store.listNames(PHOTO_DIRECTORY);
  return new Set(names.map((name) => `${PHOTO_DIRECTORY}/${name}`));
}

/** Copies each photo to the side that lacks it. Returns the number of photos that iCloud is still downloading. */
export async function mirrorPhotos(cloud: CloudMirror, { database, fileStore, signal }: CycleContext): Promise<number> {
  const { storedIds, tombstoneIds } = await database.read(listPhotoIds);
  const cloudPaths = await listPhotoPaths(cloud);
  const localPaths = await listPhotoPaths(fileStore);
  let pendingCount = 0;

  for (const path of tombstoneIds.map(getPhotoPath)) {
    if (cloudPaths.has(path)) await cloud.deleteFile(path);
  }
  for (const photoId of storedIds) {
    throwIfAborted(signal);
    const path = getPhotoPath(photoId);
    if (localPaths.has(path) === cloudPaths.has(path)) continue;
    if (localPaths.has(path)) await cloud.copyToCloud(fileStore.getUri(path), path);
    else if ((await cloud.requestFile(path)) === null) pendingCount++;
    else await receivePhoto(fileStore, 'cloud', photoId, (uri) => cloud.copyFromCloud(path, uri));
  }
  return pendingCount;
}
