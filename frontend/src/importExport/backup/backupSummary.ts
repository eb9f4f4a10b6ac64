import type { ComparedRecord } from '../../db/backupRecords';
import { getProjectId, type RecordType } from '../../domain/records';
import { getRecordText } from '../../domain/recordText';

export type RecordCounts = Partial<Record<RecordType, number>>;

export interface BackupSummary {
  projects: { id: string; name: string; isInTrash: boolean }[];
  /** The records of each project, without those in the Trash. */
  countsByProjectId: Map<string, RecordCounts>;
  /** The records that this device lacks or has an older version of, and the photos whose files it has lost. */
  newerCounts: RecordCounts;
  /** The records that were deleted on this device after the backup. */
  deletedCounts: RecordCounts;
}

export function createEmptySummary(): BackupSummary {
  return { projects: [], countsByProjectId: new Map(), newerCounts: {}, deletedCounts: {} };
}

function incrementCount(counts: RecordCounts, type: RecordType): void {
  counts[type] = (counts[type] ?? 0) + 1;
}

export function addToSummary(summary: BackupSummary, records: ComparedRecord[], absentPhotoIds: Set<string>): void {
  for (const { type, record, state } of records) {
    const isFileLost = type === 'photo' && state === 'known' && absentPhotoIds.has(record.id);
    if (state === 'newer' || isFileLost) incrementCount(summary.newerCounts, type);
    if (state === 'trashed' || state === 'purged') incrementCount(summary.deletedCounts, type);

    const isInTrash = record.deletedAt !== null;
    if (type === 'project') {
      summary.projects.push({ id: record.id, name: getRecordText<RecordType>(type, record).title, isInTrash });
    } else if (!isInTrash) {
      const counts = summary.countsByProjectId.get(getProjectId(record)) ?? {};
      incrementCount(counts, type);
      summary.countsByProjectId.set(getProjectId(record), counts);
    }
  }
}
