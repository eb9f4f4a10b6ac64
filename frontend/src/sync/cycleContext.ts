import type { Database } from '../db/database';
import type { FileStore } from '../services/fileStore';

/** What one cycle of any sync loop works with. */
export interface CycleContext {
  database: Database;
  fileStore: FileStore;
  signal: AbortSignal;
  /** Called after each step that changes the pending counts. */
  onProgress: () => void;
}
