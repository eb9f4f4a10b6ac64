import { indexById } from '../domain/collections';
import { buildRecordUrl } from '../domain/deepLinks';
import { joinDetails } from '../domain/text';
import type { Clock } from '../services/clock';
import type { Notifier } from '../services/notifier';
import type { Database } from './database';
import { findLiveRecords } from './readRecords';
import { listUpcomingReminders, type ReminderSummary } from './reminders';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_SCHEDULED_COUNT = 60;

function formatNotificationBody({ title, projectName, partName, taskTitle }: ReminderSummary): string {
  const linkedName = partName ?? taskTitle;
  return joinDetails(projectName, linkedName !== title && linkedName);
}

/** Makes the pending notifications match the nearest reminders. A notification has the id of its reminder. */
export async function reconcileNotifications(database: Database, notifier: Notifier, clock: Clock): Promise<void> {
  const isPermitted = (await notifier.getPermission()) === 'granted';
  const pendingNotifications = await notifier.listPending();
  const pendingIds = pendingNotifications.map(({ id }) => id);
  const { remindersById, nearestById } = await database.read(async (reader) => ({
    remindersById: indexById(await findLiveRecords(reader, 'reminder', pendingIds)),
    nearestById: indexById(await listUpcomingReminders(reader, clock.getNow(), MAX_SCHEDULED_COUNT)),
  }));
  const isDue = (fireAt: string) => new Date(fireAt) <= clock.getNow();

  for (const { id, fireAt } of pendingNotifications) {
    const matchesReminder = remindersById.get(id)?.fireAt === fireAt;
    // An inexact Android alarm stays pending after fireAt, and cancelling it would lose the notification.
    const isNeeded = matchesReminder && (nearestById.has(id) || isDue(fireAt));
    if (!isNeeded) await notifier.cancel(id);
  }
  if (!isPermitted) return;

  // Those already pending are scheduled again: Android still lists the alarms that a force stop erased.
  for (const reminder of nearestById.values()) {
    if (isDue(reminder.fireAt)) continue;
    await notifier.schedule(reminder.id, reminder.title, new Date(reminder.fireAt), {
      url: buildRecordUrl('reminder', reminder.id),
      body: formatNotificationBody(reminder),
    });
  }
}
