import { screen } from '@testing-library/react-native';

import { insertProject } from '../factories';
import { fillField, fillFields, openProject, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { createTestDatabase } from '../testDatabase';

test('searching for the make of a donor lists the part that was saved with it', async () => {
  const database = await createTestDatabase();
  await insertProject(database);
  await renderApp(database);
  await openProject();
  await pressButton('Add part');
  await fillField('Name', 'Alternator');
  await pressButton('Donor vehicle: None');
  await pressButton('New donor');
  await fillFields({ Year: '1969', Make: 'Marlin', Model: 'Coupe' });
  await pressButton('Use this donor');
  await pressButton('Save');
  await pressButton('Back');

  await pressControl('tab', 'Search');
  await fillField('Search all builds', 'Marlin');

  expect(await screen.findByRole('button', { name: /Alternator/ })).toHaveTextContent(/1969 Marlin Coupe/);
});
