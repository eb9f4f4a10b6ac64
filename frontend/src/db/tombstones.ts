import { and, eq } from 'drizzle-orm';

import type { RecordType } from '../domain/records';
import { isOneOf } from './conditions';
import type { Reader, Transaction } from './database';
import { replaceRows } from './recordRows';
import { RECORD_TABLES } from './schema/recordTables';
import { tombstones } from './schema/syncTables';

// An id has either a row in its record table or a tombstone, never both.

export interface TombstoneVersion {
  id: string;
  updatedAt: string;
  changeId: string;
}

function isTombstoneOf(type: RecordType, ids: readonly string[]) {
  return and(eq(tombstones.type, type), isOneOf(tombstones.id, ids));
}

export function findTombstones({ orm }: Reader, type: RecordType, ids: readonly string[]): Promise<TombstoneVersion[]> {
  return orm.select().from(tombstones).where(isTombstoneOf(type, ids));
}

/** Deletes the rows of `versions` and stores their tombstones. */
export async function storeTombstones(
  transaction: Transaction,
  type: RecordType,
  versions: TombstoneVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  const table = RECORD_TABLES[type];
  await transaction.orm.delete(table).where(
    isOneOf(
      table.id,
      versions.map((version) => version.id),
    ),
  );
  await replaceRows(
    transaction,
    tombstones,
    versions.map((version) => ({ ...version, type })),
  );
  transaction.changedTypes.add(type);
}

/** Deletes and returns the tombstones of `ids`, before records with those ids are stored again. */
export async function takeTombstones(
  transaction: Transaction,
  type: RecordType,
  ids: string[],
): Promise<TombstoneVersion[]> {
  if (ids.length === 0) return [];
  return transaction.orm.delete(tombstones).where(isTombstoneOf(type, ids)).returning();
}
