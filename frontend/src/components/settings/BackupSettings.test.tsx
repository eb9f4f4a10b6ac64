import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';

let services;

beforeEach(async () => {
  services = await renderApp(await createTestDatabase({ tier: 'free' }));
  await pressControl('tab', 'Settings');
});

test('Back up now shares a dated zip file and shows the date', async () => {
  await pressButton(/^Back up now/);

  expect(await screen.findByText(/^Last made: Jan 7, 2027/)).toBeOnTheScreen();
  expect(services.sharer.sharedFiles).toMatchObject([
    { fileName: 'Fendertag backup 2027-01-07.zip', mimeType: 'application/zip' },
  ]);
});

test('a failed backup shows a message and no date', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  services.fileStore.failingPattern = /\.zip$/;

  await pressButton(/^Back up now/);

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});
