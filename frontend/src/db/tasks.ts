import { and, count, eq, isNull } from 'drizzle-orm';

import type { CalendarDate } from '../domain/calendarDate';
import { UserFacingError } from '../domain/errors';
import type { Task } from '../domain/records';
import { isTaskOverdue, type NeededItem, type TaskPriority } from '../domain/tasks';
import { isLiveInProject } from './conditions';
import type { Reader, Transaction } from './database';
import { selectLinkedPartNames } from './linkedParts';
import { createPart } from './parts';
import { getRecordColumns, requireLiveRecord } from './readRecords';
import { updateRecord } from './saveRecords';
import { tasks } from './schema/recordTables';
import { moveToTrash } from './trash';

export interface TaskSummary extends Task {
  partNames: string[];
  isOverdue: boolean;
}

export interface TaskColumn {
  openCount: number;
  doneCount: number;
  /** Open tasks before done ones, each by milestone, with undated tasks last. */
  tasks: TaskSummary[];
}

/** A checklist item as a card showed it. `text` detects a checklist that sync has changed since. */
export interface NeededItemRef {
  taskId: string;
  index: number;
  text: string;
}

export const TASK_ORDER = [
  eq(tasks.status, 'done'),
  isNull(tasks.milestoneDate),
  tasks.milestoneDate,
  tasks.createdAt,
  tasks.sortKey,
  tasks.id,
];

export async function getTaskColumn(
  { orm }: Reader,
  { projectId, priority, today }: { projectId: string; priority: TaskPriority; today: CalendarDate },
  limit: number,
): Promise<TaskColumn> {
  const isInColumn = and(isLiveInProject(tasks, projectId), eq(tasks.priority, priority));
  const counts = await orm
    .select({ status: tasks.status, taskCount: count() })
    .from(tasks)
    .where(isInColumn)
    .groupBy(tasks.status);
  const rows = await orm
    .select({ ...getRecordColumns(tasks), partNames: selectLinkedPartNames(tasks.partIds) })
    .from(tasks)
    .where(isInColumn)
    .orderBy(...TASK_ORDER)
    .limit(limit);
  return {
    openCount: counts.find(({ status }) => status === 'open')?.taskCount ?? 0,
    doneCount: counts.find(({ status }) => status === 'done')?.taskCount ?? 0,
    tasks: rows.map((task) => ({ ...task, isOverdue: isTaskOverdue(task, today) })),
  };
}

export function listOpenTasks({ orm }: Reader, projectId: string): Promise<Pick<Task, 'id' | 'title' | 'priority'>[]> {
  return orm
    .select({ id: tasks.id, title: tasks.title, priority: tasks.priority })
    .from(tasks)
    .where(and(isLiveInProject(tasks, projectId), eq(tasks.status, 'open')))
    .orderBy(tasks.sortKey);
}

async function requireTaskWithItem(reader: Reader, { taskId, index, text }: NeededItemRef): Promise<Task> {
  const task = await requireLiveRecord(reader, 'task', taskId);
  if (task.neededItems[index]?.text === text) return task;
  throw new UserFacingError(
    `neededItems[${index}] of task ${taskId} no longer has the expected text`,
    'This checklist just changed. Try again.',
  );
}

export async function setNeededItemDone(
  transaction: Transaction,
  itemRef: NeededItemRef,
  done: boolean,
): Promise<void> {
  const task = await requireTaskWithItem(transaction, itemRef);
  const neededItems = task.neededItems.map((item, index) => (index === itemRef.index ? { ...item, done } : item));
  await updateRecord(transaction, 'task', task.id, { neededItems });
}

/** Replaces a checklist item with a linked part whose status is Needed, and returns the part's id. */
export async function convertNeededItemToPart(
  transaction: Transaction,
  itemRef: NeededItemRef,
  currency: string,
): Promise<string> {
  const task = await requireTaskWithItem(transaction, itemRef);
  const part = await createPart(transaction, {
    projectId: task.projectId,
    categoryId: null,
    donorId: null,
    boxId: null,
    name: itemRef.text,
    status: 'needed',
    partNumber: null,
    supplier: null,
    quantity: 1,
    priceCents: null,
    currency,
    weightGrams: null,
    installDate: null,
    notes: '',
  });
  await updateRecord(transaction, 'task', task.id, {
    partIds: [...task.partIds, part.id],
    neededItems: task.neededItems.filter((_item, index) => index !== itemRef.index),
  });
  return part.id;
}

export async function undoNeededItemConversion(
  transaction: Transaction,
  { taskId, index, text }: NeededItemRef,
  partId: string,
): Promise<void> {
  const { partIds, neededItems } = await requireLiveRecord(transaction, 'task', taskId);
  const item: NeededItem = { text, done: false };
  await moveToTrash(transaction, 'part', [partId]);
  await updateRecord(transaction, 'task', taskId, {
    partIds: partIds.filter((id) => id !== partId),
    neededItems: [...neededItems.slice(0, index), item, ...neededItems.slice(index)],
  });
}
