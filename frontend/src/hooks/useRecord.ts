import { findLiveRecord } from '../db/readRecords';
import type { RecordType } from '../domain/records';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Reads one live record. The data is null when `id` is undefined or the record is gone. */
export function useRecord<Type extends RecordType>(type: Type, id: string | undefined) {
  return useDatabaseQuery(['record', type, id], (reader) => findLiveRecord(reader, type, id ?? null));
}
