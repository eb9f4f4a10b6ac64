import { screen } from '@testing-library/react-native';

import { insertPart } from '../../../test/factories';
import { fillField, openProject, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTierFixture } from '../../../test/tierFixtures';
import { requireLiveRecord } from '../../db/readRecords';

async function openProjectWithMoneyHidden() {
  const { database, projectId } = await createTierFixture({ tier: 'free' });
  const part = await insertPart(database, projectId, { name: 'Alternator', priceCents: 12000 });
  await renderApp(database);
  await pressControl('tab', 'Settings');
  await pressControl('switch', 'Hide money');
  await pressControl('tab', 'Builds');
  await openProject();
  return { database, part };
}

test.each([
  ['the parts list', []],
  ['the statistics', [/^Statistics/]],
  ['the part detail', [/^Alternator/]],
])('%s shows ••• in place of the price', async (_screenName, buttonNames) => {
  await openProjectWithMoneyHidden();

  for (const name of buttonNames) await pressButton(name);

  expect((await screen.findAllByText('•••'))[0]).toBeVisible();
  expect([...screen.queryAllByText(/120/), ...screen.queryAllByLabelText(/120/)]).toEqual([]);
});

test('saving a part leaves its hidden price unchanged', async () => {
  const { database, part } = await openProjectWithMoneyHidden();
  await pressButton(/^Alternator/);
  await pressButton('Edit');

  await fillField('Name', 'Generator');
  await pressButton('Save');

  expect(await database.read((reader) => requireLiveRecord(reader, 'part', part.id))).toMatchObject({
    name: 'Generator',
    priceCents: 12000,
  });
});

test('sorting by price is not offered', async () => {
  await openProjectWithMoneyHidden();

  await pressButton('Filter and sort');

  expect(await screen.findByText('Name')).toBeVisible();
  expect(screen.queryByText(/price/i)).toBeNull();
});
