import type { Billing } from '../billing';
import type { KeepAwake } from '../keepAwake';
import type { SpeechRecognizer } from '../speechRecognizer';

export interface ProServices {
  billing: Billing;
  keepAwake: KeepAwake;
  speechRecognizer: SpeechRecognizer;
}
