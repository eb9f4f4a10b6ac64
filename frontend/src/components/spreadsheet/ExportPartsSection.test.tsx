import { waitFor } from '@testing-library/react-native';

import { insertPart, insertProject } from '../../../test/factories';
import { openProject, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';
import { updateSettings } from '../../db/settings';

test('with money hidden, Export parts shares a file without prices', async () => {
  const database = await createTestDatabase({ tier: 'free' });
  await insertPart(database, (await insertProject(database)).id, { priceCents: 12000 });
  await database.write((transaction) => updateSettings(transaction, { hideMoney: true }));
  const { fileStore, sharer } = await renderApp(database);
  await openProject();
  await pressButton('Project menu');
  await pressButton('Export');

  await pressButton(/^Export parts/);

  await waitFor(() => expect(sharer.sharedFiles).toMatchObject([{ fileName: 'Red Rambler parts 2027-01-07.csv' }]));
  expect(await fileStore.readText(sharer.sharedFiles[0].path)).toContain('\r\nAlternator,,On hand,,,1,,,,,,,,,\r\n');
});
