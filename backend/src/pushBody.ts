import {
  describeValidationError,
  keepLatestVersions,
  MAX_BATCH_RECORD_COUNT,
  MAX_RECORD_BYTES,
  OVERSIZED_RECORD_REASON,
  syncRecordSchema,
  type RejectedRecord,
} from '@fendertag/protocol';
import { z } from 'zod';

import { HttpError, parseInput } from './httpError';
import type { SerializedRecord } from './storage/spaceStore';

const pushBodySchema = z.object(
  { records: z.array(z.unknown()) },
  { error: 'body: Expected an object with "records"' },
);

/** Whatever identifies an invalid record. */
const rejectedKeySchema = z
  .object({ type: z.string().catch(''), id: z.string().catch('') })
  .catch({ type: '', id: '' });

function serializeRecord(input: unknown): SerializedRecord | RejectedRecord {
  const result = syncRecordSchema.safeParse(input);
  if (!result.success) return { ...rejectedKeySchema.parse(input), reason: describeValidationError(result.error) };

  const { type, id, updatedAt, changeId, isTombstone } = result.data;
  let json: string;
  try {
    json = JSON.stringify(result.data);
  } catch {
    // JSON.parse accepts any depth, and JSON.stringify then overflows the stack.
    return { type, id, reason: 'data: Nested too deeply' };
  }
  if (Buffer.byteLength(json) > MAX_RECORD_BYTES) return { type, id, reason: OVERSIZED_RECORD_REASON };
  return { type, id, updatedAt, changeId, isTombstone, json };
}

/** Splits a push into its valid records, one per key, and the rejected ones. */
export function parsePushBody(body: unknown): { records: SerializedRecord[]; rejected: RejectedRecord[] } {
  const inputs = parseInput(pushBodySchema, body).records;
  if (inputs.length > MAX_BATCH_RECORD_COUNT) {
    throw new HttpError(413, `records: ${inputs.length} records exceed the limit of ${MAX_BATCH_RECORD_COUNT}`);
  }
  const results = inputs.map(serializeRecord);
  return {
    records: keepLatestVersions(results.filter((result) => 'json' in result)),
    rejected: results.filter((result) => 'reason' in result),
  };
}
