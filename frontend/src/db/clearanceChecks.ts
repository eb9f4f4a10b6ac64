import { and, count, desc, eq } from 'drizzle-orm';

import { suggestClearanceResult, type ClearanceResult } from '../domain/clearance';
import { pickChangedFields } from '../domain/forms/changedFields';
import type { ClearanceInput } from '../domain/forms/clearanceForm';
import type { ClearanceCheck } from '../domain/records';
import { isLiveInProject } from './conditions';
import type { Reader, Transaction } from './database';
import { selectLinkedPartNames } from './linkedParts';
import { selectOwnerPhotoId } from './photoCovers';
import { attachPhotos } from './photos';
import { getRecordColumns, requireLiveRecord } from './readRecords';
import { createRecord, updateRecord } from './saveRecords';
import { clearanceChecks } from './schema/recordTables';

interface ClearanceSummary extends ClearanceCheck {
  partNames: string[];
  photoId: string | null;
}

export interface ClearanceList {
  /** Counts every check of the project, whatever the filter. */
  countByResult: Record<ClearanceResult, number>;
  checks: ClearanceSummary[];
}

export const CLEARANCE_ORDER = [desc(clearanceChecks.measuredAt), desc(clearanceChecks.createdAt), clearanceChecks.id];

export async function getClearanceList(
  { orm }: Reader,
  projectId: string,
  resultFilter: ClearanceResult | null,
  limit: number,
): Promise<ClearanceList> {
  const isInProject = isLiveInProject(clearanceChecks, projectId);
  const counts = await orm
    .select({ result: clearanceChecks.result, checkCount: count() })
    .from(clearanceChecks)
    .where(isInProject)
    .groupBy(clearanceChecks.result);
  const countByResult = { fail: 0, warning: 0, pass: 0 };
  for (const { result, checkCount } of counts) countByResult[result] = checkCount;

  const checks = await orm
    .select({
      ...getRecordColumns(clearanceChecks),
      partNames: selectLinkedPartNames(clearanceChecks.partIds),
      photoId: selectOwnerPhotoId('clearanceCheck', clearanceChecks.id),
    })
    .from(clearanceChecks)
    .where(and(isInProject, resultFilter ? eq(clearanceChecks.result, resultFilter) : undefined))
    .orderBy(...CLEARANCE_ORDER)
    .limit(limit);
  return { countByResult, checks };
}

export async function createClearanceCheck(
  transaction: Transaction,
  projectId: string,
  { photos, ...fields }: ClearanceInput,
): Promise<void> {
  const check = await createRecord(transaction, 'clearanceCheck', { ...fields, projectId });
  await attachPhotos(transaction, { type: 'clearanceCheck', id: check.id }, photos);
}

/** Saves the fields that differ from `initialCheck`, the record that the form opened with. */
export async function updateClearanceCheck(
  transaction: Transaction,
  initialCheck: ClearanceCheck,
  { photos, ...fields }: ClearanceInput,
): Promise<void> {
  const storedCheck = await requireLiveRecord(transaction, 'clearanceCheck', initialCheck.id);
  const check = { ...storedCheck, ...pickChangedFields(initialCheck, fields) };
  // A length may have synced while the form was open, which makes the form's suggestion outdated.
  const result = check.isResultOverridden ? check.result : suggestClearanceResult(check);
  await updateRecord(transaction, 'clearanceCheck', check.id, { ...check, result });
  await attachPhotos(transaction, { type: 'clearanceCheck', id: check.id }, photos);
}
