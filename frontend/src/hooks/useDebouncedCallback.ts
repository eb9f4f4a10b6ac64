import { useCallback, useEffect, useRef } from 'react';

/** Calls the latest `callback` once `delayMs` has passed since the last `scheduleCall`. Unmounting cancels it. */
export function useDebouncedCallback(callback: () => void, delayMs: number) {
  const callbackRef = useRef(callback);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    callbackRef.current = callback;
  });

  const cancelCall = useCallback(() => clearTimeout(timerRef.current), []);
  const scheduleCall = useCallback(() => {
    cancelCall();
    timerRef.current = setTimeout(() => callbackRef.current(), delayMs);
  }, [cancelCall, delayMs]);
  useEffect(() => cancelCall, [cancelCall]);

  return { scheduleCall, cancelCall };
}
