import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { getFolderId, type PhotoOwnerType } from '../domain/photos';
import { isLiveInProject } from './conditions';
import type { Reader } from './database';
import { photos, projects } from './schema/recordTables';

/** A subquery for the id of the earliest live photo in the folder `folderId`. */
export function selectFirstPhotoId(folderId: SQL | SQLiteColumn): SQL<string | null> {
  const isInFolder = sql`${photos.folderId} = ${folderId} AND ${photos.deletedAt} IS NULL`;
  return sql`(SELECT ${photos.id} FROM ${photos} WHERE ${isInFolder} ORDER BY ${photos.takenAt}, ${photos.id} LIMIT 1)`;
}

/** A subquery for the id of the earliest live photo of the record whose id is in `ownerId`. */
export function selectOwnerPhotoId(type: PhotoOwnerType, ownerId: SQLiteColumn): SQL<string | null> {
  const folderIdPrefix = getFolderId({ type, id: '' });
  return selectFirstPhotoId(sql`${folderIdPrefix} || ${ownerId}`);
}

/** Returns the project's chosen cover while that photo is live, and otherwise its earliest photo. */
export async function findCoverPhotoId({ orm }: Reader, projectId: string): Promise<string | null> {
  const [chosenPhoto] = await orm
    .select({ id: photos.id })
    .from(projects)
    .innerJoin(photos, eq(photos.id, projects.coverPhotoId))
    .where(and(eq(projects.id, projectId), isLiveInProject(photos, projectId)));
  if (chosenPhoto) return chosenPhoto.id;
  const [firstPhoto] = await orm
    .select({ id: photos.id })
    .from(photos)
    .where(isLiveInProject(photos, projectId))
    .orderBy(photos.takenAt, photos.id)
    .limit(1);
  return firstPhoto?.id ?? null;
}
