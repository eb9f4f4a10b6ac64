import { z } from 'zod';

import type { ParseResult } from '../parseResult';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../text';

function createTextSchema(maxLength: number) {
  return (
    z
      .string()
      // SQLite on iOS ends a bound string at U+0000, which pasted text can contain.
      .overwrite((text) => text.replaceAll('\u0000', '').trim())
      .max(maxLength, {
        error: ({ input }) => `Keep this to ${maxLength} characters. It has ${String(input).length}.`,
      })
  );
}

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

/** Single-line text that is stored as null when empty. */
export const optionalTextSchema = createTextSchema(MAX_NAME_LENGTH).transform((text) => text || null);

export function createRequiredTextSchema(emptyMessage: string) {
  return createTextSchema(MAX_NAME_LENGTH).min(1, emptyMessage);
}

/** Inside a zod transform, returns the value of `result` or reports its message under `fieldName`. */
export function unwrapField<Value>(context: z.RefinementCtx, fieldName: string, result: ParseResult<Value>): Value {
  if (result.ok) return result.value;
  context.addIssue({ code: 'custom', path: [fieldName], message: result.message });
  return z.NEVER;
}

/**
 * Runs a field schema as a parser. zod skips an object's transform when a field fails, so a form with
 * dependent fields parses every field inside its transform, and reports all errors at once.
 */
export function parseField<Value>(schema: z.ZodType<Value, string>, text: string): ParseResult<Value> {
  const result = schema.safeParse(text);
  return result.success
    ? { ok: true, value: result.data }
    : { ok: false, message: result.error.issues.map((issue) => issue.message).join(' ') };
}
