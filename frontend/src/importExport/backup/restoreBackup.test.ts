import fc from 'fast-check';

import { createBackupBytes, hashPhotoFiles, restoreBackupBytes, VERSION_1_BACKUP } from '../../../test/backups';
import { buildPartFields, insertPart, insertProject } from '../../../test/factories';
import { getFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createCancellingProgress } from '../../../test/silentProgress';
import { readAllSyncRecords } from '../../../test/syncRecords';
import { createTestDatabase } from '../../../test/testDatabase';
import { createParts, updateParts } from '../../db/parts';
import { findLiveRecord } from '../../db/readRecords';
import { createRecord } from '../../db/saveRecords';
import { getTierUsage } from '../../db/tierLimits';
import { deletePermanently, moveToTrash } from '../../db/trash';
import { getPhotoPath } from '../../domain/filePaths';

const VERSION_1_PHOTO_HASHES = {
  'photos/photo-1.jpg': 'c717e086c544bd8d88737fc2c7a976059cf98ac3b9868c80abe62ee512d50904',
};

async function createRestoredDatabase(options) {
  const database = await createTestDatabase(options);
  await restoreBackupBytes(database, VERSION_1_BACKUP);
  return database;
}

function findRecord(database, type, id) {
  return database.read((reader) => findLiveRecord(reader, type, id));
}

describe('a backup of format version 1', () => {
  let database;

  beforeAll(async () => {
    database = await createRestoredDatabase();
  });

  test.each([
    ['project', { name: 'Red Rambler', year: 1968, coverPhotoId: 'photo-1' }],
    ['category', { name: 'Engine' }],
    ['donor', { make: 'Marlin', vin: 'A9M597X123456' }],
    ['box', { name: 'Box 4', location: 'Étagère' }],
    ['part', { name: 'Alternator', priceCents: 12000, weightGrams: 5216, installDate: '2026-03-23' }],
    ['modification', { fieldChanges: [{ field: 'status', oldValue: 'on_hand', newValue: 'installed' }] }],
    ['clearanceCheck', { valueMm: 11, result: 'warning', partIds: ['part-1'] }],
    ['photoFolder', { kind: 'custom', name: 'Teardown' }],
    ['photo', { caption: 'As found' }],
    ['diagram', { name: 'Charging' }],
    ['diagramComponent', { label: 'Alternator', pinLabels: ['B+', 'F'] }],
    ['wire', { color: '#DC2626', toComponentId: 'diagramComponent-2' }],
    ['canvasNote', { text: 'Fusible link' }],
    ['task', { title: 'First start', neededItems: [{ text: 'Belt', done: false }] }],
    ['reminder', { fireAt: '2026-07-01T09:00:00.000Z', taskId: 'task-1' }],
  ])('restores its %s', async (type, expectedFields) => {
    expect(await findRecord(database, type, `${type}-1`)).toMatchObject(expectedFields);
  });

  test('restores its photo file', () => {
    expect(hashPhotoFiles(database)).toEqual(VERSION_1_PHOTO_HASHES);
  });
});

test('a backup restored on an empty device gives equal records and photo hashes', async () => {
  const text = fc.string({ unit: 'grapheme' });
  const itemArbitrary = fc.record({
    fields: fc.record({ name: text, notes: text, priceCents: fc.option(fc.nat()) }),
    photoBytes: fc.uint8Array({ minLength: 1, maxLength: 2000, size: 'max' }),
    isInTrash: fc.boolean(),
  });
  const photoFields = {
    projectId: 'project-1',
    folderId: 'photoFolder-1',
    takenAt: '2026-01-01T00:00:00.000Z',
    width: 4,
    height: 3,
  };

  const property = fc.asyncProperty(fc.array(itemArbitrary), async (items) => {
    const [source, target] = [await createRestoredDatabase(), await createTestDatabase()];
    for (const { fields, photoBytes, isInTrash } of items) {
      const part = await insertPart(source, 'project-1', fields);
      await source.write(async (transaction) => {
        const photo = await createRecord(transaction, 'photo', { ...photoFields, caption: fields.name });
        await getFakeFileStore(source).writeFile(getPhotoPath(photo.id), photoBytes);
        if (isInTrash) await moveToTrash(transaction, 'part', [part.id]);
        if (isInTrash) await moveToTrash(transaction, 'photo', [photo.id]);
      });
    }

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(await readAllSyncRecords(target)).toEqual(await readAllSyncRecords(source));
    expect(hashPhotoFiles(target)).toEqual(hashPhotoFiles(source));
  });

  await fc.assert(property, { seed: 9, numRuns: 15 });
});

