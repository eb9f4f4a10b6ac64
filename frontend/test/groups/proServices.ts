import { createBillingStub } from '../fakes/createBillingStub';
import { FakeKeepAwake } from '../fakes/FakeKeepAwake';
import { FakeSpeechRecognizer } from '../fakes/FakeSpeechRecognizer';
import type { TestDatabase } from '../testDatabase';

export function createFakeProServices(_database: TestDatabase) {
  return { billing: createBillingStub(), keepAwake: new FakeKeepAwake(), speechRecognizer: new FakeSpeechRecognizer() };
}
