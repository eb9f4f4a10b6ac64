import { useQuery } from '@tanstack/react-query';

import { listRejections } from '../db/rejectedRecords';
import { UserFacingError } from '../domain/errors';
import { getTemporaryPath } from '../domain/filePaths';
import { formatPairingCode } from '../domain/pairingCode';
import type { SyncStatus } from '../domain/syncStatus';
import { summarizeCloudSync, summarizeProLapse, summarizeServerSync, type SyncSummary } from '../domain/syncStatusText';
import { useIsPro } from '../store/entitlementStore';
import { getSyncEngine, useSyncStatus } from '../store/syncStore';
import type { SyncEngine } from '../sync/SyncEngine';
import { usePagedQuery, type QueryState } from './useDatabaseQuery';
import { useErrorReporter } from './useErrorReporter';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

/** Describes the sync server's state, or iCloud's in a build without a server. */
export function useSyncSummary(status: SyncStatus): SyncSummary {
  const { syncBaseUrl } = useServices();
  const formatters = useFormatters();
  const isPro = useIsPro();
  const summary = syncBaseUrl ? summarizeServerSync(status, formatters) : summarizeCloudSync(status, formatters);
  return isPro ? summary : summarizeProLapse(summary);
}

/** Returns a function that runs a command of the engine, reports its failure, and resolves to whether it succeeded. */
export function useSyncCommand() {
  const reportError = useErrorReporter();
  return async (
    command: (engine: SyncEngine) => Promise<void>,
    failureMessage = 'That didn’t work. Try again.',
  ): Promise<boolean> => {
    try {
      await command(getSyncEngine());
      return true;
    } catch (error) {
      reportError(error, failureMessage);
      return false;
    }
  };
}

export function usePairingCode(): QueryState<string> {
  const { secretStore } = useServices();
  async function readPairingCode() {
    const token = await secretStore.readSecret('syncToken');
    if (token) return formatPairingCode(token);
    throw new UserFacingError(
      'The secret store has no syncToken',
      'This device has no pairing code. Reconnect it first.',
    );
  }
  return useQuery({ queryKey: ['pairingCode'], queryFn: readPairingCode });
}

export function useSharePairingCode(): (code: string) => Promise<void> {
  const { fileStore, sharer, generateId } = useServices();
  const reportError = useErrorReporter();
  return async (code) => {
    const path = getTemporaryPath(generateId(), 'Fendertag pairing code', 'txt');
    try {
      await fileStore.writeFile(path, code);
      await sharer.shareFile(path, 'text/plain');
    } catch (error) {
      reportError(error, 'The code couldn’t be saved. Try again.');
    }
  };
}

export function useRejections() {
  // Setting a record aside changes no synced record, so no commit reloads this query.
  const rejectedRecordCount = useSyncStatus()?.rejectedRecordCount;
  return usePagedQuery(['rejections', rejectedRecordCount], listRejections, (entries) => entries.length);
}
