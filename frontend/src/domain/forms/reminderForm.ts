import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { nextSaturday } from 'date-fns/nextSaturday';
import { z } from 'zod';

import { isFutureDate, toCalendarDate, type CalendarDate } from '../calendarDate';
import { acceptValue, rejectValue, type ParseResult } from '../parseResult';
import type { FieldsOf, Part, Task } from '../records';
import { combineDateAndTime, toTimeOfDay, type TimeOfDay } from '../timeOfDay';
import { createRequiredTextSchema, parseField, unwrapField } from './fieldSchemas';

export type ReminderInput = FieldsOf<'reminder'>;

export interface LocalDateTime {
  date: CalendarDate;
  time: TimeOfDay;
}

const DEFAULT_TIME = '09:00';

const titleSchema = createRequiredTextSchema('Say what to remind you about.');

const reminderValuesSchema = z.object({
  title: z.string(),
  date: z.iso.date(),
  time: z.iso.time(),
  projectId: z.string(),
  partId: z.string().nullable(),
  taskId: z.string().nullable(),
});

export type ReminderFormValues = z.infer<typeof reminderValuesSchema>;

function toLocalDateTime(instant: Date): LocalDateTime {
  return { date: toCalendarDate(instant), time: toTimeOfDay(instant) };
}

function getDefaultTimeOn(day: Date): LocalDateTime {
  return { date: toCalendarDate(day), time: DEFAULT_TIME };
}

export const TIME_PRESETS: { label: string; getDateTime: (now: Date) => LocalDateTime }[] = [
  { label: 'In an hour', getDateTime: (now) => toLocalDateTime(addHours(now, 1)) },
  { label: 'Tomorrow', getDateTime: (now) => getDefaultTimeOn(addDays(now, 1)) },
  { label: 'Saturday', getDateTime: (now) => getDefaultTimeOn(nextSaturday(now)) },
  { label: 'In a week', getDateTime: (now) => getDefaultTimeOn(addDays(now, 7)) },
];

function parseFireAt({ date, time }: LocalDateTime, storedFireAt: string | undefined, now: Date): ParseResult<string> {
  if (storedFireAt) {
    const stored = toLocalDateTime(new Date(storedFireAt));
    if (stored.date === date && stored.time === time) return acceptValue(storedFireAt);
  }
  const fireAt = combineDateAndTime(date, time);
  return fireAt > now ? acceptValue(fireAt.toISOString()) : rejectValue('That time has passed. Choose a later one.');
}

/** An untouched `storedFireAt` is kept even when it is past, so that an old reminder can be renamed. */
export function createReminderFormSchema(getNow: () => Date, storedFireAt?: string) {
  return reminderValuesSchema.transform((values, context): ReminderInput => ({
    title: unwrapField(context, 'title', parseField(titleSchema, values.title)),
    fireAt: unwrapField(context, 'time', parseFireAt(values, storedFireAt, getNow())),
    projectId: values.projectId,
    partId: values.partId,
    taskId: values.taskId,
  }));
}

export function createReminderFormValues({
  title,
  fireAt,
  projectId,
  partId,
  taskId,
}: ReminderInput): ReminderFormValues {
  return { title, ...toLocalDateTime(new Date(fireAt)), projectId, partId, taskId };
}

/** A new reminder is for tomorrow morning, or for the morning of its task's milestone if that is still ahead. */
export function createNewReminderFormValues(
  { projectId, part, task }: { projectId: string; part: Part | null; task: Task | null },
  now: Date,
): ReminderFormValues {
  const milestoneDate = task?.milestoneDate;
  return {
    title: part?.name ?? task?.title ?? '',
    date: milestoneDate && isFutureDate(milestoneDate, now) ? milestoneDate : toCalendarDate(addDays(now, 1)),
    time: DEFAULT_TIME,
    projectId,
    partId: part?.id ?? null,
    taskId: task?.id ?? null,
  };
}
