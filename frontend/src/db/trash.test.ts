import { insertDonor, insertPart, insertProject } from '../../test/factories';
import { createTestDatabase } from '../../test/testDatabase';
import { findPartDetail } from './partDetail';
import { findLiveRecord } from './readRecords';
import { tombstones } from './schema/syncTables';
import { deletePermanently, emptyTrash, listTrash, moveToTrash, restoreFromTrash } from './trash';

let database, project, donor, part;

beforeEach(async () => {
  database = await createTestDatabase();
  project = await insertProject(database);
  donor = await insertDonor(database, project.id);
  part = await insertPart(database, project.id, { donorId: donor.id });
});

const runOnRecord = (operation, type, record) =>
  database.write((transaction) => operation(transaction, type, [record.id]));
const readPartDetail = () => database.read((reader) => findPartDetail(reader, part.id));

async function readTombstoneTypes() {
  const rows = await database.read(({ orm }) => orm.selectDistinct({ type: tombstones.type }).from(tombstones));
  return rows.map((row) => row.type).sort();
}

test('a part outlives its donor and reads it as null', async () => {
  await runOnRecord(moveToTrash, 'donor', donor);

  expect(await readPartDetail()).toMatchObject({ part: { id: part.id }, donor: null });
});

test('restoring a donor restores its link to the part', async () => {
  await runOnRecord(moveToTrash, 'donor', donor);

  await runOnRecord(restoreFromTrash, 'donor', donor);

  expect((await readPartDetail()).donor.id).toBe(donor.id);
});

test('deleting a project hides its parts', async () => {
  await runOnRecord(moveToTrash, 'project', project);

  expect(await readPartDetail()).toBeNull();
});

test('the Trash omits a deleted part while its project is deleted', async () => {
  await runOnRecord(moveToTrash, 'part', part);
  await runOnRecord(moveToTrash, 'project', project);

  expect(await database.read((reader) => listTrash(reader, 10))).toMatchObject([{ type: 'project' }]);
});

test('permanently deleting a project leaves tombstones for everything it owns', async () => {
  await runOnRecord(deletePermanently, 'project', project);

  expect(await readTombstoneTypes()).toEqual(['category', 'donor', 'modification', 'part', 'project']);
});

test('permanently deleting a donor does not rewrite its parts', async () => {
  await runOnRecord(deletePermanently, 'donor', donor);

  expect(await database.read((reader) => findLiveRecord(reader, 'part', part.id))).toEqual(part);
});

test('emptyTrash deletes only what is in the Trash, with what that owns', async () => {
  await runOnRecord(moveToTrash, 'part', part);

  await database.write(emptyTrash);

  expect(await readTombstoneTypes()).toEqual(['modification', 'part']);
});
