import { z } from 'zod';

import { isFutureDate, toCalendarDate, type CalendarDate } from '../calendarDate';
import { CLEARANCE_RESULTS, suggestClearanceResult } from '../clearance';
import { formatLengthInput, parseLength } from '../length';
import { acceptValue, rejectValue, type ParseResult } from '../parseResult';
import { stagedPhotosSchema, type StagedPhoto } from '../photos';
import type { ClearanceCheck, FieldsOf } from '../records';
import { LENGTH_UNITS, type LengthUnit } from '../settings';
import { createRequiredTextSchema, notesSchema, parseField, unwrapField } from './fieldSchemas';
import { linkedPartIdsSchema } from './linkedPartIds';

export interface ClearanceInput extends Omit<FieldsOf<'clearanceCheck'>, 'projectId'> {
  /** New photos to attach. */
  photos: StagedPhoto[];
}

const lengthInputSchema = z.object({
  text: z.string(),
  unit: z.enum(LENGTH_UNITS),
  /** The exact value that the form opened with; `text` shows it rounded. */
  storedMm: z.number().nullable(),
});

type LengthInput = z.infer<typeof lengthInputSchema>;

const pointSchema = createRequiredTextSchema('Name this point.');

const clearanceValuesSchema = z.object({
  pointA: z.string(),
  pointB: z.string(),
  value: lengthInputSchema,
  minimum: lengthInputSchema,
  resultOverride: z.enum(CLEARANCE_RESULTS).nullable(),
  measuredAt: z.iso.date(),
  partIds: linkedPartIdsSchema,
  notes: z.string(),
  photos: stagedPhotosSchema,
});

export type ClearanceFormValues = z.infer<typeof clearanceValuesSchema>;

function createLengthInput(storedMm: number | null, unit: LengthUnit, decimalSeparator: string): LengthInput {
  return { text: storedMm === null ? '' : formatLengthInput(storedMm, unit, decimalSeparator), unit, storedMm };
}

export function isLengthUntouched({ text, unit, storedMm }: LengthInput, decimalSeparator: string): boolean {
  return text === createLengthInput(storedMm, unit, decimalSeparator).text;
}

export function parseLengthInput(input: LengthInput, decimalSeparator: string): ParseResult<number | null> {
  return isLengthUntouched(input, decimalSeparator)
    ? acceptValue(input.storedMm)
    : parseLength(input.text, input.unit, decimalSeparator);
}

/** Converts a stored length to `unit`. Typed text is kept, because the builder is correcting its unit. */
export function changeLengthUnit(input: LengthInput, unit: LengthUnit, decimalSeparator: string): LengthInput {
  return isLengthUntouched(input, decimalSeparator)
    ? createLengthInput(input.storedMm, unit, decimalSeparator)
    : { ...input, unit };
}

function parseMeasuredValue(input: LengthInput, decimalSeparator: string): ParseResult<number> {
  const result = parseLengthInput(input, decimalSeparator);
  if (!result.ok) return result;
  return result.value === null ? rejectValue('Enter what you measured.') : acceptValue(result.value);
}

function validateMeasuredAt(date: CalendarDate, now: Date): ParseResult<CalendarDate> {
  return isFutureDate(date, now) ? rejectValue('The date can’t be in the future.') : acceptValue(date);
}

export function createClearanceFormSchema(decimalSeparator: string, getNow: () => Date) {
  return clearanceValuesSchema.transform((values, context): ClearanceInput => {
    const valueMm = unwrapField(context, 'value', parseMeasuredValue(values.value, decimalSeparator));
    const minMm = unwrapField(context, 'minimum', parseLengthInput(values.minimum, decimalSeparator));
    return {
      pointA: unwrapField(context, 'pointA', parseField(pointSchema, values.pointA)),
      pointB: unwrapField(context, 'pointB', parseField(pointSchema, values.pointB)),
      valueMm,
      minMm,
      result: values.resultOverride ?? suggestClearanceResult({ valueMm, minMm }),
      isResultOverridden: values.resultOverride !== null,
      measuredAt: unwrapField(context, 'measuredAt', validateMeasuredAt(values.measuredAt, getNow())),
      partIds: values.partIds,
      notes: unwrapField(context, 'notes', parseField(notesSchema, values.notes)),
      photos: values.photos,
    };
  });
}

export function createClearanceFormValues(
  check: ClearanceCheck | null,
  { unit, decimalSeparator, now }: { unit: LengthUnit; decimalSeparator: string; now: Date },
): ClearanceFormValues {
  return {
    pointA: check?.pointA ?? '',
    pointB: check?.pointB ?? '',
    value: createLengthInput(check?.valueMm ?? null, unit, decimalSeparator),
    minimum: createLengthInput(check?.minMm ?? null, unit, decimalSeparator),
    resultOverride: check?.isResultOverridden ? check.result : null,
    measuredAt: check?.measuredAt ?? toCalendarDate(now),
    partIds: check?.partIds ?? [],
    notes: check?.notes ?? '',
    photos: [],
  };
}
