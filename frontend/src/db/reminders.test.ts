import { insertProject } from '../../test/factories';
import { insertReminder, toTimestamp } from '../../test/planningFactories';
import { createTestDatabase } from '../../test/testDatabase';
import { listReminders } from './reminders';

test('listReminders returns upcoming reminders soonest first, then past ones latest first', async () => {
  const database = await createTestDatabase();
  const project = await insertProject(database);
  for (const day of ['05', '09', '06', '08']) {
    await insertReminder(database, project.id, { title: `Jan ${day}`, fireAt: toTimestamp(`2027-01-${day}T09:00`) });
  }

  expect(await database.read((reader) => listReminders(reader, new Date(2027, 0, 7), { limit: 30 }))).toMatchObject([
    { title: 'Jan 08', isPast: false },
    { title: 'Jan 09', isPast: false },
    { title: 'Jan 06', isPast: true },
    { title: 'Jan 05', isPast: true },
  ]);
});
