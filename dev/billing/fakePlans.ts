import type { Plan } from '@fendertag/frontend/src/domain/plans';

export const TRIAL_DAY_COUNT = 14;
export const YEARLY_PRODUCT_ID = 'pro.yearly';

export const FAKE_PLANS: Plan[] = [
  { productId: YEARLY_PRODUCT_ID, displayPrice: '$29.99', period: 'year', trialDayCount: TRIAL_DAY_COUNT },
  { productId: 'pro.monthly', displayPrice: '$3.99', period: 'month', trialDayCount: TRIAL_DAY_COUNT },
];
