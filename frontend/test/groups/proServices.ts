import { createBillingStub } from '../fakes/createBillingStub';
import type { TestDatabase } from '../testDatabase';

export function createFakeProServices(_database: TestDatabase) {
  return { billing: createBillingStub() };
}
