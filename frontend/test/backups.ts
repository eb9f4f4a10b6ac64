import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createBrowserArchiver } from '../../dev/browser/browserArchiver';
import { PHOTO_DIRECTORY } from '../src/domain/filePaths';
import { createBackup } from '../src/importExport/backup/createBackup';
import { openBackup } from '../src/importExport/backup/openBackup';
import { restoreBackup } from '../src/importExport/backup/restoreBackup';
import { createFakeDocument } from './fakes/FakeDocumentPicker';
import { getFakeFileStore } from './fakes/fakeFileStore';
import { createSilentProgress } from './silentProgress';
import type { TestDatabase } from './testDatabase';

/** A backup as format version 1 wrote it, with a record of every type. Never regenerate it. */
export const VERSION_1_BACKUP = readFileSync(join(__dirname, 'fixtures/backup-v1.zip'));

function createBackupServices(database: TestDatabase) {
  const fileStore = getFakeFileStore(database);
  return { fileStore, archiver: createBrowserArchiver(fileStore), clock: database.clock, generateId: randomUUID };
}

export async function createBackupBytes(database: TestDatabase, context = createSilentProgress()) {
  const { path } = await createBackup(database, createBackupServices(database), context);
  return getFakeFileStore(database).readBytes(path);
}

export function openBackupBytes(database: TestDatabase, bytes: Uint8Array) {
  const file = createFakeDocument(getFakeFileStore(database), 'backup.zip', bytes);
  return openBackup(database, createBackupServices(database), file, createSilentProgress());
}

export async function restoreBackupBytes(
  database: TestDatabase,
  bytes: Uint8Array,
  { bringsBackDeleted = false, context = createSilentProgress() } = {},
) {
  const backup = await openBackupBytes(database, bytes);
  await restoreBackup(database, getFakeFileStore(database), { backup, bringsBackDeleted }, context);
}

/** Returns the SHA-256 of each photo file, by path. */
export function hashPhotoFiles(database: TestDatabase): Record<string, string> {
  return Object.fromEntries(
    [...getFakeFileStore(database).files]
      .filter(([path]) => path.startsWith(`${PHOTO_DIRECTORY}/`))
      .map(([path, content]) => [path, createHash('sha256').update(content).digest('hex')]),
  );
}
