import { MAX_MEDIA_BYTES } from '@fendertag/protocol';

import type { SyncApi } from '../api/syncApi';
import { dequeuePhoto, listQueuedPhotos } from '../db/photoQueue';
import { storeRejections } from '../db/rejectedRecords';
import { getPhotoPath } from '../domain/filePaths';
import { getSyncFailure, SyncError, type SyncFailure } from '../domain/syncStatus';
import type { CycleContext } from './cycleContext';
import { receivePhoto } from './receivePhoto';

async function uploadPhoto(api: SyncApi, { database, fileStore }: CycleContext, photoId: string, byteCount: number) {
  try {
    if (byteCount > MAX_MEDIA_BYTES) throw new SyncError('tooLarge', `Photo ${photoId} has ${byteCount} bytes`);
    await api.uploadPhoto(photoId, fileStore.getUri(getPhotoPath(photoId)));
  } catch (error) {
    if (getSyncFailure(error) !== 'tooLarge') throw error;
    const rejection = { type: 'photo', id: photoId, reason: `file: ${byteCount} bytes exceed the server's limit` };
    await database.write((transaction) => storeRejections(transaction, 'push', [rejection]));
  }
}

/**
 * Copies each queued photo to the side that lacks it. A photo that fails stays queued and does not hold up
 * the others; the cycle then rejects at its end.
 */
export async function runPhotoCycle(api: SyncApi, context: CycleContext): Promise<void> {
  const { database, fileStore, onProgress } = context;
  const errorsByFailure = new Map<SyncFailure, unknown>();
  let missingCount = 0;

  for (const queuedPhoto of await database.read(listQueuedPhotos)) {
    const { photoId } = queuedPhoto;
    const localBytes = await fileStore.getSize(getPhotoPath(photoId));
    const isDestinationFull = errorsByFailure.has(localBytes ? 'quotaExceeded' : 'storageFull');
    if (isDestinationFull) continue;

    // When this request fails, no photo can be transferred, so it ends the cycle.
    const isOnServer = await api.hasPhoto(photoId);
    if (!localBytes && !isOnServer) {
      missingCount++;
      continue;
    }
    try {
      if (!localBytes) await receivePhoto(fileStore, 'server', photoId, (uri) => api.downloadPhoto(photoId, uri));
      else if (!isOnServer) await uploadPhoto(api, context, photoId, localBytes);
      await database.write((transaction) => dequeuePhoto(transaction, queuedPhoto));
      onProgress();
    } catch (error) {
      errorsByFailure.set(getSyncFailure(error), error);
    }
  }

  const [firstError] = errorsByFailure.values();
  if (firstError) throw firstError;
  if (missingCount > 0) throw new SyncError('filesPending', `${missingCount} photos are not on the server yet`);
}
