import { screen } from '@testing-library/react-native';

import { requireLiveRecord } from '../../src/db/readRecords';
import { insertPart } from '../factories';
import { fillField, openProject, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { createTierFixture } from '../tierFixtures';

async function openProjectWithMoneyHidden() {
  const { database, projectId } = await createTierFixture({ tier: 'free' });
  const part = await insertPart(database, projectId, { name: 'Alternator', priceCents: 12000 });
  const { printer } = await renderApp(database);
  await pressControl('tab', 'Settings');
  await pressControl('switch', 'Hide money');
  await pressControl('tab', 'Builds');
  await openProject();
  return { database, part, printer };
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

test('the report shows ••• in place of the price', async () => {
  const { printer } = await openProjectWithMoneyHidden();

  for (const name of ['Project menu', 'Export', 'Preview report']) await pressButton(name);
  await screen.findByTestId('pdf-viewer');

  expect(printer.renderedDocuments[0].html).toContain('•••');
  expect(printer.renderedDocuments[0].html).not.toContain('120.00');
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
