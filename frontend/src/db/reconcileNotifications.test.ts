import { insertProject } from '../../test/factories';
import { FakeNotifier } from '../../test/fakes/FakeNotifier';
import { insertReminder, toTimestamp } from '../../test/planningFactories';
import { createTestDatabase } from '../../test/testDatabase';
import { reconcileNotifications } from './reconcileNotifications';
import { updateRecord } from './saveRecords';
import { moveToTrash } from './trash';

const HOUR_MS = 3_600_000;

let database;
let notifier;
let projectId;

beforeEach(async () => {
  database = await createTestDatabase();
  notifier = new FakeNotifier(database.clock);
  notifier.permission = 'granted';
  projectId = (await insertProject(database)).id;
});

async function runReconciliation() {
  await reconcileNotifications(database, notifier, database.clock);
  return notifier.pendingNotifications;
}

async function insertScheduledReminder() {
  const reminder = await insertReminder(database, projectId, { fireAt: toTimestamp('2027-01-07T13:00') });
  await runReconciliation();
  return reminder;
}

function updateReminder(reminderId, changes) {
  return database.write((transaction) => updateRecord(transaction, 'reminder', reminderId, changes));
}

async function insertHourlyReminders(reminderCount) {
  for (let hour = reminderCount; hour >= 1; hour--) {
    const fireAt = new Date(database.clock.getNow().getTime() + hour * HOUR_MS).toISOString();
    await insertReminder(database, projectId, { title: `Hour ${hour}`, fireAt });
  }
}

function summarizeNotifications(notifications) {
  return { count: notifications.length, first: notifications[0].title, last: notifications.at(-1).title };
}

test('a future reminder is scheduled once, however often it is reconciled', async () => {
  const { id } = await insertScheduledReminder();

  expect(await runReconciliation()).toEqual([
    {
      id,
      title: 'Call the shop',
      body: 'Red Rambler',
      fireAt: new Date(2027, 0, 7, 13),
      url: `fendertag://reminder/${id}`,
    },
  ]);
});

test('a past reminder is not scheduled', async () => {
  await insertReminder(database, projectId, { fireAt: toTimestamp('2027-01-07T12:00') });

  expect(await runReconciliation()).toEqual([]);
});

test.each(['requestable', 'denied'])('nothing is scheduled while the permission is %s', async (permission) => {
  notifier.permission = permission;
  await insertReminder(database, projectId);

  expect(await runReconciliation()).toEqual([]);
});

test('editing a reminder replaces its notification', async () => {
  const { id } = await insertScheduledReminder();

  await updateReminder(id, { title: 'Visit the shop', fireAt: toTimestamp('2027-02-01T08:00') });

  expect(await runReconciliation()).toMatchObject([{ title: 'Visit the shop', fireAt: new Date(2027, 1, 1, 8) }]);
});

test('a reminder that another device moved into the past is cancelled', async () => {
  const { id } = await insertScheduledReminder();

  await updateReminder(id, { fireAt: toTimestamp('2027-01-07T11:00') });

  expect(await runReconciliation()).toEqual([]);
});

test.each(['reminder', 'project'])('deleting the %s cancels the notification', async (type) => {
  const reminder = await insertScheduledReminder();
  const idByType = { reminder: reminder.id, project: projectId };

  await database.write((transaction) => moveToTrash(transaction, type, [idByType[type]]));

  expect(await runReconciliation()).toEqual([]);
});

test('a notification that is due but that the system has delayed stays pending', async () => {
  await insertScheduledReminder();

  database.clock.advanceBy(1.5 * HOUR_MS);

  expect(await runReconciliation()).toMatchObject([{ title: 'Call the shop' }]);
});

test('of 100 future reminders, the nearest 60 are scheduled', async () => {
  await insertHourlyReminders(100);

  expect(summarizeNotifications(await runReconciliation())).toEqual({ count: 60, first: 'Hour 1', last: 'Hour 60' });
});

test('the rest of 100 reminders are scheduled as the nearest fire', async () => {
  await insertHourlyReminders(100);
  await runReconciliation();

  database.clock.advanceBy(40 * HOUR_MS);
  notifier.deliverDueNotifications();

  expect(summarizeNotifications(await runReconciliation())).toEqual({ count: 60, first: 'Hour 41', last: 'Hour 100' });
});

test('a nearer reminder displaces the farthest scheduled one', async () => {
  await insertHourlyReminders(60);
  await runReconciliation();

  await insertReminder(database, projectId, { title: 'Nearest', fireAt: toTimestamp('2027-01-07T12:30') });

  expect(summarizeNotifications(await runReconciliation())).toEqual({ count: 60, first: 'Nearest', last: 'Hour 59' });
});
