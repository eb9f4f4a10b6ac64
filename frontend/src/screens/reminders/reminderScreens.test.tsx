import { screen } from '@testing-library/react-native';

import { changeAppState } from '../../../test/appState';
import { insertPart, insertProject } from '../../../test/factories';
import { FakeNotifier } from '../../../test/fakes/FakeNotifier';
import {
  chooseDate,
  chooseOption,
  fillField,
  openProject,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { insertReminder } from '../../../test/planningFactories';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';

const DAY_MS = 86_400_000;

let database;
let notifier;
let projectId;

beforeEach(async () => {
  database = await createTestDatabase();
  notifier = new FakeNotifier(database.clock);
  projectId = (await insertProject(database)).id;
});

async function openReminders(permission) {
  notifier.permission = permission;
  const services = await renderApp(database, { notifier });
  await pressControl('tab', 'Reminders');
  return services;
}

async function startNewReminder() {
  await openReminders('requestable');
  await pressButton('Add reminder');
  await fillField('Title', 'Call the shop');
}

test('the permission is requested when the first reminder is saved, and not before', async () => {
  await startNewReminder();
  expect(notifier.requestPermission).not.toHaveBeenCalled();

  await pressButton('Save');

  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('a reminder is saved with "notifications off" when the permission is refused', async () => {
  notifier.promptResult = 'denied';
  await startNewReminder();

  await pressButton('Save');

  expect(await screen.findByText(/Jan 8, 2027, 9:00\sAM · notifications off/)).toBeOnTheScreen();
});

test('a denied permission offers the system settings', async () => {
  await insertReminder(database, projectId);
  const { openSystemSettings } = await openReminders('denied');

  await pressButton('Open settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a reminder is scheduled on foreground once the permission is granted', async () => {
  await insertReminder(database, projectId);
  await openReminders('denied');

  notifier.permission = 'granted';
  await changeAppState('active');

  expect(notifier.pendingNotifications).toMatchObject([{ title: 'Call the shop' }]);
  expect(screen.queryByText(/notifications off/)).toBeNull();
});

test('a past time is refused under the field', async () => {
  await startNewReminder();
  await chooseDate('Date', '2027-01-07');

  await pressButton('Save');

  expect(screen.getByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
});

test('editing a reminder reschedules its notification', async () => {
  await insertReminder(database, projectId);
  await openReminders('granted');

  await pressButton(/Call the shop/);
  await pressButton('In a week');
  await pressButton('Save');

  expect(notifier.pendingNotifications).toMatchObject([{ fireAt: new Date(2027, 0, 14, 9) }]);
});

test('deleting a reminder cancels the notification that was scheduled at start', async () => {
  const reminder = await insertReminder(database, projectId);
  await openReminders('granted');

  await pressButton(/Call the shop/);
  await pressButton('Delete reminder');

  expect(notifier.cancel.mock.calls).toEqual([[reminder.id]]);
});

test('a reminder moves to Past when it fires', async () => {
  await insertReminder(database, projectId);
  await openReminders('granted');

  database.clock.advanceBy(DAY_MS);
  notifier.deliverDueNotifications();

  expect(await screen.findByRole('heading', { name: 'Past' })).toBeOnTheScreen();
});

test('a scheduling failure is reported and the reminder stays saved', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  notifier.schedule.mockRejectedValue(new Error('Failed to schedule the notification'));
  await startNewReminder();

  await pressButton('Save');

  expect(await screen.findByText(/their notifications couldn’t be set/)).toBeOnTheScreen();
  expect(screen.getByTestId('reminder-row')).toHaveTextContent(/Call the shop/);
  consoleError.mockRestore();
});

test('"Remind me" on a part fills in the title and the link', async () => {
  await insertPart(database, projectId);
  await renderApp(database);
  await openProject();
  await pressButton(/Alternator/);

  await pressButton('Part menu');
  await pressButton(/Remind me/);

  expect(await screen.findByRole('button', { name: 'Part: Alternator' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Alternator');
});

test('choosing another build clears the linked part', async () => {
  const part = await insertPart(database, projectId);
  await insertReminder(database, projectId, { partId: part.id });
  await insertProject(database, { name: 'Lake Runner' });
  await openReminders('granted');
  await pressButton(/Call the shop/);

  await chooseOption('Build', 'Lake Runner');
  await pressButton('Save');

  expect(notifier.pendingNotifications).toMatchObject([{ body: 'Lake Runner' }]);
});
