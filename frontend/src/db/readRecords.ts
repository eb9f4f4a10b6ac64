import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { UserFacingError } from '../domain/errors';
import type { RecordOf, RecordType } from '../domain/records';
import { RECORD_LABELS } from '../domain/recordText';
import { isLive, isOneOf } from './conditions';
import type { Reader } from './database';
import { RECORD_TABLES, type RecordTable } from './schema/recordTables';

interface RecordSelection {
  where?: SQL;
  orderBy?: (SQL | SQLiteColumn)[];
  limit?: number;
}

/** Returns the columns of `table` that make up its record, without the derived search columns. */
export function getRecordColumns<Table extends RecordTable>(table: Table) {
  const { sortKey, searchTitle, searchText, ...recordColumns } = getTableColumns(table);
  return recordColumns;
}

/** Selects whole records, deleted ones included unless `where` excludes them. */
export async function selectRecords<Type extends RecordType>(
  { orm }: Reader,
  type: Type,
  { where, orderBy = [], limit }: RecordSelection,
): Promise<RecordOf<Type>[]> {
  const table: RecordTable = RECORD_TABLES[type];
  const query = orm
    .select(getRecordColumns(table))
    .from(table)
    .where(where)
    .orderBy(...orderBy);
  // TypeScript cannot correlate `type` with its table; a test checks that the columns match the schemas.
  return (await (limit === undefined ? query : query.limit(limit))) as RecordOf<Type>[];
}

/** Returns the live records among `ids`, in natural order of their titles. */
export async function findLiveRecords<Type extends RecordType>(
  reader: Reader,
  type: Type,
  ids: readonly string[],
): Promise<RecordOf<Type>[]> {
  if (ids.length === 0) return [];
  const table = RECORD_TABLES[type];
  return selectRecords(reader, type, { where: and(isOneOf(table.id, ids), isLive(type)), orderBy: [table.sortKey] });
}

export async function findLiveRecord<Type extends RecordType>(
  reader: Reader,
  type: Type,
  id: string | null,
): Promise<RecordOf<Type> | null> {
  if (id === null) return null;
  const [record] = await selectRecords(reader, type, { where: and(eq(RECORD_TABLES[type].id, id), isLive(type)) });
  return record ?? null;
}

/** Throws a `UserFacingError` when the record is gone, as after a deletion that synced while its form was open. */
export async function requireLiveRecord<Type extends RecordType>(
  reader: Reader,
  type: Type,
  id: string,
): Promise<RecordOf<Type>> {
  const record = await findLiveRecord(reader, type, id);
  if (record) return record;
  throw new UserFacingError(
    `No live record of type ${type} has id ${id}`,
    `This ${RECORD_LABELS[type].singular.toLowerCase()} was deleted, so nothing was saved.`,
  );
}
