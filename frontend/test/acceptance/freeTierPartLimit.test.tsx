import { screen } from '@testing-library/react-native';

import { getTierUsage } from '../../src/db/tierLimits';
import { fillField, openProject, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { createTierFixture } from '../tierFixtures';

test('adding a 26th part on the free tier opens the Pro screen and leaves 25 parts', async () => {
  const { database } = await createTierFixture({ tier: 'free', partCount: 25 });
  await renderApp(database);
  await openProject();

  await pressButton('Add part');
  await fillField('Name', 'Fuel pump');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'The free plan holds 25 parts' })).toBeVisible();
  expect(await database.read(getTierUsage)).toEqual({ projectCount: 1, partCount: 25 });
});
