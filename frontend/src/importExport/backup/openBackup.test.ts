import { unzipSync, zipSync } from 'fflate';

import { openBackupBytes, restoreBackupBytes, VERSION_1_BACKUP } from '../../../test/backups';
import { getFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { readAllSyncRecords } from '../../../test/syncRecords';
import { createTestDatabase } from '../../../test/testDatabase';
import { deletePermanently, moveToTrash } from '../../db/trash';

function replaceInEntry(name, oldText, newText) {
  const entries = unzipSync(VERSION_1_BACKUP);
  return zipSync({ ...entries, [name]: Buffer.from(Buffer.from(entries[name]).toString().replace(oldText, newText)) });
}

function removeEntry(name) {
  return zipSync(unzipSync(VERSION_1_BACKUP, { filter: (entry) => entry.name !== name }));
}

test.each([
  ['a truncated file', VERSION_1_BACKUP.subarray(0, 2000), 'damaged, incomplete'],
  ['a text file', Buffer.from('Name,Price\nRod,5'), 'not a Fendertag backup'],
  ['a zip without a manifest', removeEntry('manifest.json'), 'isn’t a Fendertag backup'],
  ['another app’s manifest', replaceInEntry('manifest.json', 'fendertag', 'other'), 'isn’t a Fendertag backup'],
  ['a newer format', replaceInEntry('manifest.json', '"formatVersion":1', '"formatVersion":2'), 'Update the app'],
  ['a newer record', replaceInEntry('records-15.json', '"schemaVersion":1', '"schemaVersion":99'), 'Update the app'],
  ['a missing record file', removeEntry('records-15.json'), 'damaged, incomplete'],
  ['a missing photo', removeEntry('photo-1.jpg'), 'damaged, incomplete'],
  ['an invalid record', replaceInEntry('records-5.json', '"quantity":1', '"quantity":-1'), 'damaged, incomplete'],
  ['a path as a photo id', replaceInEntry('manifest.json', 'photo-1', '../photo-1'), 'damaged, incomplete'],
])('openBackup refuses %s and leaves nothing behind', async (_description, bytes, expectedText) => {
  const database = await createTestDatabase();

  await expect(openBackupBytes(database, bytes)).rejects.toMatchObject({
    userMessage: expect.stringContaining(expectedText),
  });

  expect(await readAllSyncRecords(database)).toEqual([]);
  expect(getFakeFileStore(database).files.size).toBe(0);
});

test('openBackup reports a full disk instead of a damaged file', async () => {
  const database = await createTestDatabase();
  getFakeFileStore(database).failingPattern = /\.jpg$/;

  await expect(openBackupBytes(database, VERSION_1_BACKUP)).rejects.toMatchObject({
    userMessage: 'Your phone is out of storage. Free some space and try again.',
  });
});

test('the summary does not count a part that is in the backup’s Trash', async () => {
  const { summary } = await openBackupBytes(await createTestDatabase(), VERSION_1_BACKUP);

  expect(summary.countsByProjectId.get('project-1').part).toBe(1);
});

test('the summary counts a photo whose file the device has lost', async () => {
  const database = await createTestDatabase();
  await restoreBackupBytes(database, VERSION_1_BACKUP);
  await getFakeFileStore(database).deleteFile('photos/photo-1.jpg');

  const { summary } = await openBackupBytes(database, VERSION_1_BACKUP);

  expect(summary.newerCounts).toEqual({ photo: 1 });
});

test('the summary counts the records that were deleted since the backup', async () => {
  const database = await createTestDatabase();
  await restoreBackupBytes(database, VERSION_1_BACKUP);
  await database.write((transaction) => moveToTrash(transaction, 'box', ['box-1']));
  await database.write((transaction) => deletePermanently(transaction, 'photo', ['photo-1']));

  const { summary } = await openBackupBytes(database, VERSION_1_BACKUP);

  expect(summary.deletedCounts).toEqual({ box: 1, photo: 1 });
});
