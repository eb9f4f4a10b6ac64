import type { TestDatabase } from '../testDatabase';

export function createFakePhotoServices(_database: TestDatabase) {
  return {};
}
