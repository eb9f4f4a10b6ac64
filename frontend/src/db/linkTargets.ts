import { eq } from 'drizzle-orm';

import type { DeepLink } from '../domain/deepLinks';
import { attachRecordType, type TypedRecord } from '../domain/records';
import type { Reader } from './database';
import { findLiveRecord, selectRecords } from './readRecords';
import { reminders } from './schema/recordTables';

type TargetType = 'project' | 'part' | 'task';
export type LinkTarget = TypedRecord<TargetType>;

async function findTarget<Type extends TargetType>(reader: Reader, type: Type, id: string | null) {
  const record = await findLiveRecord(reader, type, id);
  return record && attachRecordType(type, record);
}

async function findReminderTarget(reader: Reader, reminderId: string): Promise<LinkTarget | null> {
  // A delivered notification outlives its reminder, so a reminder in the Trash still resolves.
  const [reminder] = await selectRecords(reader, 'reminder', { where: eq(reminders.id, reminderId) });
  if (!reminder) return null;
  return (
    (await findTarget(reader, 'part', reminder.partId)) ??
    (await findTarget(reader, 'task', reminder.taskId)) ??
    (await findTarget(reader, 'project', reminder.projectId))
  );
}

/** Returns the live record that `link` opens, or null when there is none. */
export function findLinkTarget(
  reader: Reader,
  link: DeepLink,
  activeProjectId: string | null,
): Promise<LinkTarget | null> {
  if (link.type === 'active') return findTarget(reader, 'project', activeProjectId);
  if (link.type === 'reminder') return findReminderTarget(reader, link.id);
  return findTarget(reader, link.type, link.id);
}
