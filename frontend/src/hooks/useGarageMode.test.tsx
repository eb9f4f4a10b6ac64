import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { changeAppState } from '../../test/appState';
import { openProject, pressButton, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { createTierFixture, writeSettings } from '../../test/tierFixtures';
import { readSettings } from '../db/settings';

async function renderOnTier(tier, settings = {}) {
  const { database } = await createTierFixture({ tier });
  await writeSettings(database, settings);
  return { database, ...(await renderApp(database)) };
}

test('keep-awake is held only in the foreground', async () => {
  const { keepAwake } = await renderOnTier('pro', { garageMode: true });

  await changeAppState('background');
  expect(keepAwake.isActive).toBe(false);

  await changeAppState('active');
  expect(keepAwake.isActive).toBe(true);
});

test('the project menu turns garage mode off', async () => {
  const { keepAwake } = await renderOnTier('pro', { garageMode: true });
  await openProject();

  await pressButton('Project menu');
  await pressControl('switch', 'Garage mode');

  expect(screen.getByLabelText('Project menu')).toHaveStyle({ minHeight: 48 });
  expect(keepAwake.isActive).toBe(false);
});

test('garage mode turns off when the trial ends offline', async () => {
  const { database, keepAwake, locale } = await renderOnTier('trial', { garageMode: true });

  await changeAppState('background');
  database.clock.advanceBy(14 * millisecondsInDay);
  await changeAppState('active');

  expect(keepAwake.isActive).toBe(false);
  expect(await database.read((reader) => readSettings(reader, locale))).toMatchObject({ garageMode: false });
});

test('on the free tier the switch opens the Pro screen', async () => {
  await renderOnTier('free');
  await pressControl('tab', 'Settings');

  await pressControl('switch', 'Garage mode, needs Pro');

  expect(await screen.findByText('Garage mode needs Pro')).toBeVisible();
});
