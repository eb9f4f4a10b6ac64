import { and, eq, getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoBatches } from '../domain/collections';
import type { RecordOf, RecordType } from '../domain/records';
import { getRecordText } from '../domain/recordText';
import { createSortKey, normalizeSearchText } from '../domain/searchText';
import { MAX_NAME_LENGTH } from '../domain/text';
import type { SqlValue } from '../services/sqlConnection';
import { isOneOf } from './conditions';
import type { Transaction } from './database';
import { RECORD_TABLES } from './schema/recordTables';
import { outbox } from './schema/syncTables';

// Row-level storage under the write path. Repositories call `saveRecords`, not these functions.

/** Keeps the widest table far below SQLite's limit of 32,766 bound variables. */
const ROWS_PER_STATEMENT = 500;

/** Inserts or replaces complete `rows`. The SQL is built directly: drizzle allocates objects per bound value. */
export async function replaceRows(
  transaction: Transaction,
  table: SQLiteTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  const columns = Object.values(getTableColumns(table));
  const columnNames = columns.map((column) => `"${column.name}"`).join(',');
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;

  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    const params: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) {
        const value = row[column.name] ?? null;
        params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    await transaction.connection.execute(
      `INSERT OR REPLACE INTO "${getTableName(table)}" (${columnNames}) VALUES ${placeholders}`,
      params,
    );
  }
}

function addDerivedColumns<Type extends RecordType>(type: Type, record: RecordOf<Type>): Record<string, unknown> {
  const { title, details } = getRecordText(type, record);
  return {
    ...record,
    sortKey: createSortKey(title.slice(0, MAX_NAME_LENGTH)),
    searchTitle: normalizeSearchText(title),
    searchText: normalizeSearchText([title, ...details].filter(Boolean).join(' ')),
  };
}

/** Stores `records` with the versions that they carry. */
export async function storeRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: RecordOf<Type>[],
): Promise<void> {
  if (records.length === 0) return;
  await replaceRows(
    transaction,
    RECORD_TABLES[type],
    records.map((record) => addDerivedColumns(type, record)),
  );
  transaction.changedTypes.add(type);
}

export async function enqueueForPush(
  transaction: Transaction,
  type: RecordType,
  versions: { id: string; changeId: string }[],
): Promise<void> {
  await replaceRows(
    transaction,
    outbox,
    versions.map(({ id, changeId }) => ({ type, id, changeId })),
  );
}

export async function removeFromOutbox(
  transaction: Transaction,
  type: RecordType,
  records: { id: string }[],
): Promise<void> {
  if (records.length === 0) return;
  const ids = records.map((record) => record.id);
  await transaction.orm.delete(outbox).where(and(eq(outbox.type, type), isOneOf(outbox.id, ids)));
}
