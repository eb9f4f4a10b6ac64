import type { TestDatabase } from '../testDatabase';

export function createFakeProServices(_database: TestDatabase) {
  return {};
}
