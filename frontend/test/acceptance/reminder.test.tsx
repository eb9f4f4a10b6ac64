import { screen } from '@testing-library/react-native';

import { insertPart, insertProject } from '../factories';
import { chooseDate, fillField, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { createTestDatabase } from '../testDatabase';

test('a reminder set 1 minute ahead arrives, and tapping it opens the linked part', async () => {
  const database = await createTestDatabase();
  const project = await insertProject(database);
  await insertPart(database, project.id, { name: 'Alternator', partNumber: 'ALT-7127' });
  const { notifier } = await renderApp(database);
  await pressControl('tab', 'Reminders');
  await pressButton('Add reminder');
  await fillField('Title', 'Check the belt');
  await chooseDate('Date', '2027-01-07');
  await chooseDate('Time', '2027-01-07', '12:01');
  await pressButton('Part: None');
  await pressControl('radio', /Alternator/);
  await pressButton('Save');

  database.clock.advanceBy(60_000);
  const notifications = notifier.deliverDueNotifications();
  expect(notifications).toMatchObject([{ title: 'Check the belt', body: 'Red Rambler · Alternator' }]);
  notifier.openUrl(notifications[0].url);

  expect(await screen.findByText('ALT-7127')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Part menu' })).toBeOnTheScreen();
});
