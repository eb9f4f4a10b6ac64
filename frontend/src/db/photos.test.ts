import { insertDonor, insertPart, insertProject } from '../../test/factories';
import { insertPhoto } from '../../test/photoFactories';
import { createTestDatabase } from '../../test/testDatabase';
import { getFolderId } from '../domain/photos';
import { listDonors } from './donors';
import { searchProjectParts } from './partSummaries';
import { fileRecoveredPhoto } from './pendingPhotoPick';
import { findCoverPhotoId } from './photoCovers';
import { getPageAroundPhoto, getPhotoPage } from './photoLists';
import { movePhotos, undoPhotoMove } from './photos';
import { createRecord, updateRecord } from './saveRecords';
import { deletePermanently, moveToTrash, restoreFromTrash } from './trash';

let database, projectId, targets;

beforeEach(async () => {
  database = await createTestDatabase();
  projectId = (await insertProject(database)).id;
  const folder = await runWrite(createRecord, 'photoFolder', {
    projectId,
    kind: 'custom',
    refId: null,
    name: 'Receipts',
  });
  targets = {
    project: { type: 'project', id: projectId },
    part: { type: 'part', id: (await insertPart(database, projectId)).id },
    donor: { type: 'donor', id: (await insertDonor(database, projectId)).id },
    photoFolder: { type: 'photoFolder', id: folder.id },
  };
});

function runWrite(operation, ...args) {
  return database.write((transaction) => operation(transaction, ...args));
}

function runRead(operation, ...args) {
  return database.read((reader) => operation(reader, ...args));
}

async function readPhotoIds(target) {
  const page = await runRead(getPhotoPage, { projectId, folderId: target && getFolderId(target) }, 30);
  return page.photos.map((photo) => photo.id);
}

/** Inserts one photo for each of `years`, with the year as its id. */
async function insertYearlyPhotos(target, ...years) {
  for (const year of years) await insertPhoto(database, target, { id: year, takenAt: `${year}-06-01T12:00:00.000Z` });
}

describe.each(['part', 'donor', 'photoFolder'])('the photos of a %s', (type) => {
  beforeEach(() => insertYearlyPhotos(targets[type], '2024'));

  test('are not in the project folder', async () => {
    expect(await readPhotoIds(targets.project)).toEqual([]);
  });

  test('show in the project folder while it is in the Trash', async () => {
    await runWrite(moveToTrash, type, [targets[type].id]);

    expect(await readPhotoIds(targets.project)).toEqual(['2024']);
  });

  test('return to it when it is restored', async () => {
    await runWrite(moveToTrash, type, [targets[type].id]);
    await runWrite(restoreFromTrash, type, [targets[type].id]);

    expect([await readPhotoIds(targets.project), await readPhotoIds(targets[type])]).toEqual([[], ['2024']]);
  });

  test('outlive its permanent deletion', async () => {
    await runWrite(deletePermanently, type, [targets[type].id]);

    expect(await readPhotoIds(targets.project)).toEqual(['2024']);
  });
});

test('the timeline lists the photos of every folder, newest first', async () => {
  await insertYearlyPhotos(targets.part, '2022', '2024');
  await insertYearlyPhotos(targets.project, '2023');

  expect(await readPhotoIds(null)).toEqual(['2024', '2023', '2022']);
});

test('getPageAroundPhoto reads up to limit photos from the given one', async () => {
  await insertYearlyPhotos(targets.part, '2020', '2021', '2022', '2023', '2024');

  const page = await runRead(getPageAroundPhoto, '2023', null, 2);

  expect(page).toMatchObject({
    initialIndex: 1,
    totalCount: 5,
    photos: [{ id: '2024' }, { id: '2023' }, { id: '2022' }],
  });
});

test('a photo moved to a part becomes the thumbnail of the part', async () => {
  await insertYearlyPhotos(targets.project, '2024');

  await runWrite(movePhotos, ['2024'], targets.part);

  expect(await runRead(searchProjectParts, projectId, '', 10)).toMatchObject([{ photoId: '2024' }]);
});

test('listDonors returns the earliest photo of each donor', async () => {
  await insertYearlyPhotos(targets.donor, '2024', '2021');

  expect(await runRead(listDonors, projectId)).toMatchObject([{ photoId: '2021' }]);
});

test('undoPhotoMove returns each photo to its own folder', async () => {
  await insertYearlyPhotos(targets.project, '2023');
  await insertYearlyPhotos(targets.donor, '2024');

  await runWrite(undoPhotoMove, await runWrite(movePhotos, ['2023', '2024'], targets.part));

  expect([await readPhotoIds(targets.project), await readPhotoIds(targets.donor)]).toEqual([['2023'], ['2024']]);
});

test('movePhotos rejects a deleted part', async () => {
  await insertYearlyPhotos(targets.donor, '2024');
  await runWrite(moveToTrash, 'part', [targets.part.id]);

  await expect(runWrite(movePhotos, ['2024'], targets.part)).rejects.toThrow('No live record of type part');
});

test('fileRecoveredPhoto uses the project folder when its target is deleted', async () => {
  const photo = { id: 'recovered', takenAt: '2026-03-15T12:00:00.000Z', width: 4, height: 3 };
  await runWrite(moveToTrash, 'part', [targets.part.id]);

  await runWrite(fileRecoveredPhoto, { projectId, target: targets.part }, photo);

  expect(await readPhotoIds(targets.project)).toEqual(['recovered']);
});

describe('the cover', () => {
  beforeEach(() => insertYearlyPhotos(targets.part, '2024', '2021'));

  test('is the earliest photo until one is chosen', async () => {
    expect(await runRead(findCoverPhotoId, projectId)).toBe('2021');
  });

  test('is the chosen photo', async () => {
    await runWrite(updateRecord, 'project', projectId, { coverPhotoId: '2024' });

    expect(await runRead(findCoverPhotoId, projectId)).toBe('2024');
  });

  test('is the earliest photo again when the chosen one is deleted', async () => {
    await runWrite(updateRecord, 'project', projectId, { coverPhotoId: '2024' });
    await runWrite(moveToTrash, 'photo', ['2024']);

    expect(await runRead(findCoverPhotoId, projectId)).toBe('2021');
  });
});
