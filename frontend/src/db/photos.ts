import { createAutomaticFolder, type PhotoTarget, type StagedPhoto } from '../domain/photos';
import { getProjectId, type Photo, type PhotoFolder } from '../domain/records';
import type { Transaction } from './database';
import { findLiveRecord, findLiveRecords, requireLiveRecord } from './readRecords';
import { saveRecord, saveRecords } from './saveRecords';

/** Returns the folder of `target`, and creates an automatic folder on its first use. */
async function ensureFolder(transaction: Transaction, { type, id }: PhotoTarget): Promise<PhotoFolder> {
  if (type === 'photoFolder') return requireLiveRecord(transaction, type, id);
  const owner = await requireLiveRecord(transaction, type, id);
  const folder = createAutomaticFolder(getProjectId(owner), { type, id });
  return (
    (await findLiveRecord(transaction, 'photoFolder', folder.id)) ?? saveRecord(transaction, 'photoFolder', folder)
  );
}

/** Saves the records of `stagedPhotos` in the folder of `target`. An empty list creates no folder. */
export async function attachPhotos(
  transaction: Transaction,
  target: PhotoTarget,
  stagedPhotos: StagedPhoto[],
): Promise<Photo[]> {
  if (stagedPhotos.length === 0) return [];
  const { id: folderId, projectId } = await ensureFolder(transaction, target);
  return saveRecords(
    transaction,
    'photo',
    stagedPhotos.map((photo) => ({ caption: null, ...photo, projectId, folderId })),
  );
}

/** Moves photos to the folder of `target`. Returns their previous folder ids by photo id, for `undoPhotoMove`. */
export async function movePhotos(
  transaction: Transaction,
  photoIds: readonly string[],
  target: PhotoTarget,
): Promise<Map<string, string>> {
  const { id: folderId } = await ensureFolder(transaction, target);
  const livePhotos = await findLiveRecords(transaction, 'photo', photoIds);
  const movedPhotos = livePhotos.filter((photo) => photo.folderId !== folderId);
  await saveRecords(
    transaction,
    'photo',
    movedPhotos.map((photo) => ({ ...photo, folderId })),
  );
  return new Map(movedPhotos.map((photo) => [photo.id, photo.folderId]));
}

export async function undoPhotoMove(transaction: Transaction, previousFolderIds: Map<string, string>): Promise<void> {
  const movedPhotos = await findLiveRecords(transaction, 'photo', [...previousFolderIds.keys()]);
  await saveRecords(
    transaction,
    'photo',
    movedPhotos.map((photo) => ({ ...photo, folderId: previousFolderIds.get(photo.id) ?? photo.folderId })),
  );
}
