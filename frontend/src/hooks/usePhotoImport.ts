import { useState } from 'react';

import { pendingPhotoPick, type PhotoDestination } from '../db/pendingPhotoPick';
import { attachPhotos } from '../db/photos';
import type { StagedPhoto } from '../domain/photos';
import type { ProgressContext } from '../domain/progress';
import { importPhotos } from '../services/photoImport';
import { showMessage } from '../store/messageStore';
import { useDatabase } from './useDatabase';
import { useFormatters } from './useFormatters';
import { useLongOperation } from './useLongOperation';
import { useServices } from './useServices';

type PhotoSourceKind = 'camera' | 'library';

type ImportSheet = { kind: 'source' } | { kind: 'cameraDenied' } | { kind: 'unreadable'; fileNames: string[] };

/**
 * Adds photos from the camera or the library; render `PhotoImportSheets` with the result. Each photo is
 * saved to `destination` at once, unless a form passes `onStage`, which receives the import's photos so far.
 */
export function usePhotoImport(destination: PhotoDestination, onStage?: (photos: StagedPhoto[]) => void) {
  const services = useServices();
  const database = useDatabase();
  const { formatCount } = useFormatters();
  const { runOperation, progress, cancelOperation } = useLongOperation();
  const [sheet, setSheet] = useState<ImportSheet | null>(null);

  function createPhotoSaver(): (photo: StagedPhoto) => unknown {
    if (!onStage)
      return (photo) => database.write((transaction) => attachPhotos(transaction, destination.target, [photo]));
    const stagedPhotos: StagedPhoto[] = [];
    return (photo) => {
      stagedPhotos.push(photo);
      onStage(stagedPhotos);
    };
  }

  async function pickPhotos(source: PhotoSourceKind, { reportProgress }: ProgressContext) {
    await database.write((transaction) => pendingPhotoPick.write(transaction, destination));
    if (source === 'camera') return services.photoSource.takePhoto();
    // The picker closes before it has copied a large selection.
    reportProgress({ label: 'Waiting for your photos', fraction: null });
    return services.photoSource.pickFromLibrary();
  }

  async function runImport(source: PhotoSourceKind, context: ProgressContext) {
    const pickedPhotos = await pickPhotos(source, context);
    if (pickedPhotos === 'denied') return setSheet({ kind: 'cameraDenied' });
    const result = await importPhotos(services, pickedPhotos, createPhotoSaver(), context);
    if (result.unreadableFileNames.length > 0) {
      setSheet({ kind: 'unreadable', fileNames: result.unreadableFileNames });
    } else if (result.addedCount > 0 && !onStage) {
      services.haptics.signalSuccess();
      const repeatAction = { label: 'Take another', onPress: () => addPhotos('camera') };
      showMessage(`${formatCount(result.addedCount, 'photo')} added`, source === 'camera' ? repeatAction : undefined);
    }
  }

  function addPhotos(source: PhotoSourceKind): void {
    void runOperation((context) => runImport(source, context), 'A photo couldn’t be added. Try again.');
  }

  return {
    addPhotos,
    addAction: { label: 'Add photos', icon: 'camera', onPress: () => setSheet({ kind: 'source' }) } as const,
    sheet,
    closeSheet: () => setSheet(null),
    progress,
    cancelImport: cancelOperation,
  };
}

export type PhotoImport = ReturnType<typeof usePhotoImport>;
