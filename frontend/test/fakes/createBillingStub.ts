import type { Plan } from '../../src/domain/plans';
import { BillingError } from '../../src/services/billing';

const PLANS: Plan[] = [
  { productId: 'pro.yearly', displayPrice: '$29.99', period: 'year', trialDayCount: 14 },
  { productId: 'pro.monthly', displayPrice: '$3.99', period: 'month', trialDayCount: 14 },
];

/** Lists two plans. Its other requests fail as offline until a test sets a reply, so the cached tier applies. */
export function createBillingStub() {
  const listeners = new Set<() => void>();
  const rejectRequest = () => Promise.reject(new BillingError('offline'));
  return {
    getPlans: jest.fn().mockResolvedValue(PLANS),
    purchase: jest.fn().mockImplementation(rejectRequest),
    restore: jest.fn().mockImplementation(rejectRequest),
    currentEntitlement: jest.fn().mockImplementation(rejectRequest),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitUpdate: () => listeners.forEach((listener) => listener()),
  };
}
