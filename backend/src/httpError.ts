import { describeValidationError } from '@fendertag/protocol';
import type { z } from 'zod';

/** An error whose status and message are sent to the client. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.name = 'HttpError';
    this.statusCode = statusCode;
  }
}

/** Throws a 400 that names the invalid field of `input`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError(400, describeValidationError(result.error));
  return result.data;
}
