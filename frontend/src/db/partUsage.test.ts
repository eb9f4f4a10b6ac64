import { insertPart, insertProject } from '../../test/factories';
import { insertClearanceCheck, insertReminder, insertTask } from '../../test/planningFactories';
import { createTestDatabase } from '../../test/testDatabase';
import { getPartUsage } from './partUsage';
import { createRecord, createRecords } from './saveRecords';
import { moveToTrash } from './trash';

let database;
let projectId;
let partId;

beforeEach(async () => {
  database = await createTestDatabase();
  projectId = (await insertProject(database)).id;
  partId = (await insertPart(database, projectId)).id;
});

/** Links `linkedPartId` to one record of each type, and to two components of one diagram. Returns ids by type. */
async function insertUsage(linkedPartId) {
  const diagram = await database.write((transaction) =>
    createRecord(transaction, 'diagram', { projectId, name: 'Charging' }),
  );
  const component = {
    projectId,
    diagramId: diagram.id,
    label: 'A',
    x: 0,
    y: 0,
    pinCount: 1,
    pinLabels: [],
    partId: linkedPartId,
  };
  const components = await database.write((transaction) =>
    createRecords(transaction, 'diagramComponent', [component, component]),
  );
  return {
    diagram: [diagram.id],
    diagramComponent: components.map(({ id }) => id),
    clearanceCheck: [(await insertClearanceCheck(database, projectId, { partIds: [linkedPartId] })).id],
    task: [(await insertTask(database, projectId, { partIds: [linkedPartId] })).id],
    reminder: [(await insertReminder(database, projectId, { partId: linkedPartId })).id],
  };
}

function readUsage() {
  return database.read((reader) => getPartUsage(reader, { partId, projectId, now: database.clock.getNow() }, 30));
}

test('getPartUsage lists each record that uses the part once, and no record of another part', async () => {
  const ids = await insertUsage(partId);
  await insertUsage((await insertPart(database, projectId)).id);

  expect(await readUsage()).toMatchObject({
    checks: [{ id: ids.clearanceCheck[0] }],
    diagrams: [{ id: ids.diagram[0] }],
    tasks: [{ id: ids.task[0] }],
    reminders: [{ id: ids.reminder[0] }],
  });
});

test.each([
  ['clearanceCheck', 'checks'],
  ['diagram', 'diagrams'],
  ['diagramComponent', 'diagrams'],
  ['task', 'tasks'],
  ['reminder', 'reminders'],
])('deleting every %s that uses the part empties its %s', async (type, groupName) => {
  const ids = await insertUsage(partId);

  await database.write((transaction) => moveToTrash(transaction, type, ids[type]));

  expect((await readUsage())[groupName]).toEqual([]);
});
