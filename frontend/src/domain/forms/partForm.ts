import { z } from 'zod';

import { isFutureDate, type CalendarDate } from '../calendarDate';
import { formatDecimalInput } from '../decimal';
import { formatMoneyInput, getPartPrice, parseMoney } from '../money';
import { acceptValue, rejectValue, type ParseResult } from '../parseResult';
import { DEFAULT_PART_STATUS, PART_STATUSES } from '../partStatus';
import { stagedPhotosSchema, type StagedPhoto } from '../photos';
import { parseQuantity, QUANTITY_FRACTION_DIGITS } from '../quantity';
import type { FieldsOf } from '../records';
import type { Settings } from '../settings';
import { formatWeightInput, parseWeight, WEIGHT_UNITS, type WeightUnit } from '../weight';
import type { DonorInput } from './donorForm';
import { createRequiredTextSchema, notesSchema, optionalTextSchema, parseField, unwrapField } from './fieldSchemas';

/** An existing record, a record to create in the part's transaction, or none. */
export type Reference<NewFields> = { id: string } | { newFields: NewFields } | null;
export type NamedReference = Reference<{ name: string }>;

export interface PartInput extends Omit<FieldsOf<'part'>, 'projectId' | 'categoryId' | 'donorId' | 'boxId'> {
  category: NamedReference;
  donor: Reference<DonorInput>;
  box: NamedReference;
  /** New photos to attach. */
  photos?: StagedPhoto[];
}

export const partNameSchema = createRequiredTextSchema('Give the part a name.');

const partValuesSchema = z.object({
  name: z.string(),
  category: z.custom<PartInput['category']>(),
  status: z.enum(PART_STATUSES),
  donor: z.custom<PartInput['donor']>(),
  partNumber: z.string(),
  supplier: z.string(),
  quantity: z.string(),
  price: z.string(),
  currency: z.string(),
  weight: z.string(),
  weightUnit: z.enum(WEIGHT_UNITS),
  box: z.custom<PartInput['box']>(),
  installDate: z.iso.date().nullable(),
  notes: z.string(),
  photos: stagedPhotosSchema,
});

export type PartFormValues = z.infer<typeof partValuesSchema>;

export function validateInstallDate(date: CalendarDate | null, now: Date): ParseResult<CalendarDate | null> {
  return date !== null && isFutureDate(date, now)
    ? rejectValue('The install date can’t be in the future.')
    : acceptValue(date);
}

export function createPartFormSchema(decimalSeparator: string, getNow: () => Date) {
  return partValuesSchema.transform((values, context): PartInput => ({
    name: unwrapField(context, 'name', parseField(partNameSchema, values.name)),
    category: values.category,
    status: values.status,
    donor: values.donor,
    partNumber: unwrapField(context, 'partNumber', parseField(optionalTextSchema, values.partNumber)),
    supplier: unwrapField(context, 'supplier', parseField(optionalTextSchema, values.supplier)),
    quantity: unwrapField(context, 'quantity', parseQuantity(values.quantity, decimalSeparator)),
    priceCents: unwrapField(context, 'price', parseMoney(values.price, values.currency, decimalSeparator)),
    currency: values.currency,
    weightGrams: unwrapField(context, 'weight', parseWeight(values.weight, values.weightUnit, decimalSeparator)),
    box: values.box,
    installDate: unwrapField(context, 'installDate', validateInstallDate(values.installDate, getNow())),
    notes: unwrapField(context, 'notes', parseField(notesSchema, values.notes)),
    photos: values.photos,
  }));
}

export function createReference(id: string | null | undefined): { id: string } | null {
  return id ? { id } : null;
}

export function getReferenceId(reference: Reference<unknown>): string | null {
  return reference && 'id' in reference ? reference.id : null;
}

export function createPartInput({ categoryId, donorId, boxId, ...fields }: FieldsOf<'part'>): PartInput {
  return {
    ...fields,
    category: createReference(categoryId),
    donor: createReference(donorId),
    box: createReference(boxId),
  };
}

export function createEmptyPartFormValues({
  currency,
  weightUnit,
}: Pick<Settings, 'currency' | 'weightUnit'>): PartFormValues {
  return {
    name: '',
    category: null,
    status: DEFAULT_PART_STATUS,
    donor: null,
    partNumber: '',
    supplier: '',
    quantity: '1',
    price: '',
    currency,
    weight: '',
    weightUnit,
    box: null,
    installDate: null,
    notes: '',
    photos: [],
  };
}

export function createPartFormValues(
  part: PartInput,
  weightUnit: WeightUnit,
  decimalSeparator: string,
): PartFormValues {
  const price = getPartPrice(part);
  return {
    name: part.name,
    category: part.category,
    status: part.status,
    donor: part.donor,
    partNumber: part.partNumber ?? '',
    supplier: part.supplier ?? '',
    quantity: formatDecimalInput(part.quantity, QUANTITY_FRACTION_DIGITS, decimalSeparator),
    price: price ? formatMoneyInput(price, decimalSeparator) : '',
    currency: part.currency,
    weight: part.weightGrams === null ? '' : formatWeightInput(part.weightGrams, weightUnit, decimalSeparator),
    weightUnit,
    box: part.box,
    installDate: part.installDate,
    notes: part.notes,
    photos: [],
  };
}

/** Returns the values for "Save and add another": what a run of parts has in common carries over. */
export function createNextPartFormValues(savedPart: FieldsOf<'part'>, weightUnit: WeightUnit): PartFormValues {
  const { category, status, donor, box, supplier, currency } = createPartInput(savedPart);
  return {
    ...createEmptyPartFormValues({ currency, weightUnit }),
    category,
    status,
    donor,
    box,
    supplier: supplier ?? '',
  };
}
