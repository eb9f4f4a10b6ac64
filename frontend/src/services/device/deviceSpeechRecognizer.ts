import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { SpeechRecognizer } from '../speechRecognizer';
import { findOnDeviceLocale } from './speechLocale';
import { createSpeechSession } from './speechSession';

/** It requests only the microphone: the speech permission of iOS is the consent to recognition on a server. */
export function createDeviceSpeechRecognizer(languageTag: string): SpeechRecognizer {
  // Android still reports `canAskAgain` after the first refusal.
  let wasPermissionRefused = false;

  return {
    async getAvailability() {
      const locale = await findOnDeviceLocale(languageTag);
      if (!locale) return 'unsupported';
      if (!locale.isInstalled) return 'modelMissing';
      const { granted, canAskAgain } = await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync();
      return granted || (canAskAgain && !wasPermissionRefused) ? 'available' : 'permissionDenied';
    },

    async createSession() {
      const locale = await findOnDeviceLocale(languageTag);
      if (!locale?.isInstalled) return null;
      const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
      wasPermissionRefused = !granted;
      return granted ? createSpeechSession(locale.languageTag) : null;
    },

    async downloadModel() {
      const locale = await findOnDeviceLocale(languageTag);
      if (!locale || locale.isInstalled) return;
      await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: locale.languageTag });
    },
  };
}
