import { useEffect } from 'react';

import { lastBackupTime } from '../db/backupRecords';
import { createBackup } from '../importExport/backup/createBackup';
import { closeBackup, openBackup, type OpenedBackup } from '../importExport/backup/openBackup';
import { restoreBackup } from '../importExport/backup/restoreBackup';
import { showMessage } from '../store/messageStore';
import { useDatabase } from './useDatabase';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFileChooser } from './useFileChooser';
import { useFormatters } from './useFormatters';
import { useLongOperation } from './useLongOperation';
import { useServices } from './useServices';

export function useBackup() {
  const database = useDatabase();
  const services = useServices();
  const { formatCount } = useFormatters();
  const lastBackupQuery = useDatabaseQuery(['lastBackupTime'], lastBackupTime.read);
  const { runOperation, ...operation } = useLongOperation();

  async function shareBackup() {
    const failureMessage = 'The backup wasn’t made. Try again.';
    const backup = await runOperation((context) => createBackup(database, services, context), failureMessage);
    if (!backup.ok) return;
    const { path, createdAt, missingPhotoCount } = backup.value;
    await runOperation(async () => {
      // The share sheet does not report a cancellation, so the time says only when the file was made.
      await services.sharer.shareFile(path, 'application/zip');
      await database.write((transaction) => lastBackupTime.write(transaction, createdAt));
      lastBackupQuery.refetch();
      if (missingPhotoCount > 0) {
        showMessage(`The backup lacks ${formatCount(missingPhotoCount, 'photo')} that this phone doesn’t have.`);
      }
    }, failureMessage);
  }
  return { lastBackupAt: lastBackupQuery.data, shareBackup, ...operation };
}

/** Picks and validates a backup. Its extracted files are deleted when it is replaced or the screen closes. */
export function useBackupChooser() {
  const database = useDatabase();
  const services = useServices();
  const chooser = useFileChooser((file, context) => openBackup(database, services, file, context));
  const backup = chooser.chosenFile?.content;
  useEffect(() => {
    if (!backup) return undefined;
    return () => void closeBackup(services.fileStore, backup).catch(console.error);
  }, [services, backup]);
  return chooser;
}

export function useRestore(backup: OpenedBackup) {
  const database = useDatabase();
  const { fileStore } = useServices();
  const { runOperation, ...operation } = useLongOperation();

  function runRestore(bringsBackDeleted: boolean) {
    return runOperation(
      (context) => restoreBackup(database, fileStore, { backup, bringsBackDeleted }, context),
      'The restore didn’t finish, and nothing was changed. Choose the file again to retry.',
    );
  }
  return { runRestore, ...operation };
}
