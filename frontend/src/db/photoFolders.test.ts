import { getCategoryId, insertDonor, insertPart, insertProject } from '../../test/factories';
import { insertPhoto } from '../../test/photoFactories';
import { createTestDatabase } from '../../test/testDatabase';
import { formatFolderName } from '../domain/photoFolders';
import { listFolders } from './photoFolders';
import { createRecord, updateRecord } from './saveRecords';
import { moveToTrash } from './trash';

let database, projectId;

beforeEach(async () => {
  database = await createTestDatabase();
  projectId = (await insertProject(database)).id;
});

function readFolders(query = {}) {
  return database.read((reader) => listFolders(reader, { projectId, ...query }));
}

async function readFolderNames(query = {}) {
  return (await readFolders(query)).map(formatFolderName);
}

async function insertPhotographedPart(fields = {}) {
  const { id } = await insertPart(database, projectId, fields);
  return { partId: id, photoId: await insertPhoto(database, { type: 'part', id }) };
}

function insertRecord(type, fields) {
  return database.write((transaction) => createRecord(transaction, type, { projectId, ...fields }));
}

test('a part without photos has no folder', async () => {
  await insertPart(database, projectId);

  expect(await readFolders()).toEqual([]);
});

test('the photos of a part share one folder, with the earliest as its cover', async () => {
  const { partId } = await insertPhotographedPart();
  await insertPhoto(database, { type: 'part', id: partId }, { id: 'earliest', takenAt: '2020-01-01T00:00:00.000Z' });

  expect(await readFolders()).toMatchObject([{ id: `auto_part_${partId}`, photoCount: 2, coverPhotoId: 'earliest' }]);
});

test('a folder follows the name of its part', async () => {
  const { partId } = await insertPhotographedPart();

  await database.write((transaction) => updateRecord(transaction, 'part', partId, { name: 'Generator' }));

  expect(await readFolderNames()).toEqual(['Generator']);
});

test('an automatic folder is not listed once its last photo is deleted', async () => {
  const { photoId } = await insertPhotographedPart();

  await database.write((transaction) => moveToTrash(transaction, 'photo', [photoId]));

  expect(await readFolders()).toEqual([]);
});

test('the folder of a deleted part is not listed, although its donor is live', async () => {
  const { partId } = await insertPhotographedPart({ donorId: (await insertDonor(database, projectId)).id });

  await database.write((transaction) => moveToTrash(transaction, 'part', [partId]));

  expect(await readFolders()).toEqual([]);
});

test('groups are ordered custom, categories, no category, donors, clearance checks', async () => {
  const check = await insertRecord('clearanceCheck', {
    pointA: 'Pulley',
    pointB: 'shroud',
    valueMm: 11,
    minMm: 10,
    result: 'warning',
    isResultOverridden: false,
    partIds: [],
    measuredAt: '2026-03-15',
    notes: '',
  });
  await insertPhoto(database, { type: 'clearanceCheck', id: check.id });
  await insertPhoto(database, { type: 'donor', id: (await insertDonor(database, projectId)).id });
  await insertPhotographedPart({ name: 'Bracket' });
  await insertPhotographedPart({ name: 'Caliper', categoryId: await getCategoryId(database, projectId, 'Brakes') });
  await insertPhotographedPart({ name: 'Piston', categoryId: await getCategoryId(database, projectId, 'Engine') });
  await insertRecord('photoFolder', { kind: 'custom', refId: null, name: 'Receipts' });

  expect((await readFolders()).map(({ groupName, name }) => `${groupName}: ${name}`)).toEqual([
    'Your folders: Receipts',
    'Engine: Piston',
    'Brakes: Caliper',
    'No category: Bracket',
    'Donors: 1969 Marlin Coupe',
    'Clearance checks: Pulley to shroud',
  ]);
});

test('limitPerGroup lists the first folders in natural order and counts them all', async () => {
  for (const name of ['Shim 10', 'Shim 2', 'Shim 1']) await insertPhotographedPart({ name });

  expect(await readFolders({ limitPerGroup: 2 })).toMatchObject([
    { name: 'Shim 1', groupFolderCount: 3 },
    { name: 'Shim 2', groupFolderCount: 3 },
  ]);
});

test.each([
  ['etrier', ['Étrier']],
  ['marlin', ['1969 Marlin Coupe']],
  ['%', []],
])('searching folders for %p finds %p', async (searchQuery, expectedNames) => {
  const donor = await insertDonor(database, projectId);
  await insertPhoto(database, { type: 'donor', id: donor.id });
  await insertPhotographedPart({ name: 'Étrier', donorId: donor.id });

  expect(await readFolderNames({ searchQuery })).toEqual(expectedNames);
});

test('parts with one name are distinguished by their donors', async () => {
  await insertPhotographedPart({ donorId: (await insertDonor(database, projectId)).id });
  await insertPhotographedPart({ donorId: (await insertDonor(database, projectId, { make: 'Hornet' })).id });

  expect((await readFolderNames()).sort()).toEqual([
    'Alternator · 1969 Hornet Coupe',
    'Alternator · 1969 Marlin Coupe',
  ]);
});

test('parts with one name and no donor are distinguished by their part numbers', async () => {
  await insertPhotographedPart({ partNumber: 'A-1' });
  await insertPhotographedPart({ partNumber: 'B-2' });

  expect((await readFolderNames()).sort()).toEqual(['Alternator · A-1', 'Alternator · B-2']);
});

test('identical parts are numbered', async () => {
  await insertPhotographedPart();
  await insertPhotographedPart();

  expect(await readFolderNames()).toEqual(['Alternator · No. 1', 'Alternator · No. 2']);
});

test('a folder keeps its qualifier when the other folder of its name is not listed', async () => {
  await insertPhotographedPart();
  await insertPhotographedPart();

  expect(await readFolderNames({ limitPerGroup: 1 })).toEqual(['Alternator · No. 1']);
});
