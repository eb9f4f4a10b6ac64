import { insertPart, insertProject } from '../../test/factories';
import { createTestDatabase } from '../../test/testDatabase';
import { getProjectProgress } from './projectProgress';
import { createRecord } from './saveRecords';
import { moveToTrash } from './trash';

let database;
let project;

beforeEach(async () => {
  database = await createTestDatabase();
  project = await insertProject(database);
});

function insertMilestone(title, milestoneDate, overrides = {}) {
  const fields = { projectId: project.id, priority: 'road_worthy', status: 'open', partIds: [], neededItems: [] };
  return database.write((transaction) =>
    createRecord(transaction, 'task', { ...fields, title, milestoneDate, ...overrides }),
  );
}

function readProgress() {
  return database.read((reader) => getProjectProgress(reader, project.id));
}

test('an empty project has no parts and no milestone', async () => {
  expect(await readProgress()).toEqual({ partCount: 0, installedCount: 0, nextMilestone: null });
});

test('the counts omit deleted parts', async () => {
  await insertPart(database, project.id);
  await insertPart(database, project.id, { status: 'installed' });
  const deletedPart = await insertPart(database, project.id, { status: 'installed' });
  await database.write((transaction) => moveToTrash(transaction, 'part', [deletedPart.id]));

  expect(await readProgress()).toMatchObject({ partCount: 2, installedCount: 1 });
});

test('the next milestone is the earliest one, even when it is overdue', async () => {
  await insertMilestone('Car show', '2099-06-01');
  await insertMilestone('First start', '2020-03-14');

  expect((await readProgress()).nextMilestone).toEqual({ title: 'First start', date: '2020-03-14' });
});

test('tasks that are undated, done, deleted or in another project are no milestone', async () => {
  const otherProject = await insertProject(database);
  await insertMilestone('Undated', null);
  await insertMilestone('Done', '2027-03-14', { status: 'done' });
  await insertMilestone('Other', '2027-03-14', { projectId: otherProject.id });
  const deletedTask = await insertMilestone('Deleted', '2027-03-14');
  await database.write((transaction) => moveToTrash(transaction, 'task', [deletedTask.id]));

  expect((await readProgress()).nextMilestone).toBeNull();
});
