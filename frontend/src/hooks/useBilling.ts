import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getActiveTier, type Entitlement, type Tier } from '../domain/entitlement';
import type { Plan } from '../domain/plans';
import { BillingError } from '../services/billing';
import { showMessage } from '../store/messageStore';
import type { QueryState } from './useDatabaseQuery';
import { useEntitlementCache } from './useEntitlementCache';
import { useErrorReporter } from './useErrorReporter';
import { useExclusiveRunner } from './useExclusiveRunner';
import { useServices } from './useServices';

const RESULT_MESSAGES: Record<Tier, string> = {
  free: 'The store found no active purchase on this account.',
  trial: 'Your free trial of Pro is active.',
  pro: 'Pro is active. Thank you.',
};

/** Loads the store's plans. A store that gives none is an expected result, so its error is the query's data. */
export function usePlans(): QueryState<Plan[] | BillingError> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans().catch((error) => (error instanceof BillingError ? error : Promise.reject(error))),
  });
}

/** Buys or restores Pro, one request at a time, and reports the outcome. `onProActive` follows a success. */
export function useBillingActions(onProActive?: () => void) {
  const { billing, clock, haptics } = useServices();
  const cacheEntitlement = useEntitlementCache();
  const reportError = useErrorReporter();
  const runExclusively = useExclusiveRunner();
  const [pendingAction, setPendingAction] = useState<'purchase' | 'restore' | null>(null);

  async function runAction(action: typeof pendingAction, requestEntitlement: () => Promise<Entitlement>) {
    setPendingAction(action);
    try {
      const entitlement = await requestEntitlement();
      await cacheEntitlement(entitlement);
      const tier = getActiveTier(entitlement, clock.getNow());
      showMessage(RESULT_MESSAGES[tier]);
      if (tier === 'free') return;
      haptics.signalSuccess();
      onProActive?.();
    } catch (error) {
      reportError(error, 'That didn’t finish. If you were charged, use Restore purchases.');
    } finally {
      setPendingAction(null);
    }
  }

  return {
    pendingAction,
    purchasePlan: (plan: Plan) => runExclusively(() => runAction('purchase', () => billing.purchase(plan.productId))),
    restorePurchases: () => runExclusively(() => runAction('restore', () => billing.restore())),
  };
}
