import { fireEvent, screen } from '@testing-library/react-native';

import { createBillingStub } from '../../../test/fakes/createBillingStub';
import { fillField, flushUpdates, openProject, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { buildEntitlement, createTierFixture, writeSettings } from '../../../test/tierFixtures';
import { cachedEntitlement } from '../../db/entitlement';
import { getTierUsage } from '../../db/tierLimits';
import { BillingError } from '../../services/billing';

const PURCHASE_LABEL = 'Start 14-day free trial';

async function renderFreeApp({ partCount = 0, settings = {} } = {}) {
  const { database } = await createTierFixture({ tier: 'free', partCount });
  await writeSettings(database, settings);
  const billing = createBillingStub();
  billing.purchase.mockResolvedValue(buildEntitlement(database, 'trial'));
  await renderApp(database, { billing });
  return { database, billing };
}

test('store prices and trial terms are shown while money is hidden', async () => {
  await renderFreeApp({ settings: { hideMoney: true } });

  await pressButton(/See Pro/);

  expect(await screen.findByText('$3.99 a month')).toBeVisible();
  expect(screen.getByText(/^Free for 14 days, then \$29.99 a year/)).toBeVisible();
});

test('a double tap buys the selected plan once', async () => {
  const { billing } = await renderFreeApp();
  await pressButton(/See Pro/);
  await pressControl('radio', /Monthly/);

  fireEvent.press(screen.getByLabelText(PURCHASE_LABEL));
  fireEvent.press(screen.getByLabelText(PURCHASE_LABEL));
  await flushUpdates();

  expect(billing.purchase.mock.calls).toEqual([['pro.monthly']]);
});

test('after a purchase, the blocked form saves what was typed', async () => {
  const { database } = await renderFreeApp();
  await pressButton('New build');
  await fillField('Name', 'Shop truck');
  await pressButton('Save');
  await screen.findByText('A second build needs Pro');

  await pressButton(PURCHASE_LABEL);
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Shop truck' })).toBeVisible();
  expect(await database.read(getTierUsage)).toMatchObject({ projectCount: 2 });
});

test('a sheet is hidden behind the Pro screen and returns with its text', async () => {
  await renderFreeApp({ partCount: 26 });
  await openProject();
  for (const name of ['Project menu', 'Categories', 'Add category']) await pressButton(name);
  await fillField('Category name', 'Upholstery');
  await pressButton('Add');
  await screen.findByText('You’re over the free limit');
  expect(screen.queryByLabelText('Category name')).toBeNull();

  await pressButton('Close');

  expect(await screen.findByLabelText('Category name')).toHaveDisplayValue('Upholstery');
});

test.each([
  ['cancelled', /You weren’t charged/],
  ['pending', /waiting for approval/],
  ['refused', /The store declined/],
  ['timeout', /took too long to answer/],
])('a purchase that fails with code %s shows its message and keeps the free tier', async (code, expectedMessage) => {
  const { database, billing } = await renderFreeApp();
  billing.purchase.mockRejectedValue(new BillingError(code));
  await pressButton(/See Pro/);

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(await database.read(cachedEntitlement.read)).toMatchObject({ tier: 'free' });
});

test('a purchase that cannot be cached reports the storage failure', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { database } = await renderFreeApp();
  await pressButton(/See Pro/);
  database.connection.failingPattern = /insert/i;

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByText(/out of storage/)).toBeVisible();
});

test('a purchase that completes after the screen was closed leaves the current screen open', async () => {
  const { database, billing } = await renderFreeApp();
  let resolvePurchase;
  billing.purchase.mockReturnValue(new Promise((resolve) => (resolvePurchase = resolve)));
  for (const name of [/See Pro/, PURCHASE_LABEL, 'Close', 'New build']) await pressButton(name);

  resolvePurchase(buildEntitlement(database, 'pro'));
  await flushUpdates();

  expect(screen.getByLabelText('Name')).toBeVisible();
});

test('Try again loads the plans after the store was unreachable', async () => {
  const { billing } = await renderFreeApp();
  billing.getPlans.mockRejectedValueOnce(new BillingError('offline'));
  await pressButton(/See Pro/);

  await pressButton('Try again');

  expect(await screen.findByLabelText(PURCHASE_LABEL)).toBeVisible();
});

test('a build without a store says so and offers no purchase', async () => {
  const { billing } = await renderFreeApp();
  billing.getPlans.mockRejectedValue(new BillingError('unavailable'));

  await pressButton(/See Pro/);

  expect(await screen.findByText(/Purchases aren’t available/)).toBeVisible();
  expect(screen.queryByLabelText(PURCHASE_LABEL)).toBeNull();
});
