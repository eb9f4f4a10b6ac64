import type { Transaction } from '@fendertag/frontend/src/db/database';
import { saveRecords } from '@fendertag/frontend/src/db/saveRecords';
import { groupByKey, indexById, splitIntoBatches } from '@fendertag/frontend/src/domain/collections';
import { getPhotoPath, getThumbnailPath } from '@fendertag/frontend/src/domain/filePaths';
import { createAutomaticFolder, getFolderId, type PhotoOwner } from '@fendertag/frontend/src/domain/photos';
import { ensureThumbnail, type PhotoFileServices } from '@fendertag/frontend/src/services/photoFiles';
import { subDays } from 'date-fns/subDays';
import { Asset } from 'expo-asset';

import { PICTURE_SIZE } from './pictureSize';
import type { PictureName } from './renderPictures';

export type PhotoRow = [owner: PhotoOwner, picture: PictureName, daysAgo: number, caption?: string];

const WRITE_BATCH_SIZE = 10;

async function loadPicture(name: PictureName): Promise<Uint8Array> {
  const requirePicture = require.context('./jpeg', false, /\.jpg$/);
  const response = await fetch(Asset.fromModule(requirePicture<number>(`./${name}.jpg`)).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** A sample picture is small enough to be its own thumbnail. */
function writeBothFiles({ fileStore }: PhotoFileServices, photoId: string, bytes: Uint8Array): Promise<unknown> {
  return Promise.all(
    [getPhotoPath(photoId), getThumbnailPath(photoId)].map((path) => fileStore.writeFile(path, bytes)),
  );
}

/** Repeats of a picture are stored at thumbnail size, so that thousands of photos seed quickly. */
async function storePicture(services: PhotoFileServices, name: PictureName, photoIds: string[]): Promise<void> {
  const [firstId, ...repeatIds] = photoIds;
  if (firstId === undefined) return;
  await writeBothFiles(services, firstId, await loadPicture(name));
  if (repeatIds.length === 0) return;

  await services.fileStore.deleteFile(getThumbnailPath(firstId));
  await ensureThumbnail(services, firstId);
  const thumbnailBytes = await services.fileStore.readBytes(getThumbnailPath(firstId));
  for (const batch of splitIntoBatches(repeatIds, WRITE_BATCH_SIZE)) {
    await Promise.all(batch.map((photoId) => writeBothFiles(services, photoId, thumbnailBytes)));
  }
}

/** Writes the files, folders and records of `rows` in bulk. Returns the photo ids in the order of `rows`. */
export async function seedPhotos(
  transaction: Transaction,
  services: PhotoFileServices,
  projectId: string,
  rows: PhotoRow[],
): Promise<string[]> {
  const entries = rows.map(([owner, pictureName, daysAgo, caption = null]) => ({
    pictureName,
    photo: {
      ...PICTURE_SIZE,
      id: transaction.generateId(),
      projectId,
      folderId: getFolderId(owner),
      takenAt: subDays(transaction.now, daysAgo).toISOString(),
      caption,
    },
  }));
  await Promise.all(
    [...groupByKey(entries, (entry) => entry.pictureName)].map(([pictureName, pictureEntries]) =>
      storePicture(
        services,
        pictureName,
        pictureEntries.map(({ photo }) => photo.id),
      ),
    ),
  );
  const foldersById = indexById(rows.map(([owner]) => createAutomaticFolder(projectId, owner)));
  await saveRecords(transaction, 'photoFolder', [...foldersById.values()]);
  const photos = await saveRecords(
    transaction,
    'photo',
    entries.map(({ photo }) => photo),
  );
  return photos.map((photo) => photo.id);
}
