import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import type { ModificationInput } from '../domain/forms/modificationForm';
import type { Modification } from '../domain/records';
import { isLive } from './conditions';
import type { Reader, Transaction } from './database';
import { getRecordColumns, requireLiveRecord } from './readRecords';
import { createRecord } from './saveRecords';
import { modifications, parts } from './schema/recordTables';

export interface HistoryEntry extends Modification {
  partName: string;
}

function selectHistory({ orm }: Reader, where: SQL, limit: number): Promise<HistoryEntry[]> {
  return orm
    .select({ ...getRecordColumns(modifications), partName: parts.name })
    .from(modifications)
    .innerJoin(parts, eq(parts.id, modifications.partId))
    .where(and(where, isNull(modifications.deletedAt), isLive('part')))
    .orderBy(desc(modifications.date), desc(modifications.createdAt))
    .limit(limit);
}

/** Lists a part's history, newest first. */
export function listPartHistory(reader: Reader, partId: string, limit: number): Promise<HistoryEntry[]> {
  return selectHistory(reader, eq(modifications.partId, partId), limit);
}

/** Lists the history of every live part of a project, newest first. */
export function listProjectHistory(reader: Reader, projectId: string, limit: number): Promise<HistoryEntry[]> {
  return selectHistory(reader, eq(modifications.projectId, projectId), limit);
}

export async function logModification(
  transaction: Transaction,
  partId: string,
  input: ModificationInput,
): Promise<Modification> {
  const { projectId } = await requireLiveRecord(transaction, 'part', partId);
  return createRecord(transaction, 'modification', { ...input, projectId, partId, kind: 'manual', fieldChanges: [] });
}
