import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { flushUpdates } from '../../../test/interactions';

// jest-expo mocks the native side of most Expo modules. These mocks cover the rest.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const connection = jest.requireActual('../../../test/nodeConnection').createNodeConnection();
    return {
      prepareAsync: async (sql) => ({
        executeForRawResultAsync: async (params) => ({ getAllAsync: () => connection.execute(sql, params) }),
        finalizeAsync: async () => {},
      }),
    };
  },
}));
jest.mock('expo-sqlite/kv-store', () => ({ Storage: { setItem: async () => {} } }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => {} }) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationReceivedListener: () => ({ remove: () => {} }),
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
  clearLastNotificationResponse: () => {},
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: () => {},
}));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateSnapshot: () => {} }) }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo-speech-recognition', () => ({}));
NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };

if (Platform.OS === 'ios') {
  Object.assign(globalThis.expo.modules, {
    FendertagSpotlight: { replaceItems: async () => {}, takeOpenedUrl: async () => null },
    FendertagStoreKit: { getLatestTransactions: async () => [] },
  });
}

test('the production entry reaches Builds on the device services, and no startup task fails', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const logSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
  jest.requireActual('../../../index');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main');
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByText('Create your first build')).toBeOnTheScreen();
  await flushUpdates();
  expect(logSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
