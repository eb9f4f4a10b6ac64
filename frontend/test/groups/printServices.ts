import type { TestDatabase } from '../testDatabase';

export function createFakePrintServices(_database: TestDatabase) {
  return {};
}
