import {
  MAX_BATCH_BYTES,
  MAX_RECORD_BYTES,
  OVERSIZED_RECORD_REASON,
  type RejectedRecord,
  type SyncRecord,
} from '@fendertag/protocol';

const EMPTY_BODY_BYTES = '{"records":[]}'.length;

export interface PushBatch {
  /** The records that the batch covers, the oversized ones included. */
  records: SyncRecord[];
  recordJsons: string[];
  /** Not sent, because one of them could exceed the limit of the whole request. */
  oversizedRecords: RejectedRecord[];
}

/** Takes as many of the first `candidates` as fit in one request. */
export function createPushBatch(candidates: readonly SyncRecord[]): PushBatch {
  const encoder = new TextEncoder();
  const batch: PushBatch = { records: [], recordJsons: [], oversizedRecords: [] };
  let bodyBytes = EMPTY_BODY_BYTES;
  for (const record of candidates) {
    const json = JSON.stringify(record);
    const recordBytes = encoder.encode(json).length;
    if (recordBytes > MAX_RECORD_BYTES) {
      batch.oversizedRecords.push({ type: record.type, id: record.id, reason: OVERSIZED_RECORD_REASON });
    } else {
      bodyBytes += recordBytes + ','.length;
      if (bodyBytes > MAX_BATCH_BYTES) break;
      batch.recordJsons.push(json);
    }
    batch.records.push(record);
  }
  return batch;
}
