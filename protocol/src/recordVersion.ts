import { formatRecordKey, type RecordKey } from './syncRecord';

export interface RecordVersion {
  updatedAt: string;
  changeId: string;
}

function compareCodeUnits(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * Returns a positive number when `first` wins over `second`, and 0 for the same version.
 * The order equals that of `(updated_at, change_id)` under PostgreSQL's `COLLATE "C"`.
 */
export function compareRecordVersions(first: RecordVersion, second: RecordVersion): number {
  return compareCodeUnits(first.updatedAt, second.updatedAt) || compareCodeUnits(first.changeId, second.changeId);
}

/** Returns the winning version of each record that occurs in `records`. */
export function keepLatestVersions<Item extends RecordKey & RecordVersion>(records: readonly Item[]): Item[] {
  const latestByKey = new Map<string, Item>();
  for (const record of records) {
    const key = formatRecordKey(record);
    const latest = latestByKey.get(key);
    if (!latest || compareRecordVersions(record, latest) > 0) latestByKey.set(key, record);
  }
  return [...latestByKey.values()];
}
