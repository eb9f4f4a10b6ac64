import { and, eq, inArray, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { mediaSizes, records, spaces } from './schema';
import type { SerializedRecord, Space, SpaceTransaction } from './spaceStore';

export function createSpaceTransaction(orm: NodePgDatabase, space: Space): SpaceTransaction {
  return {
    space,

    async upsertRecords(batch, firstStoredAtMs) {
      // No validated field or serialized JSON holds a newline, and joining is far cheaper than escaping an array.
      const bindColumn = (field: keyof SerializedRecord) =>
        sql`string_to_array(${batch.map((record) => record[field]).join('\n')}, chr(10))`;
      const { rows } = await orm.execute<{ index: number; addedBytes: number }>(sql`
        INSERT INTO records (space_id, type, id, updated_at, change_id, json, stored_at_ms)
        SELECT ${space.id}, type, id, updated_at, change_id, json, ${firstStoredAtMs}::bigint + row_number - 1
        FROM unnest(
          ${bindColumn('type')}, ${bindColumn('id')}, ${bindColumn('updatedAt')}, ${bindColumn('changeId')},
          ${bindColumn('json')}
        ) WITH ORDINALITY AS batch (type, id, updated_at, change_id, json, row_number)
        ON CONFLICT (space_id, type, id) DO UPDATE SET
          updated_at = excluded.updated_at,
          change_id = excluded.change_id,
          json = excluded.json,
          stored_at_ms = excluded.stored_at_ms,
          replaced_bytes = octet_length(records.json)
        WHERE (excluded.updated_at, excluded.change_id) > (records.updated_at, records.change_id)
        RETURNING
          (stored_at_ms - ${firstStoredAtMs})::integer AS "index",
          octet_length(json) - replaced_bytes AS "addedBytes"
      `);
      return {
        storedIndexes: rows.map((row) => row.index),
        addedBytes: rows.reduce((sum, row) => sum + row.addedBytes, 0),
      };
    },

    async insertMediaSize(photoId, byteCount) {
      await orm.insert(mediaSizes).values({ spaceId: space.id, photoId, byteCount });
    },

    async deleteMediaSizes(photoIds) {
      if (photoIds.length === 0) return 0;
      const rows = await orm
        .delete(mediaSizes)
        .where(and(eq(mediaSizes.spaceId, space.id), inArray(mediaSizes.photoId, photoIds)))
        .returning();
      return rows.reduce((sum, row) => sum + row.byteCount, 0);
    },

    async deleteContents() {
      await orm.delete(records).where(eq(records.spaceId, space.id));
      await orm.delete(mediaSizes).where(eq(mediaSizes.spaceId, space.id));
    },

    async updateSpace(changes) {
      await orm.update(spaces).set(changes).where(eq(spaces.id, space.id));
    },
  };
}
