import { insertDonor, insertPart, insertProject } from '../../test/factories';
import { buildSyncPart, buildSyncTombstone, readAllSyncRecords } from '../../test/syncRecords';
import { createTestDatabase } from '../../test/testDatabase';
import { mergeRecords } from './mergeRecords';
import { restoreOrphan } from './orphans';
import { attachPhotos } from './photos';
import { findLiveRecord } from './readRecords';
import { emptyTrash, listTrash } from './trash';

const PHOTO = { id: 'photo-1', takenAt: '2027-01-07T12:00:00.000Z', width: 4, height: 3 };

let database, targetProject, donor, part;

const merge = (records) => database.write((transaction) => mergeRecords(transaction, records, 'server'));
const restore = (type, id) => database.write((transaction) => restoreOrphan(transaction, type, id, targetProject.id));
const findRecord = (type, id) => database.read((reader) => findLiveRecord(reader, type, id));
const listTrashIds = async () =>
  (await database.read((reader) => listTrash(reader, 10))).map(({ record }) => record.id);
const deleteRemotely = (type, id) => merge([buildSyncTombstone({ type, id, updatedAt: '2030-01-01T00:00:00.000Z' })]);

beforeEach(async () => {
  database = await createTestDatabase();
  targetProject = await insertProject(database, { name: 'Shop truck' });
  const deletedProject = await insertProject(database);
  donor = await insertDonor(database, deletedProject.id);
  part = await insertPart(database, deletedProject.id, { donorId: donor.id });
  await database.write((transaction) => attachPhotos(transaction, { type: 'part', id: part.id }, [PHOTO]));
  await deleteRemotely('project', deletedProject.id);
});

test('lists the parts and photos of a project with a tombstone in the Trash', async () => {
  expect(await listTrashIds()).toEqual([part.id, 'photo-1']);
});

test('does not list a part whose project has not arrived yet', async () => {
  await merge([buildSyncPart({ ...part, id: 'early', projectId: 'unknown' })]);
  expect(await listTrashIds()).not.toContain('early');
});

test('restores a part with its donor, history, folder and photo', async () => {
  await restore('part', part.id);
  const movedTypes = (await readAllSyncRecords(database))
    .filter(({ type, data }) => type !== 'category' && data?.projectId === targetProject.id)
    .map((record) => record.type);
  expect(movedTypes).toEqual(['donor', 'part', 'modification', 'photoFolder', 'photo']);
});

test('clears the reference to a donor that was deleted with the project', async () => {
  await deleteRemotely('donor', donor.id);
  await restore('part', part.id);
  expect((await findRecord('part', part.id)).donorId).toBeNull();
});

test("restores a photo into the project's own folder", async () => {
  await restore('photo', 'photo-1');
  expect((await findRecord('photo', 'photo-1')).folderId).toBe(`auto_project_${targetProject.id}`);
});

test('deletes orphans when the Trash is emptied', async () => {
  await database.write(emptyTrash);
  expect(await listTrashIds()).toEqual([]);
});
