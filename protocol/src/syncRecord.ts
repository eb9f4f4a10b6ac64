import { z } from 'zod';

/** The limit for a whole record as UTF-8 JSON. */
export const MAX_RECORD_BYTES = 64 * 1024;
export const OVERSIZED_RECORD_REASON = `data: The record exceeds ${MAX_RECORD_BYTES} bytes`;

/** Ids are used in file names and URLs, so they hold no path or query characters. */
export const idSchema = z.string().regex(/^[\w-]{1,80}$/);

/** One fixed-width UTC format, so that timestamps sort as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** The envelope. `type` and `data` are open, so that a newer app needs no newer server. */
export const syncRecordSchema = z
  .object({
    type: z.string().regex(/^[A-Za-z]{1,40}$/),
    id: idSchema,
    schemaVersion: z.int32().positive(),
    updatedAt: timestampSchema,
    changeId: idSchema,
    isTombstone: z.boolean(),
    data: z.record(z.string(), z.unknown()).nullable(),
  })
  .refine((record) => record.isTombstone === (record.data === null), {
    path: ['data'],
    error: 'Must be null if and only if isTombstone is true',
  });

export type SyncRecord = z.infer<typeof syncRecordSchema>;

export interface RecordKey {
  type: string;
  id: string;
}

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

/** Returns the first issue of `error` as "field: problem". */
export function describeValidationError({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
