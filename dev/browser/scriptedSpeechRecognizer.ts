import type {
  SpeechAvailability,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from '@fendertag/frontend/src/services/speechRecognizer';

import { previewParams } from './previewUrl';

const WORDS = 'Torqued the bracket bolts to 30 foot-pounds.'.split(' ');
const WORD_INTERVAL_MS = 200;
const UNAVAILABLE_STATES: SpeechAvailability[] = ['permissionDenied', 'modelMissing', 'unsupported'];

function createScriptedSession(): SpeechSession {
  let timers: ReturnType<typeof setTimeout>[] = [];
  let activeListener: SpeechListener | null = null;

  function cancel() {
    timers.forEach(clearTimeout);
  }

  return {
    start(listener) {
      activeListener = listener;
      timers = WORDS.map((_word, index) =>
        setTimeout(() => listener.onTranscript(WORDS.slice(0, index + 1).join(' ')), index * WORD_INTERVAL_MS),
      );
    },
    stop() {
      cancel();
      activeListener?.onEnd('finished');
    },
    cancel,
  };
}

/**
 * Emits a fixed sentence, because a browser's own recognition sends audio to a server.
 * The URL parameter `speech` sets the availability.
 */
export function createScriptedSpeechRecognizer(): SpeechRecognizer {
  let availability = UNAVAILABLE_STATES.find((state) => state === previewParams.get('speech')) ?? 'available';
  return {
    getAvailability: async () => availability,
    createSession: async () => (availability === 'available' ? createScriptedSession() : null),
    async downloadModel() {
      availability = 'available';
    },
  };
}
