import { isStorageFullError } from './errors';
import { NewerSchemaError } from './syncRecords';

export type SyncFailure =
  | 'unreachable'
  | 'serverError'
  | 'disconnected'
  | 'tooLarge'
  | 'quotaExceeded'
  | 'updateRequired'
  | 'storageFull'
  | 'filesPending'
  | 'cloudUnavailable'
  | 'cloudAccountChanged'
  | 'unknown';

export class SyncError extends Error {
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'SyncError';
    this.failure = failure;
  }
}

export function getSyncFailure(error: unknown): SyncFailure {
  if (isStorageFullError(error)) return 'storageFull';
  if (error instanceof NewerSchemaError) return 'updateRequired';
  return error instanceof SyncError ? error.failure : 'unknown';
}

/** False for the failures that only the builder can resolve. */
export function isRetryable(failure: SyncFailure): boolean {
  return failure !== 'disconnected' && failure !== 'updateRequired';
}

export interface LoopState {
  isRunning: boolean;
  /** The outcome of the last cycle. */
  failure: SyncFailure | null;
}

/** Records and photos go to the server in separate loops, so that a slow photo never delays a record. */
export type LoopName = 'records' | 'photos' | 'cloud';

/** The part of the status that is read from the database. */
export interface SyncProgress {
  lastSyncedAt: string | null;
  lastMirroredAt: string | null;
  pendingRecordCount: number;
  rejectedRecordCount: number;
  photoCount: number;
  pendingPhotoCount: number;
}

export interface SyncStatus extends SyncProgress {
  loops: Record<LoopName, LoopState>;
}
