import type { QueryClient } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { openDatabase, type Database } from '../db/database';
import { cachedEntitlement } from '../db/entitlement';
import { readSettings } from '../db/settings';
import type { Services } from '../services/services';
import { publishEntitlement } from '../store/entitlementStore';
import { publishSettings } from '../store/settingsStore';
import { createQueryClient } from './queryClient';
import { useServices } from './useServices';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; database: Database; queryClient: QueryClient };

async function startApp(services: Services): Promise<Startup> {
  try {
    const database = await openDatabase(services);
    publishSettings(await database.read((reader) => readSettings(reader, services.locale)));
    publishEntitlement(await database.read(cachedEntitlement.read), services.clock.getNow());
    return { status: 'ready', database, queryClient: createQueryClient(database) };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Opens the database and fills the stores while the splash screen is showing. */
export function useStartup() {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    if (startup.status === 'loading') void startApp(services).then(setStartup);
    else hideSplashScreen();
  }, [services, startup.status]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
