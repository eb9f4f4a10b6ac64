import type { ReminderFormSource } from '../../db/reminders';
import type { TaskPriority } from '../../domain/tasks';

export type PlanningRouteParams = {
  ClearanceForm: { projectId: string; checkId?: string };
  /** Edits `taskId`, or starts a new task in the column `priority`. */
  TaskForm: { projectId: string; taskId?: string; priority?: TaskPriority };
  ReminderForm: ReminderFormSource;
};
