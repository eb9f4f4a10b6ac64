import type { Formatters } from './formatters';
import { isRetryable, type SyncFailure, type SyncStatus } from './syncStatus';
import { joinDetails } from './text';

export interface SyncSummary {
  kind: 'synced' | 'active' | 'pending' | 'error';
  title: string;
  /** Why sync is not finished. */
  explanation?: string;
  lastSyncText: string;
  /** The progress of the photos, from 0 to 1. */
  fraction?: number;
}

const GENERIC_EXPLANATION = 'Sync didn’t finish. It will try again.';

const FAILURE_EXPLANATIONS: Record<SyncFailure, string> = {
  unreachable: 'The sync server can’t be reached. It will try again.',
  serverError: 'The sync server is busy. It will try again.',
  disconnected: 'This device was disconnected. Your records are safe here.',
  tooLarge: GENERIC_EXPLANATION,
  quotaExceeded: 'Your sync storage is full. Delete photos and empty the Trash.',
  updateRequired: 'Another device has a newer Fendertag. Update the app.',
  storageFull: 'Your phone is out of storage. Free some space.',
  filesPending: 'Waiting for files from another device.',
  cloudUnavailable: 'Sign in to iCloud and turn on iCloud Drive.',
  cloudAccountChanged: 'The iCloud account changed, or its copy was deleted.',
  unknown: GENERIC_EXPLANATION,
};

export function summarizeProLapse({ lastSyncText }: SyncSummary): SyncSummary {
  return {
    kind: 'pending',
    title: 'Sync paused',
    explanation: 'Sync needs Pro. Your changes wait on this device.',
    lastSyncText,
  };
}

function formatLastSync(timestamp: string | null, { formatDateTime }: Formatters): string {
  return timestamp === null ? 'Not synced yet' : `Last synced ${formatDateTime(new Date(timestamp))}`;
}

export function summarizeServerSync(status: SyncStatus, formatters: Formatters): SyncSummary {
  const { pendingRecordCount, rejectedRecordCount, pendingPhotoCount, photoCount, lastSyncedAt, loops } = status;
  const { formatCount, formatNumber } = formatters;
  const failure = loops.records.failure ?? loops.photos.failure;
  const details = {
    explanation: failure ? FAILURE_EXPLANATIONS[failure] : undefined,
    lastSyncText: formatLastSync(lastSyncedAt, formatters),
  };
  if (failure && !isRetryable(failure)) return { kind: 'error', title: 'Sync stopped', ...details };

  const kind = failure ? 'pending' : 'active';
  if (pendingRecordCount > 0 || loops.records.failure || lastSyncedAt === null) {
    const label = loops.records.isRunning && !failure ? 'Syncing' : 'Sync pending';
    const countText = pendingRecordCount > 0 ? formatCount(pendingRecordCount, 'change') : null;
    return { kind, title: joinDetails(label, countText), ...details };
  }
  if (pendingPhotoCount > 0) {
    const syncedCount = photoCount - pendingPhotoCount;
    const title = `${formatNumber(syncedCount)} of ${formatCount(photoCount, 'photo')} synced`;
    return { kind, title, fraction: syncedCount / photoCount, ...details };
  }
  if (rejectedRecordCount > 0) {
    return { kind: 'pending', title: `Synced, except ${formatCount(rejectedRecordCount, 'record')}`, ...details };
  }
  return { kind: 'synced', title: 'Up to date', lastSyncText: details.lastSyncText };
}

export function summarizeCloudSync({ loops, lastMirroredAt }: SyncStatus, formatters: Formatters): SyncSummary {
  const { failure } = loops.cloud;
  const lastSyncText = formatLastSync(lastMirroredAt, formatters);
  if (failure) {
    const isPaused = failure === 'cloudAccountChanged' || !isRetryable(failure);
    return {
      kind: isPaused ? 'error' : 'pending',
      title: isPaused ? 'iCloud paused' : 'iCloud pending',
      explanation: FAILURE_EXPLANATIONS[failure],
      lastSyncText,
    };
  }
  return lastMirroredAt
    ? { kind: 'synced', title: 'Copied to iCloud', lastSyncText }
    : { kind: 'active', title: 'Copying to iCloud', lastSyncText };
}
