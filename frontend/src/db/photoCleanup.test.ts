import { insertProject } from '../../test/factories';
import { getFakeFileStore } from '../../test/fakes/fakeFileStore';
import { insertPhoto } from '../../test/photoFactories';
import { createTestDatabase } from '../../test/testDatabase';
import { savePartDraft } from './partDrafts';
import { deleteTombstonedPhotoFiles, deleteUnreferencedPhotoFiles } from './photoCleanup';
import { deletePermanently, moveToTrash } from './trash';

let database, fileStore, projectId;

beforeEach(async () => {
  database = await createTestDatabase();
  fileStore = getFakeFileStore(database);
  projectId = (await insertProject(database)).id;
  await insertPhoto(database, { type: 'project', id: projectId }, { id: 'saved' });
  await fileStore.writeFile('photos/staged.jpg', 'content');
});

test('deleteUnreferencedPhotoFiles deletes only the files without a record', async () => {
  await fileStore.writeFile('thumbnails/interrupted.jpg', 'content');

  await deleteUnreferencedPhotoFiles(database, fileStore);

  expect([...fileStore.files.keys()]).toEqual(['photos/saved.jpg', 'thumbnails/saved.jpg']);
});

test.each(['photo', 'project'])('deleteUnreferencedPhotoFiles keeps the file of a %s in the Trash', async (type) => {
  await database.write((transaction) => moveToTrash(transaction, type, [type === 'photo' ? 'saved' : projectId]));

  await deleteUnreferencedPhotoFiles(database, fileStore);

  expect(fileStore.files.has('photos/saved.jpg')).toBe(true);
});

test('deleteUnreferencedPhotoFiles keeps a file that a part draft holds', async () => {
  const draft = { projectId, partId: null, initialPart: null, formValues: { photos: [{ id: 'staged' }] } };
  await database.write((transaction) => savePartDraft(transaction, draft));

  await deleteUnreferencedPhotoFiles(database, fileStore);

  expect(fileStore.files.has('photos/staged.jpg')).toBe(true);
});

test('deleteUnreferencedPhotoFiles deletes nothing when the database cannot be read', async () => {
  database.connection.failingPattern = /partDrafts/;

  await expect(deleteUnreferencedPhotoFiles(database, fileStore)).rejects.toThrow();

  expect(fileStore.files.size).toBe(3);
});

test('deleteTombstonedPhotoFiles deletes the files of a permanently deleted project, and no staged file', async () => {
  await database.write((transaction) => deletePermanently(transaction, 'project', [projectId]));

  await deleteTombstonedPhotoFiles(database, fileStore);

  expect([...fileStore.files.keys()]).toEqual(['photos/staged.jpg']);
});
