import { screen, within } from '@testing-library/react-native';

import { insertPart, insertProject } from '../../../test/factories';
import { chooseDate, fillField, openProject, pressButton, pressControl } from '../../../test/interactions';
import { insertTask } from '../../../test/planningFactories';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';

const NEEDED_ITEMS = [{ text: 'Fan belt', done: false }];

let database;
let projectId;

beforeEach(async () => {
  database = await createTestDatabase();
  projectId = (await insertProject(database)).id;
});

async function openBoard() {
  await renderApp(database);
  await openProject();
  await pressControl('tab', 'Board');
}

async function chooseFromCardMenu(itemName) {
  await pressButton('Menu for First start');
  await pressButton(itemName);
}

test('a new task appears in its column with its milestone, parts and checklist', async () => {
  await insertPart(database, projectId, { name: 'Grille' });
  await openBoard();

  await pressButton('Add task');
  await fillField('Title', 'Fit the front end');
  await pressControl('radio', 'Show Worthy');
  await chooseDate('Milestone', '2027-03-01');
  await pressButton('Choose parts');
  await pressControl('checkbox', /Grille/);
  await pressButton('Done');
  await pressButton('Add item');
  await fillField('Item 1', 'Clips');
  await pressButton('Save');

  expect(screen.getByTestId('column-show_worthy')).toHaveTextContent(/Fit the front end.*Mar 1, 2027.*Grille.*Clips/);
});

test('a card whose milestone has passed is marked overdue', async () => {
  await insertTask(database, projectId, { milestoneDate: '2027-01-06' });

  await openBoard();

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('a needed item is ticked on the card', async () => {
  await insertTask(database, projectId, { neededItems: NEEDED_ITEMS });
  await openBoard();

  await pressControl('checkbox', 'Fan belt');

  expect(screen.getByRole('checkbox', { name: 'Fan belt' })).toBeChecked();
});

test('a failed tick shows a message and leaves the item unticked', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await insertTask(database, projectId, { neededItems: NEEDED_ITEMS });
  await openBoard();
  database.connection.failingPattern = /INTO "tasks"/;

  await pressControl('checkbox', 'Fan belt');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Fan belt' })).not.toBeChecked();
  consoleError.mockRestore();
});

test('marking a card done counts it in the header and collapses it', async () => {
  await insertTask(database, projectId);
  await openBoard();

  await chooseFromCardMenu(/Mark done/);

  expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  expect(screen.queryByText('First start')).toBeNull();
});

test('a collapsed done card can be shown and reopened', async () => {
  await insertTask(database, projectId, { status: 'done' });
  await openBoard();

  await pressButton('Show 1 done');
  await chooseFromCardMenu(/Reopen/);

  expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
});

test('a card moves to another column from its menu', async () => {
  await insertTask(database, projectId);
  await openBoard();

  await chooseFromCardMenu(/Move to Nice to Have/);

  expect(within(screen.getByTestId('column-nice_to_have')).getByText('First start')).toBeOnTheScreen();
});

test('a needed item becomes a part in the parts list', async () => {
  await insertTask(database, projectId, { neededItems: NEEDED_ITEMS });
  await openBoard();

  await chooseFromCardMenu(/Turn an item into a part/);
  await pressControl('radio', 'Fan belt');
  await pressControl('tab', 'Parts');

  expect(await screen.findByTestId('part-row')).toHaveTextContent(/Fan belt.*Needed/);
});

test('"Remind me" on a card fills in the task and its milestone', async () => {
  await insertTask(database, projectId, { milestoneDate: '2027-03-01' });
  await openBoard();

  await chooseFromCardMenu(/Remind me/);

  expect(await screen.findByRole('button', { name: 'Task: First start' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Date: Mar 1, 2027' })).toBeOnTheScreen();
});
