import { addNetworkStateListener } from 'expo-network';

import { deviceNetworkMonitor } from './deviceNetworkMonitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

test.each([
  ['a lost connection', [OFFLINE], 0],
  ['a repeated state', [WIFI, WIFI], 1],
  ['a reconnection', [WIFI, OFFLINE, WIFI], 2],
  ['a change of network', [WIFI, { ...WIFI, type: 'CELLULAR' }], 2],
  ['a network that gains internet access', [{ ...WIFI, isInternetReachable: false }, WIFI], 2],
])('counts the connections in %s', (_description, states, expectedCount) => {
  const listener = jest.fn();
  deviceNetworkMonitor.subscribe(listener);
  states.forEach((state) => addNetworkStateListener.mock.lastCall[0](state));
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
