import { render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../test/createFakeServices';
import { insertProject } from '../test/factories';
import { pressButton } from '../test/interactions';
import { renderApp } from '../test/renderApp';
import { createTestDatabase } from '../test/testDatabase';
import { App } from './App';

test('a fresh install invites the first build', async () => {
  await renderApp(await createTestDatabase({ tier: 'free' }));

  expect(await screen.findByText('Create your first build')).toBeOnTheScreen();
});

test('a database that failed to open keeps its records for the retry', async () => {
  const database = await createTestDatabase();
  await insertProject(database);
  database.connection.failingPattern = /user_version/;
  render(<App services={createFakeServices(database)} />);
  await screen.findByText('Your records didn’t open');
  database.connection.failingPattern = null;

  await pressButton('Try again');

  expect(await screen.findByText('Red Rambler')).toBeOnTheScreen();
});
