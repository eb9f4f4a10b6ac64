import { screen } from '@testing-library/react-native';

import { insertPart, insertProject } from '../../../test/factories';
import { fillFields, openProject, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  const project = await insertProject(database);
  await insertPart(database, project.id, { weightGrams: 2500 });
  await renderApp(database);
});

async function chooseFromProjectMenu(label) {
  await openProject();
  await pressButton('Project menu');
  await pressButton(label);
}

test('opening a project makes it the active build', async () => {
  await openProject();

  await restartApp(database);

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('a number that is not a VIN can move to the chassis field', async () => {
  await pressButton('New build');
  await fillFields({ Name: 'Skyline', Year: '1999', VIN: 'BNR34-123456' });
  await pressButton('Save');

  await pressButton('Keep it as the chassis or hull number');

  expect(screen.getByLabelText('Chassis or hull number')).toHaveDisplayValue('BNR34-123456');
  expect(screen.getByLabelText('VIN')).toHaveDisplayValue('');
});

test('changing the type offers its missing default categories', async () => {
  await chooseFromProjectMenu('Edit');

  await pressControl('radio', 'Boat');

  expect(await screen.findByText('Hull, Rigging, Trailer. Yours all stay.')).toBeOnTheScreen();
});

test('a deleted project returns from the Trash with its parts', async () => {
  await chooseFromProjectMenu('Delete');
  await pressButton('Delete build');
  await screen.findByText('Create your first build');

  await pressControl('tab', 'Settings');
  await pressButton(/Trash/);
  await pressButton(/Red Rambler/);
  await pressButton('Restore');
  await pressButton('Back');
  await pressControl('tab', 'Builds');

  expect(await screen.findByText('1 part')).toBeOnTheScreen();
});

test('the weight unit in Settings changes the total weight', async () => {
  await pressControl('tab', 'Settings');
  await pressControl('radio', 'kg');
  await pressControl('tab', 'Builds');

  await openProject();

  expect(await screen.findByText('2.5 kg')).toBeOnTheScreen();
});
