import { joinDetails } from '../domain/text';
import { describeActiveEntitlement, describeUsage } from '../domain/tierText';
import { useEntitlementStore } from '../store/entitlementStore';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';
import { useTierUsage } from './useTierUsage';

/** Returns one line about the tier in force, such as "Free trial, 9 days left". */
export function useTierDescription(): string {
  const { clock } = useServices();
  const formatters = useFormatters();
  const { entitlement, tier } = useEntitlementStore();
  const usage = useTierUsage();
  return entitlement && tier !== 'free'
    ? describeActiveEntitlement(entitlement, clock.getNow(), formatters)
    : joinDetails('Free plan', usage && describeUsage(usage, formatters));
}
