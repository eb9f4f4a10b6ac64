import { count } from 'drizzle-orm';

import { getActiveTier } from '../domain/entitlement';
import type { TypedRecord } from '../domain/records';
import { findExceededLimit, TierLimitError, type TierUsage } from '../domain/tierLimits';
import { isLive, isLiveInAnyProject } from './conditions';
import type { Reader, Transaction } from './database';
import { cachedEntitlement } from './entitlement';
import { parts, projects } from './schema/recordTables';

export async function getTierUsage({ orm }: Reader): Promise<TierUsage> {
  const [projectRow] = await orm.select({ count: count() }).from(projects).where(isLive('project'));
  const [partRow] = await orm.select({ count: count() }).from(parts).where(isLiveInAnyProject(parts));
  return { projectCount: projectRow?.count ?? 0, partCount: partRow?.count ?? 0 };
}

/** Records that the app creates as a side effect of an edit, which stays allowed over the limit. */
function isAutomaticRecord({ type, record }: TypedRecord): boolean {
  return (
    (type === 'modification' && record.kind === 'automatic') || (type === 'photoFolder' && record.kind !== 'custom')
  );
}

/**
 * Throws `TierLimitError` when the free tier is exceeded with `addedRecords` (created or restored)
 * stored. One rule thus blocks both the record that crosses a limit and new records after Pro lapses.
 */
export async function enforceTierLimits(transaction: Transaction, addedRecords: TypedRecord[]): Promise<void> {
  if (transaction.skipTierLimits || addedRecords.every(isAutomaticRecord)) return;
  if (getActiveTier(await cachedEntitlement.read(transaction), transaction.now) !== 'free') return;

  const usage = await getTierUsage(transaction);
  const exceededLimit = findExceededLimit(usage);
  if (exceededLimit) throw new TierLimitError(exceededLimit, usage);
}
