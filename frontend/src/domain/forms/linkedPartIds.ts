import { z } from 'zod';

/** Keeps a clearance check or a task within one 64 KiB sync record. */
const MAX_LINKED_PART_COUNT = 200;

export const linkedPartIdsSchema = z
  .array(z.string())
  .max(MAX_LINKED_PART_COUNT, `Choose up to ${MAX_LINKED_PART_COUNT} parts.`);
