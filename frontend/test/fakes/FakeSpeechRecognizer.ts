import type {
  SpeechAvailability,
  SpeechEndReason,
  SpeechListener,
  SpeechRecognizer,
} from '../../src/services/speechRecognizer';

export class FakeSpeechRecognizer implements SpeechRecognizer {
  availability: SpeechAvailability = 'available';
  grantsPermission = true;
  isMicrophoneOpen = false;
  private listener: SpeechListener | null = null;

  async getAvailability() {
    return this.availability;
  }

  async createSession() {
    if (!this.grantsPermission) this.availability = 'permissionDenied';
    if (this.availability !== 'available') return null;
    return {
      start: (listener: SpeechListener) => {
        this.listener = listener;
        this.isMicrophoneOpen = true;
      },
      stop: () => {
        this.isMicrophoneOpen = false;
      },
      cancel: () => {
        this.listener = null;
        this.isMicrophoneOpen = false;
      },
    };
  }

  async downloadModel() {
    this.availability = 'available';
  }

  emitTranscript(transcript: string) {
    this.listener?.onTranscript(transcript);
  }

  emitEnd(reason: SpeechEndReason) {
    this.listener?.onEnd(reason);
  }
}
