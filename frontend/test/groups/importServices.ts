import type { TestDatabase } from '../testDatabase';

export function createFakeImportServices(_database: TestDatabase) {
  return {};
}
