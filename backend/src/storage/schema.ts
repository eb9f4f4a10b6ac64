import { bigint, boolean, customType, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** Compares by bytes in every database locale, as `compareRecordVersions` does. */
const binaryText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const spaces = pgTable('spaces', {
  id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
  tokenHash: binaryText('token_hash').notNull().unique(),
  epoch: uuid('epoch').notNull().defaultRandom(),
  isRevoked: boolean('is_revoked').notNull().default(false),
  lastStoredAtMs: bigint('last_stored_at_ms', { mode: 'number' }).notNull().default(0),
  usedBytes: bigint('used_bytes', { mode: 'number' }).notNull().default(0),
});

// `space_id` has no foreign key: spaces are never deleted, and the check would run for every pushed row.

export const records = pgTable(
  'records',
  {
    spaceId: integer('space_id').notNull(),
    type: binaryText('type').notNull(),
    id: binaryText('id').notNull(),
    updatedAt: binaryText('updated_at').notNull(),
    changeId: binaryText('change_id').notNull(),
    storedAtMs: bigint('stored_at_ms', { mode: 'number' }).notNull(),
    /** Not `jsonb`, which rejects `\u0000` and lone surrogates. */
    json: text('json').notNull(),
    /** The size of the previous version, for the quota. `RETURNING` cannot read the old row before PostgreSQL 18. */
    replacedBytes: integer('replaced_bytes').notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.spaceId, table.type, table.id] }),
    index('records_by_stored_at').on(table.spaceId, table.storedAtMs),
  ],
);

/** The size of each photo file, for the quota. */
export const mediaSizes = pgTable(
  'media_sizes',
  {
    spaceId: integer('space_id').notNull(),
    photoId: binaryText('photo_id').notNull(),
    byteCount: integer('byte_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.spaceId, table.photoId] })],
);
