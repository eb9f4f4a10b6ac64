import type { SyncRecord } from '@fendertag/protocol';

import type { Database } from '../src/db/database';
import { readSyncRecordPages } from '../src/db/syncRecordPages';
import type { Part } from '../src/domain/records';
import { createSyncRecord, createSyncTombstone } from '../src/domain/syncRecords';

export function buildSyncPart(part: Part): SyncRecord {
  return createSyncRecord('part', part);
}

export function buildSyncTombstone(overrides: Partial<SyncRecord>): SyncRecord {
  const version = { updatedAt: '2027-01-07T12:00:00.000Z', changeId: 'remote' };
  return { ...createSyncTombstone({ type: 'part', id: 'part-1', ...version }), ...overrides };
}

export async function readAllSyncRecords(database: Database): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for await (const page of readSyncRecordPages(database)) records.push(...page);
  return records;
}
