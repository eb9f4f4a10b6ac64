import { createFreeEntitlement, getActiveTier, type Entitlement } from '@fendertag/frontend/src/domain/entitlement';
import type { Plan } from '@fendertag/frontend/src/domain/plans';
import { BillingError, type Billing } from '@fendertag/frontend/src/services/billing';
import type { Clock } from '@fendertag/frontend/src/services/clock';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';

import { getStorageName, type InitialTier, type Scenario } from '../scenarios/scenario';
import { FAKE_PLANS, TRIAL_DAY_COUNT, YEARLY_PRODUCT_ID } from './fakePlans';

interface KeyValueStorage {
  getItem: (key: string) => string | null | Promise<string | null>;
  setItem: (key: string, value: string) => unknown;
}

function createEntitlement(productId: string, trialDayCount: number | null, purchaseDate: Date): Entitlement {
  const trialEndsAt = trialDayCount === null ? null : addHours(purchaseDate, 24 * trialDayCount).toISOString();
  return { tier: trialEndsAt ? 'trial' : 'pro', trialEndsAt, productId, verifiedAt: purchaseDate.toISOString() };
}

export function createInitialEntitlement(initialTier: InitialTier, now: Date): Entitlement {
  switch (initialTier) {
    case 'free':
      return createFreeEntitlement(now);
    case 'trial':
      return createEntitlement(YEARLY_PRODUCT_ID, TRIAL_DAY_COUNT, now);
    case 'lapsed':
      return createEntitlement(YEARLY_PRODUCT_ID, TRIAL_DAY_COUNT, subDays(now, TRIAL_DAY_COUNT + 1));
    case 'pro':
      return createEntitlement(YEARLY_PRODUCT_ID, null, now);
  }
}

/**
 * A store that charges nothing. An account's first purchase is a trial, which lapses; later ones are Pro.
 * A `billingFailureCode` fails `purchase` and `restore`; `offline` and `unavailable` fail every request.
 */
export class FakeBilling implements Billing {
  /** Each scenario has one account per initial tier. */
  private readonly accountKey: string;

  constructor(
    private readonly scenario: Scenario,
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
  ) {
    this.accountKey = `${getStorageName(scenario)}.billing.${scenario.initialTier}`;
  }

  async getPlans(): Promise<Plan[]> {
    const hasUsedTrial = (await this.readLastEntitlement()).tier !== 'free';
    return FAKE_PLANS.map((plan) => (hasUsedTrial ? { ...plan, trialDayCount: null } : plan));
  }

  async purchase(productId: string): Promise<Entitlement> {
    if (this.scenario.billingFailureCode) throw new BillingError(this.scenario.billingFailureCode);
    const plan = (await this.getPlans()).find((candidate) => candidate.productId === productId);
    if (!plan) throw new Error(`FakeBilling has no plan with productId ${productId}`);

    const entitlement = createEntitlement(productId, plan.trialDayCount, this.clock.getNow());
    await this.storage.setItem(this.accountKey, JSON.stringify(entitlement));
    return entitlement;
  }

  async restore(): Promise<Entitlement> {
    if (this.scenario.billingFailureCode) throw new BillingError(this.scenario.billingFailureCode);
    return this.currentEntitlement();
  }

  async currentEntitlement(): Promise<Entitlement> {
    const entitlement = await this.readLastEntitlement();
    const now = this.clock.getNow();
    return getActiveTier(entitlement, now) === 'free' ? createFreeEntitlement(now) : entitlement;
  }

  subscribe(): () => void {
    return () => {};
  }

  private async readLastEntitlement(): Promise<Entitlement> {
    const { billingFailureCode: code, initialTier } = this.scenario;
    if (code === 'offline' || code === 'unavailable') throw new BillingError(code);
    const json = await this.storage.getItem(this.accountKey);
    return json ? (JSON.parse(json) as Entitlement) : createInitialEntitlement(initialTier, this.clock.getNow());
  }
}
