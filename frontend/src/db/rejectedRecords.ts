import type { RecordKey, RejectedRecord } from '@fendertag/protocol';
import { and, eq, sql } from 'drizzle-orm';

import { groupByKey, indexById } from '../domain/collections';
import { getRecordText } from '../domain/recordText';
import { isRecordType } from '../domain/syncRecords';
import { isOneOf } from './conditions';
import type { Reader, Transaction } from './database';
import { selectRecords } from './readRecords';
import { replaceRows } from './recordRows';
import { RECORD_TABLES } from './schema/recordTables';
import { rejectedRecords } from './schema/syncTables';

type Rejection = typeof rejectedRecords.$inferSelect;

export interface RejectionEntry extends Rejection {
  /** The title of this device's version of the record, if it has one. */
  title: string | null;
}

export function storeRejections(
  transaction: Transaction,
  direction: Rejection['direction'],
  records: RejectedRecord[],
): Promise<void> {
  return replaceRows(
    transaction,
    rejectedRecords,
    records.map((record) => ({ ...record, direction })),
  );
}

export async function deleteRejections(
  { orm }: Transaction,
  direction: Rejection['direction'],
  keys: readonly RecordKey[],
): Promise<void> {
  // The table is almost always empty, and then no key needs to be bound.
  if ((await orm.select().from(rejectedRecords).limit(1)).length === 0) return;
  const tuples = JSON.stringify(keys.map(({ type, id }) => [type, id]));
  const hasKey = sql`(type, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(${tuples}))`;
  await orm.delete(rejectedRecords).where(and(eq(rejectedRecords.direction, direction), hasKey));
}

async function attachTitles(reader: Reader, type: string, rows: Rejection[]): Promise<RejectionEntry[]> {
  if (!isRecordType(type)) return rows.map((row) => ({ ...row, title: null }));
  const ids = rows.map((row) => row.id);
  const records = indexById(await selectRecords(reader, type, { where: isOneOf(RECORD_TABLES[type].id, ids) }));
  return rows.map((row) => {
    const record = records.get(row.id);
    return { ...row, title: record ? getRecordText(type, record).title : null };
  });
}

export async function listRejections(reader: Reader, limit: number): Promise<RejectionEntry[]> {
  const rows = await reader.orm
    .select()
    .from(rejectedRecords)
    .orderBy(rejectedRecords.type, rejectedRecords.id)
    .limit(limit);
  const entriesByType: RejectionEntry[][] = [];
  for (const [type, rowsOfType] of groupByKey(rows, (row) => row.type)) {
    entriesByType.push(await attachTitles(reader, type, rowsOfType));
  }
  return entriesByType.flat();
}
