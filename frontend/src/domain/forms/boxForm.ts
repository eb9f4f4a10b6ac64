import { z } from 'zod';

import { isSameName } from '../searchText';
import { createRequiredTextSchema, optionalTextSchema } from './fieldSchemas';

export function createBoxNameSchema(otherNames: string[]) {
  return createRequiredTextSchema('Give the box a name.').refine(
    (name) => !otherNames.some((otherName) => isSameName(otherName, name)),
    'This build already has a box with that name.',
  );
}

export function createBoxFormSchema(otherNames: string[]) {
  return z.object({ name: createBoxNameSchema(otherNames), location: optionalTextSchema });
}

export type BoxInput = z.output<ReturnType<typeof createBoxFormSchema>>;
