import { randomUUID } from 'node:crypto';

import { attachPhotos } from '../src/db/photos';
import { getPhotoPath, getThumbnailPath } from '../src/domain/filePaths';
import type { PhotoTarget } from '../src/domain/photos';
import type { Photo } from '../src/domain/records';
import { getFakeFileStore } from './fakes/fakeFileStore';
import { createFakeImage } from './fakes/fakeImageDecoder';
import type { TestDatabase } from './testDatabase';

/** Saves a photo with its files, and returns its id. */
export async function insertPhoto(
  database: TestDatabase,
  target: PhotoTarget,
  overrides: Partial<Pick<Photo, 'id' | 'takenAt' | 'caption'>> = {},
) {
  const photo = { id: randomUUID(), takenAt: '2026-03-15T12:00:00.000Z', width: 4000, height: 3000, ...overrides };
  const fileStore = getFakeFileStore(database);
  await fileStore.writeFile(getPhotoPath(photo.id), createFakeImage(photo.id));
  await fileStore.writeFile(getThumbnailPath(photo.id), createFakeImage(photo.id, 480, 360));
  await database.write((transaction) => attachPhotos(transaction, target, [photo]));
  return photo.id;
}
