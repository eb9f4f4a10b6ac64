import { getCategoryId, insertPart, insertProject } from '../../test/factories';
import { createTestDatabase } from '../../test/testDatabase';
import {
  createCategories,
  deleteCategory,
  listCategories,
  moveCategory,
  renameCategory,
  restoreCategory,
} from './categories';
import { findPartDetail } from './partDetail';
import { updateProject } from './projects';

const AUTOMOBILE_NAMES = [
  'Engine',
  'Drivetrain',
  'Suspension',
  'Brakes',
  'Electrical',
  'Body',
  'Interior',
  'Wheels/Tires',
];
const POWERSPORT_NAMES = ['Engine', 'Frame', 'Suspension', 'Controls', 'Electrical', 'Wheels'];

let database, boat, hullId;

beforeEach(async () => {
  database = await createTestDatabase();
  boat = await insertProject(database, { type: 'boat' });
  hullId = await getCategoryId(database, boat.id, 'Hull');
});

async function readNames(project) {
  return (await database.read((reader) => listCategories(reader, project.id))).map((category) => category.name);
}

test.each([
  ['car', AUTOMOBILE_NAMES],
  ['truck', AUTOMOBILE_NAMES],
  ['atv', POWERSPORT_NAMES],
  ['dirtbike', POWERSPORT_NAMES],
  ['motorcycle', POWERSPORT_NAMES],
])('a new %s project gets its default categories', async (type, expectedNames) => {
  expect(await readNames(await insertProject(database, { type }))).toEqual(expectedNames);
});

test('changing the type appends the missing defaults and removes nothing', async () => {
  await database.write((transaction) =>
    updateProject(transaction, boat.id, { type: 'atv' }, { addDefaultCategories: true }),
  );

  expect(await readNames(boat)).toEqual([
    'Hull',
    'Engine',
    'Electrical',
    'Rigging',
    'Trailer',
    'Frame',
    'Suspension',
    'Controls',
    'Wheels',
  ]);
});

test('createCategories refuses a name that differs only in case', async () => {
  await expect(database.write((transaction) => createCategories(transaction, boat.id, ['HULL']))).rejects.toThrow(
    'not unique',
  );
});

test('renameCategory refuses the name of another category', async () => {
  await expect(database.write((transaction) => renameCategory(transaction, hullId, 'engine'))).rejects.toThrow(
    'not unique',
  );
});

test('moveCategory swaps a category with the next one', async () => {
  await database.write((transaction) => moveCategory(transaction, hullId, 1));

  expect(await readNames(boat)).toEqual(['Engine', 'Hull', 'Electrical', 'Rigging', 'Trailer']);
});

test('deleteCategory moves its parts to the target category', async () => {
  const part = await insertPart(database, boat.id, { categoryId: hullId });
  const riggingId = await getCategoryId(database, boat.id, 'Rigging');

  await database.write((transaction) => deleteCategory(transaction, hullId, riggingId));

  expect((await database.read((reader) => findPartDetail(reader, part.id))).category.name).toBe('Rigging');
});

test('restoreCategory refuses a category whose name has been reused', async () => {
  await database.write((transaction) => deleteCategory(transaction, hullId, null));
  await database.write((transaction) => createCategories(transaction, boat.id, ['Hull']));

  await expect(database.write((transaction) => restoreCategory(transaction, hullId))).rejects.toThrow('not unique');
});
