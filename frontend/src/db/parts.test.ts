import { insertDonor, insertPart, insertProject } from '../../test/factories';
import { createTestDatabase } from '../../test/testDatabase';
import { createFormatters } from '../domain/formatters';
import { createPartInput } from '../domain/forms/partForm';
import { describeModification } from '../domain/historyText';
import { listPartHistory, logModification } from './modifications';
import { updatePartFromForm } from './partForm';
import { updateParts } from './parts';
import { updateRecord } from './saveRecords';
import { deletePermanently } from './trash';

let database, project;

beforeEach(async () => {
  database = await createTestDatabase();
  project = await insertProject(database);
});

async function readHistoryTitles(part, hideMoney = false) {
  const formatters = createFormatters('en-US', { hideMoney, weightUnit: 'lb', currency: 'USD' });
  const entries = await database.read((reader) => listPartHistory(reader, part.id, 10));
  return entries.map((entry) => describeModification(entry, formatters).title);
}

function editPart(part, changes) {
  return database.write((transaction) => updateParts(transaction, [part.id], changes));
}

test.each([
  [{ status: 'installed' }, 'On hand → Installed'],
  [{ priceCents: 12000 }, 'Price $45.00 → $120.00'],
  [{ priceCents: null }, 'Price removed (was $45.00)'],
  [{ currency: 'EUR' }, 'Price $45.00 → €45.00'],
  [{ weightGrams: 5216 }, 'Weight set to 11.5 lb'],
  [{ installDate: '2026-03-23' }, 'Install date set to Mar 23, 2026'],
  [{ notes: 'Rusty. Cleaned up.' }, 'Notes edited'],
])('the edit %j writes the history entry "%s"', async (changes, expectedTitle) => {
  const part = await insertPart(database, project.id, { priceCents: 4500, notes: 'Rusty.' });

  await editPart(part, changes);

  expect(await readHistoryTitles(part)).toEqual([expectedTitle, 'Added']);
});

test('an edit that changes nothing writes no history entry', async () => {
  const part = await insertPart(database, project.id);

  await editPart(part, { name: part.name });

  expect(await readHistoryTitles(part)).toEqual(['Added']);
});

test('history masks prices when money is hidden', async () => {
  const part = await insertPart(database, project.id, { priceCents: 4500 });
  await editPart(part, { priceCents: 12000 });

  expect(await readHistoryTitles(part, true)).toEqual(['Price ••• → •••', 'Added']);
});

test.each([
  ['renamed', (transaction, id) => updateRecord(transaction, 'donor', id, { make: 'Hornet' })],
  ['permanently deleted', (transaction, id) => deletePermanently(transaction, 'donor', [id])],
])('history keeps the name of a donor that is %s', async (_label, changeDonor) => {
  const donor = await insertDonor(database, project.id);
  const part = await insertPart(database, project.id, { donorId: donor.id });

  await database.write((transaction) => changeDonor(transaction, donor.id));

  expect(await readHistoryTitles(part)).toEqual(['Added, from 1969 Marlin Coupe']);
});

test('a logged change with a past date sorts by that date', async () => {
  const part = await insertPart(database, project.id);

  await database.write((transaction) =>
    logModification(transaction, part.id, { description: 'Rewound', date: '2020-05-01' }),
  );

  expect(await readHistoryTitles(part)).toEqual(['Added', 'Rewound']);
});

test('saving a form keeps a field that changed while the form was open', async () => {
  const part = await insertPart(database, project.id);
  await editPart(part, { supplier: 'Hilltop Auto' });

  const savedPart = await database.write((transaction) =>
    updatePartFromForm(transaction, part, { ...createPartInput(part), name: 'Generator' }),
  );

  expect(savedPart).toMatchObject({ name: 'Generator', supplier: 'Hilltop Auto' });
});
