import type { Transaction } from '@fendertag/frontend/src/db/database';
import { saveRecords } from '@fendertag/frontend/src/db/saveRecords';
import { groupByKey, indexById } from '@fendertag/frontend/src/domain/collections';
import { getPhotoPath, getThumbnailPath } from '@fendertag/frontend/src/domain/filePaths';
import { createAutomaticFolder, getFolderId, type PhotoOwner } from '@fendertag/frontend/src/domain/photos';
import type { FileStore } from '@fendertag/frontend/src/services/fileStore';
import { subDays } from 'date-fns/subDays';
import { Asset } from 'expo-asset';

import { PICTURE_SIZE } from './pictureSize';
import type { PictureName } from './renderPictures';

export type PhotoRow = [owner: PhotoOwner, picture: PictureName, daysAgo: number, caption?: string];

async function loadPicture(name: PictureName): Promise<Uint8Array> {
  const requirePicture = require.context('./jpeg', false, /\.jpg$/);
  const response = await fetch(Asset.fromModule(requirePicture<number>(`./${name}.jpg`)).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** A sample picture is small enough to be its own thumbnail. */
async function storePicture(fileStore: FileStore, name: PictureName, photoIds: string[]): Promise<void> {
  const bytes = await loadPicture(name);
  for (const photoId of photoIds) {
    await fileStore.writeFile(getPhotoPath(photoId), bytes);
    await fileStore.writeFile(getThumbnailPath(photoId), bytes);
  }
}

/** Writes the files, folders and records of `rows` in bulk. Returns the photo ids in the order of `rows`. */
export async function seedPhotos(
  transaction: Transaction,
  fileStore: FileStore,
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
        fileStore,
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
