import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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

/** The photos whose file is not known to be both on this device and on the sync server. */
export const photoQueue = sqliteTable('photoQueue', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  photoId: text().notNull().unique(),
});

/** The records that sync has set aside, because the server refused them (`push`) or they arrived invalid (`pull`). */
export const rejectedRecords = sqliteTable(
  'rejectedRecords',
  {
    type: text().notNull(),
    id: text().notNull(),
    direction: text({ enum: ['push', 'pull'] }).notNull(),
    reason: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id, table.direction] })],
);
