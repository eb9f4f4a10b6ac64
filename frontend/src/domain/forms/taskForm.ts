import { z } from 'zod';

import { TASK_PRIORITIES, type TaskPriority } from '../tasks';
import { createRequiredTextSchema, optionalTextSchema } from './fieldSchemas';
import { linkedPartIdsSchema } from './linkedPartIds';

/** Keeps a task within one 64 KiB sync record. */
export const MAX_NEEDED_ITEM_COUNT = 80;

export const taskFormSchema = z.object({
  title: createRequiredTextSchema('Give the task a title.'),
  priority: z.enum(TASK_PRIORITIES),
  status: z.enum(['open', 'done']),
  milestoneDate: z.iso.date().nullable(),
  partIds: linkedPartIdsSchema,
  neededItems: z
    .array(z.object({ text: optionalTextSchema, done: z.boolean() }))
    .transform((items) => items.flatMap(({ text, done }) => (text === null ? [] : [{ text, done }]))),
});

export type TaskInput = z.output<typeof taskFormSchema>;

export function createEmptyTaskFormValues(priority: TaskPriority = 'road_worthy'): TaskInput {
  return { title: '', priority, status: 'open', milestoneDate: null, partIds: [], neededItems: [] };
}
