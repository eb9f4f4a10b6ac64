import { UserFacingError } from '../domain/errors';
import { getPhotoPath, getTemporaryPath } from '../domain/filePaths';
import { getPhotoDate, MISSING_PHOTO_MESSAGE } from '../domain/photos';
import type { Photo } from '../domain/records';
import { useErrorReporter } from './useErrorReporter';
import { useExclusiveRunner } from './useExclusiveRunner';
import { useServices } from './useServices';

/** Returns a function that shares a copy of a photo, named after its date and caption. */
export function useSharePhoto(): (photo: Photo) => Promise<void> {
  const { fileStore, sharer } = useServices();
  const reportError = useErrorReporter();
  const runExclusively = useExclusiveRunner();

  async function shareCopy(photo: Photo) {
    const photoPath = getPhotoPath(photo.id);
    if (!(await fileStore.getSize(photoPath))) {
      throw new UserFacingError(`No file exists at path ${photoPath}`, MISSING_PHOTO_MESSAGE);
    }
    const copyPath = getTemporaryPath(photo.id, `${getPhotoDate(photo)} ${photo.caption ?? 'Photo'}`, 'jpg');
    await fileStore.copyFile(photoPath, copyPath);
    await sharer.shareFile(copyPath, 'image/jpeg');
  }

  return (photo) =>
    runExclusively(() => shareCopy(photo)).catch((error: unknown) =>
      reportError(error, 'The photo couldn’t be shared. Try again.'),
    );
}
