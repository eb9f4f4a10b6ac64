import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsPro } from '../store/entitlementStore';
import { publishSyncEngine, publishSyncStatus } from '../store/syncStore';
import { SyncEngine } from '../sync/SyncEngine';
import { useDatabase } from './useDatabase';
import { useServices } from './useServices';

/** Creates the sync engine, and connects it to commits, the app state, the network and the tier. */
export function useSyncScheduling(): void {
  const database = useDatabase();
  const services = useServices();
  const isPro = useIsPro();
  const [engine] = useState(() => new SyncEngine(database, services, publishSyncStatus));

  useEffect(() => {
    publishSyncEngine(engine);
    const unsubscribeFromCommits = database.subscribe(() => engine.handleCommit());
    const unsubscribeFromNetwork = services.networkMonitor.subscribe(() => engine.requestSync());
    // Timers stop in the background, so the last changes are sent when the app goes there.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') engine.requestSync();
    });
    return () => {
      unsubscribeFromCommits();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [database, engine, services]);

  useEffect(() => {
    engine.setAllowed(isPro).catch(console.error);
    return () => void engine.setAllowed(false);
  }, [engine, isPro]);
}
