import { MAX_BATCH_BYTES, type PushResponse } from '@fendertag/protocol';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { parseInput } from '../httpError';
import { parsePushBody } from '../pushBody';
import { assertWithinQuota, writeToSpace } from '../spaceRules';
import type { SerializedRecord, SpaceTransaction } from '../storage/spaceStore';
import type { RouteContext } from './routeContext';

const pullQuerySchema = z.object({ since: z.iso.datetime({ offset: true }).optional() });

export function registerRecordRoutes(app: FastifyInstance, { spaceStore, mediaStore, limits }: RouteContext): void {
  /** The space's lock makes pushes commit in `storedAtMs` order, so a pull cursor never passes an uncommitted row. */
  async function storeRecords(transaction: SpaceTransaction, records: SerializedRecord[]): Promise<void> {
    const { space } = transaction;
    const firstStoredAtMs = Math.max(space.lastStoredAtMs + 1, Date.now());
    const { storedIndexes, addedBytes } = await transaction.upsertRecords(records, firstStoredAtMs);
    if (storedIndexes.length === 0) return;

    const deletedPhotoIds = storedIndexes
      .flatMap((index) => records[index] ?? [])
      .filter((record) => record.type === 'photo' && record.isTombstone)
      .map((record) => record.id);
    const netAddedBytes = addedBytes - (await transaction.deleteMediaSizes(deletedPhotoIds));
    assertWithinQuota(space, netAddedBytes, limits.spaceQuotaBytes);
    await transaction.updateSpace({
      lastStoredAtMs: firstStoredAtMs + Math.max(...storedIndexes),
      usedBytes: space.usedBytes + netAddedBytes,
    });
    await mediaStore.deleteMedia(space, deletedPhotoIds);
  }

  app.post('/sync/push', { bodyLimit: MAX_BATCH_BYTES }, async (request): Promise<PushResponse> => {
    const { records, rejected } = parsePushBody(request.body);
    return writeToSpace(spaceStore, request.space, async (transaction) => {
      await storeRecords(transaction, records);
      return { epoch: transaction.space.epoch, rejected };
    });
  });

  app.get('/sync/pull', async ({ space, query }, reply) => {
    const { since } = parseInput(pullQuerySchema, query);
    const sinceMs = since === undefined ? 0 : Date.parse(since);
    const records = sinceMs < space.lastStoredAtMs ? await spaceStore.listRecords(space, sinceMs) : [];
    const nextSinceMs = records.at(-1)?.storedAtMs ?? sinceMs;
    const nextSince = new Date(nextSinceMs).toISOString();
    const hasMore = records.length > 0 && nextSinceMs < space.lastStoredAtMs;

    // The records are stored as JSON, so they are joined instead of parsed and serialized again.
    const recordsJson = records.map((record) => record.json).join(',');
    reply.type('application/json');
    return `{"epoch":"${space.epoch}","records":[${recordsJson}],"nextSince":"${nextSince}","hasMore":${hasMore}}`;
  });
}
