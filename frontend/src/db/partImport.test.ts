import { getCategoryId, insertBox, insertDonor, insertPart, insertProject } from '../../test/factories';
import { createCancellingProgress } from '../../test/silentProgress';
import { insertImport, planCsv } from '../../test/spreadsheets';
import { readAllSyncRecords } from '../../test/syncRecords';
import { createTestDatabase } from '../../test/testDatabase';
import { TierLimitError } from '../domain/tierLimits';
import { isLive } from './conditions';
import { undoLastImport } from './partImport';
import { selectRecords } from './readRecords';

const CSV = 'Name,Category,Box,Donor\nTie rod,Steering,Box 7,1969 Marlin Coupe\nIdler,STEERING,box 7,1969 marlin coupe';

let database;
let projectId;

beforeEach(async () => {
  database = await createTestDatabase({ tier: 'free' });
  projectId = (await insertProject(database)).id;
});

function importCsv(csv, context) {
  return insertImport(database, projectId, planCsv(csv).parts, context);
}

function listLive(type) {
  return database.read((reader) => selectRecords(reader, type, { where: isLive(type) }));
}

test('importParts creates a missing category, box and donor once', async () => {
  await importCsv(CSV);

  const [[box], [donor]] = [await listLive('box'), await listLive('donor')];
  const references = {
    categoryId: await getCategoryId(database, projectId, 'Steering'),
    boxId: box.id,
    donorId: donor.id,
  };
  expect(await listLive('part')).toMatchObject([references, references]);
});

test('importParts reuses an existing category, box and donor', async () => {
  const box = await insertBox(database, projectId);
  const donor = await insertDonor(database, projectId, { vin: 'A9M597X123456' });

  await importCsv('Name,Category,Box,Donor\nRod,engine,BOX 1,1969 Marlin Coupe');

  expect(await listLive('part')).toMatchObject([
    { categoryId: await getCategoryId(database, projectId, 'Engine'), boxId: box.id, donorId: donor.id },
  ]);
});

test('donors with one name and two VINs stay apart', async () => {
  await importCsv('Name,Donor,Donor VIN\nRod,1969 Marlin Coupe,A1\nPin,1969 Marlin Coupe,B2');

  expect(await listLive('donor')).toHaveLength(2);
});

test('an import up to the free limit succeeds', async () => {
  await importCsv(`Name${'\nRod'.repeat(25)}`);

  expect(await listLive('part')).toHaveLength(25);
});

test('an import over the free limit writes nothing', async () => {
  const recordsBefore = await readAllSyncRecords(database);

  await expect(importCsv(`Name,Box${'\nRod,Box 7'.repeat(26)}`)).rejects.toThrow(TierLimitError);

  expect(await readAllSyncRecords(database)).toEqual(recordsBefore);
});

test('a cancelled import writes nothing', async () => {
  const recordsBefore = await readAllSyncRecords(database);

  await expect(importCsv(CSV, createCancellingProgress('Adding parts'))).rejects.toThrow('aborted');

  expect(await readAllSyncRecords(database)).toEqual(recordsBefore);
});

test('undoLastImport removes what the import created', async () => {
  await importCsv(CSV);

  await database.write((transaction) => undoLastImport(transaction, projectId));

  expect([await listLive('part'), await listLive('box'), await listLive('donor')]).toEqual([[], [], []]);
  expect(await listLive('category')).toHaveLength(8);
});

test('undoLastImport keeps a new box that another part has been put in', async () => {
  await importCsv(CSV);
  const [box] = await listLive('box');
  await insertPart(database, projectId, { boxId: box.id });

  await database.write((transaction) => undoLastImport(transaction, projectId));

  expect(await listLive('box')).toEqual([box]);
});
