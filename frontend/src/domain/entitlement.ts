export type Tier = 'free' | 'trial' | 'pro';

/** What the app store last confirmed. Timestamps are ISO 8601 strings. */
export interface Entitlement {
  tier: Tier;
  trialEndsAt: string | null;
  productId: string | null;
  verifiedAt: string;
}

/** Returns the tier in force at `now`. `entitlement` is null until the store has answered once. */
export function getActiveTier(entitlement: Entitlement | null, now: Date): Tier {
  if (!entitlement) return 'free';
  if (entitlement.tier !== 'trial') return entitlement.tier;
  return entitlement.trialEndsAt !== null && now < new Date(entitlement.trialEndsAt) ? 'trial' : 'free';
}
