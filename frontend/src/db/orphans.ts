import { and, eq, sql, type SQL } from 'drizzle-orm';

import { getFolderId, type PhotoTarget } from '../domain/photos';
import type { Part, RecordType } from '../domain/records';
import type { Transaction } from './database';
import { movePhotos } from './photos';
import { findLiveRecord, requireLiveRecord, selectRecords } from './readRecords';
import { saveRecord, saveRecords } from './saveRecords';
import { modifications, parts, photos, RECORD_TABLES } from './schema/recordTables';
import { tombstones } from './schema/syncTables';

// An orphan was saved on one device while another permanently deleted its project.

/** The orphans that the Trash lists. */
export const ORPHAN_TYPES = ['part', 'photo'] as const;
export type OrphanType = (typeof ORPHAN_TYPES)[number];

type ProjectRecordType = Exclude<RecordType, 'project'>;

export function isOrphan(type: ProjectRecordType): SQL {
  return sql`${RECORD_TABLES[type].projectId} IN (SELECT id FROM ${tombstones} WHERE type = 'project')`;
}

async function moveOrphans<Type extends ProjectRecordType>(
  transaction: Transaction,
  type: Type,
  where: SQL,
  changes: { projectId: string; deletedAt?: null },
): Promise<string[]> {
  const orphans = await selectRecords(transaction, type, { where: and(where, isOrphan(type)) });
  await saveRecords(
    transaction,
    type,
    orphans.map((orphan) => ({ ...orphan, ...changes })),
  );
  return orphans.map((orphan) => orphan.id);
}

/** Moves a part's orphaned donor or box along. Returns `id` if that record is then in the project. */
async function moveReference(transaction: Transaction, type: 'donor' | 'box', id: string | null, projectId: string) {
  if (id === null) return null;
  await moveOrphans(transaction, type, eq(RECORD_TABLES[type].id, id), { projectId });
  return (await findLiveRecord(transaction, type, id))?.projectId === projectId ? id : null;
}

async function restorePart(transaction: Transaction, part: Part, projectId: string): Promise<void> {
  await saveRecord(transaction, 'part', {
    ...part,
    projectId,
    deletedAt: null,
    categoryId: null,
    donorId: await moveReference(transaction, 'donor', part.donorId, projectId),
    boxId: await moveReference(transaction, 'box', part.boxId, projectId),
  });
  await moveOrphans(transaction, 'modification', eq(modifications.partId, part.id), { projectId });

  const target: PhotoTarget = { type: 'part', id: part.id };
  const photoIds = await moveOrphans(transaction, 'photo', eq(photos.folderId, getFolderId(target)), { projectId });
  if (photoIds.length > 0) await movePhotos(transaction, photoIds, target);
}

/** Restores an orphan into a live project. A part brings its history, photos, donor and box. */
export async function restoreOrphan(
  transaction: Transaction,
  type: OrphanType,
  id: string,
  projectId: string,
): Promise<void> {
  await requireLiveRecord(transaction, 'project', projectId);
  if (type === 'part') {
    const [part] = await selectRecords(transaction, type, { where: and(eq(parts.id, id), isOrphan(type)) });
    if (part) await restorePart(transaction, part, projectId);
  } else {
    const photoIds = await moveOrphans(transaction, type, eq(photos.id, id), { projectId, deletedAt: null });
    await movePhotos(transaction, photoIds, { type: 'project', id: projectId });
  }
}
