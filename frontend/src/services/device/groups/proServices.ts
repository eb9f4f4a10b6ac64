import type { ProServices } from '../../groups/proServices';
import { deviceBilling } from '../deviceBilling';
import { deviceKeepAwake } from '../deviceKeepAwake';
import { readDeviceLocale } from '../deviceLocale';
import { createDeviceSpeechRecognizer } from '../deviceSpeechRecognizer';

export function createDeviceProServices(_storageName: string): ProServices {
  return {
    billing: deviceBilling,
    keepAwake: deviceKeepAwake,
    speechRecognizer: createDeviceSpeechRecognizer(readDeviceLocale().languageTag),
  };
}
