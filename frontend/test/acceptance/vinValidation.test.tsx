import { screen } from '@testing-library/react-native';

import { listDonors } from '../../src/db/donors';
import { insertProject } from '../factories';
import { fillFields, openProject, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { createTestDatabase } from '../testDatabase';

test('a 16-character VIN blocks saving a 1995 donor', async () => {
  const database = await createTestDatabase();
  const project = await insertProject(database);
  await renderApp(database);
  await openProject();
  await pressButton('Donors');
  await pressButton('Add donor');

  await fillFields({ Year: '1995', Make: 'Jeep', Model: 'Cherokee', VIN: '1J4FJ68S5SL12345' });
  await pressButton('Save');

  expect(screen.getByText('A VIN from 1981 on has 17 characters. This one has 16.')).toBeOnTheScreen();
  expect(await database.read((reader) => listDonors(reader, project.id))).toEqual([]);
});
