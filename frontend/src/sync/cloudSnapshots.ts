import { syncRecordSchema, type SyncRecord } from '@fendertag/protocol';
import { z } from 'zod';

import { mergeRecords } from '../db/mergeRecords';
import { deleteRejections, storeRejections } from '../db/rejectedRecords';
import { readSyncRecordPages } from '../db/syncRecordPages';
import { splitIntoBatches } from '../domain/collections';
import { throwIfAborted } from '../domain/progress';
import type { CloudMirror } from '../services/cloudMirror';
import type { CycleContext } from './cycleContext';

export const SNAPSHOT_DIRECTORY = 'devices';

/** Each batch is one transaction, and screens read the database in between. */
const MERGE_BATCH_SIZE = 500;

const snapshotSchema = z.object({ records: z.array(z.unknown()) });

export function getSnapshotName(deviceId: string): string {
  return `${deviceId}.json`;
}

/** A damaged snapshot has no records. Its device replaces it, and it must not block the others until then. */
function parseSnapshot(text: string): unknown[] {
  try {
    return snapshotSchema.parse(JSON.parse(text)).records;
  } catch {
    return [];
  }
}

export async function mergeSnapshot(cloud: CloudMirror, { database, signal }: CycleContext, path: string) {
  for (const batch of splitIntoBatches(parseSnapshot(await cloud.readText(path)), MERGE_BATCH_SIZE)) {
    throwIfAborted(signal);
    const records = batch.flatMap<SyncRecord>((input) => syncRecordSchema.safeParse(input).data ?? []);
    await database.write(async (transaction) => {
      const { winners, invalidRecords } = await mergeRecords(transaction, records, 'cloud');
      await deleteRejections(transaction, 'pull', winners);
      await storeRejections(transaction, 'pull', invalidRecords);
    });
  }
}

export async function writeSnapshot(cloud: CloudMirror, { database, signal }: CycleContext, path: string) {
  const recordJsons: string[] = [];
  for await (const page of readSyncRecordPages(database)) {
    throwIfAborted(signal);
    recordJsons.push(...page.map((record) => JSON.stringify(record)));
  }
  const text = `{"records":[${recordJsons.join(',')}]}`;
  // An identical write would still be uploaded, and merged by every other device.
  const isUnchanged = (await cloud.requestFile(path)) !== null && (await cloud.readText(path)) === text;
  if (!isUnchanged) await cloud.writeText(path, text);
}
