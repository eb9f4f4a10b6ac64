import { z } from 'zod';

import { syncRecordSchema, timestampSchema } from './syncRecord';

/** The limits of one push request and of one pull page. */
export const MAX_BATCH_RECORD_COUNT = 500;
export const MAX_BATCH_BYTES = 2 * 1024 * 1024;

export const MAX_MEDIA_BYTES = 25 * 1024 * 1024;

const rejectedRecordSchema = z.object({ type: z.string(), id: z.string(), reason: z.string() });

export const pushResponseSchema = z.object({ epoch: z.string(), rejected: z.array(rejectedRecordSchema) });

export const pullResponseSchema = z.object({
  epoch: z.string(),
  records: z.array(syncRecordSchema),
  nextSince: timestampSchema,
  hasMore: z.boolean(),
});

export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
