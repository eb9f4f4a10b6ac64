import { getActiveTier } from './entitlement';

const PERIOD_END = '2027-02-01T12:00:00.000Z';

function buildSubscription(willRenew) {
  return { tier: 'pro', trialEndsAt: null, productId: 'pro.monthly', paidPeriod: { endsAt: PERIOD_END, willRenew } };
}

test('a renewing subscription stays on Pro after its cached period ends', () => {
  expect(getActiveTier(buildSubscription(true), new Date('2027-06-01'))).toBe('pro');
});

test('a cancelled subscription stays on Pro until its period ends', () => {
  expect(getActiveTier(buildSubscription(false), new Date('2027-02-01T11:59:59.999Z'))).toBe('pro');
});

test('a cancelled subscription is free once its period ends', () => {
  expect(getActiveTier(buildSubscription(false), new Date(PERIOD_END))).toBe('free');
});
