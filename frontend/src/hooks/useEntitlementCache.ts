import { cachedEntitlement } from '../db/entitlement';
import type { Entitlement } from '../domain/entitlement';
import { publishEntitlement } from '../store/entitlementStore';
import { useDatabase } from './useDatabase';
import { useServices } from './useServices';

/** Returns a function that commits the store's answer and then publishes it. */
export function useEntitlementCache(): (entitlement: Entitlement) => Promise<void> {
  const database = useDatabase();
  const { clock } = useServices();
  return async (entitlement) => {
    await database.write((transaction) => cachedEntitlement.write(transaction, entitlement));
    publishEntitlement(entitlement, clock.getNow());
  };
}
