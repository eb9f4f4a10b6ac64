import { App } from '@fendertag/frontend/src/App';
import type { Services } from '@fendertag/frontend/src/services/services';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** The dynamic imports keep native-only libraries out of the browser bundle, and stand-ins off the phone. */
async function createDevServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return createBrowserServices();
  } else {
    const { createPhoneServices } = await import('./phone/createPhoneServices');
    return createPhoneServices();
  }
}

export function DevRoot() {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void createDevServices().then(setServices), []);
  return services && <App services={services} />;
}
