import { Mutex } from 'async-mutex';

import {
  getPhotoPath,
  getTemporaryPath,
  getThumbnailPath,
  PHOTO_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from '../domain/filePaths';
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

const PHOTO_FORMAT: JpegFormat = { maxSidePx: 4096, quality: 0.85 };
const THUMBNAIL_FORMAT: JpegFormat = { maxSidePx: 480, quality: 0.7 };

/** A decoded photo takes about 50 MB, so a grid of missing thumbnails is rebuilt one photo at a time. */
const thumbnailMutex = new Mutex();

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

/** Stores the image at `sourceUri` with its thumbnail. Returns the stored size, or null when it is unreadable. */
export async function writePhotoFiles(
  { fileStore, imageDecoder }: PhotoFileServices,
  sourceUri: string,
  photoId: string,
): Promise<Size | null> {
  const image = await imageDecoder.decodeImage(sourceUri).catch(() => null);
  if (!image) return null;
  try {
    await writeJpeg(fileStore, image, THUMBNAIL_FORMAT, getThumbnailPath(photoId));
    return await writeJpeg(fileStore, image, PHOTO_FORMAT, getPhotoPath(photoId));
  } finally {
    image.release();
  }
}

export async function deletePhotoFiles(fileStore: FileStore, photoId: string): Promise<void> {
  await fileStore.deleteFile(getPhotoPath(photoId));
  await fileStore.deleteFile(getThumbnailPath(photoId));
}

/** Lists the ids that have a photo file, a thumbnail or both. */
export async function listStoredPhotoIds(fileStore: FileStore): Promise<string[]> {
  const fileNames = await Promise.all([PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY].map(fileStore.listNames));
  return [...new Set(fileNames.flat())].map((fileName) => fileName.replace(/\.jpg$/, ''));
}

/** Builds the thumbnail of `photoId` when it is missing and the photo's file is present. */
export async function ensureThumbnail(services: PhotoFileServices, photoId: string): Promise<void> {
  const { fileStore } = services;
  await thumbnailMutex.runExclusive(async () => {
    if (await fileStore.getSize(getThumbnailPath(photoId))) return;
    if (!(await fileStore.getSize(getPhotoPath(photoId)))) return;
    await writeScaledCopy(services, photoId, THUMBNAIL_FORMAT, getThumbnailPath(photoId));
  });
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
