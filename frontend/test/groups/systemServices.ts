import type { TestDatabase } from '../testDatabase';

export function createFakeSystemServices(_database: TestDatabase) {
  return {};
}
