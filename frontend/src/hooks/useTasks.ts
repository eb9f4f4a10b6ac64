import { createRecord, updateRecord } from '../db/saveRecords';
import {
  convertNeededItemToPart,
  getTaskColumn,
  listOpenTasks,
  setNeededItemDone,
  undoNeededItemConversion,
  type NeededItemRef,
} from '../db/tasks';
import { toCalendarDate } from '../domain/calendarDate';
import type { TaskInput } from '../domain/forms/taskForm';
import type { Task } from '../domain/records';
import { TASK_PRIORITY_LABELS, type TaskPriority } from '../domain/tasks';
import { useSetting } from '../store/settingsStore';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';
import { useServices } from './useServices';
import { useUndoMessage } from './useTrash';

/** While `showsDone` is false, scrolling stops loading at the last open task. */
export function useTaskColumn(projectId: string, priority: TaskPriority, showsDone: boolean) {
  const { clock } = useServices();
  return usePagedQuery(
    ['taskColumn', projectId, priority],
    (reader, limit) => getTaskColumn(reader, { projectId, priority, today: toCalendarDate(clock.getNow()) }, limit),
    ({ tasks, openCount }) => (showsDone ? tasks.length : Math.min(tasks.length, openCount)),
  );
}

export function useOpenTasks(projectId: string) {
  return useDatabaseQuery(['openTasks', projectId], (reader) => listOpenTasks(reader, projectId));
}

export function useTaskActions() {
  const currency = useSetting('currency');
  const showUndoMessage = useUndoMessage();
  const runConversion = useDatabaseAction(convertNeededItemToPart);
  const updateTask = useDatabaseAction((transaction, taskId: string, changes: Partial<TaskInput>) =>
    updateRecord(transaction, 'task', taskId, changes),
  );

  function offerUndo(message: string, taskId: string, previousFields: Partial<TaskInput>) {
    showUndoMessage(message, (transaction) => updateRecord(transaction, 'task', taskId, previousFields));
  }

  return {
    createTask: useDatabaseAction((transaction, projectId: string, input: TaskInput) =>
      createRecord(transaction, 'task', { ...input, projectId }),
    ),
    updateTask,
    setNeededItemDone: useDatabaseAction(setNeededItemDone),

    async completeTask(taskId: string) {
      const result = await updateTask(taskId, { status: 'done' });
      if (result.ok) offerUndo('Task done', taskId, { status: 'open' });
    },

    async moveTask(task: Task, priority: TaskPriority) {
      const result = await updateTask(task.id, { priority });
      if (result.ok) offerUndo(`Moved to ${TASK_PRIORITY_LABELS[priority]}`, task.id, { priority: task.priority });
    },

    async convertItemToPart(itemRef: NeededItemRef) {
      const result = await runConversion(itemRef, currency);
      if (!result.ok) return;
      showUndoMessage('Added to Parts as Needed', (transaction) =>
        undoNeededItemConversion(transaction, itemRef, result.value),
      );
    },
  };
}
