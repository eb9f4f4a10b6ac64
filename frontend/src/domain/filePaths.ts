// Paths are relative to the file store, because the app's container moves between updates on iOS.

export const PHOTO_DIRECTORY = 'photos';
export const THUMBNAIL_DIRECTORY = 'thumbnails';
/** Emptied at every start. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** At four bytes a character, this stays under the 255-byte limit of a file name. */
const MAX_BASE_NAME_LENGTH = 60;
/** Control characters, and those that a file system or a file URI reserves. */
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f\s/\\:*?"<>|%#[\]{}^`]+/g;

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export function getThumbnailPath(photoId: string): string {
  return `${THUMBNAIL_DIRECTORY}/${photoId}.jpg`;
}

/** Turns any text into a file name that is valid on every platform. */
export function createFileName(baseName: string, extension: string): string {
  const characters = Array.from(baseName.replace(RESERVED_CHARACTERS, ' ').replace(/^[. ]+/, ''));
  return `${characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'Fendertag'}.${extension}`;
}

/** Returns a path in a directory of its own, named `uniqueId`, so that the file can have a readable name. */
export function getTemporaryPath(uniqueId: string, baseName: string, extension: string): string {
  return `${TEMPORARY_DIRECTORY}/${uniqueId}/${createFileName(baseName, extension)}`;
}
