import { create } from 'zustand';

import type { SyncStatus } from '../domain/syncStatus';
import type { SyncEngine } from '../sync/SyncEngine';

interface SyncState {
  /** Null only until `useSyncScheduling` has mounted. */
  engine: SyncEngine | null;
  status: SyncStatus | null;
}

const useSyncStore = create<SyncState>(() => ({ engine: null, status: null }));

export function publishSyncEngine(engine: SyncEngine): void {
  useSyncStore.setState({ engine, status: null });
}

export function publishSyncStatus(status: SyncStatus | null): void {
  useSyncStore.setState({ status });
}

export function getSyncEngine(): SyncEngine {
  const { engine } = useSyncStore.getState();
  if (!engine) throw new Error('getSyncEngine was called before publishSyncEngine');
  return engine;
}

/** Returns null while sync is off. */
export function useSyncStatus(): SyncStatus | null {
  return useSyncStore(({ status }) => status);
}
