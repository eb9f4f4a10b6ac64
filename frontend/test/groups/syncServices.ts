import type { TestDatabase } from '../testDatabase';

export function createFakeSyncServices(_database: TestDatabase) {
  return {};
}
