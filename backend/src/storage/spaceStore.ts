import type { RecordKey, RecordVersion } from '@fendertag/protocol';

/** The records and photos that one token gives access to. */
export interface Space {
  id: number;
  tokenHash: string;
  /** Changes when the space may have lost data, which makes its devices send everything again. */
  epoch: string;
  isRevoked: boolean;
  /** The greatest `storedAtMs` of its records. */
  lastStoredAtMs: number;
  usedBytes: number;
}

export interface SerializedRecord extends RecordKey, RecordVersion {
  isTombstone: boolean;
  /** The whole envelope, as a pull returns it. */
  json: string;
}

export interface StoredRecord {
  json: string;
  storedAtMs: number;
}

export interface UpsertResult {
  /** The indexes of the records that won and were stored. */
  storedIndexes: number[];
  addedBytes: number;
}

/** The writes to one locked space. */
export interface SpaceTransaction {
  /** The space as it was when the lock was acquired. */
  space: Space;
  /** Stores each record that wins over the stored version, at `firstStoredAtMs` plus its index. Keys must be unique. */
  upsertRecords: (records: SerializedRecord[], firstStoredAtMs: number) => Promise<UpsertResult>;
  insertMediaSize: (photoId: string, byteCount: number) => Promise<void>;
  /** Returns the sum of the deleted sizes. */
  deleteMediaSizes: (photoIds: string[]) => Promise<number>;
  /** Deletes all records and media sizes. */
  deleteContents: () => Promise<void>;
  updateSpace: (changes: Partial<Omit<Space, 'id' | 'tokenHash'>>) => Promise<void>;
}

export interface SpaceStore {
  isReachable: () => Promise<boolean>;
  findSpace: (tokenHash: string) => Promise<Space | null>;
  /** Returns the existing space when a concurrent request has created it. */
  createSpace: (tokenHash: string) => Promise<Space>;
  /** Returns the records stored after `sinceMs` in that order, up to `MAX_BATCH_RECORD_COUNT` and `MAX_BATCH_BYTES`. */
  listRecords: (space: Space, sinceMs: number) => Promise<StoredRecord[]>;
  /** Runs `operation` under the space's lock, and discards its writes if it throws. */
  lockSpace: <Result>(space: Space, operation: (transaction: SpaceTransaction) => Promise<Result>) => Promise<Result>;
}
