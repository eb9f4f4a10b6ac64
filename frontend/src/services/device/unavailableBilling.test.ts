import { unavailableBilling } from './unavailableBilling';

test.each(['getPlans', 'purchase', 'restore'])('%s rejects with code unavailable', async (methodName) => {
  await expect(unavailableBilling[methodName]('pro.yearly')).rejects.toMatchObject({ code: 'unavailable' });
});

test('currentEntitlement is the free tier', async () => {
  expect(await unavailableBilling.currentEntitlement()).toMatchObject({ tier: 'free', productId: null });
});
