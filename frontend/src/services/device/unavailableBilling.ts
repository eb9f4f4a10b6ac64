import { createFreeEntitlement } from '../../domain/entitlement';
import { BillingError, type Billing } from '../billing';

const rejectRequest = () => Promise.reject(new BillingError('unavailable'));

/** Billing for a build that has no store. It sells nothing and grants nothing. */
export const unavailableBilling: Billing = {
  getPlans: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
  currentEntitlement: async () => createFreeEntitlement(new Date()),
  subscribe: () => () => {},
};
