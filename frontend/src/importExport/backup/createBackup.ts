import type { Database, Reader } from '../../db/database';
import { readSyncRecordPages } from '../../db/syncRecordPages';
import { toCalendarDate } from '../../domain/calendarDate';
import { createFileName, getPhotoPath, TEMPORARY_DIRECTORY } from '../../domain/filePaths';
import { throwIfAborted, type ProgressContext } from '../../domain/progress';
import type { FileStore } from '../../services/fileStore';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  getRecordFileName,
  MANIFEST_FILE_NAME,
  type BackupManifest,
  type BackupServices,
} from './backupFormat';

/** Holds only the latest backup, since each one is as large as all the photos. */
const BACKUP_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;
const STAGING_DIRECTORY = `${BACKUP_DIRECTORY}/staging`;

interface CreatedBackup {
  path: string;
  createdAt: string;
  /** The photos whose files are not on this device, as before sync has downloaded them. */
  missingPhotoCount: number;
}

/** Writes a file per page of records, so that memory use does not grow with the database. */
async function writeRecordFiles(reader: Reader, fileStore: FileStore, signal: AbortSignal) {
  const recordFilePaths: string[] = [];
  const photoIds: string[] = [];
  for await (const page of readSyncRecordPages({ read: (operation) => operation(reader) })) {
    throwIfAborted(signal);
    const records = page.filter((record) => !record.isTombstone);
    if (records.length === 0) continue;
    const path = `${STAGING_DIRECTORY}/${getRecordFileName(recordFilePaths.length)}`;
    await fileStore.writeFile(path, JSON.stringify(records));
    recordFilePaths.push(path);
    photoIds.push(...records.filter(({ type }) => type === 'photo').map(({ id }) => id));
  }
  return { recordFilePaths, photoIds };
}

async function writeArchive(
  database: Database,
  { fileStore, archiver, clock }: BackupServices,
  { signal, reportProgress }: ProgressContext,
): Promise<CreatedBackup> {
  const now = clock.getNow();
  // One read makes the files a consistent snapshot.
  const { recordFilePaths, photoIds } = await database.read((reader) => writeRecordFiles(reader, fileStore, signal));
  const photoSizes = await Promise.all(photoIds.map((id) => fileStore.getSize(getPhotoPath(id))));
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: now.toISOString(),
    recordFileCount: recordFilePaths.length,
    photoIds: photoIds.filter((_id, index) => photoSizes[index] !== null),
  };
  const manifestPath = `${STAGING_DIRECTORY}/${MANIFEST_FILE_NAME}`;
  await fileStore.writeFile(manifestPath, JSON.stringify(manifest));

  const path = `${BACKUP_DIRECTORY}/${createFileName(`Fendertag backup ${toCalendarDate(now)}`, 'zip')}`;
  await archiver.createArchive([manifestPath, ...recordFilePaths, ...manifest.photoIds.map(getPhotoPath)], path, {
    signal,
    onProgress: (fraction) => reportProgress({ label: 'Packing your records and photos', fraction }),
  });
  await fileStore.deleteDirectory(STAGING_DIRECTORY);
  return { path, createdAt: manifest.createdAt, missingPhotoCount: photoIds.length - manifest.photoIds.length };
}

/** Writes every record and photo, those in the Trash included, to a temporary zip file. */
export async function createBackup(
  database: Database,
  services: BackupServices,
  context: ProgressContext,
): Promise<CreatedBackup> {
  context.reportProgress({ label: 'Collecting your records', fraction: null });
  await services.fileStore.deleteDirectory(BACKUP_DIRECTORY);
  try {
    return await writeArchive(database, services, context);
  } catch (error) {
    await services.fileStore.deleteDirectory(BACKUP_DIRECTORY);
    throw error;
  }
}
