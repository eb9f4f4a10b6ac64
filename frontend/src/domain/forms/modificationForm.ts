import { z } from 'zod';

import { isFutureDate } from '../calendarDate';
import { notesSchema } from './fieldSchemas';

export function createModificationFormSchema(getNow: () => Date) {
  return z.object({
    description: notesSchema.min(1, 'Say what changed.'),
    date: z.iso.date().refine((date) => !isFutureDate(date, getNow()), 'The date can’t be in the future.'),
  });
}

export type ModificationInput = z.output<ReturnType<typeof createModificationFormSchema>>;
