import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { createDeviceSecretStore } from './deviceSecretStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const secretStore = createDeviceSecretStore('fendertag');

test('stores a secret so that it does not move to another device', async () => {
  await secretStore.writeSecret('syncToken', 'token');
  expect(setItemAsync).toHaveBeenCalledWith('fendertag.syncToken', 'token', { keychainAccessible: 'this device only' });
});

test('reads a missing secret as null', async () => {
  getItemAsync.mockResolvedValue(null);
  expect(await secretStore.readSecret('syncToken')).toBeNull();
});

test('does not take a failed read for a missing secret', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(secretStore.readSecret('syncToken')).rejects.toThrow('not allowed');
});
