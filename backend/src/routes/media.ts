import type { Readable } from 'node:stream';

import { idSchema, MAX_MEDIA_BYTES } from '@fendertag/protocol';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { HttpError, parseInput } from '../httpError';
import { assertWithinQuota, writeToSpace } from '../spaceRules';
import type { StagedMedia } from '../storage/mediaStore';
import type { SpaceTransaction } from '../storage/spaceStore';
import type { RouteContext } from './routeContext';

const MEDIA_TYPE = 'image/jpeg';
const paramsSchema = z.object({ photoId: idSchema });

function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > MAX_MEDIA_BYTES) throw new HttpError(413, `body: The photo exceeds ${MAX_MEDIA_BYTES} bytes`);
}

async function* readLimitedBody(body: Readable): AsyncGenerator<Buffer> {
  let byteCount = 0;
  // Destroying `body` would close the socket before the 413 is sent.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    assertWithinSizeLimit(byteCount);
    yield chunk;
  }
  if (byteCount === 0) throw new HttpError(400, 'body: The photo is empty');
}

export function registerMediaRoutes(app: FastifyInstance, { spaceStore, mediaStore, limits }: RouteContext): void {
  async function commitUpload(transaction: SpaceTransaction, photoId: string, upload: StagedMedia): Promise<void> {
    const { space } = transaction;
    const addedBytes = upload.byteCount - (await transaction.deleteMediaSizes([photoId]));
    assertWithinQuota(space, addedBytes, limits.spaceQuotaBytes);
    await transaction.insertMediaSize(photoId, upload.byteCount);
    await transaction.updateSpace({ usedBytes: space.usedBytes + addedBytes });
    await upload.commit(space, photoId);
  }

  // Leaves the body unread, for the route to stream.
  app.addContentTypeParser(MEDIA_TYPE, (_request, _payload, done) => done(null));

  app.put('/media/:photoId', async (request, reply) => {
    const { photoId } = parseInput(paramsSchema, request.params);
    if (request.mediaType !== MEDIA_TYPE) throw new HttpError(415, `content-type: Expected ${MEDIA_TYPE}`);
    assertWithinSizeLimit(Number(request.headers['content-length'] ?? 0));

    const upload = await mediaStore.stageMedia(readLimitedBody(request.raw));
    try {
      await writeToSpace(spaceStore, request.space, (transaction) => commitUpload(transaction, photoId, upload));
    } finally {
      await upload.discard();
    }
    return reply.code(204).send();
  });

  app.route({
    method: ['GET', 'HEAD'],
    url: '/media/:photoId',
    async handler(request, reply) {
      const { photoId } = parseInput(paramsSchema, request.params);
      const media = await mediaStore.findMedia(request.space, photoId);
      if (!media) throw new HttpError(404, `photoId: No photo has id ${photoId}`);
      reply.type(MEDIA_TYPE).header('content-length', media.byteCount);
      return reply.send(request.method === 'GET' ? media.openStream() : undefined);
    },
  });
}
