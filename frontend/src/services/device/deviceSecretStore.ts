import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretName, SecretStore } from '../secretStore';

/** The default is unreadable once the screen locks, which is when the last sync of a session runs. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceSecretStore(storageName: string): SecretStore {
  const getKey = (name: SecretName) => `${storageName}.${name}`;
  return {
    readSecret: (name) => getItemAsync(getKey(name), OPTIONS),
    writeSecret: (name, value) => setItemAsync(getKey(name), value, OPTIONS),
    deleteSecret: (name) => deleteItemAsync(getKey(name), OPTIONS),
  };
}
