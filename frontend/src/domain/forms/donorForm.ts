import type { FieldsOf } from '../records';
import { createRequiredTextSchema, parseField, unwrapField } from './fieldSchemas';
import { parseVehicleFields, vehicleValuesSchema } from './vehicleForm';

export type DonorInput = Omit<FieldsOf<'donor'>, 'projectId'>;

const makeSchema = createRequiredTextSchema('Enter the donor’s make.');
const modelSchema = createRequiredTextSchema('Enter the donor’s model.');

export const donorFormSchema = vehicleValuesSchema.transform((values, context): DonorInput => ({
  make: unwrapField(context, 'make', parseField(makeSchema, values.make)),
  model: unwrapField(context, 'model', parseField(modelSchema, values.model)),
  ...parseVehicleFields(values, context),
}));
