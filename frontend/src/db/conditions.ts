import { isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '../domain/records';
import { getOwnerLinks, type OwnerLink } from './ownership';
import { projects, RECORD_TABLES } from './schema/recordTables';

/** Combines `conditions` with AND. An empty list is true. */
export function matchAll(conditions: SQL[]): SQL {
  return conditions.length === 0 ? sql`1` : sql`(${sql.join(conditions, sql` AND `)})`;
}

/** Binds `values` as one JSON parameter, so their count is not bounded by SQLite's variable limit. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** True when `column` holds the id of a live record of `type`. */
export function refersToLive(column: SQLiteColumn, type: RecordType): SQL {
  const table = RECORD_TABLES[type];
  return sql`EXISTS (SELECT 1 FROM ${table} WHERE ${table.id} = ${column} AND ${isLive(type)})`;
}

function hasLiveOwner({ column, ownerTypes }: OwnerLink): SQL {
  const alternatives = ownerTypes.map((ownerType) => refersToLive(column, ownerType));
  return sql`(${sql.join(column.notNull ? alternatives : [isNull(column), ...alternatives], sql` OR `)})`;
}

export function hasLiveOwners(type: RecordType): SQL {
  return matchAll(getOwnerLinks(type).map(hasLiveOwner));
}

/** True for a record that is not deleted and whose owners, recursively, are not deleted or missing. */
export function isLive(type: RecordType): SQL {
  return matchAll([isNull(RECORD_TABLES[type].deletedAt), hasLiveOwners(type)]);
}

/** The fast form of `isLive` for the tables that a project owns directly: it checks the project once. */
export function isLiveInProject(table: { projectId: SQLiteColumn; deletedAt: SQLiteColumn }, projectId: string): SQL {
  const liveProjectId = sql`(SELECT id FROM ${projects} WHERE id = ${projectId} AND deletedAt IS NULL)`;
  return sql`(${table.projectId} = ${liveProjectId} AND ${table.deletedAt} IS NULL)`;
}

/** Like `isLiveInProject`, over every live project. */
export function isLiveInAnyProject(table: { projectId: SQLiteColumn; deletedAt: SQLiteColumn }): SQL {
  return sql`(${table.projectId} IN (SELECT id FROM ${projects} WHERE deletedAt IS NULL) AND ${table.deletedAt} IS NULL)`;
}

/** The LEFT JOIN condition that reads a reference to a deleted or missing record as null. */
export function joinsLiveRecord(column: SQLiteColumn, table: { id: SQLiteColumn; deletedAt: SQLiteColumn }): SQL {
  return sql`(${table.id} = ${column} AND ${table.deletedAt} IS NULL)`;
}
