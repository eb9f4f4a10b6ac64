import type { SyncRecord } from '@fendertag/protocol';
import { and, eq, gt } from 'drizzle-orm';

import { RECORD_TYPES, type RecordType } from '../domain/records';
import { createSyncRecord, createSyncTombstone } from '../domain/syncRecords';
import type { Database, Reader } from './database';
import { selectRecords } from './readRecords';
import { RECORD_TABLES } from './schema/recordTables';
import { tombstones } from './schema/syncTables';

const PAGE_SIZE = 500;

async function selectRecordPage(reader: Reader, type: RecordType, afterId: string): Promise<SyncRecord[]> {
  const { id } = RECORD_TABLES[type];
  const records = await selectRecords(reader, type, { where: gt(id, afterId), orderBy: [id], limit: PAGE_SIZE });
  return records.map((record) => createSyncRecord(type, record));
}

async function selectTombstonePage({ orm }: Reader, type: RecordType, afterId: string): Promise<SyncRecord[]> {
  const rows = await orm
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.type, type), gt(tombstones.id, afterId)))
    .orderBy(tombstones.id)
    .limit(PAGE_SIZE);
  return rows.map(createSyncTombstone);
}

/**
 * Yields every record (those in the Trash included) and every tombstone, owners first, in non-empty
 * pages of one type. Each page is a read of its own, so screens and the consumer can use the database in between.
 */
export async function* readSyncRecordPages(database: Pick<Database, 'read'>): AsyncGenerator<SyncRecord[]> {
  for (const type of RECORD_TYPES) {
    for (const selectPage of [selectRecordPage, selectTombstonePage]) {
      let page: SyncRecord[] = [];
      do {
        const afterId = page.at(-1)?.id ?? '';
        page = await database.read((reader) => selectPage(reader, type, afterId));
        if (page.length > 0) yield page;
      } while (page.length === PAGE_SIZE);
    }
  }
}
