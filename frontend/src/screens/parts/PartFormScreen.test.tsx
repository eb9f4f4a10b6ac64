import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { insertDonor, insertPart, insertProject } from '../../../test/factories';
import {
  chooseDate,
  chooseOption,
  fillField,
  fillFields,
  flushUpdates,
  openProject,
  pressButton,
} from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';
import { listResumablePartDrafts } from '../../db/partDrafts';
import { selectRecords } from '../../db/readRecords';

let database, donor;

beforeEach(async () => {
  database = await createTestDatabase();
  const project = await insertProject(database);
  donor = await insertDonor(database, project.id);
  await insertPart(database, project.id, { name: 'Flywheel', supplier: 'Hilltop Auto' });
  await renderApp(database);
  await openProject();
  await pressButton('Add part');
  await fillField('Name', 'Starter');
});

async function readStarters() {
  return (await database.read((reader) => selectRecords(reader, 'part', {}))).filter((part) => part.name === 'Starter');
}

const waitForDraftCount = (count) =>
  waitFor(async () => expect(await database.read(listResumablePartDrafts)).toHaveLength(count));

test('a double tap on Save creates one part', async () => {
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await readStarters()).toHaveLength(1);
});

test('each invalid field shows its message and nothing is saved', async () => {
  await fillFields({ 'Total price': '-5', Supplier: 'x'.repeat(201) });

  await pressButton('Save');

  expect(screen.getByText('A price can’t be less than 0.')).toBeOnTheScreen();
  expect(screen.getByText('Keep this to 200 characters. It has 201.')).toBeOnTheScreen();
  expect(await readStarters()).toEqual([]);
});

test('choosing an install date sets the status to Installed', async () => {
  await chooseDate('Install date', '2026-03-23');

  expect(screen.getByRole('button', { name: 'Status: Installed' })).toBeOnTheScreen();
});

test('a quantity above 1 shows the price of each', async () => {
  await fillFields({ Quantity: '4', 'Total price': '10' });

  expect(screen.getByText('$2.50 each')).toBeOnTheScreen();
});

test('"Save and add another" keeps category, status, donor and supplier only', async () => {
  await chooseOption('Category', 'Brakes');
  await chooseOption('Status', 'Ordered');
  await chooseOption('Donor vehicle', '1969 Marlin Coupe');
  await fillFields({ Supplier: 'Speed Barn', 'Total price': '85' });

  await pressButton('Save and add another');

  expect(
    screen.getAllByRole('button', { name: /^(Category: Brakes|Status: Ordered|Donor vehicle: 1969 Marlin Coupe)$/ }),
  ).toHaveLength(3);
  expect(['Name', 'Supplier', 'Total price'].map((label) => screen.getByLabelText(label).props.value)).toEqual([
    '',
    'Speed Barn',
    '',
  ]);
});

test('an earlier supplier is suggested from the typed text', async () => {
  fireEvent(screen.getByLabelText('Supplier'), 'focus');
  await fillField('Supplier', 'hill');

  await pressButton('Hilltop Auto');

  expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('Hilltop Auto');
});

test('entering a donor that exists offers the existing one', async () => {
  await pressButton('Donor vehicle: None');
  await pressButton('New donor');
  await fillFields({ Year: '1969', Make: 'marlin', Model: 'COUPE' });
  await pressButton('Use this donor');

  await pressButton('Use the existing donor');
  await pressButton('Save');

  expect(await readStarters()).toMatchObject([{ donorId: donor.id }]);
});

test('a full disk shows a message and keeps the typed text', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  database.connection.failingPattern = /INTO "parts"/;

  await pressButton('Save');

  expect(screen.getByText('Your phone is out of storage. Free some space and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Starter');
});

test('closing an edited form asks first', async () => {
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Starter');
});

test('a half-typed part survives the app being killed', async () => {
  await waitForDraftCount(1);

  await restartApp(database);
  await pressButton('Continue editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Starter');
});

test('discarding a resumed form deletes its draft', async () => {
  await waitForDraftCount(1);
  await restartApp(database);
  await pressButton('Continue editing');

  await pressButton('Close');
  await pressButton('Discard');

  expect(await database.read(listResumablePartDrafts)).toEqual([]);
});

test('saving deletes the draft', async () => {
  await waitForDraftCount(1);

  await pressButton('Save');

  expect(await database.read(listResumablePartDrafts)).toEqual([]);
});
