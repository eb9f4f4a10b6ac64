import { getPhotoPath, getTemporaryPath } from '../domain/filePaths';
import type { FileStore } from '../services/fileStore';

/** Lets `download` write a temporary file and then renames it, so that a photo's file is never partial. */
export async function receivePhoto(
  fileStore: FileStore,
  source: 'server' | 'cloud',
  photoId: string,
  download: (targetUri: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = getTemporaryPath(source, photoId, 'jpg');
  try {
    await download(await fileStore.prepareUri(temporaryPath));
    await fileStore.moveFile(temporaryPath, getPhotoPath(photoId));
  } finally {
    await fileStore.deleteFile(temporaryPath);
  }
}
