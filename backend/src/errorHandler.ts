import { MAX_BATCH_BYTES } from '@fendertag/protocol';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';

import { HttpError } from './httpError';
import type { RouteContext } from './routes/routeContext';

/** Replaces the messages of Fastify's errors that do not name the field. */
const MESSAGES_BY_ERROR_CODE: Partial<Record<string, string>> = {
  FST_ERR_CTP_BODY_TOO_LARGE: `body: The request exceeds ${MAX_BATCH_BYTES} bytes`,
  FST_ERR_CTP_EMPTY_JSON_BODY: 'body: Invalid JSON',
  FST_ERR_CTP_INVALID_JSON_BODY: 'body: Invalid JSON',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'content-type: Expected application/json for records or image/jpeg for a photo',
};

/** The message of a `DrizzleQueryError` lists the bound parameters, which hold users' records. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function registerErrorHandler(app: FastifyInstance, { spaceStore }: RouteContext): void {
  async function convertToHttpError(error: FastifyError, request: FastifyRequest): Promise<HttpError> {
    if (error instanceof HttpError) return error;
    if (error.statusCode !== undefined && error.statusCode < 500) {
      return new HttpError(error.statusCode, MESSAGES_BY_ERROR_CODE[error.code] ?? error.message);
    }
    if (error === request.raw.errored) return new HttpError(400, 'body: The request ended early');

    request.log.error({ err: unwrapQueryError(error) }, 'Request failed');
    return (await spaceStore.isReachable())
      ? new HttpError(500, 'Internal server error')
      : new HttpError(503, 'The database is unreachable');
  }

  app.setErrorHandler<FastifyError>(async (error, request, reply) => {
    const { statusCode, message } = await convertToHttpError(error, request);
    return reply.code(statusCode).send({ message });
  });
}
