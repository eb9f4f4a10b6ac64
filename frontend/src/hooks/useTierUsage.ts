import { getTierUsage } from '../db/tierLimits';
import type { TierUsage } from '../domain/tierLimits';
import { useIsPro } from '../store/entitlementStore';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns how much of the free tier is used. It is null while loading, and on Pro, where nothing is counted. */
export function useTierUsage(): TierUsage | null {
  const isPro = useIsPro();
  return useDatabaseQuery(['tierUsage', isPro], async (reader) => (isPro ? null : getTierUsage(reader))).data ?? null;
}
