import { eq } from 'drizzle-orm';

import { insertProject } from '../../test/factories';
import { createTestDatabase } from '../../test/testDatabase';
import { updateRecord } from './saveRecords';
import { outbox } from './schema/syncTables';

let database, project;

beforeEach(async () => {
  database = await createTestDatabase();
  project = await insertProject(database);
});

function renameProject(name) {
  return database.write((transaction) => updateRecord(transaction, 'project', project.id, { name }));
}

test('updatedAt advances by 1 ms when the clock has moved back', async () => {
  database.clock.advanceBy(-60_000);

  const renamedProject = await renameProject('Blue Rambler');

  expect(Date.parse(renamedProject.updatedAt) - Date.parse(project.updatedAt)).toBe(1);
});

test('the outbox holds only the latest changeId of a record', async () => {
  const { changeId } = await renameProject('Blue Rambler');

  const rows = await database.read(({ orm }) => orm.select().from(outbox).where(eq(outbox.type, 'project')));

  expect(rows).toEqual([{ type: 'project', id: project.id, changeId }]);
});

test('an update that changes nothing keeps the version', async () => {
  expect((await renameProject(project.name)).changeId).toBe(project.changeId);
});
