import type { SecretStore } from '@fendertag/frontend/src/services/secretStore';

export function createBrowserSecretStore(storageName: string): SecretStore {
  return {
    readSecret: async (name) => localStorage.getItem(`${storageName}.${name}`),
    writeSecret: async (name, value) => localStorage.setItem(`${storageName}.${name}`, value),
    deleteSecret: async (name) => localStorage.removeItem(`${storageName}.${name}`),
  };
}
