import { compareRecordVersions } from '@fendertag/protocol';

import { groupByKey, indexById } from '../domain/collections';
import type { RecordOf, RecordType } from '../domain/records';
import type { RecordChange } from '../domain/syncRecords';
import { isOneOf } from './conditions';
import type { Reader, Transaction } from './database';
import { defineLocalValue } from './localValues';
import { saveRecords } from './saveRecords';
import { photos, RECORD_TABLES } from './schema/recordTables';
import { findTombstones } from './tombstones';
import { restoreFromTrash } from './trash';

/** When this device last made a backup, as an ISO 8601 timestamp. */
export const lastBackupTime = defineLocalValue<string>('lastBackupTime');

/** A record of a backup. `trashed` and `purged` mean that this device deleted it later, or did so permanently. */
export interface ComparedRecord {
  type: RecordType;
  record: RecordOf<RecordType>;
  state: 'newer' | 'known' | 'trashed' | 'purged';
}

async function compareRecordsOfType(
  reader: Reader,
  type: RecordType,
  records: RecordOf<RecordType>[],
): Promise<ComparedRecord[]> {
  const table = RECORD_TABLES[type];
  const ids = records.map((record) => record.id);
  const tombstones = indexById(await findTombstones(reader, type, ids));
  const rows = indexById(
    await reader.orm
      .select({ id: table.id, updatedAt: table.updatedAt, changeId: table.changeId, deletedAt: table.deletedAt })
      .from(table)
      .where(isOneOf(table.id, ids)),
  );

  function getState(record: RecordOf<RecordType>): ComparedRecord['state'] {
    const row = rows.get(record.id);
    const storedVersion = row ?? tombstones.get(record.id);
    if (!storedVersion || compareRecordVersions(record, storedVersion) > 0) return 'newer';
    if (!row) return 'purged';
    return row.deletedAt !== null && record.deletedAt === null ? 'trashed' : 'known';
  }
  return records.map((record) => ({ type, record, state: getState(record) }));
}

export async function compareWithStored(reader: Reader, changes: RecordChange[]): Promise<ComparedRecord[]> {
  const recordsByType: ComparedRecord[][] = [];
  for (const [type, group] of groupByKey(changes, (change) => change.type)) {
    const records = group.flatMap((change) => change.record ?? []);
    recordsByType.push(await compareRecordsOfType(reader, type, records));
  }
  return recordsByType.flat();
}

/**
 * Reverses the later deletions of a backup's records with new writes, which win on other devices too.
 * A record in the Trash keeps its later edits; a purged one returns as the backup holds it.
 */
export async function bringBackDeleted(transaction: Transaction, changes: RecordChange[]): Promise<void> {
  for (const [type, group] of groupByKey(await compareWithStored(transaction, changes), (entry) => entry.type)) {
    const trashedIds = group.filter(({ state }) => state === 'trashed').map(({ record }) => record.id);
    const purgedRecords = group.filter(({ state }) => state === 'purged').map(({ record }) => record);
    await restoreFromTrash(transaction, type, trashedIds);
    await saveRecords(transaction, type, purgedRecords);
  }
}

/** Returns those of `photoIds` that have a record, in the Trash or not. */
export async function findStoredPhotoIds({ orm }: Reader, photoIds: string[]): Promise<string[]> {
  const rows = await orm.select({ id: photos.id }).from(photos).where(isOneOf(photos.id, photoIds));
  return rows.map(({ id }) => id);
}
