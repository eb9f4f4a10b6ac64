import {
  compareRecordVersions,
  keepLatestVersions,
  type RecordVersion,
  type RejectedRecord,
  type SyncRecord,
} from '@fendertag/protocol';

import { groupByKey, indexById } from '../domain/collections';
import type { RecordType } from '../domain/records';
import { parseSyncRecords, type RecordChange } from '../domain/syncRecords';
import { isOneOf } from './conditions';
import type { Reader, Transaction } from './database';
import { enqueueForPush, removeFromOutbox, storeRecords } from './recordRows';
import { RECORD_TABLES } from './schema/recordTables';
import { findTombstones, storeTombstones, takeTombstones } from './tombstones';

/** Winners from any source but the sync server are enqueued for it. */
export type MergeSource = 'server' | 'cloud' | 'backup';

export interface MergeResult {
  /** The incoming versions that were stored. */
  winners: RecordChange[];
  /** The records whose `data` failed validation. They change nothing. */
  invalidRecords: RejectedRecord[];
}

async function findStoredVersions(
  reader: Reader,
  type: RecordType,
  ids: string[],
): Promise<Map<string, RecordVersion>> {
  const table = RECORD_TABLES[type];
  const rows = await reader.orm
    .select({ id: table.id, updatedAt: table.updatedAt, changeId: table.changeId })
    .from(table)
    .where(isOneOf(table.id, ids));
  return indexById([...rows, ...(await findTombstones(reader, type, ids))]);
}

async function storeWinners(transaction: Transaction, type: RecordType, changes: RecordChange[]) {
  const storedVersions = await findStoredVersions(
    transaction,
    type,
    changes.map((change) => change.id),
  );
  const winners = changes.filter((change) => {
    const storedVersion = storedVersions.get(change.id);
    return !storedVersion || compareRecordVersions(change, storedVersion) > 0;
  });

  const records = winners.flatMap((winner) => winner.record ?? []);
  const replacedIds = records.map((record) => record.id).filter((id) => storedVersions.has(id));
  await takeTombstones(transaction, type, replacedIds);
  await storeRecords(transaction, type, records);
  await storeTombstones(
    transaction,
    type,
    winners.filter((winner) => winner.record === null),
  );
  return winners;
}

/**
 * The write path for records from another device or a backup. A record or tombstone is stored, with
 * its own version, only if it wins over the local one, so a merge can be repeated. It checks no tier limit.
 * Throws `NewerSchemaError` before any write.
 */
export async function mergeRecords(
  transaction: Transaction,
  records: readonly SyncRecord[],
  source: MergeSource,
): Promise<MergeResult> {
  const { changes, invalidRecords } = parseSyncRecords(records);
  const winnersByType: RecordChange[][] = [];
  for (const [type, changesOfType] of groupByKey(keepLatestVersions(changes), (change) => change.type)) {
    const winners = await storeWinners(transaction, type, changesOfType);
    if (source === 'server') await removeFromOutbox(transaction, type, winners);
    else await enqueueForPush(transaction, type, winners);
    winnersByType.push(winners);
  }
  return { winners: winnersByType.flat(), invalidRecords };
}
