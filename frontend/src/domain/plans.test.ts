import { describePlanTerms, getPurchaseLabel } from './plans';

const MONTHLY_PLAN = { productId: 'pro.monthly', displayPrice: '$3.99', period: 'month', trialDayCount: null };

test('the purchase label of a plan without a trial states its price', () => {
  expect(getPurchaseLabel(MONTHLY_PLAN)).toBe('Get Pro for $3.99 a month');
});

test('the terms of a subscription state that it renews', () => {
  expect(describePlanTerms(MONTHLY_PLAN)).toBe('$3.99 a month, renewing until you cancel in your store account.');
});

test('the terms of a lifetime plan state that it is paid once', () => {
  expect(describePlanTerms({ ...MONTHLY_PLAN, displayPrice: '$79.99', period: 'lifetime' })).toBe(
    'You pay $79.99 once. There is no subscription.',
  );
});
