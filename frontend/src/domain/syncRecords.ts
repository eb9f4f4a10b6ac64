import { describeValidationError, type RecordVersion, type RejectedRecord, type SyncRecord } from '@fendertag/protocol';

import type { Entitlement } from './entitlement';
import { UserFacingError } from './errors';
import type { RecordOf, RecordType } from './records';
import { RECORD_SCHEMAS } from './recordSchemas';

/** Increase this with every change to `RECORD_SCHEMAS`, so that older apps stop instead of dropping fields. */
const SCHEMA_VERSION = 1;

export const ENTITLEMENT_TYPE = 'entitlement';

export class NewerSchemaError extends UserFacingError {
  constructor(schemaVersion: number) {
    super(
      `Record schemaVersion ${schemaVersion} exceeds the supported version ${SCHEMA_VERSION}`,
      'Some records were saved by a newer version of Fendertag. Update the app to read them.',
    );
    this.name = 'NewerSchemaError';
  }
}

/** A valid version of a record. `record` is null for a tombstone. */
export interface RecordChange extends RecordVersion {
  type: RecordType;
  id: string;
  record: RecordOf<RecordType> | null;
}

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(RECORD_SCHEMAS, type);
}

export function createSyncRecord(type: RecordType, record: RecordOf<RecordType>): SyncRecord {
  const { id, updatedAt, changeId, ...data } = record;
  return { type, id, schemaVersion: SCHEMA_VERSION, updatedAt, changeId, isTombstone: false, data };
}

export function createSyncTombstone({ type, id, updatedAt, changeId }: Omit<RecordChange, 'record'>): SyncRecord {
  return { type, id, schemaVersion: SCHEMA_VERSION, updatedAt, changeId, isTombstone: true, data: null };
}

export function createEntitlementRecord({ tier, trialEndsAt, productId, verifiedAt }: Entitlement): SyncRecord {
  return {
    type: ENTITLEMENT_TYPE,
    id: ENTITLEMENT_TYPE,
    schemaVersion: SCHEMA_VERSION,
    updatedAt: verifiedAt,
    changeId: tier,
    isTombstone: false,
    data: { tier, trialEndsAt, productId, verifiedAt },
  };
}

function parseSyncRecord({ type, id, updatedAt, changeId, data }: SyncRecord): RecordChange | RejectedRecord {
  if (!isRecordType(type)) return { type, id, reason: `type: Unknown record type ${type}` };
  if (data === null) return { type, id, updatedAt, changeId, record: null };
  const result = RECORD_SCHEMAS[type].safeParse({ ...data, id, updatedAt, changeId });
  return result.success
    ? { type, id, updatedAt, changeId, record: result.data }
    : { type, id, reason: describeValidationError(result.error) };
}

/** Validates the `data` of each envelope. Throws `NewerSchemaError` if any has a greater `schemaVersion`. */
export function parseSyncRecords(records: readonly SyncRecord[]) {
  const changes: RecordChange[] = [];
  const invalidRecords: RejectedRecord[] = [];
  for (const record of records) {
    if (record.schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(record.schemaVersion);
    const result = parseSyncRecord(record);
    if ('reason' in result) invalidRecords.push(result);
    else changes.push(result);
  }
  return { changes, invalidRecords };
}
