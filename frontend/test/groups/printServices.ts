import { FakeQrScanner } from '../fakes/FakeQrScanner';
import type { TestDatabase } from '../testDatabase';

export function createFakePrintServices(_database: TestDatabase) {
  return { qrScanner: new FakeQrScanner() };
}
