import { and, desc, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';

import { getFolderId, getProjectFolderId, type PhotoScope, type PhotoTarget } from '../domain/photos';
import { getProjectId, type Photo } from '../domain/records';
import { isLive, isLiveInProject } from './conditions';
import type { Reader } from './database';
import { findLiveRecord, selectRecords } from './readRecords';
import { photoFolders, photos } from './schema/recordTables';

export interface PhotoPage {
  /** The first photos of the scope, in its order. */
  photos: Photo[];
  totalCount: number;
}

/** The project folder also shows each photo whose own folder is deleted or missing. */
function isInScope({ projectId, folderId }: PhotoScope): SQL | undefined {
  if (folderId === null) return isLiveInProject(photos, projectId);
  if (folderId !== getProjectFolderId(projectId)) return and(eq(photos.folderId, folderId), isNull(photos.deletedAt));
  const isOtherFolder = and(
    eq(photoFolders.projectId, projectId),
    ne(photoFolders.id, folderId),
    isLive('photoFolder'),
  );
  return and(
    isLiveInProject(photos, projectId),
    sql`${photos.folderId} NOT IN (SELECT ${photoFolders.id} FROM ${photoFolders} WHERE ${isOtherFolder})`,
  );
}

/** The timeline and the project folder lead with recent photos. Other folders follow the order of the work. */
function isNewestFirst({ projectId, folderId }: PhotoScope): boolean {
  return folderId === null || folderId === getProjectFolderId(projectId);
}

export async function countPhotos({ orm }: Reader, scope: PhotoScope): Promise<number> {
  return orm.$count(photos, isInScope(scope));
}

export async function getPhotoPage(reader: Reader, scope: PhotoScope, limit: number): Promise<PhotoPage> {
  const sortColumns = [photos.takenAt, photos.id];
  const orderBy = isNewestFirst(scope) ? sortColumns.map(desc) : sortColumns;
  const rows = await selectRecords(reader, 'photo', { where: isInScope(scope), orderBy, limit });
  return { photos: rows, totalCount: rows.length < limit ? rows.length : await countPhotos(reader, scope) };
}

export async function getOwnerPhotoPage(reader: Reader, owner: PhotoTarget, limit: number): Promise<PhotoPage> {
  const record = await findLiveRecord(reader, owner.type, owner.id);
  if (!record) return { photos: [], totalCount: 0 };
  return getPhotoPage(reader, { projectId: getProjectId(record), folderId: getFolderId(owner) }, limit);
}

export async function listPhotoIds({ orm }: Reader, scope: PhotoScope): Promise<string[]> {
  const rows = await orm.select({ id: photos.id }).from(photos).where(isInScope(scope));
  return rows.map((row) => row.id);
}

/**
 * Returns the photos of `folderId`, or of the whole project, from the first to `limit` photos past `photoId`.
 * `initialIndex` is the index that `photoId` has, or had before it was deleted or moved.
 */
export async function getPageAroundPhoto(
  reader: Reader,
  photoId: string,
  folderId: string | null,
  limit: number,
): Promise<PhotoPage & { initialIndex: number }> {
  const [photo] = await selectRecords(reader, 'photo', { where: eq(photos.id, photoId) });
  if (!photo) return { photos: [], totalCount: 0, initialIndex: 0 };
  const scope = { projectId: photo.projectId, folderId };
  const operator = isNewestFirst(scope) ? sql`>` : sql`<`;
  const precedesPhoto = sql`(${photos.takenAt}, ${photos.id}) ${operator} (${photo.takenAt}, ${photo.id})`;
  const initialIndex = await reader.orm.$count(photos, and(isInScope(scope), precedesPhoto));
  return { ...(await getPhotoPage(reader, scope, initialIndex + limit)), initialIndex };
}
