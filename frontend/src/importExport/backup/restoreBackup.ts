import { bringBackDeleted, findStoredPhotoIds } from '../../db/backupRecords';
import type { Database, Transaction } from '../../db/database';
import { mergeRecords } from '../../db/mergeRecords';
import { getPhotoPath } from '../../domain/filePaths';
import { throwIfAborted, type ProgressContext } from '../../domain/progress';
import { parseSyncRecords } from '../../domain/syncRecords';
import type { FileStore } from '../../services/fileStore';
import { getPhotoFileName } from './backupFormat';
import { visitRecordFiles, type OpenedBackup } from './openBackup';

interface RestoreRequest {
  backup: OpenedBackup;
  bringsBackDeleted: boolean;
}

/** Merges an opened backup in one transaction. The later version of each record wins, so it can be repeated. */
export function restoreBackup(
  database: Database,
  fileStore: FileStore,
  { backup, bringsBackDeleted }: RestoreRequest,
  { signal, reportProgress }: ProgressContext,
): Promise<void> {
  function restoreRecords(transaction: Transaction) {
    return visitRecordFiles(fileStore, backup, async (records, fraction) => {
      reportProgress({ label: 'Restoring your records', fraction });
      await mergeRecords(transaction, records, 'backup');
      if (bringsBackDeleted) await bringBackDeleted(transaction, parseSyncRecords(records).changes);
      throwIfAborted(signal);
    });
  }

  async function restorePhotoFiles(transaction: Transaction) {
    const photoIds = await findStoredPhotoIds(transaction, backup.manifest.photoIds);
    for (const [index, photoId] of photoIds.entries()) {
      // A photo's file never changes, so one that is already here is the same.
      if (await fileStore.getSize(getPhotoPath(photoId))) continue;
      reportProgress({ label: 'Restoring your photos', fraction: index / photoIds.length });
      await fileStore.moveFile(`${backup.directoryPath}/${getPhotoFileName(photoId)}`, getPhotoPath(photoId));
      throwIfAborted(signal);
    }
  }

  return database.write(
    async (transaction) => {
      await restoreRecords(transaction);
      // The files move before the commit, so that no restored photo is ever without its file.
      await restorePhotoFiles(transaction);
    },
    { skipTierLimits: true },
  );
}
