import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { appendTranscript } from '../domain/dictation';
import type { SpeechEndReason, SpeechSession } from '../services/speechRecognizer';
import { useIsPro } from '../store/entitlementStore';
import { showMessage } from '../store/messageStore';
import { useErrorReporter } from './useErrorReporter';
import { useExclusiveRunner } from './useExclusiveRunner';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

const FAILURE_MESSAGES: Record<Exclude<SpeechEndReason, 'finished'>, string> = {
  noSpeech: 'Nothing was heard. Try again, closer to the phone.',
  interrupted: 'Dictation was interrupted. Tap the microphone to carry on.',
  disabled: 'Dictation is turned off on this phone. Turn it on in the phone’s settings.',
};

interface DictationOptions {
  text: string;
  onChangeText: (text: string) => void;
  /** Called when the recognizer refuses to start a session. */
  onUnavailable: () => unknown;
}

/**
 * Appends speech to `text`, partial results included, so saving in mid-sentence loses nothing. Listening ends
 * when the screen or the app is left, and when anything else changes `text`, which is therefore never overwritten.
 */
export function useDictation({ text, onChangeText, onUnavailable }: DictationOptions) {
  const { speechRecognizer } = useServices();
  const reportError = useErrorReporter();
  const runExclusively = useExclusiveRunner();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isPro = useIsPro();
  const [session, setSession] = useState<SpeechSession | null>(null);
  const [stoppedSession, setStoppedSession] = useState<SpeechSession | null>(null);
  // Holds every value, because a render can lag behind the latest transcript.
  const dictatedTextsRef = useRef(new Set<string>());

  if (session && !(isFocused && isForeground && isPro)) setSession(null);

  const startSession = useEffectEvent((newSession: SpeechSession) => {
    dictatedTextsRef.current.clear();
    newSession.start({
      onTranscript(transcript) {
        const dictatedText = appendTranscript(text, transcript);
        dictatedTextsRef.current.add(dictatedText);
        onChangeText(dictatedText);
      },
      onEnd(reason) {
        setSession(null);
        if (reason !== 'finished') showMessage(FAILURE_MESSAGES[reason]);
      },
    });
  });

  useEffect(() => {
    if (!session) return undefined;
    startSession(session);
    return () => session.cancel();
  }, [session]);

  useEffect(() => {
    if (!dictatedTextsRef.current.has(text)) setSession(null);
  }, [text]);

  async function requestSession() {
    Keyboard.dismiss();
    setSession(null);
    try {
      const newSession = await speechRecognizer.createSession();
      if (newSession) setSession(newSession);
      else onUnavailable();
    } catch (error) {
      reportError(error, 'Dictation didn’t start. Try again.');
    }
  }

  function stopDictation() {
    session?.stop();
    setStoppedSession(session);
  }

  return {
    isListening: session !== null && session !== stoppedSession,
    startDictation: () => runExclusively(requestSession),
    stopDictation,
  };
}
