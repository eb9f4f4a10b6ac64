import { useEffect, useEffectEvent } from 'react';

import { fileRecoveredPhoto, pendingPhotoPick } from '../db/pendingPhotoPick';
import { countPhotoTombstones, deleteTombstonedPhotoFiles, deleteUnreferencedPhotoFiles } from '../db/photoCleanup';
import { TEMPORARY_DIRECTORY } from '../domain/filePaths';
import { importPhotos } from '../services/photoImport';
import { showMessage } from '../store/messageStore';
import { useDatabase } from './useDatabase';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useErrorReporter } from './useErrorReporter';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

/** A failed cleanup loses nothing, and the next start repeats it. */
function logCleanupFailure(error: unknown): void {
  console.warn('Deleting unused files failed', error);
}

/** Deletes unused files, and recovers the photos of a pick that Android interrupted by killing the app. */
export function usePhotoMaintenance(): void {
  const database = useDatabase();
  const services = useServices();
  const reportError = useErrorReporter();
  const { formatCount } = useFormatters();
  const { fileStore, photoSource } = services;

  async function recoverPendingPhotos() {
    const pickedPhotos = await photoSource.takePendingPhotos();
    const destination = pickedPhotos.length > 0 && (await database.read(pendingPhotoPick.read));
    if (!destination) return;
    const { addedCount } = await importPhotos(services, pickedPhotos, (photo) =>
      database.write((transaction) => fileRecoveredPhoto(transaction, destination, photo)),
    );
    showMessage(`Kept ${formatCount(addedCount, 'photo')} from before the app closed`);
  }

  const runStartupTasks = useEffectEvent(async () => {
    await fileStore.deleteDirectory(TEMPORARY_DIRECTORY).catch(logCleanupFailure);
    await deleteUnreferencedPhotoFiles(database, fileStore).catch(logCleanupFailure);
    await recoverPendingPhotos().catch((error: unknown) =>
      reportError(error, 'The photo from before the app closed couldn’t be kept.'),
    );
  });
  useEffect(() => void runStartupTasks(), []);

  const tombstoneCount = useDatabaseQuery(['photoTombstoneCount'], countPhotoTombstones).data;
  useEffect(() => {
    if (tombstoneCount) deleteTombstonedPhotoFiles(database, fileStore).catch(logCleanupFailure);
  }, [database, fileStore, tombstoneCount]);
}
