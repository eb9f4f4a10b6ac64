import { formatRecordKey, type RecordKey, type SyncRecord } from '@fendertag/protocol';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { groupByKey } from '../domain/collections';
import { RECORD_TYPES } from '../domain/records';
import { createSyncRecord, createSyncTombstone } from '../domain/syncRecords';
import { isOneOf } from './conditions';
import type { Reader, Transaction } from './database';
import { selectRecords } from './readRecords';
import { RECORD_TABLES } from './schema/recordTables';
import { outbox, tombstones } from './schema/syncTables';
import { findTombstones } from './tombstones';

/** Returns the current versions of the `limit` records that have waited longest, in that order. */
export async function listOutboxRecords(reader: Reader, limit: number): Promise<SyncRecord[]> {
  const rows = await reader.orm
    .select({ type: outbox.type, id: outbox.id })
    .from(outbox)
    .orderBy(sql`rowid`)
    .limit(limit);

  const syncRecords: SyncRecord[] = [];
  for (const [type, rowsOfType] of groupByKey(rows, (row) => row.type)) {
    const ids = rowsOfType.map((row) => row.id);
    const records = await selectRecords(reader, type, { where: isOneOf(RECORD_TABLES[type].id, ids) });
    const versions = await findTombstones(reader, type, ids);
    syncRecords.push(...records.map((record) => createSyncRecord(type, record)));
    syncRecords.push(...versions.map((version) => createSyncTombstone({ ...version, type })));
  }
  const recordsByKey = new Map(syncRecords.map((record) => [formatRecordKey(record), record]));
  return rows.flatMap((row) => recordsByKey.get(formatRecordKey(row)) ?? []);
}

export async function listOutboxTombstones({ orm }: Reader, limit: number): Promise<SyncRecord[]> {
  const rows = await orm
    .select(getTableColumns(tombstones))
    .from(outbox)
    // CROSS JOIN makes SQLite scan the outbox, which shrinks, instead of the tombstones, which only grow.
    .crossJoin(tombstones)
    .where(and(eq(tombstones.type, outbox.type), eq(tombstones.id, outbox.id)))
    .limit(limit);
  return rows.map(createSyncTombstone);
}

/** Removes the rows of the versions that the server has. A record that was edited since stays enqueued. */
export async function acknowledgeVersions(
  { orm }: Transaction,
  versions: readonly (RecordKey & { changeId: string })[],
): Promise<void> {
  const tuples = JSON.stringify(versions.map(({ type, id, changeId }) => [type, id, changeId]));
  await orm
    .delete(outbox)
    .where(sql`(type, id, changeId) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(${tuples}))`);
}

export async function enqueueAllRecords({ orm }: Transaction): Promise<void> {
  const insertion = sql`INSERT OR REPLACE INTO ${outbox} (type, id, changeId)`;
  await orm.run(sql`${insertion} SELECT type, id, changeId FROM ${tombstones}`);
  for (const type of RECORD_TYPES) {
    await orm.run(sql`${insertion} SELECT ${type}, id, changeId FROM ${RECORD_TABLES[type]}`);
  }
}
