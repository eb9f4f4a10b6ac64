import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from '../networkMonitor';

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let previousStateKey = '';
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android repeats the state whenever the signal strength changes.
      const stateKey = [type, isConnected, isInternetReachable].join();
      if (isConnected && stateKey !== previousStateKey) listener();
      previousStateKey = stateKey;
    });
    return () => subscription.remove();
  },
};
