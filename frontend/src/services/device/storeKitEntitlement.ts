import { millisecondsInDay } from 'date-fns/constants';

import type { StoreKitTransaction } from '../../../modules/store-kit';
import { createFreeEntitlement, type Entitlement } from '../../domain/entitlement';
import { BillingError } from '../billing';

/** How long after the end of a period a missing renewal is attributed to the device being offline. */
const RENEWAL_TIMEOUT_MS = 30 * millisecondsInDay;

/** A billing grace period extends access past the expiry, and a one-time purchase never ends. */
function getAccessEndMs({ expiresAtMs = Infinity, renewal }: StoreKitTransaction): number {
  return Math.max(expiresAtMs, renewal?.gracePeriodEndsAtMs ?? 0);
}

/** An unknown subscription status counts as renewing, so that a failed query never ends Pro. */
function isExpectedToRenew({ renewal }: StoreKitTransaction): boolean {
  return !renewal || (renewal.willAutoRenew && !renewal.isInBillingRetry);
}

function createActiveEntitlement(transaction: StoreKitTransaction, now: Date): Entitlement {
  const { productId, expiresAtMs, isIntroductoryOffer } = transaction;
  const entitlement: Entitlement = { tier: 'pro', trialEndsAt: null, productId, verifiedAt: now.toISOString() };
  if (expiresAtMs === undefined) return entitlement;
  if (isIntroductoryOffer && now.getTime() < expiresAtMs) {
    return { ...entitlement, tier: 'trial', trialEndsAt: new Date(expiresAtMs).toISOString() };
  }
  const endsAt = new Date(getAccessEndMs(transaction)).toISOString();
  return { ...entitlement, paidPeriod: { endsAt, willRenew: isExpectedToRenew(transaction) } };
}

/**
 * Maps the newest transaction of each product to the entitlement at `now`.
 * Throws a `BillingError` when they prove neither Pro nor its absence, which leaves the cached tier in force.
 */
export function resolveEntitlement(transactions: StoreKitTransaction[], now: Date): Entitlement {
  const validTransactions = transactions.filter(
    ({ isVerified, isRevoked, isUpgraded }) => isVerified && !isRevoked && !isUpgraded,
  );
  const accessEndMs = Math.max(...validTransactions.map(getAccessEndMs));
  const transaction = validTransactions.find((candidate) => getAccessEndMs(candidate) === accessEndMs);

  if (transaction && now.getTime() < accessEndMs) return createActiveEntitlement(transaction, now);
  if (transactions.some(({ isVerified }) => !isVerified)) throw new BillingError('refused');
  if (transaction && isExpectedToRenew(transaction) && now.getTime() < accessEndMs + RENEWAL_TIMEOUT_MS) {
    throw new BillingError('offline');
  }
  return createFreeEntitlement(now);
}
