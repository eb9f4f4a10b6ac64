import { getPhotoPath, getTemporaryPath, getThumbnailPath } from '../domain/filePaths';
import { limitSize, type Size } from '../domain/imageGeometry';
import type { FileStore } from './fileStore';
import type { DecodedImage, ImageDecoder } from './imageDecoder';

export interface PhotoFileServices {
  fileStore: FileStore;
  imageDecoder: ImageDecoder;
}

interface JpegFormat {
  maxSidePx: number;
  quality: number;
}

const THUMBNAIL_FORMAT: JpegFormat = { maxSidePx: 480, quality: 0.7 };

async function writeJpeg(fileStore: FileStore, image: DecodedImage, format: JpegFormat, path: string): Promise<Size> {
  const size = limitSize(image, format.maxSidePx);
  await fileStore.importFile(await image.encodeJpeg(size, format.quality), path);
  return size;
}

async function writeScaledCopy(services: PhotoFileServices, photoId: string, format: JpegFormat, path: string) {
  const image = await services.imageDecoder.decodeImage(services.fileStore.getUri(getPhotoPath(photoId)));
  try {
    await writeJpeg(services.fileStore, image, format, path);
  } finally {
    image.release();
  }
}

/** Builds the thumbnail of `photoId` when it is missing and the photo's file is present. */
export async function ensureThumbnail(services: PhotoFileServices, photoId: string): Promise<void> {
  const { fileStore } = services;
  if (await fileStore.getSize(getThumbnailPath(photoId))) return;
  if (!(await fileStore.getSize(getPhotoPath(photoId)))) return;
  await writeScaledCopy(services, photoId, THUMBNAIL_FORMAT, getThumbnailPath(photoId));
}

/** Returns the photo as a base64 JPEG of at most `maxSidePx`, or null when its file is missing. */
export async function readScaledPhotoBase64(
  services: PhotoFileServices,
  photoId: string,
  maxSidePx: number,
): Promise<string | null> {
  const { fileStore } = services;
  if (!(await fileStore.getSize(getPhotoPath(photoId)))) return null;
  const path = getTemporaryPath(photoId, String(maxSidePx), 'jpg');
  await writeScaledCopy(services, photoId, { ...THUMBNAIL_FORMAT, maxSidePx }, path);
  const base64 = await fileStore.readBase64(path);
  await fileStore.deleteFile(path);
  return base64;
}
