export type SpeechAvailability = 'available' | 'permissionDenied' | 'modelMissing' | 'unsupported';

/** `finished` is the only reason that is not a failure. */
export type SpeechEndReason = 'finished' | 'noSpeech' | 'interrupted' | 'disabled';

export interface SpeechListener {
  /** Receives all the text of the session so far. A later call can revise its last words. */
  onTranscript: (transcript: string) => void;
  onEnd: (reason: SpeechEndReason) => void;
}

export interface SpeechSession {
  start: (listener: SpeechListener) => void;
  /** Closes the microphone. The listener still receives the last transcript and `onEnd`. */
  stop: () => void;
  /** Closes the microphone, and makes no more calls to the listener. It does nothing once the session has ended. */
  cancel: () => void;
}

/** Speech recognition that never sends audio off the device. */
export interface SpeechRecognizer {
  /** Never prompts. A permission that can still be requested counts as `available`. */
  getAvailability: () => Promise<SpeechAvailability>;
  /** Prompts for the microphone. Resolves to null when there can be no session; `getAvailability` then says why. */
  createSession: () => Promise<SpeechSession | null>;
  /** Asks the system to download the language model while the availability is `modelMissing`. */
  downloadModel: () => Promise<void>;
}
