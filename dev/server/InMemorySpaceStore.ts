import { randomUUID } from 'node:crypto';

import type {
  SerializedRecord,
  Space,
  SpaceStore,
  SpaceTransaction,
  StoredRecord,
} from '@fendertag/backend/src/storage/spaceStore';
import { compareRecordVersions, formatRecordKey, MAX_BATCH_BYTES, MAX_BATCH_RECORD_COUNT } from '@fendertag/protocol';
import { Mutex } from 'async-mutex';

interface SpaceContents {
  space: Space;
  /** In `storedAtMs` order. */
  records: Map<string, SerializedRecord & StoredRecord>;
  mediaSizes: Map<string, number>;
}

function createTransaction(draft: SpaceContents): SpaceTransaction {
  return {
    space: draft.space,

    async upsertRecords(records, firstStoredAtMs) {
      const storedIndexes: number[] = [];
      let addedBytes = 0;
      for (const [index, record] of records.entries()) {
        const key = formatRecordKey(record);
        const storedRecord = draft.records.get(key);
        if (storedRecord && compareRecordVersions(record, storedRecord) <= 0) continue;
        draft.records.delete(key);
        draft.records.set(key, { ...record, storedAtMs: firstStoredAtMs + index });
        storedIndexes.push(index);
        addedBytes += Buffer.byteLength(record.json) - Buffer.byteLength(storedRecord?.json ?? '');
      }
      return { storedIndexes, addedBytes };
    },

    async insertMediaSize(photoId, byteCount) {
      draft.mediaSizes.set(photoId, byteCount);
    },

    async deleteMediaSizes(photoIds) {
      const deletedBytes = photoIds.reduce((sum, photoId) => sum + (draft.mediaSizes.get(photoId) ?? 0), 0);
      photoIds.forEach((photoId) => draft.mediaSizes.delete(photoId));
      return deletedBytes;
    },

    async deleteContents() {
      draft.records.clear();
      draft.mediaSizes.clear();
    },

    async updateSpace(changes) {
      draft.space = { ...draft.space, ...changes };
    },
  };
}

export class InMemorySpaceStore implements SpaceStore {
  private readonly contentsByTokenHash = new Map<string, SpaceContents>();
  private readonly mutex = new Mutex();

  async isReachable() {
    return true;
  }

  async findSpace(tokenHash: string) {
    return this.contentsByTokenHash.get(tokenHash)?.space ?? null;
  }

  async createSpace(tokenHash: string) {
    return this.getOrCreateContents(tokenHash).space;
  }

  async listRecords({ tokenHash }: Space, sinceMs: number) {
    const page: StoredRecord[] = [];
    let byteCount = 0;
    for (const record of this.getOrCreateContents(tokenHash).records.values()) {
      if (record.storedAtMs <= sinceMs) continue;
      byteCount += Buffer.byteLength(record.json);
      if (page.length === MAX_BATCH_RECORD_COUNT || byteCount > MAX_BATCH_BYTES) break;
      page.push(record);
    }
    return page;
  }

  lockSpace<Result>({ tokenHash }: Space, operation: (transaction: SpaceTransaction) => Promise<Result>) {
    return this.mutex.runExclusive(async () => {
      const { space, records, mediaSizes } = this.getOrCreateContents(tokenHash);
      const draft = { space, records: new Map(records), mediaSizes: new Map(mediaSizes) };
      const result = await operation(createTransaction(draft));
      this.contentsByTokenHash.set(tokenHash, draft);
      return result;
    });
  }

  private getOrCreateContents(tokenHash: string): SpaceContents {
    const id = this.contentsByTokenHash.size + 1;
    const contents = this.contentsByTokenHash.get(tokenHash) ?? {
      space: { id, tokenHash, epoch: randomUUID(), isRevoked: false, lastStoredAtMs: 0, usedBytes: 0 },
      records: new Map(),
      mediaSizes: new Map(),
    };
    this.contentsByTokenHash.set(tokenHash, contents);
    return contents;
  }
}