test('a second restore changes nothing', async () => {
  const database = await createRestoredDatabase();
  const recordsBefore = await readAllSyncRecords(database);

  await restoreBackupBytes(database, VERSION_1_BACKUP, { bringsBackDeleted: true });

  expect(await readAllSyncRecords(database)).toEqual(recordsBefore);
});

test('a restore keeps a later edit', async () => {
  const database = await createRestoredDatabase();
  await database.write((transaction) => updateParts(transaction, ['part-1'], { name: 'Generator' }));

  await restoreBackupBytes(database, VERSION_1_BACKUP);

  expect((await findRecord(database, 'part', 'part-1')).name).toBe('Generator');
});

test('a restore replaces a lost photo file', async () => {
  const database = await createRestoredDatabase();
  await getFakeFileStore(database).deleteFile('photos/photo-1.jpg');

  await restoreBackupBytes(database, VERSION_1_BACKUP);

  expect(hashPhotoFiles(database)).toEqual(VERSION_1_PHOTO_HASHES);
});

test('the free tier does not block a restore of several record files', async () => {
  const [source, target] = [await createRestoredDatabase(), await createTestDatabase({ tier: 'free' })];
  await source.write((transaction) => createParts(transaction, Array(500).fill(buildPartFields('project-1'))));
  await insertProject(target);

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(await target.read(getTierUsage)).toEqual({ projectCount: 2, partCount: 501 });
});

test('a record brought back from the Trash keeps its later edits', async () => {
  const database = await createRestoredDatabase();
  await database.write((transaction) => updateParts(transaction, ['part-1'], { name: 'Generator' }));
  await database.write((transaction) => moveToTrash(transaction, 'part', ['part-1']));

  await restoreBackupBytes(database, VERSION_1_BACKUP, { bringsBackDeleted: true });

  expect((await findRecord(database, 'part', 'part-1')).name).toBe('Generator');
});

describe('after a build is deleted permanently on the free tier', () => {
  let database;

  beforeEach(async () => {
    database = await createRestoredDatabase({ tier: 'free' });
    await database.write((transaction) => deletePermanently(transaction, 'project', ['project-1']));
    await getFakeFileStore(database).deleteFile('photos/photo-1.jpg');
    await insertProject(database, { name: 'Shop truck' });
  });

  test('a plain restore leaves it deleted', async () => {
    await restoreBackupBytes(database, VERSION_1_BACKUP);

    expect(await findRecord(database, 'project', 'project-1')).toBeNull();
    expect(hashPhotoFiles(database)).toEqual({});
  });

  test('bringsBackDeleted returns it with its parts and photo files', async () => {
    await restoreBackupBytes(database, VERSION_1_BACKUP, { bringsBackDeleted: true });

    expect(await database.read(getTierUsage)).toEqual({ projectCount: 2, partCount: 1 });
    expect(hashPhotoFiles(database)).toEqual(VERSION_1_PHOTO_HASHES);
  });

  test('bringsBackDeleted writes a version that is later than the deletion', async () => {
    database.clock.advanceBy(60_000);

    await restoreBackupBytes(database, VERSION_1_BACKUP, { bringsBackDeleted: true });

    expect((await findRecord(database, 'project', 'project-1')).updatedAt).toBe(database.clock.getNow().toISOString());
  });

  test('a backup made now does not delete it from another device', async () => {
    const otherDevice = await createRestoredDatabase();

    await restoreBackupBytes(otherDevice, await createBackupBytes(database));

    expect(await findRecord(otherDevice, 'part', 'part-1')).toMatchObject({ name: 'Alternator' });
  });
});

test('a failed record write rolls the restore back', async () => {
  const database = await createTestDatabase();
  database.connection.failingPattern = /INTO "reminders"/;

  await expect(restoreBackupBytes(database, VERSION_1_BACKUP)).rejects.toThrow('disk is full');

  expect(await readAllSyncRecords(database)).toEqual([]);
});

test('a failed photo move rolls the restore back', async () => {
  const database = await createTestDatabase();
  getFakeFileStore(database).failingPattern = /^photos\//;

  await expect(restoreBackupBytes(database, VERSION_1_BACKUP)).rejects.toThrow('ENOSPC');

  expect(await readAllSyncRecords(database)).toEqual([]);
});

test('a cancellation rolls the restore back', async () => {
  const database = await createTestDatabase();
  const context = createCancellingProgress('Restoring your photos');

  await expect(restoreBackupBytes(database, VERSION_1_BACKUP, { context })).rejects.toThrow('aborted');

  expect(await readAllSyncRecords(database)).toEqual([]);
});
