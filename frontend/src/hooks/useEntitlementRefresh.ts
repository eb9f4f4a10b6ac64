import { useEffect, useEffectEvent } from 'react';

import { getExpiryDate } from '../domain/entitlement';
import { BillingError } from '../services/billing';
import { publishEntitlement, useEntitlementStore } from '../store/entitlementStore';
import { useSetting } from '../store/settingsStore';
import { useEntitlementCache } from './useEntitlementCache';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';
import { useUpdateSettings } from './useSettings';

/** `setTimeout` fires at once when its delay exceeds this. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const getPublishedEntitlement = () => useEntitlementStore.getState().entitlement;

/** Re-evaluates the tier at start, on return to the foreground, on a store update, and when it is due to expire. */
export function useEntitlementRefresh(): void {
  const { billing, clock } = useServices();
  const cacheEntitlement = useEntitlementCache();
  const updateSettings = useUpdateSettings();
  const garageMode = useSetting('garageMode');
  const isForeground = useIsForeground();
  const publishedState = useEntitlementStore();

  async function queryStore(): Promise<void> {
    const previousEntitlement = getPublishedEntitlement();
    const entitlement = await billing.currentEntitlement();
    // A purchase that finished during the query can be newer than its answer.
    return getPublishedEntitlement() === previousEntitlement ? cacheEntitlement(entitlement) : queryStore();
  }

  const refreshEntitlement = useEffectEvent(async () => {
    publishEntitlement(getPublishedEntitlement(), clock.getNow());
    try {
      await queryStore();
    } catch (error) {
      // The cached entitlement stays in force.
      if (!(error instanceof BillingError)) console.error('Entitlement refresh failed', error);
    }
    if (garageMode && useEntitlementStore.getState().tier === 'free') await updateSettings({ garageMode: false });
  });

  useEffect(() => billing.subscribe(() => void refreshEntitlement()), [billing]);

  useEffect(() => {
    if (isForeground) void refreshEntitlement();
  }, [isForeground]);

  // Each refresh publishes a new state, so a timer that fires before the expiry is set again.
  useEffect(() => {
    const expiryDate = publishedState.entitlement && getExpiryDate(publishedState.entitlement);
    const delayMs = expiryDate ? expiryDate.getTime() - clock.getNow().getTime() : 0;
    if (!isForeground || delayMs <= 0) return undefined;
    const timer = setTimeout(() => void refreshEntitlement(), Math.min(delayMs, MAX_TIMEOUT_MS));
    return () => clearTimeout(timer);
  }, [clock, publishedState, isForeground]);
}
