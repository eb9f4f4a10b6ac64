import { screen } from '@testing-library/react-native';

import { openProject, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTierFixture } from '../../../test/tierFixtures';

async function renderOnTier(tier, partCount) {
  await renderApp((await createTierFixture({ tier, partCount })).database);
}

test('the banner shows the usage on the free tier', async () => {
  await renderOnTier('free', 18);

  expect(await screen.findByText('18 of 25 parts')).toBeVisible();
});

test('there is no banner during the trial', async () => {
  await renderOnTier('trial', 18);
  await screen.findByText('Red Rambler');

  expect(screen.queryByText('See Pro')).toBeNull();
});

test('Undo restores a deleted part over the limit', async () => {
  await renderOnTier('free', 26);
  await openProject();
  for (const name of [/^Part 10/, 'Part menu', 'Delete']) await pressButton(name);
  await screen.findByText('25 of 25 parts');

  await pressButton('Undo');

  expect(await screen.findByText('26 of 25 parts')).toBeVisible();
});
