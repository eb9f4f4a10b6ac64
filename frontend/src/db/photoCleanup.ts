import { eq, sql } from 'drizzle-orm';

import type { FileStore } from '../services/fileStore';
import { deletePhotoFiles, listStoredPhotoIds } from '../services/photoFiles';
import type { Database, Reader } from './database';
import { partDrafts } from './schema/localTables';
import { photos } from './schema/recordTables';
import { tombstones } from './schema/syncTables';
import { findTombstones } from './tombstones';

/** Returns those of `photoIds` that have no record, not even in the Trash, and that no draft holds. */
async function filterUnreferencedIds({ orm }: Reader, photoIds: string[]): Promise<string[]> {
  const rows = await orm.values<[string]>(
    sql`SELECT value FROM json_each(${JSON.stringify(photoIds)}) WHERE value NOT IN (SELECT ${photos.id} FROM ${photos})`,
  );
  const drafts = await orm.select({ formValues: partDrafts.formValues }).from(partDrafts);
  const draftPhotoIds = new Set(drafts.flatMap(({ formValues }) => formValues.photos.map((photo) => photo.id)));
  return rows.flat().filter((photoId) => !draftPhotoIds.has(photoId));
}

async function filterTombstonedIds(reader: Reader, photoIds: string[]): Promise<string[]> {
  return (await findTombstones(reader, 'photo', photoIds)).map((tombstone) => tombstone.id);
}

async function deleteMatchingFiles(
  database: Database,
  fileStore: FileStore,
  filterIds: (reader: Reader, photoIds: string[]) => Promise<string[]>,
): Promise<void> {
  const storedIds = await listStoredPhotoIds(fileStore);
  if (storedIds.length === 0) return;
  for (const photoId of await database.read((reader) => filterIds(reader, storedIds))) {
    await deletePhotoFiles(fileStore, photoId);
  }
}

/** Call it only at start: later, an open form or a running import holds files that have no record yet. */
export function deleteUnreferencedPhotoFiles(database: Database, fileStore: FileStore): Promise<void> {
  return deleteMatchingFiles(database, fileStore, filterUnreferencedIds);
}

/** Deletes the files of permanently deleted photos. */
export function deleteTombstonedPhotoFiles(database: Database, fileStore: FileStore): Promise<void> {
  return deleteMatchingFiles(database, fileStore, filterTombstonedIds);
}

export async function countPhotoTombstones({ orm }: Reader): Promise<number> {
  return orm.$count(tombstones, eq(tombstones.type, 'photo'));
}
