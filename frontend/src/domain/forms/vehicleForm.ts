import { z } from 'zod';

import { parseVin, parseYear, type Vehicle } from '../vehicle';
import { notesSchema, optionalTextSchema, parseField, unwrapField } from './fieldSchemas';

/** The text fields that the project form and the donor form share. */
export const vehicleValuesSchema = z.object({
  year: z.string(),
  make: z.string(),
  model: z.string(),
  vin: z.string(),
  chassisNumber: z.string(),
  notes: z.string(),
});

export type VehicleFormValues = z.infer<typeof vehicleValuesSchema>;

export function createVehicleFormValues(vehicle: (Vehicle & { notes: string }) | null): VehicleFormValues {
  return {
    year: vehicle?.year?.toString() ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    vin: vehicle?.vin ?? '',
    chassisNumber: vehicle?.chassisNumber ?? '',
    notes: vehicle?.notes ?? '',
  };
}

/** Parses every shared field except make and model, which only donors require. */
export function parseVehicleFields(values: VehicleFormValues, context: z.RefinementCtx) {
  const year = parseYear(values.year);
  return {
    year: unwrapField(context, 'year', year),
    vin: unwrapField(context, 'vin', parseVin(values.vin, year.ok ? year.value : null)),
    chassisNumber: unwrapField(context, 'chassisNumber', parseField(optionalTextSchema, values.chassisNumber)),
    notes: unwrapField(context, 'notes', parseField(notesSchema, values.notes)),
  };
}
