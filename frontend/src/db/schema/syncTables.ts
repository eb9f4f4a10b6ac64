import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '../../domain/records';

const versionColumns = {
  type: text().$type<RecordType>().notNull(),
  id: text().notNull(),
  changeId: text().notNull(),
};

/** The records whose latest version the sync server has not acknowledged. */
export const outbox = sqliteTable('outbox', versionColumns, (table) => [
  primaryKey({ columns: [table.type, table.id] }),
]);

/** The final version of each permanently deleted record, kept so that a merge does not bring it back. */
export const tombstones = sqliteTable('tombstones', { ...versionColumns, updatedAt: text().notNull() }, (table) => [
  primaryKey({ columns: [table.type, table.id] }),
]);
