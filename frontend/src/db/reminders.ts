import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';

import {
  createNewReminderFormValues,
  createReminderFormValues,
  type ReminderFormValues,
} from '../domain/forms/reminderForm';
import type { Project, Reminder } from '../domain/records';
import { isLiveInAnyProject, joinsLiveRecord } from './conditions';
import type { Reader } from './database';
import { listProjects } from './projects';
import { findLiveRecord, getRecordColumns } from './readRecords';
import { parts, projects, reminders, tasks } from './schema/recordTables';

export interface ReminderSummary extends Reminder {
  isPast: boolean;
  projectName: string;
  /** Null when nothing is linked or the linked record is deleted. */
  partName: string | null;
  taskTitle: string | null;
}

/** The reminder to edit, or the part or task that a new one is about. */
export interface ReminderFormSource {
  reminderId?: string;
  partId?: string;
  taskId?: string;
}

export interface ReminderFormData {
  reminder: Reminder | null;
  projects: Project[];
  initialValues: ReminderFormValues;
}

/** Lists the upcoming reminders, soonest first, and then the past ones, latest first. */
export function listReminders(
  { orm }: Reader,
  now: Date,
  { where, limit }: { where?: SQL; limit: number },
): Promise<ReminderSummary[]> {
  const isPast = sql`(${reminders.fireAt} <= ${now.toISOString()})`.mapWith(Boolean);
  return orm
    .select({
      ...getRecordColumns(reminders),
      isPast,
      projectName: projects.name,
      partName: parts.name,
      taskTitle: tasks.title,
    })
    .from(reminders)
    .innerJoin(projects, eq(projects.id, reminders.projectId))
    .leftJoin(parts, joinsLiveRecord(reminders.partId, parts))
    .leftJoin(tasks, joinsLiveRecord(reminders.taskId, tasks))
    .where(and(isLiveInAnyProject(reminders), where))
    .orderBy(isPast, desc(sql`CASE WHEN ${isPast} THEN ${reminders.fireAt} END`), reminders.fireAt, reminders.id)
    .limit(limit);
}

export function listUpcomingReminders(reader: Reader, now: Date, limit: number): Promise<ReminderSummary[]> {
  return listReminders(reader, now, { where: gt(reminders.fireAt, now.toISOString()), limit });
}

/** Returns null when there is no project for the reminder to belong to. */
export async function readReminderFormData(
  reader: Reader,
  source: ReminderFormSource,
  activeProjectId: string | null,
  now: Date,
): Promise<ReminderFormData | null> {
  const liveProjects = await listProjects(reader);
  const reminder = await findLiveRecord(reader, 'reminder', source.reminderId ?? null);
  if (reminder) return { reminder, projects: liveProjects, initialValues: createReminderFormValues(reminder) };

  const part = await findLiveRecord(reader, 'part', source.partId ?? null);
  const task = await findLiveRecord(reader, 'task', source.taskId ?? null);
  const preferredProjectId = (part ?? task)?.projectId ?? activeProjectId;
  const project = liveProjects.find(({ id }) => id === preferredProjectId) ?? liveProjects[0];
  if (!project) return null;
  const initialValues = createNewReminderFormValues({ projectId: project.id, part, task }, now);
  return { reminder, projects: liveProjects, initialValues };
}
