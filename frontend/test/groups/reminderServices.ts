import type { TestDatabase } from '../testDatabase';

export function createFakeReminderServices(_database: TestDatabase) {
  return {};
}
