import { count, eq } from 'drizzle-orm';

import type { SyncProgress } from '../domain/syncStatus';
import type { Reader, Transaction } from './database';
import { defineLocalValue } from './localValues';
import { enqueueAllRecords } from './outbox';
import { enqueueAllPhotos } from './photoQueue';
import { photos } from './schema/recordTables';
import { outbox, photoQueue, rejectedRecords } from './schema/syncTables';

interface SyncCursor {
  epoch: string;
  /** The `nextSince` of the last applied page. */
  since?: string;
}

export interface CloudState {
  deviceId: string;
  hasWrittenSnapshot: boolean;
  /** By file name, the tag of each snapshot when it was last merged. */
  mergedTags: Record<string, string>;
}

export const isSyncEnabled = defineLocalValue<boolean>('isSyncEnabled');
export const syncCursor = defineLocalValue<SyncCursor>('syncCursor');
export const lastSyncedAt = defineLocalValue<string>('lastSyncedAt');
/** The `verifiedAt` of the entitlement that the server has. */
export const pushedEntitlementVersion = defineLocalValue<string>('pushedEntitlementVersion');
export const cloudState = defineLocalValue<CloudState>('cloudState');
export const lastMirroredAt = defineLocalValue<string>('lastMirroredAt');

/** Assumes nothing about the server's copy: everything is pulled again, and whatever it lacks is sent. */
export async function startEpoch(transaction: Transaction, epoch: string): Promise<void> {
  await syncCursor.write(transaction, { epoch });
  await pushedEntitlementVersion.remove(transaction);
  await enqueueAllRecords(transaction);
  await enqueueAllPhotos(transaction);
}

/** Makes the next sync start a new epoch. */
export async function clearServerState(transaction: Transaction): Promise<void> {
  await syncCursor.remove(transaction);
  await lastSyncedAt.remove(transaction);
  await transaction.orm.delete(rejectedRecords);
}

export async function clearCloudState(transaction: Transaction): Promise<void> {
  await cloudState.remove(transaction);
  await lastMirroredAt.remove(transaction);
}

async function readCount(query: PromiseLike<{ rowCount: number }[]>): Promise<number> {
  return (await query)[0]?.rowCount ?? 0;
}

/** Returns null while sync is off. */
export async function readSyncProgress(reader: Reader): Promise<SyncProgress | null> {
  if (!(await isSyncEnabled.read(reader))) return null;
  const selectCount = () => reader.orm.select({ rowCount: count() });
  return {
    lastSyncedAt: await lastSyncedAt.read(reader),
    lastMirroredAt: await lastMirroredAt.read(reader),
    pendingRecordCount: await readCount(selectCount().from(outbox)),
    rejectedRecordCount: await readCount(selectCount().from(rejectedRecords)),
    photoCount: await readCount(selectCount().from(photos)),
    pendingPhotoCount: await readCount(
      selectCount().from(photoQueue).innerJoin(photos, eq(photos.id, photoQueue.photoId)),
    ),
  };
}
