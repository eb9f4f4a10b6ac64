import { parseCaptureTime, type StagedPhoto } from '../domain/photos';
import type { ProgressContext } from '../domain/progress';
import type { Clock } from './clock';
import { deletePhotoFiles, writePhotoFiles, type PhotoFileServices } from './photoFiles';
import type { PickedPhoto } from './photoSource';

interface PhotoImportServices extends PhotoFileServices {
  clock: Clock;
  generateId: () => string;
}

export interface PhotoImportResult {
  addedCount: number;
  unreadableFileNames: string[];
}

/** Returns false when the file is unreadable. On an error it leaves no file behind. */
async function importPhoto(
  services: PhotoImportServices,
  uri: string,
  takenAt: Date,
  savePhoto: (photo: StagedPhoto) => unknown,
): Promise<boolean> {
  const id = services.generateId();
  try {
    const size = await writePhotoFiles(services, uri, id);
    if (size) await savePhoto({ id, takenAt: takenAt.toISOString(), ...size });
    return size !== null;
  } catch (error) {
    await deletePhotoFiles(services.fileStore, id);
    throw error;
  }
}

/**
 * Writes the files of each picked photo, and only then passes it to `savePhoto`. An unreadable file is
 * skipped. Cancellation or a storage error ends the import, and keeps the photos saved before it.
 */
export async function importPhotos(
  services: PhotoImportServices,
  pickedPhotos: PickedPhoto[],
  savePhoto: (photo: StagedPhoto) => unknown,
  context?: ProgressContext,
): Promise<PhotoImportResult> {
  const now = services.clock.getNow();
  const result: PhotoImportResult = { addedCount: 0, unreadableFileNames: [] };
  try {
    for (const [index, { uri, fileName, captureTags }] of pickedPhotos.entries()) {
      if (context?.signal.aborted) break;
      context?.reportProgress({
        label: `Adding photo ${index + 1} of ${pickedPhotos.length}`,
        fraction: index / pickedPhotos.length,
      });
      // Adding `index` milliseconds keeps undated photos in the order in which they were picked.
      const takenAt = parseCaptureTime(captureTags, now) ?? new Date(now.getTime() + index);
      if (await importPhoto(services, uri, takenAt, savePhoto)) result.addedCount++;
      else result.unreadableFileNames.push(fileName);
    }
    return result;
  } finally {
    pickedPhotos.forEach((photo) => photo.deleteCopy());
  }
}
