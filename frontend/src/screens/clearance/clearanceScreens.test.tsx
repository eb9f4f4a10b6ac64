import { screen } from '@testing-library/react-native';

import { insertPart, insertProject } from '../../../test/factories';
import { fillField, openProject, pressButton, pressControl } from '../../../test/interactions';
import { insertClearanceCheck } from '../../../test/planningFactories';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';

let database;
let projectId;

beforeEach(async () => {
  database = await createTestDatabase();
  projectId = (await insertProject(database)).id;
});

async function openClearanceTab() {
  const services = await renderApp(database);
  await openProject();
  await pressControl('tab', 'Clearance');
  return services;
}

async function openCheck(overrides) {
  await insertClearanceCheck(database, projectId, overrides);
  const services = await openClearanceTab();
  await pressButton(/Pulley to fan shroud/);
  return services;
}

test('a filter chip counts its result and lists only those checks', async () => {
  await insertClearanceCheck(database, projectId);
  await insertClearanceCheck(database, projectId, { pointA: 'Header', result: 'fail' });
  await openClearanceTab();

  await pressControl('radio', 'Fail 1');

  expect(screen.getByTestId('clearance-row')).toHaveTextContent(/Header to fan shroud/);
});

test('switching the unit of a saved check converts both lengths', async () => {
  await openCheck({ valueMm: 11, minMm: 10 });

  await pressButton('Measured unit: in');

  expect(screen.getByLabelText('Measured')).toHaveDisplayValue('11');
  expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('10');
});

test('a photo added in the form is shown when the check is reopened', async () => {
  const { photoSource } = await openCheck();
  photoSource.queuePhoto('gap.jpg');

  await pressButton('Library');
  await screen.findByRole('button', { name: 'Remove new photo 1' });
  await pressButton('Save');
  await pressButton(/Pulley to fan shroud/);

  expect(await screen.findByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
});

test('an override is marked after the check is saved and reopened', async () => {
  await openCheck();

  await pressControl('radio', 'Pass');
  await pressButton('Save');
  await pressButton(/Pulley to fan shroud/);

  expect(await screen.findByRole('radio', { name: 'Pass' })).toBeChecked();
  expect(screen.getByText('Overridden')).toBeOnTheScreen();
});

test('resetting an override saves the suggested result', async () => {
  await openCheck({ result: 'pass', isResultOverridden: true });

  await pressButton('Reset to the suggested result');
  await pressButton('Save');

  expect(screen.getByTestId('clearance-row')).toHaveTextContent(/Warning/);
  expect(screen.queryByText(/Overridden/)).toBeNull();
});

test('a failed save shows a message and keeps the typed value', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openCheck();
  await fillField('Measured', '1 1/4');
  database.connection.failingPattern = /INTO "clearanceChecks"/;

  await pressButton('Save');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Measured')).toHaveDisplayValue('1 1/4');
  consoleError.mockRestore();
});

test('a tagged part lists the check under "Used in"', async () => {
  await insertPart(database, projectId);
  await openCheck();

  await pressButton('Choose parts');
  await pressControl('checkbox', /Alternator/);
  await pressButton('Done');
  await pressButton('Save');
  await pressControl('tab', 'Parts');
  await pressButton(/Alternator/);

  expect(await screen.findByRole('heading', { name: 'Used in' })).toBeOnTheScreen();
  expect(screen.getByText('Pulley to fan shroud')).toBeOnTheScreen();
});
