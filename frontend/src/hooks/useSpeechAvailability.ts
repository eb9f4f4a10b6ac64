import { useCallback, useEffect, useState } from 'react';

import type { SpeechAvailability } from '../services/speechRecognizer';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/** Checks whether dictation can start, and again on return from the system settings. A failed check is `unsupported`. */
export function useSpeechAvailability() {
  const { speechRecognizer } = useServices();
  const isForeground = useIsForeground();
  const [availability, setAvailability] = useState<SpeechAvailability>('available');

  const refreshAvailability = useCallback(
    () =>
      speechRecognizer.getAvailability().then(setAvailability, (error: unknown) => {
        console.warn('Speech availability check failed', error);
        setAvailability('unsupported');
      }),
    [speechRecognizer],
  );

  useEffect(() => {
    if (isForeground) void refreshAvailability();
  }, [isForeground, refreshAvailability]);

  return { availability, refreshAvailability };
}
