import { FakeClock } from '@fendertag/frontend/test/fakes/FakeClock';
import { millisecondsInDay } from 'date-fns/constants';

import { parseScenario } from '../scenarios/scenario';
import { FakeBilling } from './FakeBilling';

function createBilling({ billingOption = null, storedItems = new Map() } = {}) {
  const clock = new FakeClock();
  const storage = {
    getItem: (key) => storedItems.get(key) ?? null,
    setItem: (key, value) => storedItems.set(key, value),
  };
  const options = { scenario: 'empty', tier: null, billing: billingOption };
  const scenario = parseScenario((optionName) => options[optionName]);
  return { billing: new FakeBilling(scenario, storage, clock), clock, storedItems };
}

test('the first purchase grants a trial of 14 days', async () => {
  const { billing } = createBilling();

  expect(await billing.purchase('pro.yearly')).toMatchObject({
    tier: 'trial',
    trialEndsAt: new Date('2027-01-21T12:00').toISOString(),
  });
});

test('a purchase after the trial has lapsed grants Pro', async () => {
  const { billing, clock } = createBilling();
  await billing.purchase('pro.yearly');
  clock.advanceBy(14 * millisecondsInDay);

  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'free' });
  expect(await billing.purchase('pro.yearly')).toMatchObject({ tier: 'pro' });
});

test('a new instance on the same storage restores the purchase', async () => {
  const { billing, storedItems } = createBilling();
  await billing.purchase('pro.monthly');

  expect(await createBilling({ storedItems }).billing.restore()).toMatchObject({ productId: 'pro.monthly' });
});

test.each(['refused', 'timeout'])('a purchase that fails with code %s grants nothing', async (code) => {
  const { billing } = createBilling({ billingOption: code });

  await expect(billing.purchase('pro.yearly')).rejects.toMatchObject({ code });
  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'free' });
});
