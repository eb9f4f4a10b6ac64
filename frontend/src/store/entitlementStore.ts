import { create } from 'zustand';

import { getActiveTier, type Entitlement, type Tier } from '../domain/entitlement';

interface EntitlementState {
  entitlement: Entitlement | null;
  /** The tier in force, which is `free` once `entitlement` has expired. */
  tier: Tier;
}

/** The committed entitlement. */
export const useEntitlementStore = create<EntitlementState>(() => ({ entitlement: null, tier: 'free' }));

export function publishEntitlement(entitlement: Entitlement | null, now: Date): void {
  useEntitlementStore.setState({ entitlement, tier: getActiveTier(entitlement, now) });
}

/** True on Pro and during the trial. */
export function useIsPro(): boolean {
  return useEntitlementStore(({ tier }) => tier !== 'free');
}
