import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';

import { appendTranscript } from '../../domain/dictation';
import type { SpeechEndReason, SpeechListener, SpeechSession } from '../speechRecognizer';

/** Every other error code is an interruption. */
const END_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechEndReason>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'not-allowed': 'disabled',
  'service-not-allowed': 'disabled',
  'language-not-supported': 'disabled',
};

/** `languageTag` must be an installed locale from `findOnDeviceLocale`, or audio can reach the network. */
export function createSpeechSession(languageTag: string): SpeechSession {
  let subscriptions: { remove: () => void }[] = [];

  function removeListeners() {
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions = [];
  }

  function cancel() {
    if (subscriptions.length === 0) return;
    removeListeners();
    ExpoSpeechRecognitionModule.abort();
  }

  function start({ onTranscript, onEnd }: SpeechListener) {
    let finalText = '';
    let transcript = '';
    subscriptions = [
      // Each result holds only the words since the last final result.
      ExpoSpeechRecognitionModule.addListener('result', ({ results: [bestResult], isFinal }) => {
        if (bestResult?.transcript.trim()) transcript = appendTranscript(finalText, bestResult.transcript);
        if (isFinal) finalText = transcript;
        onTranscript(transcript);
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        // On iOS, some errors are not followed by an end event.
        cancel();
        const reason = END_REASONS[error] ?? 'interrupted';
        onEnd(reason === 'noSpeech' && transcript !== '' ? 'finished' : reason);
      }),
      ExpoSpeechRecognitionModule.addListener('end', () => {
        removeListeners();
        onEnd('finished');
      }),
    ];
    ExpoSpeechRecognitionModule.start({
      lang: languageTag,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      iosTaskHint: 'dictation',
    });
  }

  return { start, stop: () => ExpoSpeechRecognitionModule.stop(), cancel };
}
