import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { changeAppState } from '../../../test/appState';
import { flushUpdates, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { buildEntitlement, createTierFixture } from '../../../test/tierFixtures';

async function openSettings(tier) {
  const { database } = await createTierFixture({ tier, partCount: 18 });
  const { billing } = await renderApp(database);
  await pressControl('tab', 'Settings');
  return { database, billing };
}

test('the days left of a trial are updated on return to the foreground', async () => {
  const { database } = await openSettings('trial');

  await changeAppState('background');
  database.clock.advanceBy(5 * millisecondsInDay);
  await changeAppState('active');

  expect(await screen.findByText('Free trial, 9 days left')).toBeVisible();
});

test('the trial ends while the app stays open', async () => {
  const { database } = await createTierFixture({ tier: 'trial', partCount: 18 });
  database.clock.advanceBy(14 * millisecondsInDay - 50);
  await renderApp(database);

  database.clock.advanceBy(50);

  expect(await screen.findByText('18 of 25 parts')).toBeVisible();
});

test('a restored purchase is still active after an offline restart', async () => {
  const { database, billing } = await openSettings('free');
  billing.restore.mockResolvedValue(buildEntitlement(database, 'pro'));

  await pressButton('Restore purchases');
  await restartApp(database);
  await pressControl('tab', 'Settings');

  expect(await screen.findByText('Active')).toBeVisible();
});

test('restoring on an account without a purchase says so', async () => {
  const { database, billing } = await openSettings('free');
  billing.restore.mockResolvedValue(buildEntitlement(database, 'free'));

  await pressButton('Restore purchases');

  expect(await screen.findByText('The store found no active purchase on this account.')).toBeVisible();
});

test('a refund that the store reports ends Pro', async () => {
  const { database, billing } = await openSettings('pro');
  billing.currentEntitlement.mockResolvedValue(buildEntitlement(database, 'free'));

  billing.emitUpdate();

  expect(await screen.findByText('Free plan · 18 of 25 parts')).toBeVisible();
});

test('a slow store answer from before a restore does not end Pro', async () => {
  const { database, billing } = await openSettings('free');
  let resolveQuery;
  billing.currentEntitlement.mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
  billing.restore.mockResolvedValue(buildEntitlement(database, 'pro'));
  billing.emitUpdate();
  await pressButton('Restore purchases');

  resolveQuery(buildEntitlement(database, 'free'));
  await flushUpdates();

  expect(screen.getByText('Active')).toBeVisible();
});
