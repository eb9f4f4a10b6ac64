import { and, desc, isNotNull, type SQL } from 'drizzle-orm';

import { attachRecordType, RECORD_TYPES, type RecordType, type TypedRecord } from '../domain/records';
import { hasLiveOwners, isOneOf } from './conditions';
import type { Reader, Transaction } from './database';
import { isOrphan, ORPHAN_TYPES, type OrphanType } from './orphans';
import { getOwnerLinks } from './ownership';
import { findLiveRecords, selectRecords } from './readRecords';
import { enqueueForPush } from './recordRows';
import { createNextVersion, saveRecords } from './saveRecords';
import { RECORD_TABLES } from './schema/recordTables';
import { storeTombstones } from './tombstones';

export type TrashEntry = (TypedRecord & { isOrphan: false }) | (TypedRecord<OrphanType> & { isOrphan: true });

/** Sets `deletedAt` on these records only; what they own disappears through `isLive`. */
export async function moveToTrash(transaction: Transaction, type: RecordType, ids: readonly string[]): Promise<void> {
  const records = await findLiveRecords(transaction, type, ids);
  const deletedAt = transaction.now.toISOString();
  await saveRecords(
    transaction,
    type,
    records.map((record) => ({ ...record, deletedAt })),
  );
}

export async function restoreFromTrash(
  transaction: Transaction,
  type: RecordType,
  ids: readonly string[],
): Promise<void> {
  const table = RECORD_TABLES[type];
  const records = await selectRecords(transaction, type, {
    where: and(isOneOf(table.id, ids), isNotNull(table.deletedAt)),
  });
  await saveRecords(
    transaction,
    type,
    records.map((record) => ({ ...record, deletedAt: null })),
  );
}

/** A deleted record is listed only while its owners are live, since restoring it would otherwise show nothing. */
function isInTrash(type: RecordType): SQL | undefined {
  return and(isNotNull(RECORD_TABLES[type].deletedAt), hasLiveOwners(type));
}

/** Lists the `limit` most recently deleted records of any type, and the orphans among them by their last edit. */
export async function listTrash(reader: Reader, limit: number): Promise<TrashEntry[]> {
  const entriesByType: TrashEntry[][] = [];
  for (const type of RECORD_TYPES) {
    const records = await selectRecords(reader, type, {
      where: isInTrash(type),
      orderBy: [desc(RECORD_TABLES[type].deletedAt)],
      limit,
    });
    entriesByType.push(records.map((record) => ({ ...attachRecordType(type, record), isOrphan: false })));
  }
  for (const type of ORPHAN_TYPES) {
    const records = await selectRecords(reader, type, {
      where: isOrphan(type),
      orderBy: [desc(RECORD_TABLES[type].updatedAt)],
      limit,
    });
    entriesByType.push(records.map((record) => ({ ...attachRecordType(type, record), isOrphan: true })));
  }
  const getDeletedMs = ({ record }: TypedRecord) => Date.parse(record.deletedAt ?? record.updatedAt);
  return entriesByType
    .flat()
    .sort((first, second) => getDeletedMs(second) - getDeletedMs(first))
    .slice(0, limit);
}

async function deleteWithOwnedRecords(
  transaction: Transaction,
  type: RecordType,
  where: SQL | undefined,
): Promise<void> {
  const table = RECORD_TABLES[type];
  const rows = await transaction.orm.select({ id: table.id, updatedAt: table.updatedAt }).from(table).where(where);
  if (rows.length === 0) return;

  const versions = rows.map(({ id, updatedAt }) => ({ id, ...createNextVersion(transaction, updatedAt) }));
  await storeTombstones(transaction, type, versions);
  await enqueueForPush(transaction, type, versions);

  const ids = rows.map((row) => row.id);
  for (const ownedType of RECORD_TYPES) {
    for (const { column, ownerTypes } of getOwnerLinks(ownedType)) {
      if (ownerTypes.includes(type)) await deleteWithOwnedRecords(transaction, ownedType, isOneOf(column, ids));
    }
  }
}

/** Replaces the records and everything that they own with tombstones. Records that only refer to them are untouched. */
export function deletePermanently(transaction: Transaction, type: RecordType, ids: readonly string[]): Promise<void> {
  return deleteWithOwnedRecords(transaction, type, isOneOf(RECORD_TABLES[type].id, ids));
}

export async function emptyTrash(transaction: Transaction): Promise<void> {
  for (const type of RECORD_TYPES) await deleteWithOwnedRecords(transaction, type, isInTrash(type));
  for (const type of ORPHAN_TYPES) await deleteWithOwnedRecords(transaction, type, isOrphan(type));
}
