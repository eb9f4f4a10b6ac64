import type { CalendarDate } from './calendarDate';
import type { Task } from './records';

export type TaskPriority = Task['priority'];
export type NeededItem = Task['neededItems'][number];

/** The board's columns, in order. */
export const TASK_PRIORITIES = ['road_worthy', 'show_worthy', 'nice_to_have'] as const satisfies TaskPriority[];

export const TASK_PRIORITY_LABELS: Record<TaskPriority, string> = {
  road_worthy: 'Road Worthy',
  show_worthy: 'Show Worthy',
  nice_to_have: 'Nice to Have',
};

export function isTaskOverdue(
  { status, milestoneDate }: Pick<Task, 'status' | 'milestoneDate'>,
  today: CalendarDate,
): boolean {
  return status === 'open' && milestoneDate !== null && milestoneDate < today;
}
