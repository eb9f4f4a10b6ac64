import type { SyncRecord } from '@fendertag/protocol';

import { compareWithStored } from '../../db/backupRecords';
import type { Database } from '../../db/database';
import { getUserMessage, UserFacingError } from '../../domain/errors';
import { getPhotoPath, getTemporaryPath, TEMPORARY_DIRECTORY } from '../../domain/filePaths';
import { throwIfAborted, type ProgressContext } from '../../domain/progress';
import { parseSyncRecords } from '../../domain/syncRecords';
import type { PickedDocument } from '../../services/documentPicker';
import type { FileStore } from '../../services/fileStore';
import {
  createForeignFileError,
  getPhotoFileName,
  getRecordFileName,
  MANIFEST_FILE_NAME,
  parseManifest,
  parseRecordFile,
  type BackupManifest,
  type BackupServices,
} from './backupFormat';
import { addToSummary, createEmptySummary, type BackupSummary } from './backupSummary';

const DAMAGED_FILE_MESSAGE =
  'This file is damaged, incomplete or not a Fendertag backup. Copy or download the backup again, then try once more.';

interface ExtractedBackup {
  directoryPath: string;
  manifest: BackupManifest;
}

/** A validated backup, extracted to a temporary directory until `closeBackup`. */
export interface OpenedBackup extends ExtractedBackup {
  summary: BackupSummary;
}

/** Calls `visitRecords` with the records of each file in turn. */
export async function visitRecordFiles(
  fileStore: FileStore,
  { directoryPath, manifest }: ExtractedBackup,
  visitRecords: (records: SyncRecord[], completedFraction: number) => Promise<void>,
): Promise<void> {
  for (let fileIndex = 0; fileIndex < manifest.recordFileCount; fileIndex++) {
    const text = await fileStore.readText(`${directoryPath}/${getRecordFileName(fileIndex)}`);
    await visitRecords(parseRecordFile(text), fileIndex / manifest.recordFileCount);
  }
}

async function extractBackup(
  { fileStore, archiver, generateId }: BackupServices,
  file: PickedDocument,
  directoryPath: string,
  { signal, reportProgress }: ProgressContext,
): Promise<ExtractedBackup> {
  const label = 'Opening the backup';
  const archivePath = getTemporaryPath(generateId(), 'backup', 'zip');
  try {
    reportProgress({ label, fraction: null });
    await file.saveCopy(archivePath);
    const entryNames = new Set(await archiver.listEntryNames(archivePath));
    if (!entryNames.has(MANIFEST_FILE_NAME)) throw createForeignFileError(`The archive has no ${MANIFEST_FILE_NAME}`);
    await archiver.extractArchive(archivePath, directoryPath, {
      signal,
      onProgress: (fraction) => reportProgress({ label, fraction }),
    });
    const manifest = parseManifest(await fileStore.readText(`${directoryPath}/${MANIFEST_FILE_NAME}`));
    const missingName = manifest.photoIds.map(getPhotoFileName).find((name) => !entryNames.has(name));
    if (missingName) throw new Error(`The archive has no entry ${missingName}`);
    return { directoryPath, manifest };
  } finally {
    await fileStore.deleteFile(archivePath);
  }
}

/** Returns the backup's photos whose files this device lacks. */
async function findAbsentPhotoIds(fileStore: FileStore, { photoIds }: BackupManifest): Promise<Set<string>> {
  const sizes = await Promise.all(photoIds.map((id) => fileStore.getSize(getPhotoPath(id))));
  return new Set(photoIds.filter((_id, index) => !sizes[index]));
}

async function validateRecords(
  database: Database,
  fileStore: FileStore,
  backup: ExtractedBackup,
  { signal, reportProgress }: ProgressContext,
): Promise<BackupSummary> {
  const summary = createEmptySummary();
  const absentPhotoIds = await findAbsentPhotoIds(fileStore, backup.manifest);
  await visitRecordFiles(fileStore, backup, async (records, fraction) => {
    reportProgress({ label: 'Checking every record', fraction });
    const { changes, invalidRecords } = parseSyncRecords(records);
    if (invalidRecords.length > 0) throw new Error(`Invalid record: ${JSON.stringify(invalidRecords[0])}`);
    addToSummary(summary, await database.read((reader) => compareWithStored(reader, changes)), absentPhotoIds);
    throwIfAborted(signal);
  });
  return summary;
}

export function closeBackup(fileStore: FileStore, { directoryPath }: Pick<OpenedBackup, 'directoryPath'>) {
  return fileStore.deleteDirectory(directoryPath);
}

/** Extracts and validates all of `file`, and compares it with the database. It changes no record or photo. */
export async function openBackup(
  database: Database,
  services: BackupServices,
  file: PickedDocument,
  context: ProgressContext,
): Promise<OpenedBackup> {
  const directoryPath = `${TEMPORARY_DIRECTORY}/${services.generateId()}`;
  try {
    const backup = await extractBackup(services, file, directoryPath, context);
    return { ...backup, summary: await validateRecords(database, services.fileStore, backup, context) };
  } catch (error) {
    await closeBackup(services.fileStore, { directoryPath });
    throw new UserFacingError(`Cannot open backup "${file.name}"`, getUserMessage(error, DAMAGED_FILE_MESSAGE), {
      cause: error,
    });
  }
}
