import type { CloudMirror } from '../cloudMirror';
import type { FileTransfer } from '../fileTransfer';
import type { NetworkMonitor } from '../networkMonitor';
import type { SecretStore } from '../secretStore';

export interface SyncServices {
  /** Null when the build has no sync server. */
  syncBaseUrl: string | null;
  /** Null on every platform but iOS. */
  cloudMirror: CloudMirror | null;
  secretStore: SecretStore;
  fileTransfer: FileTransfer;
  networkMonitor: NetworkMonitor;
  /** Returns cryptographically secure random bytes. */
  generateRandomBytes: (byteCount: number) => Uint8Array;
}
