import { screen } from '@testing-library/react-native';

import { restoreBackupBytes, VERSION_1_BACKUP } from '../../../test/backups';
import { createFakeDocument } from '../../../test/fakes/FakeDocumentPicker';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';
import { moveToTrash } from '../../db/trash';
import { getThumbnailPath } from '../../domain/filePaths';

async function chooseBackup(database, bytes) {
  const { documentPicker, fileStore } = await renderApp(database);
  // The fake image decoder cannot make a thumbnail of the fixture's real JPEG.
  await fileStore.writeFile(getThumbnailPath('photo-1'), 'thumbnail');
  documentPicker.nextDocument = createFakeDocument(fileStore, 'backup.zip', bytes);
  await pressControl('tab', 'Settings');
  await pressButton(/^Restore a backup/);
  await pressButton('Choose file');
}

test('the preview shows what the backup holds', async () => {
  await chooseBackup(await createTestDatabase(), VERSION_1_BACKUP);

  expect(await screen.findByText('Red Rambler')).toBeOnTheScreen();
  expect(screen.getByText(/^1 part · 1 photo · 1 donor/)).toBeOnTheScreen();
});

test('a build deleted since the backup can be brought back', async () => {
  const database = await createTestDatabase();
  await restoreBackupBytes(database, VERSION_1_BACKUP);
  await database.write((transaction) => moveToTrash(transaction, 'project', ['project-1']));
  await chooseBackup(database, VERSION_1_BACKUP);

  await pressControl('switch', 'Bring back deleted items');
  await pressButton('Restore');

  expect(await screen.findByRole('button', { name: /Red Rambler/ })).toBeOnTheScreen();
});

test('a truncated backup gets a message and no Restore button', async () => {
  await chooseBackup(await createTestDatabase(), VERSION_1_BACKUP.subarray(0, 2000));

  expect(await screen.findByText(/damaged, incomplete/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});
