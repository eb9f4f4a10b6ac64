import { buildPartFields, insertPart, insertProject } from '../../test/factories';
import { insertTask } from '../../test/planningFactories';
import { createTestDatabase } from '../../test/testDatabase';
import { TierLimitError } from '../domain/tierLimits';
import { createParts } from './parts';
import { findLiveRecord } from './readRecords';
import { convertNeededItemToPart, getTaskColumn, setNeededItemDone, undoNeededItemConversion } from './tasks';
import { moveToTrash } from './trash';

const NEEDED_ITEMS = [
  { text: 'Fan belt', done: false },
  { text: 'Fuel filter', done: false },
];

let database;
let projectId;

beforeEach(async () => {
  database = await createTestDatabase({ tier: 'free' });
  projectId = (await insertProject(database)).id;
});

function readColumn(limit = 30) {
  return database.read((reader) =>
    getTaskColumn(reader, { projectId, priority: 'road_worthy', today: '2027-01-07' }, limit),
  );
}

async function insertChecklist() {
  const task = await insertTask(database, projectId, { neededItems: NEEDED_ITEMS });
  return { taskId: task.id, index: 0, text: 'Fan belt' };
}

function convertItem(itemRef) {
  return database.write((transaction) => convertNeededItemToPart(transaction, itemRef, 'EUR'));
}

test('open tasks sort by milestone, before undated and done tasks', async () => {
  await insertTask(database, projectId, { title: 'Done', status: 'done', milestoneDate: '2026-01-01' });
  await insertTask(database, projectId, { title: 'Undated' });
  await insertTask(database, projectId, { title: 'Later', milestoneDate: '2027-03-01' });
  await insertTask(database, projectId, { title: 'Sooner', milestoneDate: '2027-02-01' });

  expect((await readColumn()).tasks.map((task) => task.title)).toEqual(['Sooner', 'Later', 'Undated', 'Done']);
});

test('the counts cover the whole column and no other column', async () => {
  for (const status of ['open', 'open', 'done']) await insertTask(database, projectId, { status });
  await insertTask(database, projectId, { priority: 'show_worthy' });

  expect(await readColumn(1)).toMatchObject({ openCount: 2, doneCount: 1, tasks: [{ status: 'open' }] });
});

test.each([
  ['open', '2027-01-06', true],
  ['open', '2027-01-07', false],
  ['open', null, false],
  ['done', '2027-01-06', false],
])(
  'on 2027-01-07, isOverdue of a task with status %s and milestone %s is %s',
  async (status, milestoneDate, expected) => {
    await insertTask(database, projectId, { status, milestoneDate });

    expect((await readColumn()).tasks[0].isOverdue).toBe(expected);
  },
);

test('deleting a part removes it from a card', async () => {
  const part = await insertPart(database, projectId);
  await insertTask(database, projectId, { partIds: [part.id] });

  await database.write((transaction) => moveToTrash(transaction, 'part', [part.id]));

  expect((await readColumn()).tasks[0].partNames).toEqual([]);
});

test('setNeededItemDone refuses an index that now holds another item', async () => {
  const itemRef = { ...(await insertChecklist()), index: 1 };

  await expect(database.write((transaction) => setNeededItemDone(transaction, itemRef, true))).rejects.toMatchObject({
    userMessage: 'This checklist just changed. Try again.',
  });
});

test('a converted item is a part with status Needed', async () => {
  const partId = await convertItem(await insertChecklist());

  expect(await database.read((reader) => findLiveRecord(reader, 'part', partId))).toMatchObject({
    name: 'Fan belt',
    status: 'needed',
    currency: 'EUR',
  });
});

test('a converted item moves from the checklist to the linked parts', async () => {
  await convertItem(await insertChecklist());

  expect((await readColumn()).tasks).toMatchObject([
    { partNames: ['Fan belt'], neededItems: [{ text: 'Fuel filter' }] },
  ]);
});

test('undoing a conversion deletes the part and restores the item at its index', async () => {
  const itemRef = await insertChecklist();
  const partId = await convertItem(itemRef);

  await database.write((transaction) => undoNeededItemConversion(transaction, itemRef, partId));

  expect(await database.read((reader) => findLiveRecord(reader, 'part', partId))).toBeNull();
  expect((await readColumn()).tasks).toMatchObject([{ partIds: [], neededItems: NEEDED_ITEMS }]);
});

test('a conversion at the free part limit is refused and keeps the item', async () => {
  const itemRef = await insertChecklist();
  await database.write((transaction) => createParts(transaction, Array(25).fill(buildPartFields(projectId))));

  await expect(convertItem(itemRef)).rejects.toThrow(TierLimitError);

  expect((await readColumn()).tasks[0].neededItems).toEqual(NEEDED_ITEMS);
});
