import { screen } from '@testing-library/react-native';

import { insertProject } from '../../../test/factories';
import { createFakeDocument } from '../../../test/fakes/FakeDocumentPicker';
import { fillField, openProject, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';
import { updateSettings } from '../../db/settings';
import { getTierUsage } from '../../db/tierLimits';

async function openImportScreen() {
  await pressButton('Project menu');
  await pressButton('Import parts');
}

async function chooseCsv(content, { tier = 'pro', hideMoney = false } = {}) {
  const database = await createTestDatabase({ tier });
  await insertProject(database);
  await database.write((transaction) => updateSettings(transaction, { hideMoney }));
  const { documentPicker, fileStore } = await renderApp(database);
  documentPicker.nextDocument = createFakeDocument(fileStore, 'parts.csv', content);
  await openProject();
  await openImportScreen();
  await pressButton('Choose file');
  return database;
}

async function correctPrice(text) {
  await pressControl('radio', 'To check 1');
  await pressButton(/^Row 2 · Tie rod/);
  await fillField('Total price in USD', text);
  await pressButton('Use this price');
}

test('an ambiguous price blocks the import until the question is answered', async () => {
  await chooseCsv('Name,Qty,Price\nNut,2,1\nBolt,5,5');
  expect(await screen.findByRole('button', { name: 'Answer 1 question first' })).toBeDisabled();

  await pressControl('radio', 'One item');
  await pressButton('Import 2 parts');

  expect(await screen.findByLabelText(/Parts: 2, Total cost: \$27\.00/)).toBeOnTheScreen();
});

test('changing a column’s field updates the total', async () => {
  await chooseCsv('Name,Total,Budget\nNut,1,8');

  await pressButton('Budget column: Left out');
  await pressControl('radio', 'Total price');

  expect(await screen.findByText('$8.00')).toBeOnTheScreen();
});

test('a corrected price is imported', async () => {
  await chooseCsv('Name,Price\nTie rod,$30-80');

  await correctPrice('55');
  await pressButton('Import 1 part');

  expect(await screen.findByLabelText(/Parts: 1, Total cost: \$55\.00/)).toBeOnTheScreen();
});

test('leaving after a correction asks first', async () => {
  await chooseCsv('Name,Price\nTie rod,$30-80');
  await correctPrice('55');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('Undo removes the imported parts', async () => {
  await chooseCsv('Name\nNut');
  await pressButton('Import 1 part');

  await pressButton('Undo');

  expect(await screen.findByLabelText(/Parts: 0,/)).toBeOnTheScreen();
});

test('the last import can be undone later from the import screen', async () => {
  const database = await chooseCsv('Name\nNut');
  await pressButton('Import 1 part');
  await openImportScreen();

  await pressButton('Undo last import');
  await pressButton('Undo import');

  expect((await database.read(getTierUsage)).partCount).toBe(0);
});

test('Skip duplicates leaves out the parts that the build already has', async () => {
  await chooseCsv('Name\nNut');
  await pressButton('Import 1 part');
  await openImportScreen();
  await pressButton('Choose file');

  await pressControl('switch', 'Skip duplicates');

  expect(screen.getByRole('button', { name: 'Import 0 parts' })).toBeDisabled();
});

test('an import over the free limit opens the Pro screen', async () => {
  await chooseCsv(`Name${'\nNut'.repeat(26)}`, { tier: 'free' });

  await pressButton('Import 26 parts');

  expect(await screen.findByRole('heading', { name: 'Fendertag Pro' })).toBeOnTheScreen();
});

test('a failed write shows a message and keeps the preview', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const database = await chooseCsv('Name\nNut');
  database.connection.failingPattern = /INTO "modifications"/;

  await pressButton('Import 1 part');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 part' })).toBeEnabled();
  expect((await database.read(getTierUsage)).partCount).toBe(0);
});

test('a file that is not UTF-8 gets instructions', async () => {
  await chooseCsv(Buffer.from('Name\nÉtrier', 'latin1'));

  expect(await screen.findByText(/isn’t UTF-8 text/)).toBeOnTheScreen();
});

test('with money hidden the preview shows no amount from the file', async () => {
  await chooseCsv('Name,Price\nNut,120.00', { hideMoney: true });

  expect(await screen.findByRole('button', { name: 'Price column: Price' })).toBeOnTheScreen();
  expect(screen.queryByText(/120/)).toBeNull();
});
