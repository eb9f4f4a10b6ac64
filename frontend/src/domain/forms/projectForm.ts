import { z } from 'zod';

import { PROJECT_TYPES } from '../projectTypes';
import type { FieldsOf, Project } from '../records';
import { createRequiredTextSchema, optionalTextSchema, parseField, unwrapField } from './fieldSchemas';
import { createVehicleFormValues, parseVehicleFields, vehicleValuesSchema } from './vehicleForm';

export type ProjectInput = Omit<FieldsOf<'project'>, 'coverPhotoId'>;

const nameSchema = createRequiredTextSchema('Give the build a name.');

export const projectFormSchema = vehicleValuesSchema
  .extend({ name: z.string(), type: z.enum(PROJECT_TYPES) })
  .transform((values, context): ProjectInput => ({
    name: unwrapField(context, 'name', parseField(nameSchema, values.name)),
    type: values.type,
    make: unwrapField(context, 'make', parseField(optionalTextSchema, values.make)),
    model: unwrapField(context, 'model', parseField(optionalTextSchema, values.model)),
    ...parseVehicleFields(values, context),
  }));

export type ProjectFormValues = z.input<typeof projectFormSchema>;

export function createProjectFormValues(project: Project | null): ProjectFormValues {
  return { name: project?.name ?? '', type: project?.type ?? 'car', ...createVehicleFormValues(project) };
}
