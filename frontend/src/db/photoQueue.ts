import type { SyncRecord } from '@fendertag/protocol';
import { desc, eq, max, sql } from 'drizzle-orm';

import { isOneOf } from './conditions';
import type { Reader, Transaction } from './database';
import { replaceRows } from './recordRows';
import { photos } from './schema/recordTables';
import { photoQueue, tombstones } from './schema/syncTables';

export type QueuedPhoto = typeof photoQueue.$inferSelect;

/** Enqueues the photos among the pushed or pulled `records`, and dequeues the permanently deleted ones. */
export async function updatePhotoQueue(transaction: Transaction, records: readonly SyncRecord[]): Promise<void> {
  const photoRecords = records.filter((record) => record.type === 'photo');
  if (photoRecords.length === 0) return;
  const deletedIds = photoRecords.filter((record) => record.isTombstone).map((record) => record.id);
  const rows = photoRecords.filter((record) => !record.isTombstone).map((record) => ({ photoId: record.id }));
  await transaction.orm.delete(photoQueue).where(isOneOf(photoQueue.photoId, deletedIds));
  await replaceRows(transaction, photoQueue, rows);
}

export async function enqueueAllPhotos({ orm }: Transaction): Promise<void> {
  await orm.run(sql`INSERT OR REPLACE INTO ${photoQueue} (photoId) SELECT id FROM ${photos} ORDER BY createdAt`);
}

/** Newest first, so that a new photo does not wait behind a backlog. */
export function listQueuedPhotos({ orm }: Reader): Promise<QueuedPhoto[]> {
  return orm
    .select({ sequence: photoQueue.sequence, photoId: photoQueue.photoId })
    .from(photoQueue)
    .innerJoin(photos, eq(photos.id, photoQueue.photoId))
    .orderBy(desc(photoQueue.sequence));
}

/** A photo that was enqueued again since it was listed has a new `sequence`, and stays. */
export async function dequeuePhoto({ orm }: Transaction, { sequence }: QueuedPhoto): Promise<void> {
  await orm.delete(photoQueue).where(eq(photoQueue.sequence, sequence));
}

export async function getLastPhotoSequence({ orm }: Reader): Promise<number> {
  const [row] = await orm.select({ sequence: max(photoQueue.sequence) }).from(photoQueue);
  return row?.sequence ?? 0;
}

/** `storedIds` includes the photos in the Trash. */
export async function listPhotoIds({ orm }: Reader): Promise<{ storedIds: string[]; tombstoneIds: string[] }> {
  const photoRows = await orm.select({ id: photos.id }).from(photos);
  const tombstoneRows = await orm.select({ id: tombstones.id }).from(tombstones).where(eq(tombstones.type, 'photo'));
  return { storedIds: photoRows.map((row) => row.id), tombstoneIds: tombstoneRows.map((row) => row.id) };
}
