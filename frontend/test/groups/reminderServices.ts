import { FakeLinkSource } from '../fakes/FakeLinkSource';
import { FakeNotifier } from '../fakes/FakeNotifier';
import type { TestDatabase } from '../testDatabase';

export function createFakeReminderServices(database: TestDatabase) {
  return { notifier: new FakeNotifier(database.clock), appLinks: new FakeLinkSource() };
}
