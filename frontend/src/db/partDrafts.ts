import { and, eq, isNull, or } from 'drizzle-orm';

import type { PartFormValues } from '../domain/forms/partForm';
import type { Part } from '../domain/records';
import { refersToLive } from './conditions';
import type { Reader, Transaction } from './database';
import { partDrafts } from './schema/localTables';

/** Identifies a part form. `partId` is null for a project's new part. */
export interface PartDraftTarget {
  projectId: string;
  partId: string | null;
}

export interface PartDraft extends PartDraftTarget {
  initialPart: Part | null;
  formValues: PartFormValues;
}

function getDraftKey({ projectId, partId }: PartDraftTarget): string {
  return partId ?? projectId;
}

export async function findPartDraft({ orm }: Reader, target: PartDraftTarget): Promise<PartDraft | null> {
  const [draft] = await orm
    .select()
    .from(partDrafts)
    .where(eq(partDrafts.key, getDraftKey(target)));
  return draft ?? null;
}

/** Lists the drafts whose form can still be opened. */
export function listResumablePartDrafts({ orm }: Reader): Promise<PartDraft[]> {
  return orm
    .select()
    .from(partDrafts)
    .where(
      and(
        refersToLive(partDrafts.projectId, 'project'),
        or(isNull(partDrafts.partId), refersToLive(partDrafts.partId, 'part')),
      ),
    );
}

export async function savePartDraft({ orm }: Transaction, draft: PartDraft): Promise<void> {
  await orm
    .insert(partDrafts)
    .values({ ...draft, key: getDraftKey(draft) })
    .onConflictDoUpdate({ target: partDrafts.key, set: draft });
}

export async function deletePartDraft({ orm }: Transaction, target: PartDraftTarget): Promise<void> {
  await orm.delete(partDrafts).where(eq(partDrafts.key, getDraftKey(target)));
}
