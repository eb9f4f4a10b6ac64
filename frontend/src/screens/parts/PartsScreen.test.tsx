import { fireEvent, screen } from '@testing-library/react-native';

import { getCategoryId, insertPart, insertProject } from '../../../test/factories';
import { fillField, openProject, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';

beforeEach(async () => {
  const database = await createTestDatabase();
  const project = await insertProject(database);
  const categoryId = await getCategoryId(database, project.id, 'Engine');
  await insertPart(database, project.id, { categoryId, priceCents: 12000, weightGrams: 5216 });
  await insertPart(database, project.id, {
    categoryId,
    name: 'Flywheel',
    priceCents: 5000,
    currency: 'EUR',
    status: 'needed',
  });
  await renderApp(database);
  await openProject();
});

test('the totals show one cost per currency', async () => {
  expect(
    await screen.findByLabelText('Statistics. Parts: 2, Total cost: $120.00 + €50.00, Total weight: 11.5 lb'),
  ).toBeOnTheScreen();
});

test('search narrows the rows and their subtotal', async () => {
  await fillField('Search parts', 'fly');

  expect(await screen.findByLabelText('Engine, 1 part · €50.00')).toBeOnTheScreen();
  expect(screen.queryByText('Alternator')).toBeNull();
});

test('the filter button counts the active filters', async () => {
  await pressButton('Filter and sort');
  await pressControl('checkbox', 'Needed');
  await pressButton('Show 1 part');

  expect(screen.getByRole('button', { name: 'Filter and sort, 1 active' })).toBeOnTheScreen();
});

test('pressing a category header collapses it', async () => {
  await pressButton(/^Engine, 2 parts/);

  expect(screen.queryAllByTestId('part-row')).toEqual([]);
});

test('a bulk status change writes a history entry on each part', async () => {
  fireEvent(await screen.findByText('Alternator'), 'longPress');
  await pressButton('Select all');
  await pressButton('Status');
  await pressControl('radio', 'Installed');

  await pressButton('Project menu');
  await pressButton('Build history');

  expect(await screen.findAllByText(/→ Installed/)).toHaveLength(2);
});

test('Undo after deleting a category moves its parts back', async () => {
  await pressButton('Project menu');
  await pressButton('Categories');
  await pressButton('Menu for Engine');
  await pressButton('Delete');
  await pressControl('radio', 'Body');

  await pressButton('Undo');
  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: 'Engine 2' })).toBeOnTheScreen();
});
