import { createFormatters } from './formatters';
import { describeActiveEntitlement, describeUsage } from './tierText';

const formatters = createFormatters('en-US', { hideMoney: false, weightUnit: 'lb', currency: 'USD' });
const NOW = new Date('2027-01-07T12:00');

test.each([
  [{ projectCount: 1, partCount: 18 }, '18 of 25 parts'],
  [{ projectCount: 3, partCount: 1200 }, '3 of 1 build · 1,200 of 25 parts'],
])('describeUsage of %j is "%s"', (usage, expectedText) => {
  expect(describeUsage(usage, formatters)).toBe(expectedText);
});

test.each([
  [{ tier: 'trial', trialEndsAt: '2027-01-21T12:00' }, 'Free trial, 14 days left'],
  [{ tier: 'trial', trialEndsAt: '2027-01-07T12:01' }, 'Free trial, 1 day left'],
  [{ tier: 'pro' }, 'Active'],
  [{ tier: 'pro', paidPeriod: { endsAt: '2027-02-01T12:00', willRenew: true } }, 'Renews Feb 1, 2027'],
  [{ tier: 'pro', paidPeriod: { endsAt: '2027-02-01T12:00', willRenew: false } }, 'Active until Feb 1, 2027'],
  [{ tier: 'pro', paidPeriod: { endsAt: '2027-01-01T12:00', willRenew: true } }, 'Active'],
])('describeActiveEntitlement of %j is "%s"', (entitlement, expectedText) => {
  expect(describeActiveEntitlement(entitlement, NOW, formatters)).toBe(expectedText);
});
