import { screen } from '@testing-library/react-native';

import { insertPart, insertProject } from '../../../test/factories';
import { getFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createFakeImage } from '../../../test/fakes/fakeImageDecoder';
import { fillField, openProject, pressButton, pressControl } from '../../../test/interactions';
import { insertPhoto } from '../../../test/photoFactories';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';
import { findCoverPhotoId } from '../../db/photoCovers';
import { searchRecords } from '../../db/search';

let database, projectId;

beforeEach(async () => {
  database = await createTestDatabase();
  projectId = (await insertProject(database)).id;
  const project = { type: 'project', id: projectId };
  await insertPart(database, projectId);
  await insertPhoto(database, project, { id: 'before', caption: 'Before', takenAt: '2020-05-15T12:00:00.000Z' });
  await insertPhoto(database, project, {
    id: 'after',
    caption: 'After',
    takenAt: new Date(2026, 2, 15, 9, 30).toISOString(),
  });
});

async function openPhotos(...buttonNames) {
  const services = await renderApp(database);
  await openProject();
  await pressControl('tab', 'Photos');
  for (const name of buttonNames) await pressButton(name);
  return services;
}

function openViewer(...buttonNames) {
  return openPhotos(/general photos/, /^After/, ...buttonNames);
}

test('moving selected photos to a part creates its folder', async () => {
  await openPhotos(/general photos/, 'Select', 'Select all', 'Move', /A part/);
  await pressControl('radio', /Alternator/);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Alternator, 2 photos' })).toBeOnTheScreen();
});

test('a custom folder can be renamed', async () => {
  await openPhotos('New folder');
  await fillField('Folder name', 'Recipts');
  await pressButton('Create folder');
  await pressButton('Folder menu');
  await pressButton(/Rename/);
  await fillField('Folder name', 'Receipts');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Receipts' })).toBeOnTheScreen();
});

test('a folder name that is taken is refused', async () => {
  await openPhotos('New folder');
  await fillField('Folder name', ' project ');
  await pressButton('Create folder');

  expect(await screen.findByText('This build already has a folder with that name.')).toBeOnTheScreen();
});

test('a placeholder becomes a thumbnail when the file of its photo arrives', async () => {
  const fileStore = getFakeFileStore(database);
  fileStore.files.clear();
  await openPhotos();
  await screen.findByTestId('missing-photo');

  await fileStore.writeFile('photos/after.jpg', createFakeImage('after'));

  expect(await screen.findByTestId('thumbnails/after.jpg')).toBeOnTheScreen();
});

test('an edited caption is searchable and leaves the capture time unchanged', async () => {
  await openViewer(/^After/);
  await fillField('Caption', 'Fresh paint');
  await pressButton('Save');

  expect(await database.read((reader) => searchRecords(reader, 'paint', ['photo'], 5))).toMatchObject([
    { record: { id: 'after', takenAt: new Date(2026, 2, 15, 9, 30).toISOString() } },
  ]);
});

test('"Set as cover" makes the shown photo the cover', async () => {
  await openViewer('Set as cover');

  expect(await database.read((reader) => findCoverPhotoId(reader, projectId))).toBe('after');
});

test('Share names the file after the date and caption', async () => {
  const { sharer } = await openViewer('Share');

  expect(sharer.sharedFiles).toMatchObject([{ fileName: '2026-03-15 After.jpg', mimeType: 'image/jpeg' }]);
});

test('deleting the shown photo shows the next one', async () => {
  await openViewer('Photo menu', /Delete/);

  expect(await screen.findByRole('img', { name: 'Before' })).toBeOnTheScreen();
});
