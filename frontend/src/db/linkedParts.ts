import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { parts } from './schema/recordTables';

// A `partIds` column keeps the id of a deleted part, so that restoring the part restores its links.

/** Selects the names of the live parts in the JSON array `partIds`. */
export function selectLinkedPartNames(partIds: SQLiteColumn): SQL<string[]> {
  return sql`(
    SELECT json_group_array(part.name)
    FROM json_each(${partIds}) AS link CROSS JOIN ${parts} AS part ON part.id = link.value
    WHERE part.deletedAt IS NULL
  )`.mapWith((json: string): string[] => JSON.parse(json));
}

export function includesPartId(partIds: SQLiteColumn, partId: string): SQL {
  return sql`EXISTS (SELECT 1 FROM json_each(${partIds}) WHERE value = ${partId})`;
}
