import { systemClock } from '@fendertag/frontend/src/services/clock';
import type { ProServices } from '@fendertag/frontend/src/services/groups/proServices';

import { FakeBilling } from '../../billing/FakeBilling';
import { readScenario } from '../previewUrl';
import { createScriptedSpeechRecognizer } from '../scriptedSpeechRecognizer';

export function createBrowserProServices(_storageName: string): ProServices {
  return {
    billing: new FakeBilling(readScenario(), localStorage, systemClock),
    keepAwake: { activate() {}, deactivate() {} },
    speechRecognizer: createScriptedSpeechRecognizer(),
  };
}
