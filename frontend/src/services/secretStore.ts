export type SecretName = 'syncToken' | 'cloudDeviceId';

/** Values that never leave this device, not even in a system backup. */
export interface SecretStore {
  /** Resolves to null when no value is stored, and rejects when the store is locked or damaged. */
  readSecret: (name: SecretName) => Promise<string | null>;
  writeSecret: (name: SecretName, value: string) => Promise<void>;
  deleteSecret: (name: SecretName) => Promise<void>;
}
