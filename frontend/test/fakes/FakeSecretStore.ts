import type { SecretName, SecretStore } from '../../src/services/secretStore';

export class FakeSecretStore implements SecretStore {
  readonly secrets = new Map<SecretName, string>();
  /** While set, reads reject as they do on a locked or damaged store. */
  isLocked = false;

  readSecret = async (name: SecretName) => {
    if (this.isLocked) throw new Error('User interaction is not allowed');
    return this.secrets.get(name) ?? null;
  };
  writeSecret = async (name: SecretName, value: string) => void this.secrets.set(name, value);
  deleteSecret = async (name: SecretName) => void this.secrets.delete(name);
}
