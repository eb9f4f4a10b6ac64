import type { NetworkMonitor } from '@fendertag/frontend/src/services/networkMonitor';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};
