import { screen, waitFor } from '@testing-library/react-native';

import { insertPart, insertProject } from '../../../test/factories';
import { getFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { FakePhotoSource } from '../../../test/fakes/FakePhotoSource';
import { fillField, openProject, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';
import { listResumablePartDrafts } from '../../db/partDrafts';
import { listFolders } from '../../db/photoFolders';

let database, projectId, fileStore, photoSource;

beforeEach(async () => {
  database = await createTestDatabase();
  fileStore = getFakeFileStore(database);
  photoSource = new FakePhotoSource(fileStore);
  projectId = (await insertProject(database)).id;
  await insertPart(database, projectId);
  await renderApp(database, { photoSource });
  await openProject();
  photoSource.queuePhoto('IMG_1.jpg');
});

async function readPhotoCountsByFolder() {
  const folders = await database.read((reader) => listFolders(reader, { projectId }));
  return Object.fromEntries(folders.map(({ name, photoCount }) => [name, photoCount]));
}

async function startNewPart(name) {
  await pressButton('Add part');
  await fillField('Name', name);
}

test('a photo taken from Part detail becomes its hero', async () => {
  await pressButton(/^Alternator/);
  await pressButton('Add photos');
  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
});

test('the library still works when the camera is denied', async () => {
  photoSource.isCameraDenied = true;
  await pressControl('tab', 'Photos');
  await pressButton('Add photos');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Open settings' });

  await pressButton('Choose from library');

  expect(await screen.findByText('1 general photo')).toBeOnTheScreen();
});

test('a full disk is reported', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  fileStore.failingPattern = /^photos/;

  await pressButton('Add part');
  await pressButton('Library');

  expect(await screen.findByText(/Your phone is out of storage/)).toBeOnTheScreen();
});

test('"Save and add another" attaches each photo to its own part', async () => {
  await startNewPart('Starter');
  photoSource.queuePhoto('IMG_2.jpg');
  await pressButton('Library');
  await pressButton('Save and add another');
  await fillField('Name', 'Coil');
  photoSource.queuePhoto('IMG_3.jpg');
  await pressButton('Camera');
  await pressButton('Save');

  expect(await readPhotoCountsByFolder()).toEqual({ Starter: 2, Coil: 1 });
});

test('a photo removed from the part form is not attached', async () => {
  await startNewPart('Starter');
  await pressButton('Camera');
  await pressButton('Remove new photo 1');
  await pressButton('Remove');
  await pressButton('Save');

  expect(await readPhotoCountsByFolder()).toEqual({});
});

test('the files of a discarded part form are deleted at the next start', async () => {
  await pressButton('Add part');
  await pressButton('Camera');
  await pressButton('Close');
  await pressButton(/^Discard/);

  await restartApp(database);

  await waitFor(() => expect(fileStore.files.size).toBe(0));
});

test('a photo taken while Android killed the app joins the draft of its part', async () => {
  await startNewPart('Starter');
  await waitFor(async () => expect(await database.read(listResumablePartDrafts)).toHaveLength(1));
  photoSource.takePhoto = () => new Promise(() => {});
  await pressButton('Camera');
  photoSource.hasPendingPick = true;

  await restartApp(database, { photoSource });
  await pressButton('Continue editing');
  await pressButton('Save');

  expect(await readPhotoCountsByFolder()).toEqual({ Starter: 1 });
});
