import { screen } from '@testing-library/react-native';

import { insertPart, insertProject } from '../../test/factories';
import { FakeNotifier } from '../../test/fakes/FakeNotifier';
import { fillField, flushUpdates, pressButton, pressControl } from '../../test/interactions';
import { insertReminder, insertTask } from '../../test/planningFactories';
import { renderApp } from '../../test/renderApp';
import { createTestDatabase } from '../../test/testDatabase';
import { updateSettings } from '../db/settings';
import { moveToTrash } from '../db/trash';

let database;
let projectId;
let partId;

beforeEach(async () => {
  database = await createTestDatabase();
  projectId = (await insertProject(database)).id;
  partId = (await insertPart(database, projectId)).id;
});

async function openUrl(source, url) {
  source.openUrl(url);
  await flushUpdates();
}

async function startFromNotification(reminderId) {
  const notifier = new FakeNotifier(database.clock);
  notifier.initialUrl = `fendertag://reminder/${reminderId}`;
  await renderApp(database, { notifier });
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

test('fendertag://active opens the active build', async () => {
  await insertProject(database, { name: 'Lake Runner' });
  await database.write((transaction) => updateSettings(transaction, { activeProjectId: projectId }));
  const { appLinks } = await renderApp(database);

  await openUrl(appLinks, 'fendertag://active');

  expect(await findHeading('Red Rambler')).toBeOnTheScreen();
});

test('fendertag://active without an active build shows a message', async () => {
  const { appLinks } = await renderApp(database);

  await openUrl(appLinks, 'fendertag://active');

  expect(await screen.findByText('No build is active. Open one to make it active.')).toBeOnTheScreen();
});

test('a project link replaces the project that is open', async () => {
  const boat = await insertProject(database, { name: 'Lake Runner' });
  const { appLinks } = await renderApp(database);
  await openUrl(appLinks, `fendertag://part/${partId}`);

  await openUrl(appLinks, `fendertag://project/${boat.id}`);
  await findHeading('Lake Runner');
  await pressButton('Back');

  expect(await findHeading('Your builds')).toBeOnTheScreen();
});

test('a system search result opens its project', async () => {
  const { systemSearchLinks } = await renderApp(database);

  await openUrl(systemSearchLinks, `fendertag://project/${projectId}`);

  expect(await findHeading('Red Rambler')).toBeOnTheScreen();
});

test('a task link opens the task, above the board of its project', async () => {
  const task = await insertTask(database, projectId);
  const { appLinks } = await renderApp(database);

  await openUrl(appLinks, `fendertag://task/${task.id}`);
  await screen.findByDisplayValue('First start');
  await pressButton('Close');

  expect(await findHeading('Road Worthy')).toBeOnTheScreen();
});

test('an unknown id lands on Builds with a message', async () => {
  const { appLinks } = await renderApp(database);
  await pressControl('tab', 'Reminders');

  await openUrl(appLinks, 'fendertag://part/unknown');

  expect(await screen.findByText('That part isn’t on this device.')).toBeOnTheScreen();
  expect(await findHeading('Your builds')).toBeOnTheScreen();
});

describe('a link that arrives over a form with unsaved text', () => {
  beforeEach(async () => {
    const { appLinks } = await renderApp(database);
    await pressButton('New build');
    await fillField('Name', 'Shop truck');
    await openUrl(appLinks, `fendertag://part/${partId}`);
  });

  test('keeps the text when the builder keeps editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Shop truck')).toBeOnTheScreen();
  });

  test('opens once the builder discards the text', async () => {
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Part menu' })).toBeOnTheScreen();
  });
});

test('a notification tapped at a cold start opens its part, and Back leads to the project', async () => {
  const reminder = await insertReminder(database, projectId, { partId });

  await startFromNotification(reminder.id);
  await screen.findByRole('button', { name: 'Part menu' });
  await pressButton('Back');

  expect(await findHeading('Red Rambler')).toBeOnTheScreen();
});

test('the notification of a deleted reminder still opens its task', async () => {
  const task = await insertTask(database, projectId);
  const reminder = await insertReminder(database, projectId, { taskId: task.id });
  await database.write((transaction) => moveToTrash(transaction, 'reminder', [reminder.id]));

  await startFromNotification(reminder.id);

  expect(await screen.findByDisplayValue('First start')).toBeOnTheScreen();
});

test('a notification whose part is deleted opens the project', async () => {
  const reminder = await insertReminder(database, projectId, { partId });
  await database.write((transaction) => moveToTrash(transaction, 'part', [partId]));

  await startFromNotification(reminder.id);

  expect(await findHeading('Red Rambler')).toBeOnTheScreen();
});
