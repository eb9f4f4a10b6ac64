export type Tier = 'free' | 'trial' | 'pro';

/** What the app store last confirmed. Timestamps are ISO 8601 strings. */
export interface Entitlement {
  tier: Tier;
  trialEndsAt: string | null;
  productId: string | null;
  verifiedAt: string;
  /** The current period of a subscription on tier `pro`. A one-time purchase has none. */
  paidPeriod?: { endsAt: string; willRenew: boolean };
}

export function createFreeEntitlement(now: Date): Entitlement {
  return { tier: 'free', trialEndsAt: null, productId: null, verifiedAt: now.toISOString() };
}

/**
 * Returns the time at which `entitlement` lapses with no further answer from the store, or null if it does not.
 * A subscription that will renew stays active past its period, because the renewal cannot be confirmed offline.
 */
export function getExpiryDate({ tier, trialEndsAt, verifiedAt, paidPeriod }: Entitlement): Date | null {
  if (tier === 'trial') return new Date(trialEndsAt ?? verifiedAt);
  return paidPeriod && !paidPeriod.willRenew ? new Date(paidPeriod.endsAt) : null;
}

/** Returns the tier in force at `now`. `entitlement` is null until the store has answered once. */
export function getActiveTier(entitlement: Entitlement | null, now: Date): Tier {
  if (!entitlement) return 'free';
  const expiryDate = getExpiryDate(entitlement);
  return expiryDate && now >= expiryDate ? 'free' : entitlement.tier;
}
