import { MAX_BATCH_RECORD_COUNT, type PullResponse, type SyncRecord } from '@fendertag/protocol';

import type { SyncApi } from '../api/syncApi';
import type { Reader, Transaction } from '../db/database';
import { cachedEntitlement } from '../db/entitlement';
import { mergeRecords } from '../db/mergeRecords';
import { acknowledgeVersions, listOutboxRecords, listOutboxTombstones } from '../db/outbox';
import { updatePhotoQueue } from '../db/photoQueue';
import { deleteRejections, storeRejections } from '../db/rejectedRecords';
import { lastSyncedAt, pushedEntitlementVersion, startEpoch, syncCursor } from '../db/syncState';
import { createEntitlementRecord, ENTITLEMENT_TYPE } from '../domain/syncRecords';
import { SyncError } from '../domain/syncStatus';
import type { CycleContext } from './cycleContext';
import { createPushBatch } from './pushBatch';

type RecordCycleContext = Pick<CycleContext, 'database' | 'onProgress'>;

async function applyPage(transaction: Transaction, page: PullResponse): Promise<void> {
  // Only `Billing` grants a tier.
  const records = page.records.filter((record) => record.type !== ENTITLEMENT_TYPE);
  const { winners, invalidRecords } = await mergeRecords(transaction, records, 'server');
  await acknowledgeVersions(transaction, records);
  await updatePhotoQueue(transaction, records);
  await deleteRejections(transaction, 'push', winners);
  await deleteRejections(transaction, 'pull', records);
  await storeRejections(transaction, 'pull', invalidRecords);
  await syncCursor.write(transaction, { epoch: page.epoch, since: page.nextSince });
}

/** Applies every new page, and returns the server's epoch. */
async function pullPages(api: SyncApi, { database, onProgress }: RecordCycleContext): Promise<string> {
  while (true) {
    const cursor = await database.read(syncCursor.read);
    const page = await api.pullRecords(cursor?.since);
    if (page.epoch !== cursor?.epoch) {
      await database.write((transaction) => startEpoch(transaction, page.epoch));
      // A page that was requested with the previous epoch's cursor may skip records.
      if (cursor?.since) continue;
    }
    if (page.records.length > 0) await database.write((transaction) => applyPage(transaction, page));
    onProgress();
    if (!page.hasMore) return page.epoch;
  }
}

async function pushBatches(
  api: SyncApi,
  { database, onProgress }: RecordCycleContext,
  epoch: string,
  listCandidates: (reader: Reader, limit: number) => Promise<SyncRecord[]>,
): Promise<void> {
  while (true) {
    const candidates = await database.read((reader) => listCandidates(reader, MAX_BATCH_RECORD_COUNT));
    if (candidates.length === 0) return;
    const { records, recordJsons, oversizedRecords } = createPushBatch(candidates);
    const response = await api.pushRecords(recordJsons);
    // The pull of the retry starts the new epoch.
    if (response.epoch !== epoch) throw new SyncError('serverError', `Epoch ${epoch} ended during a push`);

    await database.write(async (transaction) => {
      await acknowledgeVersions(transaction, records);
      await updatePhotoQueue(transaction, records);
      await deleteRejections(transaction, 'push', records);
      await storeRejections(transaction, 'push', [...oversizedRecords, ...response.rejected]);
    });
    onProgress();
  }
}

async function pushEntitlement(api: SyncApi, { database }: RecordCycleContext): Promise<void> {
  const entitlement = await database.read(cachedEntitlement.read);
  if (!entitlement || entitlement.verifiedAt === (await database.read(pushedEntitlementVersion.read))) return;
  await api.pushRecords([JSON.stringify(createEntitlementRecord(entitlement))]);
  await database.write((transaction) => pushedEntitlementVersion.write(transaction, entitlement.verifiedAt));
}

/** Pulls, then pushes. It can fail at any step and be repeated, but two cycles must not overlap. */
export async function runRecordCycle(api: SyncApi, context: RecordCycleContext): Promise<void> {
  const epoch = await pullPages(api, context);
  // Tombstones go first, because they free the quota that the other records may need.
  await pushBatches(api, context, epoch, listOutboxTombstones);
  await pushBatches(api, context, epoch, listOutboxRecords);
  await pushEntitlement(api, context);
  await context.database.write((transaction) => lastSyncedAt.write(transaction, transaction.now.toISOString()));
}
