import { unzipSync } from 'fflate';

import { createBackupBytes, openBackupBytes, restoreBackupBytes, VERSION_1_BACKUP } from '../../../test/backups';
import { getFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createCancellingProgress } from '../../../test/silentProgress';
import { createTestDatabase } from '../../../test/testDatabase';
import { defineLocalValue } from '../../db/localValues';

let database;
let fileStore;

beforeEach(async () => {
  database = await createTestDatabase();
  fileStore = getFakeFileStore(database);
  await restoreBackupBytes(database, VERSION_1_BACKUP);
});

test('a backup holds no entitlement or other device-local value', async () => {
  await database.write((transaction) => defineLocalValue('device').write(transaction, 'local-only'));

  const content = Buffer.concat(Object.values(unzipSync(await createBackupBytes(database)))).toString();

  expect(content).toContain('Red Rambler');
  expect(content).not.toMatch(/local-only|entitlement|verifiedAt/);
});

test('a backup is valid when a photo’s file is not on the device', async () => {
  await fileStore.deleteFile('photos/photo-1.jpg');

  const backup = await openBackupBytes(database, await createBackupBytes(database));

  expect(backup.manifest.photoIds).toEqual([]);
});

test('a backup replaces the temporary file of the previous one', async () => {
  await createBackupBytes(database);
  database.clock.advanceBy(86_400_000);

  await createBackupBytes(database);

  expect(await fileStore.listNames('temporary/backup')).toEqual(['Fendertag backup 2027-01-08.zip']);
});

test('a cancelled backup leaves no file', async () => {
  const context = createCancellingProgress('Packing your records and photos');

  await expect(createBackupBytes(database, context)).rejects.toThrow('aborted');

  expect(await fileStore.listNames('temporary/backup')).toEqual([]);
});
