import { screen } from '@testing-library/react-native';

import { insertDonor, insertPart, insertProject } from '../../../test/factories';
import { chooseDate, chooseOption, fillField, openProject, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';

beforeEach(async () => {
  const database = await createTestDatabase();
  const project = await insertProject(database);
  const donor = await insertDonor(database, project.id);
  await insertPart(database, project.id, { priceCents: 4500, weightGrams: 1001, donorId: donor.id });
  await renderApp(database);
  await openProject();
  await pressButton(/Alternator/);
});

async function logChange(description, date) {
  await pressButton('Log a change');
  await fillField('What changed', description);
  await chooseDate('Date', date);
  await pressButton('Save');
}

test('the status changes in two taps and appears in the history', async () => {
  await chooseOption('Status', 'At a shop');

  expect(await screen.findByText('On hand → At a shop')).toBeOnTheScreen();
});

test('an edit records only the field that changed', async () => {
  await pressButton('Edit');
  await fillField('Total price', '120');
  await pressButton('Save');

  expect((await screen.findAllByText(/→/)).map((line) => line.props.children)).toEqual(['Price $45.00 → $120.00']);
});

test('a logged change appears with its past date', async () => {
  await logChange('Rewound to 63 A', '2026-02-08');

  expect(await screen.findByRole('button', { name: /Rewound to 63 A/ })).toHaveTextContent(/Feb 8, 2026/);
});

test('a logged change can be edited', async () => {
  await logChange('Rewound', '2026-02-08');

  await pressButton(/Rewound/);
  await fillField('What changed', 'Rebuilt');
  await pressButton('Save');

  expect(await screen.findByText('Rebuilt')).toBeOnTheScreen();
});

test('Duplicate opens a new part with the same values', async () => {
  await pressButton('Part menu');
  await pressButton('Duplicate');

  expect(await screen.findByLabelText('Total price')).toHaveDisplayValue('45.00');
  expect(screen.getByRole('heading', { name: 'New part' })).toBeOnTheScreen();
});

test('Undo brings a deleted part back to the list', async () => {
  await pressButton('Part menu');
  await pressButton('Delete');
  await screen.findByRole('radio', { name: 'All 0' });

  await pressButton('Undo');

  expect(await screen.findByText('Alternator')).toBeOnTheScreen();
});

test('"Add part" on the donor starts with that donor', async () => {
  await pressButton(/Donor vehicle/);
  await pressButton('Add part');

  expect(await screen.findByRole('button', { name: 'Donor vehicle: 1969 Marlin Coupe' })).toBeOnTheScreen();
});
